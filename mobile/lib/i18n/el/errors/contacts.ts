export const contactsErrors = {
  invalid_country: "Η χώρα δεν αναγνωρίζεται.",
  invalid_postal_code: "Ο ταχυδρομικός κώδικας έχει 5 ψηφία.",
  invalid_tax_id: "Ο ΑΦΜ δεν είναι έγκυρος.",
  record_in_use: "Η εγγραφή χρησιμοποιείται σε παραστατικά ή κινήσεις. Μπορείτε να την αρχειοθετήσετε.",
} as const;
