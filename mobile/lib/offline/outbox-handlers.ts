import { deliveryOutboxHandler } from "@/lib/delivery/outbox";

import type { OutboxHandler } from "./outbox-sender";

export const OUTBOX_HANDLERS: readonly OutboxHandler[] = [deliveryOutboxHandler];
