import pytest

from tefteri.catalog.selectors import get_price_overrides
from tests.catalog.factories import PriceListFactory, PriceListItemFactory, ProductFactory
from tests.clients import get_errors
from tests.contacts.factories import ContactFactory

URL = "/api/v1/price-lists"


@pytest.fixture
def item(company):
    return PriceListItemFactory(price_list__company=company, price_cents=900)


def test_list_is_created_with_its_items(api_client, company):
    product = ProductFactory(company=company)
    body = {"name": "Εστίαση", "items": [{"product_id": product.id, "price_cents": 850}]}

    price_list_id = api_client.post(URL, body, format="json").json()["id"]

    assert get_price_overrides(price_list_id=price_list_id, product_ids=[product.id]) == {product.id: 850}


def test_products_carry_the_price_of_the_requested_list(api_client, company, item):
    ProductFactory(company=company, name="Ψωμί")

    products = api_client.get("/api/v1/products", {"price_list_id": item.price_list_id}).json()["results"]

    assert [product["list_price_cents"] for product in products] == [900, None]


def test_duplicate_name_is_refused(api_client, company):
    PriceListFactory(company=company, name="Εστίαση")

    response = api_client.post(URL, {"name": "Εστίαση"}, format="json")

    assert get_errors(response) == [("duplicate_price_list_name", "name")]


def test_setting_a_price_replaces_the_override(api_client, item):
    api_client.put(f"{URL}/{item.price_list_id}/items/{item.product_id}", {"price_cents": 800}, format="json")

    assert get_price_overrides(price_list_id=item.price_list_id, product_ids=[item.product_id]) == {
        item.product_id: 800
    }


def test_removed_price_has_no_override(api_client, item):
    api_client.delete(f"{URL}/{item.price_list_id}/items/{item.product_id}")

    assert get_price_overrides(price_list_id=item.price_list_id, product_ids=[item.product_id]) == {}


def test_list_counts_items_and_contacts(api_client, company, item):
    ContactFactory.create_batch(2, company=company, price_list=item.price_list)

    price_list = api_client.get(URL).json()["results"][0]

    assert (price_list["item_count"], price_list["contact_count"]) == (1, 2)


def test_items_are_searched_by_product(api_client, item):
    PriceListItemFactory(price_list=item.price_list, product__name="Φέτα ΠΟΠ")

    response = api_client.get(f"{URL}/{item.price_list_id}/items", {"search": "φετα"})

    assert [row["product_name"] for row in response.json()["results"]] == ["Φέτα ΠΟΠ"]


def test_deleting_a_list_keeps_its_contacts(api_client, company, item):
    contact = ContactFactory(company=company, price_list=item.price_list)

    api_client.delete(f"{URL}/{item.price_list_id}")

    contact.refresh_from_db()
    assert contact.price_list_id is None


@pytest.mark.parametrize("list_count", [1, 10])
def test_list_runs_two_queries(api_client, company, list_count, django_assert_num_queries):
    PriceListItemFactory.create_batch(list_count, price_list__company=company)

    with django_assert_num_queries(2):
        api_client.get(URL)


@pytest.mark.parametrize("item_count", [1, 10])
def test_item_list_runs_three_queries(api_client, company, item_count, django_assert_num_queries):
    price_list = PriceListFactory(company=company)
    PriceListItemFactory.create_batch(item_count, price_list=price_list)

    with django_assert_num_queries(3):
        api_client.get(f"{URL}/{price_list.id}/items")
