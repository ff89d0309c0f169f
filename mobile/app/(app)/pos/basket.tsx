import { useTranslation } from "react-i18next";

import { BasketLines } from "@/components/pos/basket/BasketLines";
import { BasketMenu } from "@/components/pos/basket/BasketMenu";
import { BasketSummary } from "@/components/pos/basket/BasketSummary";
import { PosBanner } from "@/components/pos/PosBanner";
import { Screen } from "@/components/ui";

export default function BasketRoute() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("pos.basket.title")}
      isScrollable={false}
      banner={<PosBanner />}
      actions={<BasketMenu />}
      footer={<BasketSummary />}
    >
      <BasketLines />
    </Screen>
  );
}
