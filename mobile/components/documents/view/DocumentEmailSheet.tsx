import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormError, Sheet, showToast, TextField } from "@/components/ui";
import { useEmailDocument, type Document } from "@/lib/api/documents";
import { applyErrorToForm } from "@/lib/api/errors";
import { getDocumentLabel, getTypeName } from "@/lib/documents/labels";
import { emailSchema } from "@/lib/documents/schemas";
import { joinDetails } from "@/lib/format";

export function DocumentEmailSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const { t } = useTranslation();
  const emailDocument = useEmailDocument(document.id);
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: document.counterparty?.email ?? "", message: "" },
  });

  const sendEmail = form.handleSubmit(async (values) => {
    try {
      await emailDocument.mutateAsync(values);
      onClose();
      showToast(t("documents.email.sent"));
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("documents.actions.email")}
      subtitle={joinDetails(getTypeName(document), getDocumentLabel(document))}
      footer={<Button label={t("common.send")} icon="send" onPress={sendEmail} />}
    >
      <FormError control={form.control} />
      <TextField
        control={form.control}
        name="email"
        label={t("documents.email.recipient")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={form.control} name="message" label={t("documents.email.message")} multiline isOptional />
    </Sheet>
  );
}
