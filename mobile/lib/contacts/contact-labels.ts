import type { Contact } from "@/lib/api/contacts";
import { t } from "@/lib/i18n";
import { COUNTRY_NAMES, GREECE } from "@/lib/tax";

export function getBalanceLabel(balanceCents: number): string {
  if (balanceCents === 0) return t("contacts.balance.label");
  return t(balanceCents > 0 ? "contacts.balance.receivable" : "contacts.balance.payable");
}

export function formatPostalAddress({ street, number, postal_code, city }: Contact["address"], country = GREECE) {
  const lines = [`${street} ${number}`, `${postal_code} ${city}`, country === GREECE ? "" : COUNTRY_NAMES[country]];
  return lines
    .map((line) => line?.trim())
    .filter(Boolean)
    .join(", ");
}
