"""Builds and orders the suggestions for one movement. No I/O."""

import datetime
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from django.db import models

from tefteri.banking.suggestions.text import contains_label, get_label_number
from tefteri.ledger.models import EntryKind, LedgerEntry, Payment, PaymentMethod

MAX_SUGGESTION_COUNT = 5
MAX_PAYMENT_DISTANCE_DAYS = 10
MAX_CHEQUE_DISTANCE_DAYS = 180
MAX_ENTRIES_PER_SUGGESTION = 50


class MatchReason(models.TextChoices):
    AMOUNT = "amount"
    DOCUMENT_NUMBER = "document_number"
    NAME = "name"


REASON_WEIGHTS = {MatchReason.AMOUNT: 3, MatchReason.DOCUMENT_NUMBER: 4, MatchReason.NAME: 2}
# A payment that is already recorded outranks open documents of its contact, because recording it again would double it.
RECORDED_PAYMENT_WEIGHT = 2


@dataclass(frozen=True, kw_only=True)
class Evidence:
    """What is known about the unmatched part of a movement."""

    date: datetime.date
    is_incoming: bool
    remaining_cents: int
    text: str
    numbers: set[int]
    contact_ids: set[UUID]


@dataclass(frozen=True)
class SuggestedAllocation:
    entry: LedgerEntry
    amount_cents: int


@dataclass(kw_only=True)
class Suggestion:
    """Either a recorded payment, or open entries of one contact."""

    reasons: list[MatchReason]
    payment: Payment | None = None
    allocations: list[SuggestedAllocation] = field(default_factory=list)
    # True when the amount is exact, a name or number agrees, and no other suggestion is as good.
    is_confident: bool = False

    @property
    def score(self) -> int:
        is_identified_payment = self.payment is not None and len(self.reasons) > 1
        return sum(REASON_WEIGHTS[reason] for reason in self.reasons) + RECORDED_PAYMENT_WEIGHT * is_identified_payment

    @property
    def record_ids(self) -> frozenset[UUID]:
        return frozenset([self.payment.id] if self.payment else (row.entry.id for row in self.allocations))


def rank_suggestions(
    evidence: Evidence, *, entries: Sequence[LedgerEntry], payments: Sequence[Payment]
) -> list[Suggestion]:
    """Return the best suggestions first. `entries` are ordered by due date, which breaks ties."""
    candidates = [*_suggest_payments(evidence, payments), *_suggest_entries(evidence, entries)]
    unique_candidates: dict[frozenset[UUID], Suggestion] = {}
    for suggestion in sorted(candidates, key=lambda suggestion: -suggestion.score):
        unique_candidates.setdefault(suggestion.record_ids, suggestion)
    suggestions = list(unique_candidates.values())
    if suggestions:
        best, *others = suggestions
        is_ambiguous = any(other.score == best.score or other.payment for other in others)
        best.is_confident = MatchReason.AMOUNT in best.reasons and len(best.reasons) > 1 and not is_ambiguous
    return suggestions[:MAX_SUGGESTION_COUNT]


def _suggest_payments(evidence: Evidence, payments: Sequence[Payment]) -> Iterator[Suggestion]:
    for payment in sorted(payments, key=lambda payment: abs(payment.date - evidence.date)):
        max_days = MAX_CHEQUE_DISTANCE_DAYS if payment.method == PaymentMethod.CHEQUE else MAX_PAYMENT_DISTANCE_DAYS
        is_near = abs(payment.date - evidence.date).days <= max_days
        if is_near and (payment.amount_cents, payment.is_incoming) == (evidence.remaining_cents, evidence.is_incoming):
            name_reasons = [MatchReason.NAME] if payment.contact_id in evidence.contact_ids else []
            yield Suggestion(reasons=[MatchReason.AMOUNT, *name_reasons], payment=payment)


def _suggest_entries(evidence: Evidence, entries: Sequence[LedgerEntry]) -> Iterator[Suggestion]:
    entries_by_contact: defaultdict[UUID | None, list[LedgerEntry]] = defaultdict(list)
    for entry in entries:
        if (entry.open_cents > 0) == evidence.is_incoming:
            entries_by_contact[entry.contact_id].append(entry)

    for contact_id, contact_entries in entries_by_contact.items():
        is_named = contact_id in evidence.contact_ids
        if cited_entries := _find_cited_entries(evidence, contact_entries, is_named=is_named):
            yield _build_suggestion(evidence, cited_entries, is_named=is_named, is_cited=True)
        for entry in contact_entries:
            if abs(entry.open_cents) == evidence.remaining_cents:
                yield _build_suggestion(evidence, [entry], is_named=is_named, is_cited=entry in cited_entries)
        if is_named:
            yield _build_suggestion(evidence, contact_entries, is_named=True, is_cited=False)


def _find_cited_entries(evidence: Evidence, entries: Sequence[LedgerEntry], *, is_named: bool) -> list[LedgerEntry]:
    """A number without its series counts only when the name or the amount agrees too."""
    numbered_entries = [
        entry
        for entry in entries
        if entry.kind == EntryKind.DOCUMENT and get_label_number(entry.label) in evidence.numbers
    ]
    if sum(abs(entry.open_cents) for entry in numbered_entries) == evidence.remaining_cents:
        return numbered_entries
    labelled_entries = [entry for entry in numbered_entries if contains_label(evidence.text, entry.label)]
    return labelled_entries or (numbered_entries if is_named else [])


def _build_suggestion(
    evidence: Evidence, entries: Sequence[LedgerEntry], *, is_named: bool, is_cited: bool
) -> Suggestion:
    """Spread the movement over `entries` in order. The amount agrees when it settles each entry that it reaches."""
    allocations: list[SuggestedAllocation] = []
    available_cents = evidence.remaining_cents
    for entry in entries[:MAX_ENTRIES_PER_SUGGESTION]:
        if available_cents:
            allocations.append(SuggestedAllocation(entry, min(available_cents, abs(entry.open_cents))))
            available_cents -= allocations[-1].amount_cents
    is_exact = sum(abs(row.entry.open_cents) for row in allocations) == evidence.remaining_cents
    flags = {MatchReason.AMOUNT: is_exact, MatchReason.DOCUMENT_NUMBER: is_cited, MatchReason.NAME: is_named}
    return Suggestion(reasons=[reason for reason, applies in flags.items() if applies], allocations=allocations)
