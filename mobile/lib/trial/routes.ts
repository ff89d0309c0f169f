import type { Route, TrialHandlers } from "./handler";
import { accountHandlers, DISABLED_ACCOUNT_ROUTES } from "./handlers/account";
import { assistantHandlers } from "./handlers/assistant";
import { bankHandlers } from "./handlers/banks";
import { DISABLED_BOOKS_ROUTES } from "./handlers/books-disabled";
import { contactHandlers } from "./handlers/contacts";
import { documentHandlers } from "./handlers/documents";
import { DISABLED_NOTE_ROUTES, noteHandlers } from "./handlers/notes";
import { paymentHandlers } from "./handlers/payments";
import { DISABLED_POS_ROUTES, posHandlers } from "./handlers/pos";
import { DISABLED_IMPORT_ROUTES, productHandlers } from "./handlers/products";
import { reportHandlers } from "./handlers/reports";
import { stockHandlers } from "./handlers/stock";

export const TRIAL_HANDLERS: TrialHandlers = {
  ...accountHandlers,
  ...assistantHandlers,
  ...bankHandlers,
  ...contactHandlers,
  ...documentHandlers,
  ...noteHandlers,
  ...paymentHandlers,
  ...posHandlers,
  ...productHandlers,
  ...reportHandlers,
  ...stockHandlers,
};

/** Operations that need a server. They answer `trial_disabled`, and the app offers sign-in. */
export const DISABLED_ROUTES: Route[] = [
  ...DISABLED_ACCOUNT_ROUTES,
  ...DISABLED_BOOKS_ROUTES,
  ...DISABLED_IMPORT_ROUTES,
  ...DISABLED_NOTE_ROUTES,
  ...DISABLED_POS_ROUTES,
];
