import {
  calculateDiscount,
  calculateLineAmounts,
  calculateOtherTax,
  calculateTotals,
  getDefaultClassification,
  getDefaultVat,
  isValidTaxId,
  normalizeTaxId,
  prorateLineAmounts,
  resolveDocumentType,
  subtractQuantities,
  type TaxKind,
} from "@/lib/tax";

import credits from "../../../test/vectors/credits.json";
import discounts from "../../../test/vectors/discounts.json";
import lineDefaults from "../../../test/vectors/line_defaults.json";
import lines from "../../../test/vectors/lines.json";
import otherTaxes from "../../../test/vectors/other_taxes.json";
import taxIds from "../../../test/vectors/tax_ids.json";
import totals from "../../../test/vectors/totals.json";

function getAmounts(row: { net_cents: number; vat_cents: number }) {
  return { netCents: row.net_cents, vatCents: row.vat_cents };
}

test.each(lines)("line amounts: $name", (vector) => {
  const amounts = calculateLineAmounts({
    quantity: vector.quantity,
    unitPriceCents: vector.unit_price_cents,
    discountCents: vector.discount_cents,
    vatCategory: vector.vat_category,
    pricesIncludeVat: vector.prices_include_vat,
  });

  expect(amounts).toMatchObject(getAmounts(vector));
});

test.each(discounts)("percentage discount: $name", (vector) => {
  const discountCents = calculateDiscount({
    quantity: vector.quantity,
    unitPriceCents: vector.unit_price_cents,
    discountPercent: vector.discount_percent,
  });

  expect(discountCents).toBe(vector.discount_cents);
});

test.each(otherTaxes)("other tax: $name", (vector) => {
  const amountCents = calculateOtherTax({
    kind: vector.kind as TaxKind,
    code: vector.code,
    baseCents: vector.base_cents,
    unitCount: vector.unit_count,
    enteredCents: vector.entered_cents,
  });

  expect(amountCents).toBe(vector.amount_cents);
});

test.each(totals)("totals: $name", (vector) => {
  const taxes = vector.other_taxes.map((tax) => ({ kind: tax.kind as TaxKind, amountCents: tax.amount_cents }));

  expect(calculateTotals(vector.lines.map(getAmounts), taxes)).toMatchObject({
    ...getAmounts(vector),
    stampDutyCents: vector.stamp_duty_cents,
    grossCents: vector.gross_cents,
  });
});

test.each(credits)("successive credits: $name", (vector) => {
  let remaining = getAmounts(vector);
  let remainingQuantity = vector.quantity;

  for (const credit of vector.credits) {
    const { quantity } = credit;
    const pricesIncludeVat = vector.prices_include_vat;
    const amounts = prorateLineAmounts({ remaining, quantity, remainingQuantity, pricesIncludeVat });
    expect(amounts).toMatchObject(getAmounts(credit));
    remaining = { netCents: remaining.netCents - amounts.netCents, vatCents: remaining.vatCents - amounts.vatCents };
    remainingQuantity = subtractQuantities(remainingQuantity, quantity);
  }
});

test.each(taxIds)("tax ID $input of $country", (vector) => {
  const taxId = normalizeTaxId(vector.input, vector.country);

  expect([taxId, isValidTaxId(taxId, vector.country)]).toEqual([vector.normalized, vector.is_valid]);
});

describe.each(lineDefaults)("line defaults: $name", (vector) => {
  const documentType = resolveDocumentType(vector.document_type, {
    isSelfBilled: vector.is_self_billed,
    originalCode: vector.original_type,
  });

  test("classification", () => {
    expect(getDefaultClassification(documentType, vector.preferred_category)).toEqual(
      vector.category && { category: vector.category, e3Code: vector.e3_code },
    );
  });

  test("VAT", () => {
    expect(getDefaultVat(documentType, { isCompanyExempt: vector.is_company_exempt })).toEqual({
      vatCategory: vector.vat_category,
      exemptionCode: vector.exemption_code,
    });
  });
});
