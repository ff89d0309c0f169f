export const deliveryErrors = {} as const;
