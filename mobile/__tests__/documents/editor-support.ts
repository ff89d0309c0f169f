import { act, screen } from "@testing-library/react-native";

import { createFakeDevices, createPage, renderScreen, type FakeRoutes } from "@/__tests__/support";
import EditDocumentScreen from "@/app/(app)/documents/[id]/edit";
import NewDocumentScreen from "@/app/(app)/documents/new";
import type { Document } from "@/lib/api/documents";

import { buildContact, buildDocument, buildDraftDocument, buildProduct, pressButton } from "./fixtures";

const AUTOSAVE_WAIT_MS = 1000;

const API: FakeRoutes = {
  "GET /company": { vat_regime: "normal" },
  "GET /series": createPage([]),
  "GET /warehouses": createPage([]),
  "GET /contacts": createPage([buildContact()]),
  "GET /contacts/{id}": buildContact(),
  "GET /products": createPage([buildProduct()]),
  "GET /documents": createPage([buildDocument()]),
  "POST /documents": buildDraftDocument(),
  "PUT /documents/{id}": buildDraftDocument(),
  "POST /documents/{id}/issue": buildDocument({ status: "queued" }),
  "POST /documents/{id}/retry": buildDocument({ status: "queued" }),
};

export function renderNewDocument(query = "", api: FakeRoutes = {}, devices = createFakeDevices()) {
  return renderScreen(NewDocumentScreen, {
    devices,
    route: "documents/new",
    url: `/documents/new${query}`,
    api: { ...API, ...api },
  });
}

export function renderStoredDocument(document: Document, api: FakeRoutes = {}) {
  return renderScreen(EditDocumentScreen, {
    route: "documents/[id]/edit",
    url: `/documents/${document.id}/edit`,
    api: { ...API, "GET /documents/{id}": document, ...api },
  });
}

export async function addProduct() {
  await pressButton("Προσθήκη γραμμής");
  await pressButton(/Καφές φίλτρου.*3050/);
}

export const waitForAutosave = () => act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_WAIT_MS));
export const findPayable = (amount: string) => screen.findByLabelText(`Πληρωτέο: ${amount} €`);
