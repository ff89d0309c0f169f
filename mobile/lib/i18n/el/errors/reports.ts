export const reportsErrors = {
  lock_date_has_unsettled_documents:
    "Η περίοδος έχει παραστατικά σε αναμονή ή με απόρριψη. Τακτοποιήστε τα πρώτα από τις Διαβιβάσεις.",
  lock_date_not_past: "Επιλέξτε ημερομηνία πριν από τη σημερινή.",
  report_period_invalid: "Επιλέξτε περίοδο έως δέκα έτη, με την αρχή της πριν από το τέλος.",
} as const;
