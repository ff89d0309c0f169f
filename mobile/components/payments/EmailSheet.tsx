import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormError, Sheet, showToast, TextField } from "@/components/ui";
import { applyErrorToForm } from "@/lib/api/errors";
import type { EmailRequest } from "@/lib/api/payments";
import { EMAIL_INPUT_PROPS } from "@/lib/forms/account";
import { emailRequestSchema } from "@/lib/payments/schemas";

interface EmailSheetProps {
  title: string;
  subtitle?: string;
  defaultEmail: string;
  onSend: (request: EmailRequest) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the recipient and an optional message. It is open while it is mounted. */
export function EmailSheet({ title, subtitle, defaultEmail, onSend, onClose }: EmailSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: defaultEmail, message: "" },
  });
  const { isDirty } = form.formState;

  const sendEmail = form.handleSubmit(async (request) => {
    try {
      await onSend(request);
      onClose();
      showToast(t("payments.email.sent"));
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Sheet
      isOpen
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      footer={<Button label={t("common.send")} icon="send" onPress={sendEmail} />}
    >
      <FormError control={form.control} />
      <TextField control={form.control} name="email" label={t("payments.email.recipient")} {...EMAIL_INPUT_PROPS} />
      <TextField control={form.control} name="message" label={t("payments.email.message")} multiline isOptional />
    </Sheet>
  );
}
