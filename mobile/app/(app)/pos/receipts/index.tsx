import { useTranslation } from "react-i18next";

import { ReceiptListScreen } from "@/components/pos/receipts/ReceiptListScreen";
import { RegisterGate } from "@/components/pos/RegisterGate";

export default function ReceiptListRoute() {
  const { t } = useTranslation();
  return (
    <RegisterGate title={t("pos.receipts.title")}>{(profile) => <ReceiptListScreen profile={profile} />}</RegisterGate>
  );
}
