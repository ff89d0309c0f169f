from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.inventory.models import StockLevel, StockMovement


def annotate_stock_quantity(products: QuerySet[Product], *, warehouse_id: UUID | None = None) -> QuerySet[Any]:
    """Add `stock_quantity` and `transit_quantity`: the totals of all warehouses, or those of `warehouse_id`."""
    levels = StockLevel.objects.filter(product=OuterRef("id"))
    if warehouse_id is not None:
        levels = levels.filter(warehouse_id=warehouse_id)

    def sum_levels(field: str) -> Coalesce:
        return Coalesce(Subquery(levels.values("product").annotate(total=Sum(field)).values("total")), Decimal(0))

    return products.annotate(stock_quantity=sum_levels("quantity"), transit_quantity=sum_levels("transit_quantity"))


def filter_low_stock(products: QuerySet[Any]) -> QuerySet[Any]:
    """Keep the tracked products at or below their low-stock level. `products` must have `stock_quantity`."""
    return products.filter(track_stock=True, low_stock_level__isnull=False, stock_quantity__lte=F("low_stock_level"))


def filter_in_transit(products: QuerySet[Any], *, company: Company) -> QuerySet[Any]:
    """Keep the products that have goods in transit. `products` must have `transit_quantity`."""
    # The subquery spares the database the per-product sum for every product that it excludes.
    levels = StockLevel.objects.filter(company=company, transit_quantity__gt=0)
    return products.filter(id__in=levels.values("product_id"), transit_quantity__gt=0)


def get_low_stock_products(*, company: Company) -> QuerySet[Any]:
    """Return the active products that are low in stock, by name, with `stock_quantity`."""
    products = Product.objects.filter(company=company, is_archived=False)
    # One join is cheaper than `annotate_stock_quantity`'s subquery per product when every product is read.
    products = products.annotate(stock_quantity=Sum("stock_levels__quantity", default=0))
    return filter_low_stock(products).order_by("name", "id")


def get_product_stock_levels(*, product_id: UUID) -> QuerySet[StockLevel]:
    """Return the product's levels with their warehouses, the default warehouse first."""
    levels = StockLevel.objects.filter(product_id=product_id).select_related("warehouse")
    return levels.order_by("-warehouse__is_default", "warehouse__name")


def compute_running_totals(*, movements: QuerySet[StockMovement], page: Sequence[StockMovement]) -> dict[int, Decimal]:
    """Return, by movement ID, the sum of `movements` up to each movement of `page`, which is newest first."""
    if not page:
        return {}
    total = movements.filter(id__lte=page[0].id).aggregate(total=Sum("quantity"))["total"]
    running_totals = {}
    for movement in page:
        running_totals[movement.id] = total
        total -= movement.quantity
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
