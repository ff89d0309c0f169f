"""Matches a movement to payments that exist, or to open entries, which records the payment."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from tefteri.banking.models import BankMatch, BankMovement
from tefteri.banking.selectors import get_active_matches, get_remaining_cents
from tefteri.banking.services.movements import lock_movement, record_movement_change
from tefteri.companies.models import Membership
from tefteri.companies.records import get_company_records
from tefteri.contacts.models import Contact, ContactKind
from tefteri.core.errors import ConflictError, DomainError
from tefteri.core.time import get_today
from tefteri.ledger.models import LedgerEntry, Payment, PaymentMethod, Side, get_payment_kind
from tefteri.ledger.services import AllocationData, record_payment, reverse_payment
from tefteri.ledger.services.batch import lock_contacts

MAX_REFERENCE_LENGTH = 200

# A payment has one contact and one side.
Payer = tuple[UUID, str]


@transaction.atomic
def match_movement(
    *,
    membership: Membership,
    movement: BankMovement,
    payment_ids: Sequence[UUID] = (),
    allocations: Sequence[AllocationData] = (),
    remainder_contact: Contact | None = None,
    expected_remaining_cents: int | None = None,
) -> None:
    """Link `payment_ids`, and record one payment for each contact in `allocations`.

    What they leave of the movement is paid on account of `remainder_contact`, or stays unmatched.
    `expected_remaining_cents` makes a repeated or stale request fail instead of paying twice.
    """
    movement = lock_movement(movement)
    remaining_cents = get_remaining_cents(movement)
    if remaining_cents == 0 or expected_remaining_cents not in (None, remaining_cents):
        raise ConflictError(code="bank_movement_changed", message=f"The movement has {remaining_cents} cents left.")

    allocations_by_payer = _group_allocations(membership, allocations)
    amounts = {payer: sum(row.amount_cents for row in rows) for payer, rows in allocations_by_payer.items()}
    lock_contacts([remainder_contact.id if remainder_contact else None, *(contact_id for contact_id, _ in amounts)])
    payments = _lock_unmatched_payments(membership, movement=movement, payment_ids=payment_ids)
    remainder_cents = remaining_cents - sum(amounts.values()) - sum(payment.amount_cents for payment in payments)
    if remainder_cents < 0:
        raise DomainError(
            code="bank_match_exceeds_movement",
            message=f"The match exceeds the movement's remaining {remaining_cents} cents by {-remainder_cents}.",
            params={"remaining_cents": remaining_cents},
        )
    if remainder_contact and remainder_cents:
        payer = (remainder_contact.id, _get_remainder_side(remainder_contact, movement))
        amounts[payer] = amounts.get(payer, 0) + remainder_cents

    new_payments = [
        record_payment(
            membership=membership,
            contact_id=contact_id,
            kind=get_payment_kind(side=side, is_incoming=movement.is_incoming),
            method=PaymentMethod.BANK,
            amount_cents=amount_cents,
            date=min(movement.date, get_today()),
            reference=movement.description[:MAX_REFERENCE_LENGTH],
            allocations=allocations_by_payer[contact_id, side],
        )
        for (contact_id, side), amount_cents in amounts.items()
    ]
    BankMatch.objects.bulk_create(
        BankMatch(company=membership.company, movement=movement, payment=payment, created_payment=is_new)
        for is_new, group in ((False, payments), (True, new_payments))
        for payment in group
    )
    BankMovement.objects.filter(id=movement.id).update(is_ignored=False)
    record_movement_change(membership, action="bank_movement.matched", movement=movement)


@transaction.atomic
def unmatch_movement(*, membership: Membership, movement: BankMovement) -> None:
    """Remove the movement's matches. A payment that a match recorded is reversed; an earlier one stays."""
    movement = lock_movement(movement)
    matches = get_active_matches().filter(movement=movement, created_payment=True).select_related("payment")
    payments = [match.payment for match in matches]
    lock_contacts(payment.contact_id for payment in payments)
    for payment in payments:
        reverse_payment(membership=membership, payment=payment)
    movement.matches.all().delete()
    record_movement_change(membership, action="bank_movement.unmatched", movement=movement)


def _group_allocations(
    membership: Membership, allocations: Sequence[AllocationData]
) -> defaultdict[Payer, list[AllocationData]]:
    entry_ids = [allocation.entry_id for allocation in allocations]
    entries = get_company_records(
        LedgerEntry.objects.all(), company=membership.company, record_ids=entry_ids, field="allocations"
    )
    allocations_by_payer: defaultdict[Payer, list[AllocationData]] = defaultdict(list)
    for allocation in allocations:
        entry = entries[allocation.entry_id]
        if entry.contact_id is None:
            raise DomainError(
                code="allocation_entry_mismatch", message=f"Entry {entry.id} has no contact.", field="allocations"
            )
        allocations_by_payer[entry.contact_id, entry.side].append(allocation)
    return allocations_by_payer


def _lock_unmatched_payments(
    membership: Membership, *, movement: BankMovement, payment_ids: Sequence[UUID]
) -> list[Payment]:
    locking_query = Payment.objects.select_for_update(no_key=True).order_by("id")
    payments = get_company_records(
        locking_query, company=membership.company, record_ids=payment_ids, field="payment_ids"
    )
    matched_ids = set(BankMatch.objects.filter(payment__in=payments).values_list("payment_id", flat=True))
    for payment in payments.values():
        if payment.id in matched_ids or payment.reversed_at or payment.is_incoming != movement.is_incoming:
            raise DomainError(
                code="bank_payment_not_matchable",
                message=f"Payment {payment.id} is matched, is reversed or has the opposite direction.",
                field="payment_ids",
            )
    return list(payments.values())


def _get_remainder_side(contact: Contact, movement: BankMovement) -> Side:
    is_customer = contact.kind == ContactKind.CUSTOMER or (contact.kind == ContactKind.BOTH and movement.is_incoming)
    return Side.RECEIVABLE if is_customer else Side.PAYABLE
