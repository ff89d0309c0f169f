"""Decides what each line moves, so that goods move once along order, delivery note, invoice and credit."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from tefteri.core.errors import DomainError
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.building.sources import build_unmatched_line_error
from tefteri.documents.conversions import CONVERSION_TYPES, get_conversion_types, is_prorated_credit
from tefteri.documents.models import Document, DocumentLine, LineLink
from tefteri.documents.remainders import (
    get_goods_line,
    get_line_remainders,
    get_returnable_quantities,
    get_source_lines,
)
from tefteri.tax.codes import MOVEMENT_PURPOSES, GoodsMovement
from tefteri.tax.document_types import DocumentGroup, StockEffect

OUTBOUND, STATIONARY, INBOUND = -1, 0, 1


def get_goods_direction(aggregate: DocumentAggregate) -> int:
    """Return the direction in which the document moves goods that no earlier document moved."""
    document, shipment = aggregate.document, aggregate.shipment
    match document.type_rules.stock_effect:
        case StockEffect.DECREASE:
            return OUTBOUND
        case StockEffect.INCREASE:
            return INBOUND
        case StockEffect.INCREASE_IF_RETURNED if document.goods_returned:
            return INBOUND
        case StockEffect.DECREASE_IF_RETURNED if document.goods_returned:
            return OUTBOUND
        case StockEffect.BY_MOVEMENT_PURPOSE if shipment and shipment.movement_purpose:
            is_own_stock = MOVEMENT_PURPOSES[shipment.movement_purpose].goods_movement != GoodsMovement.NONE
            return OUTBOUND if is_own_stock else STATIONARY
        case _:
            return STATIONARY


def apply_goods_movements(aggregate: DocumentAggregate) -> list[DomainError]:
    """Set each line's `goods_line` and `goods_quantity`. Return an error for each return of too many goods."""
    document = aggregate.document
    direction = get_goods_direction(aggregate)
    if direction and document.type_rules.is_credit and document.related_document and not is_prorated_credit(document):
        return _apply_uncorrelated_returns(aggregate, document.related_document, direction)
    returning_lines = []
    for line in aggregate.lines:
        line.goods_line = get_goods_line(line.source_line) if line.source_line else None
        if line.goods_line is None:
            is_credit_of_unmoved_goods = line.link in (LineLink.CREDIT, LineLink.REBATE)
            line.goods_quantity = Decimal(0) if is_credit_of_unmoved_goods else direction * line.quantity
        elif direction * line.goods_line.goods_quantity < 0 and line.link != LineLink.REBATE:
            returning_lines.append(line)
    return _apply_returns(document, returning_lines, direction) if returning_lines else []


def _apply_uncorrelated_returns(aggregate: DocumentAggregate, original: Document, direction: int) -> list[DomainError]:
    """The amounts of a 5.2 have no cap, but each line takes the goods of an original line with the same product."""
    document = aggregate.document
    product_lines = [line for line in aggregate.lines if line.product_id]
    original_lines = list(get_source_lines().filter(document=original))
    original_product_ids = {line.product_id for line in original_lines}
    goods_lines = [goods_line for line in original_lines if (goods_line := get_goods_line(line))]
    returnable_quantities = get_returnable_quantities(goods_lines, excluded_document_id=document.id)
    errors = []
    for line in product_lines:
        if line.product_id not in original_product_ids:
            errors.append(build_unmatched_line_error(line))
        elif candidates := [goods_line for goods_line in goods_lines if goods_line.product_id == line.product_id]:
            # The smallest remainder that covers the line, or else the largest, which the error then states.
            candidates.sort(key=lambda goods_line: returnable_quantities[goods_line.id])
            sufficient_lines = (item for item in candidates if returnable_quantities[item.id] >= line.quantity)
            line.goods_line = next(sufficient_lines, candidates[-1])
            returnable_quantities[line.goods_line.id] -= line.quantity
    return errors + _apply_returns(document, [line for line in product_lines if line.goods_line], direction)


def _apply_returns(document: Document, returning_lines: Sequence[DocumentLine], direction: int) -> list[DomainError]:
    goods_lines = [line.goods_line for line in returning_lines if line.goods_line]
    returnable_quantities = get_returnable_quantities(goods_lines, excluded_document_id=document.id)
    errors = []
    for line, goods_line in zip(returning_lines, goods_lines, strict=True):
        quantity = line.quantity
        if document.cancels_original:
            # Cancelling undoes only what the original itself moved and has not taken back.
            is_moved_by_original = goods_line.document_id == document.related_document_id
            quantity = min(quantity, returnable_quantities[goods_line.id]) if is_moved_by_original else Decimal(0)
        if quantity > returnable_quantities[goods_line.id]:
            errors.append(_build_return_error(line, returnable_quantities[goods_line.id]))
            continue
        returnable_quantities[goods_line.id] -= quantity
        line.goods_quantity = direction * quantity
        if line.link == LineLink.CONVERSION:
            line.link = LineLink.RETURN
    return errors


def find_conversion_errors(document: Document, lines: Sequence[DocumentLine]) -> list[DomainError]:
    """Return an error for each line that may not follow its source, or converts more than the source has left."""
    pairs = [
        (line, line.source_line)
        for line in lines
        if line.source_line and line.link in (LineLink.CONVERSION, LineLink.RETURN)
    ]
    remainders = get_line_remainders([source for _, source in pairs], excluded_document_id=document.id)
    remaining_quantities: dict[UUID, Decimal] = {key: item.convertible_quantity for key, item in remainders.items()}
    errors = []
    for line, source in pairs:
        if not _can_follow(document, line, source):
            message = f"A line of type {document.document_type} cannot follow line {source.id}."
            errors.append(
                DomainError(code="source_line_invalid", message=message, field=f"lines.{line.index}.quantity")
            )
        elif line.link == LineLink.CONVERSION:
            if line.quantity > remaining_quantities[source.id]:
                errors.append(_build_conversion_error(line, remaining_quantities[source.id]))
            remaining_quantities[source.id] = max(remaining_quantities[source.id] - line.quantity, Decimal(0))
    return errors


def _can_follow(document: Document, line: DocumentLine, source: DocumentLine) -> bool:
    is_correlated_note = source.document_id == document.related_document_id and not document.type_rules.has_values
    # Cancelling a quote or an order closes only its remainder, so a document that was issued from it stays valid.
    is_issued_from_pre_sale = document.number is not None and source.document.type_rules.group == DocumentGroup.PRE_SALE
    allowed_types = (
        CONVERSION_TYPES[source.document.document_type]
        if is_issued_from_pre_sale
        else get_conversion_types(source.document)
    )
    return (
        (is_correlated_note or document.document_type in allowed_types)
        and source.link != LineLink.RETURN
        and source.product_id == line.product_id
        and source.document.contact_id in (None, document.contact_id)
    )


def _build_return_error(line: DocumentLine, remaining_quantity: Decimal) -> DomainError:
    return DomainError(
        code="goods_already_returned",
        message=f"quantity {line.quantity} exceeds the {remaining_quantity} of these goods that can still come back.",
        field=f"lines.{line.index}.quantity",
        params={"remaining_quantity": str(remaining_quantity)},
    )


def _build_conversion_error(line: DocumentLine, remaining_quantity: Decimal) -> DomainError:
    return DomainError(
        code="conversion_quantity_exceeded",
        message=f"quantity {line.quantity} exceeds the {remaining_quantity} that the source line has left.",
        field=f"lines.{line.index}.quantity",
        params={"remaining_quantity": str(remaining_quantity)},
    )
