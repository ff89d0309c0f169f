import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { getToday, type Period } from "@/lib/format";
import { canSetLockDate } from "@/lib/reports/lock-date-form";

/** Says that a past period is locked, or offers to lock it. */
export function VatLockRow({ company, period }: { company: Schemas["Company"]; period: Period }) {
  const { t } = useTranslation();
  const router = useRouter();
  if (company.lock_date && company.lock_date >= period.dateTo) {
    const subtitle = t("reports.lockDate.lockedThrough", { date: company.lock_date });
    return (
      <RowGroup>
        <Row tile={{ icon: "lock-closed", tone: "success" }} title={t("reports.vat.locked")} subtitle={subtitle} />
      </RowGroup>
    );
  }
  if (period.dateTo >= getToday() || !canSetLockDate(company.role)) return null;
  return (
    <RowGroup>
      <Row
        tile={{ icon: "lock-open-outline", tone: "info" }}
        title={t("reports.lockDate.title")}
        subtitle={t("reports.vat.lockHint", { date: period.dateTo })}
        onPress={() => router.push({ pathname: "/reports/lock-date", params: { ...period } })}
      />
    </RowGroup>
  );
}
