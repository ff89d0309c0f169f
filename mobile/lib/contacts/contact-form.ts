import { z } from "zod";

import type { Contact, ContactKind } from "@/lib/api/contacts";
import { optionalMoneySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import { GREECE, isValidTaxId, normalizeTaxId } from "@/lib/tax";

const MAX_PAYMENT_TERMS_DAYS = 730;
const MAX_BRANCH_NUMBER = 9999;

export const EMPTY_ADDRESS = { street: "", number: "", postal_code: "", city: "" };

export const optionalAddressSchema = z.object({
  street: z.string().trim().max(150),
  number: z.string().trim().max(20),
  postal_code: z.string().trim().max(20),
  city: z.string().trim().max(100),
});

function createWholeNumberSchema(maximum: number) {
  return z
    .string()
    .trim()
    .refine((text) => /^\d*$/.test(text) && Number(text) <= maximum, t("contacts.invalidWholeNumber", { maximum }))
    .transform(Number);
}

export const contactSchema = z
  .object({
    kind: z.enum(["customer", "supplier", "both"]),
    name: z.string().trim().min(1).max(200),
    country: z.string(),
    tax_id: z.string(),
    tax_office: z.string(),
    activity: z.string().trim().max(200),
    branch_number: createWholeNumberSchema(MAX_BRANCH_NUMBER),
    address: optionalAddressSchema,
    phone: z.string().trim().max(40),
    email: z
      .string()
      .trim()
      .refine((text) => text === "" || z.email().safeParse(text).success, t("validation.email")),
    payment_terms_days: createWholeNumberSchema(MAX_PAYMENT_TERMS_DAYS),
    price_list_id: z.string().nullable(),
    balance_cents: optionalMoneySchema,
    balanceDirection: z.enum(["receivable", "payable"]),
    notes: z.string().trim().max(1000),
  })
  .superRefine(({ country, tax_id, address }, context) => {
    const isGreek = country === GREECE;
    const taxId = normalizeTaxId(tax_id, country);
    if (taxId !== "" && !isValidTaxId(taxId, country)) {
      const message = t(isGreek ? "validation.taxId" : "contacts.invalidForeignTaxId");
      context.addIssue({ code: "custom", path: ["tax_id"], message });
    }
    if (isGreek && !/^(\d{3} ?\d{2})?$/.test(address.postal_code)) {
      context.addIssue({ code: "custom", path: ["address", "postal_code"], message: t("validation.postalCode") });
    }
  })
  .transform(({ balance_cents, balanceDirection, ...fields }) => ({
    ...fields,
    tax_office: fields.country === GREECE ? fields.tax_office : "",
    balance_cents: balanceDirection === "payable" ? 0 - (balance_cents ?? 0) : (balance_cents ?? 0),
  }));

export type ContactFormValues = z.input<typeof contactSchema>;
export type ContactFormOutput = z.output<typeof contactSchema>;

export function getUsualBalanceDirection(kind: ContactKind): ContactFormValues["balanceDirection"] {
  return kind === "supplier" ? "payable" : "receivable";
}

/** `searchText` is what the user searched for without finding it: a tax ID or a name. */
export function getNewContactValues(kind: ContactKind = "customer", searchText = ""): ContactFormValues {
  const isTaxId = /^\d{9}$/.test(normalizeTaxId(searchText));
  return {
    kind,
    name: isTaxId ? "" : searchText.trim(),
    country: GREECE,
    tax_id: isTaxId ? normalizeTaxId(searchText) : "",
    tax_office: "",
    activity: "",
    branch_number: "",
    address: EMPTY_ADDRESS,
    phone: "",
    email: "",
    payment_terms_days: "",
    price_list_id: null,
    balance_cents: null,
    balanceDirection: getUsualBalanceDirection(kind),
    notes: "",
  };
}

export function getContactValues({ id: _id, is_archived: _isArchived, ...contact }: Contact): ContactFormValues {
  const direction = contact.balance_cents > 0 ? "receivable" : "payable";
  return {
    ...contact,
    address: { ...EMPTY_ADDRESS, ...contact.address },
    branch_number: String(contact.branch_number || ""),
    payment_terms_days: String(contact.payment_terms_days || ""),
    balance_cents: Math.abs(contact.balance_cents) || null,
    balanceDirection: contact.balance_cents === 0 ? getUsualBalanceDirection(contact.kind) : direction,
  };
}
