/** Interrupts a sale at each of its steps: every storage write, every request and every reply. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager, QueryClient } from "@tanstack/react-query";

import { createErrorReply, type FakeRequest, NETWORK_FAILURE } from "@/__tests__/support/fake-api";
import { createFakeDevices } from "@/__tests__/support/fake-devices";
import { startTestSession } from "@/__tests__/support/session";
import { useOutboxStore } from "@/lib/offline/outbox";
import { flushOutbox } from "@/lib/offline/outbox-sender";
import { checkOutWithCard, resolveFrozenSales } from "@/lib/pos/card-sale";
import { cashSaleHandler, checkOutWithCash, recoverCashCheckout } from "@/lib/pos/cash-sale";
import { getTill, updateTill, useTillStore } from "@/lib/store/till";

import { COFFEE, COMPANY_ID, createBasketLine, PROFILE } from "./fixtures";

const MAX_STEP_COUNT = 10;
const storageWrites = {
  setItem: jest.mocked(AsyncStorage.setItem).getMockImplementation()!,
  removeItem: jest.mocked(AsyncStorage.removeItem).getMockImplementation()!,
};

let stepIndex: number;
let doesStepFail: (index: number) => boolean;
/** The number of each receipt on the server, by sale ID. A card sale has none. */
let receipts: Map<string, number | undefined>;
let chargeCount: number;
let saleCount = 0;

function takeStep(): boolean {
  return !doesStepFail(stepIndex++);
}

function addNetworkSteps(handleRequest: (request: FakeRequest) => unknown) {
  return (request: FakeRequest) => {
    if (!takeStep()) return NETWORK_FAILURE;
    const reply = handleRequest(request);
    return takeStep() ? reply : NETWORK_FAILURE;
  };
}

function postSale({ body }: FakeRequest) {
  if (!receipts.has(body.id)) receipts.set(body.id, body.number);
  return { status: "succeeded" };
}

function startServer(overrides = {}) {
  return startTestSession({
    "POST /pos/cash-sales": addNetworkSteps(postSale),
    "POST /pos/card-sales": addNetworkSteps((request) => {
      // Each request counts, so the test fails if the app ever asks for a charge twice.
      chargeCount += request.body.approval_code ? 0 : 1;
      return postSale(request);
    }),
    "POST /pos/operations/{id}/resolve": addNetworkSteps(({ path }) => ({
      status: receipts.has(path.id!) ? "succeeded" : "not_processed",
    })),
    ...overrides,
  });
}

async function restartApp() {
  const storedTills = await AsyncStorage.getItem("tills");
  await useTillStore.setState({ tills: {} });
  await AsyncStorage.setItem("tills", storedTills!);
  await useTillStore.persist.rehydrate();
  useOutboxStore.setState(useOutboxStore.getInitialState());
  await recoverCashCheckout(COMPANY_ID);
}

async function restoreConnection() {
  onlineManager.setOnline(true);
  await flushOutbox([cashSaleHandler], { files: createFakeDevices().files, queryClient: new QueryClient() });
  await resolveFrozenSales(COMPANY_ID);
}

const fillBasket = () => updateTill(COMPANY_ID, () => ({ lines: [createBasketLine(COFFEE)] }));
const createContext = () => ({ saleId: `sale-${++saleCount}`, companyId: COMPANY_ID, profile: PROFILE });

function payWithCash(stockLimit: string | null = null, refreshedStockLimit = stockLimit) {
  let currentLimit = stockLimit;
  return checkOutWithCash({
    ...createContext(),
    userId: "user-1",
    tenderedCents: null,
    getStockLimit: () => currentLimit,
    refreshStock: async () => (currentLimit = refreshedStockLimit),
  });
}

function payWithCard(approvalCode = "") {
  return checkOutWithCard(createContext(), { method: "card", amount_cents: 749, approval_code: approvalCode });
}

function countUnsoldBaskets(): number {
  const { lines, frozenSales } = getTill(COMPANY_ID);
  return lines.length + frozenSales.filter(({ outcome }) => outcome !== "paid").length;
}

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const rejectWrite = () => Promise.reject(new Error("The write failed."));
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementation((...args) => (takeStep() ? storageWrites.setItem(...args) : rejectWrite()));
  jest
    .mocked(AsyncStorage.removeItem)
    .mockImplementation((key) => (takeStep() ? storageWrites.removeItem(key) : rejectWrite()));
  doesStepFail = () => false;
  receipts = new Map();
  chargeCount = 0;
  startServer();
  await fillBasket();
  stepIndex = 0;
});

describe.each([
  { name: "an online cash sale", checkOut: () => payWithCash(), isCharged: false },
  { name: "an offline cash sale", checkOut: () => (onlineManager.setOnline(false), payWithCash()), isCharged: false },
  { name: "a card sale", checkOut: () => payWithCard(), isCharged: true },
  { name: "a recorded card sale", checkOut: () => payWithCard("A12"), isCharged: false },
])("$name", ({ checkOut, isCharged }) => {
  async function interruptSale(isFailingStep: (index: number) => boolean) {
    doesStepFail = isFailingStep;
    const outcome = await checkOut();
    await restoreConnection();
    doesStepFail = () => false;
    return outcome;
  }

  async function expectOneReceiptOrTheBasket() {
    expect(receipts.size + countUnsoldBaskets()).toBe(1);
    expect(chargeCount).toBe(isCharged ? receipts.size : 0);

    await fillBasket();
    await payWithCash();
    const numbers = [...receipts.values()].filter(Boolean);
    expect(numbers).toEqual(numbers.length === 2 ? [1, 2] : [1]);
  }

  const stepIndexes = [...Array(MAX_STEP_COUNT).keys()];

  test("has no more steps than these tests interrupt", async () => {
    await interruptSale(() => false);

    expect(stepIndex).toBeLessThanOrEqual(MAX_STEP_COUNT);
  });

  test.each(stepIndexes)("survives a failure of step %d", async (failingIndex) => {
    const { status } = await interruptSale((index) => index === failingIndex);
    await restoreConnection();

    if (status !== "unknown") expect(receipts.size).toBe(status === "completed" ? 1 : 0);
    await expectOneReceiptOrTheBasket();
  });

  test.each(stepIndexes)("survives the app being killed at step %d", async (killedIndex) => {
    await interruptSale((index) => index >= killedIndex);
    await restartApp();
    await restoreConnection();

    await expectOneReceiptOrTheBasket();
  });
});

test("a cash sale whose token has expired arrives after the next sign-in", async () => {
  startServer({ "POST /pos/cash-sales": createErrorReply(401, { code: "authentication_failed" }) });
  await payWithCash();

  startServer();
  await restoreConnection();

  expect([receipts.size, countUnsoldBaskets()]).toEqual([1, 0]);
});

test("a card sale whose token has expired returns its basket uncharged", async () => {
  startServer({ "POST /pos/card-sales": createErrorReply(401, { code: "authentication_failed" }) });
  await payWithCard();

  startServer();
  await restoreConnection();

  expect([chargeCount, getTill(COMPANY_ID).frozenSales[0]?.outcome]).toEqual([0, "unpaid"]);
});

test("a refused online sale keeps its basket and its number", async () => {
  startServer({ "POST /pos/cash-sales": createErrorReply(400, { code: "total_is_zero" }) });
  const { status } = await payWithCash();

  startServer();
  await payWithCash();

  expect([status, [...receipts.values()]]).toEqual(["refused", [1]]);
});

test("a sale behind waiting ones is queued as offline", async () => {
  const api = startServer();
  onlineManager.setOnline(false);
  await payWithCash();
  await fillBasket();
  onlineManager.setOnline(true);

  await payWithCash();
  await restoreConnection();

  expect(api.getRequests("POST /pos/cash-sales").map(({ body }) => [body.number, body.is_offline])).toEqual([
    [1, true],
    [2, true],
  ]);
});

test("offline, waiting sales count against the last known stock", async () => {
  onlineManager.setOnline(false);
  await payWithCash("1");
  await fillBasket();

  expect(await payWithCash("1")).toEqual({
    status: "refused",
    message: expect.stringContaining("Το απόθεμα δεν επαρκεί"),
  });
});

test("a sale beyond the last known stock is refused when the server does not answer", async () => {
  startServer({ "POST /pos/cash-sales": NETWORK_FAILURE });

  const { status } = await payWithCash("0");

  expect([status, useOutboxStore.getState().items]).toEqual(["refused", []]);
});

test("online, goods that came in after the last download can be sold", async () => {
  const { status } = await payWithCash("0", "5");

  expect([status, receipts.size]).toEqual(["completed", 1]);
});
