import pytest

from tefteri.catalog.models import Product
from tests.catalog.factories import ProductFactory
from tests.clients import get_errors
from tests.inventory.factories import WarehouseFactory, create_stocked_product

URL = "/api/v1/products"


def list_names(api_client, **query):
    return [product["name"] for product in api_client.get(URL, query).json()["results"]]


def post_product(api_client, **fields):
    return api_client.post(URL, {"name": "Φέτα ΠΟΠ", **fields}, format="json")


def test_new_product_does_not_track_stock(api_client):
    assert post_product(api_client).json()["track_stock"] is False


def test_opening_stock_turns_tracking_on(api_client):
    product = post_product(api_client, opening_stock="12.5").json()

    assert (product["track_stock"], product["stock_quantity"]) == (True, "12.500")


@pytest.mark.parametrize("price", [{"wholesale_price_cents": 1000}, {"retail_price_cents": 1130}])
def test_missing_price_follows_from_the_other(api_client, price):
    product = post_product(api_client, vat_category=2, **price).json()

    assert (product["wholesale_price_cents"], product["retail_price_cents"]) == (1000, 1130)


def test_product_of_an_exempt_company_defaults_to_the_exemption(api_client, company):
    company.vat_regime = "exempt"
    company.save()

    product = post_product(api_client).json()

    assert (product["vat_category"], product["exemption_code"]) == (7, 15)


def test_blank_code_follows_the_highest_numeric_code(api_client, company):
    ProductFactory(company=company, code="0220")
    ProductFactory(company=company, code="5201234567890")

    assert post_product(api_client, code="").json()["code"] == "00221"


def test_code_of_another_company_is_free(api_client, other_company):
    ProductFactory(company=other_company, code="A-100")

    assert post_product(api_client, code="A-100").status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"code": "A-100"}, ("duplicate_product_code", "code")),
        ({"barcode": "5201234567890"}, ("duplicate_barcode", "barcode")),
        ({"kind": "service", "opening_stock": "1"}, ("service_has_stock", "kind")),
        ({"unit": 7}, ("required", "unit_name")),
        ({"vat_category": 11}, ("max_value", "vat_category")),
        ({"vat_category": 7, "exemption_code": 99_999}, ("invalid_choice", "exemption_code")),
        ({"income_category": "category9"}, ("invalid_choice", "income_category")),
        ({"wholesale_price_cents": 99_999_999_999}, ("max_value", "retail_price_cents")),
    ],
)
def test_invalid_product_is_refused(api_client, company, fields, expected):
    ProductFactory(company=company, code="A-100", barcode="5201234567890")

    assert get_errors(post_product(api_client, **fields)) == [expected]


def test_tracking_stays_on_while_there_is_stock(api_client, company):
    product = create_stocked_product(company, "3")

    response = api_client.patch(f"{URL}/{product.id}", {"track_stock": False}, format="json")

    assert get_errors(response) == [("product_has_stock", "track_stock")]
    assert Product.objects.get().track_stock is True


def test_archiving_advances_the_update_time(api_client, company):
    product = ProductFactory(company=company)

    api_client.patch(f"{URL}/{product.id}", {"is_archived": True}, format="json")

    assert Product.objects.get(is_archived=True).updated_at > product.updated_at


def test_product_with_movements_cannot_be_deleted(api_client, company):
    response = api_client.delete(f"{URL}/{create_stocked_product(company, '3').id}")

    assert get_errors(response) == [("record_in_use", None)]


def test_cashier_sees_no_cost(create_role_client, company):
    product = ProductFactory(company=company, cost_cents=700)
    client = create_role_client("cashier")

    assert client.get(URL).json()["results"][0]["cost_cents"] is None
    assert client.get(f"{URL}/{product.id}").json()["cost_cents"] is None


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["Γάλα", "Μέλι", "Παράδοση"]),
        ({"is_low_stock": "true"}, ["Γάλα"]),
        ({"is_stock_tracked": "true"}, ["Γάλα", "Μέλι"]),
        ({"is_in_transit": "true"}, []),
        ({"category": "Τρόφιμα"}, ["Μέλι"]),
        ({"barcode": "520123"}, ["Γάλα"]),
        ({"kind": "service"}, ["Παράδοση"]),
        ({"search": "μελι"}, ["Μέλι"]),
    ],
)
def test_list_filters(api_client, company, query, expected):
    create_stocked_product(company, "5", name="Γάλα", low_stock_level=5, barcode="520123")
    create_stocked_product(company, "6", name="Μέλι", low_stock_level=5, category="Τρόφιμα")
    ProductFactory(company=company, name="Παράδοση", kind="service")
    ProductFactory(company=company, name="Παλιό", is_archived=True)

    assert list_names(api_client, **query) == expected


@pytest.mark.parametrize(("stored", "scanned"), [("0036000291452", "036000291452"), ("036000291452", "0036000291452")])
def test_upc_barcode_matches_with_or_without_its_leading_zero(api_client, company, stored, scanned):
    ProductFactory(company=company, name="Γάλα", barcode=stored)

    assert list_names(api_client, barcode=scanned) == ["Γάλα"]


def test_search_finds_a_upc_barcode_that_is_scanned_with_a_leading_zero(api_client, company):
    ProductFactory(company=company, name="Γάλα", barcode="036000291452")

    assert list_names(api_client, search="0036000291452") == ["Γάλα"]


def test_search_ranks_codes_then_names_that_start_with_the_text(api_client, company):
    for code, name in [("1", "Αβγά με γάλα"), ("2", "Γάλα φρέσκο"), ("ΓΑΛΑ-3", "Εβαπορέ")]:
        ProductFactory(company=company, code=code, name=name)

    assert list_names(api_client, search="γαλα") == ["Εβαπορέ", "Γάλα φρέσκο", "Αβγά με γάλα"]


@pytest.mark.parametrize("name", ["(50%) [α] {2}", "Α+Β*Γ?", "α\\β|γ^$", "μέλι & ~#"])
def test_search_treats_punctuation_as_text(api_client, company, name):
    ProductFactory(company=company, name=name)

    assert list_names(api_client, search=name) == [name]


def test_list_shows_the_stock_of_the_chosen_warehouse(api_client, company):
    create_stocked_product(company, "5")

    response = api_client.get(URL, {"warehouse_id": WarehouseFactory(company=company).id})

    assert response.json()["results"][0]["stock_quantity"] == "0.000"


def test_low_stock_compares_the_stock_of_the_chosen_warehouse(api_client, company):
    depot = WarehouseFactory(company=company)
    create_stocked_product(company, "9", depot, name="Γάλα", low_stock_level=5)
    create_stocked_product(company, "9", name="Μέλι", low_stock_level=5)

    assert list_names(api_client, warehouse_id=depot.id, is_low_stock="true") == ["Μέλι"]


def test_raising_the_low_stock_level_lists_the_product_with_its_stock(api_client, company):
    product = create_stocked_product(company, "9", low_stock_level=5)

    api_client.patch(f"{URL}/{product.id}", {"low_stock_level": "10"})

    rows = api_client.get(URL, {"is_low_stock": "true"}).json()["results"]
    assert [row["stock_quantity"] for row in rows] == ["9.000"]


def test_list_by_ids_includes_archived_products(api_client, company):
    products = [ProductFactory(company=company, is_archived=is_archived) for is_archived in (True, False, False)]

    response = api_client.get(URL, {"ids": f"{products[0].id},{products[1].id}"})

    assert {row["code"] for row in response.json()["results"]} == {products[0].code, products[1].code}


def test_categories_are_distinct_and_sorted(api_client, company):
    for category in ["Ποτά", "Καφές", "Ποτά", ""]:
        ProductFactory(company=company, category=category)

    assert api_client.get(f"{URL}/categories").json() == {"categories": ["Καφές", "Ποτά"]}


@pytest.mark.parametrize("product_count", [1, 20])
def test_list_runs_two_queries(api_client, company, product_count, django_assert_num_queries):
    for _ in range(product_count):
        create_stocked_product(company, "5")

    with django_assert_num_queries(2):
        api_client.get(URL, {"search": "καφες"})
