import { z } from "zod";

import { moneySchema } from "@/lib/forms/schemas";

export const priceListSchema = z.object({ name: z.string().trim().min(1).max(100) });

export const listPriceSchema = z.object({ price_cents: moneySchema });
