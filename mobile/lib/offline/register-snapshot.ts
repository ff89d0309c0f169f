/** The register's profile, products and stock. Each is kept in a file, so the app starts and sells with no network. */
import { type QueryClient, useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/request";
import type { Schemas } from "@/lib/api/types";
import { type Devices, useDevices } from "@/lib/devices";
import { type CatalogProduct, mergeProducts } from "@/lib/pos/catalog";
import { useCompanyId } from "@/lib/store/session";

const PRODUCT_PAGE_TIMEOUT_MS = 60_000;

export type RegisterProfile = Omit<Schemas["RegisterProfile"], "price_label_prefixes"> & {
  /** Absent from a profile that version 0.1.0 stored. */
  price_label_prefixes?: number[];
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
};

export interface ProductSnapshot {
  products: CatalogProduct[];
  updatedSince: string;
}

export interface StockSnapshot {
  quantities: Record<string, string>;
  updatedSince: string;
}

interface SnapshotOptions<Snapshot> {
  /** Starts with the resource whose events refresh the snapshot. */
  queryKey: readonly unknown[];
  getFileName: (client: QueryClient) => string | Promise<string>;
  fetchSnapshot: (previous: Snapshot | undefined, client: QueryClient) => Promise<Snapshot>;
  /** False skips the write of the file. By default a snapshot that is not `previous` itself is written. */
  hasChanged?: (previous: Snapshot, snapshot: Snapshot) => boolean;
  enabled?: boolean;
}

export function getSnapshotDirectory(companyId: string): string {
  return `pos/${companyId}`;
}

export function getRegisterSecretKey(companyId: string): string {
  return `tefteri.register.${companyId}`;
}

function useSnapshotQuery<Snapshot>(options: SnapshotOptions<Snapshot>) {
  const { queryKey, getFileName, fetchSnapshot, hasChanged = (first, second) => first !== second, enabled } = options;
  const { files } = useDevices();
  const companyId = useCompanyId() ?? "";

  async function readSnapshot(path: string): Promise<Snapshot | undefined> {
    try {
      return JSON.parse((await files.readText(path)) ?? "null") ?? undefined;
    } catch (error) {
      console.warn(`Could not read ${path}, so it is downloaded again.`, error);
      return undefined;
    }
  }

  return useQuery({
    queryKey,
    enabled,
    structuralSharing: false,
    meta: { isPersisted: false },
    async queryFn({ client }) {
      const path = `${getSnapshotDirectory(companyId)}/${await getFileName(client)}.json`;
      // The stored snapshot is usable at once, and stays the query's data if the request fails.
      const previous =
        client.getQueryData<Snapshot>(queryKey) ?? client.setQueryData(queryKey, await readSnapshot(path));
      const snapshot = await fetchSnapshot(previous, client);
      if (previous === undefined || hasChanged(previous, snapshot)) {
        await files
          .writeText(path, JSON.stringify(snapshot))
          .catch((error: unknown) => console.warn(`Could not write ${path}.`, error));
      }
      return snapshot;
    },
  });
}

/** The query cache makes concurrent callers share one new secret. */
function getRegisterSecret(client: QueryClient, devices: Devices, companyId: string): Promise<string> {
  const storageKey = getRegisterSecretKey(companyId);
  return client.fetchQuery({
    queryKey: [storageKey],
    staleTime: "static",
    meta: { isPersisted: false },
    async queryFn() {
      const storedSecret = await devices.secureStorage.getItem(storageKey);
      if (storedSecret !== null) return storedSecret;
      const secret = devices.createUuid() + devices.createUuid();
      await devices.secureStorage.setItem(storageKey, secret);
      return secret;
    },
  });
}

export function useRegisterProfileQuery() {
  const devices = useDevices();
  const companyId = useCompanyId() ?? "";
  return useSnapshotQuery<RegisterProfile>({
    queryKey: ["company", "register-profile"],
    // A backup restores files but not the secret, so a restored device does not find the old device's register.
    getFileName: async (client) => `profile-${(await getRegisterSecret(client, devices, companyId)).slice(-8)}`,
    async fetchSnapshot(_previous, client) {
      const secret = await getRegisterSecret(client, devices, companyId);
      const profile = await api.post("/pos/registers", {
        body: { secret, device_name: devices.deviceName.slice(0, 100) },
      });
      return { ...profile, clockOffsetMs: Date.parse(profile.server_time) - Date.now() };
    },
  });
}

export async function fetchProductSnapshot(previous: ProductSnapshot | undefined): Promise<ProductSnapshot> {
  const fetchPage = (afterId?: string) =>
    api.get("/pos/products", {
      query: { updated_since: previous?.updatedSince, after_id: afterId },
      timeout: PRODUCT_PAGE_TIMEOUT_MS,
    });

  const firstPage = await fetchPage();
  let page = firstPage;
  let changes = page.products;
  while (page.next_after_id) {
    page = await fetchPage(page.next_after_id);
    changes = changes.concat(page.products);
  }

  const snapshot = {
    products: mergeProducts(previous?.products ?? [], changes),
    updatedSince: firstPage.next_updated_since,
  };
  // A deleted product is absent from the changes, and shows only in the count.
  return previous && snapshot.products.length !== page.product_count ? fetchProductSnapshot(undefined) : snapshot;
}

export function useProductSnapshotQuery() {
  return useSnapshotQuery({
    queryKey: ["products", "register-snapshot"],
    getFileName: () => "products",
    fetchSnapshot: fetchProductSnapshot,
    hasChanged: (previous, snapshot) => previous.products !== snapshot.products,
  });
}

function getStockQueryKey(profile: RegisterProfile | undefined) {
  return ["stock", "register-snapshot", profile?.stock_warehouse_id];
}

/** The latest stock, also when it arrived after the caller's last render. */
export function getStockSnapshot(client: QueryClient, profile: RegisterProfile): StockSnapshot | undefined {
  return client.getQueryData(getStockQueryKey(profile));
}

export function useStockSnapshotQuery(profile: RegisterProfile | undefined) {
  return useSnapshotQuery<StockSnapshot>({
    queryKey: getStockQueryKey(profile),
    enabled: profile !== undefined,
    getFileName: () => `stock-${profile?.stock_warehouse_id}`,
    async fetchSnapshot(previous) {
      const changes = await api.get("/pos/registers/{id}/stock", {
        path: { id: profile?.register.id ?? "" },
        query: { updated_since: previous?.updatedSince },
      });
      if (previous && Object.keys(changes.quantities).length === 0) return previous;
      return {
        quantities: { ...previous?.quantities, ...changes.quantities },
        updatedSince: changes.next_updated_since,
      };
    },
  });
}
