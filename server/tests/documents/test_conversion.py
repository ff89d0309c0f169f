from decimal import Decimal

import pytest
from django.utils import timezone

from tefteri.documents.content import TaxContent
from tefteri.documents.services.shipments import complete_shipment, report_transfer_start, return_shipment
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    build_line,
    build_rejection,
    create_issued_document,
    create_transmitted_document,
    issue_draft,
    run_transmissions,
)
from tests.documents.helpers import (
    catch_errors,
    create_converted_document,
    create_converted_draft,
    credit_document,
    edit_document,
    end_shipment,
    get_url,
    request_cancellation,
    resubmit_document,
)
from tests.inventory.factories import create_stocked_product, get_stock_quantity, get_transit_quantity


@pytest.fixture
def product(company):
    return create_stocked_product(company, 10)


@pytest.fixture
def order(membership, product):
    lines = [build_line(product, 4, unit_price_cents=900, discount_cents=400)]
    return create_issued_document(membership, "order", lines=lines)


def test_invoice_takes_the_price_and_its_share_of_the_discount(membership, order, product):
    invoice = create_converted_document(membership, order, "1.1", 1)

    assert (invoice.net_cents, invoice.contact_id, get_stock_quantity(product)) == (800, order.contact_id, 9)


def test_receipt_adds_vat_to_the_prices_of_the_order(membership, order):
    assert create_converted_document(membership, order, "11.1").gross_cents == order.gross_cents


def test_second_conversion_takes_the_rest(membership, order):
    create_converted_document(membership, order, "1.1", 1)

    assert create_converted_document(membership, order, "1.1").lines.get().quantity == 3


def test_order_is_never_converted_twice(membership, order):
    first_draft, second_draft = (create_converted_draft(membership, order, code) for code in ("1.1", "9.3"))
    issue_draft(membership, first_draft)

    assert catch_errors(issue_draft, membership, second_draft) == [("conversion_quantity_exceeded", "lines.0.quantity")]


def test_converted_order_offers_no_conversion(api_client, membership, order):
    invoice = create_converted_document(membership, order, "1.1")

    document = api_client.get(get_url(order)).data

    assert "convert" not in document["actions"]
    assert [(link["relation"], link["document"]["id"]) for link in document["linked_documents"]] == [
        ("follower", str(invoice.id))
    ]


def test_cancelled_invoice_frees_the_order(membership, order):
    invoice = create_converted_document(membership, order, "1.1")
    request_cancellation(membership, invoice)
    run_transmissions(invoice)

    assert create_converted_document(membership, order, "1.1").lines.get().quantity == 4


def test_draft_of_a_cancelled_order_cannot_be_issued(membership, order):
    draft = create_converted_draft(membership, order, "1.1")
    request_cancellation(membership, order)

    assert catch_errors(issue_draft, membership, draft) == [("source_line_invalid", "lines.0.quantity")]


def test_converted_draft_cannot_go_to_another_contact(membership, company, order):
    draft = create_converted_draft(membership, order, "1.1")
    edit_document(membership, draft, contact_id=ContactFactory(company=company).id)

    assert catch_errors(issue_draft, membership, draft) == [("source_line_invalid", "lines.0.quantity")]


def test_order_cannot_become_a_credit(membership, order):
    assert catch_errors(create_converted_draft, membership, order, "5.1") == [("document_state_invalid", None)]


def test_goods_move_once_along_order_note_and_invoice(membership, order, product):
    note = create_converted_document(membership, order, "9.3")

    invoice = create_converted_document(membership, note, "1.1")

    assert (get_stock_quantity(product), get_transit_quantity(product), invoice.net_cents) == (6, 4, 3200)


def test_note_after_an_invoice_moves_nothing(membership, product):
    invoice = create_transmitted_document(membership, lines=[build_line(product, 3)])

    create_converted_document(membership, invoice, "9.1")

    assert (get_stock_quantity(product), get_transit_quantity(product)) == (7, 0)


def test_several_notes_go_on_one_invoice(api_client, membership, order):
    first_note, _ = (create_converted_document(membership, order, "9.3", quantity) for quantity in (1, 2))
    remainder = api_client.get(get_url(first_note, "remainder")).data
    items = remainder["lines"] + remainder["combinable_documents"][0]["lines"]
    lines = [{"source_line_id": item["line"]["id"], "quantity": item["convertible_quantity"]} for item in items]

    draft = api_client.post(get_url(first_note, "convert"), {"document_type": "1.1", "lines": lines}).data

    assert [Decimal(line["quantity"]) for line in draft["lines"]] == [1, 2]
    assert api_client.post(f"{get_url()}/{draft['id']}/issue").data["net_cents"] == 2400


def test_goods_of_a_credit_cannot_be_returned_on_their_note_too(membership, order, product):
    note = create_converted_document(membership, order, "9.3")
    credit_document(membership, create_converted_document(membership, note, "1.1"), goods_returned=True)

    errors = catch_errors(create_converted_document, membership, note, "10.1", 4)

    assert (errors, get_stock_quantity(product)) == ([("goods_already_returned", "lines.0.quantity")], 10)


def test_returned_goods_are_not_invoiced(membership, order, product):
    note = create_converted_document(membership, order, "9.3")
    create_converted_document(membership, note, "10.1", 1)

    invoice = create_converted_document(membership, note, "1.1")

    assert (invoice.lines.get().quantity, get_stock_quantity(product)) == (3, 7)


def test_refused_note_frees_the_order(membership, order):
    end_shipment(membership, create_converted_document(membership, order, "9.3"), return_shipment)

    assert create_converted_document(membership, order, "9.3").lines.get().quantity == 4


def test_refusal_returns_only_the_goods_that_are_still_out(membership, order, product):
    note = create_converted_document(membership, order, "9.3")
    create_converted_document(membership, note, "10.1", 1)

    end_shipment(membership, note, return_shipment)

    assert (get_stock_quantity(product), get_transit_quantity(product)) == (10, 0)


def test_delivery_events_wait_for_the_mark_of_a_corrected_note(membership, product):
    note = create_issued_document(membership, "9.3", lines=[build_line(product, 3)])
    report_transfer_start(document=note, started_at=timezone.now())
    end_shipment(membership, note, complete_shipment)
    run_transmissions(note, build_rejection())

    resubmit_document(membership, note)
    method_names = [name for name, _ in run_transmissions(note).calls]

    assert method_names == ["submit_document", "register_transfer", "confirm_delivery_outcome"]
    assert (get_stock_quantity(product), get_transit_quantity(product)) == (7, 0)


def test_failed_invoice_of_a_cancelled_order_can_be_retried(membership, order):
    invoice = issue_draft(membership, create_converted_draft(membership, order, "1.1", 1))
    run_transmissions(invoice, build_rejection())
    request_cancellation(membership, order)

    resubmit_document(membership, invoice)

    assert invoice.status == "queued"


@pytest.mark.parametrize(
    ("tax", "expected_cents"),
    [
        (TaxContent(kind="deduction", amount_cents=800), 200),
        (TaxContent(kind="withholding", code=3, base_cents=2000), 100),
        (TaxContent(kind="withholding", code=3), 200),
    ],
)
def test_partial_conversion_takes_its_share_of_an_other_tax(membership, tax, expected_cents):
    order = create_issued_document(membership, "order", lines=[build_line(quantity=4)], other_taxes=[tax])

    draft = create_converted_draft(membership, order, "1.1", 1)

    assert [tax.amount_cents for tax in draft.other_taxes.all()] == [expected_cents]
