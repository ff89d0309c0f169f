import { useTranslation } from "react-i18next";

import { Card, KeyValueRow, Notice } from "@/components/ui";
import type { Company } from "@/lib/api/companies";

/** The company's details for a member who may not change them. */
export function CompanyDetails({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { street, number, postal_code, city } = company.address;
  return (
    <>
      <Card>
        <KeyValueRow label={t("companies.form.name")} value={company.name} />
        <KeyValueRow label={t("companies.form.taxId")} value={company.tax_id} />
        <KeyValueRow label={t("companies.form.taxOffice")} value={company.tax_office} />
        <KeyValueRow label={t("companies.form.activity")} value={company.activity} />
        <KeyValueRow label={t("companies.form.address")} value={`${street} ${number}, ${postal_code} ${city}`} />
        <KeyValueRow label={t("companies.form.phone")} value={company.phone} />
        <KeyValueRow label={t("companies.form.email")} value={company.email} />
        <KeyValueRow label={t("companies.form.registryNumber")} value={company.registry_number} />
        <KeyValueRow
          label={t("companies.form.vatRegime")}
          value={t(`companies.form.vatRegimes.${company.vat_regime}`)}
        />
      </Card>
      <Notice tone="neutral" message={t("settings.adminOnly")} />
    </>
  );
}
