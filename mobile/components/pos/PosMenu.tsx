import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionMenu } from "@/components/ui";
import { useCanWrite } from "@/lib/navigation/access";
import { useTillActions } from "@/lib/pos/use-basket";
import { useTill } from "@/lib/store/till";

export function PosMenu({ registerCode }: { registerCode: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const hasKeyboardScanner = useTill((till) => till.hasKeyboardScanner);
  const { toggleKeyboardScanner } = useTillActions();

  return (
    <ActionMenu
      title={t("pos.registers.name", { code: registerCode })}
      actions={[
        { icon: "receipt-outline", label: t("pos.receipts.title"), onPress: () => router.push("/pos/receipts") },
        { icon: "time-outline", label: t("pos.shift.title"), onPress: () => router.push("/pos/shift") },
        {
          icon: "keypad-outline",
          label: t(hasKeyboardScanner ? "pos.menu.scannerOff" : "pos.menu.scannerOn"),
          description: t("pos.menu.scannerOnHint"),
          onPress: toggleKeyboardScanner,
        },
        canWrite && {
          icon: "card-outline",
          label: t("pos.registers.title"),
          onPress: () => router.push("/pos/registers"),
        },
        canWrite && { icon: "flag-outline", label: t("pos.review.title"), onPress: () => router.push("/pos/review") },
      ]}
    />
  );
}
