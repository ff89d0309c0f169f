import { screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, createPage, NETWORK_FAILURE, renderScreen, type FakeRequest } from "@/__tests__/support";
import EditContactScreen from "@/app/(app)/contacts/[id]/edit";
import ContactScreen from "@/app/(app)/contacts/[id]/index";
import ContactListScreen from "@/app/(app)/contacts/index";
import NewContactScreen from "@/app/(app)/contacts/new";
import { ContactPicker } from "@/components/contacts/ContactPicker";
import * as contactRow from "@/components/contacts/ContactRow";

import { CONTACT, fillField, pressButton } from "./fixtures";

const API = {
  "GET /contacts": createPage([CONTACT]),
  "GET /contacts/{id}": CONTACT,
  "GET /documents": createPage([]),
  "GET /price-lists": createPage([]),
  "POST /contacts": ({ body }: FakeRequest) => ({ ...CONTACT, ...body }),
  "PATCH /contacts/{id}": CONTACT,
};
const DETAIL_OPTIONS = { api: API, route: "contacts/[id]/index", url: "/contacts/contact-1" };

describe("contact list", () => {
  test("sends the search text", async () => {
    const { api } = await renderScreen(ContactListScreen, { api: API });

    await fillField("Αναζήτηση", "παπα");

    await waitFor(() => expect(api.getRequests("GET /contacts").at(-1)?.query.search).toBe("παπα"));
  });

  test("offers an accountant no way to add a contact", async () => {
    await renderScreen(ContactListScreen, { api: API, role: "accountant" });

    await screen.findByText(CONTACT.name);
    expect(screen.queryByRole("button", { name: "Νέα επαφή" })).toBeNull();
  });

  test("starts a new contact from a search that found nothing", async () => {
    const listContacts = ({ query }: FakeRequest) => createPage(query.search ? [] : [CONTACT]);
    const { getSearchParams } = await renderScreen(ContactListScreen, { api: { "GET /contacts": listContacts } });
    await screen.findByText(CONTACT.name);
    await fillField("Αναζήτηση", "Νικολάου");
    await waitFor(() => expect(screen.queryByText(CONTACT.name)).toBeNull());

    await pressButton("Νέα επαφή");

    expect(getSearchParams()).toMatchObject({ search: "Νικολάου" });
  });

  test("keeps the archive filter when every contact is archived", async () => {
    const listContacts = ({ query }: FakeRequest) => createPage(query.is_archived ? [CONTACT] : []);
    await renderScreen(ContactListScreen, { api: { "GET /contacts": listContacts } });
    await screen.findByText("Καμία επαφή ακόμη");

    await pressButton("Στο αρχείο");

    expect(await screen.findByText(CONTACT.name)).toBeOnTheScreen();
  });

  test("does not render its rows again on a keystroke", async () => {
    await renderScreen(ContactListScreen, { api: API });
    await screen.findByText(CONTACT.name);
    const renderRow = jest.spyOn(contactRow, "ContactRow");

    await fillField("Αναζήτηση", "π");

    expect(renderRow).not.toHaveBeenCalled();
  });

  test("opens a contact beside the list on a tablet", async () => {
    const { getPathname } = await renderScreen(ContactListScreen, { api: API, isTablet: true });

    await pressButton(/Παπαδόπουλος/);

    await screen.findByText(CONTACT.email);
    expect(getPathname()).toBe("/");
  });
});

describe("contact form", () => {
  test("refuses a wrong check digit", async () => {
    await renderScreen(NewContactScreen, { api: API });

    await fillField("Επωνυμία", "Καφέ Ακρόπολη");
    await fillField("ΑΦΜ", "123456789");
    await pressButton("Αποθήκευση");

    expect(await screen.findByText(/Ο ΑΦΜ δεν είναι έγκυρος/)).toBeOnTheScreen();
  });

  test("points out the tax ID of an archived contact", async () => {
    const archivedContact = { ...CONTACT, is_archived: true };
    const listContacts = ({ query }: FakeRequest) => createPage(query.is_archived ? [archivedContact] : []);
    await renderScreen(NewContactScreen, { api: { ...API, "GET /contacts": listContacts } });

    await fillField("ΑΦΜ", CONTACT.tax_id);

    expect(await screen.findByText(/που είναι στο αρχείο/)).toBeOnTheScreen();
  });

  test("points out a duplicate tax ID", async () => {
    await renderScreen(NewContactScreen, { api: API });

    await fillField("ΑΦΜ", "EL 700000011");

    expect(await screen.findByText(/υπάρχει ήδη στην επαφή «Παπαδόπουλος Α.Ε.»/)).toBeOnTheScreen();
  });

  test("keeps the typed text when saving fails", async () => {
    await renderScreen(NewContactScreen, { api: { ...API, "POST /contacts": () => NETWORK_FAILURE } });

    await fillField("Επωνυμία", "Καφέ Ακρόπολη");
    await pressButton("Αποθήκευση");

    await screen.findByText(/Δεν υπάρχει σύνδεση/);
    expect(screen.getByLabelText("Επωνυμία")).toHaveDisplayValue("Καφέ Ακρόπολη");
  });

  test("does not send an untouched balance", async () => {
    const { api } = await renderScreen(EditContactScreen, {
      api: API,
      route: "contacts/[id]/edit",
      url: "/contacts/contact-1/edit",
    });

    await fillField("Τηλέφωνο", "2100000002");
    await pressButton("Αποθήκευση");

    await screen.findByText("Αποθηκεύτηκε");
    expect(api.getRequests("PATCH /contacts/{id}")[0]?.body).not.toHaveProperty("balance_cents");
  });
});

describe("contact detail", () => {
  test("calls the phone number", async () => {
    const { devices } = await renderScreen(ContactScreen, DETAIL_OPTIONS);

    await pressButton(/210 000 0001/);

    expect(devices.links.openUrl).toHaveBeenCalledWith("tel:2100000001");
  });

  test("offers archiving when the contact is in use", async () => {
    const api = { ...API, "DELETE /contacts/{id}": () => createErrorReply(409, { code: "record_in_use" }) };
    await renderScreen(ContactScreen, { ...DETAIL_OPTIONS, api });

    await pressButton("Περισσότερες ενέργειες");
    await pressButton(/Διαγραφή/);
    await screen.findByText("Η διαγραφή δεν αναιρείται.");
    await pressButton("Διαγραφή");

    expect(await screen.findByRole("button", { name: "Αρχειοθέτηση" })).toBeOnTheScreen();
  });
});

test("the picker creates a supplier from the search text, with a payable opening balance", async () => {
  const onSelect = jest.fn();
  await renderScreen(() => <ContactPicker isOpen kind="supplier" onClose={jest.fn()} onSelect={onSelect} />, {
    api: API,
  });

  await fillField("Αναζήτηση", "Δέλτα");
  await pressButton(/Νέα επαφή «Δέλτα»/);
  await fillField("Αρχικό υπόλοιπο", "540");
  await pressButton("Αποθήκευση");

  const expected = expect.objectContaining({ name: "Δέλτα", kind: "supplier", balance_cents: -54000 });
  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(expected));
});
