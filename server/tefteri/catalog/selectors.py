import re
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import BigIntegerField, OuterRef, QuerySet, Subquery, Value

from tefteri.catalog.models import PriceList, PriceListItem, Product
from tefteri.companies.models import Company
from tefteri.core.search import search_by_name


def get_barcode_variants(barcode: str) -> list[str]:
    """Return both forms of a UPC-A barcode, which readers report as 12 digits or as EAN-13 with a leading zero."""
    return [barcode[-12:], barcode.zfill(13)] if re.fullmatch(r"0?[0-9]{12}", barcode) else [barcode]


def search_products(
    *,
    company: Company,
    search: str = "",
    kind: str | None = None,
    category: str | None = None,
    barcode: str | None = None,
    ids: Iterable[UUID] | None = None,
    is_stock_tracked: bool = False,
    is_archived: bool = False,
) -> QuerySet[Product]:
    """Return the matching products, best match first. With `ids`, `is_archived` is ignored."""
    products = Product.objects.filter(company=company)
    products = products.filter(is_archived=is_archived) if ids is None else products.filter(id__in=ids)
    if kind:
        products = products.filter(kind=kind)
    if category:
        products = products.filter(category=category)
    if barcode:
        products = products.filter(barcode__in=get_barcode_variants(barcode))
    if is_stock_tracked:
        products = products.filter(track_stock=True)
    # The 12-digit form of a scanned barcode is part of both of its stored forms.
    return search_by_name(products, get_barcode_variants(search)[0], has_leading_code=True)


def annotate_list_price(products: QuerySet[Product], *, price_list: PriceList | None) -> QuerySet[Any]:
    """Add `list_price_cents`: the product's override in `price_list`, or None."""
    if price_list is None:
        return products.annotate(list_price_cents=Value(None, BigIntegerField()))
    prices = price_list.items.filter(product=OuterRef("id")).values("price_cents")
    return products.annotate(list_price_cents=Subquery(prices))


def get_price_overrides(*, price_list_id: UUID | None, product_ids: Iterable[UUID]) -> dict[UUID, int]:
    """Return the price list's prices without VAT, in cents, by product ID. Products with no override are absent."""
    if price_list_id is None:
        return {}
    items = PriceListItem.objects.filter(price_list_id=price_list_id, product_id__in=product_ids)
    return dict(items.values_list("product_id", "price_cents"))


def get_product_categories(*, company: Company) -> list[str]:
    products = Product.objects.filter(company=company, is_archived=False).exclude(category="")
    return list(products.order_by("category").values_list("category", flat=True).distinct())
