import { use } from "react";

import { t } from "@/lib/i18n";
import { useSessionStore } from "@/lib/store/session";
import { useIsTrial } from "@/lib/trial/identity";

import { Banner } from "../content/Banner";
import { confirmAction } from "../overlays/dialog-store";
import { ScreenPlacementContext } from "./placement";

/** Ends the trial if the user agrees to lose its data. */
export async function confirmTrialExit(): Promise<void> {
  const options = { title: t("trial.exitTitle"), message: t("trial.exitMessage"), confirmLabel: t("trial.exit") };
  if (await confirmAction(options)) useSessionStore.getState().signOut();
}

export function TrialBanner() {
  const isDetailPane = use(ScreenPlacementContext) === "pane";
  if (!useIsTrial() || isDetailPane) return null;

  const action = { label: t("trial.exit"), onPress: confirmTrialExit };
  return <Banner tone="info" icon="flask-outline" message={t("trial.banner")} action={action} />;
}
