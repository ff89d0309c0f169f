import type { Route } from "../handler";

export const DISABLED_BOOKS_ROUTES: Route[] = [
  // Transmission, and what follows from a provider's answer.
  "GET /documents/{id}/xml",
  "PATCH /documents/{id}",
  "POST /documents/previous",
  "POST /documents/{id}/resolve",
  "POST /documents/{id}/retry",
  "POST /transmissions/retry",
  // Email.
  "POST /contacts/{id}/reminder",
  "POST /contacts/{id}/statement/email",
  "POST /documents/{id}/email",
  // Payments.
  "DELETE /allocations/{id}",
  "POST /ledger-entries/{id}/allocate",
  "POST /payments",
  "POST /payments/{id}/reverse",
  // Bank accounts, import and matching.
  "DELETE /bank-accounts/{id}",
  "DELETE /bank-imports/{id}",
  "DELETE /bank-movements/{id}",
  "PATCH /bank-accounts/{id}",
  "PATCH /bank-movements/{id}",
  "POST /bank-accounts",
  "POST /bank-accounts/{id}/import",
  "POST /bank-accounts/{id}/import/preview",
  "POST /bank-movements",
  "POST /bank-movements/{id}/match",
  "POST /bank-movements/{id}/unmatch",
];
