import type { Schemas } from "@/lib/api/types";

type DerivedDocumentField =
  | "actions"
  | "cancellation_method"
  | "is_cancellation_pending"
  | "supplementary_type"
  | "settlement"
  | "transmission"
  | "linked_documents"
  | "history";

export type TrialDocument = Omit<Schemas["Document"], DerivedDocumentField> & {
  /** The goods that it took back, each with the line that first moved them. */
  returns?: { goodsLineId: string; quantity: string }[];
};
export type TrialLine = Schemas["DocumentLine"];
export type TrialEntry = Omit<Schemas["LedgerEntry"], "contact_name" | "status"> & { contact_id: string };
export type TrialPayment = Omit<Schemas["Payment"], "contact_name"> & { contact_id: string };

interface TrialAllocation {
  id: string;
  entryIds: [string, string];
  amountCents: number;
}

export type TrialBankAccount = Omit<Schemas["BankAccount"], "balance_cents" | "last_movement_date" | "pending_count">;

export interface TrialBankMovement extends Pick<
  Schemas["BankMovement"],
  "id" | "account_id" | "date" | "amount_cents" | "description"
> {
  /** The payment that the movement is matched to. */
  paymentId: string | null;
  /** The open entry that the sample proposes for it. */
  suggestedEntryId: string | null;
}

/** The trial's documents, ledger and banks. Each list is in order of creation. */
export interface Books {
  documents: TrialDocument[];
  series: Schemas["Series"][];
  entries: TrialEntry[];
  payments: TrialPayment[];
  allocations: TrialAllocation[];
  bankAccounts: TrialBankAccount[];
  bankMovements: TrialBankMovement[];
}

export function createEmptyBooks(): Books {
  return { documents: [], series: [], entries: [], payments: [], allocations: [], bankAccounts: [], bankMovements: [] };
}

export function sortNewestFirst<Row extends Pick<TrialDocument, "issue_date" | "listed_at">>(
  rows: readonly Row[],
): Row[] {
  const getKey = (row: Row) => row.issue_date + row.listed_at;
  return [...rows]
    .reverse()
    .sort((first, second) => Number(getKey(first) < getKey(second)) - Number(getKey(first) > getKey(second)));
}
