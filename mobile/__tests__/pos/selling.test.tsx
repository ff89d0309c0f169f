import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeDevices, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import PosRoute from "@/app/(app)/(tabs)/pos";
import BasketRoute from "@/app/(app)/pos/basket";
import PaymentRoute from "@/app/(app)/pos/payment";
import ReceiptRoute from "@/app/(app)/pos/receipts/[id]/index";
import { getTill, updateTill } from "@/lib/store/till";

import { COFFEE, COMPANY_ID, createBasketLine, PROFILE, REGISTER_ROUTES } from "./fixtures";

type Options = NonNullable<Parameters<typeof renderScreen>[1]>;

function renderPos({ api, ...options }: Options = {}) {
  return renderScreen(PosRoute, {
    route: "pos/index",
    url: "/pos",
    role: "cashier",
    screens: { "pos/basket": BasketRoute, "pos/payment": PaymentRoute, "pos/receipts/[id]": ReceiptRoute },
    api: { ...REGISTER_ROUTES, "POST /pos/cash-sales": {}, ...api },
    ...options,
  });
}

async function pressControl(name: string | RegExp, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function openPayment(methodName: string) {
  await pressControl(/^Καφές φίλτρου/);
  await pressControl(/^Καλάθι/);
  await pressControl(methodName);
}

const getBasketQuantities = () => getTill(COMPANY_ID).lines.map(({ quantity }) => quantity);

test("the cash screen shows the change and the receipt repeats it", async () => {
  await renderPos();
  await openPayment("Μετρητά");

  await pressControl("10 €", "radio");
  expect(screen.getByLabelText("Ρέστα: 2,51 €")).toBeOnTheScreen();
  await pressControl("Έκδοση απόδειξης");

  expect(await screen.findByText("Απόδειξη Τ1 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ρέστα: 2,51 €")).toBeOnTheScreen();
});

test("too little cash cannot issue the receipt", async () => {
  await renderPos();
  await openPayment("Μετρητά");

  await pressControl("5");

  expect(screen.getByRole("button", { name: "Έκδοση απόδειξης" })).toBeDisabled();
});

test("a split payment charges the rest to the card", async () => {
  const { api } = await renderPos({ api: { "POST /pos/card-sales": { status: "succeeded" } } });
  await openPayment("Κάρτα");

  await pressControl("Μικτή", "radio");
  await pressControl("5");
  await pressControl("Χρέωση 2,49 €");

  expect(api.getRequests("POST /pos/card-sales")[0]?.body).toMatchObject({ method: "card", amount_cents: 249 });
});

test("the charge includes lines that a declined sale put back while the payment screen was open", async () => {
  await renderPos();
  await openPayment("Κάρτα");
  const restoredLine = createBasketLine(COFFEE, { key: "restored", unitPriceCents: 100 });

  await act(() => updateTill(COMPANY_ID, ({ lines }) => ({ lines: [restoredLine, ...lines] })));

  expect(screen.getByRole("button", { name: "Χρέωση 8,49 €" })).toBeOnTheScreen();
});

test("IRIS asks for its transaction code before any request", async () => {
  const { api } = await renderPos();
  await openPayment("Κάρτα");

  await pressControl("IRIS", "radio");
  await pressControl("Έκδοση απόδειξης");

  expect(screen.getByText("Συμπληρώστε τον κωδικό έγκρισης της συναλλαγής.")).toBeOnTheScreen();
  expect(api.getRequests("POST /pos/card-sales")).toEqual([]);
});

test("offline, a card is refused and the basket is kept", async () => {
  await renderPos();
  await openPayment("Κάρτα");
  await act(() => onlineManager.setOnline(false));

  await pressControl(/^Χρέωση/);

  expect(await screen.findByText(/Η πληρωμή με κάρτα ή IRIS χρειάζεται σύνδεση/)).toBeOnTheScreen();
  expect(getBasketQuantities()).toEqual(["1"]);
});

test("a lost card reply freezes that basket and frees the register", async () => {
  await renderPos({ api: { "POST /pos/card-sales": NETWORK_FAILURE } });
  await openPayment("Κάρτα");

  await pressControl(/^Χρέωση/);

  expect(await screen.findByText("Επιβεβαίωση πληρωμής 7,49 €")).toBeOnTheScreen();
  expect(getBasketQuantities()).toEqual([]);
});

test("the banner warns as the one-day deadline nears", async () => {
  await renderPos({ api: { "POST /pos/cash-sales": NETWORK_FAILURE } });
  await openPayment("Μετρητά");
  await pressControl("Έκδοση απόδειξης");
  await screen.findByText("1 απόδειξη σε αναμονή");

  jest.setSystemTime(Date.now() + 17 * 60 * 60 * 1000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText(/Η προθεσμία της ΑΑΔΕ λήγει/)).toBeOnTheScreen();
});

test("a restart with no network sells from the stored catalogue", async () => {
  const devices = createFakeDevices();
  await renderPos({ devices });
  await screen.findByText("Φέτα ΠΟΠ");
  await screen.unmount();

  await renderPos({ devices, api: { "POST /pos/registers": NETWORK_FAILURE, "GET /pos/products": NETWORK_FAILURE } });

  expect(await screen.findByText("Φέτα ΠΟΠ")).toBeOnTheScreen();
});

test("a device restored from a backup does not use the old register", async () => {
  const devices = createFakeDevices();
  await renderPos({ devices });
  await screen.findByText("Φέτα ΠΟΠ");
  await screen.unmount();

  await renderPos({
    devices: { ...createFakeDevices(), files: devices.files },
    api: { "POST /pos/registers": NETWORK_FAILURE },
  });

  expect(await screen.findByRole("button", { name: "Δοκιμάστε ξανά" })).toBeOnTheScreen();
});

test("goods by weight ask for the weight", async () => {
  await renderPos();

  await pressControl(/^Φέτα ΠΟΠ/);
  await fireEvent.changeText(screen.getByLabelText("Ποσότητα"), "0,45");
  await pressControl("Προσθήκη");

  expect(await screen.findByText("Καλάθι 5,81 €")).toBeOnTheScreen();
});

test("the weight sheet shows the line's value before it is added", async () => {
  await renderPos();
  await pressControl(/^Φέτα ΠΟΠ/);

  await fireEvent.changeText(screen.getByLabelText("Ποσότητα"), "0,45");

  expect(screen.getByLabelText("Αξία: 5,81 €")).toBeOnTheScreen();
});

test("choosing a search result empties the field for the next search or scan", async () => {
  await renderPos();
  await screen.findByText("Φέτα ΠΟΠ");
  await fireEvent.changeText(screen.getByLabelText("Αναζήτηση"), "καφ");

  await pressControl(/^Καφές φίλτρου/);

  expect(screen.getByLabelText("Αναζήτηση")).toHaveDisplayValue("");
});

test("an open-price item takes the typed price", async () => {
  await renderPos();

  await pressControl("Ελεύθερη τιμή");
  await fireEvent.changeText(screen.getByLabelText("Τιμή με ΦΠΑ"), "3,2");
  await pressControl("Προσθήκη");

  expect(await screen.findByText("Καλάθι 3,20 €")).toBeOnTheScreen();
});

test("a keyboard scanner adds the product of its barcode", async () => {
  await renderPos();
  await screen.findByText("Φέτα ΠΟΠ");

  await fireEvent(screen.getByLabelText("Αναζήτηση"), "submitEditing", { nativeEvent: { text: "2100220003459" } });

  expect(getBasketQuantities()).toEqual(["0.345"]);
});

test("a scale label is charged as a price when the company says so", async () => {
  await renderPos({ api: { "POST /pos/registers": { ...PROFILE, price_label_prefixes: [21] } } });
  await screen.findByText("Φέτα ΠΟΠ");

  await fireEvent(screen.getByLabelText("Αναζήτηση"), "submitEditing", { nativeEvent: { text: "2100220003459" } });

  expect(await screen.findByText("Καλάθι 3,45 €")).toBeOnTheScreen();
});

test("choosing price labels saves the in-store prefixes", async () => {
  const route = "PUT /pos/scale-settings";
  const { api } = await renderPos({ role: "admin", api: { [route]: {} } });
  await pressControl("Περισσότερες ενέργειες");
  await pressControl(/Ετικέτες ζυγαριάς/);

  await pressControl("Αξία", "radio");
  await pressControl("Αποθήκευση");

  expect(api.getRequests(route)[0]?.body).toEqual({ price_label_prefixes: [20, 21, 22, 23, 24] });
});

test("the camera counts a barcode once while it stays in view", async () => {
  await renderPos();
  await screen.findByText("Φέτα ΠΟΠ");
  await pressControl("Σάρωση barcode");

  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
    await fireEvent(await screen.findByTestId("barcode-camera"), "scan", "5201234567890");
  }

  expect(getBasketQuantities()).toEqual(["1"]);
});

test("a blocked camera offers the system settings", async () => {
  const devices = createFakeDevices();
  jest.mocked(devices.camera.requestPermission).mockResolvedValue("blocked");
  await renderPos({ devices });

  await pressControl("Σάρωση barcode");
  await pressControl("Άνοιγμα ρυθμίσεων");

  expect(devices.links.openSettings).toHaveBeenCalled();
});

test("on a tablet the basket is beside the grid and takes a line discount", async () => {
  await renderPos({ isTablet: true });
  await pressControl(/^Καφές φίλτρου/);

  await pressControl("Επεξεργασία: Καφές φίλτρου");
  await fireEvent.changeText(screen.getByLabelText("Έκπτωση"), "10");
  await pressControl("Αποθήκευση");

  expect(await screen.findByLabelText("Σύνολο: 6,74 €")).toBeOnTheScreen();
});

test.each([
  ["cashier", false],
  ["backoffice", true],
] as const)("a %s is offered an invoice: %s", async (role, isOffered) => {
  await renderPos({ role, isTablet: true });
  await pressControl(/^Καφές φίλτρου/);

  await pressControl("Ενέργειες καλαθιού");

  expect(screen.queryByText("Μετατροπή σε τιμολόγιο") !== null).toBe(isOffered);
});
