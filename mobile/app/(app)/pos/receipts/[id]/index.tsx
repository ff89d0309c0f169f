import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ReceiptScreen } from "@/components/pos/receipts/ReceiptScreen";
import { RegisterGate } from "@/components/pos/RegisterGate";

export default function ReceiptRoute() {
  const { t } = useTranslation();
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  return (
    <RegisterGate title={t("pos.receipt.title")}>
      {(profile) => <ReceiptScreen profile={profile} id={id} isNew={isNew === "true"} />}
    </RegisterGate>
  );
}
