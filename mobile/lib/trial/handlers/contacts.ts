import type { Schemas } from "@/lib/api/types";
import { matchesSearchText } from "@/lib/format";
import { t } from "@/lib/i18n";

import { addContact, updateContact } from "../contacts";
import type { TrialHandlers } from "../handler";
import { createCsvFile, getRecord, paginate, removeUnusedRecord, sortByName } from "../records";

function getSearchText({ name, tax_id, phone, email }: Schemas["Contact"]): string {
  return [name, tax_id, phone.replaceAll(" ", ""), email].join(" ");
}

export const contactHandlers: TrialHandlers = {
  "GET /contacts": ({ state, query }) => {
    const contacts = state.contacts.filter(
      (contact) =>
        contact.is_archived === Boolean(query.is_archived) &&
        (!query.kind || contact.kind === query.kind || contact.kind === "both") &&
        (!query.tax_id || contact.tax_id === query.tax_id) &&
        (!query.price_list_id || contact.price_list_id === query.price_list_id) &&
        (!query.has_balance || contact.balance_cents !== 0) &&
        matchesSearchText(getSearchText(contact), query.search ?? ""),
    );
    return paginate(sortByName(contacts), query);
  },
  "POST /contacts": ({ state, body }) => addContact(state, body),
  "GET /contacts/{id}": ({ state, path }) => getRecord(state.contacts, path.id),
  "PATCH /contacts/{id}": ({ state, path, body }) => updateContact(state, getRecord(state.contacts, path.id), body),
  "DELETE /contacts/{id}": ({ state, path: { id } }) => {
    const isInUse = [...state.documents, ...state.entries].some((record) => record.contact_id === id);
    removeUnusedRecord(state.contacts, id, isInUse);
  },
  "GET /contacts/export": ({ state }) =>
    createCsvFile(
      [t("contacts.fields.name"), t("contacts.fields.taxId"), t("contacts.fields.phone"), t("contacts.balance.label")],
      sortByName(state.contacts).map((contact) => [
        contact.name,
        contact.tax_id,
        contact.phone,
        contact.balance_cents / 100,
      ]),
    ),
};
