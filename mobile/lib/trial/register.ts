import type { Schemas } from "@/lib/api/types";
import { sumByVatCategory } from "@/lib/pos/receipt";

import { groupBy, sumBy } from "./books/amounts";
import { getRemainingLine, isPosted } from "./books/links";
import type { TrialDocument } from "./books/state";
import { VISITOR } from "./sample/company";
import { createId } from "./records";
import type { TrialShift, TrialState } from "./state";

export const REGISTER_ID = "00000000-0000-4000-9000-000000000003";
export const REGISTER_CODE = "Τ1";

export function isReceipt(document: TrialDocument): boolean {
  return document.document_type.startsWith("11.") && document.number !== null;
}

/** Returns the register's series of `documentType`, which is created on first use. */
export function getRegisterSeries(state: TrialState, documentType: string): Schemas["Series"] {
  let series = state.series.find((row) => row.code === REGISTER_CODE && row.document_type === documentType);
  if (!series) {
    const flags = { is_default: false, is_archived: false, is_used: false };
    const numbers = { starting_number: 1, next_number: 1 };
    series = {
      id: createId(state),
      document_type: documentType,
      code: REGISTER_CODE,
      kind: "device",
      ...numbers,
      ...flags,
    };
    state.series.push(series);
  }
  return series;
}

/** Returns the open shift, and opens one if there is none. */
export function openShift(state: TrialState, openingFloatCents = 0, openedAt = new Date().toISOString()): TrialShift {
  let shift = state.shifts.find(({ closed_at }) => closed_at === null);
  if (!shift) {
    const closing = { closed_at: null, counted_cash_cents: null };
    shift = {
      id: createId(state),
      opened_at: openedAt,
      opening_float_cents: openingFloatCents,
      ...closing,
      cashMovements: [],
      changeByReceiptId: {},
    };
    state.shifts.push(shift);
  }
  return shift;
}

export function describeReceiptRow(document: TrialDocument): Schemas["ReceiptRow"] {
  return {
    ...document,
    number: document.number ?? 0,
    sold_at: document.listed_at,
    payment_method: document.payment_method ?? "cash",
  };
}

export function describeReceipt(state: TrialState, document: TrialDocument): Schemas["Receipt"] {
  const original = state.documents.find(({ id }) => id === document.related_document_id);
  const lines = document.lines.map((line) => {
    const remaining = getRemainingLine(state, line);
    const returnableCents = remaining.creditable_net_cents + remaining.creditable_vat_cents;
    return { ...line, returnable_quantity: remaining.creditable_quantity, returnable_cents: returnableCents };
  });
  return {
    document: {
      ...describeReceiptRow(document),
      ...{ mark: "", uid: "", authentication_code: "", qr_url: "", download_url: "" },
      error_code: "",
      error_message: "",
      transmission_failure: null,
      original_label: original ? `${original.series_code} ${original.number}` : null,
      issuer: state.company,
      provider: null,
      payments: document.payments.map((payment) => ({ ...payment, terminal_id: "", transaction_id: "" })),
    },
    lines,
    sold_at: document.listed_at,
    change_cents: sumBy(state.shifts, (shift) => shift.changeByReceiptId[document.id] ?? 0),
    is_returnable: isPosted(document) && document.sign > 0 && lines.some((line) => line.returnable_cents > 0),
    card_refundable_cents: 0,
    refund_needs_approval_code: false,
  };
}

export function describeShift(state: TrialState, shift: TrialShift): Schemas["ShiftReport"] {
  const receipts = state.documents.filter((document) => document.id in shift.changeByReceiptId && isPosted(document));
  const sales = receipts.filter(({ sign }) => sign > 0);
  const returns = receipts.filter(({ sign }) => sign < 0);
  const payments = receipts.flatMap(({ payments, sign }) =>
    payments.map(({ method, amount_cents }) => ({ method, amount_cents: sign * amount_cents })),
  );
  const lines = receipts.flatMap((receipt) =>
    describeReceipt(state, receipt).lines.map((line) => ({
      ...line,
      net_cents: receipt.sign * line.net_cents,
      vat_cents: receipt.sign * line.vat_cents,
    })),
  );
  const sumCents = (rows: { amount_cents: number }[]) => sumBy(rows, (row) => row.amount_cents);
  const cashRows = [...payments.filter(({ method }) => method === "cash"), ...shift.cashMovements];
  const expectedCashCents = shift.opening_float_cents + sumCents(cashRows);
  return {
    shift: {
      ...shift,
      register_id: REGISTER_ID,
      register_code: REGISTER_CODE,
      opened_by_name: VISITOR.display_name,
      expected_cash_cents: shift.closed_at === null ? null : expectedCashCents,
    },
    summary: {
      sale_count: sales.length,
      sales_cents: sumBy(sales, (sale) => sale.gross_cents),
      return_count: returns.length,
      returns_cents: sumBy(returns, (credit) => credit.gross_cents),
      payment_totals: groupBy(payments, ({ method }) => method).map((group) => ({
        method: group[0].method,
        amount_cents: sumCents(group),
      })),
      vat_totals: sumByVatCategory(lines).map((total) => ({
        vat_category: total.vatCategory,
        net_cents: total.netCents,
        vat_cents: total.vatCents,
      })),
      expected_cash_cents: expectedCashCents,
    },
    cash_movements: shift.cashMovements,
  };
}
