from uuid import uuid4

import pytest

from tefteri.core.time import get_today
from tefteri.inventory.models import Warehouse
from tefteri.inventory.services import get_default_warehouse
from tests.catalog.factories import ProductFactory
from tests.clients import get_errors
from tests.documents.factories import build_line, build_shipment, create_issued_document
from tests.inventory.factories import WarehouseFactory, create_stocked_product, get_stock_quantity

MOVEMENTS_URL = "/api/v1/stock-movements"
WAREHOUSES_URL = "/api/v1/warehouses"


@pytest.fixture
def product(company):
    return create_stocked_product(company, "10")


def post_operation(api_client, kind, *lines, **fields):
    body = {"kind": kind, "lines": [{"product_id": product.id, "quantity": quantity} for product, quantity in lines]}
    return api_client.post(MOVEMENTS_URL, {**body, **fields}, format="json")


@pytest.mark.parametrize(
    ("kind", "quantity", "expected"),
    [("receipt", "4", 14), ("issue", "4", 6), ("adjustment", "4", 4), ("adjustment", "0", 0)],
)
def test_operation_changes_the_level(api_client, product, kind, quantity, expected):
    post_operation(api_client, kind, (product, quantity))

    assert get_stock_quantity(product) == expected


def test_transfer_keeps_the_total(api_client, company, product):
    destination = WarehouseFactory(company=company)

    post_operation(api_client, "transfer", (product, "4"), destination_warehouse_id=destination.id)

    assert (get_stock_quantity(product, destination), get_stock_quantity(product)) == (4, 10)


def test_transfer_to_the_same_warehouse_is_refused(api_client, company, product):
    warehouse = get_default_warehouse(company=company)

    response = post_operation(api_client, "transfer", (product, "4"), destination_warehouse_id=warehouse.id)

    assert get_errors(response) == [("same_warehouse", "destination_warehouse_id")]


def test_repeated_operation_posts_once(api_client, product):
    operation_id = uuid4()

    for _ in range(2):
        post_operation(api_client, "receipt", (product, "4"), id=operation_id)

    assert get_stock_quantity(product) == 14


def test_one_short_line_refuses_the_whole_operation(api_client, company, product):
    short_product = create_stocked_product(company, "1")

    response = post_operation(api_client, "issue", (product, "4"), (short_product, "2"))

    assert get_errors(response) == [("insufficient_stock", "lines.1.quantity")]
    assert get_stock_quantity(product) == 10


def test_untracked_product_is_refused(api_client, company):
    response = post_operation(api_client, "receipt", (ProductFactory(company=company), "4"))

    assert get_errors(response) == [("product_not_tracked", "lines.0.product_id")]


def test_product_counted_twice_is_refused(api_client, product):
    response = post_operation(api_client, "adjustment", (product, "4"), (product, "5"))

    assert get_errors(response) == [("product_repeated", "lines.1.product_id")]


def test_operation_in_a_locked_period_is_refused(api_client, company, product):
    company.lock_date = get_today()
    company.save()

    assert get_errors(post_operation(api_client, "receipt", (product, "4"))) == [("period_locked", None)]


def test_running_total_continues_across_pages(api_client, product):
    post_operation(api_client, "issue", (product, "3"))
    post_operation(api_client, "receipt", (product, "5"))

    first_page = api_client.get(MOVEMENTS_URL, {"product_id": product.id, "page_size": 2}).json()
    second_page = api_client.get(MOVEMENTS_URL, {"product_id": product.id, "cursor": first_page["next"]}).json()

    rows = first_page["results"] + second_page["results"]
    assert [row["running_total"] for row in rows] == ["12.000", "7.000", "10.000"]


@pytest.mark.parametrize(("is_filtered", "expected"), [(False, ["10.000", "6.000", "10.000"]), (True, ["4.000"])])
def test_running_total_covers_the_listed_warehouses(api_client, company, product, is_filtered, expected):
    depot = WarehouseFactory(company=company)
    post_operation(api_client, "transfer", (product, "4"), destination_warehouse_id=depot.id)
    query = {"product_id": product.id} | ({"warehouse_id": depot.id} if is_filtered else {})

    rows = api_client.get(MOVEMENTS_URL, query).json()["results"]

    assert [row["running_total"] for row in rows] == expected


def test_new_company_lists_its_default_warehouse(api_client):
    warehouses = api_client.get(WAREHOUSES_URL).json()["results"]

    assert [(row["name"], row["is_default"]) for row in warehouses] == [("Κεντρική αποθήκη", True)]


def test_new_default_warehouse_replaces_the_old(api_client):
    api_client.post(WAREHOUSES_URL, {"name": "Κατάστημα", "is_default": True}, format="json")

    assert dict(Warehouse.objects.values_list("name", "is_default")) == {"Κεντρική αποθήκη": False, "Κατάστημα": True}


@pytest.mark.parametrize("fields", [{"is_default": False}, {"is_archived": True}])
def test_company_keeps_an_active_default_warehouse(api_client, company, fields):
    warehouse = get_default_warehouse(company=company)

    response = api_client.patch(f"{WAREHOUSES_URL}/{warehouse.id}", fields, format="json")

    assert get_errors(response) == [("default_warehouse_required", None)]


def test_warehouse_with_stock_cannot_be_archived(api_client, company):
    warehouse = WarehouseFactory(company=company)
    create_stocked_product(company, "1", warehouse)

    response = api_client.patch(f"{WAREHOUSES_URL}/{warehouse.id}", {"is_archived": True}, format="json")

    assert get_errors(response) == [("warehouse_has_stock", None)]


def test_destination_of_a_transfer_in_transit_cannot_be_archived(api_client, membership, company, product):
    warehouse = WarehouseFactory(company=company, street="Ερμού", street_number="1", postal_code="10563", city="Αθήνα")
    shipment = build_shipment(movement_purpose=8, destination_warehouse_id=warehouse.id)
    create_issued_document(membership, "9.3", contact=None, lines=[build_line(product, 3)], shipment=shipment)

    response = api_client.patch(f"{WAREHOUSES_URL}/{warehouse.id}", {"is_archived": True}, format="json")

    assert get_errors(response) == [("warehouse_has_incoming_transfer", None)]


def test_repeated_count_with_no_differences_posts_nothing(api_client, product):
    operation_id = uuid4()
    post_operation(api_client, "adjustment", (product, "10"), id=operation_id)
    post_operation(api_client, "issue", (product, "3"))

    post_operation(api_client, "adjustment", (product, "10"), id=operation_id)

    assert get_stock_quantity(product) == 7


@pytest.mark.parametrize("movement_count", [1, 10])
def test_product_history_runs_four_queries(api_client, product, movement_count, django_assert_num_queries):
    for _ in range(movement_count):
        post_operation(api_client, "receipt", (product, "1"))

    with django_assert_num_queries(4):
        api_client.get(MOVEMENTS_URL, {"product_id": product.id})


@pytest.mark.parametrize("warehouse_count", [1, 10])
def test_warehouse_list_runs_three_queries(api_client, company, warehouse_count, django_assert_num_queries):
    get_default_warehouse(company=company)
    WarehouseFactory.create_batch(warehouse_count, company=company)

    with django_assert_num_queries(3):
        api_client.get(WAREHOUSES_URL)
