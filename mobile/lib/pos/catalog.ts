import type { Schemas } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/format";

const MAX_SEARCH_RESULTS = 120;

export type CatalogProduct = Schemas["PosProduct"] & { sortKey: string };

export interface Catalog {
  /** Products that can be sold, by name. */
  products: CatalogProduct[];
  productsById: Map<string, CatalogProduct>;
  /** By barcode and by code, in capitals. A barcode wins over an equal code. */
  productsByCode: Map<string, CatalogProduct>;
  categories: string[];
  /** The `search_text` of `products`, one a line. One native scan of it replaces a call per product. */
  searchLines: string;
  /** The offset in `searchLines` after each product's line. */
  lineEndOffsets: number[];
}

function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Returns `products` with `changes` applied, sorted by name. */
export function mergeProducts(products: CatalogProduct[], changes: Schemas["PosProduct"][]): CatalogProduct[] {
  const productsById = new Map(products.map((product) => [product.id, product]));
  for (const product of changes) {
    productsById.set(product.id, { ...product, sortKey: normalizeSearchText(product.name) });
  }
  return [...productsById.values()].sort((first, second) => compareText(first.sortKey, second.sortKey));
}

export function buildCatalog(allProducts: CatalogProduct[]): Catalog {
  const products = allProducts.filter((product) => !product.is_archived);
  const productsByCode = new Map<string, CatalogProduct>();
  for (const field of ["code", "barcode"] as const) {
    for (const product of products) {
      if (product[field]) productsByCode.set(product[field].toUpperCase(), product);
    }
  }
  const categories = [...new Set(products.map((product) => product.category))]
    .filter(Boolean)
    .sort((first, second) => compareText(normalizeSearchText(first), normalizeSearchText(second)));
  let offset = 0;
  return {
    products,
    productsById: new Map(products.map((product) => [product.id, product])),
    productsByCode,
    categories,
    searchLines: products.map((product) => product.search_text).join("\n"),
    lineEndOffsets: products.map((product) => (offset += product.search_text.length + 1)),
  };
}

function findProductsWithWord({ products, searchLines, lineEndOffsets }: Catalog, word: string): CatalogProduct[] {
  let matchOffset = searchLines.indexOf(word);
  return products.filter((_product, index) => {
    const lineEndOffset = lineEndOffsets[index] ?? 0;
    if (matchOffset === -1 || matchOffset >= lineEndOffset) return false;
    matchOffset = searchLines.indexOf(word, lineEndOffset);
    return true;
  });
}

/** Returns the products that contain every word: an exact code first, then names that start with the text. */
export function searchProducts(catalog: Catalog, searchText: string): CatalogProduct[] {
  const text = normalizeSearchText(searchText.trim());
  const words = text.split(/\s+/);
  const exactMatch = catalog.productsByCode.get(searchText.trim().toUpperCase());
  const prefixMatches: CatalogProduct[] = exactMatch ? [exactMatch] : [];
  const otherMatches: CatalogProduct[] = [];

  for (const product of findProductsWithWord(catalog, words[0] ?? "")) {
    if (product !== exactMatch && words.every((word) => product.search_text.includes(word))) {
      (product.sortKey.startsWith(text) ? prefixMatches : otherMatches).push(product);
      if (prefixMatches.length >= MAX_SEARCH_RESULTS) break;
    }
  }
  return prefixMatches.concat(otherMatches).slice(0, MAX_SEARCH_RESULTS);
}
