import { cashSaleHandler } from "@/lib/pos/cash-sale";
import { deliveryOutboxHandler } from "@/lib/delivery/outbox";

import type { OutboxHandler } from "./outbox-sender";

export const OUTBOX_HANDLERS: readonly OutboxHandler[] = [cashSaleHandler, deliveryOutboxHandler];
