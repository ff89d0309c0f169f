export const reportsErrors = {} as const;
