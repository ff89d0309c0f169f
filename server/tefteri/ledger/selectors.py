"""Open amounts, payments and aging."""

import datetime
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Abs

from tefteri.core.time import get_today
from tefteri.ledger.models import Allocation, EntryKind, LedgerEntry, Payment, Side


class SettlementStatus(models.TextChoices):
    PAID = "paid"
    PARTLY_PAID = "partly_paid"
    OPEN = "open"
    OVERDUE = "overdue"


@dataclass(frozen=True)
class Settlement:
    """How much of a document is still open. Neither amount is negative, also on credits and purchases."""

    total_cents: int
    open_cents: int
    due_date: datetime.date
    status: SettlementStatus


@dataclass(frozen=True)
class AgingRow:
    """Debts are positive on both sides. `unallocated_cents` sums open payments and credits, and is not positive."""

    contact_id: UUID
    contact_name: str
    not_due_cents: int
    days_1_30_cents: int
    days_31_60_cents: int
    days_61_90_cents: int
    over_90_cents: int
    unallocated_cents: int
    total_cents: int


@dataclass(frozen=True)
class OpenTotals:
    total_cents: int
    overdue_cents: int
    overdue_count: int


# An open debt, as opposed to an open payment or credit.
IS_DEBT = Q(side=Side.RECEIVABLE, open_cents__gt=0) | Q(side=Side.PAYABLE, open_cents__lt=0)


def get_debt_sign(side: str) -> int:
    return 1 if side == Side.RECEIVABLE else -1


def get_settlement_status(entry: LedgerEntry, *, today: datetime.date) -> SettlementStatus:
    if entry.open_cents == 0:
        return SettlementStatus.PAID
    if entry.due_date < today and entry.open_cents * get_debt_sign(entry.side) > 0:
        return SettlementStatus.OVERDUE
    return SettlementStatus.OPEN if entry.open_cents == entry.amount_cents else SettlementStatus.PARTLY_PAID


def get_document_entries(*, company_id: UUID) -> QuerySet[LedgerEntry]:
    """Return the current entry of each posted document."""
    return LedgerEntry.objects.filter(company_id=company_id, kind=EntryKind.DOCUMENT, is_reversed=False)


def get_document_settlements(*, company_id: UUID, document_ids: Iterable[UUID]) -> dict[UUID, Settlement]:
    """Return the settlement of each document that is posted. Drafts and voided documents are absent."""
    entries = get_document_entries(company_id=company_id).filter(document_id__in=document_ids)
    return {
        entry.document_id: build_settlement(entry)
        for entry in entries.only("document_id", "side", "amount_cents", "open_cents", "due_date")
        if entry.document_id
    }


def build_settlement(entry: LedgerEntry) -> Settlement:
    return Settlement(
        total_cents=abs(entry.amount_cents),
        open_cents=abs(entry.open_cents),
        due_date=entry.due_date,
        status=get_settlement_status(entry, today=get_today()),
    )


def get_open_entries(*, company_id: UUID, side: str | None = None) -> QuerySet[LedgerEntry]:
    """Return the contacts' entries that are not fully allocated."""
    entries = LedgerEntry.objects.filter(company_id=company_id, contact__isnull=False).exclude(open_cents=0)
    return entries.filter(side=side) if side else entries


def get_overdue_entries(*, company_id: UUID, side: str | None = None) -> QuerySet[LedgerEntry]:
    # IS_DEBT implies the condition of `get_open_entries`. With both, PostgreSQL underestimates the row count tenfold.
    entries = LedgerEntry.objects.filter(
        IS_DEBT, company_id=company_id, contact__isnull=False, due_date__lt=get_today()
    )
    return entries.filter(side=side) if side else entries


def get_open_document_ids(*, company_id: UUID, overdue_only: bool = False) -> QuerySet[LedgerEntry, Any]:
    """Return a subquery for `id__in` filters."""
    entries = get_overdue_entries(company_id=company_id) if overdue_only else get_open_entries(company_id=company_id)
    return entries.filter(kind=EntryKind.DOCUMENT).values("document_id")


def get_open_totals(*, company_id: UUID, side: str, contact_id: UUID | None = None) -> OpenTotals:
    """Return what contacts owe (receivable) or are owed (payable), net of unallocated payments and credits."""
    is_overdue = IS_DEBT & Q(due_date__lt=get_today())
    entries = get_open_entries(company_id=company_id, side=side)
    totals = (entries.filter(contact_id=contact_id) if contact_id else entries).aggregate(
        total_cents=_sum_open_amounts(side),
        overdue_cents=_sum_open_amounts(side, is_overdue),
        overdue_count=Count("id", filter=is_overdue),
    )
    return OpenTotals(**totals)


def get_aging(*, company_id: UUID, side: str, limit: int | None = None) -> list[AgingRow]:
    """Return each contact's open amounts by days past due, largest total first."""
    rows: QuerySet[Any] = (
        get_open_entries(company_id=company_id, side=side)
        .values("contact_id", contact_name=F("contact__name"))
        .annotate(**_build_aging_sums(side))
    )
    return [AgingRow(**row) for row in rows.order_by("-total_cents", "contact_id")[:limit]]


def get_aging_totals(*, company_id: UUID, side: str) -> dict[str, int]:
    """Return the sum of each amount of `AgingRow` over all contacts."""
    return get_open_entries(company_id=company_id, side=side).aggregate(**_build_aging_sums(side))


def _build_aging_sums(side: str) -> dict[str, Sum]:
    today = get_today()
    days_ago_30, days_ago_60, days_ago_90 = (today - datetime.timedelta(days=days) for days in (30, 60, 90))
    conditions = {
        "not_due_cents": IS_DEBT & Q(due_date__gte=today),
        "days_1_30_cents": IS_DEBT & Q(due_date__gte=days_ago_30, due_date__lt=today),
        "days_31_60_cents": IS_DEBT & Q(due_date__gte=days_ago_60, due_date__lt=days_ago_30),
        "days_61_90_cents": IS_DEBT & Q(due_date__gte=days_ago_90, due_date__lt=days_ago_60),
        "over_90_cents": IS_DEBT & Q(due_date__lt=days_ago_90),
        "unallocated_cents": ~IS_DEBT,
        "total_cents": None,
    }
    return {name: _sum_open_amounts(side, condition) for name, condition in conditions.items()}


def _sum_open_amounts(side: str, condition: Q | None = None) -> Sum:
    return Sum(F("open_cents") * get_debt_sign(side), filter=condition, default=0)


def get_entry_allocations(entry: LedgerEntry) -> list[Allocation]:
    allocations = Allocation.objects.filter(Q(debit_entry=entry) | Q(credit_entry=entry)).order_by("created_at")
    related_names = [f"{side}_entry__{name}" for side in ("debit", "credit") for name in ("contact", "payment")]
    return list(allocations.select_related(*related_names))


def get_contact_payments(*, company_id: UUID) -> QuerySet[Payment]:
    """Return the payments that have a contact, newest first, with `unallocated_cents`."""
    entries = LedgerEntry.objects.filter(payment=OuterRef("id"), kind=EntryKind.PAYMENT)
    return (
        Payment.objects.filter(company_id=company_id, contact__isnull=False)
        .select_related("contact")
        .annotate(unallocated_cents=Abs(Subquery(entries.values("open_cents"))))
        .order_by("-date", "-created_at", "-id")
    )
