/** Sends every myDATA type through the API, the worker and the adapter to the provider stand-in's own rules. */
import { type Account, ADDRESS, createCompanyAccount, createTaxId, expect, test } from "../support";

const LINE = { description: "Είδος", quantity: "3", unit_price_cents: 1000 };
const SHIPMENT = { vehicle_number: "ΙΚΑ-1234" };
const WITHHOLDING_AND_FEE = [
  { kind: "withholding", code: 3 },
  { kind: "digital_fee", code: 2 },
];

interface Case {
  type: string;
  variant?: string;
  country?: keyof typeof contactIds;
  original?: string;
  fields?: object;
}

const PLAIN_TYPES = "1.1 1.4 2.1 3.1 3.2 6.1 6.2 7.1 8.1 8.4 8.5 11.1 11.2 11.3 11.5".split(" ");
const CASES: Case[] = [
  ...PLAIN_TYPES.map((type) => ({ type })),
  { type: "1.2", country: "DE" },
  { type: "1.3", country: "US" },
  { type: "1.5", fields: { lines: [LINE, { ...LINE, classification_category: "category2_9" }] } },
  { type: "1.6", original: "1.1" },
  { type: "2.2", country: "DE" },
  { type: "2.3", country: "US" },
  { type: "2.4", original: "2.1" },
  { type: "5.1", original: "1.1" },
  { type: "5.2", original: "1.1" },
  { type: "8.2", fields: { lines: [{ description: "Διαμονή" }], other_taxes: [{ kind: "other", code: 22 }] } },
  { type: "8.6", fields: { table_number: "4" } },
  { type: "9.1", original: "1.1", fields: { shipment: SHIPMENT } },
  { type: "9.2", fields: { shipment: SHIPMENT } },
  { type: "9.3", fields: { shipment: SHIPMENT } },
  { type: "10.1", original: "1.1", fields: { shipment: { receiving_purpose: 6 } } },
  { type: "10.2", fields: { shipment: { receiving_purpose: 1 } } },
  { type: "11.4", original: "11.1" },
  { type: "1.1", variant: "self-billed", fields: { is_self_billing: true } },
  { type: "1.1", variant: "as its own delivery note", fields: { shipment: SHIPMENT } },
  { type: "11.1", variant: "as its own delivery note", fields: { shipment: SHIPMENT } },
  { type: "2.1", variant: "with other taxes", fields: { other_taxes: WITHHOLDING_AND_FEE } },
  { type: "5.1", variant: "of an acquisition title", original: "3.1" },
];

let account: Account;
const contactIds = { GR: "", DE: "", US: "" };

test.beforeAll(async () => {
  account = await createCompanyAccount();
  for (const [country, taxId] of [
    ["GR", createTaxId()],
    ["DE", "136695976"],
    ["US", "123456789"],
  ] as const) {
    const contact = { kind: "both", name: `Επαφή ${country}`, tax_id: taxId, country, address: ADDRESS };
    contactIds[country] = (await account.api.post("/contacts", contact)).id;
  }
});

async function transmitDocument({ type, country = "GR", original, fields }: Case) {
  const originalId: string | undefined = original && (await transmitDocument({ type: original })).id;
  const { id } = await account.api.post("/documents", {
    document_type: type,
    contact_id: contactIds[country],
    related_document_id: originalId,
    lines: [LINE],
    ...fields,
  });
  await account.api.post(`/documents/${id}/issue`);
  await expect
    .poll(async () => (await account.api.get(`/documents/${id}`)).status, { intervals: [50] })
    .not.toBe("queued");
  return account.api.get(`/documents/${id}`);
}

test("the provider accepts a document of each of the 32 types", async () => {
  const refusals = [];
  for (const testCase of CASES) {
    const { status, error_message: message } = await transmitDocument(testCase);
    if (status !== "transmitted") refusals.push({ type: testCase.type, variant: testCase.variant, message });
  }

  expect(new Set(CASES.map(({ type }) => type)).size).toBe(32);
  expect(refusals).toEqual([]);
});
