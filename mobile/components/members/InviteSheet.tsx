import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ChoiceRow, FieldFrame, FormError, RowGroup, Sheet, showToast, TextField } from "@/components/ui";
import { applyErrorToForm } from "@/lib/api/errors";
import { useInviteMember } from "@/lib/api/members";
import { EMAIL_INPUT_PROPS } from "@/lib/forms/account";
import { invitationSchema } from "@/lib/forms/company";
import type { Disclosure } from "@/lib/hooks/use-disclosure";

import { ROLE_OPTIONS } from "./role-options";

export function InviteSheet({ sheet }: { sheet: Disclosure }) {
  const { t } = useTranslation();
  const inviteMember = useInviteMember();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: "", role: "backoffice" as const },
  });
  const roleField = useController({ control: form.control, name: "role" }).field;

  const sendInvitation = form.handleSubmit(async (invitation) => {
    try {
      await inviteMember.mutateAsync(invitation);
      sheet.close();
      form.reset();
      showToast(t("settings.members.invitationSent"));
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t("settings.members.invite")}
      footer={<Button label={t("settings.members.sendInvitation")} onPress={sendInvitation} />}
    >
      <FormError control={form.control} />
      <TextField
        control={form.control}
        name="email"
        label={t("auth.email")}
        icon="mail-outline"
        {...EMAIL_INPUT_PROPS}
      />
      <FieldFrame label={t("settings.members.role")}>
        <RowGroup>
          {ROLE_OPTIONS.map(({ value, label, description }) => (
            <ChoiceRow
              key={value}
              title={label}
              subtitle={description}
              isChecked={roleField.value === value}
              onPress={() => roleField.onChange(value)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
    </Sheet>
  );
}
