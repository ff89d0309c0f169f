export const ledgerErrors = {
  payment_date_in_future: "Η ημερομηνία δεν μπορεί να είναι μελλοντική.",
  payment_without_contact: "Η πληρωμή μιας πώλησης χωρίς πελάτη αναιρείται μόνο με πιστωτικό.",
  allocation_entry_mismatch: "Το παραστατικό ανήκει σε άλλη επαφή ή δεν εξοφλείται με αυτή την κίνηση.",
  allocation_exceeds_open: "Ένα παραστατικό έχει πλέον υπόλοιπο {{open_cents, money}}. Ελέγξτε τα ποσά.",
  allocation_exceeds_available: "Μένουν μόνο {{open_cents, money}} για αντιστοίχιση.",
  allocation_is_reversal: "Ένας αντιλογισμός δεν αναιρείται.",
  nothing_overdue: "Η επαφή δεν έχει ληξιπρόθεσμες οφειλές.",
  statement_too_long: "Το PDF χωρά έως {{limit}} κινήσεις. Επιλέξτε μικρότερη περίοδο ή εξαγωγή σε CSV.",
  email_limit_reached: "Στείλατε {{limit}} email το τελευταίο 24ωρο, που είναι το όριο. Δοκιμάστε αργότερα.",
  email_document_not_final: "Το παραστατικό στέλνεται αφού εκδοθεί και εφόσον δεν έχει απορριφθεί.",
} as const;
