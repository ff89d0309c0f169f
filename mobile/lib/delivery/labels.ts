import type { NoteSummary } from "@/lib/api/notes";
import { t } from "@/lib/i18n";
import { getDocumentType } from "@/lib/tax";

export type Address = NoteSummary["delivery_address"];

export function formatAddress({
  street = "",
  number = "",
  postal_code: postalCode = "",
  city = "",
}: Partial<Address>): string {
  return [`${street} ${number}`.trim(), `${postalCode} ${city}`.trim()].filter(Boolean).join(", ");
}

export function getRecipientLabel(note: NoteSummary): string {
  return note.recipient_name || t("delivery.noRecipient");
}

/** A draft has no number yet, so it goes by its type. */
export function getNoteLabel(note: NoteSummary): string {
  return note.label || getDocumentType(note.document_type).name;
}
