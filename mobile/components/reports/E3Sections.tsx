import { useTranslation } from "react-i18next";

import { Card, Icon, KeyValueRow, Row, RowGroup, Section } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney, joinDetails, type Period } from "@/lib/format";
import { useOpenJournal } from "@/lib/reports/route-params";
import { CATEGORY_LABELS, E3_LABELS } from "@/lib/tax";
import { sizes } from "@/lib/theme";

type E3Row = Schemas["E3Row"];

const MAX_LABEL_LINE_COUNT = 5;

interface E3SectionsProps {
  rows: E3Row[];
  period: Period;
}

export function sumE3Rows(rows: E3Row[]): number {
  return rows.reduce((sum, row) => sum + row.net_cents, 0);
}

function SideSection({ rows, period, side }: E3SectionsProps & { side: "income" | "expense" }) {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  const sideRows = rows.filter((row) => row.side === side);
  const categories = [...new Set(sideRows.map((row) => row.classification_category))].sort();
  const getCategoryLabel = (category: string) => CATEGORY_LABELS[category] ?? t("reports.e3.unclassified");
  if (sideRows.length === 0) return null;

  return (
    <Section title={t(`reports.sides.${side}`)}>
      <RowGroup>
        {sideRows.map(({ e3_code, classification_category, net_cents }) => {
          const categoryLabel = getCategoryLabel(classification_category);
          const label = E3_LABELS[e3_code];
          return (
            <Row
              key={`${e3_code}:${classification_category}`}
              title={e3_code ? e3_code.replace("E3_", "").replace("_", ".") : t("reports.e3.noCode")}
              value={formatMoney(net_cents)}
              subtitle={joinDetails(label, categoryLabel)}
              detail={<Icon name="chevron-forward" size={sizes.iconSmall} />}
              numberOfLines={MAX_LABEL_LINE_COUNT}
              onPress={() => openJournal(period, { side, e3_code, classification_category }, label ?? categoryLabel)}
            />
          );
        })}
      </RowGroup>
      <Card>
        {categories.map((category) => (
          <KeyValueRow
            key={category}
            label={getCategoryLabel(category)}
            value={formatMoney(sumE3Rows(sideRows.filter((row) => row.classification_category === category)))}
          />
        ))}
        <KeyValueRow isTotal label={t("common.total")} value={formatMoney(sumE3Rows(sideRows))} />
      </Card>
    </Section>
  );
}

export function E3Sections(props: E3SectionsProps) {
  return (
    <>
      <SideSection {...props} side="income" />
      <SideSection {...props} side="expense" />
    </>
  );
}
