"""Finds the rows of a statement that the account already has.

Each stored movement accounts for at most one row, so two identical rows need two stored movements.
"""

import datetime
from collections import Counter
from collections.abc import Callable, Hashable, Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from tefteri.banking.statements.reader import StatementMovement
from tefteri.core.tables.columns import normalize_label


class StoredMovement(NamedTuple):
    date: datetime.date
    amount_cents: int
    description: str
    reference: str
    import_id: UUID | None


class Identity(NamedTuple):
    """What tells movements apart. Text is normalized, and empty when unknown."""

    date: datetime.date
    amount_cents: int
    description: str
    reference: str
    # The row's index in the file. None on a stored movement.
    row_index: int | None
    is_manual: bool = False


class Rule(NamedTuple):
    """Pairs a row with a stored movement of the same date, amount and key, when both are eligible."""

    get_key: Callable[[Identity], str]
    is_row_eligible: Callable[[Identity], object] = lambda row: True
    is_stored_eligible: Callable[[Identity], object] = lambda stored: True


# The strongest evidence goes first, so that a weak match never takes the movement of a strong one.
# Two different bank references prove two movements, so descriptions count only when one side has no reference.
RULES = (
    Rule(lambda movement: movement.reference, is_row_eligible=lambda row: row.reference),
    Rule(lambda movement: movement.description, is_stored_eligible=lambda stored: not stored.reference),
    Rule(lambda movement: movement.description, is_row_eligible=lambda row: not row.reference),
    Rule(lambda movement: "", is_stored_eligible=lambda stored: stored.is_manual),
)


def find_new_movements(
    movements: Sequence[StatementMovement], stored_movements: Iterable[StoredMovement]
) -> list[StatementMovement]:
    rows = [_build_identity(movement, row_index=index) for index, movement in enumerate(movements)]
    stored = [_build_identity(movement, is_manual=movement.import_id is None) for movement in stored_movements]
    for rule in RULES:
        rows, stored = _remove_pairs(rule, rows, stored)
    return [movements[row.row_index] for row in rows if row.row_index is not None]


def _build_identity(
    movement: StatementMovement | StoredMovement, *, row_index: int | None = None, is_manual: bool = False
) -> Identity:
    description, reference = normalize_label(movement.description), normalize_label(movement.reference)
    return Identity(movement.date, movement.amount_cents, description, reference, row_index, is_manual)


def _remove_pairs(rule: Rule, rows: list[Identity], stored: list[Identity]) -> tuple[list[Identity], list[Identity]]:
    def get_keys(movements: list[Identity], is_eligible: Callable[[Identity], object]) -> list[Hashable]:
        return [(item.date, item.amount_cents, rule.get_key(item)) if is_eligible(item) else None for item in movements]

    row_keys, stored_keys = get_keys(rows, rule.is_row_eligible), get_keys(stored, rule.is_stored_eligible)
    pair_counts = Counter(filter(None, row_keys)) & Counter(filter(None, stored_keys))
    return _remove_counted(rows, row_keys, pair_counts), _remove_counted(stored, stored_keys, pair_counts)


def _remove_counted(movements: list[Identity], keys: list[Hashable], counts: Counter[Hashable]) -> list[Identity]:
    """Drop the first `counts[key]` movements of each key."""
    seen_counts: Counter[Hashable] = Counter()
    remaining_movements = []
    for movement, key in zip(movements, keys, strict=True):
        seen_counts[key] += 1
        if seen_counts[key] > counts[key]:
            remaining_movements.append(movement)
    return remaining_movements
