import type { FakeRequest } from "@/__tests__/support/fake-api";
import { startTestSession } from "@/__tests__/support/session";
import { fetchProductSnapshot } from "@/lib/offline/register-snapshot";

import { COFFEE, FETA } from "./fixtures";

const PREVIOUS = { products: [COFFEE, FETA], updatedSince: "earlier" };

function createChanges(products: object[], productCount: number, nextAfterId: string | null = null) {
  return { products, product_count: productCount, next_after_id: nextAfterId, next_updated_since: "now" };
}

test("the first download reads every page", async () => {
  startTestSession({
    "GET /pos/products": ({ query }: FakeRequest) =>
      query.after_id ? createChanges([COFFEE], 2) : createChanges([FETA], 2, FETA.id),
  });

  expect((await fetchProductSnapshot(undefined)).products).toEqual([COFFEE, FETA]);
});

test("an update downloads only the changes", async () => {
  const api = startTestSession({ "GET /pos/products": createChanges([{ ...FETA, retail_price_cents: 1390 }], 2) });

  const { products } = await fetchProductSnapshot(PREVIOUS);

  expect(products.map((product) => product.retail_price_cents)).toEqual([749, 1390]);
  expect(api.getRequests("GET /pos/products").map(({ query }) => query.updated_since)).toEqual(["earlier"]);
});

test("a deleted product causes a full download", async () => {
  startTestSession({
    "GET /pos/products": ({ query }: FakeRequest) => createChanges(query.updated_since ? [] : [FETA], 1),
  });

  expect((await fetchProductSnapshot(PREVIOUS)).products).toEqual([FETA]);
});

test("changes that the device already has keep the same products", async () => {
  startTestSession({ "GET /pos/products": createChanges([FETA], 2) });

  expect((await fetchProductSnapshot(PREVIOUS)).products).toBe(PREVIOUS.products);
});
