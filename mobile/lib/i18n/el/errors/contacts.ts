export const contactsErrors = {} as const;
