import type { RegisterProfile } from "@/lib/offline/register-snapshot";

import { type BasketLine, getReceiptType, toSaleLine } from "./basket";

export type CheckoutOutcome =
  | { status: "completed" }
  /** The basket is intact and no money was kept. */
  | { status: "refused"; message: string }
  /** The basket is frozen until the server tells whether the card was charged. */
  | { status: "unknown" };

export interface CheckoutContext {
  saleId: string;
  companyId: string;
  profile: RegisterProfile;
}

export function buildBasketRequest({ saleId, profile }: CheckoutContext, lines: readonly BasketLine[]) {
  return {
    id: saleId,
    register_id: profile.register.id,
    document_type: getReceiptType(lines),
    lines: lines.map(toSaleLine),
  };
}
