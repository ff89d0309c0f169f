import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionTiles,
  Button,
  Card,
  HeroFigure,
  IconButton,
  KeyValueRow,
  Notice,
  Screen,
  Section,
} from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { useDevices } from "@/lib/devices";
import { formatDateTime, formatMoney, joinDetails } from "@/lib/format";
import {
  createShiftPrintout,
  describeCashDifference,
  formatClosingTime,
  getCashDifference,
  getReportSections,
} from "@/lib/pos/shift-report";
import { useWaitingSales } from "@/lib/pos/use-waiting-sales";
import { useSessionStore } from "@/lib/store/session";

import { PosBanner } from "../PosBanner";
import { CashMovementSheet, ClosingSheet, OpeningFloatSheet } from "./ShiftSheets";

interface ShiftReportScreenProps {
  report: Schemas["ShiftReport"];
  onRefresh: () => Promise<unknown>;
  actions?: ReactNode;
}

function CountNotice({ shift }: { shift: Schemas["ShiftRow"] }) {
  const { t } = useTranslation();
  const differenceCents = getCashDifference(shift);
  if (differenceCents === null) return null;
  return (
    <Notice
      tone={differenceCents === 0 ? "success" : "warning"}
      title={describeCashDifference(differenceCents)}
      message={t("pos.shift.countSummary", {
        countedCents: shift.counted_cash_cents ?? 0,
        expectedCents: shift.expected_cash_cents ?? 0,
      })}
    />
  );
}

export function ShiftReportScreen({ report, onRefresh, actions }: ShiftReportScreenProps) {
  const { t } = useTranslation();
  const { printing } = useDevices();
  const companyName = useSessionStore((state) => state.company?.name ?? "");
  const [openSheet, setOpenSheet] = useState<"float" | "cashIn" | "cashOut" | "closing" | null>(null);
  const { shift, summary } = report;
  const isOpen = shift.closed_at === null;
  const hasWaitingSales = useWaitingSales().some(
    ({ payload, errorMessage }) => payload.register_id === shift.register_id && errorMessage === null,
  );
  const periodText = [formatDateTime(shift.opened_at), formatClosingTime(shift)].filter(Boolean).join(" – ");
  const closeSheet = () => setOpenSheet(null);

  function printReport() {
    const { html, pageSize } = createShiftPrintout(report, companyName);
    return printing.printHtml(html, pageSize);
  }

  return (
    <Screen
      title={joinDetails(t("pos.shift.title"), shift.register_code)}
      banner={<PosBanner />}
      onRefresh={onRefresh}
      actions={
        <>
          <IconButton icon="print-outline" label={t("common.print")} onPress={printReport} />
          {actions}
        </>
      }
      header={
        <HeroFigure
          label={t("pos.shift.sales")}
          value={formatMoney(summary.sales_cents - summary.returns_cents)}
          caption={joinDetails(shift.opened_by_name, periodText)}
        />
      }
      footer={
        isOpen && (
          <Button label={t("pos.shift.close")} disabled={hasWaitingSales} onPress={() => setOpenSheet("closing")} />
        )
      }
    >
      <CountNotice shift={shift} />
      {isOpen && hasWaitingSales && <Notice tone="warning" message={t("pos.shift.waitingSales")} />}
      {isOpen && (
        <ActionTiles
          actions={[
            { icon: "wallet-outline", label: t("pos.shift.openingFloat"), onPress: () => setOpenSheet("float") },
            { icon: "add-circle-outline", label: t("pos.shift.cashIn"), onPress: () => setOpenSheet("cashIn") },
            { icon: "remove-circle-outline", label: t("pos.shift.cashOut"), onPress: () => setOpenSheet("cashOut") },
          ]}
        />
      )}
      {getReportSections(report).map(({ title, rows }) => (
        <Section key={title} title={title}>
          <Card>
            {rows.map((row, index) => (
              <KeyValueRow key={index} {...row} />
            ))}
          </Card>
        </Section>
      ))}

      {openSheet === "float" && (
        <OpeningFloatSheet
          registerId={shift.register_id}
          initialCents={shift.opening_float_cents}
          onClose={closeSheet}
        />
      )}
      {(openSheet === "cashIn" || openSheet === "cashOut") && (
        <CashMovementSheet
          shiftId={shift.id}
          direction={openSheet}
          expectedCashCents={summary.expected_cash_cents}
          onClose={closeSheet}
        />
      )}
      {openSheet === "closing" && <ClosingSheet shiftId={shift.id} onClose={closeSheet} />}
    </Screen>
  );
}
