import { useState } from "react";
import { useTranslation } from "react-i18next";

import { arePeriodsEqual, formatPeriod, getPeriod, getToday, type Period } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";

import { RowGroup } from "../content/Card";
import { Section } from "../content/Section";
import { DateInput } from "../forms/DateField";
import { Columns } from "../layout/Columns";
import { SheetChoiceRow } from "../overlays/SelectSheet";
import { Sheet } from "../overlays/Sheet";
import { Button } from "./Button";

const PRESETS = [
  { name: "thisMonth", unit: "month", offset: 0 },
  { name: "lastMonth", unit: "month", offset: -1 },
  { name: "thisQuarter", unit: "quarter", offset: 0 },
  { name: "lastQuarter", unit: "quarter", offset: -1 },
  { name: "thisYear", unit: "year", offset: 0 },
  { name: "lastYear", unit: "year", offset: -1 },
] as const;

interface PeriodSheetProps {
  value: Period | undefined;
  onSelect: (period: Period) => void;
  /** Adds an option that removes the period. */
  onClear?: () => void;
  onClose: () => void;
}

export function PeriodSheet({ value, onSelect, onClear, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [customPeriod, setCustomPeriod] = useState(value ?? { dateFrom: getToday(), dateTo: getToday() });
  const isRangeValid = customPeriod.dateFrom <= customPeriod.dateTo;

  function selectPeriod(period: Period | undefined) {
    onClose();
    if (period) onSelect(period);
    else onClear?.();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t("ui.period.title")}>
      <RowGroup>
        {onClear && (
          <SheetChoiceRow title={t("ui.period.any")} isChecked={!value} onPress={() => selectPeriod(undefined)} />
        )}
        {PRESETS.map(({ name, unit, offset }) => {
          const period = getPeriod(unit, offset);
          return (
            <SheetChoiceRow
              key={name}
              title={t(`ui.period.${name}`)}
              hint={formatPeriod(period)}
              isChecked={value !== undefined && arePeriodsEqual(value, period)}
              onPress={() => selectPeriod(period)}
            />
          );
        })}
      </RowGroup>
      <Section title={t("ui.period.custom")}>
        <Columns isStacked={isNarrow}>
          <DateInput
            label={t("ui.period.dateFrom")}
            value={customPeriod.dateFrom}
            onChange={(dateFrom) => setCustomPeriod({ ...customPeriod, dateFrom })}
          />
          <DateInput
            label={t("ui.period.dateTo")}
            value={customPeriod.dateTo}
            error={isRangeValid ? undefined : t("ui.period.invalidRange")}
            onChange={(dateTo) => setCustomPeriod({ ...customPeriod, dateTo })}
          />
        </Columns>
        <Button label={t("common.apply")} disabled={!isRangeValid} onPress={() => selectPeriod(customPeriod)} />
      </Section>
    </Sheet>
  );
}
