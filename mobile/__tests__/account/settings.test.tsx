import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createErrorReply, createPage, NETWORK_FAILURE, renderScreen, TEST_USER } from "@/__tests__/support";
import AuditLogScreen from "@/app/(app)/settings/audit";
import CompanySettingsScreen from "@/app/(app)/settings/company";
import DevicesScreen from "@/app/(app)/settings/devices";
import SettingsScreen from "@/app/(app)/settings/index";
import MembersScreen from "@/app/(app)/settings/members";
import PlanScreen from "@/app/(app)/settings/plan";
import PrivacyScreen from "@/app/(app)/settings/privacy";
import ProfileScreen from "@/app/(app)/settings/profile";
import ProviderSettingsScreen from "@/app/(app)/settings/provider";
import { useSessionStore } from "@/lib/store/session";
import { TRIAL_TOKEN } from "@/lib/trial/identity";

import { confirmDialog, createCompany, pressButton, typeText } from "./fixtures";

const OWNER = {
  id: "1",
  user_id: TEST_USER.id,
  email: TEST_USER.email,
  display_name: "",
  role: "admin",
  is_owner: true,
};
const CASHIER = { id: "2", user_id: "user-2", email: "n@example.gr", display_name: "Νίκος", role: "cashier" };
const MEMBER_ROUTES = {
  "GET /company": createCompany(),
  "GET /members": createPage([OWNER, CASHIER]),
  "GET /invitations": createPage([]),
};

test("a cashier's settings omit the admin's screens and offer leaving", async () => {
  const api = { "GET /company": createCompany({ role: "cashier", is_owner: false }) };
  await renderScreen(SettingsScreen, { role: "cashier", api });

  expect(await screen.findByText("Αποχώρηση από την εταιρεία")).toBeOnTheScreen();
  expect(screen.queryByText("Χρήστες και ρόλοι")).toBeNull();
});

test("sign-out works without a connection", async () => {
  await renderScreen(SettingsScreen, { api: { "POST /auth/sign-out": NETWORK_FAILURE } });

  await pressButton(/Αποσύνδεση/);
  await confirmDialog("Αποσύνδεση");

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});

test("a refused company change is shown at its field and keeps the form", async () => {
  const refusal = createErrorReply(400, { code: "company_tax_id_locked", attr: "tax_id" });
  await renderScreen(CompanySettingsScreen, { api: { "GET /company": createCompany(), "PATCH /company": refusal } });

  await typeText("ΑΦΜ", "700000023");
  await pressButton("Αποθήκευση");

  expect(await screen.findByText(/Ο ΑΦΜ δεν αλλάζει/)).toBeOnTheScreen();
  expect(screen.getByLabelText("ΑΦΜ")).toHaveDisplayValue("700000023");
});

test("leaving the company form asks first, also after the company was refetched", async () => {
  const { queryClient } = await renderScreen(CompanySettingsScreen, {
    route: "settings/company",
    api: { "GET /company": createCompany() },
  });
  await act(async () => router.push("/settings/company"));
  await typeText("Επωνυμία", "Νέα επωνυμία");
  await act(async () => queryClient.setQueryData(["company"], createCompany({ phone: "2101234567" })));
  await screen.findByDisplayValue("2101234567");

  await pressButton("Κλείσιμο");
  await pressButton("Συνέχεια επεξεργασίας");

  expect(screen.getByLabelText("Επωνυμία")).toHaveDisplayValue("Νέα επωνυμία");
});

test("in the trial, signing out warns that its data is deleted", async () => {
  await renderScreen(SettingsScreen, { api: { "GET /company": createCompany() } });
  await act(async () => useSessionStore.setState({ token: TRIAL_TOKEN }));

  await pressButton(/Έξοδος από τη δοκιμή/);

  expect(await screen.findByText(/θα διαγραφούν από τη συσκευή/)).toBeOnTheScreen();
  await pressButton("Άκυρο");
});

test("in the trial, the provider screen takes no credentials", async () => {
  await renderScreen(ProviderSettingsScreen, { api: { "GET /provider-credentials": { status: "unset" } } });
  await act(async () => useSessionStore.setState({ token: TRIAL_TOKEN }));

  expect(screen.getByText("Η δοκιμή δεν διαβιβάζει")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Κλειδί συνδρομής")).toBeNull();
});

test("company details are read-only for other roles", async () => {
  const api = { "GET /company": createCompany({ role: "accountant" }) };
  await renderScreen(CompanySettingsScreen, { role: "accountant", api });

  expect(await screen.findByText("700000011")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Αποθήκευση" })).toBeNull();
});

test("refused provider credentials can be replaced", async () => {
  const { api } = await renderScreen(ProviderSettingsScreen, {
    api: { "GET /provider-credentials": { status: "error", provider_name: "" }, "PUT /provider-credentials": {} },
  });
  await screen.findByText("Ο πάροχος δεν δέχτηκε τα διαπιστευτήρια");

  await typeText("Όνομα χρήστη", "athina");
  await typeText("Κλειδί συνδρομής", " key ");
  await pressButton("Αποθήκευση");

  await screen.findByText("Αποθηκεύτηκε");
  expect(api.getRequests("PUT /provider-credentials")[0]?.body).toEqual({ user_id: "athina", subscription_key: "key" });
});

test("an invitation is sent with the chosen role", async () => {
  const { api } = await renderScreen(MembersScreen, { api: { ...MEMBER_ROUTES, "POST /invitations": {} } });

  await pressButton("Πρόσκληση χρήστη");
  await typeText("Email", "giorgos@example.gr");
  await fireEvent.press(screen.getByRole("radio", { name: /^Οδηγός/ }));
  await pressButton("Αποστολή πρόσκλησης");

  await screen.findByText("Η πρόσκληση στάλθηκε");
  expect(api.getRequests("POST /invitations")[0]?.body).toEqual({ email: "giorgos@example.gr", role: "driver" });
});

test("a member's role is changed from the row's menu", async () => {
  const { api } = await renderScreen(MembersScreen, { api: { ...MEMBER_ROUTES, "PUT /members/2/role": {} } });

  await pressButton(/Νίκος/);
  await pressButton(/Αλλαγή ρόλου/);
  await fireEvent.press(await screen.findByRole("radio", { name: /^Λογιστής/ }));

  await screen.findByText("Ο ρόλος άλλαξε");
  expect(api.getRequests("PUT /members/2/role")[0]?.body).toEqual({ role: "accountant" });
});

test.each([
  ["Αφαίρεση από την εταιρεία", "Αφαίρεση", "DELETE /members/2"],
  ["Μεταβίβαση ιδιοκτησίας", "Μεταβίβαση", "POST /members/2/transfer-ownership"],
])("%s is sent after a confirmation", async (actionLabel, confirmLabel, route) => {
  const { api } = await renderScreen(MembersScreen, { api: { ...MEMBER_ROUTES, [route]: {} } });
  await pressButton(/Νίκος/);
  await pressButton(new RegExp(actionLabel));
  await screen.findByRole("button", { name: confirmLabel });
  expect(api.getRequests(route)).toHaveLength(0);

  await confirmDialog(confirmLabel);

  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
});

test("only the owner is offered a plan change", async () => {
  await renderScreen(PlanScreen, { api: { "GET /company": createCompany({ is_owner: false }) } });

  expect(await screen.findByText("Μόνο ο ιδιοκτήτης της εταιρείας αλλάζει το πρόγραμμα.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Αναβάθμιση/ })).toBeNull();
});

test("a saved profile updates the session", async () => {
  await renderScreen(ProfileScreen, { api: { "PATCH /profile": { ...TEST_USER, display_name: "Μαίρη" } } });

  await typeText("Ονοματεπώνυμο", "Μαίρη");
  await pressButton("Αποθήκευση");

  await waitFor(() => expect(useSessionStore.getState().user?.displayName).toBe("Μαίρη"));
});

test("another device can be signed out", async () => {
  const session = { id: "7", device_name: "iPad", last_used_at: "2027-01-05T10:00:00Z", is_current: false };
  const { api } = await renderScreen(DevicesScreen, {
    api: { "GET /sessions": createPage([session]), "DELETE /sessions/7": null },
  });

  await pressButton("Αποσύνδεση: iPad");
  await confirmDialog("Αποσύνδεση");

  await waitFor(() => expect(api.getRequests("DELETE /sessions/7")).toHaveLength(1));
});

test("the audit log names the action, the changed fields and a deleted user in Greek", async () => {
  const entry = { id: "1", created_at: "2027-01-05T10:00:00Z", action: "company.updated", user_name: "", label: "" };
  const api = { "GET /audit-entries": createPage([{ ...entry, details: { vat_regime: "exempt" } }]) };
  await renderScreen(AuditLogScreen, { api });

  expect(await screen.findByText("Αλλαγή στοιχείων εταιρείας")).toBeOnTheScreen();
  expect(screen.getByText("Καθεστώς ΦΠΑ · Διαγραμμένος χρήστης")).toBeOnTheScreen();
});

test("the privacy screen says where data is kept", async () => {
  await renderScreen(PrivacyScreen);

  expect(screen.getByText(/κέντρα δεδομένων της Ευρωπαϊκής Ένωσης/)).toBeOnTheScreen();
});
