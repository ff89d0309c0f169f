import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CompanyFields } from "@/components/companies/CompanyFields";
import { RecordFormScreen } from "@/components/records/RecordForm";
import { Section, SwitchField, TextField } from "@/components/ui";
import { type Company, useUpdateCompany } from "@/lib/api/companies";
import { EMAIL_INPUT_PROPS } from "@/lib/forms/account";
import { companySchema, getCompanyFormValues } from "@/lib/forms/company";
import { useGoBack } from "@/lib/hooks/use-go-back";

import { LogoField } from "./LogoField";

export function CompanyForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const updateCompany = useUpdateCompany();
  const form = useForm({
    resolver: zodResolver(companySchema),
    // A refetch updates the fields that the user has not edited.
    values: getCompanyFormValues(company),
    resetOptions: { keepDirty: true, keepDirtyValues: true, keepErrors: true },
    mode: "onTouched",
  });
  const { control } = form;

  return (
    <RecordFormScreen
      title={t("settings.screens.company")}
      form={form}
      save={({ series: _series, ...details }) => updateCompany.mutateAsync(details)}
      onSaved={goBack}
    >
      <CompanyFields control={control} />
      <Section title={t("companies.form.contact")} footnote={t("companies.form.contactNote")}>
        <TextField
          control={control}
          name="phone"
          label={t("companies.form.phone")}
          keyboardType="phone-pad"
          isOptional
        />
        <TextField control={control} name="email" label={t("companies.form.email")} {...EMAIL_INPUT_PROPS} isOptional />
        <TextField
          control={control}
          name="registry_number"
          label={t("companies.form.registryNumber")}
          keyboardType="number-pad"
          isOptional
        />
      </Section>
      <Section title={t("companies.form.warehouse")}>
        <SwitchField
          control={control}
          name="allow_negative_stock"
          label={t("companies.form.allowNegativeStock")}
          hint={t("companies.form.allowNegativeStockHint")}
        />
      </Section>
      <LogoField logoVersion={company.logo_version} />
    </RecordFormScreen>
  );
}
