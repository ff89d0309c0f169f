import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RowBlock, RowGroup, Section, Text } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney, joinDetails } from "@/lib/format";
import { getReturnLines, type ReturnLine } from "@/lib/reports/vat-return";
import { spacing } from "@/lib/theme";

function Box({ box, label }: { box: Schemas["ReturnBox"]; label: string }) {
  const amount = formatMoney(box.amount_cents);
  return (
    <View
      accessible
      role="group"
      aria-label={`${joinDetails(String(box.number), label)}: ${amount}`}
      style={styles.box}
    >
      <Text variant="captionStrong" color="accentText" isTabular>
        {box.number}
      </Text>
      <Text variant="bodyStrong" isTabular selectable>
        {amount}
      </Text>
    </View>
  );
}

function Line({ line }: { line: ReturnLine }) {
  const { t } = useTranslation();
  const labels: Record<number, string> = t("reports.vat.boxLabels", { returnObjects: true });
  const label = labels[line.number] ?? "";
  return (
    <RowBlock>
      <Text variant={line.isTotal ? "captionStrong" : "caption"} color={line.isTotal ? "text" : "textSecondary"}>
        {label}
      </Text>
      <View style={styles.boxes}>
        {line.amountBox && <Box box={line.amountBox} label={label} />}
        {line.vatBox && <Box box={line.vatBox} label={t("reports.vat.boxVat", { label })} />}
      </View>
    </RowBlock>
  );
}

/** The boxes in the order of the form, with each amount beside its VAT. */
export function VatReturnBoxes({ report }: { report: Schemas["VatReport"] }) {
  const { t } = useTranslation();
  if (report.boxes.length === 0) return null;
  const unassignedNote = report.unassigned_net_cents === 0 ? "" : `${t("reports.vat.unassigned", report)} `;
  return (
    <Section title={t("reports.vat.boxes")} footnote={unassignedNote + t("reports.vat.boxesFootnote")}>
      <RowGroup>
        {getReturnLines(report.boxes).map((line) => (
          <Line key={line.number} line={line} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
  box: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
});
