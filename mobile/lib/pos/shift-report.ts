import type { Schemas } from "@/lib/api/types";
import { formatDateTime, formatMoney, formatSignedMoney, formatTime, joinDetails, toAthensDate } from "@/lib/format";
import { t } from "@/lib/i18n";

import { createCenteredText, createPrintout, createRow, DIVIDER, type Printout } from "./printout";
import { formatVatRate } from "./receipt";

export interface ReportSection {
  title: string;
  rows: { label: string; value: string; isTotal?: boolean }[];
}

/** Counted less expected cash, or null while the shift is open. */
export function getCashDifference({ counted_cash_cents, expected_cash_cents }: Schemas["ShiftRow"]): number | null {
  return counted_cash_cents === null ? null : counted_cash_cents - (expected_cash_cents ?? 0);
}

export function describeCashDifference(differenceCents: number): string {
  if (differenceCents === 0) return t("pos.shift.balanced");
  return t(differenceCents < 0 ? "pos.shift.shortage" : "pos.shift.surplus", { cents: Math.abs(differenceCents) });
}

/** The closing time, with its date if that is not the day of the opening. */
export function formatClosingTime({ opened_at, closed_at }: Schemas["ShiftRow"]): string | null {
  if (closed_at === null) return null;
  return toAthensDate(closed_at) === toAthensDate(opened_at) ? formatTime(closed_at) : formatDateTime(closed_at);
}

function getDrawerRows({ shift, summary, cash_movements }: Schemas["ShiftReport"]): ReportSection["rows"] {
  const cashCents = summary.payment_totals.find(({ method }) => method === "cash")?.amount_cents ?? 0;
  const expectedCents = shift.expected_cash_cents ?? summary.expected_cash_cents;
  const closingRows =
    shift.counted_cash_cents === null
      ? []
      : [
          { label: t("pos.shift.counted"), value: formatMoney(shift.counted_cash_cents) },
          { label: t("pos.shift.difference"), value: formatSignedMoney(shift.counted_cash_cents - expectedCents) },
        ];
  return [
    { label: t("pos.shift.openingFloat"), value: formatMoney(shift.opening_float_cents) },
    { label: t("pos.shift.cashSales"), value: formatSignedMoney(cashCents) },
    ...cash_movements.map(({ amount_cents, note }) => ({
      label: joinDetails(t(amount_cents > 0 ? "pos.shift.cashIn" : "pos.shift.cashOut"), note),
      value: formatSignedMoney(amount_cents),
    })),
    { label: t("pos.shift.expected"), value: formatMoney(expectedCents), isTotal: true },
    ...closingRows,
  ];
}

/** The figures of a shift, for both the screen and the printout. */
export function getReportSections(report: Schemas["ShiftReport"]): ReportSection[] {
  const { summary } = report;
  const sections = [
    { title: t("pos.shift.drawer"), rows: getDrawerRows(report) },
    {
      title: t("pos.shift.sales"),
      rows: [
        { label: t("pos.receiptCount", { count: summary.sale_count }), value: formatMoney(summary.sales_cents) },
        {
          label: t("pos.shift.returnCount", { count: summary.return_count }),
          value: formatMoney(-summary.returns_cents),
        },
        { label: t("common.total"), value: formatMoney(summary.sales_cents - summary.returns_cents), isTotal: true },
      ],
    },
    {
      title: t("pos.shift.byMethod"),
      rows: summary.payment_totals.map(({ method, amount_cents }) => ({
        label: t(`common.paymentMethods.${method}`),
        value: formatMoney(amount_cents),
      })),
    },
    {
      title: t("pos.shift.byVatRate"),
      rows: summary.vat_totals.map(({ vat_category, net_cents, vat_cents }) => ({
        label: t("pos.vatOnNet", { rate: formatVatRate(vat_category), netCents: net_cents }),
        value: formatMoney(vat_cents),
      })),
    },
  ];
  return sections.filter(({ rows }) => rows.length > 0);
}

export function createShiftPrintout(report: Schemas["ShiftReport"], companyName: string): Printout {
  const { shift } = report;
  return createPrintout([
    createCenteredText(companyName, { isStrong: true }),
    createCenteredText(joinDetails(t("pos.shift.title"), shift.register_code, shift.opened_by_name)),
    createRow(t("pos.shift.openedAt"), formatDateTime(shift.opened_at)),
    shift.closed_at && createRow(t("pos.shift.closedAt"), formatDateTime(shift.closed_at)),
    ...getReportSections(report).flatMap(({ title, rows }) => [
      DIVIDER,
      createCenteredText(title, { isStrong: true }),
      ...rows.map(({ label, value, isTotal }) => createRow(label, value, { isStrong: isTotal })),
    ]),
    DIVIDER,
    createCenteredText(t("pos.printout.notFiscal")),
  ]);
}
