export const banks = {} as const;
