import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AddressFields, Section, SegmentedField, SelectField, TextField } from "@/components/ui";
import type { CompanyFormOutput, CompanyFormValues } from "@/lib/forms/company";
import { TAX_OFFICES } from "@/lib/tax";

export type CompanyControl = Control<CompanyFormValues, unknown, CompanyFormOutput>;

/** The fields that both the setup and the settings of a company ask for. */
export function CompanyFields({ control }: { control: CompanyControl }) {
  const { t } = useTranslation();
  const [vatRegime, taxOffice] = useWatch({ control, name: ["vat_regime", "tax_office"] });
  // A stored office stays selectable after it has left the table.
  const taxOffices = taxOffice === "" || TAX_OFFICES.includes(taxOffice) ? TAX_OFFICES : [taxOffice, ...TAX_OFFICES];

  return (
    <>
      <Section title={t("companies.form.identity")}>
        <TextField control={control} name="tax_id" label={t("companies.form.taxId")} keyboardType="number-pad" />
        <TextField control={control} name="name" label={t("companies.form.name")} autoCapitalize="words" />
        <SelectField
          control={control}
          name="tax_office"
          label={t("companies.form.taxOffice")}
          options={taxOffices.map((name) => ({ value: name, label: name }))}
          isOptional
        />
        <TextField control={control} name="activity" label={t("companies.form.activity")} isOptional />
      </Section>
      <Section title={t("companies.form.address")}>
        <AddressFields control={control} name="address" />
      </Section>
      <Section title={t("companies.form.vat")}>
        <SegmentedField
          control={control}
          name="vat_regime"
          label={t("companies.form.vatRegime")}
          hint={vatRegime === "exempt" ? t("companies.form.exemptHint") : undefined}
          options={(["normal", "exempt"] as const).map((value) => ({
            value,
            label: t(`companies.form.vatRegimes.${value}`),
          }))}
        />
        {vatRegime === "normal" && (
          <SegmentedField
            control={control}
            name="vat_period"
            label={t("companies.form.vatPeriod")}
            options={(["quarterly", "monthly"] as const).map((value) => ({
              value,
              label: t(`companies.form.vatPeriods.${value}`),
            }))}
          />
        )}
      </Section>
    </>
  );
}
