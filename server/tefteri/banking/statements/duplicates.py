"""Finds the rows of a statement that the account already has.

Each stored movement accounts for at most one row, so two identical rows need two stored movements.
"""

import datetime
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from tefteri.banking.statements.reader import StatementMovement
from tefteri.core.tables.columns import normalize_label


class Identity(NamedTuple):
    """What tells apart two movements of one date and amount. Text is normalized, and empty when unknown."""

    description: str
    reference: str
    is_manual: bool = False


class StoredMovement(NamedTuple):
    date: datetime.date
    amount_cents: int
    description: str
    reference: str
    import_id: UUID | None


def find_new_movements(
    movements: Sequence[StatementMovement], stored_movements: Iterable[StoredMovement]
) -> list[StatementMovement]:
    stored_by_key: defaultdict[tuple[datetime.date, int], list[Identity]] = defaultdict(list)
    for stored in stored_movements:
        identity = Identity(
            normalize_label(stored.description), normalize_label(stored.reference), not stored.import_id
        )
        stored_by_key[stored.date, stored.amount_cents].append(identity)

    rows = [(row, Identity(normalize_label(row.description), normalize_label(row.reference))) for row in movements]
    # The strongest evidence goes first, so that a weak match never takes the movement of a strong one.
    for is_same in (_has_same_reference, _has_same_description, _was_entered_by_hand):
        rows = [
            (row, identity)
            for row, identity in rows
            if not _remove_first_match(stored_by_key[row.date, row.amount_cents], identity, is_same)
        ]
    return [row for row, _ in rows]


def _remove_first_match(
    candidates: list[Identity], identity: Identity, is_same: Callable[[Identity, Identity], bool]
) -> bool:
    for index, candidate in enumerate(candidates):
        if is_same(identity, candidate):
            del candidates[index]
            return True
    return False


def _has_same_reference(row: Identity, stored: Identity) -> bool:
    return bool(row.reference) and row.reference == stored.reference


def _has_same_description(row: Identity, stored: Identity) -> bool:
    """Two different bank references prove two movements, whatever their descriptions."""
    return row.description == stored.description and not (row.reference and stored.reference)


def _was_entered_by_hand(row: Identity, stored: Identity) -> bool:
    return stored.is_manual
