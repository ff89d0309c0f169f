"""Stock posting.

The product row is the lock of all its stock levels. Products are locked in ID order, so concurrent postings
cannot deadlock, and each posting runs the same four queries for any number of lines.
"""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Sum

from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.core.events import publish_event
from tefteri.core.limits import MAX_QUANTITY
from tefteri.inventory.errors import InsufficientStockError, StockLimitError
from tefteri.inventory.models import MovementReason, StockLevel, StockMovement, Warehouse

DEFAULT_WAREHOUSE_NAME = "Κεντρική αποθήκη"
BATCH_SIZE = 2000

LevelKey = tuple[UUID, UUID]


@dataclass(frozen=True)
class StockChange:
    product_id: UUID
    warehouse_id: UUID
    # Negative when goods leave the warehouse.
    quantity: Decimal
    # The request field that an `InsufficientStockError` points to, such as "lines.0.quantity".
    field: str | None = None


@dataclass(frozen=True)
class Shortfall:
    product_id: UUID
    product_name: str
    quantity: Decimal


@dataclass(frozen=True)
class LockedProduct:
    name: str
    track_stock: bool


def get_default_warehouse(*, company: Company) -> Warehouse:
    """Return the company's default warehouse, which is created on first use."""
    defaults = {"name": DEFAULT_WAREHOUSE_NAME}
    return Warehouse.objects.get_or_create(company=company, is_default=True, defaults=defaults)[0]


def lock_products(*, company: Company, product_ids: Iterable[UUID]) -> dict[UUID, LockedProduct]:
    """Lock the products until commit. A transaction that posts more than once locks all its products first."""
    rows = (
        Product.objects.filter(company=company, id__in=set(product_ids))
        .order_by("id")
        .select_for_update(no_key=True)
        .values_list("id", "name", "track_stock")
    )
    return {product_id: LockedProduct(name, track_stock) for product_id, name, track_stock in rows}


@contextmanager
def forbid_negative_stock(*, company: Company, product_ids: Iterable[UUID]) -> Iterator[None]:
    """Lock the products, and raise `InsufficientStockError` if the block as a whole takes more than a level has."""
    products = lock_products(company=company, product_ids=product_ids)
    levels = _load_levels(products)
    yield
    new_levels = _load_levels(products)
    changes = [StockChange(*key, new_levels[key].quantity - level.quantity) for key, level in levels.items()]
    if shortages := _find_shortages(company, _select_tracked_changes(changes, products), levels):
        raise _build_insufficient_stock_error(shortages[0], products, levels)


@transaction.atomic(savepoint=False)
def post_stock_movements(
    *,
    company: Company,
    changes: Sequence[StockChange],
    reason: MovementReason,
    document_id: UUID | None = None,
    operation_id: UUID | None = None,
    note: str = "",
    created_by_id: UUID | None = None,
    cover_shortfall: bool = False,
) -> list[Shortfall]:
    """Post one movement per change. Changes of products that do not track stock are skipped.

    With `MovementReason.TRANSIT`, what leaves the warehouse enters its transit quantity. A change that would make a
    level negative raises `InsufficientStockError` unless the company allows negative stock. With `cover_shortfall`
    an adjustment for the missing quantity is posted instead, and returned.
    """
    products = lock_products(company=company, product_ids=(change.product_id for change in changes))
    changes = _select_tracked_changes(changes, products)
    levels = _load_levels(change.product_id for change in changes)
    shortages = _find_shortages(company, changes, levels)
    if shortages and not cover_shortfall:
        raise _build_insufficient_stock_error(shortages[0], products, levels)

    postings = [(shortage, MovementReason.SHORTFALL) for shortage in shortages]
    postings += [(change, reason) for change in changes]
    movements = [
        StockMovement(
            company=company,
            product_id=change.product_id,
            warehouse_id=change.warehouse_id,
            quantity=change.quantity,
            transit_quantity=-change.quantity if movement_reason == MovementReason.TRANSIT else Decimal(0),
            reason=movement_reason,
            document_id=document_id,
            operation_id=operation_id,
            note=note,
            created_by_id=created_by_id,
        )
        for change, movement_reason in postings
    ]
    _save_movements(company, movements, levels)
    return [Shortfall(item.product_id, products[item.product_id].name, item.quantity) for item in shortages]


@transaction.atomic(savepoint=False)
def reverse_document_movements(
    *, company: Company, document_id: UUID, created_by_id: UUID | None = None, allow_negative: bool = False
) -> None:
    """Undo the document's net effect on stock. A repeated call posts nothing.

    Shortfall adjustments stay, because those goods existed. `allow_negative` is for a caller that posts again.
    """
    products, reversals = _build_reversals(company, document_id, created_by_id)
    levels = _load_levels(movement.product_id for movement in reversals)
    changes = [StockChange(movement.product_id, movement.warehouse_id, movement.quantity) for movement in reversals]
    shortages = _find_shortages(company, _select_tracked_changes(changes, products), levels)
    if shortages and not allow_negative:
        raise _build_insufficient_stock_error(shortages[0], products, levels)
    _save_movements(company, reversals, levels)


@transaction.atomic(savepoint=False)
def complete_transit(
    *,
    company: Company,
    document_id: UUID,
    destination_warehouse_id: UUID | None = None,
    created_by_id: UUID | None = None,
) -> None:
    """End the document's transit: its goods leave the company, or enter `destination_warehouse_id`."""
    movements = []
    for movement in _build_transit_reversals(company, document_id, created_by_id):
        movement.quantity = Decimal(0)
        movement.reason = MovementReason.TRANSFER if destination_warehouse_id else MovementReason.SALE
        movements.append(movement)
        if destination_warehouse_id:
            arrival = StockMovement(
                company=company,
                product_id=movement.product_id,
                warehouse_id=destination_warehouse_id,
                quantity=-movement.transit_quantity,
                reason=MovementReason.TRANSFER,
                document_id=document_id,
                created_by_id=created_by_id,
            )
            movements.append(arrival)
    _save_movements(company, movements, _load_levels(movement.product_id for movement in movements))


@transaction.atomic(savepoint=False)
def return_from_transit(*, company: Company, document_id: UUID, created_by_id: UUID | None = None) -> None:
    """Put the document's goods in transit back into the warehouse that they left."""
    movements = _build_transit_reversals(company, document_id, created_by_id)
    for movement in movements:
        movement.quantity = -movement.transit_quantity
        movement.reason = MovementReason.RETURN
    _save_movements(company, movements, _load_levels(movement.product_id for movement in movements))


def _build_transit_reversals(company: Company, document_id: UUID, created_by_id: UUID | None) -> list[StockMovement]:
    _, reversals = _build_reversals(company, document_id, created_by_id)
    return [movement for movement in reversals if movement.transit_quantity]


def _build_reversals(
    company: Company, document_id: UUID, created_by_id: UUID | None
) -> tuple[dict[UUID, LockedProduct], list[StockMovement]]:
    """Lock the document's products and return them, with the unsaved movements that negate its net movements."""
    movements = StockMovement.objects.filter(company=company, document_id=document_id)
    products = lock_products(company=company, product_ids=movements.values_list("product_id", flat=True))
    totals = (
        movements.exclude(reason=MovementReason.SHORTFALL)
        .values_list("product_id", "warehouse_id")
        .annotate(Sum("quantity"), Sum("transit_quantity"))
    )
    reversals = [
        StockMovement(
            company=company,
            product_id=product_id,
            warehouse_id=warehouse_id,
            quantity=-quantity,
            transit_quantity=-transit_quantity,
            reason=MovementReason.REVERSAL,
            document_id=document_id,
            created_by_id=created_by_id,
        )
        for product_id, warehouse_id, quantity, transit_quantity in totals
        if quantity or transit_quantity
    ]
    return products, reversals


def _select_tracked_changes(changes: Sequence[StockChange], products: dict[UUID, LockedProduct]) -> list[StockChange]:
    tracked_ids = {product_id for product_id, product in products.items() if product.track_stock}
    return [change for change in changes if change.quantity and change.product_id in tracked_ids]


def _load_levels(product_ids: Iterable[UUID]) -> dict[LevelKey, StockLevel]:
    levels = StockLevel.objects.filter(product_id__in=set(product_ids))
    return {(level.product_id, level.warehouse_id): level for level in levels}


def _get_available_quantity(levels: dict[LevelKey, StockLevel], key: LevelKey) -> Decimal:
    return max(levels[key].quantity, Decimal(0)) if key in levels else Decimal(0)


def _find_shortages(
    company: Company, changes: Sequence[StockChange], levels: dict[LevelKey, StockLevel]
) -> list[StockChange]:
    """Return, for each level that cannot supply its changes, the missing quantity and the last change's field."""
    if company.allow_negative_stock:
        return []
    remaining_quantities: dict[LevelKey, Decimal] = {}
    fields: dict[LevelKey, str | None] = {}
    for change in changes:
        key = (change.product_id, change.warehouse_id)
        remaining_quantities[key] = (
            remaining_quantities.get(key, _get_available_quantity(levels, key)) + change.quantity
        )
        fields[key] = change.field
    return [StockChange(*key, -quantity, fields[key]) for key, quantity in remaining_quantities.items() if quantity < 0]


def _build_insufficient_stock_error(
    shortage: StockChange, products: dict[UUID, LockedProduct], levels: dict[LevelKey, StockLevel]
) -> InsufficientStockError:
    return InsufficientStockError(
        product_id=shortage.product_id,
        product_name=products[shortage.product_id].name,
        available_quantity=_get_available_quantity(levels, (shortage.product_id, shortage.warehouse_id)),
        field=shortage.field,
    )


def _save_movements(company: Company, movements: list[StockMovement], levels: dict[LevelKey, StockLevel]) -> None:
    if not movements:
        return
    changed_levels: dict[LevelKey, StockLevel] = {}
    for movement in movements:
        key = (movement.product_id, movement.warehouse_id)
        level = changed_levels.get(key) or levels.get(key)
        if level is None:
            level = StockLevel(company=company, product_id=movement.product_id, warehouse_id=movement.warehouse_id)
        level.quantity += movement.quantity
        level.transit_quantity += movement.transit_quantity
        if max(abs(level.quantity), abs(movement.quantity), level.transit_quantity) > MAX_QUANTITY:
            raise StockLimitError(product_id=movement.product_id)
        changed_levels[key] = level

    StockLevel.objects.bulk_create(
        changed_levels.values(),
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["product", "warehouse"],
        update_fields=["quantity", "transit_quantity", "updated_at"],
    )
    StockMovement.objects.bulk_create(movements, batch_size=BATCH_SIZE)
    publish_event(company_id=company.id, resource="stock")
    # A product's representation includes its stock.
    publish_event(company_id=company.id, resource="products")
