"""Parses one cell. Dates are day-first, as in Greece. A number's decimal mark is never guessed."""

import re
import unicodedata
from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from django.db import models

from tefteri.core.limits import MAX_AMOUNT_CENTS, MAX_QUANTITY
from tefteri.core.tables.columns import Cell, Column, ValueType, normalize_label

Value = str | int | Decimal | bool | date

NUMERIC_VALUE_TYPES = {ValueType.AMOUNT, ValueType.QUANTITY, ValueType.INTEGER, ValueType.PERCENT}
SPREADSHEET_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#Δ/Υ", "#ΑΝΑΦ!", "#ΤΙΜΗ!", "#ΟΝΟΜΑ?"}
BOOLEAN_LABELS = {
    **dict.fromkeys(map(normalize_label, ["ναι", "nai", "yes", "y", "true", "αληθές", "1", "x"]), True),
    **dict.fromkeys(map(normalize_label, ["όχι", "ο", "no", "false", "ψευδές", "0"]), False),
}


class DecimalMark(models.TextChoices):
    COMMA = "comma"
    DOT = "dot"


class CellValueError(Exception):
    """A cell has no valid value. `code` is stable, and the app maps it to Greek text."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


_units_and_group_separators = re.compile(r"€|eur\b|ευρώ|ευρω|%|[\s'’]", re.IGNORECASE)
_number_patterns = {
    DecimalMark.COMMA: re.compile(r"(?=.*[0-9])([0-9]*|[1-9][0-9]{0,2}(\.[0-9]{3})+)(,[0-9]*)?"),
    DecimalMark.DOT: re.compile(r"(?=.*[0-9])([0-9]*|[1-9][0-9]{0,2}(,[0-9]{3})+)(\.[0-9]*)?"),
}
_scientific_notation = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)
_formatted_integer = re.compile(r"(?P<integer>[1-9][0-9]{0,2}([ .,][0-9]{3})+|[0-9]+)([.,]00?)?")
_day_first_date = re.compile(r"(?P<day>\d{1,2})[/.-](?P<month>\d{1,2})[/.-](?P<year>\d{4}|\d{2})([ T,].*)?")
_year_first_date = re.compile(r"(?P<year>\d{4})[/.-]?(?P<month>\d{1,2})[/.-]?(?P<day>\d{1,2})([ T].*)?")


def format_cell(cell: Cell) -> str:
    """Return the cell as a Greek spreadsheet shows it."""
    if isinstance(cell, bool):
        return "Ναι" if cell else "Όχι"
    if isinstance(cell, Decimal):
        return f"{cell.normalize():f}".replace(".", ",")
    if isinstance(cell, date):
        return f"{cell:%d/%m/%Y}"
    return cell


def detect_decimal_mark(cells: Iterable[Cell]) -> DecimalMark | None:
    """Return the decimal mark that the cells prove, or None if they prove neither or both."""
    proven_marks: set[DecimalMark] = set()
    for text in {cell for cell in cells if isinstance(cell, str)}:
        readings = _read_number(text)
        if len(readings) == 1:
            proven_marks.update(readings)
    return proven_marks.pop() if len(proven_marks) == 1 else None


def parse_cell(cell: Cell, column: Column, decimal_mark: DecimalMark | None) -> Value | None:
    """Return the cell's value as `column.value_type`, or None if it is blank. Raises `CellValueError`."""
    if cell == "" or (cell in ("-", "–", "—") and not column.is_required):
        return None
    if cell in SPREADSHEET_ERRORS:
        raise CellValueError("spreadsheet_error")
    match column.value_type:
        case ValueType.TEXT | ValueType.CODE | ValueType.DIGITS:
            return _parse_text(format_cell(cell), column)
        case ValueType.AMOUNT:
            return int(_check_number(_parse_number(cell, decimal_mark) * 100, 0, MAX_AMOUNT_CENTS))
        case ValueType.QUANTITY | ValueType.PERCENT:
            return _check_number(_parse_number(cell, decimal_mark), 3, MAX_QUANTITY)
        case ValueType.INTEGER:
            return int(_check_number(_parse_number(cell, decimal_mark), 0, MAX_QUANTITY))
        case ValueType.BOOLEAN:
            return _parse_boolean(format_cell(cell))
        case ValueType.DATE:
            return _parse_date(format_cell(cell))


def _parse_text(text: str, column: Column) -> str:
    if len(text) > column.max_length:
        raise CellValueError("too_long")
    if column.value_type is not ValueType.TEXT and _scientific_notation.fullmatch(text):
        raise CellValueError("scientific_notation")
    if column.value_type is ValueType.DIGITS and (match := _formatted_integer.fullmatch(text)):
        return re.sub(r"\D", "", match["integer"])
    return unicodedata.normalize("NFC", text)


def _read_number(text: str) -> dict[DecimalMark, Decimal]:
    """Return the value of `text` under each decimal mark that can read it."""
    digits = _units_and_group_separators.sub("", text).replace("−", "-").replace("–", "-")
    sign = ""
    if digits.startswith("(") and digits.endswith(")"):
        sign, digits = "-", digits[1:-1]
    elif digits.endswith("-"):
        sign, digits = "-", digits[:-1]
    elif digits.startswith(("-", "+")):
        sign, digits = digits[0], digits[1:]
    readings = {}
    if _number_patterns[DecimalMark.COMMA].fullmatch(digits):
        readings[DecimalMark.COMMA] = Decimal(sign + digits.replace(".", "").replace(",", "."))
    if _number_patterns[DecimalMark.DOT].fullmatch(digits):
        readings[DecimalMark.DOT] = Decimal(sign + digits.replace(",", ""))
    return readings


def _parse_number(cell: Cell, decimal_mark: DecimalMark | None) -> Decimal:
    if isinstance(cell, Decimal) and cell.is_finite():
        return cell
    readings = _read_number(cell) if isinstance(cell, str) else {}
    if not readings:
        is_shortened = _scientific_notation.fullmatch(format_cell(cell))
        raise CellValueError("scientific_notation" if is_shortened else "invalid_number")
    if len(set(readings.values())) == 1:
        return next(iter(readings.values()))
    if decimal_mark is None:
        raise CellValueError("ambiguous_number")
    return readings[decimal_mark]


def _check_number(number: Decimal, decimal_places: int, maximum: Decimal | int) -> Decimal:
    if abs(number) > maximum:
        raise CellValueError("number_too_large")
    rounded_number = round(number, decimal_places)
    # The tolerance absorbs the binary noise of a spreadsheet formula, such as 12.399999999999.
    if abs(number - rounded_number) > Decimal("0.000001"):
        raise CellValueError("too_many_decimals")
    return rounded_number


def _parse_boolean(text: str) -> bool:
    label = normalize_label(text)
    if label not in BOOLEAN_LABELS:
        raise CellValueError("invalid_boolean")
    return BOOLEAN_LABELS[label]


def _parse_date(text: str) -> date:
    match = _day_first_date.fullmatch(text) or _year_first_date.fullmatch(text)
    if match is None:
        raise CellValueError("invalid_date")
    year = int(match["year"]) + (2000 if len(match["year"]) == 2 else 0)
    try:
        return date(year, int(match["month"]), int(match["day"]))
    except ValueError as error:
        raise CellValueError("invalid_date") from error
