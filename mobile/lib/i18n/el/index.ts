import { assistant } from "./assistant";
import { audit } from "./audit";
import { auth } from "./auth";
import { banks } from "./banks";
import { common } from "./common";
import { companies } from "./companies";
import { contacts } from "./contacts";
import { credits } from "./credits";
import { dashboard } from "./dashboard";
import { delivery } from "./delivery";
import { documents } from "./documents";
import { errors } from "./errors";
import { imports } from "./imports";
import { navigation } from "./navigation";
import { payments } from "./payments";
import { pos } from "./pos";
import { priceLists } from "./priceLists";
import { privacy } from "./privacy";
import { products } from "./products";
import { providerErrors } from "./providerErrors";
import { records } from "./records";
import { reports } from "./reports";
import { scanner } from "./scanner";
import { search } from "./search";
import { series } from "./series";
import { settings } from "./settings";
import { trial } from "./trial";
import { trialBooks } from "./trialBooks";
import { ui } from "./ui";
import { validation } from "./validation";
import { warehouse } from "./warehouse";

export const el = {
  assistant,
  audit,
  auth,
  banks,
  common,
  companies,
  contacts,
  credits,
  dashboard,
  delivery,
  documents,
  errors,
  imports,
  navigation,
  payments,
  pos,
  priceLists,
  privacy,
  products,
  providerErrors,
  records,
  reports,
  scanner,
  search,
  series,
  settings,
  trial,
  trialBooks,
  ui,
  validation,
  warehouse,
} as const;
