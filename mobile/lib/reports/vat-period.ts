import type { Schemas } from "@/lib/api/types";
import { getPeriod, type Period } from "@/lib/format";

/** Returns the company's current VAT period, moved by `offset` periods. */
export function getVatPeriod(vatPeriod: Schemas["VatPeriod"], offset = 0): Period {
  return getPeriod(vatPeriod === "monthly" ? "month" : "quarter", offset);
}
