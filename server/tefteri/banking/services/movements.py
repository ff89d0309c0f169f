import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from tefteri.banking.models import BankAccount, BankMovement
from tefteri.banking.selectors import get_active_matches
from tefteri.banking.services.changes import record_bank_change
from tefteri.companies.lock_date import check_period_is_open
from tefteri.companies.models import Membership
from tefteri.core.errors import ConflictError, DomainError, NotFoundError
from tefteri.core.formatting import format_date, format_money
from tefteri.core.time import get_today

# Banks book a weekend's or a holiday's movements on the next business day.
MAX_DAYS_AHEAD = 7
EARLIEST_MOVEMENT_DATE = datetime.date(2000, 1, 1)


def is_plausible_date(date: datetime.date, *, today: datetime.date) -> bool:
    return EARLIEST_MOVEMENT_DATE <= date <= today + datetime.timedelta(days=MAX_DAYS_AHEAD)


@transaction.atomic
def create_movement(
    *,
    membership: Membership,
    movement_id: UUID,
    account: BankAccount,
    date: datetime.date,
    amount_cents: int,
    description: str,
) -> BankMovement:
    if not is_plausible_date(date, today=get_today()):
        raise DomainError(
            code="bank_date_out_of_range", message=f"date {date} is too old or in the future.", field="date"
        )
    check_period_is_open(company=membership.company, date=date, field="date")
    movement = BankMovement.objects.create(
        id=movement_id,
        company=membership.company,
        account=account,
        date=date,
        amount_cents=amount_cents,
        description=description,
    )
    record_movement_change(membership, action="bank_movement.created", movement=movement)
    return movement


@transaction.atomic
def set_movement_ignored(*, membership: Membership, movement: BankMovement, is_ignored: bool) -> None:
    movement = lock_movement(movement)
    movement.is_ignored = is_ignored
    movement.save(update_fields=["is_ignored"])
    record_movement_change(membership, action="bank_movement.updated", movement=movement)


@transaction.atomic
def delete_movement(*, membership: Membership, movement: BankMovement) -> None:
    _delete_unmatched_movements(membership, BankMovement.objects.filter(id=movement.id))
    record_movement_change(membership, action="bank_movement.deleted", movement=movement)


@transaction.atomic
def undo_import(*, membership: Membership, import_id: UUID) -> None:
    """Delete the movements that one statement import added."""
    movements = BankMovement.objects.filter(company=membership.company, import_id=import_id)
    deleted_count = _delete_unmatched_movements(membership, movements)
    record_bank_change(membership, action="bank_import.undone", resource_id=import_id, label=str(deleted_count))


def lock_movement(movement: BankMovement) -> BankMovement:
    locked_movement = BankMovement.objects.select_for_update().filter(id=movement.id).first()
    if locked_movement is None:
        raise NotFoundError(message=f"Movement {movement.id} was deleted.")
    return locked_movement


def record_movement_change(membership: Membership, *, action: str, movement: BankMovement) -> None:
    label = f"{format_date(movement.date)} · {format_money(movement.amount_cents)}"
    record_bank_change(membership, action=action, resource_id=movement.id, label=label)


def _delete_unmatched_movements(membership: Membership, movements: QuerySet[BankMovement]) -> int:
    dates = list(movements.select_for_update().order_by("id").values_list("date", flat=True))
    if not dates:
        raise NotFoundError(message="No movement was found.")
    check_period_is_open(company=membership.company, date=min(dates))
    if get_active_matches().filter(movement__in=movements).exists():
        raise ConflictError(code="bank_movement_is_matched", message="A movement is matched; unmatch it first.")
    movements.only("id").delete()
    return len(dates)
