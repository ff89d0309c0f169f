import { screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, createPage, renderScreen } from "@/__tests__/support";
import PriceListScreen from "@/app/(app)/price-lists/[id]";
import EditProductScreen from "@/app/(app)/products/[id]/edit";
import ProductListScreen from "@/app/(app)/products/index";
import NewProductScreen from "@/app/(app)/products/new";
import SearchScreen from "@/app/(app)/search";
import { ProductPicker } from "@/components/products/ProductPicker";

import { chooseOption, CONTACT, fillField, pressButton, PRODUCT, WAREHOUSE } from "./fixtures";

const API = {
  "GET /company": { vat_regime: "normal" },
  "GET /products": createPage([PRODUCT]),
  "GET /products/categories": { categories: [] },
  "GET /products/{id}": PRODUCT,
  "GET /warehouses": createPage([WAREHOUSE]),
};
const NET_PRICE = "Τιμή χωρίς ΦΠΑ";
const GROSS_PRICE = "Τιμή με ΦΠΑ";

describe("product form", () => {
  test("proposes the retail price from the price without VAT", async () => {
    await renderScreen(NewProductScreen, { api: API });

    await fillField(NET_PRICE, "10");

    expect(screen.getByLabelText(GROSS_PRICE)).toHaveDisplayValue("12,40");
  });

  test("keeps a typed shelf price when the VAT rate changes", async () => {
    await renderScreen(NewProductScreen, { api: API });

    await fillField(GROSS_PRICE, "11,30");
    await chooseOption("ΦΠΑ: 24%", "13%");

    expect(screen.getByLabelText(NET_PRICE)).toHaveDisplayValue("10,00");
  });

  test("leaves a separate retail price alone", async () => {
    await renderScreen(EditProductScreen, {
      api: { ...API, "GET /products/{id}": { ...PRODUCT, retail_price_cents: 1590 } },
      route: "products/[id]/edit",
      url: "/products/product-1/edit",
    });

    await fillField(NET_PRICE, "12");

    expect(screen.getByLabelText(GROSS_PRICE)).toHaveDisplayValue("15,90");
  });

  test("proposes the exemption of an exempt company", async () => {
    await renderScreen(NewProductScreen, { api: { ...API, "GET /company": { vat_regime: "exempt" } } });

    expect(await screen.findByRole("button", { name: /Αιτία απαλλαγής: .*άρθρο 44/ })).toBeOnTheScreen();
  });

  test("names the product that has a duplicate code", async () => {
    const error = { code: "duplicate_product_code", attr: "code", params: { name: "Φέτα ΠΟΠ" } };
    await renderScreen(NewProductScreen, { api: { ...API, "POST /products": () => createErrorReply(400, error) } });

    await fillField("Όνομα", "Μέλι");
    await pressButton("Αποθήκευση");

    expect(await screen.findByText("Ο κωδικός ανήκει ήδη στο είδος «Φέτα ΠΟΠ».")).toBeOnTheScreen();
  });
});

test("the list marks a product that is out of stock", async () => {
  const api = { ...API, "GET /products": createPage([{ ...PRODUCT, stock_quantity: "0.000" }]) };
  await renderScreen(ProductListScreen, { api });

  expect(await screen.findByText("Εξαντλήθηκε")).toBeOnTheScreen();
});

test("the picker adds VAT to a price list's price for a retail document", async () => {
  const api = { ...API, "GET /products": createPage([{ ...PRODUCT, list_price_cents: 1000 }]) };
  const Picker = () => (
    <ProductPicker isOpen isVatIncluded priceListId="list-1" onClose={jest.fn()} onSelect={jest.fn()} />
  );
  await renderScreen(Picker, { api });

  expect(await screen.findByText(/11,30/)).toBeOnTheScreen();
});

test("a price list saves the price of the picked product", async () => {
  const { api } = await renderScreen(PriceListScreen, {
    route: "price-lists/[id]",
    url: "/price-lists/list-1",
    api: {
      ...API,
      "GET /price-lists/{id}": { id: "list-1", name: "Εστίαση" },
      "GET /price-lists/{id}/items": createPage([]),
      "PUT /price-lists/{id}/items/{product_id}": null,
    },
  });

  await pressButton("Προσθήκη τιμής");
  await pressButton(/Φέτα ΠΟΠ/);
  await fillField("Ειδική τιμή χωρίς ΦΠΑ", "10,2");
  await pressButton("Αποθήκευση");

  await waitFor(() =>
    expect(api.getRequests("PUT /price-lists/list-1/items/product-1")[0]?.body).toEqual({ price_cents: 1020 }),
  );
});

describe("global search", () => {
  const searchApi = { ...API, "GET /contacts": createPage([CONTACT]), "GET /documents": createPage([]) };

  test("opens a found product", async () => {
    const { getPathname } = await renderScreen(SearchScreen, { api: searchApi });

    await fillField("Αναζήτηση", "π");
    await pressButton(/Φέτα ΠΟΠ/);

    expect(getPathname()).toBe("/products/product-1");
  });

  test("shows an error instead of partial results", async () => {
    await renderScreen(SearchScreen, { api: { ...searchApi, "GET /documents": () => createErrorReply(400) } });

    await fillField("Αναζήτηση", "π");

    await screen.findByRole("button", { name: "Δοκιμάστε ξανά" });
    expect(screen.queryByText(PRODUCT.name)).toBeNull();
  });
});
