import { useRouter } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu } from "@/components/ui";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";
import type { RegisterProfile } from "@/lib/offline/register-snapshot";
import { useTillActions } from "@/lib/pos/use-basket";
import { useTill } from "@/lib/store/till";

import { ScaleSettingsSheet } from "./ScaleSettingsSheet";

export const PosMenu = memo(function PosMenu({ profile }: { profile: RegisterProfile }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const scaleSheet = useDisclosure();
  const hasKeyboardScanner = useTill((till) => till.hasKeyboardScanner);
  const { toggleKeyboardScanner } = useTillActions();

  return (
    <>
      <ActionMenu
        title={t("pos.registers.name", { code: profile.register.code })}
        actions={[
          { icon: "receipt-outline", label: t("pos.receipts.title"), onPress: () => router.push("/pos/receipts") },
          { icon: "time-outline", label: t("pos.shift.title"), onPress: () => router.push("/pos/shift") },
          {
            icon: "keypad-outline",
            label: t(hasKeyboardScanner ? "pos.menu.scannerOff" : "pos.menu.scannerOn"),
            description: t("pos.menu.scannerOnHint"),
            onPress: toggleKeyboardScanner,
          },
          canWrite && { icon: "scale-outline", label: t("pos.scale.title"), onPress: scaleSheet.open },
          canWrite && {
            icon: "card-outline",
            label: t("pos.registers.title"),
            onPress: () => router.push("/pos/registers"),
          },
          canWrite && { icon: "flag-outline", label: t("pos.review.title"), onPress: () => router.push("/pos/review") },
        ]}
      />
      {scaleSheet.isOpen && (
        <ScaleSettingsSheet priceLabelPrefixes={profile.price_label_prefixes ?? []} onClose={scaleSheet.close} />
      )}
    </>
  );
});
