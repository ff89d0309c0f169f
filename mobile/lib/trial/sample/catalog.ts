import type { Schemas } from "@/lib/api/types";
import { addDaysToDate, getToday } from "@/lib/format";
import { removeVat } from "@/lib/tax";

import { addContact } from "../contacts";
import { addProduct } from "../products";
import { createId } from "../records";
import type { TrialState } from "../state";
import { postStock } from "../stock";

const PIECE = 1;
const KILOGRAM = 2;
const VAT_24 = 1;
const VAT_13 = 2;
const COST_SHARE = 0.68;
const LOW_STOCK_LEVEL = "10";
const STOCK_COUNT_AGE_DAYS = 3;

type SampleProduct = [
  code: string,
  name: string,
  category: string,
  unit: 1 | 2,
  vat: number,
  cents: number,
  stock: string | null,
];

const PRODUCTS: SampleProduct[] = [
  ["A-100", "Ελαιόλαδο 5L", "Τρόφιμα", PIECE, VAT_13, 4450, "48"],
  ["A-101", "Ελαιόλαδο 1L", "Τρόφιμα", PIECE, VAT_13, 980, "96"],
  ["00230", "Ελιές Καλαμών", "Τρόφιμα", KILOGRAM, VAT_13, 760, "38.5"],
  ["A-120", "Φακές Εγκλουβής 500g", "Τρόφιμα", PIECE, VAT_13, 640, "42"],
  ["A-140", "Μέλι θυμαρίσιο 450g", "Τρόφιμα", PIECE, VAT_13, 850, "35"],
  ["A-150", "Κρόκος Κοζάνης 1g", "Τρόφιμα", PIECE, VAT_13, 690, "4"],
  ["A-151", "Μαστίχα Χίου 10g", "Τρόφιμα", PIECE, VAT_13, 420, "6"],
  ["B-220", "Φέτα ΠΟΠ", "Γαλακτοκομικά", KILOGRAM, VAT_13, 1290, "64.2"],
  ["00220", "Γραβιέρα Νάξου", "Γαλακτοκομικά", KILOGRAM, VAT_13, 1790, "8.4"],
  ["B-230", "Γιαούρτι στραγγιστό", "Γαλακτοκομικά", PIECE, VAT_13, 230, "72"],
  ["F-310", "Ψωμί χωριάτικο", "Φούρνος", PIECE, VAT_13, 140, null],
  ["F-320", "Κουλούρι", "Φούρνος", PIECE, VAT_13, 80, null],
  ["F-330", "Παξιμάδια Κρήτης", "Φούρνος", PIECE, VAT_13, 320, "54"],
  ["3050", "Καφές φίλτρου", "Καφές", PIECE, VAT_24, 1240, "60"],
  ["3060", "Τσάι του βουνού", "Καφές", PIECE, VAT_13, 280, "31"],
  ["P-410", "Νερό 1,5L", "Ποτά", PIECE, VAT_13, 60, "240"],
  ["P-420", "Ρετσίνα 500ml", "Ποτά", PIECE, VAT_24, 290, "84"],
  ["P-430", "Τσίπουρο 700ml", "Ποτά", PIECE, VAT_24, 1480, "26"],
];

type SampleContact = [name: string, kind: Schemas["ContactKind"], taxId: string, address: string, termsDays: number];

const CONTACTS: SampleContact[] = [
  ["Παπαδόπουλος Α.Ε.", "customer", "700000103", "Κηφισίας|210|15231|Χαλάνδρι", 30],
  ["Καφέ Ακρόπολη", "customer", "700000115", "Αδριανού|12|10555|Αθήνα", 30],
  ["Ταβέρνα Το Λιμάνι", "customer", "700000127", "Ακτή Μιαούλη|40|18536|Πειραιάς", 15],
  ["Ξενοδοχείο Σαρωνικός", "customer", "700000139", "Ποσειδώνος|88|16675|Γλυφάδα", 60],
  ["Νικολάου Μαρία", "customer", "700000140", "Σόλωνος|45|10672|Αθήνα", 15],
  ["Μεζεδοπωλείο Η Αυλή", "customer", "700000152", "Ασκληπιού|7|10679|Αθήνα", 15],
  ["Δέλτα Τρόφιμα Ο.Ε.", "supplier", "700000176", "Πειραιώς|254|17778|Ταύρος", 45],
  ["Ελαιουργία Μεσσηνίας Ι.Κ.Ε.", "supplier", "700000188", "Ναυαρίνου|19|24100|Καλαμάτα", 60],
];

const CATERING_PRICES: Record<string, number> = { "A-100": 3550, "B-220": 1020, "P-420": 205 };
const CATERING_CUSTOMER = "Ταβέρνα Το Λιμάνι";

export function addSampleCatalog(state: TrialState): void {
  const countedAt = `${addDaysToDate(getToday(), -STOCK_COUNT_AGE_DAYS)}T06:00:00Z`;
  for (const [code, name, category, unit, vatCategory, cents, stock] of PRODUCTS) {
    const prices = { retail_price_cents: cents, cost_cents: Math.round(removeVat(cents, vatCategory) * COST_SHARE) };
    const stockFields = stock === null ? {} : { opening_stock: stock, low_stock_level: LOW_STOCK_LEVEL };
    addProduct(state, { code, name, category, unit, vat_category: vatCategory, ...prices, ...stockFields }, countedAt);
  }

  const address = { street: "Πέτρου Ράλλη", number: "97", postal_code: "18233", city: "Ρέντης" };
  const depot = { id: createId(state), name: "Κεντρική αποθήκη", address, is_default: false, is_archived: false };
  state.warehouses.push(depot);
  const cateringProducts = state.products.filter(({ code }) => code in CATERING_PRICES);
  const receipts = cateringProducts.map(({ id }) => ({ productId: id, warehouseId: depot.id, quantity: "24" }));
  postStock(state, receipts, { reason: "receipt", createdAt: countedAt });

  const prices = Object.fromEntries(cateringProducts.map(({ id, code }) => [id, CATERING_PRICES[code] ?? 0]));
  const priceList = { id: createId(state), name: "Εστίαση", prices };
  state.priceLists.push(priceList);

  CONTACTS.forEach(([name, kind, taxId, addressText, termsDays], index) => {
    const [street, number, postalCode, city] = addressText.split("|");
    addContact(state, {
      name,
      kind,
      tax_id: taxId,
      address: { street, number, postal_code: postalCode, city },
      phone: `210 00000${index + 10}`,
      email: `contact${index + 1}@example.com`,
      payment_terms_days: termsDays,
      price_list_id: name === CATERING_CUSTOMER ? priceList.id : null,
    });
  });
}
