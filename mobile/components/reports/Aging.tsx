import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card, HStack, KeyValueRow, ProgressBar, Row, Text, VStack } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney } from "@/lib/format";

type AgingAmounts = Schemas["AgingAmounts"];

const BUCKETS = [
  { name: "not_due_cents", color: "info" },
  { name: "days_1_30_cents", color: "accent" },
  { name: "days_31_60_cents", color: "warning" },
  { name: "days_61_90_cents", color: "danger" },
  { name: "over_90_cents", color: "danger" },
] as const;

export function sumOverdueCents(amounts: AgingAmounts): number {
  return amounts.days_1_30_cents + amounts.days_31_60_cents + amounts.days_61_90_cents + amounts.over_90_cents;
}

export function AgingBuckets({ totals }: { totals: AgingAmounts }) {
  const { t } = useTranslation();
  const debtCents = totals.not_due_cents + sumOverdueCents(totals);
  return (
    <Card>
      {BUCKETS.map(({ name, color }) => (
        <VStack key={name} gap="xs">
          <KeyValueRow label={t(`reports.aging.buckets.${name}`)} value={formatMoney(totals[name])} />
          <ProgressBar progress={totals[name] / debtCents} color={color} label={t(`reports.aging.buckets.${name}`)} />
        </VStack>
      ))}
      {totals.unallocated_cents !== 0 && (
        <KeyValueRow
          label={t("reports.aging.buckets.unallocated_cents")}
          value={formatMoney(totals.unallocated_cents)}
        />
      )}
    </Card>
  );
}

export function AgingRow({ row }: { row: Schemas["AgingRow"] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const names = [...BUCKETS.map((bucket) => bucket.name), "unallocated_cents" as const].filter(
    (name) => row[name] !== 0,
  );
  return (
    <Row title={row.contact_name} onPress={() => router.push(`/contacts/${row.contact_id}/statement`)}>
      {names.map((name) => (
        <HStack key={name} justify="space-between">
          <Text variant="caption" color="textSecondary">
            {t(`reports.aging.buckets.${name}`)}
          </Text>
          <Text
            variant="caption"
            color={name === "not_due_cents" || name === "unallocated_cents" ? "textSecondary" : "danger"}
            isTabular
          >
            {formatMoney(row[name])}
          </Text>
        </HStack>
      ))}
      <KeyValueRow isTotal label={t("common.total")} value={formatMoney(row.total_cents)} />
    </Row>
  );
}
