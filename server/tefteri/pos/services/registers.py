import hashlib
from uuid import UUID

from django.db import transaction
from django.db.models import Max

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company
from tefteri.companies.records import get_company_record
from tefteri.core.errors import ConflictError
from tefteri.core.events import publish_event
from tefteri.core.locks import acquire_advisory_lock
from tefteri.documents.models import Series, SeriesKind
from tefteri.inventory.models import Warehouse
from tefteri.inventory.services import get_default_warehouse
from tefteri.pos.models import Register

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
    if terminal_id:
        # One gateway serves all companies, so a shared terminal would let one company charge another's customers.
        acquire_advisory_lock(f"terminal:{terminal_id}")
        if Register.objects.filter(terminal_id=terminal_id).exclude(company=register.company).exists():
            message = f"Terminal {terminal_id} belongs to another company."
            raise ConflictError(code="terminal_in_use", message=message, field="terminal_id")
    register.terminal_id = terminal_id
    register.warehouse = warehouse
    register.save(update_fields=["terminal_id", "warehouse"])
    record_audit_entry(
        company=register.company,
        user=user,
        action="register.updated",
        resource_id=register.id,
        label=register.code,
        details={"terminal_id": terminal_id},
    )
    publish_event(company_id=register.company_id, resource="company")
    return register


def lock_register(*, company: Company, register_id: UUID) -> Register:
    registers = Register.objects.select_for_update(no_key=True)
    register = get_company_record(registers, company=company, record_id=register_id, field="register_id")
    register.company = company
    return register


def get_register_warehouse_id(register: Register) -> UUID:
    """An archived warehouse has no stock, so its registers sell from the default one."""
    if register.warehouse and not register.warehouse.is_archived:
        return register.warehouse.id
    return get_default_warehouse(company=register.company).id


def get_register_series(*, register: Register, document_type: str, kind: SeriesKind) -> Series:
    """Return one of the register's series, which appears with its first receipt."""
    series, _ = Series.objects.get_or_create(
        company=register.company,
        document_type=document_type,
        code=register.code + SERIES_CODE_SUFFIXES[kind],
        defaults={"kind": kind},
    )
    return series
