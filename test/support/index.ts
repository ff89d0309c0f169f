import { test as baseTest, expect } from "@playwright/test";

import { type Account, createCompanyAccount } from "./accounts";
import { resetStandInModes } from "./stand-ins";

export * from "./accounts";
export * from "./addresses";
export * from "./screenshots";
export * from "./stand-ins";
export { expect };

/** Chromium logs these itself for a refused or failed request, which tests cause on purpose. */
const NETWORK_MESSAGE = /^Failed to load resource|^WebSocket connection/;

export const test = baseTest.extend<{ account: Account }>({
  /** The admin of a new, empty company. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, use) => {
    await use(await createCompanyAccount());
  },
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (message.type() === "error" && !NETWORK_MESSAGE.test(message.text())) errors.push(message.text());
    });
    await use(page);
    await resetStandInModes();
    expect(errors, "console errors").toEqual([]);
  },
});
