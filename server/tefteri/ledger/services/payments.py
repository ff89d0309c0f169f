"""Payments that a user records after issue, their reversal, and allocation of open amounts."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from tefteri.companies.audit import record_audit_entry
from tefteri.companies.lock_date import check_period_is_open
from tefteri.companies.models import Membership
from tefteri.companies.roles import READER_ROLES
from tefteri.core.errors import DomainError, NotFoundError
from tefteri.core.events import publish_event
from tefteri.core.formatting import format_money
from tefteri.core.time import get_today
from tefteri.ledger.models import Allocation, EntryKind, LedgerEntry, Payment
from tefteri.ledger.services.batch import LedgerBatch, lock_contacts


@dataclass(frozen=True, kw_only=True)
class AllocationData:
    entry_id: UUID
    amount_cents: int


@transaction.atomic
def record_payment(
    *,
    membership: Membership,
    contact_id: UUID,
    kind: str,
    method: str,
    amount_cents: int,
    date: datetime.date,
    reference: str = "",
    allocations: Sequence[AllocationData] = (),
    payment_id: UUID | None = None,
) -> Payment:
    """Record a payment. Whatever `allocations` leave of `amount_cents` stays open on the contact's account."""
    if date > get_today():
        raise DomainError(code="payment_date_in_future", message=f"date {date} is after today.", field="date")
    check_period_is_open(company=membership.company, date=date, field="date")
    lock_contacts([contact_id])
    payment = Payment(
        id=payment_id or uuid4(),
        contact_id=contact_id,
        kind=kind,
        method=method,
        amount_cents=amount_cents,
        date=date,
        reference=reference,
        created_by_id=membership.user_id,
    )
    batch = LedgerBatch(membership.company_id)
    _add_allocations(batch, source=batch.add_payment(payment), allocations=allocations)
    batch.save_changes()
    _record_change(membership, action="payment.recorded", resource_id=payment.id, amount_cents=amount_cents)
    return payment


@transaction.atomic
def reverse_payment(*, membership: Membership, payment: Payment) -> None:
    """Undo a payment with an opposite entry dated today, and reopen what it settled. A repeated call does nothing."""
    check_period_is_open(company=membership.company, date=payment.date)
    if payment.contact_id is None:
        raise DomainError(
            code="payment_without_contact", message=f"Payment {payment.id} has no contact; credit its document."
        )
    lock_contacts([payment.contact_id])
    batch = LedgerBatch(membership.company_id)
    entries = batch.load_entries(Q(payment=payment, kind=EntryKind.PAYMENT, is_reversed=False))
    if not entries:
        return
    batch.reverse_entry(entries[0], kind=EntryKind.PAYMENT_REVERSAL, date=max(get_today(), payment.date))
    batch.save_changes()
    payment.reversed_at = timezone.now()
    payment.save(update_fields=["reversed_at"])
    _record_change(membership, action="payment.reversed", resource_id=payment.id, amount_cents=payment.amount_cents)


@transaction.atomic
def allocate_entry(*, membership: Membership, entry: LedgerEntry, allocations: Sequence[AllocationData]) -> None:
    """Apply the open amount of a payment, credit or opening balance to other entries of its contact."""
    lock_contacts([entry.contact_id])
    batch = LedgerBatch(membership.company_id)
    [source] = batch.load_entries(Q(id=entry.id))
    _add_allocations(batch, source=source, allocations=allocations)
    batch.save_changes()
    amount_cents = sum(allocation.amount_cents for allocation in allocations)
    _record_change(membership, action="allocation.created", resource_id=entry.id, amount_cents=amount_cents)


@transaction.atomic
def remove_allocation(*, membership: Membership, allocation: Allocation) -> None:
    """Reopen both entries of an allocation. The contact's balance does not change."""
    if allocation.debit_entry.is_reversed or allocation.credit_entry.is_reversed:
        raise DomainError(code="allocation_is_reversal", message=f"Allocation {allocation.id} belongs to a reversal.")
    if allocation.debit_entry.contact_id is None:
        raise DomainError(code="payment_without_contact", message=f"Allocation {allocation.id} has no contact.")
    lock_contacts([allocation.debit_entry.contact_id])
    batch = LedgerBatch(membership.company_id)
    batch.release_allocations(Q(id=allocation.id))
    batch.save_changes()
    _record_change(
        membership, action="allocation.removed", resource_id=allocation.id, amount_cents=allocation.amount_cents
    )


def _add_allocations(batch: LedgerBatch, *, source: LedgerEntry, allocations: Sequence[AllocationData]) -> None:
    entry_ids = [allocation.entry_id for allocation in allocations]
    targets = {entry.id: entry for entry in batch.load_entries(Q(id__in=entry_ids))}
    for index, allocation in enumerate(allocations):
        target = targets.get(allocation.entry_id)
        if target is None:
            raise NotFoundError(
                message=f"Entry {allocation.entry_id} was not found.", field=f"allocations.{index}.entry_id"
            )
        if target.contact_id != source.contact_id or target.amount_cents * source.amount_cents >= 0:
            raise DomainError(
                code="allocation_entry_mismatch",
                message=f"Entry {allocation.entry_id} is not an entry of the same contact with the opposite sign.",
                field=f"allocations.{index}.entry_id",
            )
        for code, entry in (("allocation_exceeds_open", target), ("allocation_exceeds_available", source)):
            if allocation.amount_cents > abs(entry.open_cents):
                raise DomainError(
                    code=code,
                    message=f"amount_cents {allocation.amount_cents} exceeds the open {abs(entry.open_cents)}.",
                    field=f"allocations.{index}.amount_cents",
                    params={"open_cents": abs(entry.open_cents)},
                )
        batch.allocate_entries(source, target, limit_cents=allocation.amount_cents)


def _record_change(membership: Membership, *, action: str, resource_id: UUID, amount_cents: int) -> None:
    record_audit_entry(
        company=membership.company,
        user=membership.user,
        action=action,
        resource_id=resource_id,
        label=format_money(amount_cents),
        details={"amount_cents": amount_cents},
    )
    for resource in ("payments", "contacts", "documents", "bank"):
        publish_event(company_id=membership.company_id, resource=resource, roles=READER_ROLES)
