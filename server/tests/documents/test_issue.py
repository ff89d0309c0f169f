from datetime import date, time, timedelta

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext
from lxml import etree

from tefteri.companies.models import AuditEntry
from tefteri.core.time import get_today
from tefteri.documents.content import PaymentContent, TaxContent
from tefteri.documents.models import Series
from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    build_line,
    create_document_draft,
    create_issued_document,
    create_register_sale,
    issue_draft,
)
from tests.documents.helpers import catch_errors, get_balance_cents, get_open_cents, get_reported_net_cents, get_url
from tests.inventory.factories import create_stocked_product, get_stock_quantity


def test_issue_returns_totals_and_the_first_number(api_client, company):
    line = {"product_id": ProductFactory(company=company).id, "quantity": "3"}
    body = {"document_type": "1.1", "contact_id": ContactFactory(company=company).id, "lines": [line]}
    draft = api_client.post(get_url(), body).data

    document = api_client.post(f"{get_url()}/{draft['id']}/issue").data

    assert (document["net_cents"], document["vat_cents"], document["gross_cents"]) == (3000, 720, 3720)
    assert (document["status"], document["series_code"], document["number"]) == ("queued", "ΤΠ", 1)


def test_issue_reply_equals_the_stored_document(api_client, membership):
    draft = create_document_draft(membership, payment_method="cash")

    assert api_client.post(get_url(draft, "issue")).json() == api_client.get(get_url(draft)).json()


def test_repeated_issue_uses_one_number(membership):
    draft = create_document_draft(membership)

    assert [issue_draft(membership, draft).number for _ in range(2)] == [1, 1]
    assert Series.objects.get().next_number == 2


def test_issue_takes_goods_out_of_stock(membership, company):
    product = create_stocked_product(company, 10)

    create_issued_document(membership, lines=[build_line(product, 3)])

    assert get_stock_quantity(product) == 7


def test_insufficient_stock_uses_no_number(membership, company):
    create_issued_document(membership)
    draft = create_document_draft(membership, lines=[build_line(create_stocked_product(company, 2), 3)])

    assert catch_errors(issue_draft, membership, draft) == [("insufficient_stock", "lines.0.quantity")]
    assert Series.objects.get().next_number == 2


def test_invoice_on_credit_is_due_by_the_payment_terms(membership, company):
    invoice = create_issued_document(membership, contact=ContactFactory(company=company, payment_terms_days=30))

    assert (invoice.due_date, get_balance_cents(invoice)) == (get_today() + timedelta(days=30), 1240)


def test_invoice_paid_at_issue_leaves_no_balance(membership):
    invoice = create_issued_document(membership, payment_method="cash")

    assert (get_balance_cents(invoice), get_open_cents(invoice)) == (0, 0)


def test_withholding_reduces_the_receivable_and_not_the_vat(membership):
    lines, taxes = [build_line(unit_price_cents=200_000)], [TaxContent(kind="withholding", code=3)]

    invoice = create_issued_document(membership, "2.1", lines=lines, other_taxes=taxes)

    assert (invoice.vat_cents, invoice.other_taxes.get().amount_cents) == (48_000, 40_000)
    assert get_balance_cents(invoice) == 208_000


def test_self_billed_invoice_is_a_purchase(membership, company):
    product = create_stocked_product(company, 10, cost_cents=500)

    invoice = create_issued_document(membership, lines=[build_line(product, 2)], is_self_billing=True)

    assert (invoice.side, get_balance_cents(invoice), get_stock_quantity(product)) == ("expense", -1240, 12)


def test_settlement_lines_are_owed_to_the_principal(membership):
    lines = [build_line(unit_price_cents=10_000, classification_category="category2_9"), build_line()]

    assert get_balance_cents(create_issued_document(membership, "1.5", lines=lines)) == -12_400 + 1240


def test_card_receipt_reduces_the_balance(membership):
    assert get_balance_cents(create_issued_document(membership, "8.4")) == -1000


def test_order_posts_nothing_and_is_not_transmitted(membership, company):
    product = create_stocked_product(company, 10)

    order = create_issued_document(membership, "order", lines=[build_line(product, 3)])

    assert (order.status, order.transmissions.count()) == ("issued", 0)
    assert (get_stock_quantity(product), get_balance_cents(order), get_reported_net_cents(company)) == (10, 0, 0)


@pytest.mark.parametrize(
    ("timestamp", "expected_date"), [("2026-12-31T22:30Z", date(2027, 1, 1)), ("2026-07-01T19:30Z", date(2026, 7, 1))]
)
def test_issue_date_is_the_day_in_athens(membership, timestamp, expected_date):
    draft = create_document_draft(membership)

    with time_machine.travel(timestamp):
        assert issue_draft(membership, draft).issue_date == expected_date


def test_note_without_a_dispatch_time_leaves_at_its_issue(membership):
    with time_machine.travel("2026-07-01T19:30Z", tick=False):
        shipment = create_issued_document(membership, "9.3").shipment

    assert (shipment.dispatch_date, shipment.dispatch_time) == (date(2026, 7, 1), time(22, 30))


def test_issue_is_refused_on_the_lock_date(membership, company):
    company.lock_date = get_today()
    company.save()

    assert catch_errors(create_issued_document, membership) == [("period_locked", "issue_date")]


def test_issue_copies_the_contact_as_it_is_then(api_client, membership):
    draft = create_document_draft(membership)
    contact = draft.contact
    contact.name = "Στην έκδοση"
    contact.save()
    issue_draft(membership, draft)
    contact.name = "Αργότερα"
    contact.save()

    assert api_client.get(get_url(draft)).data["counterparty"]["name"] == "Στην έκδοση"


def test_issue_is_audited(membership):
    create_issued_document(membership)

    assert AuditEntry.objects.get(action="document.issued").label == "ΤΠ 1"


def test_xml_of_a_service_receipt_has_no_quantity_and_no_counterpart(api_client, membership):
    receipt = create_issued_document(membership, "11.2", lines=[build_line(quantity=2, unit_price_cents=2500)])

    root = etree.fromstring(api_client.get(get_url(receipt, "xml")).content)

    assert (root.find(".//{*}quantity"), root.find(".//{*}counterpart")) == (None, None)
    assert root.findtext(".//{*}totalGrossValue") == "50.00"


def test_draft_has_no_xml(api_client, membership):
    assert api_client.get(get_url(create_document_draft(membership), "xml")).status_code == 409


def test_sale_with_a_device_number_advances_its_series(membership):
    create_register_sale(membership, number=42)
    create_register_sale(membership, number=40)

    assert Series.objects.get().next_number == 43


def test_sale_refuses_payments_that_differ_from_its_total(membership):
    payments = [PaymentContent(method="cash", amount_cents=999)]

    assert catch_errors(create_register_sale, membership, payments=payments) == [
        ("payments_differ_from_total", "payments")
    ]


def test_final_sale_is_posted_without_stock_in_a_locked_period(membership, company):
    company.lock_date = get_today()
    company.save()
    product = create_stocked_product(company, 1)

    sale = create_register_sale(membership, lines=[build_line(product, 3)], is_final=True)

    assert (sale.status, get_stock_quantity(product)) == ("queued", 0)


@pytest.mark.parametrize("line_count", [1, 40])
@pytest.mark.usefixtures("midday")
def test_query_counts_do_not_grow_with_lines(api_client, membership, company, line_count):
    contact = create_issued_document(membership).contact
    lines = [{"product_id": create_stocked_product(company, 5).id} for _ in range(line_count)]
    body = {"document_type": "1.1", "contact_id": contact.id, "lines": lines}

    with CaptureQueriesContext(connection) as create_queries:
        draft = api_client.post(get_url(), body).data
    with CaptureQueriesContext(connection) as issue_queries:
        api_client.post(f"{get_url()}/{draft['id']}/issue")

    assert (len(create_queries), len(issue_queries)) == (7, 21)


def test_control_characters_and_markup_stay_text_in_the_xml(api_client, membership):
    note = create_issued_document(membership, "9.3", lines=[build_line(description="<b>Α&Β</b>\x0b")])

    root = etree.fromstring(api_client.get(get_url(note, "xml")).content)

    assert root.findtext(".//{*}itemDescr").strip() == "<b>Α&Β</b>"


def test_null_body_is_refused(api_client):
    response = api_client.post("/api/v1/documents", "null", content_type="application/json")

    assert (response.status_code, response.json()["errors"][0]["code"]) == (400, "null")
