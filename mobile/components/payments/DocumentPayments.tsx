import { useDocumentEntryQuery } from "@/lib/api/payments";

import { AllocationSection } from "./AllocationSection";

/** The payments and credits of a posted document. It renders nothing until they load, or for an anonymous sale. */
export function DocumentPayments({ documentId }: { documentId: string }) {
  const entry = useDocumentEntryQuery(documentId).data;
  return entry?.contact_id ? <AllocationSection entry={entry} /> : null;
}
