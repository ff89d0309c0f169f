import { randomInt, randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { API_URL } from "./addresses";
import { type ApiClient, createApiClient } from "./api-client";
import { receiveSignInCode } from "./stand-ins";

export type Role = "admin" | "backoffice" | "cashier" | "driver" | "accountant";

export interface Account {
  token: string;
  user: { id: string; email: string; displayName: string };
  company: { id: string; name: string; role: Role } | null;
  api: ApiClient;
}

export const ADDRESS = { street: "Ερμού", number: "12", postal_code: "10563", city: "Αθήνα" };

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

/** Returns a random valid tax ID. Companies need distinct ones, because the provider refuses a repeated uid. */
export function createTaxId() {
  const digits = String(randomInt(80_000_000, 99_999_999));
  const weightedSum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * 2 ** (8 - index), 0);
  return `${digits}${(weightedSum % 11) % 10}`;
}

/** Signs in through the API and the inbox, with no company selected. */
export async function signIn(email = createEmail()): Promise<Account> {
  const anonymousApi = createApiClient(API_URL);
  const code = await receiveSignInCode(email, () => anonymousApi.post("/auth/code", { email }));
  const { token, user } = await anonymousApi.post("/auth/verify", { email, code });
  return {
    token,
    user: { id: user.id, email, displayName: user.display_name },
    company: null,
    api: createApiClient(API_URL, { token }),
  };
}

export function selectCompany(account: Account, { id, name, role }: NonNullable<Account["company"]>): Account {
  const api = createApiClient(API_URL, { token: account.token, companyId: id });
  return { ...account, company: { id, name, role }, api };
}

/** Returns the admin of a new, empty company that has provider credentials. */
export async function createCompanyAccount(companyFields = {}): Promise<Account> {
  const account = await signIn();
  const company = await account.api.post("/companies", {
    tax_id: createTaxId(),
    name: "Παντοπωλείο Ελιά",
    tax_office: "ΚΕΦΟΔΕ Αττικής",
    vat_regime: "normal",
    address: ADDRESS,
    ...companyFields,
  });
  const admin = selectCompany(account, { ...company, role: "admin" });
  await admin.api.put("/provider-credentials", { user_id: "test", subscription_key: "test-key" });
  return admin;
}

/** Returns the member of the seeded demo company who has `role`. */
export async function signInToDemo(role: Role = "admin"): Promise<Account> {
  const account = await signIn(`${role}@example.test`);
  const { results } = await account.api.get("/companies");
  return selectCompany(account, { ...results[0], role });
}

/** Opens the app at `path`, signed in as `account`. */
export async function openApp(page: Page, { token, user, company }: Account, path = "/") {
  // A blank page on the app's origin gives access to its storage without starting the app.
  await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }), { times: 1 });
  await page.goto("/blank");
  await page.evaluate((session) => localStorage.setItem("tefteri.session", JSON.stringify(session)), {
    token,
    user,
    company,
  });
  await page.goto(path);
}
