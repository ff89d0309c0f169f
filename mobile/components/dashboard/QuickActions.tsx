import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, Columns } from "@/components/ui";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { useCanWrite } from "@/lib/navigation/access";

export function QuickActions() {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const isNarrow = useIsNarrow();
  return canWrite ? (
    <Columns isStacked={isNarrow}>
      <Button icon="add" label={t("dashboard.newInvoice")} onPress={() => router.push("/documents/new")} />
      <Button
        variant="secondary"
        icon="cash-outline"
        label={t("dashboard.newPayment")}
        onPress={() => router.push("/payments/new")}
      />
    </Columns>
  ) : (
    <Columns isStacked={isNarrow}>
      <Button icon="stats-chart" label={t("reports.title")} onPress={() => router.navigate("/reports")} />
      <Button variant="secondary" label={t("reports.overview.title")} onPress={() => router.push("/overview")} />
    </Columns>
  );
}
