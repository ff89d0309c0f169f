from decimal import Decimal

from django.core.management import call_command
from django.db import connection

from tefteri.inventory.models import MovementReason
from tefteri.inventory.services import StockChange, post_stock_movements
from tests.inventory.factories import WarehouseFactory, create_stocked_product


def test_product_totals_start_from_the_existing_levels(company):
    # PostgreSQL alters no table that has pending deferred constraint checks.
    connection.cursor().execute("SET CONSTRAINTS ALL IMMEDIATE")
    call_command("migrate", "inventory", "0002", verbosity=0)
    depot = WarehouseFactory(company=company)
    product = create_stocked_product(company, "10", depot, low_stock_level=5)
    shipment = StockChange(product.id, depot.id, Decimal(-3))
    post_stock_movements(company=company, changes=[shipment], reason=MovementReason.TRANSIT)

    call_command("migrate", "inventory", verbosity=0)

    product.refresh_from_db()
    assert (product.total_quantity, product.total_transit_quantity, product.is_low_stock) == (7, 3, False)
