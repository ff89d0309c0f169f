import type { Transmission } from "@/components/transmissions/descriptions";

export function createTransmission(overrides: Partial<Transmission> = {}): Transmission {
  return {
    id: "transmission-1",
    operation: "submission",
    status: "pending",
    attempt_count: 2,
    next_attempt_at: "2099-01-10T10:05:00Z",
    error_code: "unavailable",
    error_message: "",
    document_id: "document-1",
    document_label: "ΤΠ 142",
    document_type: "1.1",
    issue_date: "2027-01-10",
    counterparty_name: "Καφέ Ακρόπολη",
    ...overrides,
  };
}
