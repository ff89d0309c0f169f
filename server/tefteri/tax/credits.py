"""Partial credits. Each takes its share of what remains, so the credits of an original always sum to it."""

from decimal import Decimal
from fractions import Fraction

from tefteri.tax.rounding import round_half_away_from_zero
from tefteri.tax.totals import LineAmounts


def prorate_amount(*, remaining_cents: int, quantity: Decimal | int, remaining_quantity: Decimal | int) -> int:
    """Return the share of `remaining_cents` for `quantity` out of `remaining_quantity`.

    For a tax on the whole document, pass the credited net and the remaining net as the two quantities.
    """
    if not 0 <= quantity <= remaining_quantity:
        raise ValueError(f"quantity {quantity} is outside the range 0 to remaining_quantity {remaining_quantity}")
    if quantity == remaining_quantity:
        return remaining_cents
    return round_half_away_from_zero(remaining_cents * Fraction(quantity) / Fraction(remaining_quantity))


def prorate_line_amounts(
    *, remaining: LineAmounts, quantity: Decimal, remaining_quantity: Decimal, prices_include_vat: bool
) -> LineAmounts:
    def get_share(remaining_cents: int) -> int:
        return prorate_amount(remaining_cents=remaining_cents, quantity=quantity, remaining_quantity=remaining_quantity)

    vat_cents = get_share(remaining.vat_cents)
    net_cents = get_share(remaining.gross_cents) - vat_cents if prices_include_vat else get_share(remaining.net_cents)
    return LineAmounts(net_cents=net_cents, vat_cents=vat_cents)
