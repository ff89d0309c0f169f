import { expect } from "@playwright/test";

import { INBOX_URL, STAND_IN_URLS } from "./addresses";

const DEFAULT_MODES = { provider: "accept", card: "approve", model: "answer" };

export async function setStandInMode(name: keyof typeof STAND_IN_URLS, mode: string) {
  const response = await fetch(`${STAND_IN_URLS[name]}/mode`, { method: "PUT", body: JSON.stringify({ mode }) });
  expect(response.ok, await response.text()).toBe(true);
  changedNames.add(name);
}

const changedNames = new Set<keyof typeof STAND_IN_URLS>();

export async function resetStandInModes() {
  for (const name of changedNames) await setStandInMode(name, DEFAULT_MODES[name]);
  changedNames.clear();
}

export async function getMessages(email: string): Promise<{ subject: string; text: string; attachments: string[] }[]> {
  const response = await fetch(`${INBOX_URL}/messages?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Runs `requestCode`, then returns the six digits of the message that it causes. */
export async function receiveSignInCode(email: string, requestCode: () => Promise<unknown>) {
  const previousCount = (await getMessages(email)).length;
  await requestCode();
  await expect.poll(async () => (await getMessages(email)).length).toBeGreaterThan(previousCount);
  const [message] = await getMessages(email);
  return message.text.match(/\b\d{6}\b/)![0];
}
