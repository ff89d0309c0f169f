import hashlib
from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.db.models import Max, QuerySet

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company
from tefteri.companies.records import get_company_record
from tefteri.core.errors import ConflictError
from tefteri.core.events import publish_event
from tefteri.core.locks import acquire_advisory_lock
from tefteri.documents.models import Series, SeriesKind
from tefteri.inventory.models import Warehouse
from tefteri.inventory.selectors import get_active_warehouse_id
from tefteri.inventory.services import get_default_warehouse
from tefteri.pos.models import Register, ScaleSettings

SERIES_CODE_SUFFIXES = {
    SeriesKind.DEVICE: "",
    SeriesKind.REGISTER: "\N{GREEK CAPITAL LETTER KAPPA}",
    SeriesKind.RECOVERY: "\N{GREEK CAPITAL LETTER ALPHA}",
}


@transaction.atomic
def set_up_register(*, company: Company, secret: str, device_name: str) -> Register:
    """Return the register of the installation that holds `secret`, creating it on the first call."""
    secret_hash = hashlib.sha256(secret.encode()).hexdigest()
    acquire_advisory_lock(f"registers:{company.id}")
    registers = Register.objects.filter(company=company)
    if register := registers.filter(secret_hash=secret_hash).first():
        return register

    last_number = registers.aggregate(last_number=Max("number"))["last_number"] or 0
    register = Register(company=company, number=last_number + 1, secret_hash=secret_hash, device_name=device_name)
    used_codes = set(Series.objects.filter(company=company).values_list("code", flat=True))
    while any(register.code + suffix in used_codes for suffix in SERIES_CODE_SUFFIXES.values()):
        register.number += 1
    register.save(force_insert=True)
    return register


@transaction.atomic
def update_register(*, register: Register, user: User, terminal_id: str, warehouse: Warehouse | None) -> Register:
    # One gateway serves all companies, so a shared terminal would let one company charge another's customers.
    if terminal_id and lock_terminal(terminal_id).exclude(company=register.company).exists():
        message = f"Terminal {terminal_id} belongs to another company."
        raise ConflictError(code="terminal_in_use", message=message, field="terminal_id")
    register.terminal_id = terminal_id
    register.warehouse = warehouse
    save_register_settings(register, user=user)
    return register


@transaction.atomic
def assign_terminal(*, register: Register, terminal_id: str) -> int:
    """Give the terminal to `register`, for the operator. Return how many registers of other companies lost it."""
    previous_registers = list(lock_terminal(terminal_id).exclude(company=register.company))
    for previous_register in previous_registers:
        previous_register.terminal_id = ""
        save_register_settings(previous_register, user=None)
    register.terminal_id = terminal_id
    save_register_settings(register, user=None)
    return len(previous_registers)


def lock_terminal(terminal_id: str) -> QuerySet[Register]:
    """Return the registers of all companies that name the terminal, in either letter case."""
    acquire_advisory_lock(f"terminal:{terminal_id.upper()}")
    return Register.objects.filter(terminal_id__iexact=terminal_id)


def save_register_settings(register: Register, *, user: User | None) -> None:
    register.save(update_fields=["terminal_id", "warehouse"])
    record_audit_entry(
        company=register.company,
        user=user,
        action="register.updated",
        resource_id=register.id,
        label=register.code,
        details={"terminal_id": register.terminal_id},
    )
    publish_event(company_id=register.company_id, resource="company")


@transaction.atomic
def update_scale_settings(*, company: Company, user: User, price_label_prefixes: Iterable[int]) -> ScaleSettings:
    values = {"price_label_prefixes": sorted(set(price_label_prefixes))}
    scale_settings, _ = ScaleSettings.objects.update_or_create(company=company, defaults=values)
    record_audit_entry(company=company, user=user, action="scale_settings.updated", details=values)
    publish_event(company_id=company.id, resource="company")
    return scale_settings


def lock_register(*, company: Company, register_id: UUID) -> Register:
    registers = Register.objects.select_for_update(no_key=True)
    register = get_company_record(registers, company=company, record_id=register_id, field="register_id")
    register.company = company
    return register


def get_stock_warehouse_id(register: Register) -> UUID:
    return get_active_warehouse_id(register.warehouse) or get_default_warehouse(company=register.company).id


def get_register_series(*, register: Register, document_type: str, kind: SeriesKind) -> Series:
    """Return one of the register's series, which appears with its first receipt."""
    series, _ = Series.objects.get_or_create(
        company=register.company,
        document_type=document_type,
        code=register.code + SERIES_CODE_SUFFIXES[kind],
        defaults={"kind": kind},
    )
    return series
