import { defineConfig } from "@playwright/test";
import which from "which";

import { APP_URL, USES_DEV_STACK } from "./test/support/addresses";

// The headless shell comes first because it starts and draws with about half the CPU time.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

const chromiumPath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!chromiumPath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");

export default defineConfig({
  outputDir: "build/playwright",
  // A stand-in's mode is global, so tests run one at a time.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second run is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "el-GR",
    timezoneId: "Europe/Athens",
    reducedMotion: "reduce",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", timeout: 300_000 },
    { name: "benchmark", testDir: "test/benchmark", timeout: 600_000 },
  ],
  webServer: USES_DEV_STACK
    ? undefined
    : {
        command: "tsx dev/scripts/serve-test-stack.ts",
        url: APP_URL,
        timeout: 900_000,
        gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
      },
});
