import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormError, Input, Screen, showToast, TextField, useUnsavedChangesGuard } from "@/components/ui";
import { useUpdateProfile } from "@/lib/api/account";
import { applyErrorToForm } from "@/lib/api/errors";
import { profileSchema } from "@/lib/forms/account";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { useSessionStore } from "@/lib/store/session";

export default function ProfileScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const user = useSessionStore((state) => state.user);
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { display_name: user?.displayName ?? "" },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const saveProfile = form.handleSubmit(async (profile) => {
    try {
      await updateProfile.mutateAsync(profile);
      allowLeaving();
      showToast(t("common.saved"));
      goBack();
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Screen title={t("settings.profile.title")} footer={<Button label={t("common.save")} onPress={saveProfile} />}>
      <FormError control={form.control} />
      <TextField
        control={form.control}
        name="display_name"
        label={t("settings.profile.name")}
        hint={t("settings.profile.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Input label={t("auth.email")} hint={t("settings.profile.emailHint")} value={user?.email ?? ""} readOnly />
    </Screen>
  );
}
