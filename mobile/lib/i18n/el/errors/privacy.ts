export const privacyErrors = {
  confirmation_mismatch: "Γράψτε ακριβώς το email του λογαριασμού σας.",
  export_not_ready: "Το αρχείο δεν είναι διαθέσιμο. Δημιουργήστε νέα εξαγωγή.",
  too_many_exports: "Μπορείτε να κάνετε έως {{max_count}} πλήρεις εξαγωγές την ημέρα.",
} as const;
