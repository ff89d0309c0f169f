import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ReturnScreen } from "@/components/pos/receipts/ReturnScreen";
import { RegisterGate } from "@/components/pos/RegisterGate";
import { QueryScreen } from "@/components/ui";
import { useReceiptQuery } from "@/lib/api/pos";

export default function ReturnRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const receiptQuery = useReceiptQuery(id);
  const title = t("pos.return.title");

  return (
    <QueryScreen title={title} query={receiptQuery} hasHero>
      {(receipt) => (
        <RegisterGate title={title}>
          {({ register }) => <ReturnScreen receipt={receipt} registerId={register.id} />}
        </RegisterGate>
      )}
    </QueryScreen>
  );
}
