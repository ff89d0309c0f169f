from collections.abc import Iterator

from tefteri.core.errors import DomainError
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.models import Document, Shipment
from tefteri.inventory.services import get_default_warehouse
from tefteri.tax.codes import (
    INTERNAL_TRANSFER_PURPOSE,
    NO_VEHICLE_TRANSPORT_TYPE,
    OTHER_MOVEMENT_PURPOSE,
    OTHER_RECEIVING_PURPOSE,
    QUANTITY_CHECK_RECEIVING_PURPOSE,
)
from tefteri.tax.tax_ids import is_valid_greek_tax_id

_REQUIRED_ADDRESS_PARTS = ("street", "postal_code", "city")


def find_shipment_errors(aggregate: DocumentAggregate) -> Iterator[DomainError]:
    document, shipment = aggregate.document, aggregate.shipment
    if shipment is None:
        return
    needs_title = (
        shipment.movement_purpose == OTHER_MOVEMENT_PURPOSE or shipment.receiving_purpose == OTHER_RECEIVING_PURPOSE
    )
    if needs_title and not shipment.purpose_title:
        yield _build_required_error("purpose_title")
    if not (document.company.street and document.company.city):
        message = "The company's address needs a street and a city."
        yield DomainError(code="company_address_required", message=message)
    if document.type_rules.requires_receiving_purpose:
        yield from _find_receiving_errors(document, shipment)
    else:
        yield from _find_transport_errors(document, shipment)
        yield from _find_transfer_errors(document, shipment)


def find_warehouse_errors(aggregate: DocumentAggregate) -> Iterator[DomainError]:
    """A numbered document has already moved its goods, so only a draft is checked."""
    document, shipment = aggregate.document, aggregate.shipment
    if document.number is not None or not any(line.product_id and line.goods_quantity for line in aggregate.lines):
        return
    warehouses = {
        "warehouse_id": document.warehouse,
        "shipment.destination_warehouse_id": shipment.destination_warehouse if shipment else None,
    }
    for field, warehouse in warehouses.items():
        if warehouse and warehouse.is_archived:
            yield DomainError(code="warehouse_archived", message=f"Warehouse {warehouse.id} is archived.", field=field)


def _find_receiving_errors(document: Document, shipment: Shipment) -> Iterator[DomainError]:
    if shipment.receiving_purpose is None:
        yield _build_required_error("receiving_purpose")
    elif shipment.receiving_purpose == QUANTITY_CHECK_RECEIVING_PURPOSE and not document.type_rules.requires_original:
        yield _build_purpose_error(document, "receiving_purpose")


def _find_transport_errors(document: Document, shipment: Shipment) -> Iterator[DomainError]:
    for name in ("loading_address", "delivery_address"):
        address = getattr(shipment, name)
        yield from (_build_required_error(f"{name}.{part}") for part in _REQUIRED_ADDRESS_PARTS if not address[part])
    if shipment.transport_type != NO_VEHICLE_TRANSPORT_TYPE and not shipment.vehicle_number:
        yield _build_required_error("vehicle_number")
    if shipment.carrier_tax_id and not is_valid_greek_tax_id(shipment.carrier_tax_id):
        message = f"carrier_tax_id '{shipment.carrier_tax_id}' is not a valid Greek tax ID."
        yield DomainError(code="carrier_tax_id_invalid", message=message, field="shipment.carrier_tax_id")
    if shipment.dispatch_date and shipment.dispatch_date < document.issue_date:
        message = f"dispatch_date {shipment.dispatch_date} is before issue_date {document.issue_date}."
        yield DomainError(code="dispatch_date_in_past", message=message, field="shipment.dispatch_date")


def _find_transfer_errors(document: Document, shipment: Shipment) -> Iterator[DomainError]:
    if shipment.movement_purpose != INTERNAL_TRANSFER_PURPOSE:
        return
    if document.type_rules.has_values:
        yield _build_purpose_error(document, "movement_purpose")
    elif shipment.destination_warehouse_id is None:
        yield _build_required_error("destination_warehouse_id")
    elif shipment.destination_warehouse_id == (
        document.warehouse_id or get_default_warehouse(company=document.company).id
    ):
        message = "destination_warehouse_id is the warehouse that the goods leave."
        yield DomainError(code="destination_is_origin", message=message, field="shipment.destination_warehouse_id")


def _build_required_error(name: str) -> DomainError:
    return DomainError(code="required", message=f"{name} is required.", field=f"shipment.{name}")


def _build_purpose_error(document: Document, name: str) -> DomainError:
    message = f"Type {document.document_type} does not accept this {name}."
    return DomainError(code="purpose_invalid", message=message, field=f"shipment.{name}")
