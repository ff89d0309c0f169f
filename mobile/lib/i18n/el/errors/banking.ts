export const bankingErrors = {} as const;
