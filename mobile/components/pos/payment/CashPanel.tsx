import { useTranslation } from "react-i18next";

import { Columns, SegmentedControl } from "@/components/ui";
import { formatInteger, parseMoney } from "@/lib/format";
import { applyKeypadKey, getQuickAmounts } from "@/lib/pos/cash";

import { AmountBox } from "./AmountBox";
import { Keypad } from "./Keypad";

/** What the customer handed over. With no text and no quick amount it is the exact total. */
export interface CashEntry {
  text: string;
  quickCents: number | null;
}

export const EXACT_CASH: CashEntry = { text: "", quickCents: null };

export function getTenderedCents({ text, quickCents }: CashEntry): number | null {
  return quickCents ?? parseMoney(text);
}

interface CashPanelProps {
  totalCents: number;
  entry: CashEntry;
  onChange: (entry: CashEntry) => void;
}

export function CashPanel({ totalCents, entry, onChange }: CashPanelProps) {
  const { t } = useTranslation();
  const tenderedCents = getTenderedCents(entry);
  const changeCents = (tenderedCents ?? totalCents) - totalCents;
  const quickOptions = getQuickAmounts(totalCents).map((cents) => ({
    value: cents,
    label: `${formatInteger(cents / 100)} €`,
  }));

  return (
    <>
      <Columns>
        <AmountBox label={t("pos.payment.tendered")} cents={tenderedCents ?? totalCents} />
        {changeCents < 0 ? (
          <AmountBox label={t("pos.payment.missing")} cents={-changeCents} tone="danger" />
        ) : (
          <AmountBox label={t("pos.payment.change")} cents={changeCents} tone="success" />
        )}
      </Columns>
      <SegmentedControl<number | null>
        label={t("pos.payment.tendered")}
        options={[{ value: null, label: t("pos.payment.exact") }, ...quickOptions]}
        value={tenderedCents}
        onChange={(quickCents) => onChange({ text: "", quickCents })}
      />
      <Keypad onPressKey={(key) => onChange({ text: applyKeypadKey(entry.text, key), quickCents: null })} />
    </>
  );
}
