import { z } from "zod";

import type { DocumentRemainder, RemainingLine } from "@/lib/api/document-links";
import type { Schemas } from "@/lib/api/types";
import { getToday } from "@/lib/format";
import { optionalMoneySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import {
  calculateTotals,
  compareQuantities,
  getDocumentType,
  prorateAmount,
  prorateLineAmounts,
  type LineAmounts,
  type PaymentMethod,
} from "@/lib/tax";

import { buildLineQuantities, hasQuantity, selectAllLines } from "./line-selection";
import { getRefundMethod } from "./settlement-options";

const creditSchema = z.object({
  /** "quantity" credits units at their original price. "rebate" credits an amount and leaves the units. */
  mode: z.enum(["quantity", "rebate"]),
  quantities: z.record(z.string(), z.string()),
  /** In the order of the remainder's lines. */
  rebates_cents: z.array(optionalMoneySchema),
  goods_returned: z.boolean(),
  payment_method: z.custom<PaymentMethod>(),
  external_number: z.string().trim().max(50),
  /** Of a supplier's credit. Any other is dated on the day of issue. */
  issue_date: z.string().nullable(),
  notes: z.string().trim().max(2000),
});

export type CreditValues = z.infer<typeof creditSchema>;

type CreditSelection = Pick<CreditValues, "mode" | "quantities" | "rebates_cents">;

export function isRetail({ document }: DocumentRemainder): boolean {
  return getDocumentType(document.document_type).pricesIncludeVat;
}

/** What a rebate may take off the line: with VAT on a retail document, and without it on any other. */
export function getCreditableValue(item: RemainingLine, pricesIncludeVat: boolean): number {
  return item.creditable_net_cents + (pricesIncludeVat ? item.creditable_vat_cents : 0);
}

export function isCreditable(remainder: DocumentRemainder): boolean {
  return remainder.lines.some((item) => getCreditableValue(item, true) > 0);
}

export function isSupplierCredit({ document }: DocumentRemainder): boolean {
  return getDocumentType(document.document_type).isRecorded;
}

export function createCreditSchema(remainder: DocumentRemainder) {
  return creditSchema.superRefine((values, context) => {
    const addIssue = (path: (string | number)[], message: string) =>
      context.addIssue({ code: "custom", path, message });
    if (isSupplierCredit(remainder) && remainder.document.contact_id && values.external_number === "") {
      addIssue(["external_number"], t("validation.required"));
    }
    if (values.mode !== "rebate") return;
    remainder.lines.forEach((item, index) => {
      const limitCents = getCreditableValue(item, isRetail(remainder));
      if ((values.rebates_cents[index] ?? 0) > limitCents) {
        addIssue(["rebates_cents", index], t("credits.rebateLimit", { amount: limitCents }));
      }
    });
  });
}

/** A full credit, which stays on the contact's account, or with no contact is refunded as the original was paid. */
export function createCreditValues(remainder: DocumentRemainder): CreditValues {
  const quantities = selectAllLines(remainder.lines, "creditable_quantity");
  const hasGoods = remainder.lines.some((item) => hasQuantity(item.returnable_quantity));
  const canAllReturn = remainder.lines.every(
    (item) =>
      !hasQuantity(item.returnable_quantity) ||
      compareQuantities(item.returnable_quantity, item.creditable_quantity) >= 0,
  );
  return {
    mode: "quantity",
    quantities,
    rebates_cents: remainder.lines.map(() => null),
    goods_returned: hasGoods && canAllReturn,
    payment_method: remainder.document.contact_id ? "credit" : getRefundMethod(remainder.payment_method),
    external_number: "",
    issue_date: isSupplierCredit(remainder) ? getToday() : null,
    notes: "",
  };
}

function prorateLine(
  item: RemainingLine,
  index: number,
  values: CreditSelection,
  pricesIncludeVat: boolean,
): LineAmounts {
  const remaining = { netCents: item.creditable_net_cents, vatCents: item.creditable_vat_cents };
  const limitCents = getCreditableValue(item, pricesIncludeVat);
  // An amount that is being typed may be invalid (NaN) or past its limit.
  const rebateCents = Math.min(Math.max(values.rebates_cents[index] || 0, 0), limitCents);
  const share =
    values.mode === "rebate"
      ? { quantity: String(rebateCents), remainingQuantity: String(limitCents) }
      : { quantity: values.quantities[item.line.id] ?? "0", remainingQuantity: item.creditable_quantity };
  if (!hasQuantity(share.quantity)) return { netCents: 0, vatCents: 0, grossCents: 0 };
  return prorateLineAmounts({ remaining, pricesIncludeVat, ...share });
}

/** The amounts that the server will issue for `values`. */
export function calculateCredit(remainder: DocumentRemainder, values: CreditSelection) {
  const pricesIncludeVat = isRetail(remainder);
  const lines = remainder.lines.map((item, index) => ({
    ...prorateLine(item, index, values, pricesIncludeVat),
    vatCategory: item.line.vat_category,
  }));
  const share = {
    quantity: String(calculateTotals(lines).netCents),
    remainingQuantity: String(remainder.lines.reduce((sum, item) => sum + item.creditable_net_cents, 0)),
  };
  const taxes = remainder.other_taxes
    .map((tax) => ({ ...tax, amount_cents: prorateAmount({ remainingCents: tax.amount_cents, ...share }) }))
    .filter((tax) => tax.amount_cents > 0);
  const taxAmounts = taxes.map((tax) => ({ kind: tax.kind, amountCents: tax.amount_cents }));
  return {
    lines: lines.map((line) => ({
      net_cents: line.netCents,
      vat_cents: line.vatCents,
      vat_category: line.vatCategory,
    })),
    taxes,
    grossCents: calculateTotals(lines, taxAmounts).grossCents,
  };
}

export function buildCreditRequest(
  remainder: DocumentRemainder,
  { mode, quantities, rebates_cents, goods_returned, ...fields }: CreditValues,
): Schemas["DocumentCreditRequest"] {
  if (mode === "quantity") {
    return { ...fields, goods_returned, lines: buildLineQuantities(remainder.lines, quantities) };
  }
  const rebates = remainder.lines.flatMap(({ line }, index) => {
    const amountCents = rebates_cents[index];
    return amountCents ? [{ source_line_id: line.id, amount_cents: amountCents }] : [];
  });
  return { ...fields, goods_returned: false, rebates };
}
