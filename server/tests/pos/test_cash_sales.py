from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from tefteri.core.time import get_today
from tefteri.documents.models import Document
from tefteri.inventory.models import StockMovement
from tefteri.pos.models import ReviewItem
from tests.catalog.factories import ProductFactory
from tests.clients import create_member_client, get_errors, run_concurrently
from tests.inventory.factories import WarehouseFactory, create_stocked_product, get_stock_quantity
from tests.pos.factories import build_cash_sale, build_sale_line, create_register, get_document, post_cash_sale


def get_review_kinds():
    return sorted(ReviewItem.objects.values_list("kind", flat=True))


def post_concurrently(membership, bodies):
    requests = [(create_member_client(membership), body) for body in bodies]
    return run_concurrently(
        [
            lambda client=client, body=body: client.post("/api/v1/pos/cash-sales", body, "json")
            for client, body in requests
        ]
    )


def test_sale_takes_the_device_number_and_is_queued(api_client, register):
    document = get_document(post_cash_sale(api_client, register))

    assert (document.label, document.status, document.transmission_failure) == ("Τ1 1", "queued", None)


@pytest.mark.parametrize(
    ("lines", "expected_amounts"),
    [
        ([("2", 196, 2), ("2", 4, 1)], [(347, 45), (6, 2)]),
        ([("1", 90, 1)], [(73, 17)]),
        ([("0.345", 1290, 2)], [(394, 51)]),
    ],
)
def test_customer_pays_the_shelf_price(api_client, register, lines, expected_amounts):
    sale_lines = [
        build_sale_line(quantity=quantity, unit_price_cents=price_cents, vat_category=vat_category)
        for quantity, price_cents, vat_category in lines
    ]

    document = get_document(post_cash_sale(api_client, register, sale_lines))

    assert list(document.lines.values_list("net_cents", "vat_cents")) == expected_amounts


def test_online_sale_is_refused_for_stock_and_keeps_its_number(api_client, register, company):
    product = create_stocked_product(company, "1")

    refusal = post_cash_sale(api_client, register, [build_sale_line(product, "2")])
    document = get_document(post_cash_sale(api_client, register, [build_sale_line(product, "1")]))

    assert get_errors(refusal) == [("insufficient_stock", "lines.0.quantity")]
    assert document.label == "Τ1 1"


def test_sale_takes_stock_from_the_warehouse_of_its_register(api_client, company):
    warehouse = WarehouseFactory(company=company)
    product = create_stocked_product(company, "5", warehouse)

    post_cash_sale(api_client, create_register(company, warehouse=warehouse), [build_sale_line(product, "2")])

    assert get_stock_quantity(product, warehouse) == 3


def test_offline_resend_of_an_online_sale_returns_the_first_receipt(api_client, register):
    sale_id = str(uuid4())
    first_response = post_cash_sale(api_client, register, id=sale_id)

    second_response = post_cash_sale(api_client, register, id=sale_id, is_offline=True)

    assert second_response.json() == first_response.json()
    assert Document.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_one_sale_sent_twice_concurrently_posts_once(membership, register):
    product = create_stocked_product(membership.company, "5")
    body = build_cash_sale(register, [build_sale_line(product)], is_offline=True)

    first_response, second_response = post_concurrently(membership, [body, body])

    assert first_response.json() == second_response.json()
    assert StockMovement.objects.filter(document_id=Document.objects.get().id).count() == 1


@pytest.mark.django_db(transaction=True)
def test_two_registers_at_the_same_number_and_time_get_two_series(membership, register):
    fields = {"number": 42, "sold_at": timezone.now().isoformat(), "is_offline": True}
    bodies = [build_cash_sale(register, **fields), build_cash_sale(create_register(membership.company), **fields)]

    responses = post_concurrently(membership, bodies)

    assert [get_document(response).label for response in responses] == ["Τ1 42", "Τ2 42"]


def test_two_offline_sales_of_the_last_unit_arrive_and_list_the_shortfall(api_client, register, company):
    product = create_stocked_product(company, "1")

    for selling_register in (register, create_register(company)):
        get_document(post_cash_sale(api_client, selling_register, [build_sale_line(product)], is_offline=True))

    assert get_stock_quantity(product) == 0
    assert list(ReviewItem.objects.values_list("kind", "label", "quantity")) == [("stock_shortfall", "Τ2 1", 1)]


def test_offline_sale_keeps_the_price_that_was_charged(api_client, register, company):
    product = ProductFactory(company=company, retail_price_cents=250)
    body = build_cash_sale(register, [build_sale_line(product)], is_offline=True)
    product.retail_price_cents = 270
    product.save()

    document = get_document(api_client.post("/api/v1/pos/cash-sales", body, "json"))

    assert (document.gross_cents, document.payments.get().amount_cents) == (250, 250)
    assert get_review_kinds() == ["price_changed"]


def test_offline_sale_keeps_its_athens_date_and_carries_the_transmission_failure(api_client, company):
    register = create_register(company, created_at=datetime(2025, 1, 1, tzinfo=UTC))

    document = get_document(post_cash_sale(api_client, register, sold_at="2025-12-31T22:30:00Z", is_offline=True))

    assert (document.issue_date, document.transmission_failure) == (date(2026, 1, 1), 1)


@pytest.mark.parametrize("day_offset", [-400, 400])
def test_a_wrong_device_clock_cannot_date_a_sale_outside_the_life_of_its_register(api_client, register, day_offset):
    sold_at = timezone.now() + timedelta(days=day_offset)

    document = get_document(post_cash_sale(api_client, register, sold_at=sold_at.isoformat(), is_offline=True))

    assert register.created_at <= document.issued_at <= timezone.now()


def test_offline_sale_arrives_in_a_locked_period(api_client, register, company):
    company.lock_date = get_today()
    company.save()

    get_document(post_cash_sale(api_client, register, is_offline=True))

    assert get_review_kinds() == ["locked_period"]


def test_offline_sale_of_a_deleted_product_arrives_as_free_text(api_client, register):
    lines = [build_sale_line(product_id=str(uuid4()), description="Κουλούρι")]

    document = get_document(post_cash_sale(api_client, register, lines, is_offline=True))

    assert list(document.lines.values_list("product_id", "description")) == [(None, "Κουλούρι")]
    assert get_review_kinds() == ["product_unavailable"]


@pytest.mark.parametrize(("is_offline", "expected_status"), [(False, 400), (True, 200)])
def test_an_archived_product_refuses_only_an_online_sale(api_client, register, company, is_offline, expected_status):
    lines = [build_sale_line(ProductFactory(company=company, is_archived=True))]

    assert post_cash_sale(api_client, register, lines, is_offline=is_offline).status_code == expected_status


@pytest.mark.parametrize("number", [1, 999_999_999])
def test_a_taken_or_corrupt_number_goes_to_the_recovery_series(api_client, register, number):
    post_cash_sale(api_client, register, number=1)

    document = get_document(post_cash_sale(api_client, register, number=number, is_offline=True))

    assert (document.label, document.external_number) == ("Τ1Α 1", f"Τ1 {number}")
    assert get_review_kinds() == ["duplicate_number"]


def test_skipped_numbers_are_listed_until_all_have_arrived(api_client, register):
    post_cash_sale(api_client, register, number=3)
    post_cash_sale(api_client, register, number=1)
    gaps_before = list(ReviewItem.objects.values_list("first_number", "last_number"))

    post_cash_sale(api_client, register, number=2)

    assert (gaps_before, get_review_kinds()) == ([(1, 2)], [])


def test_a_resolved_review_item_leaves_the_list(api_client, register):
    post_cash_sale(api_client, register, number=2)
    [item] = api_client.get("/api/v1/pos/review-items").json()["results"]

    api_client.post(f"/api/v1/pos/review-items/{item['id']}/resolve")

    assert api_client.get("/api/v1/pos/review-items").json()["results"] == []


@pytest.mark.parametrize(
    ("line_fields", "sale_fields", "expected_code"),
    [
        ({"discount_cents": 750}, {}, "discount_exceeds_value"),
        ({"unit_price_cents": 0}, {}, "total_is_zero"),
        ({"description": "a\x00"}, {}, "null_characters_not_allowed"),
        ({"vat_category": 11}, {}, "max_value"),
        ({}, {"tendered_cents": 748}, "tendered_too_small"),
    ],
)
def test_an_impossible_offline_sale_is_refused(api_client, register, line_fields, sale_fields, expected_code):
    response = post_cash_sale(api_client, register, [build_sale_line(**line_fields)], is_offline=True, **sale_fields)

    assert [code for code, _ in get_errors(response)] == [expected_code]


def test_a_total_past_the_amount_limit_is_refused(api_client, register):
    lines = [build_sale_line(quantity="999999999", unit_price_cents=99_999_999_999)]

    assert post_cash_sale(api_client, register, lines, is_offline=True).status_code == 400


def test_query_count_does_not_grow_with_lines(api_client, register, company):
    lines = [build_sale_line(create_stocked_product(company, "5")) for _ in range(20)]
    post_cash_sale(api_client, register, lines[:1], number=1)

    with CaptureQueriesContext(connection) as one_line_queries:
        post_cash_sale(api_client, register, lines[:1], number=2)
    one_line_count = len(one_line_queries)
    with CaptureQueriesContext(connection) as many_line_queries:
        post_cash_sale(api_client, register, lines, number=3)

    assert len(many_line_queries) == one_line_count
