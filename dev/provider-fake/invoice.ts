/** The elements of an `invoice` that the stand-in reads. */
import { createHash } from "node:crypto";

import iconv from "iconv-lite";

import { assertRule } from "./xml";

export interface Party {
  vatNumber: string;
  country: string;
  branch: string;
  name?: string;
  address?: { street?: string; number?: string };
}

export interface Classification {
  classificationType?: string;
  classificationCategory: string;
  amount: string;
}

export interface Classified {
  incomeClassification?: Classification[];
  expensesClassification?: Classification[];
}

interface InvoiceLine extends Classified {
  itemCode?: string;
  itemDescr?: string;
  quantity?: string;
  measurementUnit?: string;
  otherMeasurementUnitTitle?: string;
  invoiceDetailType?: string;
  netValue: string;
  vatCategory: string;
  vatAmount: string;
  vatExemptionCategory?: string;
  otherTaxesAmount?: string;
}

export interface Invoice {
  uid?: string;
  transmissionFailure?: string;
  issuer: Party;
  counterpart?: Party;
  invoiceHeader: {
    series: string;
    aa: string;
    issueDate: string;
    invoiceType: string;
    currency?: string;
    correlatedInvoices?: string[];
    selfPricing?: string;
    dispatchDate?: string;
    movePurpose?: string;
    otherDeliveryNoteHeader?: object;
    isDeliveryNote?: string;
    otherMovePurposeTitle?: string;
    tableAA?: string;
    receivingNotePurpose?: string;
    nonObligatedRecipient?: string;
  };
  paymentMethods?: { paymentMethodDetails: { type: string; amount: string }[] };
  invoiceDetails: InvoiceLine[];
  taxesTotals?: { taxes: { taxType: string; taxCategory?: string; underlyingValue?: string; taxAmount: string }[] };
  invoiceSummary: Classified & {
    totalNetValue: string;
    totalVatAmount: string;
    totalWithheldAmount: string;
    totalFeesAmount: string;
    totalStampDutyAmount: string;
    totalOtherTaxesAmount: string;
    totalDeductionsAmount: string;
    totalGrossValue: string;
  };
}

export function parseCents(amount: string | undefined): number {
  const match = /^(\d+)(?:\.(\d{1,2}))?$/.exec(amount ?? "");
  assertRule(match, 101, `Amount ${amount} must be non-negative with at most two decimals`);
  return Number(`${match[1]}${(match[2] ?? "").padEnd(2, "0")}`);
}

export function sumCents(amounts: readonly string[]): number {
  return amounts.reduce((sum, amount) => sum + parseCents(amount), 0);
}

export function isDeliveryNote({ invoiceHeader }: Invoice): boolean {
  return invoiceHeader.invoiceType.startsWith("9.") || invoiceHeader.isDeliveryNote === "true";
}

export function calculateSha1(text: string): string {
  return createHash("sha1").update(iconv.encode(text, "iso-8859-7")).digest("hex").toUpperCase();
}

export function calculateUid({ issuer, invoiceHeader: header }: Invoice): string {
  return calculateSha1(
    [issuer.vatNumber, header.issueDate, issuer.branch, header.invoiceType, header.series, header.aa].join("-"),
  );
}
