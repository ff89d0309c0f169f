export const inventoryErrors = {
  default_warehouse_required: "Ορίστε πρώτα άλλη αποθήκη ως προεπιλεγμένη.",
  duplicate_warehouse_name: "Υπάρχει ήδη αποθήκη με αυτό το όνομα.",
  insufficient_stock: "Το απόθεμα δεν επαρκεί για «{{product_name}}». Διαθέσιμο: {{available_quantity, quantity}}.",
  product_has_stock: "Το είδος έχει απόθεμα. Μηδενίστε το πρώτα με απογραφή.",
  product_not_tracked: "Το είδος «{{product_name}}» δεν έχει παρακολούθηση αποθέματος.",
  product_repeated: "Το είδος «{{product_name}}» υπάρχει ήδη σε άλλη γραμμή.",
  same_warehouse: "Επιλέξτε διαφορετική αποθήκη προορισμού.",
  stock_limit_exceeded: "Το απόθεμα του είδους θα ξεπερνούσε το όριο του 999.999.999.",
  warehouse_has_incoming_transfer: "Μια ενδοδιακίνηση προς την αποθήκη είναι σε εξέλιξη. Ολοκληρώστε την πρώτα.",
  warehouse_has_stock: "Η αποθήκη έχει ακόμη απόθεμα. Μεταφέρετέ το πρώτα σε άλλη.",
} as const;
