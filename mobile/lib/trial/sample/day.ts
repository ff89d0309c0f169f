import { getToday } from "@/lib/format";
import { DEFAULT_TRANSPORT_TYPE, SALE_PURPOSE } from "@/lib/tax";

import { saveDraft } from "../books/drafts";
import { issueDocument } from "../books/issue";
import { isReceipt, openShift } from "../register";
import type { TrialState } from "../state";
import { VISITOR } from "./company";

const OPENING_FLOAT_CENTS = 5000;
const ROUND: Record<string, Record<string, string>> = {
  "Καφέ Ακρόπολη": { "3050": "6", "P-410": "48" },
  "Ταβέρνα Το Λιμάνι": { "A-100": "4", "B-220": "7.5", "P-420": "24" },
  "Παπαδόπουλος Α.Ε.": { "A-101": "12", "A-140": "6" },
};

/** Opens today's shift around today's receipts. */
export function addSampleShift(state: TrialState): void {
  const receipts = state.documents.filter((document) => isReceipt(document) && document.issue_date === getToday());
  const shift = openShift(state, OPENING_FLOAT_CENTS, receipts[0]?.listed_at);
  for (const { id } of receipts) shift.changeByReceiptId[id] = 0;
}

/** Issues today's delivery notes, assigned to the visitor. */
export function addSampleRound(state: TrialState): void {
  for (const contact of state.contacts) {
    const quantities = ROUND[contact.name];
    if (!quantities) continue;
    const draft = saveDraft(state, {
      document_type: "9.3",
      contact_id: contact.id,
      lines: state.products
        .filter(({ code }) => code in quantities)
        .map(({ id, code }) => ({ product_id: id, quantity: quantities[code] })),
      shipment: {
        movement_purpose: SALE_PURPOSE,
        transport_type: DEFAULT_TRANSPORT_TYPE,
        vehicle_number: "ΙΚΑ1234",
        loading_address: state.company.address,
        delivery_address: contact.address,
        driver_id: VISITOR.user_id,
      },
    });
    issueDocument(state, draft);
  }
}
