export const deliveryErrors = {
  note_not_open: "Το δελτίο {{label}} δεν είναι πια προς παράδοση.",
} as const;
