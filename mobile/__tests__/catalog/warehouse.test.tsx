import { fireEvent, screen } from "@testing-library/react-native";

import { createErrorReply, createPage, renderScreen, type FakeRoutes } from "@/__tests__/support";
import StockListScreen from "@/app/(app)/warehouse/index";
import NewStockMovementScreen from "@/app/(app)/warehouse/movements/new";

import { fillField, pressButton, PRODUCT, WAREHOUSE } from "./fixtures";

const API = {
  "GET /products": createPage([PRODUCT]),
  "GET /products/{id}": PRODUCT,
  "GET /warehouses": createPage([WAREHOUSE]),
  "POST /stock-movements": null,
};

function renderOperation(query: string, api: FakeRoutes = {}) {
  return renderScreen(NewStockMovementScreen, {
    api: { ...API, ...api },
    route: "warehouse/movements/new",
    url: `/warehouse/movements/new?${query}`,
  });
}

test("the dashboard's link opens the low-stock filter", async () => {
  const { api } = await renderScreen(StockListScreen, { api: API, url: "/?filter=low" });

  await screen.findByText(PRODUCT.name);
  expect(api.getRequests("GET /products")[0]?.query.is_low_stock).toBe(true);
});

async function scanBarcode(barcode: string) {
  await pressButton("Σάρωση barcode");
  await fireEvent(await screen.findByTestId("barcode-camera"), "scan", barcode);
}

test("a scanned product becomes a line", async () => {
  await renderOperation("kind=adjustment");

  await scanBarcode("5201234567890");

  expect(await screen.findByLabelText(PRODUCT.name)).toBeOnTheScreen();
});

test("a scanned barcode that no product has is named", async () => {
  await renderOperation("kind=adjustment", { "GET /products": createPage([]) });

  await scanBarcode("5201234567890");

  expect(await screen.findByText("Κανένα είδος δεν έχει το barcode 5201234567890.")).toBeOnTheScreen();
});

test("a count shows its difference from the stock", async () => {
  await renderOperation("kind=adjustment&productId=product-1");

  await fillField(PRODUCT.name, "7,5");

  expect(await screen.findByText("Στην αποθήκη: 10 · Διαφορά −2,5")).toBeOnTheScreen();
});

test("a transfer goes to the other warehouse by default", async () => {
  const warehouses = createPage([WAREHOUSE, { ...WAREHOUSE, id: "warehouse-2", name: "Υπόγειο", is_default: false }]);
  const { api } = await renderOperation("kind=transfer&productId=product-1", { "GET /warehouses": warehouses });

  await fillField(PRODUCT.name, "4");
  await pressButton("Αποθήκευση");

  await screen.findByText("Αποθηκεύτηκε");
  expect(api.getRequests("POST /stock-movements")[0]?.body).toMatchObject({
    kind: "transfer",
    warehouse_id: "warehouse-1",
    destination_warehouse_id: "warehouse-2",
    lines: [{ product_id: "product-1", quantity: "4" }],
  });
});

test("a refused issue names the available quantity", async () => {
  const params = { product_name: PRODUCT.name, available_quantity: "10" };
  const reply = createErrorReply(400, { code: "insufficient_stock", attr: "lines.0.quantity", params });
  await renderOperation("kind=issue&productId=product-1", { "POST /stock-movements": () => reply });

  await fillField(PRODUCT.name, "11");
  await pressButton("Αποθήκευση");

  expect(await screen.findByText("Το απόθεμα δεν επαρκεί για «Φέτα ΠΟΠ». Διαθέσιμο: 10.")).toBeOnTheScreen();
});

test("an operation needs a product", async () => {
  await renderOperation("kind=receipt");

  await pressButton("Αποθήκευση");

  expect(await screen.findByText("Προσθέστε τουλάχιστον ένα είδος.")).toBeOnTheScreen();
});
