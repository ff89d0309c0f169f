"""Loads the candidates for a page of movements with a constant number of queries."""

import datetime
from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from django.db.models import Q, QuerySet

from tefteri.banking.models import BankMovement
from tefteri.banking.suggestions.ranking import (
    MAX_CHEQUE_DISTANCE_DAYS,
    MAX_PAYMENT_DISTANCE_DAYS,
    Evidence,
    Suggestion,
    rank_suggestions,
)
from tefteri.banking.suggestions.text import NameIndex, find_numbers, get_label_number
from tefteri.contacts.models import Contact
from tefteri.ledger.models import INCOMING_PAYMENT_KINDS, EntryKind, LedgerEntry, Payment, PaymentMethod
from tefteri.ledger.selectors import get_open_entries


def get_matchable_payments(*, movement: BankMovement, remaining_cents: int) -> QuerySet[Payment]:
    """Return the payments that a user may pick for the movement, newest first."""
    is_incoming = Q(kind__in=INCOMING_PAYMENT_KINDS)
    payments = _get_unmatched_payments(movement.company_id).filter(
        is_incoming if movement.is_incoming else ~is_incoming,
        amount_cents__lte=remaining_cents,
        date__lte=movement.date + datetime.timedelta(days=MAX_PAYMENT_DISTANCE_DAYS),
    )
    return payments.exclude(method=PaymentMethod.CASH, contact=None).order_by("-date", "-created_at")


def get_suggestions(*, company_id: UUID, remaining_amounts: Mapping[BankMovement, int]) -> dict[UUID, list[Suggestion]]:
    """Return the ranked suggestions of each movement, by its ID. `remaining_amounts` are the unmatched cents."""
    if not remaining_amounts:
        return {}
    # An unallocated payment is settled by allocation, so a movement of the same amount does not refund it.
    open_entries = get_open_entries(company_id=company_id).exclude(kind=EntryKind.PAYMENT)
    payments = _load_payments(company_id, remaining_amounts)
    contacts = Contact.objects.filter(company_id=company_id).filter(
        Q(id__in=open_entries.values("contact_id")) | Q(id__in=[payment.contact_id for payment in payments])
    )
    name_index = NameIndex(contacts.values_list("id", "name"))
    evidence_by_id = {
        movement.id: _collect_evidence(movement, remaining_cents, name_index)
        for movement, remaining_cents in remaining_amounts.items()
    }
    entries = _load_entries(open_entries, list(evidence_by_id.values()))
    return {
        movement_id: rank_suggestions(evidence, entries=entries.find_entries(evidence), payments=payments)
        for movement_id, evidence in evidence_by_id.items()
    }


def select_best_suggestions(suggestions: Mapping[UUID, Sequence[Suggestion]]) -> dict[UUID, Suggestion]:
    """Pick at most one suggestion for each movement, so that no entry or payment is offered twice."""
    candidates = [(movement_id, suggestion) for movement_id, ranked in suggestions.items() for suggestion in ranked]
    selected: dict[UUID, Suggestion] = {}
    offered_ids: set[UUID] = set()
    for movement_id, suggestion in sorted(candidates, key=lambda candidate: -candidate[1].score):
        if movement_id not in selected and offered_ids.isdisjoint(suggestion.record_ids):
            selected[movement_id] = suggestion
            offered_ids |= suggestion.record_ids
    return selected


class _EntryIndex:
    def __init__(self, entries: Sequence[LedgerEntry]) -> None:
        self._entries = entries
        self._indexes: defaultdict[tuple[str, object], list[int]] = defaultdict(list)
        for index, entry in enumerate(entries):
            self._indexes["amount", abs(entry.open_cents)].append(index)
            self._indexes["number", get_label_number(entry.label)].append(index)
            self._indexes["contact", entry.contact_id].append(index)

    def find_entries(self, evidence: Evidence) -> list[LedgerEntry]:
        """Return the entries that share an amount, a number or a contact with `evidence`, in their original order."""
        keys: list[tuple[str, object]] = [
            ("amount", evidence.remaining_cents),
            *(("number", number) for number in evidence.numbers),
            *(("contact", contact_id) for contact_id in evidence.contact_ids),
        ]
        return [self._entries[index] for index in sorted({index for key in keys for index in self._indexes[key]})]


def _collect_evidence(movement: BankMovement, remaining_cents: int, name_index: NameIndex) -> Evidence:
    text = f"{movement.description} {movement.counterparty_name} {movement.reference}"
    return Evidence(
        date=movement.date,
        is_incoming=movement.is_incoming,
        remaining_cents=remaining_cents,
        text=text,
        numbers=find_numbers(text),
        contact_ids=name_index.find_contacts(text),
    )


def _get_unmatched_payments(company_id: UUID) -> QuerySet[Payment]:
    payments = Payment.objects.filter(company_id=company_id, reversed_at=None, bank_match=None)
    return payments.select_related("contact")


def _load_payments(company_id: UUID, remaining_amounts: Mapping[BankMovement, int]) -> list[Payment]:
    dates = [movement.date for movement in remaining_amounts]
    distance = datetime.timedelta(days=MAX_CHEQUE_DISTANCE_DAYS)
    payments = _get_unmatched_payments(company_id).filter(
        amount_cents__in=remaining_amounts.values(), date__range=(min(dates) - distance, max(dates) + distance)
    )
    # Cash and a till's card payments reach the bank in batches, so one with the same amount is a coincidence.
    return list(payments.exclude(method=PaymentMethod.CASH).exclude(method=PaymentMethod.CARD, contact=None))


def _load_entries(open_entries: QuerySet[LedgerEntry], evidence_list: Sequence[Evidence]) -> _EntryIndex:
    amounts = [evidence.remaining_cents * (1 if evidence.is_incoming else -1) for evidence in evidence_list]
    contact_ids = {contact_id for evidence in evidence_list for contact_id in evidence.contact_ids}
    condition = Q(open_cents__in=amounts) | Q(contact_id__in=contact_ids)
    if numbers := {str(number) for evidence in evidence_list for number in evidence.numbers}:
        condition |= Q(label__regex=f"(^|[^0-9])0*({'|'.join(numbers)})$")
    return _EntryIndex(
        list(open_entries.filter(condition).select_related("contact").order_by("due_date", "created_at"))
    )
