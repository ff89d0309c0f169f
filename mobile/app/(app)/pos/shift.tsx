import { useTranslation } from "react-i18next";

import { RegisterGate } from "@/components/pos/RegisterGate";
import { CurrentShiftScreen } from "@/components/pos/shifts/CurrentShiftScreen";

export default function CurrentShiftRoute() {
  const { t } = useTranslation();
  return (
    <RegisterGate title={t("pos.shift.title")}>
      {({ register }) => <CurrentShiftScreen registerId={register.id} />}
    </RegisterGate>
  );
}
