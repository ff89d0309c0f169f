export const scanner = {
  title: "Σάρωση barcode",
  hint: "Φέρτε το barcode μέσα στο πλαίσιο.",
  torchOn: "Άναμμα φακού",
  torchOff: "Σβήσιμο φακού",
  permissionTitle: "Χρειάζεται πρόσβαση στην κάμερα",
  permissionMessage: "Η κάμερα χρησιμοποιείται μόνο για την ανάγνωση του barcode.",
  allow: "Να επιτραπεί",
  openSettings: "Άνοιγμα ρυθμίσεων",
  failed: "Η κάμερα δεν ξεκίνησε",
} as const;
