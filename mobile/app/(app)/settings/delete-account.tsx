import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DeletedCompanyCard } from "@/components/privacy/DeletedCompanyCard";
import { Button, FormError, Notice, QueryView, Screen, Section, showToast, TextField } from "@/components/ui";
import { applyErrorToForm } from "@/lib/api/errors";
import { useDeleteAccount, useDeletionPreviewQuery } from "@/lib/api/privacy";
import { useDevices } from "@/lib/devices";
import { createDeletionSchema, EMAIL_INPUT_PROPS } from "@/lib/forms/account";
import { deleteCompanyDeviceData } from "@/lib/offline/company-data";
import { useFlushOutbox } from "@/lib/offline/use-outbox-sync";
import { useSessionStore } from "@/lib/store/session";

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const devices = useDevices();
  const email = useSessionStore((state) => state.user?.email ?? "");
  const signOut = useSessionStore((state) => state.signOut);
  const flushOutbox = useFlushOutbox();
  const previewQuery = useDeletionPreviewQuery();
  const deleteAccount = useDeleteAccount();
  const form = useForm({ resolver: zodResolver(createDeletionSchema(email)), defaultValues: { confirmation: "" } });
  const { data: preview, refetch: refetchPreview } = previewQuery;

  // Sales that wait on the device are sent first, so that the figures and the exports include them.
  useEffect(() => {
    void flushOutbox().then(() => refetchPreview({ cancelRefetch: false }));
  }, [flushOutbox, refetchPreview]);

  const submitDeletion = form.handleSubmit(async ({ confirmation }) => {
    await flushOutbox();
    try {
      await deleteAccount.mutateAsync(confirmation);
    } catch (error) {
      applyErrorToForm(error, form);
      return;
    }
    signOut();
    showToast(t("privacy.deletion.done"));
    for (const company of preview?.companies ?? []) await deleteCompanyDeviceData(company.id, devices);
    await devices.files.deleteTemporaryFiles();
  });

  return (
    <Screen
      title={t("privacy.deletion.title")}
      footer={
        preview && (
          <Button variant="danger" icon="trash-outline" label={t("privacy.deletion.submit")} onPress={submitDeletion} />
        )
      }
    >
      <QueryView query={previewQuery}>
        {({ companies }) => (
          <>
            <Notice tone="danger" title={t("privacy.deletion.warningTitle")} message={t("privacy.deletion.warning")} />
            {companies.length > 0 && (
              <Section title={t("privacy.deletion.companies")}>
                <Notice
                  tone="warning"
                  title={t("privacy.deletion.retentionTitle")}
                  message={t("privacy.deletion.retention")}
                />
                {companies.map((company) => (
                  <DeletedCompanyCard key={company.id} company={company} />
                ))}
              </Section>
            )}
            <Section title={t("privacy.deletion.confirmation")}>
              <FormError control={form.control} />
              <TextField
                control={form.control}
                name="confirmation"
                label={t("privacy.deletion.confirmationLabel")}
                hint={t("privacy.deletion.confirmationHint", { email })}
                {...EMAIL_INPUT_PROPS}
                autoComplete="off"
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
