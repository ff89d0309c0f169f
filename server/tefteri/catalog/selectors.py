from collections.abc import Iterable
from uuid import UUID

from tefteri.catalog.models import PriceListItem, Product
from tefteri.companies.models import Company


def get_price_overrides(*, price_list_id: UUID | None, product_ids: Iterable[UUID]) -> dict[UUID, int]:
    """Return the price list's prices without VAT, in cents, by product ID. Products with no override are absent."""
    if price_list_id is None:
        return {}
    items = PriceListItem.objects.filter(price_list_id=price_list_id, product_id__in=product_ids)
    return dict(items.values_list("product_id", "price_cents"))


def get_product_categories(*, company: Company) -> list[str]:
    products = Product.objects.filter(company=company, is_archived=False).exclude(category="")
    return list(products.order_by("category").values_list("category", flat=True).distinct())
