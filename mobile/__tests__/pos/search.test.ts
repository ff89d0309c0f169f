import { type CatalogProduct, searchProducts } from "@/lib/pos/catalog";

import { COFFEE, createCatalog, createProduct, FETA } from "./fixtures";

function searchNames(products: CatalogProduct[], searchText: string): string[] {
  return searchProducts(createCatalog(...products), searchText).map(({ name }) => name);
}

test("search ignores accents and lists names that start with the text first", () => {
  expect(searchNames([createProduct("Ελληνικός καφές"), COFFEE, FETA], "ΚΑΦΕΣ")).toEqual([
    "Καφές φίλτρου",
    "Ελληνικός καφές",
  ]);
});

test("search needs every word, in any order", () => {
  expect(searchNames([createProduct("Χαρτί φίλτρου"), COFFEE], "φιλτρου καφ")).toEqual(["Καφές φίλτρου"]);
});

test.each([
  ["ντομάτα", "Ντομάτες Κρήτης"],
  ["μήλο στάρκιν", "Μήλα Στάρκιν"],
  ["ΜΠΥΡΕΣ", "Μπύρα 500ml"],
  ["γιαούρτια", "Γιαούρτι στραγγιστό"],
])("%s finds %s, whose word has another ending", (text, name) => {
  expect(searchNames([createProduct(name), COFFEE], text)).toEqual([name]);
});

test("other endings are not listed beside a match of the typed word", () => {
  expect(searchNames([createProduct("Μήλα Στάρκιν"), createProduct("Χυμός μήλο")], "μήλο")).toEqual(["Χυμός μήλο"]);
});

test("a longer word that starts with the stem is not a match", () => {
  expect(searchNames([createProduct("Γαλοπούλα καπνιστή")], "γάλα")).toEqual([]);
});

test("an exact code comes before a name that starts with it", () => {
  expect(searchNames([createProduct("3050 βίδες"), COFFEE], "3050")).toEqual(["Καφές φίλτρου", "3050 βίδες"]);
});

test("a name that starts with the text is found behind more matches than the result limit", () => {
  const earlierProducts = Array.from({ length: 200 }, (_, index) => createProduct(`Αλμυρή φέτα ${index}`));

  expect(searchNames([...earlierProducts, FETA], "φετα")[0]).toBe("Φέτα ΠΟΠ");
});

test.each(["ελληνικός", "α100", "A-100"])("%s finds a product by the search text that the server stores", (text) => {
  const product = createProduct("Καφές ελληνικός", { code: "Α-100", search_text: "A100 KAΦEΣ EΛΛHNIKOΣ " });

  expect(searchNames([product], text)).toEqual(["Καφές ελληνικός"]);
});

test("punctuation alone finds nothing", () => {
  expect(searchNames([COFFEE], "-")).toEqual([]);
});
