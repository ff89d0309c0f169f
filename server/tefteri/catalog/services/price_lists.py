from collections.abc import Mapping
from uuid import UUID

from django.db import transaction

from tefteri.catalog.models import PriceList, PriceListItem, Product
from tefteri.catalog.services.products import lock_catalog
from tefteri.companies.models import Company
from tefteri.companies.records import get_company_records
from tefteri.companies.roles import READER_ROLES
from tefteri.core.errors import DomainError
from tefteri.core.events import publish_event


@transaction.atomic
def create_price_list(*, company: Company, price_list_id: UUID, name: str, prices: Mapping[UUID, int]) -> PriceList:
    price_list = PriceList(id=price_list_id, company=company)
    rename_price_list(price_list=price_list, name=name)
    set_prices(price_list=price_list, prices=prices)
    return price_list


@transaction.atomic
def rename_price_list(*, price_list: PriceList, name: str) -> None:
    lock_catalog(company=price_list.company)
    if PriceList.objects.filter(company=price_list.company, name=name).exclude(id=price_list.id).exists():
        raise DomainError(code="duplicate_price_list_name", message=f"name '{name}' is taken.", field="name")
    price_list.name = name
    price_list.save()
    _publish_change(price_list)


@transaction.atomic
def delete_price_list(*, price_list: PriceList) -> None:
    """Delete the list. Its contacts return to the products' own prices, and issued documents keep theirs."""
    _publish_change(price_list)
    publish_event(company_id=price_list.company_id, resource="contacts", roles=READER_ROLES)
    price_list.delete()


def set_prices(*, price_list: PriceList, prices: Mapping[UUID, int]) -> None:
    """Add or replace overrides. `prices` holds cents without VAT, by product ID."""
    get_company_records(Product.objects.only("id"), company=price_list.company, record_ids=prices, field="items")
    items = [
        PriceListItem(company=price_list.company, price_list=price_list, product_id=product_id, price_cents=cents)
        for product_id, cents in sorted(prices.items())
    ]
    PriceListItem.objects.bulk_create(
        items, update_conflicts=True, unique_fields=["price_list", "product"], update_fields=["price_cents"]
    )
    _publish_change(price_list)


def remove_price(*, price_list: PriceList, product: Product) -> None:
    price_list.items.filter(product=product).delete()
    _publish_change(price_list)


def _publish_change(price_list: PriceList) -> None:
    publish_event(
        company_id=price_list.company_id, resource="price-lists", resource_id=price_list.id, roles=READER_ROLES
    )
