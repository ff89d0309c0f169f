import { use } from "react";
import { useTranslation } from "react-i18next";

import { useSessionStore } from "@/lib/store/session";
import { useIsTrial } from "@/lib/trial/identity";

import { Banner } from "../content/Banner";
import { confirmAction } from "../overlays/dialog-store";
import { ScreenPlacementContext } from "./placement";

export function TrialBanner() {
  const { t } = useTranslation();
  const signOut = useSessionStore((state) => state.signOut);
  const isDetailPane = use(ScreenPlacementContext) === "pane";
  if (!useIsTrial() || isDetailPane) return null;

  async function confirmExit() {
    const options = { title: t("trial.exitTitle"), message: t("trial.exitMessage"), confirmLabel: t("trial.exit") };
    if (await confirmAction(options)) signOut();
  }

  const action = { label: t("trial.exit"), onPress: confirmExit };
  return <Banner tone="info" icon="flask-outline" message={t("trial.banner")} action={action} />;
}
