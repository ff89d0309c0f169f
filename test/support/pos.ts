import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { type Account, openApp } from "./accounts";
import { STAND_IN_URLS } from "./addresses";

export const COFFEE = {
  code: "3050",
  name: "Καφές φίλτρου",
  vat_category: 1,
  retail_price_cents: 749,
  wholesale_price_cents: 604,
};

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).filter({ visible: true }).click();
}

/** Opens the POS of a company that sells one product, on a register with a terminal. Returns the terminal's ID. */
export async function openRegister(page: Page, account: Account): Promise<string> {
  await account.api.post("/products", COFFEE);
  await openApp(page, account, "/pos");
  await expect(page.getByText(COFFEE.name)).toBeVisible();

  const terminalId = randomUUID().slice(0, 8);
  const { results } = await account.api.get("/pos/registers");
  const profileUpdate = page.waitForResponse(
    async (response) =>
      response.url().endsWith("/pos/registers") &&
      response.request().method() === "POST" &&
      (await response.text()).includes(terminalId),
  );
  await account.api.put(`/pos/registers/${results[0].id}`, { terminal_id: terminalId });
  await profileUpdate;
  return terminalId;
}

export async function openPayment(page: Page, methodName: "Μετρητά" | "Κάρτα") {
  await tapButton(page, new RegExp(`^${COFFEE.name},`));
  await tapButton(page, /^Καλάθι/);
  await tapButton(page, methodName);
}

export async function getReceipts(account: Account) {
  return (await account.api.get("/pos/receipts")).results;
}

export async function getApprovedAmounts(kind: "charges" | "refunds", terminalId: string): Promise<number[]> {
  const operations: { terminal_id: string; status: string; amount_cents: number }[] = await (
    await fetch(`${STAND_IN_URLS.card}/${kind}`)
  ).json();
  return operations
    .filter(({ terminal_id, status }) => terminal_id === terminalId && status === "succeeded")
    .map(({ amount_cents }) => amount_cents);
}
