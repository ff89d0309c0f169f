import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { z } from "zod";

import { formatDate, formatInteger, formatMoney, formatQuantity } from "@/lib/format";

import { el } from "./el";
import { getValidationMessage } from "./validation-messages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof el };
    interpolationFormatTypeMap: { money: number; integer: number; quantity: string; date: string };
  }
}

void i18next.use(initReactI18next).init({
  lng: "el",
  resources: { el: { translation: el } },
  initAsync: false,
  // React Native renders text verbatim, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// Formats for interpolation values, as in "{{available_cents, money}}".
i18next.services.formatter?.add("money", formatMoney);
i18next.services.formatter?.add("quantity", (quantity) => formatQuantity(String(quantity)));
i18next.services.formatter?.add("integer", formatInteger);
i18next.services.formatter?.add("date", formatDate);

z.config({ customError: getValidationMessage });

/** Translates outside components. Importing it from this module guarantees that i18next is initialized. */
export const t = i18next.t;
