from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company
from tefteri.companies.records import create_idempotently
from tefteri.companies.roles import SELLER_ROLES
from tefteri.core.errors import ConflictError
from tefteri.core.events import publish_event
from tefteri.pos.models import CashMovement, OperationStatus, PaymentOperation, Register, Shift
from tefteri.pos.selectors.shifts import summarize_shift
from tefteri.pos.services.registers import lock_register


def get_or_open_shift(*, register: Register, user: User, opened_at: datetime) -> Shift:
    """The caller holds the lock of `register`."""
    defaults = {"company": register.company, "opened_by": user, "opened_at": opened_at}
    return Shift.objects.get_or_create(register=register, closed_at=None, defaults=defaults)[0]


@transaction.atomic
def open_shift(*, company: Company, user: User, register_id: UUID, opening_float_cents: int) -> Shift:
    """Open a shift, or set the float of the open one, which a first sale may have opened."""
    register = lock_register(company=company, register_id=register_id)
    shift = get_or_open_shift(register=register, user=user, opened_at=timezone.now())
    shift.opening_float_cents = opening_float_cents
    shift.save(update_fields=["opening_float_cents"])
    record_shift_change(shift, user, "shift.opened", {"opening_float_cents": opening_float_cents})
    return shift


def add_cash_movement(
    *, shift: Shift, user: User, movement_id: UUID | None, amount_cents: int, note: str
) -> CashMovement:
    def create_movement(record_id: UUID) -> CashMovement:
        lock_shift(shift)
        if shift.closed_at is not None:
            raise ConflictError(code="shift_closed", message=f"Shift {shift.id} is closed.")
        publish_event(company_id=shift.company_id, resource="pos", resource_id=shift.id, roles=SELLER_ROLES)
        return CashMovement.objects.create(
            id=record_id, company=shift.company, shift=shift, amount_cents=amount_cents, note=note, created_by=user
        )

    return create_idempotently(CashMovement, company=shift.company, record_id=movement_id, create=create_movement)


@transaction.atomic
def close_shift(*, shift: Shift, user: User, counted_cash_cents: int) -> Shift:
    """A repeated call returns the shift with its first count."""
    lock_shift(shift)
    if shift.closed_at is not None:
        return shift
    pending_operations = PaymentOperation.objects.filter(register=shift.register_id, status=OperationStatus.PENDING)
    if pending_operations.filter(cash_cents__gt=0, transaction_id="").exists():
        message = f"Register {shift.register_id} has a payment with a cash part whose outcome is unknown."
        raise ConflictError(code="shift_has_pending_payment", message=message)

    shift.expected_cash_cents = summarize_shift(shift).expected_cash_cents
    shift.counted_cash_cents = counted_cash_cents
    shift.closed_at = timezone.now()
    shift.closed_by = user
    shift.save()
    details = {"expected_cash_cents": shift.expected_cash_cents, "counted_cash_cents": counted_cash_cents}
    record_shift_change(shift, user, "shift.closed", details)
    return shift


def lock_shift(shift: Shift) -> None:
    lock_register(company=shift.company, register_id=shift.register_id)
    shift.refresh_from_db(fields=["opening_float_cents", "closed_at", "expected_cash_cents", "counted_cash_cents"])


def record_shift_change(shift: Shift, user: User, action: str, details: dict[str, int]) -> None:
    record_audit_entry(
        company=shift.company,
        user=user,
        action=action,
        resource_id=shift.id,
        label=shift.register.code,
        details=details,
    )
    publish_event(company_id=shift.company_id, resource="pos", resource_id=shift.id, roles=SELLER_ROLES)
