import { shallow } from "zustand/shallow";

import type { Schemas } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/format";

import { toServerSearchText } from "./search-text";

const MAX_SEARCH_RESULTS = 120;
/** A Greek word of normalized text: a stem of three letters or more, then a noun's or adjective's ending. */
const INFLECTED_WORD = /^([α-ω]{3,}?)(?:ι?α|[αεηο]σ|ο[ιυ]|[ηιο])$/;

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

/**
 * Returns `products` with `changes` applied, sorted by name, or `products` itself if it already holds them. The server
 * repeats recent changes after every sale, and a new array makes the register rebuild and store its whole catalogue.
 */
export function mergeProducts(products: CatalogProduct[], changes: Schemas["PosProduct"][]): CatalogProduct[] {
  if (changes.length === 0) return products;
  const productsById = new Map(products.map((product) => [product.id, product]));
  const changedProducts = changes
    .map((product) => ({ ...product, sortKey: normalizeSearchText(product.name) }))
    .filter((product) => !shallow(product, productsById.get(product.id)));
  if (changedProducts.length === 0) return products;

  changedProducts.forEach((product) => productsById.set(product.id, product));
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

/** Binary search for the first element that passes `isPastTarget`, or the length if none does. */
function findPartitionIndex<Element>(elements: Element[], isPastTarget: (element: Element) => boolean): number {
  let [low, high] = [0, elements.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isPastTarget(elements[middle] as Element)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function findProductsByNamePrefix({ products }: Catalog, prefix: string): CatalogProduct[] {
  const startIndex = findPartitionIndex(products, ({ sortKey }) => sortKey >= prefix);
  return products
    .slice(startIndex, startIndex + MAX_SEARCH_RESULTS)
    .filter(({ sortKey }) => sortKey.startsWith(prefix));
}

function findProductsByWords({ products, searchLines, lineEndOffsets }: Catalog, words: string[]): CatalogProduct[] {
  const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest));
  const matches: CatalogProduct[] = [];
  let index = 0;
  let matchOffset = searchLines.indexOf(longestWord);
  while (matchOffset !== -1 && matches.length < MAX_SEARCH_RESULTS) {
    while ((lineEndOffsets[index] ?? Infinity) <= matchOffset) index += 1;
    const product = products[index];
    if (product && words.every((word) => product.search_text.includes(word))) matches.push(product);
    matchOffset = searchLines.indexOf(longestWord, lineEndOffsets[index]);
  }
  return matches;
}

function splitIntoStems(text: string): string[] {
  return normalizeSearchText(text)
    .split(/\s+/)
    .map((word) => word.replace(INFLECTED_WORD, "$1"));
}

function findProductsByStems(catalog: Catalog, text: string): CatalogProduct[] {
  const stems = splitIntoStems(text);
  return findProductsByWords(catalog, stems.map(toServerSearchText)).filter(({ name }) => {
    const nameStems = splitIntoStems(name);
    return stems.every((stem) => nameStems.includes(stem));
  });
}

/**
 * Returns the products that contain every word: an exact code first, then names that start with the text. With no such
 * product, it returns those whose names have the words with other endings.
 */
export function searchProducts(catalog: Catalog, searchText: string): CatalogProduct[] {
  const text = searchText.trim();
  const words = toServerSearchText(text).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const exactMatch = catalog.productsByCode.get(text.toUpperCase());
  const matches = new Set([
    ...(exactMatch ? [exactMatch] : []),
    ...findProductsByNamePrefix(catalog, normalizeSearchText(text)),
    ...findProductsByWords(catalog, words),
  ]);
  return matches.size > 0 ? [...matches].slice(0, MAX_SEARCH_RESULTS) : findProductsByStems(catalog, text);
}
