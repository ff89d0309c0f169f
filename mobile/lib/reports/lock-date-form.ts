import { z } from "zod";

import type { Schemas } from "@/lib/api/types";

export const lockDateSchema = z.object({ lock_date: z.iso.date() });

export function canSetLockDate(role: Schemas["Role"]): boolean {
  return role === "admin" || role === "accountant";
}
