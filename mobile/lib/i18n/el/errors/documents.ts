export const documentsErrors = {} as const;
