import { useTranslation } from "react-i18next";

import { Badge, HStack, Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney } from "@/lib/format";
import { spacing } from "@/lib/theme";

export function OverviewRow({ company, onPress }: { company: Schemas["CompanyOverview"]; onPress: () => void }) {
  const { t } = useTranslation();
  const { failed_count: failedCount, pending_count: pendingCount } = company.transmissions;

  return (
    <Row
      title={company.name}
      subtitle={t("reports.overview.taxId", { taxId: company.tax_id })}
      value={formatMoney(Math.abs(company.vat_payable_cents))}
      detail={t(company.vat_payable_cents < 0 ? "reports.overview.vatCredit" : "reports.overview.vat")}
      onPress={onPress}
    >
      <HStack gap="xs" style={{ flexWrap: "wrap", marginTop: spacing.xs }}>
        {failedCount > 0 && (
          <Badge tone="danger" icon="alert-circle" label={t("reports.overview.failed", { count: failedCount })} />
        )}
        {pendingCount > 0 && (
          <Badge tone="warning" icon="time" label={t("reports.overview.pending", { count: pendingCount })} />
        )}
        {failedCount + pendingCount === 0 && (
          <Badge tone="success" icon="checkmark-circle" label={t("reports.overview.allTransmitted")} />
        )}
        {company.lock_date && (
          <Badge icon="lock-closed" label={t("reports.overview.lockedThrough", { date: company.lock_date })} />
        )}
      </HStack>
    </Row>
  );
}
