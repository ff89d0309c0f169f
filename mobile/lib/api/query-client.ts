import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type InfiniteData, type Query, QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import { isAxiosError } from "axios";
import Constants from "expo-constants";

import { useSessionStore } from "@/lib/store/session";

import { isRefusal } from "./errors";
import { isAwaitingFirstConnection } from "./events";

declare module "@tanstack/react-query" {
  interface Register {
    /** `isPersisted: false` keeps a query out of device storage. */
    queryMeta: { isPersisted?: boolean };
  }
}

const STORAGE_KEY_PREFIX = "query-cache:";
const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;
/** Android's AsyncStorage holds 6 MB, and the outbox needs most of it. Only the selected company's cache is kept. */
const MAX_PERSISTED_LENGTH = 500_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        // A read with no connection fails and shows its error state, where the default would stay pending.
        networkMode: "always",
        refetchOnMount: () => !isAwaitingFirstConnection(),
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          isAxiosError(error) && error.response !== undefined && !isRefusal(error) && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: "always" },
    },
  });
}

type StoredQuery = PersistedClient["clientState"]["queries"][number];

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** A query is restored as stale and without its last error. A list keeps its first page. */
function prepareForStorage(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data,
      isInvalidated: true,
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the most recently updated queries that fit in MAX_PERSISTED_LENGTH. */
export function serializeRecentQueries(client: PersistedClient): string {
  let remainingLength = MAX_PERSISTED_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(prepareForStorage)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      const doesFit = length <= remainingLength;
      remainingLength -= doesFit ? length : 0;
      return doesFit;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

export function getIdentity({ user, company }: ReturnType<typeof useSessionStore.getState>): string {
  return [user?.id, company?.id, company?.role].join(":");
}

export function createPersistOptions(identity: string): PersistQueryClientProviderProps["persistOptions"] {
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY_PREFIX + identity,
    serialize: serializeRecentQueries,
    throttleTime: 2_000,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      async setItem(key, value) {
        // A throttled write can arrive after sign-out, and must not bring the deleted cache back.
        const session = useSessionStore.getState();
        if (session.user !== null && getIdentity(session) === identity) {
          await AsyncStorage.setItem(key, value);
        }
      },
    },
  });
  return {
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

export async function deleteOtherQueryCaches(identity: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX) && key !== STORAGE_KEY_PREFIX + identity);
  if (otherKeys.length > 0) {
    await AsyncStorage.multiRemove(otherKeys);
  }
}
