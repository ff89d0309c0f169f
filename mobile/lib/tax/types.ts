/** The rows of the generated code tables. `server/tefteri/tax` documents each column. */

export type TaxKind = "withholding" | "fee" | "stamp" | "digital_fee" | "other" | "deduction";

export type PaymentMethod = "cash" | "card" | "credit" | "bank" | "cheque" | "iris";

export type DocumentGroup =
  | "sales_invoice"
  | "service_invoice"
  | "retail"
  | "credit"
  | "pre_sale"
  | "delivery_note"
  | "receiving_note"
  | "purchase"
  | "acquisition_title"
  | "special_income"
  | "self_supply"
  | "card_receipt";

export type StockEffect =
  "none" | "decrease" | "increase" | "increase_if_returned" | "decrease_if_returned" | "by_movement_purpose";

export interface DocumentType {
  code: string;
  name: string;
  title: string;
  titleEn: string;
  group: DocumentGroup;
  seriesCode: string;
  isTransmitted: boolean;
  isRecorded: boolean;
  side: "income" | "expense";
  counterparty: "optional" | "any" | "greek" | "eu" | "non_eu";
  sendsCounterparty: boolean;
  originalTypes: string[];
  requiresOriginal: boolean;
  inheritsFromOriginal: boolean;
  originalMarkElement: string | null;
  isCredit: boolean;
  creditType: string | null;
  isCancellableThroughProvider: boolean;
  hasValues: boolean;
  pricesIncludeVat: boolean;
  isOutsideVat: boolean;
  defaultExemptionCode: number | null;
  hasPayment: boolean;
  allowsOtherTaxes: boolean;
  isTaxOnly: boolean;
  hasSettlementLines: boolean;
  maxGrossCents: number | null;
  requiresTableNumber: boolean;
  sendsQuantity: boolean;
  allowsSelfBilling: boolean;
  allowsShipment: boolean;
  requiresShipment: boolean;
  requiresReceivingPurpose: boolean;
  balanceSign: number;
  salesSign: number;
  purchasesSign: number;
  stockEffect: StockEffect;
  classificationTable: string | null;
  defaultCategory: string | null;
  defaultE3Code: string | null;
}

export interface VatCategory {
  code: number;
  label: string;
  ratePercent: number;
  netBox: number | null;
  vatBox: number | null;
}

export interface OtherTaxCode {
  code: number;
  label: string;
  /** A decimal string. */
  ratePercent: string | null;
  unitAmountCents: number | null;
}

export interface MeasurementUnit {
  code: number;
  label: string;
  symbol: string;
  symbolEn: string;
}

export interface MovementPurpose {
  code: number;
  label: string;
  goodsMovement: "outbound" | "transfer" | "none";
}
