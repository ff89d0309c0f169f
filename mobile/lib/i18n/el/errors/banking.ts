export const bankingErrors = {
  invalid_iban: "Ο IBAN δεν είναι έγκυρος. Ελέγξτε τα ψηφία του.",
  bank_account_exists: "Υπάρχει ήδη λογαριασμός με αυτόν τον IBAN.",
  bank_account_in_use: "Ο λογαριασμός έχει κινήσεις. Μπορείτε να τον αρχειοθετήσετε.",
  bank_date_out_of_range: "Η ημερομηνία είναι μελλοντική ή πολύ παλιά.",
  bank_movement_is_matched: "Υπάρχει κίνηση που έχει αντιστοιχιστεί. Αναιρέστε πρώτα την αντιστοίχισή της.",
  bank_movement_changed: "Η κίνηση αντιστοιχίστηκε στο μεταξύ. Δείτε την ξανά.",
  bank_match_exceeds_movement: "Η επιλογή ξεπερνά τα {{remaining_cents, money}} που μένουν στην κίνηση.",
  bank_payment_not_matchable: "Η πληρωμή έχει ήδη αντιστοιχιστεί, έχει αντιλογιστεί ή έχει αντίθετη φορά.",
  foreign_currency: "Εισάγονται μόνο κινήσεις σε ευρώ.",
  debit_and_credit: "Η γραμμή έχει και χρέωση και πίστωση.",
  invalid_direction: "Γράψτε Χ ή Χρέωση για τα εξερχόμενα, και Π ή Πίστωση για τα εισερχόμενα.",
} as const;
