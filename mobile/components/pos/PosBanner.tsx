import { useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";
import { useIsOnline } from "@/lib/api/online";
import { formatDateTime, joinDetails } from "@/lib/format";
import { useWaitingSales } from "@/lib/pos/use-waiting-sales";

const MINUTE_MS = 60_000;
/** AADE allows one day to transmit a receipt that was issued offline. */
const TRANSMISSION_DEADLINE_MS = 24 * 60 * MINUTE_MS;
const WARNING_LEAD_TIME_MS = 8 * 60 * MINUTE_MS;

function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);
  return currentTime;
}

/** Shows the connection state and the sales that wait on this device. */
export function PosBanner({ hasLink = false }: { hasLink?: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const waitingSales = useWaitingSales();
  const [oldestSale] = waitingSales;

  if (!oldestSale) {
    return isOnline ? null : <Banner icon="cloud-offline-outline" message={t("pos.banner.offlineOnly")} />;
  }

  const deadline = oldestSale.createdAt + TRANSMISSION_DEADLINE_MS;
  const isDeadlineNear = currentTime >= deadline - WARNING_LEAD_TIME_MS;
  const failedCount = waitingSales.filter(({ errorMessage }) => errorMessage !== null).length;
  const deadlineText =
    currentTime >= deadline
      ? t("pos.banner.deadlinePassed")
      : t("pos.banner.deadlineNear", { deadline: formatDateTime(deadline) });
  return (
    <Banner
      icon={isOnline ? "cloud-upload-outline" : "cloud-offline-outline"}
      tone={isDeadlineNear || failedCount > 0 ? "danger" : "warning"}
      message={joinDetails(
        !isOnline && t("pos.banner.offline"),
        t("pos.banner.waiting", { count: waitingSales.length }),
        failedCount > 0 && t("pos.banner.failed", { count: failedCount }),
        isDeadlineNear && deadlineText,
      )}
      action={hasLink ? { label: t("pos.banner.view"), onPress: () => router.push("/pos/receipts") } : undefined}
    />
  );
}
