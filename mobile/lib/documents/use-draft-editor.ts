import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useCompanyQuery } from "@/lib/api/companies";
import { useContactQuery, type Contact } from "@/lib/api/contacts";
import { fetchProductsByIds, type Product } from "@/lib/api/products";
import { useSeriesQuery } from "@/lib/api/series";
import { getDocumentType } from "@/lib/tax";

import { getDraftRules, type Draft } from "./draft";
import { omitFieldErrors, type FieldErrors } from "./field-errors";
import { adaptLine, type LineContext } from "./lines";
import { getForeignExemptionCode, getUsualTypeCodes, type TypeChoice } from "./type-options";

/** The changes that alter what is proposed for the lines. */
export interface HeaderChanges extends Partial<TypeChoice>, Partial<Pick<Draft, "related_document" | "contact_id">> {
  contact?: Contact | null;
}

async function fetchLineProducts(
  draft: Draft,
  contact: Contact | null | undefined,
): Promise<Map<string | null, Product>> {
  const ids = new Set(draft.lines.flatMap((line) => line.product_id ?? []));
  const products = await fetchProductsByIds([...ids], { price_list_id: contact?.price_list_id ?? undefined });
  return new Map(products.map((product) => [product.id, product]));
}

/** Drops the values that belong to the previous type. */
function applyType(draft: Draft, typeCode: string): Draft {
  if (typeCode === draft.document_type) return draft;
  const row = getDocumentType(typeCode);
  const keepsOriginal = row.originalTypes.includes(draft.related_document?.document_type ?? "");
  return {
    ...draft,
    document_type: typeCode,
    is_self_billing: draft.is_self_billing && row.allowsSelfBilling,
    series_id: null,
    payment_method: null,
    related_document: keepsOriginal ? draft.related_document : null,
    other_taxes: row.allowsOtherTaxes ? draft.other_taxes : [],
    shipment: row.allowsShipment ? draft.shipment : null,
  };
}

export function useDraftEditor(initialDraft: Draft) {
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [pickedContact, setPickedContact] = useState<Contact | null>(null);
  const storedContact = useContactQuery(draft.contact_id).data;
  const contact = storedContact ?? (pickedContact?.id === draft.contact_id ? pickedContact : null);
  const isCompanyExempt = useCompanyQuery().data?.vat_regime === "exempt";
  const usualTypeCodes = getUsualTypeCodes(useSeriesQuery().data ?? []);

  function getLineContext(content: Draft, counterparty: Contact | null): LineContext {
    const rules = getDraftRules(content);
    return {
      rules,
      isCompanyExempt,
      foreignExemptionCode: getForeignExemptionCode(rules, counterparty, usualTypeCodes),
    };
  }

  /** Applies `changes` and removes the errors of the changed fields. */
  function updateDraft(changes: Partial<Draft>) {
    setDraft((current) => ({ ...current, ...changes }));
    setErrors((current) => omitFieldErrors(current, Object.keys(changes)));
  }

  function updateLines(getLines: (lines: Draft["lines"]) => Draft["lines"]) {
    setDraft((current) => ({ ...current, lines: getLines(current.lines) }));
    setErrors((current) => omitFieldErrors(current, ["lines"]));
  }

  // The header and the lines change together, after the products have loaded, so they never disagree.
  const headerMutation = useMutation({
    mutationFn: async ({ contact: newContact, document_type: typeCode, ...fields }: HeaderChanges) => {
      const nextContact = newContact === undefined ? contact : newContact;
      const previousProducts = await fetchLineProducts(draft, contact);
      const hasSamePriceList = nextContact?.price_list_id === contact?.price_list_id;
      const nextProducts = hasSamePriceList ? previousProducts : await fetchLineProducts(draft, nextContact);

      setPickedContact(nextContact);
      setErrors({});
      setDraft((current) => {
        const contactId = newContact === undefined ? current.contact_id : (newContact?.id ?? null);
        const next = { ...applyType(current, typeCode ?? current.document_type), contact_id: contactId, ...fields };
        const lines = current.lines.map((line) =>
          adaptLine(
            line,
            { context: getLineContext(current, contact), product: previousProducts.get(line.product_id) },
            { context: getLineContext(next, nextContact), product: nextProducts.get(line.product_id) },
          ),
        );
        return { ...next, lines };
      });
    },
  });

  const lineContext = getLineContext(draft, contact);
  return {
    draft,
    rules: lineContext.rules,
    lineContext,
    contact,
    errors,
    setErrors,
    updateDraft,
    updateLines,
    changeHeader: headerMutation.mutateAsync,
    isChangingHeader: headerMutation.isPending,
  };
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
