import type { Document } from "@/lib/api/documents";
import { useDocumentEntryQuery } from "@/lib/api/payments";

import { AllocationSection } from "./AllocationSection";

/** The payments and credits of a posted document. It renders nothing until they load, or for an anonymous sale. */
export function DocumentPayments({ document }: { document: Document }) {
  const entry = useDocumentEntryQuery(document.id).data;
  const isCancellation = document.status === "cancelled" || document.cancels_original;
  return entry?.contact_id ? <AllocationSection entry={entry} isCancellation={isCancellation} /> : null;
}
