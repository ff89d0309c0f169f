import type { MatchSelection, MatchSuggestion } from "@/lib/api/banks";
import { formatMoney, joinDetails } from "@/lib/format";
import { t } from "@/lib/i18n";
import { sumAmounts } from "@/lib/payments/allocation";
import { getContactName, getEntryName } from "@/lib/payments/labels";

export function getSuggestedSelection({ payment, allocations }: MatchSuggestion): MatchSelection {
  if (payment) return { payment_ids: [payment.id] };
  return { allocations: allocations.map(({ entry, amount_cents }) => ({ entry_id: entry.id, amount_cents })) };
}

export function getSuggestedContactName({ payment, allocations }: MatchSuggestion): string {
  return getContactName(payment ?? allocations[0]?.entry ?? { contact_name: null });
}

/** Names the payment or the documents, with the amount when the suggestion is not an exact one. */
export function describeSuggestion({ payment, allocations, reasons }: MatchSuggestion): string {
  if (payment) return t("banks.match.recordedPayment", { date: payment.date });
  const names = allocations.map(({ entry }) => getEntryName(entry)).join(", ");
  if (reasons.includes("amount")) return names;
  const leavesEntryOpen = allocations.some(({ entry, amount_cents }) => amount_cents < Math.abs(entry.open_cents));
  return joinDetails(
    names,
    leavesEntryOpen ? t("payments.statuses.partly_paid") : formatMoney(sumAmounts(allocations)),
  );
}

export function describeReasons({ reasons }: MatchSuggestion): string {
  return t("banks.match.agrees", { reasons: reasons.map((reason) => t(`banks.match.reasons.${reason}`)).join(", ") });
}
