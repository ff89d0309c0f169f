import { useTranslation } from "react-i18next";

import { SellingScreen } from "@/components/pos/grid/SellingScreen";
import { RegisterGate } from "@/components/pos/RegisterGate";

export default function PosRoute() {
  const { t } = useTranslation();
  return <RegisterGate title={t("pos.title")}>{(profile) => <SellingScreen profile={profile} />}</RegisterGate>;
}
