export const search = {
  title: "Αναζήτηση",
  placeholder: "Τι ψάχνετε;",
  promptTitle: "Βρείτε οτιδήποτε",
  promptMessage:
    "Γράψτε επωνυμία, ΑΦΜ, τηλέφωνο, όνομα ή κωδικό είδους, αριθμό παραστατικού ή ΜΑΡΚ. Οι τόνοι δεν παίζουν ρόλο.",
  scopes: { all: "Όλα", contacts: "Επαφές", products: "Είδη", documents: "Παραστατικά" },
  showAll: "Όλα τα αποτελέσματα",
} as const;
