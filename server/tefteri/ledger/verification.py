"""Recomputes the projections (contact balances and open amounts) from the rows that they summarize."""

from collections.abc import Iterator

from django.db.models import F, OuterRef, Subquery, Sum
from django.db.models.functions import Coalesce

from tefteri.contacts.models import Contact
from tefteri.core.models import CentsField
from tefteri.ledger.models import Allocation, LedgerEntry


def build_ledger_sum(field_name: str) -> Coalesce:
    """Build the sum of an entry field over the entries of the outer contact."""
    entries = LedgerEntry.objects.filter(contact=OuterRef("id")).values("contact")
    return Coalesce(Subquery(entries.annotate(total=Sum(field_name)).values("total")), 0, output_field=CentsField())


def _build_allocation_sum(entry_field_name: str) -> Coalesce:
    allocations = Allocation.objects.filter(**{entry_field_name: OuterRef("id")}).values(entry_field_name)
    total = Subquery(allocations.annotate(total=Sum("amount_cents")).values("total"))
    return Coalesce(total, 0, output_field=CentsField())


def find_ledger_mismatches() -> Iterator[str]:
    """Yield one message for each stored balance or open amount that differs from its source rows."""
    for field_name in ("amount_cents", "open_cents"):
        contacts = Contact.objects.annotate(expected_cents=build_ledger_sum(field_name))
        for contact in contacts.exclude(balance_cents=F("expected_cents")).iterator():
            yield (
                f"Contact {contact.id}: balance_cents is {contact.balance_cents}, "
                f"but {field_name} of its entries sums to {contact.expected_cents}."
            )

    entries = LedgerEntry.objects.annotate(
        expected_cents=F("amount_cents") - _build_allocation_sum("debit_entry") + _build_allocation_sum("credit_entry")
    )
    for entry in entries.exclude(open_cents=F("expected_cents")).iterator():
        yield f"Entry {entry.id}: open_cents is {entry.open_cents}, but its allocations leave {entry.expected_cents}."
