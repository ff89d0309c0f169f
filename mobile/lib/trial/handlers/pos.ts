import type { Schemas } from "@/lib/api/types";
import { matchesSearchText } from "@/lib/format";
import { toServerSearchText } from "@/lib/pos/search-text";

import { groupBy } from "../books/amounts";
import { saveDraft } from "../books/drafts";
import { createCredit } from "../books/follow-ups";
import { issueDocument } from "../books/issue";
import type { Route, TrialHandlers } from "../handler";
import { createId, getRecord, paginate } from "../records";
import {
  describeReceipt,
  describeReceiptRow,
  describeShift,
  getRegisterSeries,
  isReceipt,
  openShift,
  REGISTER_CODE,
  REGISTER_ID,
} from "../register";
import type { TrialState } from "../state";
import { getDefaultWarehouseId, getStock } from "../stock";

const BEST_SELLER_COUNT = 12;

function describeRegister(state: TrialState, deviceName: string): Schemas["Register"] {
  const createdAt = state.shifts[0]?.opened_at ?? new Date().toISOString();
  return {
    id: REGISTER_ID,
    code: REGISTER_CODE,
    device_name: deviceName,
    terminal_id: "",
    warehouse_id: null,
    created_at: createdAt,
  };
}

function getBestSellerIds(state: TrialState): string[] {
  const productIds = state.documents
    .filter(isReceipt)
    .flatMap(({ lines }) => lines.flatMap((line) => line.product_id ?? []));
  const groups = groupBy(productIds, (id) => id).sort((first, second) => second.length - first.length);
  return groups.slice(0, BEST_SELLER_COUNT).map(([id]) => id);
}

export const posHandlers: TrialHandlers = {
  "POST /pos/registers": ({ state, devices }) => ({
    register: describeRegister(state, devices.deviceName),
    issuer: state.company,
    vat_regime: state.company.vat_regime,
    allow_negative_stock: state.company.allow_negative_stock,
    stock_warehouse_id: getDefaultWarehouseId(state),
    has_card_gateway: false,
    price_label_prefixes: state.priceLabelPrefixes ?? [],
    next_numbers: Object.fromEntries(
      state.series
        .filter(({ code }) => code === REGISTER_CODE)
        .map((series) => [series.document_type, series.next_number]),
    ),
    best_seller_ids: getBestSellerIds(state),
    server_time: new Date().toISOString(),
  }),
  "GET /pos/registers": ({ state, devices }) => paginate([describeRegister(state, devices.deviceName)]),
  "PUT /pos/scale-settings": ({ state, body }) => {
    state.priceLabelPrefixes = body.price_label_prefixes;
    return body;
  },
  "GET /pos/products": ({ state }) => ({
    products: state.products.map((product) => ({
      ...product,
      search_text: toServerSearchText(`${product.code} ${product.name} ${product.barcode}`),
    })),
    next_after_id: null,
    product_count: state.products.length,
    next_updated_since: new Date().toISOString(),
  }),
  "GET /pos/registers/{id}/stock": ({ state }) => ({
    quantities: Object.fromEntries(
      state.products.map(({ id }) => [id, getStock(state, id, getDefaultWarehouseId(state)).quantity]),
    ),
    next_updated_since: new Date().toISOString(),
  }),

  "POST /pos/cash-sales": ({ state, body: { id, document_type, lines, number, tendered_cents } }) => {
    const postedSale = state.documents.find((document) => document.id === id);
    if (postedSale) return describeReceiptRow(postedSale);
    const seriesId = getRegisterSeries(state, document_type).id;
    const draft = saveDraft(state, { id, document_type, lines, series_id: seriesId, payment_method: "cash" });
    draft.origin = "pos";
    const sale = issueDocument(state, draft, { number });
    openShift(state).changeByReceiptId[id] = (tendered_cents ?? sale.gross_cents) - sale.gross_cents;
    return describeReceiptRow(sale);
  },
  "POST /pos/returns": ({ state, body: { id, receipt_id, lines, goods_returned } }) => {
    const credit = createCredit(state, getRecord(state.documents, receipt_id), {
      id,
      lines: lines.map(({ line_id, quantity }) => ({ source_line_id: line_id, quantity })),
      goods_returned,
      payment_method: "cash",
    });
    openShift(state).changeByReceiptId[issueDocument(state, credit).id] = 0;
    return { id, status: "succeeded" };
  },
  "POST /pos/operations/{id}/resolve": ({ state, path: { id } }) => ({
    id,
    status: state.documents.some((document) => document.id === id) ? "succeeded" : "not_processed",
  }),
  "GET /pos/receipts": ({ state, query }) => {
    const receipts = state.documents.filter(
      (document) =>
        isReceipt(document) && matchesSearchText(`${document.series_code} ${document.number}`, query.search ?? ""),
    );
    return paginate(receipts.reverse().map(describeReceiptRow), query);
  },
  "GET /pos/receipts/{id}": ({ state, path }) => describeReceipt(state, getRecord(state.documents, path.id)),
  "GET /pos/review-items": () => paginate([]),

  "GET /pos/shifts": ({ state, query }) => {
    const shifts = state.shifts.filter((shift) => !query.is_open || shift.closed_at === null);
    return paginate(
      shifts.reverse().map((shift) => describeShift(state, shift).shift),
      query,
    );
  },
  "POST /pos/shifts": ({ state, body }) => {
    const shift = openShift(state);
    shift.opening_float_cents = body.opening_float_cents;
    return describeShift(state, shift);
  },
  "GET /pos/shifts/{id}": ({ state, path }) => describeShift(state, getRecord(state.shifts, path.id)),
  "POST /pos/shifts/{id}/cash-movements": ({ state, path, body: { amount_cents, note = "" } }) => {
    const shift = getRecord(state.shifts, path.id);
    shift.cashMovements.push({ id: createId(state), created_at: new Date().toISOString(), amount_cents, note });
    return describeShift(state, shift);
  },
  "POST /pos/shifts/{id}/close": ({ state, path, body }) => {
    const shift = Object.assign(getRecord(state.shifts, path.id), body, { closed_at: new Date().toISOString() });
    return describeShift(state, shift);
  },
};

export const DISABLED_POS_ROUTES: Route[] = [
  "POST /pos/card-sales",
  "PUT /pos/registers/{id}",
  "POST /pos/review-items/{id}/resolve",
];
