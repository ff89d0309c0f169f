export const contactsErrors = {
  invalid_country: "Η χώρα δεν αναγνωρίζεται.",
  record_in_use: "Η εγγραφή χρησιμοποιείται σε παραστατικά ή κινήσεις. Μπορείτε να την αρχειοθετήσετε.",
} as const;
