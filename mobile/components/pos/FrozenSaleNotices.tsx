import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useTillActions } from "@/lib/pos/use-basket";
import { useActiveSaleId } from "@/lib/pos/use-checkout";
import { type FrozenSale, useTill } from "@/lib/store/till";

function FrozenSaleNotice({ request, outcome }: FrozenSale) {
  const { t } = useTranslation();
  const router = useRouter();
  const { dismissFrozenSale, restoreFrozenSale } = useTillActions();
  const cents = request.amount_cents;

  function openReceipt() {
    dismissFrozenSale(request.id);
    router.push(`/pos/receipts/${request.id}?isNew=true`);
  }

  switch (outcome) {
    case "unknown":
      return (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t("pos.frozen.unknownTitle", { cents })}
          message={t("pos.frozen.unknownMessage")}
        />
      );
    case "paid":
      return (
        <Notice
          tone="success"
          title={t("pos.frozen.paidTitle", { cents })}
          action={{ label: t("pos.frozen.viewReceipt"), onPress: openReceipt }}
        />
      );
    case "unpaid":
      return (
        <Notice
          tone="danger"
          title={t("pos.frozen.unpaidTitle", { cents })}
          message={t("pos.frozen.unpaidMessage")}
          action={{ label: t("pos.frozen.restore"), onPress: () => restoreFrozenSale(request.id) }}
        />
      );
  }
}

/** Card sales that were interrupted, until the cashier has acted on their outcome. */
export function FrozenSaleNotices() {
  const activeSaleId = useActiveSaleId();
  return useTill((till) => till.frozenSales)
    .filter(({ request }) => request.id !== activeSaleId)
    .map((sale) => <FrozenSaleNotice key={sale.request.id} {...sale} />);
}
