from datetime import timedelta

import pytest
import time_machine
from django.core.management import CommandError, call_command
from django.utils import timezone

from tefteri.documents.models import Document, Series
from tefteri.pos.models import Register
from tefteri.pos.selectors import catalog
from tests.catalog.factories import ProductFactory
from tests.clients import get_errors
from tests.inventory.factories import WarehouseFactory, create_stocked_product, get_stock_quantity
from tests.pos.factories import build_sale_line, create_register, post_cash_sale


def set_up_register(client, secret="a" * 32):
    return client.post("/api/v1/pos/registers", {"secret": secret}, "json").json()


def test_each_secret_has_one_register(api_client):
    codes = [set_up_register(api_client, secret * 32)["register"]["code"] for secret in "aba"]

    assert codes == ["Τ1", "Τ2", "Τ1"]


def test_set_up_creates_no_series(api_client):
    set_up_register(api_client)

    assert not Series.objects.exists()


def test_register_code_avoids_an_existing_series(api_client, company):
    Series.objects.create(company=company, document_type="11.1", code="Τ1")

    assert set_up_register(api_client)["register"]["code"] == "Τ2"


def test_reinstalled_device_continues_its_numbers(api_client):
    set_up_register(api_client)
    post_cash_sale(api_client, Register.objects.get(), number=7)

    assert set_up_register(api_client)["next_numbers"] == {"11.1": 8, "11.2": 1}


def test_best_sellers_are_ordered_by_how_often_they_sell(api_client, register, company):
    less_sold_product, best_seller = ProductFactory.create_batch(2, company=company)
    post_cash_sale(api_client, register, [build_sale_line(less_sold_product), build_sale_line(best_seller)], number=1)
    post_cash_sale(api_client, register, [build_sale_line(best_seller)], number=2)

    assert set_up_register(api_client)["best_seller_ids"] == [str(best_seller.id), str(less_sold_product.id)]


@pytest.mark.parametrize("terminal_id", ["TID-9", "tid-9"])
def test_terminal_of_another_company_is_refused(api_client, register, other_company, terminal_id):
    create_register(other_company, terminal_id="TID-9")

    response = api_client.put(f"/api/v1/pos/registers/{register.id}", {"terminal_id": terminal_id}, "json")

    assert get_errors(response) == [("terminal_in_use", "terminal_id")]


def test_assign_terminal_takes_the_terminal_from_another_company(register, company, other_company):
    other_register = create_register(other_company, terminal_id="TID-9")

    call_command("assign_terminal", "TID-9", owner_email=company.owner.email, tax_id=company.tax_id, register_number=1)

    assert dict(Register.objects.values_list("id", "terminal_id")) == {register.id: "TID-9", other_register.id: ""}


def test_assign_terminal_refuses_an_unknown_register(company):
    with pytest.raises(CommandError, match="has no register 1"):
        call_command("assign_terminal", "T", owner_email=company.owner.email, tax_id=company.tax_id, register_number=1)


def test_scale_labels_encode_a_weight_by_default(api_client):
    assert set_up_register(api_client)["price_label_prefixes"] == []


def test_scale_settings_reach_a_new_register(api_client):
    api_client.put("/api/v1/pos/scale-settings", {"price_label_prefixes": [22, 21, 22]}, "json")

    assert set_up_register(api_client)["price_label_prefixes"] == [21, 22]


def test_rejected_receipt_has_the_error_code_of_the_provider(api_client, register):
    receipt_id = post_cash_sale(api_client, register).json()["id"]
    Document.objects.update(status="failed", error_code="217")

    assert api_client.get(f"/api/v1/pos/receipts/{receipt_id}").json()["document"]["error_code"] == "217"


def test_product_changes_hold_only_what_changed(api_client, company):
    with time_machine.travel(timezone.now() - timedelta(hours=1)):
        _, changed_product = ProductFactory.create_batch(2, company=company)
    updated_since = api_client.get("/api/v1/pos/products").json()["next_updated_since"]
    changed_product.save()

    changes = api_client.get("/api/v1/pos/products", {"updated_since": updated_since}).json()

    assert ([row["id"] for row in changes["products"]], changes["product_count"]) == ([str(changed_product.id)], 2)


def test_product_pages_cover_the_catalog(api_client, company, monkeypatch):
    monkeypatch.setattr(catalog, "PRODUCT_PAGE_SIZE", 2)
    ProductFactory.create_batch(3, company=company)

    first_page = api_client.get("/api/v1/pos/products").json()
    last_page = api_client.get("/api/v1/pos/products", {"after_id": first_page["next_after_id"]}).json()

    assert len({row["id"] for row in first_page["products"] + last_page["products"]}) == 3
    assert (last_page["next_after_id"], last_page["product_count"]) == (None, 3)


def test_stock_changes_include_a_sale(api_client, register, company):
    with time_machine.travel(timezone.now() - timedelta(hours=1)):
        create_stocked_product(company, "9")
        sold_product = create_stocked_product(company, "5")
    url = f"/api/v1/pos/registers/{register.id}/stock"
    updated_since = api_client.get(url).json()["next_updated_since"]
    post_cash_sale(api_client, register, [build_sale_line(sold_product)])

    assert api_client.get(url, {"updated_since": updated_since}).json()["quantities"] == {str(sold_product.id): "4.000"}


@pytest.mark.parametrize(("search", "expected_numbers"), [("", [2, 1]), ("2", [2]), ("Τ1 1", [1]), ("φέτα", [])])
def test_receipts_are_found_by_number(api_client, register, search, expected_numbers):
    for number in (1, 2):
        post_cash_sale(api_client, register, number=number)

    rows = api_client.get("/api/v1/pos/receipts", {"search": search}).json()["results"]

    assert [row["number"] for row in rows] == expected_numbers


def test_receipt_in_the_recovery_series_is_found_by_its_printed_number(api_client, register):
    for _ in range(2):
        post_cash_sale(api_client, register, number=42)

    rows = api_client.get("/api/v1/pos/receipts", {"search": "42"}).json()["results"]

    assert [row["external_number"] for row in rows] == [f"{register.code} 42", ""]


def test_register_of_an_archived_warehouse_sells_from_the_default_one(api_client, company):
    product = create_stocked_product(company, 5)
    register = create_register(company, warehouse=WarehouseFactory(company=company, is_archived=True))

    post_cash_sale(api_client, register, [build_sale_line(product)], is_offline=True)

    assert get_stock_quantity(product) == 4


def test_online_and_offline_receipts_have_the_same_issuer(api_client, register, company):
    receipt_id = post_cash_sale(api_client, register).json()["id"]

    issuer = api_client.get(f"/api/v1/pos/receipts/{receipt_id}").json()["document"]["issuer"]

    assert issuer == set_up_register(api_client)["issuer"]
    assert issuer["address"]["number"] == company.street_number
