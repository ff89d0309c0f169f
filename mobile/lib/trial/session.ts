import { onlineManager } from "@tanstack/react-query";

import { setApiAdapter } from "@/lib/api/client";
import type { Devices } from "@/lib/devices";
import { deleteCompanyDeviceData } from "@/lib/offline/company-data";
import { useSessionStore } from "@/lib/store/session";

import { createTrialAdapter } from "./adapter";
import { TRIAL_COMPANY_ID, TRIAL_DIRECTORY, TRIAL_TOKEN } from "./identity";
import { createSampleState } from "./sample";
import { TRIAL_COMPANY_NAME, VISITOR } from "./sample/company";
import { deleteStoredState, readStoredState, storeState } from "./storage";

/** The trial is a session like any other: it survives a restart, and signing out ends it. */
export function startTrial(): void {
  useSessionStore.setState({
    token: TRIAL_TOKEN,
    user: { id: VISITOR.user_id, email: VISITOR.email, displayName: VISITOR.display_name },
    company: { id: TRIAL_COMPANY_ID, name: TRIAL_COMPANY_NAME, role: "admin" },
    hasExpired: false,
  });
}

function isTrialActive(): boolean {
  return useSessionStore.getState().token === TRIAL_TOKEN;
}

async function deleteTrialData(devices: Devices): Promise<void> {
  await deleteStoredState();
  await deleteCompanyDeviceData(TRIAL_COMPANY_ID, devices);
  await devices.files.deletePath(TRIAL_DIRECTORY);
  await devices.files.deleteTemporaryFiles();
}

/** Answers requests on the device during a trial, and deletes its data when it ends. Returns the function that stops. */
export function connectTrial(devices: Devices): () => void {
  let lastDeletion = Promise.resolve();

  function enterTrial(): void {
    const adapter = createTrialAdapter({
      devices,
      loadState: () => lastDeletion.then(readStoredState).then((state) => state ?? createSampleState()),
      // A write that finishes after the exit must not bring the data back.
      saveState: async (state) => (isTrialActive() ? storeState(state) : undefined),
    });
    setApiAdapter(adapter);
    onlineManager.setOnline(true);
  }

  function leaveTrial(): void {
    setApiAdapter(null);
    lastDeletion = deleteTrialData(devices).catch((error: unknown) =>
      console.warn("Could not delete trial data.", error),
    );
  }

  if (isTrialActive()) enterTrial();
  return useSessionStore.subscribe(({ token }, { token: previousToken }) => {
    if (token === previousToken) return;
    if (token === TRIAL_TOKEN) enterTrial();
    else if (previousToken === TRIAL_TOKEN) leaveTrial();
  });
}
