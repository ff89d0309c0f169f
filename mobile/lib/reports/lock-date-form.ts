import { z } from "zod";

export const lockDateSchema = z.object({ lock_date: z.iso.date() });
