from typing import Any

from django.db import models
from django.db.models import Case, F, OuterRef, Prefetch, QuerySet, Subquery, Sum, Value, When
from django.db.models.functions import Abs, Coalesce
from stdnum import iban

from tefteri.banking.models import BankAccount, BankMatch, BankMovement
from tefteri.companies.models import Company
from tefteri.core.models import CentsField


class BankMovementStatus(models.TextChoices):
    UNMATCHED = "unmatched"
    PARTLY_MATCHED = "partly_matched"
    MATCHED = "matched"
    IGNORED = "ignored"


PENDING_STATUSES = (BankMovementStatus.UNMATCHED, BankMovementStatus.PARTLY_MATCHED)


def get_printed_bank_accounts(company: Company) -> list[str]:
    """Return one line of text for each account that PDFs and reminders show."""
    accounts = BankAccount.objects.filter(company=company, is_printed=True, is_archived=False).order_by("created_at")
    return [f"{name}: {iban.format(number)}" for name, number in accounts.values_list("name", "iban")]


def get_active_matches() -> QuerySet[BankMatch]:
    return BankMatch.objects.filter(payment__reversed_at__isnull=True)


def get_remaining_cents(movement: BankMovement) -> int:
    """Return the part of the movement that no payment explains yet. It is never negative."""
    matches = get_active_matches().filter(movement=movement)
    matched_cents: int = matches.aggregate(total=Sum("payment__amount_cents", default=0))["total"]
    return abs(movement.amount_cents) - matched_cents


def annotate_match_status(movements: QuerySet[BankMovement]) -> QuerySet[Any]:
    """Add `remaining_cents` and `status`."""
    matches = get_active_matches().filter(movement=OuterRef("id")).values("movement")
    matched_cents = Subquery(matches.annotate(total=Sum("payment__amount_cents")).values("total"))
    return movements.annotate(
        remaining_cents=Abs("amount_cents") - Coalesce(matched_cents, 0, output_field=CentsField()),
        status=Case(
            When(is_ignored=True, then=Value(BankMovementStatus.IGNORED)),
            When(remaining_cents=Abs("amount_cents"), then=Value(BankMovementStatus.UNMATCHED)),
            When(remaining_cents=0, then=Value(BankMovementStatus.MATCHED)),
            default=Value(BankMovementStatus.PARTLY_MATCHED),
        ),
    )


def get_movements() -> QuerySet[BankMovement]:
    """Return movements newest first, with their status and `active_matches`."""
    matches = get_active_matches().select_related("payment__contact").order_by("created_at")
    movements = BankMovement.objects.prefetch_related(Prefetch("matches", matches, to_attr="active_matches"))
    return annotate_match_status(movements).order_by("-date", "-created_at", "-id")


def get_accounts() -> QuerySet[BankAccount]:
    """Return accounts with `balance_cents`, `last_movement_date` and `pending_count`."""
    movements = BankMovement.objects.filter(account=OuterRef("id"))
    pending_movements = annotate_match_status(movements.filter(is_ignored=False)).exclude(remaining_cents=0)
    movement_sum = Subquery(movements.values("account").annotate(total=Sum("amount_cents")).values("total"))
    pending_count = Subquery(pending_movements.values("account").annotate(total=models.Count("id")).values("total"))
    return BankAccount.objects.annotate(
        balance_cents=F("opening_balance_cents") + Coalesce(movement_sum, 0, output_field=CentsField()),
        last_movement_date=Subquery(movements.order_by("-date").values("date")[:1]),
        pending_count=Coalesce(pending_count, 0),
    ).order_by("is_archived", "created_at")
