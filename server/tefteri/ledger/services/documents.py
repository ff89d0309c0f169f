"""Posting and reversal of documents. The caller holds a transaction and the document's lock."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from tefteri.companies.roles import READER_ROLES
from tefteri.core.events import publish_event
from tefteri.ledger.models import EntryKind, LedgerEntry, Payment, get_payment_kind
from tefteri.ledger.services.batch import LedgerBatch, ReleasedAllocation, lock_contacts


@dataclass(frozen=True, kw_only=True)
class PaymentData:
    """Money that changed hands at issue. `amount_cents` is positive for refunds too."""

    method: str
    amount_cents: int
    reference: str = ""
    terminal_id: str = ""
    transaction_id: str = ""


@dataclass(frozen=True, kw_only=True)
class DocumentPosting:
    """`amount_cents` is the signed change of the balance: positive for a sale, negative for a purchase."""

    company_id: UUID
    document_id: UUID
    contact_id: UUID | None
    side: str
    amount_cents: int
    date: datetime.date
    label: str
    description: str
    due_date: datetime.date | None = None
    created_by_id: UUID | None = None
    payments: Sequence[PaymentData] = ()
    # For a credit: the document that receives whatever the credit's refund leaves open.
    original_document_id: UUID | None = None


def post_document(posting: DocumentPosting) -> LedgerEntry:
    """Return the document's own entry."""
    batch = LedgerBatch(posting.company_id)
    if posting.original_document_id:
        lock_contacts([posting.contact_id])
    entry = _add_document(batch, posting)
    _add_payments(batch, posting, entry)
    _allocate_to_original(batch, posting, entry)
    batch.save_changes()
    _publish_changes(posting)
    return entry


def reverse_document(*, company_id: UUID, document_id: UUID) -> None:
    """Void the document's entry and its issue payments. Later payments become unallocated."""
    batch = LedgerBatch(company_id)
    _void_document(batch, document_id=document_id)
    batch.save_changes()
    publish_event(company_id=company_id, resource="contacts", roles=READER_ROLES)
    publish_event(company_id=company_id, resource="payments", roles=READER_ROLES)


def repost_document(posting: DocumentPosting, *, keeps_payments: bool = False) -> None:
    """Replace the posting of a corrected document, and allocate its later payments and credits to it again.

    With `keeps_payments` the payments made at issue keep their date, bank match and reversal, and
    `posting.payments` is ignored.
    """
    batch = LedgerBatch(posting.company_id)
    released_allocations = _void_document(
        batch, document_id=posting.document_id, new_contact_id=posting.contact_id, keeps_payments=keeps_payments
    )
    entry = _add_document(batch, posting)
    if not keeps_payments:
        _add_payments(batch, posting, entry)
    # A credit's own refund is settled before its original.
    own_allocations = [item for item in released_allocations if item.entry.document_id == posting.document_id]
    later_allocations = [item for item in released_allocations if item.entry.document_id != posting.document_id]
    _restore_allocations(batch, entry, own_allocations)
    _allocate_to_original(batch, posting, entry)
    _restore_allocations(batch, entry, later_allocations)
    batch.save_changes()
    _publish_changes(posting)


def _add_document(batch: LedgerBatch, posting: DocumentPosting) -> LedgerEntry:
    return batch.add_entry(
        LedgerEntry(
            contact_id=posting.contact_id,
            kind=EntryKind.DOCUMENT,
            side=posting.side,
            date=posting.date,
            due_date=posting.due_date or posting.date,
            amount_cents=posting.amount_cents,
            document_id=posting.document_id,
            label=posting.label,
            description=posting.description,
        )
    )


def _add_payments(batch: LedgerBatch, posting: DocumentPosting, entry: LedgerEntry) -> None:
    for data in posting.payments:
        if data.amount_cents:
            batch.allocate_entries(entry, batch.add_payment(_build_payment(posting, data), label=posting.label))


def _allocate_to_original(batch: LedgerBatch, posting: DocumentPosting, entry: LedgerEntry) -> None:
    if posting.original_document_id:
        condition = Q(document_id=posting.original_document_id, kind=EntryKind.DOCUMENT, is_reversed=False)
        for original_entry in batch.load_entries(condition):
            batch.allocate_entries(entry, original_entry)


def _restore_allocations(batch: LedgerBatch, entry: LedgerEntry, allocations: Sequence[ReleasedAllocation]) -> None:
    for allocation in allocations:
        batch.allocate_entries(entry, allocation.entry, limit_cents=allocation.amount_cents)


def _build_payment(posting: DocumentPosting, data: PaymentData) -> Payment:
    return Payment(
        contact_id=posting.contact_id,
        kind=get_payment_kind(side=posting.side, is_incoming=posting.amount_cents > 0),
        method=data.method,
        amount_cents=data.amount_cents,
        date=posting.date,
        reference=data.reference,
        terminal_id=data.terminal_id,
        transaction_id=data.transaction_id,
        document_id=posting.document_id,
        created_by_id=posting.created_by_id,
    )


def _void_document(
    batch: LedgerBatch, *, document_id: UUID, new_contact_id: UUID | None = None, keeps_payments: bool = False
) -> list[ReleasedAllocation]:
    """Void the document's active entries, and return the allocations that its own entry had."""
    kinds = [EntryKind.DOCUMENT] if keeps_payments else [EntryKind.DOCUMENT, EntryKind.PAYMENT]
    condition = Q(document_id=document_id, kind__in=kinds, is_reversed=False)
    lock_contacts([new_contact_id, *LedgerEntry.objects.filter(condition).values_list("contact_id", flat=True)])
    entries = batch.load_entries(condition)
    released_allocations: list[ReleasedAllocation] = []
    # Payments go first, so that the document's entry releases only the allocations of entries that remain.
    for entry in sorted(entries, key=lambda entry: entry.kind == EntryKind.DOCUMENT):
        released_allocations = batch.reverse_entry(entry, kind=EntryKind.VOID, date=entry.date)
    payment_ids = [entry.payment_id for entry in entries if entry.payment_id]
    Payment.objects.filter(id__in=payment_ids).update(reversed_at=timezone.now())
    return released_allocations


def _publish_changes(posting: DocumentPosting) -> None:
    if posting.contact_id:
        publish_event(
            company_id=posting.company_id, resource="contacts", resource_id=posting.contact_id, roles=READER_ROLES
        )
        publish_event(company_id=posting.company_id, resource="payments", roles=READER_ROLES)
