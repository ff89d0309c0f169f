import { accountsErrors } from "./accounts";
import { assistantErrors } from "./assistant";
import { bankingErrors } from "./banking";
import { catalogErrors } from "./catalog";
import { companiesErrors } from "./companies";
import { contactsErrors } from "./contacts";
import { coreErrors } from "./core";
import { deliveryErrors } from "./delivery";
import { documentsErrors } from "./documents";
import { importsErrors } from "./imports";
import { inventoryErrors } from "./inventory";
import { ledgerErrors } from "./ledger";
import { posErrors } from "./pos";
import { privacyErrors } from "./privacy";
import { reportsErrors } from "./reports";
import { taxErrors } from "./tax";
import { trialErrors } from "./trial";

/** Greek text by the server's error code. The error's `params` are the interpolation values. */
export const errors = {
  ...accountsErrors,
  ...assistantErrors,
  ...bankingErrors,
  ...catalogErrors,
  ...companiesErrors,
  ...contactsErrors,
  ...coreErrors,
  ...deliveryErrors,
  ...documentsErrors,
  ...importsErrors,
  ...inventoryErrors,
  ...ledgerErrors,
  ...posErrors,
  ...privacyErrors,
  ...reportsErrors,
  ...taxErrors,
  ...trialErrors,
} as const;
