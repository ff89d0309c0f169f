import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { PaymentScreen } from "@/components/pos/payment/PaymentScreen";
import { RegisterGate } from "@/components/pos/RegisterGate";

export default function PaymentRoute() {
  const { t } = useTranslation();
  const { method } = useLocalSearchParams<{ method?: string }>();
  return (
    <RegisterGate title={t("pos.payment.title")}>
      {(profile) => <PaymentScreen profile={profile} initialMode={method === "card" ? "card" : "cash"} />}
    </RegisterGate>
  );
}
