"""Numbers and dates as Greek readers expect them in PDFs and email."""

import datetime
from decimal import Decimal

_GREEK_SEPARATORS = str.maketrans({",": ".", ".": ",", "-": "−"})


def format_amount(amount_cents: int) -> str:
    """Return 123456 as "1.234,56"."""
    return f"{Decimal(amount_cents).scaleb(-2):,.2f}".translate(_GREEK_SEPARATORS)


def format_money(amount_cents: int) -> str:
    return f"{format_amount(amount_cents)} €"


def format_decimal(value: Decimal) -> str:
    """Return a quantity or a rate without trailing zeros, such as "1.200,5"."""
    return f"{value.normalize():,f}".translate(_GREEK_SEPARATORS)


def format_date(date: datetime.date) -> str:
    return f"{date:%d/%m/%Y}"


def join_details(*parts: str, separator: str = " · ") -> str:
    """Join the parts that are not empty."""
    return separator.join(part for part in parts if part)


def format_address(street: str, number: str, postal_code: str, city: str) -> str:
    return join_details(f"{street} {number}".strip(), f"{postal_code} {city}".strip(), separator=", ")
