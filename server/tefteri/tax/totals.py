"""Line amounts and document totals. `mobile/lib/tax/totals.ts` is its counterpart; both run `test/vectors`."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction

from tefteri.tax.other_taxes import OTHER_TAX_CODES, TaxKind
from tefteri.tax.rounding import calculate_percentage, round_half_away_from_zero
from tefteri.tax.vat import VAT_CATEGORIES


@dataclass(frozen=True, slots=True)
class LineAmounts:
    net_cents: int
    vat_cents: int

    @property
    def gross_cents(self) -> int:
        return self.net_cents + self.vat_cents


@dataclass(frozen=True, slots=True)
class Totals:
    net_cents: int
    vat_cents: int
    withheld_cents: int
    fees_cents: int
    stamp_duty_cents: int
    other_taxes_cents: int
    deductions_cents: int

    @property
    def gross_cents(self) -> int:
        added_cents = self.fees_cents + self.stamp_duty_cents + self.other_taxes_cents
        return self.net_cents + self.vat_cents + added_cents - self.withheld_cents - self.deductions_cents


def add_vat(net_cents: int, vat_category: int) -> int:
    return net_cents + calculate_percentage(net_cents, VAT_CATEGORIES[vat_category].rate_percent)


def remove_vat(gross_cents: int, vat_category: int) -> int:
    return round_half_away_from_zero(Fraction(100 * gross_cents, 100 + VAT_CATEGORIES[vat_category].rate_percent))


def calculate_line_value(*, quantity: Decimal, unit_price_cents: int) -> int:
    """Return the line's value in cents before its discount."""
    return round_half_away_from_zero(Fraction(quantity) * unit_price_cents)


def calculate_discount(*, quantity: Decimal, unit_price_cents: int, discount_percent: Decimal) -> int:
    value_cents = calculate_line_value(quantity=quantity, unit_price_cents=unit_price_cents)
    return calculate_percentage(value_cents, discount_percent)


def calculate_line_amounts(
    *, quantity: Decimal, unit_price_cents: int, discount_cents: int, vat_category: int, prices_include_vat: bool
) -> LineAmounts:
    """With `prices_include_vat`, the price and the discount are gross amounts and the net is derived from them."""
    value_cents = calculate_line_value(quantity=quantity, unit_price_cents=unit_price_cents) - discount_cents
    if prices_include_vat:
        net_cents = remove_vat(value_cents, vat_category)
        return LineAmounts(net_cents=net_cents, vat_cents=value_cents - net_cents)
    return LineAmounts(net_cents=value_cents, vat_cents=add_vat(value_cents, vat_category) - value_cents)


def calculate_other_tax(
    *, kind: TaxKind, code: int | None, base_cents: int, unit_count: int = 1, entered_cents: int | None = None
) -> int | None:
    """Return the tax in cents, or None if `code` needs `entered_cents` and there is none.

    A rate always wins over `entered_cents`. A unit amount is only a default, because the statutory accommodation
    fees change more often than AADE's table.
    """
    tax_code = OTHER_TAX_CODES[kind].get(code) if code is not None else None
    if tax_code is not None and tax_code.rate_percent is not None:
        return calculate_percentage(base_cents, tax_code.rate_percent)
    if tax_code is not None and tax_code.unit_amount_cents is not None and entered_cents is None:
        return tax_code.unit_amount_cents * unit_count
    return entered_cents


def calculate_totals(lines: Iterable[LineAmounts], other_taxes: Iterable[tuple[TaxKind, int]] = ()) -> Totals:
    """Sum `lines` and the `(kind, amount_cents)` pairs of `other_taxes`."""
    line_amounts = list(lines)
    cents_by_kind: Counter[TaxKind] = Counter()
    for kind, amount_cents in other_taxes:
        cents_by_kind[kind] += amount_cents
    return Totals(
        net_cents=sum(line.net_cents for line in line_amounts),
        vat_cents=sum(line.vat_cents for line in line_amounts),
        withheld_cents=cents_by_kind[TaxKind.WITHHOLDING],
        fees_cents=cents_by_kind[TaxKind.FEE],
        stamp_duty_cents=cents_by_kind[TaxKind.STAMP] + cents_by_kind[TaxKind.DIGITAL_FEE],
        other_taxes_cents=cents_by_kind[TaxKind.OTHER],
        deductions_cents=cents_by_kind[TaxKind.DEDUCTION],
    )
