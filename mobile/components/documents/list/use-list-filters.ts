import { useLocalSearchParams, useRouter } from "expo-router";

import type { DocumentFilters } from "@/lib/api/documents";

const PARAM_NAMES = ["status", "type", "contactId", "dateFrom", "dateTo", "side", "payment"] as const;

/** `status` and `type` may hold several values, separated by commas. */
export type FilterParams = Partial<Record<(typeof PARAM_NAMES)[number], string>>;

/** The filters live in the address, so that dashboards and reports can link to a filtered list. */
export function useListFilters() {
  const router = useRouter();
  const params = useLocalSearchParams<FilterParams>();

  // The server validates these values and answers an unknown one with an error.
  const filters = {
    status: params.status?.split(","),
    document_type: params.type?.split(","),
    contact_id: params.contactId,
    date_from: params.dateFrom,
    date_to: params.dateTo,
    side: params.side,
    payment: params.payment,
  } as DocumentFilters;

  return {
    params,
    filters,
    hasFilters: PARAM_NAMES.some((name) => params[name]),
    setParams: (changes: FilterParams) => router.setParams(changes),
    clearFilters: () => router.setParams(Object.fromEntries(PARAM_NAMES.map((name) => [name, undefined]))),
  };
}

export type ListFilters = ReturnType<typeof useListFilters>;
