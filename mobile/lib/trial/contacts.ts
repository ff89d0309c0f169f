import type { Schemas } from "@/lib/api/types";
import { EMPTY_ADDRESS } from "@/lib/contacts/contact-form";
import { GREECE, normalizeTaxId } from "@/lib/tax";

import { setContactBalance } from "./books/ledger";
import { createId } from "./records";
import type { TrialState } from "./state";

export function updateContact(
  state: TrialState,
  contact: Schemas["Contact"],
  { balance_cents, address, tax_id, ...fields }: Schemas["PatchedContactUpdateRequest"],
): Schemas["Contact"] {
  Object.assign(contact, fields);
  contact.address = { ...contact.address, ...address };
  contact.tax_id = normalizeTaxId(tax_id ?? contact.tax_id, contact.country);
  if (balance_cents !== undefined) setContactBalance(state, contact, balance_cents);
  return contact;
}

export function addContact(state: TrialState, { id, ...fields }: Schemas["ContactCreateRequest"]): Schemas["Contact"] {
  const contact: Schemas["Contact"] = {
    id: id ?? createId(state),
    kind: "customer",
    name: fields.name,
    tax_id: "",
    tax_office: "",
    activity: "",
    country: GREECE,
    branch_number: 0,
    address: EMPTY_ADDRESS,
    email: "",
    phone: "",
    payment_terms_days: 0,
    price_list_id: null,
    notes: "",
    balance_cents: 0,
    is_archived: false,
  };
  state.contacts.push(contact);
  return updateContact(state, contact, fields);
}
