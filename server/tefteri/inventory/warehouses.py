from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from tefteri.companies.models import Company
from tefteri.core.deletion import delete_unused_record
from tefteri.core.errors import DomainError
from tefteri.core.events import publish_event
from tefteri.core.locks import acquire_advisory_lock
from tefteri.inventory.models import Warehouse
from tefteri.inventory.selectors import get_nonzero_levels
from tefteri.inventory.services import get_default_warehouse


@transaction.atomic
def create_warehouse(*, company: Company, warehouse_id: UUID, fields: Mapping[str, Any]) -> Warehouse:
    _lock_warehouses(company)
    get_default_warehouse(company=company)
    warehouse = Warehouse(id=warehouse_id, company=company)
    _save_warehouse(warehouse, fields)
    return warehouse


@transaction.atomic
def update_warehouse(*, warehouse: Warehouse, fields: Mapping[str, Any]) -> None:
    _lock_warehouses(warehouse.company)
    warehouse.refresh_from_db()
    _save_warehouse(warehouse, fields)


@transaction.atomic
def delete_warehouse(*, warehouse: Warehouse) -> None:
    _lock_warehouses(warehouse.company)
    warehouse.refresh_from_db()
    if warehouse.is_default:
        raise _build_default_required_error()
    publish_event(company_id=warehouse.company_id, resource="warehouses", resource_id=warehouse.id)
    delete_unused_record(warehouse)


def _lock_warehouses(company: Company) -> None:
    acquire_advisory_lock(f"warehouses:{company.id}")


def _build_default_required_error() -> DomainError:
    return DomainError(code="default_warehouse_required", message="Make another warehouse the default first.")


def _save_warehouse(warehouse: Warehouse, fields: Mapping[str, Any]) -> None:
    was_default = warehouse.is_default
    for name, value in fields.items():
        setattr(warehouse, name, value)

    other_warehouses = Warehouse.objects.filter(company_id=warehouse.company_id).exclude(id=warehouse.id)
    if other_warehouses.filter(name=warehouse.name).exists():
        raise DomainError(code="duplicate_warehouse_name", message=f"name '{warehouse.name}' is taken.", field="name")
    if (was_default and not warehouse.is_default) or (warehouse.is_default and warehouse.is_archived):
        raise _build_default_required_error()
    if fields.get("is_archived") and get_nonzero_levels().filter(warehouse=warehouse).exists():
        raise DomainError(code="warehouse_has_stock", message=f"Warehouse {warehouse.id} still has stock.")
    if fields.get("is_archived") and warehouse.incoming_shipments.filter(transit_state="in_transit").exists():
        message = f"Warehouse {warehouse.id} is the destination of a transfer in transit."
        raise DomainError(code="warehouse_has_incoming_transfer", message=message)

    if warehouse.is_default:
        other_warehouses.update(is_default=False)
    warehouse.save()
    publish_event(company_id=warehouse.company_id, resource="warehouses", resource_id=warehouse.id)
