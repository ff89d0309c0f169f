import { screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, createPage, type FakeRoutes, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import CompanyPickerScreen from "@/app/(app)/companies/index";
import NewCompanyScreen from "@/app/(app)/companies/new";
import { useCompanySync } from "@/components/companies/use-company-sync";
import { useSessionStore } from "@/lib/store/session";

import { createCompany, pressButton, typeText } from "./fixtures";

const CLIENT_COMPANY = { id: "company-2", name: "Δέλτα Ο.Ε.", tax_id: "700000023", role: "accountant" };

function renderPicker(routes: FakeRoutes) {
  const api = {
    "GET /companies": createPage([createCompany()]),
    "GET /received-invitations": createPage([]),
    "GET /plan": { plan: "basic", owned_company_count: 1, can_add_company: false },
    ...routes,
  };
  return renderScreen(CompanyPickerScreen, { route: "companies/index", url: "/companies", api });
}

async function submitSetup(api: FakeRoutes, taxId = "700000011") {
  const result = await renderScreen(NewCompanyScreen, { route: "companies/new", url: "/companies/new", api });
  await typeText("ΑΦΜ", taxId);
  await typeText("Επωνυμία", "Δέλτα Ο.Ε.");
  await typeText("Οδός", "Ερμού");
  await typeText("Τ.Κ.", "10563");
  await typeText("Πόλη", "Αθήνα");
  await typeText("Πρώτος αριθμός: Τιμολόγιο υπηρεσιών", "501");
  await pressButton("Δημιουργία εταιρείας");
  return result;
}

function SyncScreen() {
  useCompanySync();
  return null;
}

test("opening a company selects it with the user's role", async () => {
  await renderPicker({ "GET /companies": createPage([CLIENT_COMPANY]) });

  await pressButton(/Δέλτα Ο\.Ε\./);

  expect(useSessionStore.getState().company).toEqual({ id: "company-2", name: "Δέλτα Ο.Ε.", role: "accountant" });
});

test("accepting an invitation opens its company", async () => {
  const invitation = { id: "7", company_name: "Δέλτα", company_tax_id: "1", inviter_email: "a@b.gr", role: "driver" };
  await renderPicker({
    "GET /received-invitations": createPage([invitation]),
    "POST /received-invitations/7/accept": CLIENT_COMPANY,
  });

  await pressButton("Αποδοχή");

  await waitFor(() => expect(useSessionStore.getState().company?.id).toBe("company-2"));
});

test("a second company on the basic plan asks for the upgrade, then opens the setup", async () => {
  const { api, getPathname } = await renderPicker({ "PUT /plan": { plan: "enterprise" } });
  await screen.findByText("Παντοπωλείο Αθηνά");

  await pressButton("Νέα εταιρεία");
  await pressButton("Αναβάθμιση σε Επιχειρηματικό");

  await waitFor(() => expect(getPathname()).toBe("/companies/new"));
  expect(api.getRequests("PUT /plan")[0]?.body).toEqual({ plan: "enterprise" });
});

test("the setup refuses a tax ID with a wrong check digit", async () => {
  const { api } = await submitSetup({}, "123456789");

  expect(await screen.findByText("Ο ΑΦΜ δεν είναι έγκυρος. Ελέγξτε τα 9 ψηφία.")).toBeOnTheScreen();
  expect(api.getRequests("POST /companies")).toEqual([]);
});

test("the setup sends the starting number of a series and opens the company", async () => {
  const { api } = await submitSetup({ "POST /companies": createCompany({ id: "company-2" }) });

  await waitFor(() => expect(useSessionStore.getState().company?.id).toBe("company-2"));
  expect(api.getRequests("POST /companies")[0]?.body.series).toContainEqual(
    expect.objectContaining({ document_type: "2.1", starting_number: 501 }),
  );
});

test("a series is removed from the setup", async () => {
  await renderScreen(NewCompanyScreen);

  await pressButton("Αφαίρεση: Τιμολόγιο υπηρεσιών");

  expect(screen.queryByText("Τιμολόγιο υπηρεσιών")).toBeNull();
});

test("a repeated setup after a connection failure sends the same ID", async () => {
  const { api } = await submitSetup({ "POST /companies": NETWORK_FAILURE });
  await screen.findByText(/Δεν υπάρχει σύνδεση με τον διακομιστή/);

  await pressButton("Δημιουργία εταιρείας");

  await waitFor(() => expect(api.getRequests("POST /companies")).toHaveLength(2));
  const [first, second] = api.getRequests("POST /companies");
  expect([first?.body.id, second?.body.id]).toEqual([expect.any(String), first?.body.id]);
});

test("the server's plan refusal shows the upgrade prompt", async () => {
  await submitSetup({ "POST /companies": createErrorReply(403, { code: "plan_upgrade_required" }) });

  expect(await screen.findByText("Χρειάζεται αναβάθμιση")).toBeOnTheScreen();
});

test("the session follows a changed role", async () => {
  await renderScreen(SyncScreen, { api: { "GET /company": createCompany({ role: "driver" }) } });

  await waitFor(() => expect(useSessionStore.getState().company?.role).toBe("driver"));
});

test("the session leaves a company whose membership has ended", async () => {
  await renderScreen(SyncScreen, { api: { "GET /company": createErrorReply(404, { code: "company_not_found" }) } });

  await waitFor(() => expect(useSessionStore.getState().company).toBeNull());
});
