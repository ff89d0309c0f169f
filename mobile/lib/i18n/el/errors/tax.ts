export const taxErrors = {} as const;
