/** AADE's rules on amounts and classifications. They share no code or table with the server, so they can disagree. */
import { type Classification, type Classified, type Invoice, parseCents, sumCents } from "./invoice";
import { assertRule } from "./xml";

const VAT_RATES: Record<string, number> = { 1: 24, 2: 13, 3: 6, 4: 17, 5: 9, 6: 4, 7: 0, 8: 0, 9: 3, 10: 4 };
const VAT_TOLERANCE_CENTS = 2;
const DEDUCTION_TAX_TYPE = "5";

export function checkAmounts(invoice: Invoice): void {
  checkLineVat(invoice);
  checkOtherTaxes(invoice);
  checkTotals(invoice);
  checkClassifications(invoice);
}

function checkLineVat({ invoiceHeader, invoiceDetails: lines }: Invoice): void {
  // The last credit of a line takes whatever VAT the earlier ones left.
  const isCredit = ["5.1", "5.2", "11.4"].includes(invoiceHeader.invoiceType);
  for (const line of lines) {
    const rate = VAT_RATES[line.vatCategory];
    assertRule(rate !== undefined, 101, `vatCategory ${line.vatCategory} is unknown`);
    assertRule(rate > 0 || parseCents(line.vatAmount) === 0, 218, "vatAmount must be 0 in this VAT category");
    const deviation = Math.abs(parseCents(line.vatAmount) - (parseCents(line.netValue) * rate) / 100);
    assertRule(isCredit || deviation <= VAT_TOLERANCE_CENTS, 229, "vatAmount does not match the rate of vatCategory");
    if (line.vatCategory === "7") {
      assertRule(line.vatExemptionCategory, 217, "vatExemptionCategory is mandatory with vatCategory 7");
    } else {
      assertRule(!line.vatExemptionCategory, 271, "vatExemptionCategory is allowed only with vatCategory 7");
    }
  }
}

function checkOtherTaxes({ invoiceDetails: lines, taxesTotals, invoiceSummary }: Invoice): void {
  const hasLineTaxes = lines.some((line) => line.otherTaxesAmount);
  assertRule(!(hasLineTaxes && taxesTotals), 224, "Taxes go on the lines or in taxesTotals, not both");
  const netCents = parseCents(invoiceSummary.totalNetValue);
  for (const tax of taxesTotals?.taxes ?? []) {
    const baseCents = tax.underlyingValue ? parseCents(tax.underlyingValue) : netCents;
    assertRule(tax.taxCategory || tax.taxType === DEDUCTION_TAX_TYPE, 227, "taxAmount needs its taxCategory");
    assertRule(baseCents <= netCents, 237, "underlyingValue exceeds totalNetValue");
    assertRule(parseCents(tax.taxAmount) <= netCents, 239, "taxAmount exceeds totalNetValue");
    assertRule(parseCents(tax.taxAmount) <= baseCents, 240, "taxAmount exceeds underlyingValue");
  }
}

function checkTotals({ invoiceDetails: lines, taxesTotals, invoiceSummary: summary, paymentMethods }: Invoice): void {
  const sumTaxType = (taxType: string) =>
    sumCents((taxesTotals?.taxes ?? []).filter((tax) => tax.taxType === taxType).map((tax) => tax.taxAmount));
  const expectedTotals = [
    ["totalNetValue", 207, sumCents(lines.map((line) => line.netValue))],
    ["totalVatAmount", 209, sumCents(lines.map((line) => line.vatAmount))],
    ["totalWithheldAmount", 210, sumTaxType("1")],
    ["totalFeesAmount", 226, sumTaxType("2")],
    ["totalOtherTaxesAmount", 226, sumTaxType("3") + sumCents(lines.map((line) => line.otherTaxesAmount ?? "0"))],
    ["totalStampDutyAmount", 226, sumTaxType("4")],
    ["totalDeductionsAmount", 226, sumTaxType("5")],
  ] as const;
  for (const [name, code, expectedCents] of expectedTotals) {
    assertRule(parseCents(summary[name]) === expectedCents, code, `${name} differs from the sum of its parts`);
  }
  const subtractedCents = sumTaxType("1") + sumTaxType("5");
  const grossCents = expectedTotals.reduce((sum, [, , cents]) => sum + cents, 0) - 2 * subtractedCents;
  assertRule(parseCents(summary.totalGrossValue) === grossCents, 203, "totalGrossValue differs from net plus taxes");
  if (paymentMethods) {
    const paidCents = sumCents(paymentMethods.paymentMethodDetails.map((payment) => payment.amount));
    assertRule(paidCents === grossCents, 407, "The payments do not sum to totalGrossValue");
  }
}

function listClassifications(owner: Classified): Classification[] {
  return [...(owner.incomeClassification ?? []), ...(owner.expensesClassification ?? [])];
}

function getPair(classification: Classification): string {
  return `${classification.classificationCategory} ${classification.classificationType ?? ""}`.trim();
}

function checkClassifications({ invoiceHeader, invoiceDetails: lines, invoiceSummary: summary }: Invoice): void {
  const classifiedLines = lines.filter((line) => listClassifications(line).length > 0);
  assertRule([0, lines.length].includes(classifiedLines.length), 304, "Classify every line or none");
  for (const line of classifiedLines) {
    const classifiedCents = sumCents(listClassifications(line).map(({ amount }) => amount));
    assertRule(classifiedCents === parseCents(line.netValue), 306, "A line's classifications must sum to its netValue");
  }
  const lineClassifications = lines.flatMap(listClassifications);
  for (const pair of new Set([...lineClassifications, ...listClassifications(summary)].map(getPair))) {
    const listAmounts = (items: Classification[]) =>
      items.filter((item) => getPair(item) === pair).map(({ amount }) => amount);
    const summaryAmounts = listAmounts(listClassifications(summary));
    assertRule(summaryAmounts.length === 1, 311, `The summary must list ${pair} once`);
    assertRule(sumCents(summaryAmounts) === sumCents(listAmounts(lineClassifications)), 312, `Wrong sum for ${pair}`);
  }
  const hasBothSides = summary.incomeClassification && summary.expensesClassification;
  assertRule(!hasBothSides || invoiceHeader.invoiceType === "1.5", 314, "Classify income or expenses, not both");
}
