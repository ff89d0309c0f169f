"""Opening balances and their corrections."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from tefteri.companies.lock_date import check_period_is_open
from tefteri.companies.models import Company
from tefteri.companies.roles import READER_ROLES
from tefteri.contacts.models import Contact
from tefteri.core.events import publish_event
from tefteri.core.time import get_today
from tefteri.ledger.models import EntryKind, LedgerEntry, Side
from tefteri.ledger.services.batch import LedgerBatch, lock_contacts

MANUAL_ENTRY_KINDS = (EntryKind.OPENING_BALANCE, EntryKind.CORRECTION)


@transaction.atomic(savepoint=False)
def set_contact_balances(*, company: Company, balances: Mapping[UUID, int]) -> None:
    """Bring each contact to the given balance: with an opening balance if it has no entry, else with a correction."""
    changes = {
        contact_id: balances[contact_id] - balance_cents
        for contact_id, balance_cents in lock_contacts(balances).items()
        if balances[contact_id] != balance_cents
    }
    if not changes:
        return
    today = get_today()
    check_period_is_open(company=company, date=today)

    batch = LedgerBatch(company.id)
    posted_ids = set(LedgerEntry.objects.filter(contact__in=changes).values_list("contact", flat=True).distinct())
    manual_entries: defaultdict[UUID | None, list[LedgerEntry]] = defaultdict(list)
    for entry in batch.load_entries(Q(contact__in=posted_ids, kind__in=MANUAL_ENTRY_KINDS) & ~Q(open_cents=0)):
        manual_entries[entry.contact_id].append(entry)

    for contact_id, contact_kind in Contact.objects.filter(company=company, id__in=changes).values_list("id", "kind"):
        entry = batch.add_entry(
            LedgerEntry(
                contact_id=contact_id,
                kind=EntryKind.CORRECTION if contact_id in posted_ids else EntryKind.OPENING_BALANCE,
                side=_get_side(contact_kind=contact_kind, balance_cents=balances[contact_id]),
                date=today,
                due_date=today,
                amount_cents=changes[contact_id],
            )
        )
        for earlier_entry in manual_entries[contact_id]:
            batch.allocate_entries(entry, earlier_entry)
    batch.save_changes()
    publish_event(company_id=company.id, resource="payments", roles=READER_ROLES)


def _get_side(*, contact_kind: str, balance_cents: int) -> Side:
    is_payable = contact_kind == "supplier" or (contact_kind == "both" and balance_cents < 0)
    return Side.PAYABLE if is_payable else Side.RECEIVABLE
