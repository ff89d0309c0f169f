/** AADE's rules on what each document type must and must not carry. */
import { type Invoice, isDeliveryNote, type Party } from "./invoice";
import { assertRule } from "./xml";

function createSet(codes: string): Set<string> {
  return new Set(codes.split(" "));
}

const ISSUED_TYPES = createSet(
  "1.1 1.2 1.3 1.4 1.5 1.6 2.1 2.2 2.3 2.4 3.1 3.2 5.1 5.2 6.1 6.2 7.1 8.1 8.2 8.4 8.5 8.6 9.1 9.2 9.3 10.1 10.2 11.1 11.2 11.3 11.4 11.5",
);
const WITHOUT_COUNTERPART = createSet("8.6 11.1 11.2 11.3 11.4 11.5");
const OPTIONAL_COUNTERPART = createSet("6.1 6.2 8.2 8.4 8.5 9.2");
const GREEK_COUNTERPART = createSet("1.1 2.1 3.2");
const EU_COUNTERPART = createSet("1.2 2.2");
const NON_EU_COUNTERPART = createSet("1.3 2.3");
const CORRELATED = createSet("1.6 2.4 5.1 9.1 10.1");
const NEVER_CORRELATED = createSet("5.2 11.1 11.2 11.3 11.4 11.5");
const WITHOUT_VALUES = createSet("9.1 9.2 9.3 10.1 10.2");
const OUTSIDE_VAT = createSet("3.1 3.2 8.1 8.2 8.4 8.5 9.1 9.2 9.3 10.1 10.2");
const WITHOUT_QUANTITY = createSet("2.1 2.2 2.3 2.4 7.1 8.1 8.2 8.4 8.5 11.2");
const SELF_BILLED = createSet("1.1 1.4 1.5 1.6 2.1 2.4 5.1 5.2");
const OTHER_EU_COUNTRIES = createSet("AT BE BG CY CZ DE DK EE ES FI FR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK");

export function checkTypeRules(invoice: Invoice, today: string): void {
  const type = invoice.invoiceHeader.invoiceType;
  assertRule(ISSUED_TYPES.has(type), 223, `invoiceType ${type} cannot be issued through a provider`);
  const movesGoods = isDeliveryNote(invoice) || WITHOUT_VALUES.has(type);
  checkHeader(invoice, today);
  checkParty(invoice.issuer, { role: "issuer", movesGoods });
  checkCounterpart(invoice, movesGoods);
  checkLines(invoice, movesGoods);
  if (isDeliveryNote(invoice)) {
    checkShipment(invoice);
  }
}

function checkPresence(name: string, value: unknown, { isRequired = false, isForbidden = false }): void {
  assertRule(!isRequired || value, 204, `${name} is mandatory for this invoice type`);
  assertRule(!isForbidden || !value, 205, `${name} is forbidden for this invoice type`);
}

function checkHeader(
  { invoiceHeader: header, transmissionFailure, paymentMethods, uid }: Invoice,
  today: string,
): void {
  const type = header.invoiceType;
  assertRule(!uid, 273, "uid is not allowed");
  assertRule(/^\d+$/.test(header.aa), 212, "aa must be an unsigned integer");
  assertRule(header.issueDate <= today, 260, "issueDate is in the future");
  assertRule(header.issueDate === today || transmissionFailure, 238, "issueDate must be the current date");
  assertRule(![header.selfPricing, header.isDeliveryNote].includes("false"), 214, "Omit a flag that is false");
  const hasValues = !WITHOUT_VALUES.has(type);
  const hasPayments = hasValues && type !== "8.6";
  checkPresence("currency", header.currency, { isRequired: hasValues, isForbidden: !hasValues });
  checkPresence("paymentMethods", paymentMethods, { isRequired: hasPayments, isForbidden: !hasPayments });
  checkPresence("correlatedInvoices", header.correlatedInvoices, {
    isRequired: CORRELATED.has(type),
    isForbidden: NEVER_CORRELATED.has(type),
  });
  checkPresence("selfPricing", header.selfPricing, { isForbidden: !SELF_BILLED.has(type) });
  checkPresence("isDeliveryNote", header.isDeliveryNote, { isForbidden: !hasValues });
  checkPresence("tableAA", header.tableAA, { isRequired: type === "8.6" });
  checkPresence("receivingNotePurpose", header.receivingNotePurpose, { isRequired: type.startsWith("10.") });
}

function hasValidCheckDigit(taxId: string): boolean {
  const weightedSum = [256, 128, 64, 32, 16, 8, 4, 2].reduce(
    (sum, weight, index) => sum + weight * Number(taxId[index]),
    0,
  );
  return /^\d{9}$/.test(taxId) && (weightedSum % 11) % 10 === Number(taxId[8]);
}

function checkParty(party: Party, { role, movesGoods }: { role: "issuer" | "counterpart"; movesGoods: boolean }): void {
  const isGreek = party.country === "GR";
  assertRule(!isGreek || hasValidCheckDigit(party.vatNumber), 202, `The ${role}'s vatNumber is invalid`);
  if (movesGoods || !isGreek) {
    checkPresence(`${role} name`, party.name, { isRequired: true });
    checkPresence(`${role} address`, party.address?.number, { isRequired: true });
  } else {
    assertRule(!party.name, role === "issuer" ? 219 : 220, `A Greek ${role} must not carry a name`);
  }
}

function checkCounterpart({ issuer, counterpart, invoiceHeader: header }: Invoice, movesGoods: boolean): void {
  const type = header.invoiceType;
  const isRetail = WITHOUT_COUNTERPART.has(type) && !movesGoods;
  checkPresence("counterpart", counterpart, {
    isRequired: !isRetail && !OPTIONAL_COUNTERPART.has(type),
    isForbidden: isRetail,
  });
  if (!counterpart) {
    return;
  }
  checkParty(counterpart, { role: "counterpart", movesGoods });
  const { country } = counterpart;
  assertRule(!GREEK_COUNTERPART.has(type) || country === "GR", 242, "The counterpart must be in Greece");
  assertRule(!EU_COUNTERPART.has(type) || OTHER_EU_COUNTRIES.has(country), 243, "The counterpart must be in the EU");
  const isOutsideEu = country !== "GR" && !OTHER_EU_COUNTRIES.has(country);
  assertRule(!NON_EU_COUNTERPART.has(type) || isOutsideEu, 244, "The counterpart must be outside the EU");
  const isSameParty = counterpart.vatNumber === issuer.vatNumber;
  if (header.movePurpose === "8") {
    assertRule(isSameParty, 286, "Issuer and counterpart must be the same with movePurpose 8");
  } else {
    assertRule(!isSameParty || header.movePurpose === "19", 235, "Issuer and counterpart must differ");
  }
}

function checkLines({ invoiceDetails: lines, invoiceHeader, invoiceSummary }: Invoice, movesGoods: boolean): void {
  const type = invoiceHeader.invoiceType;
  const isItemized = movesGoods || type === "8.6";
  // A credit of an acquisition title is outside VAT like its original.
  const mayBeOutsideVat = OUTSIDE_VAT.has(type) || (type === "5.1" && invoiceSummary.expensesClassification);
  for (const line of lines) {
    assertRule(!OUTSIDE_VAT.has(type) || line.vatCategory === "8", 215, "vatCategory must be 8 for this invoice type");
    assertRule(mayBeOutsideVat || line.vatCategory !== "8", 216, "vatCategory 8 is forbidden for this invoice type");
    assertRule(!(WITHOUT_VALUES.has(type) || type === "8.2") || Number(line.netValue) === 0, 213, "netValue must be 0");
    checkPresence("quantity", line.quantity, { isRequired: isItemized, isForbidden: WITHOUT_QUANTITY.has(type) });
    checkPresence("itemDescr", line.itemDescr, { isRequired: isItemized, isForbidden: !isItemized });
    checkPresence("itemCode", line.itemCode, { isForbidden: !movesGoods });
    checkPresence("otherMeasurementUnitTitle", line.otherMeasurementUnitTitle, {
      isRequired: line.measurementUnit === "7",
    });
    checkPresence("otherTaxesAmount", line.otherTaxesAmount, { isRequired: type === "8.2" });
  }
  const detailTypes = new Set(lines.map((line) => line.invoiceDetailType));
  assertRule(type !== "1.5" || (detailTypes.has("1") && detailTypes.has("2")), 246, "Type 1.5 needs both detail types");
}

function checkShipment({ invoiceHeader: header }: Invoice): void {
  checkPresence("movePurpose", header.movePurpose, { isRequired: true });
  checkPresence("otherDeliveryNoteHeader", header.otherDeliveryNoteHeader, { isRequired: true });
  checkPresence("otherMovePurposeTitle", header.otherMovePurposeTitle, { isRequired: header.movePurpose === "19" });
  assertRule(!header.dispatchDate || header.dispatchDate >= header.issueDate, 280, "dispatchDate is in the past");
}
