from decimal import Decimal
from fractions import Fraction


def round_half_away_from_zero(value: int | Decimal | Fraction) -> int:
    """Round to an integer. The arithmetic is exact, so the decimal context does not affect the result."""
    numerator, denominator = value.as_integer_ratio()
    magnitude = (2 * abs(numerator) + denominator) // (2 * denominator)
    return -magnitude if numerator < 0 else magnitude


def calculate_percentage(amount_cents: int, percent: int | Decimal) -> int:
    """Return `percent` per cent of `amount_cents`, rounded to a cent."""
    return round_half_away_from_zero(amount_cents * Fraction(percent) / 100)
