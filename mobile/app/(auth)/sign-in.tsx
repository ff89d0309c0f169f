import { useTranslation } from "react-i18next";

import { SignInForm } from "@/components/auth/SignInForm";
import { SignInLayout } from "@/components/auth/SignInLayout";
import { TrialEntry } from "@/components/trial/TrialEntry";
import { Notice } from "@/components/ui";
import { useSessionStore } from "@/lib/store/session";

export default function SignInScreen() {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  return (
    <SignInLayout>
      {hasExpired && <Notice tone="warning" message={t("errors.authentication_failed")} />}
      <SignInForm />
      <TrialEntry />
    </SignInLayout>
  );
}
