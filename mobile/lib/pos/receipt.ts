import type { Schemas } from "@/lib/api/types";
import { getDocumentLabel } from "@/lib/documents/labels";
import { formatMoney, formatQuantity } from "@/lib/format";
import { t } from "@/lib/i18n";
import type { RegisterProfile } from "@/lib/offline/register-snapshot";
import type { CashSale } from "@/lib/store/till";
import { calculateLineAmounts, calculateTotals, DEFAULT_UNIT, getVatCategory, MEASUREMENT_UNITS } from "@/lib/tax";

import { isMeasuredUnit, KILOGRAM_UNIT } from "./basket";

export type Receipt = Schemas["Receipt"];
export type ReceiptLine = Receipt["lines"][number];

const OFFLINE_TRANSMISSION_FAILURE = 1;

export interface VatTotal {
  vatCategory: number;
  netCents: number;
  vatCents: number;
}

/** The receipt of a sale that only this device knows so far. */
export function buildLocalReceipt(sale: CashSale, { register, issuer }: RegisterProfile): Receipt {
  const lines = sale.lines.map(({ unit = DEFAULT_UNIT, discount_cents = 0, exemption_code = null, ...line }, index) => {
    const { netCents, vatCents } = calculateLineAmounts({
      quantity: line.quantity,
      unitPriceCents: line.unit_price_cents,
      discountCents: discount_cents,
      vatCategory: line.vat_category,
      pricesIncludeVat: true,
    });
    const amounts = { discount_cents, net_cents: netCents, vat_cents: vatCents };
    return {
      ...line,
      ...amounts,
      id: String(index),
      unit,
      exemption_code,
      returnable_quantity: line.quantity,
      returnable_cents: netCents + vatCents,
    };
  });
  const { grossCents } = calculateTotals(sumByVatCategory(lines));
  return {
    document: {
      id: sale.id,
      document_type: sale.document_type,
      series_code: register.code,
      number: sale.number,
      external_number: "",
      status: "queued",
      gross_cents: grossCents,
      sign: 1,
      mark: "",
      uid: "",
      authentication_code: "",
      qr_url: "",
      download_url: "",
      transmission_failure: sale.is_offline ? OFFLINE_TRANSMISSION_FAILURE : null,
      error_code: "",
      error_message: "",
      original_label: null,
      issuer,
      provider: null,
      payments: [{ method: "cash", amount_cents: grossCents, terminal_id: "", transaction_id: "" }],
    },
    lines,
    sold_at: sale.sold_at,
    change_cents: (sale.tendered_cents ?? grossCents) - grossCents,
    is_returnable: false,
    card_refundable_cents: 0,
    refund_needs_approval_code: false,
  };
}

export function sumByVatCategory(lines: readonly ReceiptLine[]): VatTotal[] {
  const totals = new Map<number, VatTotal>();
  for (const { vat_category: vatCategory, net_cents, vat_cents } of lines) {
    const { netCents = 0, vatCents = 0 } = totals.get(vatCategory) ?? {};
    totals.set(vatCategory, { vatCategory, netCents: netCents + net_cents, vatCents: vatCents + vat_cents });
  }
  return [...totals.values()].sort((first, second) => first.vatCategory - second.vatCategory);
}

/** The number as the customer has it. */
export function getReceiptLabel(receipt: Pick<Schemas["ReceiptRow"], "series_code" | "number" | "external_number">) {
  return receipt.external_number || getDocumentLabel(receipt);
}

export function getQrValue({ document }: Receipt): string {
  return document.download_url || document.qr_url;
}

export function formatVatRate(vatCategory: number): string {
  return t("pos.vatRate", { rate: getVatCategory(vatCategory).ratePercent });
}

/** "12,90 €/kg" for measured goods, otherwise the price alone. */
export function formatUnitPrice(priceCents: number, unit: number): string {
  return isMeasuredUnit(unit)
    ? `${formatMoney(priceCents)}/${MEASUREMENT_UNITS[unit]?.symbol}`
    : formatMoney(priceCents);
}

/** A weight has three decimals, as on a scale: "0,450". */
export function formatLineQuantity(quantity: string, unit: number): string {
  if (unit !== KILOGRAM_UNIT) return formatQuantity(quantity);
  const [integerPart, fractionPart = ""] = formatQuantity(quantity).split(",");
  return `${integerPart},${fractionPart.padEnd(3, "0")}`;
}

/** "2 × 1,40 €" */
export function formatLinePricing(line: ReceiptLine): string {
  return `${formatLineQuantity(line.quantity, line.unit)} × ${formatUnitPrice(line.unit_price_cents, line.unit)}`;
}
