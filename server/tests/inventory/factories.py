from decimal import Decimal

import factory
from django.db.models import Sum

from tefteri.inventory.models import MovementReason, StockLevel, Warehouse
from tefteri.inventory.services import StockChange, get_default_warehouse, post_stock_movements
from tests.catalog.factories import ProductFactory
from tests.companies.factories import CompanyFactory


class WarehouseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Warehouse

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Αποθήκη {index}")


def create_stocked_product(company, quantity, warehouse=None, **product_fields):
    product = ProductFactory(company=company, track_stock=True, **product_fields)
    warehouse = warehouse or get_default_warehouse(company=company)
    change = StockChange(product.id, warehouse.id, Decimal(quantity))
    post_stock_movements(company=company, changes=[change], reason=MovementReason.OPENING)
    return product


def get_stock_quantity(product, warehouse=None, field="quantity"):
    levels = StockLevel.objects.filter(product=product)
    if warehouse is not None:
        levels = levels.filter(warehouse=warehouse)
    return levels.aggregate(total=Sum(field, default=0))["total"]


def get_transit_quantity(product):
    return get_stock_quantity(product, field="transit_quantity")
