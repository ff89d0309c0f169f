import { fireEvent, screen } from "@testing-library/react-native";

import { TEST_COMPANY } from "@/__tests__/support";
import type { Company } from "@/lib/api/companies";

export function createCompany(overrides: Partial<Company> = {}): Company {
  return {
    ...TEST_COMPANY,
    tax_id: "700000011",
    tax_office: "ΚΕΦΟΔΕ Αττικής",
    address: { street: "Ερμού", number: "12", postal_code: "10563", city: "Αθήνα" },
    activity: "",
    registry_number: "",
    phone: "",
    email: "",
    logo_version: null,
    vat_regime: "normal",
    vat_period: "quarterly",
    allow_negative_stock: false,
    lock_date: null,
    plan: "basic",
    provider_status: "active",
    role: "admin",
    is_owner: true,
    ...overrides,
  };
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The dialog is rendered last, after any button of the screen with the same name. */
export async function confirmDialog(name: string) {
  await screen.findByRole("button", { name: "Άκυρο" });
  await fireEvent.press(screen.getAllByRole("button", { name }).at(-1)!);
}
