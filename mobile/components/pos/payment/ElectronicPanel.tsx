import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useIsOnline } from "@/lib/api/online";
import { useCanWrite } from "@/lib/navigation/access";
import type { RegisterProfile } from "@/lib/offline/register-snapshot";

interface ElectronicPanelProps {
  profile: RegisterProfile;
  method: "card" | "iris";
  amountCents: number;
  isPaying: boolean;
  approvalCodeInput: ReactNode;
}

export function usesGateway(profile: RegisterProfile, method: "card" | "iris"): boolean {
  return method === "card" && profile.has_card_gateway && profile.register.terminal_id !== "";
}

/** Says how the card or IRIS amount is taken, and asks for the code of a payment taken outside the gateway. */
export function ElectronicPanel({ profile, method, amountCents, isPaying, approvalCodeInput }: ElectronicPanelProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const canLinkTerminal = useCanWrite() && method === "card" && profile.has_card_gateway;

  if (!isOnline) return <Notice tone="warning" icon="cloud-offline-outline" message={t("pos.payment.offlineNotice")} />;
  if (usesGateway(profile, method)) {
    return isPaying ? (
      <Notice
        tone="accent"
        icon="hourglass-outline"
        title={t("pos.payment.waitingTitle")}
        message={t("pos.payment.waitingMessage")}
      />
    ) : (
      <Notice
        icon="card-outline"
        title={t("pos.payment.terminalTitle", { id: profile.register.terminal_id })}
        message={t("pos.payment.terminalMessage")}
      />
    );
  }
  return (
    <>
      <Notice
        icon={method === "card" ? "card-outline" : "qr-code-outline"}
        message={t(method === "card" ? "pos.payment.recordCard" : "pos.payment.recordIris", { cents: amountCents })}
        action={
          canLinkTerminal
            ? {
                label: t("pos.payment.linkTerminal"),
                onPress: () => router.push(`/pos/registers?id=${profile.register.id}`),
              }
            : undefined
        }
      />
      {approvalCodeInput}
    </>
  );
}
