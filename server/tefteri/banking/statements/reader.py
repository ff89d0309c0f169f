"""Turns a statement file into movements."""

import datetime
from dataclasses import dataclass, replace

from tefteri.banking.services.movements import is_plausible_date
from tefteri.banking.statements.layouts import STATEMENT_COLUMNS
from tefteri.core.tables.columns import normalize_label
from tefteri.core.tables.reader import ParsedRow, Table, TableOptions, read_table
from tefteri.core.tables.values import format_cell
from tefteri.core.time import get_today

AMOUNT_KEYS = {"amount", "debit", "credit"}
DIRECTION_SIGNS = {
    **dict.fromkeys(map(normalize_label, ["Χ", "Χρ", "Χρέωση", "D", "DR", "Debit"]), -1),
    **dict.fromkeys(map(normalize_label, ["Π", "Πι", "Πίστωση", "C", "CR", "Credit"]), 1),
    "-": -1,
    "+": 1,
}
EURO_LABELS = set(map(normalize_label, ["EUR", "Euro", "Ευρώ", "€"]))
SUMMARY_WORDS = tuple(map(normalize_label, ["Υπόλοιπο", "Σύνολ", "Balance", "Total"]))


@dataclass(frozen=True, kw_only=True)
class StatementMovement:
    date: datetime.date
    amount_cents: int
    description: str
    counterparty_name: str
    reference: str
    # The account's balance after the movement, where the file states it.
    balance_cents: int | None


@dataclass(frozen=True)
class BankStatement:
    table: Table
    # The valid rows, oldest first.
    movements: list[StatementMovement]


def read_statement(content: bytes, options: TableOptions | None = None) -> BankStatement:
    """Read the file. An invalid row is recorded in `table.errors`; footers and rows of zero are dropped."""
    table = read_table(content, STATEMENT_COLUMNS, options)
    if not table.mapping.keys() & AMOUNT_KEYS:
        table.columns = [
            replace(column, is_required=column.is_required or column.key == "amount") for column in table.columns
        ]
    if table.missing_column_keys:
        return BankStatement(table, [])

    table.rows = [row for row in table.rows if not _is_informational(table, row)]
    today = get_today()
    movements = [movement for row in table.rows if (movement := _convert_row(table, row, today))]
    return BankStatement(table, sorted(_order_oldest_first(movements), key=lambda movement: movement.date))


def _is_informational(table: Table, row: ParsedRow) -> bool:
    """Recognize a footer, a balance carried forward, or a row of zero. A movement with a bad cell is none of them."""
    has_amount_error = any(error.column_key in AMOUNT_KEYS for error in row.errors)
    has_amount = any(row.values.get(key) for key in AMOUNT_KEYS)
    if "date" in row.values:
        is_zero = bool(row.values.keys() & AMOUNT_KEYS)
        return not has_amount and not has_amount_error and (is_zero or _has_summary_word(row))
    date_text = format_cell(row.source.get_cell(table.mapping["date"]))
    return not date_text[:1].isdigit() and (not has_amount or _has_summary_word(row))


def _has_summary_word(row: ParsedRow) -> bool:
    text = normalize_label(" ".join(map(format_cell, row.source.cells)))
    return any(word in text for word in SUMMARY_WORDS)


def _convert_row(table: Table, row: ParsedRow, today: datetime.date) -> StatementMovement | None:
    # The balance only serves a cross-check, so an unreadable one does not block the import.
    row.errors = [error for error in row.errors if error.column_key != "balance"]
    if row.errors:
        return None
    values = row.values
    amount_cents = _get_signed_amount(table, row)
    if not is_plausible_date(values["date"], today=today):
        table.add_error(row, "date", "bank_date_out_of_range")
    if normalize_label(values.get("currency", "€")) not in EURO_LABELS:
        table.add_error(row, "currency", "foreign_currency")
    if row.errors:
        return None
    return StatementMovement(
        date=values["date"],
        amount_cents=amount_cents,
        description=values.get("description", ""),
        counterparty_name=values.get("counterparty", ""),
        reference=values.get("reference", ""),
        balance_cents=values.get("balance"),
    )


def _get_signed_amount(table: Table, row: ParsedRow) -> int:
    """Return the row's amount, positive for money in. On an invalid row, record the error and return zero."""
    debit_cents, credit_cents = abs(row.values.get("debit", 0)), abs(row.values.get("credit", 0))
    if debit_cents and credit_cents:
        table.add_error(row, "credit", "debit_and_credit")
        return 0
    if debit_cents or credit_cents:
        return int(credit_cents - debit_cents)
    amount_cents: int = row.values.get("amount", 0)
    if not amount_cents:
        table.add_error(row, min(table.mapping.keys() & AMOUNT_KEYS), "required")
    if not amount_cents or "direction" not in table.mapping:
        return amount_cents
    # Debits may be signed or not, so the direction column decides.
    direction = format_cell(row.source.get_cell(table.mapping["direction"]))
    sign = DIRECTION_SIGNS.get(normalize_label(direction) or direction, 0)
    if not sign:
        table.add_error(row, "direction", "invalid_direction")
    return sign * abs(amount_cents)


def _order_oldest_first(movements: list[StatementMovement]) -> list[StatementMovement]:
    if len(movements) < 2:
        return movements
    first, second, last = movements[0], movements[1], movements[-1]
    if first.date != last.date:
        is_newest_first = first.date > last.date
    else:
        is_newest_first = (
            second.balance_cents is not None and first.balance_cents == second.balance_cents + first.amount_cents
        )
    return movements[::-1] if is_newest_first else movements
