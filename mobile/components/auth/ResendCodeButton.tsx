import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, showToast, Text } from "@/components/ui";
import { useRequestSignInCode } from "@/lib/api/account";

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  // Timers pause while the user is in the mail app, so the countdown reads the clock.
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(now - sentAt, 0) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  async function resendCode() {
    await requestCode.mutateAsync(email);
    setSentAt(Date.now());
    showToast(t("auth.codeResent"));
    onSent();
  }

  if (isWaiting) {
    return (
      <Text color="textSecondary" align="center" isTabular>
        {t("auth.resendIn", { seconds: remainingSeconds })}
      </Text>
    );
  }
  return <Button variant="secondary" icon="refresh" label={t("auth.resend")} onPress={resendCode} />;
}
