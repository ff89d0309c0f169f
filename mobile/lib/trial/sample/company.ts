import type { Schemas } from "@/lib/api/types";

import { TRIAL_COMPANY_ID, TRIAL_USER_ID } from "../identity";

export const TRIAL_COMPANY_NAME = "Παντοπωλείο Ελιά";

export const VISITOR: Schemas["Member"] = {
  id: TRIAL_USER_ID,
  user_id: TRIAL_USER_ID,
  email: "visitor@example.com",
  display_name: "Επισκέπτης",
  role: "admin",
  is_owner: true,
};

function createMember(index: number, name: string, role: Schemas["Role"]): Schemas["Member"] {
  const id = `00000000-0000-4000-9000-00000000001${index}`;
  return { id, user_id: id, email: `${role}@example.com`, display_name: name, role, is_owner: false };
}

export const SAMPLE_MEMBERS = [
  VISITOR,
  createMember(1, "Μαρία Βασιλείου", "cashier"),
  createMember(2, "Γιώργος Καραλής", "driver"),
  createMember(3, "Κατερίνα Λάμπρου", "accountant"),
];

export function createTrialCompany(): Schemas["Company"] {
  return {
    id: TRIAL_COMPANY_ID,
    tax_id: "700000011",
    name: TRIAL_COMPANY_NAME,
    tax_office: "ΚΕΦΟΔΕ Αττικής",
    address: { street: "Ερμού", number: "12", postal_code: "10563", city: "Αθήνα" },
    activity: "Εμπόριο τροφίμων και ποτών",
    registry_number: "",
    phone: "210 0000000",
    email: "info@example.com",
    logo_version: null,
    vat_regime: "normal",
    vat_period: "quarterly",
    allow_negative_stock: false,
    lock_date: null,
    plan: "basic",
    provider_status: "unset",
    role: "admin",
    is_owner: true,
  };
}
