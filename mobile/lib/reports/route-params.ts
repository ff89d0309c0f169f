import { useLocalSearchParams, useRouter } from "expo-router";
import { z } from "zod";

import type { JournalFilters } from "@/lib/api/reports";
import type { Period } from "@/lib/format";

const periodSchema = z.object({ dateFrom: z.iso.date(), dateTo: z.iso.date() });

const journalFiltersSchema = z
  .object({
    side: z.enum(["income", "expense"]),
    vat_category: z.coerce.number().int(),
    vat_treatment: z.enum(["standard", "import", "eu_goods", "eu_services", "other_reverse_charge"]),
    exemption_code: z.coerce.number().int(),
    classification_category: z.string(),
    e3_code: z.string(),
    product_id: z.guid(),
    contact_id: z.guid(),
    tax_kind: z.enum(["withholding", "fee", "stamp", "digital_fee", "other", "deduction"]),
    tax_code: z.coerce.number().int(),
    is_late: z.stringbool(),
    is_without_product: z.stringbool(),
    is_without_contact: z.stringbool(),
  })
  .partial();

/** The period is kept in the route's `dateFrom` and `dateTo`, so it outlives a change of company. */
export function useReportPeriod(defaultPeriod: Period) {
  const router = useRouter();
  const routePeriod = periodSchema.safeParse(useLocalSearchParams()).data;
  const setPeriod = ({ dateFrom, dateTo }: Period) => router.setParams({ dateFrom, dateTo });
  return [routePeriod ?? defaultPeriod, setPeriod] as const;
}

export function useRouteJournalFilters(): JournalFilters {
  return journalFiltersSchema.safeParse(useLocalSearchParams()).data ?? {};
}

/** Returns a function that opens the documents behind a figure. `title` names that figure. */
export function useOpenJournal() {
  const router = useRouter();
  return (period: Period, filters: JournalFilters, title?: string) => {
    const entries = Object.entries({ ...period, ...filters, title }).filter(([, value]) => value !== undefined);
    const params = Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
    router.push({ pathname: "/reports/journal", params });
  };
}
