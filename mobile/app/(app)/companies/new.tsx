import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CompanyFields } from "@/components/companies/CompanyFields";
import { SeriesFields } from "@/components/companies/SeriesFields";
import { UpgradeSheet } from "@/components/companies/UpgradeSheet";
import { useOpenCompany } from "@/components/companies/use-open-company";
import { Button, FormError, Screen, showToast, useUnsavedChangesGuard } from "@/components/ui";
import { useCreateCompany } from "@/lib/api/companies";
import { applyErrorToForm, hasErrorCode } from "@/lib/api/errors";
import { useDevices } from "@/lib/devices";
import { companySchema, NEW_COMPANY_VALUES } from "@/lib/forms/company";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

export default function NewCompanyScreen() {
  const { t } = useTranslation();
  const [companyId] = useState(useDevices().createUuid);
  const createCompany = useCreateCompany();
  const openCompany = useOpenCompany();
  const upgradeSheet = useDisclosure();
  const form = useForm({ resolver: zodResolver(companySchema), defaultValues: NEW_COMPANY_VALUES, mode: "onTouched" });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const saveCompany = form.handleSubmit(async (values) => {
    try {
      const company = await createCompany.mutateAsync({ id: companyId, ...values });
      allowLeaving();
      showToast(t("companies.form.created"));
      openCompany(company);
    } catch (error) {
      if (hasErrorCode(error, "plan_upgrade_required")) upgradeSheet.open();
      else applyErrorToForm(error, form);
    }
  });

  return (
    <Screen
      title={t("companies.add")}
      leading="close"
      footer={<Button label={t("companies.form.create")} onPress={saveCompany} />}
    >
      <FormError control={form.control} />
      <CompanyFields control={form.control} />
      <SeriesFields control={form.control} />
      <UpgradeSheet sheet={upgradeSheet} />
    </Screen>
  );
}
