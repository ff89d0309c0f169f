import random
from contextlib import suppress
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command
from django.db import transaction

from tefteri.catalog.models import Product
from tefteri.inventory.errors import InsufficientStockError
from tefteri.inventory.models import MovementReason, StockLevel, StockMovement
from tefteri.inventory.operations import OperationLine, StockOperation, StockOperationKind, post_stock_operation
from tefteri.inventory.selectors import find_inconsistent_levels, find_inconsistent_totals
from tefteri.inventory.services import (
    StockChange,
    complete_transit,
    get_default_warehouse,
    post_stock_movements,
    return_from_transit,
    reverse_document_movements,
)
from tests.clients import run_concurrently
from tests.inventory.factories import WarehouseFactory, create_stocked_product, get_stock_quantity


def post_operation(company, kind, products, quantity, warehouse, destination=None):
    lines = [OperationLine(product.id, Decimal(quantity)) for product in products]
    post_stock_operation(company=company, operation=StockOperation(uuid4(), kind, warehouse, lines, destination))


@pytest.mark.django_db(transaction=True)
def test_concurrent_sales_of_the_last_unit_sell_it_once(company):
    product = create_stocked_product(company, "1")
    change = StockChange(product.id, get_default_warehouse(company=company).id, Decimal(-1))

    def sell_unit():
        with suppress(InsufficientStockError):
            post_stock_movements(company=company, changes=[change], reason=MovementReason.SALE)

    run_concurrently([sell_unit] * 8)

    assert (StockMovement.objects.filter(reason="sale").count(), get_stock_quantity(product)) == (1, 0)


@pytest.mark.django_db(transaction=True)
def test_opposite_transfers_do_not_deadlock(company):
    shop, depot = WarehouseFactory.create_batch(2, company=company)
    products = [create_stocked_product(company, "100", shop) for _ in range(4)]
    post_operation(company, StockOperationKind.RECEIPT, products, "100", depot)
    to_depot = partial(post_operation, company, StockOperationKind.TRANSFER, products, "1", shop, depot)
    to_shop = partial(post_operation, company, StockOperationKind.TRANSFER, products[::-1], "3", depot, shop)

    run_concurrently([to_depot, to_shop] * 6)

    assert {(get_stock_quantity(item, shop), get_stock_quantity(item, depot)) for item in products} == {(112, 88)}


def post_random_operation(generator, company, products, warehouses, document_ids):
    source, destination = generator.sample(warehouses, 2)
    chosen_products = generator.sample(products, generator.randint(1, len(products)))
    quantity = Decimal(generator.randint(1, 9000)) / 1000
    document = {"company": company, "document_id": generator.choice(document_ids)}
    changes = [StockChange(product.id, source.id, -quantity) for product in chosen_products]
    operations = [
        *(
            partial(post_operation, company, kind, chosen_products, quantity, source, destination)
            for kind in StockOperationKind
        ),
        partial(post_stock_movements, changes=changes, reason=MovementReason.SALE, cover_shortfall=True, **document),
        partial(post_stock_movements, changes=changes, reason=MovementReason.TRANSIT, **document),
        partial(complete_transit, destination_warehouse_id=generator.choice([destination.id, None]), **document),
        partial(return_from_transit, **document),
        partial(reverse_document_movements, **document),
    ]
    with suppress(InsufficientStockError), transaction.atomic():
        generator.choice(operations)()


def test_levels_equal_their_movements_after_random_operations(company):
    generator = random.Random(2027)
    products = [create_stocked_product(company, "10") for _ in range(3)]
    warehouses = [get_default_warehouse(company=company), *WarehouseFactory.create_batch(2, company=company)]
    document_ids = [uuid4() for _ in range(4)]

    for _ in range(200):
        post_random_operation(generator, company, products, warehouses, document_ids)

    assert StockMovement.objects.count() > 200
    assert find_inconsistent_levels(company=company) == []
    assert find_inconsistent_totals(company=company) == []
    assert not StockLevel.objects.filter(quantity__lt=0).exists()


def test_verify_command_accepts_consistent_levels(company, capsys):
    create_stocked_product(company, "10")

    call_command("verify_stock")

    assert "Every stock level equals" in capsys.readouterr().out


@pytest.mark.parametrize("corrupted_quantity", [0, 9])
def test_verify_command_fails_on_a_wrong_level(company, corrupted_quantity):
    create_stocked_product(company, "10")
    StockLevel.objects.update(quantity=corrupted_quantity)

    with pytest.raises(CommandError, match="2 stock levels or totals differ"):
        call_command("verify_stock")


def test_verify_command_fails_on_a_wrong_product_total(company):
    create_stocked_product(company, "10")
    Product.objects.update(total_quantity=9)

    with pytest.raises(CommandError, match="1 stock levels or totals differ"):
        call_command("verify_stock")
