export const trialErrors = {} as const;
