import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { PaymentDetailScreen } from "@/components/payments/PaymentDetailScreen";
import { QueryScreen } from "@/components/ui";
import { usePaymentQuery } from "@/lib/api/payments";

export default function PaymentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const paymentQuery = usePaymentQuery(id);
  return (
    <QueryScreen query={paymentQuery} title={t("payments.entryKinds.payment")} hasHero>
      {(payment) => <PaymentDetailScreen payment={payment} onRefresh={paymentQuery.refetch} />}
    </QueryScreen>
  );
}
