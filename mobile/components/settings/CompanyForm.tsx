import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CompanyFields } from "@/components/companies/CompanyFields";
import {
  Button,
  FormError,
  RowGroup,
  Screen,
  Section,
  showToast,
  SwitchField,
  TextField,
  useUnsavedChangesGuard,
} from "@/components/ui";
import { type Company, useUpdateCompany } from "@/lib/api/companies";
import { applyErrorToForm } from "@/lib/api/errors";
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
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    mode: "onTouched",
  });
  const { control, formState } = form;
  const allowLeaving = useUnsavedChangesGuard(Object.keys(formState.dirtyFields).length > 0);

  const saveCompany = form.handleSubmit(async ({ series: _series, ...details }) => {
    try {
      await updateCompany.mutateAsync(details);
      allowLeaving();
      showToast(t("common.saved"));
      goBack();
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Screen title={t("settings.screens.company")} footer={<Button label={t("common.save")} onPress={saveCompany} />}>
      <FormError control={control} />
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
        <RowGroup>
          <SwitchField
            control={control}
            name="allow_negative_stock"
            label={t("companies.form.allowNegativeStock")}
            hint={t("companies.form.allowNegativeStockHint")}
          />
        </RowGroup>
      </Section>
      <LogoField logoVersion={company.logo_version} />
    </Screen>
  );
}
