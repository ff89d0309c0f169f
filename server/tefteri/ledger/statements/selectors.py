import datetime
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from django.db.models import Max, Q, QuerySet, Sum

from tefteri.contacts.models import Contact
from tefteri.ledger.models import EntryKind, LedgerEntry

STATEMENT_ORDERING = ("date", "created_at", "id")


@dataclass(frozen=True, kw_only=True)
class Statement:
    """A contact's entries in an inclusive period. A missing bound leaves that end open."""

    contact: Contact
    date_from: datetime.date | None
    date_to: datetime.date | None
    opening_cents: int
    debit_cents: int
    credit_cents: int

    @property
    def closing_cents(self) -> int:
        return self.opening_cents + self.debit_cents - self.credit_cents


@dataclass(frozen=True)
class StatementRow:
    entry: LedgerEntry
    balance_cents: int


def get_statement_entries(
    *, contact: Contact, date_from: datetime.date | None = None, date_to: datetime.date | None = None
) -> QuerySet[LedgerEntry]:
    """Return the entries oldest first, without those of voided documents, which sum to zero on each date."""
    entries = contact.ledger_entries.filter(date__range=_get_bounds(date_from, date_to))
    # A join to `reversal` would scan the whole table. With `is_reversed` first, the subquery rarely runs.
    voided_ids = contact.ledger_entries.filter(kind=EntryKind.VOID).values("reversed_entry_id")
    entries = entries.exclude(kind=EntryKind.VOID).exclude(Q(is_reversed=True) & Q(id__in=voided_ids))
    return entries.select_related("payment").order_by(*STATEMENT_ORDERING)


def get_statement(
    *, contact: Contact, date_from: datetime.date | None = None, date_to: datetime.date | None = None
) -> Statement:
    is_in_period = Q(date__gte=date_from or datetime.date.min)
    totals = get_statement_entries(contact=contact, date_to=date_to).aggregate(
        opening_cents=Sum("amount_cents", filter=~is_in_period, default=0),
        debit_cents=Sum("amount_cents", filter=is_in_period & Q(amount_cents__gt=0), default=0),
        credit_cents=-Sum("amount_cents", filter=is_in_period & Q(amount_cents__lt=0), default=0),
    )
    return Statement(contact=contact, date_from=date_from, date_to=date_to, **totals)


def iterate_statement_rows(statement: Statement) -> Iterator[StatementRow]:
    entries = get_statement_entries(contact=statement.contact, date_from=statement.date_from, date_to=statement.date_to)
    return _add_running_balance(entries.iterator(), opening_cents=statement.opening_cents)


def get_page_rows(*, contact: Contact, newest_entries: Sequence[LedgerEntry]) -> list[StatementRow]:
    """Add the running balance to one page of consecutive entries, given and returned newest first."""
    if not newest_entries:
        return []
    oldest = newest_entries[-1]
    entries_since_oldest = get_statement_entries(contact=contact, date_from=oldest.date).filter(
        Q(date__gt=oldest.date)
        | Q(created_at__gt=oldest.created_at)
        | Q(created_at=oldest.created_at, id__gte=oldest.id)
    )
    # Counting back from the balance keeps recent pages cheap. One query reads both, so no posting comes between.
    opening_cents = entries_since_oldest.aggregate(
        cents=Max("contact__balance_cents", default=0) - Sum("amount_cents", default=0)
    )["cents"]
    return list(_add_running_balance(reversed(newest_entries), opening_cents=opening_cents))[::-1]


def _add_running_balance(entries: Iterable[LedgerEntry], *, opening_cents: int) -> Iterator[StatementRow]:
    balance_cents = opening_cents
    for entry in entries:
        balance_cents += entry.amount_cents
        yield StatementRow(entry, balance_cents)


def _get_bounds(date_from: datetime.date | None, date_to: datetime.date | None) -> tuple[datetime.date, datetime.date]:
    return date_from or datetime.date.min, date_to or datetime.date.max
