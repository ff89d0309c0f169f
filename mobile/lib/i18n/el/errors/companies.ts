export const companiesErrors = {} as const;
