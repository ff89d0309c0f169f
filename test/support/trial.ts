import type { Page } from "@playwright/test";

import { APP_URL } from "./addresses";
import { expectText } from "./catalog";

/** Starts the trial with the server unreachable. Returns the addresses that the app then tries to reach. */
export async function openTrial(page: Page): Promise<string[]> {
  const requestedUrls: string[] = [];
  const isOutsideApp = (url: URL) => url.host !== new URL(APP_URL).host;
  await page.route(isOutsideApp, (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  await page.routeWebSocket(isOutsideApp, (socket) => void requestedUrls.push(socket.url()));

  await page.goto("/");
  await page.getByRole("button", { name: "Δωρεάν δοκιμή" }).click();
  await expectText(page, "Δοκιμή · τίποτα δεν διαβιβάζεται");
  return requestedUrls;
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}
