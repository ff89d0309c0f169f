import type { ApiQuery } from "@/lib/api/request";
import type { Schemas } from "@/lib/api/types";
import { matchesSearchText } from "@/lib/format";
import { t } from "@/lib/i18n";
import { getStockStatus } from "@/lib/products/product-labels";

import { TrialError, type Route, type TrialHandlers } from "../handler";
import { addProduct, updateProduct } from "../products";
import { createCsvFile, createId, getRecord, paginate, removeRecord, removeUnusedRecord, sortByName } from "../records";
import type { TrialPriceList, TrialState } from "../state";
import { getListPrice, getStock } from "../stock";

function matchesProduct(product: Schemas["Product"], query: ApiQuery<"/products">): boolean {
  const isLow = product.track_stock && product.low_stock_level !== null && getStockStatus(product) !== "available";
  return (
    (query.ids ? query.ids.includes(product.id) : product.is_archived === Boolean(query.is_archived)) &&
    (["kind", "category", "barcode"] as const).every((field) => !query[field] || product[field] === query[field]) &&
    (!query.is_stock_tracked || product.track_stock) &&
    (!query.is_low_stock || isLow) &&
    (!query.is_in_transit || Number(product.transit_quantity) > 0) &&
    matchesSearchText(`${product.code} ${product.name} ${product.barcode}`, query.search ?? "")
  );
}

function describePriceList(state: TrialState, { id, name, prices }: TrialPriceList): Schemas["PriceList"] {
  const contactCount = state.contacts.filter((contact) => contact.price_list_id === id).length;
  return {
    id,
    name,
    item_count: state.products.filter((product) => product.id in prices).length,
    contact_count: contactCount,
  };
}

function renamePriceList(state: TrialState, priceList: TrialPriceList, name = priceList.name): Schemas["PriceList"] {
  if (state.priceLists.some((other) => other !== priceList && other.name === name)) {
    throw new TrialError("duplicate_price_list_name", { field: "name" });
  }
  priceList.name = name;
  return describePriceList(state, priceList);
}

export const productHandlers: TrialHandlers = {
  "GET /products": ({ state, query }) => {
    const products = state.products.map((product) => {
      const stock = query.warehouse_id ? getStock(state, product.id, query.warehouse_id) : null;
      return {
        ...product,
        ...(stock && { stock_quantity: stock.quantity, transit_quantity: stock.transit_quantity }),
        list_price_cents: getListPrice(state, query.price_list_id, product.id),
      };
    });
    return paginate(sortByName(products.filter((product) => matchesProduct(product, query))), query);
  },
  "POST /products": ({ state, body }) => addProduct(state, body),
  "GET /products/{id}": ({ state, path }) => getRecord(state.products, path.id),
  "PATCH /products/{id}": ({ state, path, body }) => updateProduct(state, getRecord(state.products, path.id), body),
  "DELETE /products/{id}": ({ state, path: { id } }) => {
    const references = [...state.stockMovements, ...state.documents.flatMap((document) => document.lines)];
    removeUnusedRecord(
      state.products,
      id,
      references.some((reference) => reference.product_id === id),
    );
  },
  "GET /products/categories": ({ state }) => ({
    categories: [...new Set(state.products.map((product) => product.category))].filter(Boolean).sort(),
  }),
  "GET /products/export": ({ state }) =>
    createCsvFile(
      (["code", "name", "wholesalePrice", "retailPrice"] as const).map((field) => t(`products.fields.${field}`)),
      sortByName(state.products).map((product) => [
        product.code,
        product.name,
        product.wholesale_price_cents / 100,
        product.retail_price_cents / 100,
      ]),
    ),

  "GET /price-lists": ({ state, query }) =>
    paginate(
      sortByName(state.priceLists).map((priceList) => describePriceList(state, priceList)),
      query,
    ),
  "POST /price-lists": ({ state, body }) => {
    const prices = Object.fromEntries((body.items ?? []).map((item) => [item.product_id, item.price_cents]));
    const priceList = { id: body.id ?? createId(state), name: body.name, prices };
    state.priceLists.push(priceList);
    return renamePriceList(state, priceList);
  },
  "GET /price-lists/{id}": ({ state, path }) => describePriceList(state, getRecord(state.priceLists, path.id)),
  "PATCH /price-lists/{id}": ({ state, path, body }) =>
    renamePriceList(state, getRecord(state.priceLists, path.id), body.name),
  "DELETE /price-lists/{id}": ({ state, path: { id } }) => {
    removeRecord(state.priceLists, id);
    for (const contact of state.contacts) if (contact.price_list_id === id) contact.price_list_id = null;
  },
  "GET /price-lists/{id}/items": ({ state, path, query }) => {
    const { prices } = getRecord(state.priceLists, path.id);
    const items = sortByName(state.products).flatMap(({ id, code, name, wholesale_price_cents }) => {
      const priceCents = prices[id];
      if (priceCents === undefined || !matchesSearchText(`${code} ${name}`, query.search ?? "")) return [];
      return [
        { product_id: id, product_code: code, product_name: name, wholesale_price_cents, price_cents: priceCents },
      ];
    });
    return paginate(items, query);
  },
  "PUT /price-lists/{id}/items/{product_id}": ({ state, path, body }) => {
    getRecord(state.priceLists, path.id).prices[path.product_id] = body.price_cents;
  },
  "DELETE /price-lists/{id}/items/{product_id}": ({ state, path }) => {
    delete getRecord(state.priceLists, path.id).prices[path.product_id];
  },
};

export const DISABLED_IMPORT_ROUTES: Route[] = [
  "POST /imports",
  "GET /imports/template",
  "GET /imports/{id}",
  "POST /imports/{id}/preview",
  "POST /imports/{id}/confirm",
];
