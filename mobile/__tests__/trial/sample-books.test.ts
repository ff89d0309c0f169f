import { createFakeDevices } from "@/__tests__/support/fake-devices";
import { addDaysToDate, getToday } from "@/lib/format";
import { sumBy } from "@/lib/trial/books/amounts";
import { saveDraft } from "@/lib/trial/books/drafts";
import { issueDocument } from "@/lib/trial/books/issue";
import { getOpenTotals } from "@/lib/trial/books/ledger";
import { getSalesReport } from "@/lib/trial/books/sales";
import { createSampleState } from "@/lib/trial/sample";
import { renderSamplePdf } from "@/lib/trial/sample-pdf";

const state = createSampleState();

test("every day of the last six months has sales", () => {
  const { rows } = getSalesReport(state, { dateFrom: addDaysToDate(getToday(), -180), dateTo: getToday() });

  expect(rows.filter((row) => row.gross_cents <= 0)).toEqual([]);
});

test("each contact's balance equals its open amounts", () => {
  const openAmounts = state.contacts.map(({ id }) =>
    sumBy(state.entries, (entry) => (entry.contact_id === id ? entry.open_cents : 0)),
  );

  expect(state.contacts.map((contact) => contact.balance_cents)).toEqual(openAmounts);
});

test("some receivables are overdue and some are not", () => {
  const totals = getOpenTotals(state, "receivable");

  expect(totals.overdue_cents).toBeGreaterThan(0);
  expect(totals.overdue_cents).toBeLessThan(totals.total_cents);
});

test("a document that the visitor issues has no MARK", () => {
  const visitorState = createSampleState();
  const draft = saveDraft(visitorState, {
    document_type: "11.2",
    lines: [{ description: "Α", unit_price_cents: 100 }],
  });

  expect(issueDocument(visitorState, draft)).toMatchObject({ status: "issued", mark: null, qr_url: null });
});

test("a PDF says that it is a sample", async () => {
  const devices = createFakeDevices();

  await renderSamplePdf(devices, state, { title: "Τιμολόγιο", blocks: [] });

  expect(jest.mocked(devices.printing.convertHtmlToPdf).mock.calls[0]?.[0]).toContain("ΔΕΙΓΜΑ");
});
