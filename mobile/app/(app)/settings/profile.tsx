import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordFormScreen } from "@/components/records/RecordForm";
import { Input, TextField } from "@/components/ui";
import { useUpdateProfile } from "@/lib/api/account";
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

  return (
    <RecordFormScreen title={t("settings.profile.title")} form={form} save={updateProfile.mutateAsync} onSaved={goBack}>
      <TextField
        control={form.control}
        name="display_name"
        label={t("settings.profile.name")}
        hint={t("settings.profile.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Input label={t("auth.email")} hint={t("settings.profile.emailHint")} value={user?.email ?? ""} readOnly />
    </RecordFormScreen>
  );
}
