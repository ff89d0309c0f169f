"""What the delivery of a shipment does to stock, and what it reports to AADE.

Each service takes a document that the caller's transaction has locked with `lock_document`.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from tefteri.accounts.models import User
from tefteri.documents.aggregate import DocumentAggregate, get_shipment, load_aggregate
from tefteri.documents.errors import DocumentStateError
from tefteri.documents.history import publish_document_change
from tefteri.documents.models import Document, DocumentLine, Shipment, TransitState, TransmissionOperation
from tefteri.documents.remainders import get_returned_quantities
from tefteri.documents.transmission.queue import enqueue_transmission
from tefteri.inventory.models import MovementReason
from tefteri.inventory.services import (
    StockChange,
    complete_transit,
    lock_products,
    post_stock_movements,
    return_from_transit,
)
from tefteri.provider.payloads import DeliveryOutcome

# It has no single recipient, so the issuer closes it with a return confirmation and no outcome.
CONSOLIDATED_NOTE_TYPE = "9.2"


def report_transfer_start(*, document: Document, started_at: datetime) -> None:
    _get_shipment_in_transit(document)
    enqueue_transmission(document, TransmissionOperation.TRANSFER_START, {"started_at": started_at.isoformat()})


def complete_shipment(*, document: Document, user: User | None) -> None:
    """The goods arrived: they leave the company, or enter the destination warehouse."""
    end_transit(document, TransitState.DELIVERED, user=user)
    if document.document_type == CONSOLIDATED_NOTE_TYPE:
        enqueue_transmission(document, TransmissionOperation.DELIVERY_RETURN)
    else:
        enqueue_transmission(document, TransmissionOperation.DELIVERY_OUTCOME, {"outcome": DeliveryOutcome.FULL})


def return_shipment(*, document: Document, user: User | None) -> None:
    """The recipient refused the goods: they go back to the warehouse that they left."""
    end_transit(document, TransitState.RETURNED, user=user)
    if document.document_type != CONSOLIDATED_NOTE_TYPE:
        enqueue_transmission(document, TransmissionOperation.DELIVERY_OUTCOME, {"outcome": DeliveryOutcome.NONE})
    enqueue_transmission(document, TransmissionOperation.DELIVERY_RETURN)


def end_transit(document: Document, state: TransitState, *, user: User | None) -> None:
    shipment = _get_shipment_in_transit(document)
    shipment.transit_state = state
    shipment.save(update_fields=["transit_state"])
    post_transit_end(load_aggregate(document), user=user)
    publish_document_change(document)


def post_transit_end(aggregate: DocumentAggregate, *, user: User | None) -> None:
    """Post the stock movements of the shipment's final `transit_state`, if it has one."""
    document, shipment = aggregate.document, aggregate.shipment
    user_id = user.id if user else None
    if shipment and shipment.transit_state == TransitState.DELIVERED:
        complete_transit(
            company=document.company,
            document_id=document.id,
            destination_warehouse_id=shipment.destination_warehouse_id,
            created_by_id=user_id,
        )
    elif shipment and shipment.transit_state == TransitState.RETURNED:
        _post_return(aggregate, user_id)


def _post_return(aggregate: DocumentAggregate, user_id: UUID | None) -> None:
    company, document = aggregate.document.company, aggregate.document
    outbound_lines = [line for line in aggregate.lines if line.goods_quantity < 0]
    returned_quantities = get_returned_quantities(outbound_lines)
    if not any(returned_quantities.values()):
        return_from_transit(company=company, document_id=document.id, created_by_id=user_id)
        return
    # A credit or a receiving note has already put some of the goods back, so only the rest returns.
    complete_transit(company=company, document_id=document.id, created_by_id=user_id)
    changes = [
        StockChange(line.product_id, document.warehouse_id, -line.goods_quantity - returned_quantities.get(line.id, 0))
        for line in outbound_lines
        if line.product_id and document.warehouse_id
    ]
    post_stock_movements(
        company=company, changes=changes, reason=MovementReason.RETURN, document_id=document.id, created_by_id=user_id
    )


def repost_returns_on_refused_shipments(
    document: Document, *, user: User | None, new_lines: Sequence[DocumentLine] = ()
) -> None:
    """Post on each refused shipment the goods that `document` took back from it and that `new_lines` no longer do.

    Call it before the stored lines are voided or replaced. The refusal returned only the rest, and these goods are in
    the warehouse with or without `document`.
    """
    stored_lines = document.lines.filter(goods_line__isnull=False, goods_quantity__gt=0).select_related("goods_line")
    sources = Document.objects.filter(id__in=stored_lines.values("goods_line__document_id"), is_void=False)
    # The lock serializes this with a concurrent refusal.
    source_ids = list(sources.order_by("id").select_for_update(no_key=True).values_list("id", flat=True))
    refused_sources = Document.objects.filter(id__in=source_ids, shipment__transit_state=TransitState.RETURNED)
    if not refused_sources:
        return
    product_ids = document.lines.values_list("product_id", flat=True)
    lock_products(company=document.company, product_ids=filter(None, product_ids))
    for source in refused_sources:
        new_quantities = _sum_returns_by_product(new_lines, source)
        changes = [
            StockChange(product_id, source.warehouse_id, quantity - new_quantities.get(product_id, 0))
            for product_id, quantity in _sum_returns_by_product(stored_lines, source).items()
            if source.warehouse_id
        ]
        post_stock_movements(
            company=document.company,
            changes=changes,
            reason=MovementReason.RETURN,
            document_id=source.id,
            created_by_id=user.id if user else None,
        )


def _sum_returns_by_product(lines: Iterable[DocumentLine], source: Document) -> dict[UUID, Decimal]:
    quantities: dict[UUID, Decimal] = defaultdict(Decimal)
    for line in lines:
        if line.product_id and line.goods_line and line.goods_line.document_id == source.id:
            quantities[line.product_id] += line.goods_quantity
    return quantities


def _get_shipment_in_transit(document: Document) -> Shipment:
    shipment = get_shipment(document)
    if shipment is None or shipment.transit_state != TransitState.IN_TRANSIT:
        raise DocumentStateError(document, "deliver")
    return shipment
