export const posErrors = {} as const;
