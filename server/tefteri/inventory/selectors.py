from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import F, FilteredRelation, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from tefteri.catalog.models import Product, build_low_stock_condition
from tefteri.companies.models import Company
from tefteri.inventory.models import StockLevel, StockMovement, Warehouse


def get_active_warehouse_id(warehouse: Warehouse | None) -> UUID | None:
    """Return None, which means the default warehouse, for a missing or archived `warehouse`."""
    return warehouse.id if warehouse and not warehouse.is_archived else None


def annotate_stock_quantity(products: QuerySet[Product], *, warehouse_id: UUID | None = None) -> QuerySet[Any]:
    """Add `stock_quantity` and `transit_quantity`: the totals of all warehouses, or those of `warehouse_id`."""
    if warehouse_id is None:
        return products.annotate(stock_quantity=F("total_quantity"), transit_quantity=F("total_transit_quantity"))
    level = FilteredRelation("stock_levels", condition=Q(stock_levels__warehouse_id=warehouse_id))
    return products.alias(level=level).annotate(
        stock_quantity=Coalesce("level__quantity", Decimal(0)),
        transit_quantity=Coalesce("level__transit_quantity", Decimal(0)),
    )


def filter_low_stock(products: QuerySet[Any], *, warehouse_id: UUID | None = None) -> QuerySet[Any]:
    """Keep the products that are low in stock. `products` must have the `stock_quantity` of `warehouse_id`."""
    return products.filter(build_low_stock_condition("stock_quantity") if warehouse_id else Q(is_low_stock=True))


def filter_in_transit(products: QuerySet[Any]) -> QuerySet[Any]:
    """Keep the products that have a `transit_quantity`. The condition on the total selects the partial index."""
    return products.filter(total_transit_quantity__gt=0, transit_quantity__gt=0)


def get_low_stock_products(*, company: Company) -> QuerySet[Any]:
    """Return the active products that are low in stock, by name, with `stock_quantity`."""
    products = Product.objects.filter(company=company, is_archived=False, is_low_stock=True)
    return annotate_stock_quantity(products).order_by("name", "id")


def get_product_stock_levels(*, product_id: UUID) -> QuerySet[StockLevel]:
    """Return the product's levels with their warehouses, the default warehouse first."""
    levels = StockLevel.objects.filter(product_id=product_id).select_related("warehouse")
    return levels.order_by("-warehouse__is_default", "warehouse__name")


def describe_movements(movements: QuerySet[Any]) -> QuerySet[Any, dict[str, Any]]:
    """Return the movements as dictionaries, with the names of their products, units and warehouses."""
    return movements.values(
        *("id", "product_id", "warehouse_id", "document_id"),
        *("quantity", "transit_quantity", "reason", "note", "created_at"),
        product_name=F("product__name"),
        unit=F("product__unit"),
        unit_name=F("product__unit_name"),
        warehouse_name=F("warehouse__name"),
    )


def compute_running_totals(
    *, page: Sequence[dict[str, Any]], product: Product, warehouse: Warehouse | None = None
) -> dict[int, Decimal]:
    """Return, by movement ID, the product's stock after each movement of `page`, which is newest first."""
    if not page:
        return {}
    # The stock less the later movements. The first page reads no movement, however long the history is.
    later_movements = StockMovement.objects.filter(
        product=OuterRef("product"), warehouse=OuterRef("warehouse"), id__gt=page[0]["id"]
    )
    later_quantity = Subquery(later_movements.values("product").annotate(total=Sum("quantity")).values("total"))
    levels = product.stock_levels.filter(warehouse=warehouse) if warehouse else product.stock_levels.all()
    total = levels.aggregate(total=Sum(F("quantity") - Coalesce(later_quantity, Decimal(0))))["total"]
    running_totals = {}
    for movement in page:
        running_totals[movement["id"]] = total
        total -= movement["quantity"]
    return running_totals


def get_nonzero_levels() -> QuerySet[StockLevel]:
    return StockLevel.objects.filter(~Q(quantity=0) | ~Q(transit_quantity=0))


def find_inconsistent_levels(*, company: Company) -> list[tuple[UUID, UUID]]:
    """Return the (product ID, warehouse ID) of each level that differs from the sum of its movements."""
    columns = ["product_id", "warehouse_id"]
    levels = get_nonzero_levels().filter(company=company).values_list(*columns, "quantity", "transit_quantity")
    totals = (
        StockMovement.objects.filter(company=company)
        .values_list(*columns)
        .annotate(total=Sum("quantity"), transit_total=Sum("transit_quantity"))
        .filter(~Q(total=0) | ~Q(transit_total=0))
    )
    # One statement reads one snapshot, so a concurrent posting cannot appear as a difference.
    differences = levels.difference(totals).union(totals.difference(levels))
    return sorted({(product_id, warehouse_id) for product_id, warehouse_id, *_ in differences})


def find_inconsistent_totals(*, company: Company) -> list[UUID]:
    """Return the ID of each product whose stock totals differ from the sums of its levels."""
    products = Product.objects.filter(company=company).alias(
        quantity=Sum("stock_levels__quantity", default=0),
        transit_quantity=Sum("stock_levels__transit_quantity", default=0),
    )
    mismatches = products.exclude(quantity=F("total_quantity"), transit_quantity=F("total_transit_quantity"))
    return list(mismatches.values_list("id", flat=True))
