export const catalogErrors = {
  duplicate_barcode: "Το barcode ανήκει ήδη στο είδος «{{name}}».",
  duplicate_price_list_name: "Υπάρχει ήδη τιμοκατάλογος με αυτό το όνομα.",
  duplicate_product_code: "Ο κωδικός ανήκει ήδη στο είδος «{{name}}».",
  service_has_stock: "Μια υπηρεσία δεν έχει απόθεμα.",
} as const;
