"""Stock operations that a user enters without a document."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import models, transaction

from tefteri.catalog.models import Product
from tefteri.companies.lock_date import check_period_is_open
from tefteri.companies.models import Company
from tefteri.core.errors import DomainError, NotFoundError
from tefteri.core.time import get_today
from tefteri.inventory.models import MovementReason, PostedStockOperation, StockLevel, Warehouse
from tefteri.inventory.selectors import get_nonzero_levels
from tefteri.inventory.services import StockChange, get_default_warehouse, lock_products, post_stock_movements


class StockOperationKind(models.TextChoices):
    RECEIPT = "receipt"
    ISSUE = "issue"
    TRANSFER = "transfer"
    ADJUSTMENT = "adjustment"


MOVEMENT_REASONS = {
    StockOperationKind.RECEIPT: MovementReason.RECEIPT,
    StockOperationKind.ISSUE: MovementReason.ISSUE,
    StockOperationKind.TRANSFER: MovementReason.TRANSFER,
    StockOperationKind.ADJUSTMENT: MovementReason.ADJUST,
}


@dataclass(frozen=True)
class OperationLine:
    product_id: UUID
    # The counted quantity in an adjustment, and the moved quantity otherwise.
    quantity: Decimal


@dataclass(frozen=True)
class StockOperation:
    id: UUID
    kind: StockOperationKind
    warehouse: Warehouse
    lines: Sequence[OperationLine]
    destination_warehouse: Warehouse | None = None
    note: str = ""


@transaction.atomic
def post_stock_operation(*, company: Company, operation: StockOperation, created_by_id: UUID | None = None) -> None:
    """Post every line or none. A repeated call with the same `operation.id` posts nothing."""
    _, is_created = PostedStockOperation.objects.get_or_create(company=company, operation_id=operation.id)
    if not is_created:
        return
    check_period_is_open(company=company, date=get_today())
    _lock_and_check_lines(company, operation)
    post_stock_movements(
        company=company,
        changes=_build_changes(operation),
        reason=MOVEMENT_REASONS[operation.kind],
        operation_id=operation.id,
        note=operation.note,
        created_by_id=created_by_id,
    )


def post_opening_stock(
    *, company: Company, warehouse: Warehouse | None, quantities: Mapping[UUID, Decimal], created_by_id: UUID | None
) -> None:
    """Post `quantities`, by product ID, into `warehouse` or the default warehouse."""
    check_period_is_open(company=company, date=get_today())
    warehouse = warehouse or get_default_warehouse(company=company)
    changes = [StockChange(product_id, warehouse.id, quantity) for product_id, quantity in quantities.items()]
    post_stock_movements(company=company, changes=changes, reason=MovementReason.OPENING, created_by_id=created_by_id)


def check_product_has_no_stock(*, product: Product) -> None:
    """Sales of an untracked product post no movements, so a level that it kept would be wrong from then on."""
    if get_nonzero_levels().filter(product=product).exists():
        message = f"Product {product.id} has stock, so track_stock must stay on."
        raise DomainError(code="product_has_stock", message=message, field="track_stock")


def _lock_and_check_lines(company: Company, operation: StockOperation) -> None:
    products = lock_products(company=company, product_ids=(line.product_id for line in operation.lines))
    seen_product_ids = set()
    for index, line in enumerate(operation.lines):
        field = f"lines.{index}.product_id"
        product = products.get(line.product_id)
        if product is None:
            raise NotFoundError(field=field)
        params = {"product_name": product.name}
        if not product.track_stock:
            message = f"Product {line.product_id} does not track stock."
            raise DomainError(code="product_not_tracked", message=message, field=field, params=params)
        if line.product_id in seen_product_ids:
            message = f"Product {line.product_id} is on more than one line."
            raise DomainError(code="product_repeated", message=message, field=field, params=params)
        if not line.quantity and operation.kind != StockOperationKind.ADJUSTMENT:
            message = f"The quantity of a {operation.kind} must be positive."
            raise DomainError(code="min_value", message=message, field=f"lines.{index}.quantity")
        seen_product_ids.add(line.product_id)


def _build_changes(operation: StockOperation) -> list[StockChange]:
    def build_line_changes(warehouse: Warehouse, quantities: Sequence[Decimal]) -> list[StockChange]:
        return [
            StockChange(line.product_id, warehouse.id, quantities[index], f"lines.{index}.quantity")
            for index, line in enumerate(operation.lines)
        ]

    incoming = [line.quantity for line in operation.lines]
    outgoing = [-line.quantity for line in operation.lines]
    match operation.kind:
        case StockOperationKind.RECEIPT:
            return build_line_changes(operation.warehouse, incoming)
        case StockOperationKind.ISSUE:
            return build_line_changes(operation.warehouse, outgoing)
        case StockOperationKind.TRANSFER:
            destination = _get_destination(operation)
            return build_line_changes(operation.warehouse, outgoing) + build_line_changes(destination, incoming)
        case StockOperationKind.ADJUSTMENT:
            return build_line_changes(operation.warehouse, _calculate_count_differences(operation))


def _get_destination(operation: StockOperation) -> Warehouse:
    field = "destination_warehouse_id"
    if operation.destination_warehouse is None:
        raise DomainError(code="required", message=f"A transfer requires {field}.", field=field)
    if operation.destination_warehouse == operation.warehouse:
        raise DomainError(code="same_warehouse", message=f"{field} must differ from warehouse_id.", field=field)
    return operation.destination_warehouse


def _calculate_count_differences(operation: StockOperation) -> list[Decimal]:
    product_ids = [line.product_id for line in operation.lines]
    levels = StockLevel.objects.filter(warehouse=operation.warehouse, product_id__in=product_ids)
    quantities = dict(levels.values_list("product_id", "quantity"))
    return [line.quantity - quantities.get(line.product_id, 0) for line in operation.lines]
