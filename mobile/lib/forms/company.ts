import { z } from "zod";

import type { Company } from "@/lib/api/companies";
import { t } from "@/lib/i18n";
import { documentNumberSchema, seriesCodeSchema } from "@/lib/series/series-form";
import { getDocumentType, isValidGreekTaxId, normalizeTaxId } from "@/lib/tax";

import { emailSchema } from "./account";

const COMMON_DOCUMENT_TYPES = ["1.1", "2.1", "11.1"];

const createTextSchema = (maxLength: number) => z.string().trim().max(maxLength);

const seriesSchema = z.object({
  document_type: z.string(),
  code: seriesCodeSchema,
  starting_number: documentNumberSchema,
});

export const companySchema = z.object({
  tax_id: z
    .string()
    .min(1, { abort: true })
    .transform((taxId) => normalizeTaxId(taxId))
    .refine(isValidGreekTaxId, t("validation.taxId")),
  name: createTextSchema(200).min(1),
  tax_office: createTextSchema(100),
  activity: createTextSchema(200),
  address: z.object({
    street: createTextSchema(150).min(1),
    number: createTextSchema(20),
    postal_code: createTextSchema(20).regex(/^\d{3} ?\d{2}$/, t("validation.postalCode")),
    city: createTextSchema(100).min(1),
  }),
  phone: createTextSchema(30),
  email: z
    .string()
    .trim()
    .refine((email) => email === "" || emailSchema.safeParse(email).success, t("validation.email")),
  registry_number: createTextSchema(20),
  vat_regime: z.enum(["normal", "exempt"]),
  vat_period: z.enum(["monthly", "quarterly"]),
  allow_negative_stock: z.boolean(),
  /** Only the setup of a new company fills it. */
  series: z.array(seriesSchema),
});

export type CompanyFormValues = z.input<typeof companySchema>;
export type CompanyFormOutput = z.output<typeof companySchema>;

export function createSeriesValues(documentType: string): CompanyFormValues["series"][number] {
  return { document_type: documentType, code: getDocumentType(documentType).seriesCode, starting_number: "1" };
}

export const NEW_COMPANY_VALUES: CompanyFormValues = {
  tax_id: "",
  name: "",
  tax_office: "",
  activity: "",
  address: { street: "", number: "", postal_code: "", city: "" },
  phone: "",
  email: "",
  registry_number: "",
  vat_regime: "normal",
  vat_period: "quarterly",
  allow_negative_stock: false,
  series: COMMON_DOCUMENT_TYPES.map(createSeriesValues),
};

export function getCompanyFormValues(company: Company): CompanyFormValues {
  return { ...company, series: [] };
}

// The provider receives both values as HTTP headers, which hold printable ASCII only.
const credentialSchema = createTextSchema(200)
  .min(1, { abort: true })
  .regex(/^[ -~]+$/, t("settings.provider.latinOnly"));

export const providerCredentialsSchema = z.object({ user_id: credentialSchema, subscription_key: credentialSchema });

export const invitationSchema = z.object({
  email: emailSchema,
  role: z.enum(["admin", "backoffice", "cashier", "driver", "accountant"]),
});
