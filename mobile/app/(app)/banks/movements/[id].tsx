import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { MovementScreen } from "@/components/banks/MovementScreen";
import { QueryScreen } from "@/components/ui";
import { useBankMovementQuery } from "@/lib/api/banks";

export default function BankMovementRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const movementQuery = useBankMovementQuery(id);
  return (
    <QueryScreen query={movementQuery} title={t("banks.movements.title")} hasHero>
      {(movement) => <MovementScreen movement={movement} onRefresh={movementQuery.refetch} />}
    </QueryScreen>
  );
}
