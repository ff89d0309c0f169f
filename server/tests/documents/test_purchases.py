from datetime import timedelta

import pytest

from tefteri.core.time import get_today
from tefteri.documents.models import Document
from tests.clients import get_errors
from tests.contacts.factories import ContactFactory
from tests.documents.factories import build_line, create_issued_document, run_transmissions
from tests.documents.helpers import (
    catch_errors,
    credit_document,
    get_balance_cents,
    get_reported_net_cents,
    get_url,
    request_cancellation,
)
from tests.inventory.factories import create_stocked_product, get_stock_quantity

LAST_WEEK = get_today() - timedelta(days=7)


@pytest.fixture
def product(company):
    return create_stocked_product(company, 10, cost_cents=500)


@pytest.fixture
def purchase(membership, product):
    lines = [build_line(product, 4)]
    return create_issued_document(membership, "purchase", lines=lines, external_number="ΤΔΑ-17", issue_date=LAST_WEEK)


@pytest.fixture
def previous_body(company, product):
    return {
        "document_type": "1.1",
        "contact_id": ContactFactory(company=company).id,
        "series_code": "Α",
        "number": 812,
        "issue_date": LAST_WEEK,
        "mark": "400001234567890",
        "lines": [{"product_id": product.id, "quantity": "3"}],
    }


def test_purchase_feeds_stock_and_the_supplier_balance(purchase, product):
    assert (purchase.status, purchase.issue_date) == ("issued", LAST_WEEK)
    assert (get_stock_quantity(product), get_balance_cents(purchase)) == (14, -2480)


def test_duplicate_supplier_number_is_refused(membership, purchase):
    fields = {"contact": purchase.contact, "external_number": "τδα-17"}

    errors = catch_errors(create_issued_document, membership, "expense", **fields)

    assert errors == [("supplier_number_duplicate", "external_number")]


def test_void_purchase_frees_its_supplier_number(membership, purchase):
    request_cancellation(membership, purchase)

    assert (
        create_issued_document(membership, "purchase", contact=purchase.contact, external_number="ΤΔΑ-17").number == 2
    )


def test_purchase_cannot_be_dated_in_the_future(membership):
    fields = {"external_number": "1", "issue_date": get_today() + timedelta(days=1)}

    assert catch_errors(create_issued_document, membership, "purchase", **fields) == [
        ("issue_date_invalid", "issue_date")
    ]


def test_purchase_cannot_be_dated_in_a_locked_period(membership, company):
    company.lock_date = LAST_WEEK
    company.save()
    fields = {"external_number": "1", "issue_date": LAST_WEEK}

    assert catch_errors(create_issued_document, membership, "purchase", **fields) == [("period_locked", "issue_date")]


def test_supplier_credit_sends_goods_back(membership, purchase, product):
    credit = credit_document(membership, purchase, 1, external_number="ΠΤ-3")

    assert (credit.document_type, get_stock_quantity(product), get_balance_cents(credit)) == (
        "purchase_credit",
        13,
        -1860,
    )


def test_supplier_credit_takes_the_date_that_the_supplier_gave_it(api_client, purchase):
    credit = api_client.post(get_url(purchase, "credit"), {"external_number": "ΠΤ-3", "issue_date": LAST_WEEK}).data

    assert credit["issue_date"] == LAST_WEEK.isoformat()


def test_supplier_credit_cannot_be_dated_before_its_purchase(api_client, purchase):
    body = {"external_number": "ΠΤ-3", "issue_date": LAST_WEEK - timedelta(days=1)}

    assert get_errors(api_client.post(get_url(purchase, "credit"), body)) == [("date_before_original", "issue_date")]


def test_previous_invoice_posts_nothing(api_client, company, product, previous_body):
    api_client.post(f"{get_url()}/previous", previous_body)

    invoice = Document.objects.get()
    assert (invoice.label, invoice.status, invoice.transmissions.count()) == ("Α 812", "transmitted", 0)
    assert (get_stock_quantity(product), get_balance_cents(invoice), get_reported_net_cents(company)) == (10, 0, 0)


def test_credit_of_a_previous_invoice_sends_its_mark_and_returns_goods(api_client, membership, product, previous_body):
    api_client.post(f"{get_url()}/previous", previous_body)

    credit = credit_document(membership, Document.objects.get(), 1)
    [(_, submission)] = run_transmissions(credit).calls

    assert (submission.original_mark, get_stock_quantity(product)) == ("400001234567890", 11)


def test_previous_invoice_is_registered_once(api_client, previous_body):
    api_client.post(f"{get_url()}/previous", previous_body)

    assert get_errors(api_client.post(f"{get_url()}/previous", previous_body)) == [("mark_taken", "mark")]
