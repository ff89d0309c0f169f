import type { OutboxHandler } from "./outbox-sender";

export const OUTBOX_HANDLERS: readonly OutboxHandler[] = [];
