export const deliveryErrors = {
  note_reassigned: "Το δελτίο ανατέθηκε σε άλλον οδηγό. Η καταχώρισή σας στάλθηκε στο γραφείο για έλεγχο.",
  note_not_open: "Το δελτίο {{label}} δεν είναι πια προς παράδοση.",
} as const;
