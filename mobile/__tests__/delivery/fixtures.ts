import type { Note } from "@/lib/api/notes";

export const DRIVER = { id: "driver-1", name: "Γιώργος Καραλής", role: "driver" } as const;

export function buildNote(number = 1, fields: Partial<Note> = {}): Note {
  return {
    id: `note-${number}`,
    document_type: "9.3",
    label: `ΔΑ ${number}`,
    status: "transmitted",
    delivery_status: "pending",
    issue_date: "2027-01-10",
    contact_id: "contact-1",
    recipient_name: "Καφέ Ακρόπολη",
    recipient_phone: "210 0000011",
    loading_address: { street: "Ερμού", number: "12", postal_code: "10563", city: "Αθήνα" },
    delivery_address: { street: "Αδριανού", number: "12", postal_code: "10555", city: "Αθήνα" },
    dispatch_date: "2027-01-10",
    dispatch_time: null,
    vehicle_number: "ΙΚΑ-1234",
    driver: DRIVER,
    mark: `40000000000000${number}`,
    qr_url: `https://example.test/qr/${number}`,
    movement_purpose: 1,
    receiving_purpose: null,
    purpose_title: "",
    transport_type: 2,
    carrier_tax_id: "",
    started_at: null,
    instructions: "",
    needs_review: false,
    lines: [
      { id: "line-1", product_code: "3050", description: "Καφές φίλτρου", quantity: "6.000", unit: 1, unit_name: "" },
    ],
    outcomes: [],
    events: [],
    ...fields,
  };
}
