import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState, IconButton, QueryView, Screen } from "@/components/ui";
import { useOpenShiftQuery } from "@/lib/api/pos";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { PosBanner } from "../PosBanner";
import { ShiftReportScreen } from "./ShiftReportScreen";
import { OpeningFloatSheet } from "./ShiftSheets";

export function CurrentShiftScreen({ registerId }: { registerId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const shiftQuery = useOpenShiftQuery(registerId);
  const floatSheet = useDisclosure();
  const historyButton = (
    <IconButton icon="calendar-outline" label={t("pos.shift.history")} onPress={() => router.push("/pos/shifts")} />
  );

  if (shiftQuery.data)
    return <ShiftReportScreen report={shiftQuery.data} onRefresh={shiftQuery.refetch} actions={historyButton} />;
  return (
    <Screen title={t("pos.shift.title")} banner={<PosBanner />} actions={historyButton}>
      <QueryView query={shiftQuery}>
        {() => (
          <EmptyState
            icon="time-outline"
            title={t("pos.shift.noneTitle")}
            message={t("pos.shift.noneMessage")}
            action={{ label: t("pos.shift.open"), onPress: floatSheet.open }}
          />
        )}
      </QueryView>
      {floatSheet.isOpen && <OpeningFloatSheet registerId={registerId} onClose={floatSheet.close} />}
    </Screen>
  );
}
