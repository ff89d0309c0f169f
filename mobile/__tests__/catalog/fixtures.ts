import { fireEvent, screen } from "@testing-library/react-native";

import type { Contact } from "@/lib/api/contacts";
import type { ImportPreview } from "@/lib/api/imports";
import type { Product } from "@/lib/api/products";
import type { Warehouse } from "@/lib/api/warehouses";

export const CONTACT: Contact = {
  id: "contact-1",
  kind: "customer",
  name: "Παπαδόπουλος Α.Ε.",
  tax_id: "700000011",
  tax_office: "",
  activity: "",
  country: "GR",
  branch_number: 0,
  address: { street: "Ερμού", number: "12", postal_code: "10563", city: "Αθήνα" },
  email: "info@example.test",
  phone: "210 000 0001",
  payment_terms_days: 30,
  price_list_id: null,
  notes: "",
  balance_cents: 12400,
  is_archived: false,
};

export const PRODUCT: Product = {
  id: "product-1",
  code: "B-220",
  name: "Φέτα ΠΟΠ",
  kind: "goods",
  unit: 2,
  unit_name: "",
  vat_category: 2,
  exemption_code: null,
  retail_price_cents: 1290,
  wholesale_price_cents: 1142,
  list_price_cents: null,
  cost_cents: 800,
  barcode: "",
  category: "",
  track_stock: true,
  low_stock_level: null,
  stock_quantity: "10.000",
  transit_quantity: "0.000",
  income_category: "",
  e3_code: "",
  is_archived: false,
};

export const WAREHOUSE: Warehouse = {
  id: "warehouse-1",
  name: "Κατάστημα",
  address: { street: "", number: "", postal_code: "", city: "" },
  is_default: true,
  is_archived: false,
};

export const IMPORT_PREVIEW: ImportPreview = {
  id: "import-1",
  created_count: 2,
  updated_count: 0,
  unchanged_count: 0,
  ignored_opening_value_count: 0,
  samples: [],
  table: {
    columns: [
      { key: "name", title: "Όνομα", is_required: true },
      { key: "retail_price_cents", title: "Τιμή με ΦΠΑ", is_required: false },
    ],
    source_columns: [
      { index: 0, header: "Περιγραφή", samples: ["Φέτα ΠΟΠ"] },
      { index: 1, header: "Τιμή", samples: ["12,90"] },
    ],
    mapping: { name: 0 },
    missing_column_keys: [],
    header_row_number: 1,
    decimal_mark: null,
    row_count: 2,
    error_count: 0,
    cell_errors: [],
  },
};

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

export async function chooseOption(fieldName: string | RegExp, optionName: string | RegExp) {
  await pressButton(fieldName);
  await fireEvent.press(await screen.findByRole("radio", { name: optionName }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
