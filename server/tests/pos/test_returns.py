from uuid import uuid4

from tefteri.documents.models import Document
from tests.clients import get_errors
from tests.inventory.factories import create_stocked_product, get_stock_quantity
from tests.pos.factories import (
    build_sale_line,
    get_document,
    get_transmitted_document,
    post_card_sale,
    post_cash_sale,
    post_return,
)

THREE_UNITS = [build_sale_line(quantity="3", unit_price_cents=350)]


def get_payments(document):
    return list(document.payments.values_list("method", "amount_cents"))


def test_partial_return_refunds_cash_and_restocks(api_client, register, company):
    product = create_stocked_product(company, "10")
    sale = get_transmitted_document(post_cash_sale(api_client, register, [build_sale_line(product, "3")]))

    credit = get_document(post_return(api_client, register, sale))

    assert (credit.document_type, get_payments(credit), get_stock_quantity(product)) == ("11.4", [("cash", 1240)], 8)


def test_receipt_shows_what_can_still_be_returned(api_client, register):
    sale = get_transmitted_document(post_cash_sale(api_client, register, THREE_UNITS))
    post_return(api_client, register, sale)

    [line] = api_client.get(f"/api/v1/pos/receipts/{sale.id}").json()["lines"]

    assert (line["returnable_quantity"], line["returnable_cents"]) == ("2.000", 700)


def test_return_needs_a_transmitted_receipt(api_client, register):
    sale = get_document(post_cash_sale(api_client, register))

    response = post_return(api_client, register, sale)

    assert (response.status_code, Document.objects.count()) == (400, 1)


def test_return_past_the_sold_quantity_moves_no_money(api_client, register, gateway):
    sale = get_transmitted_document(post_card_sale(api_client, register))

    response = post_return(api_client, register, sale, "2", refund_method="card")

    assert (get_errors(response)[0], gateway.refunds) == (("credit_quantity_exceeded", "lines.0.quantity"), [])


def test_repeated_card_refund_moves_money_once(api_client, register, gateway):
    sale = get_transmitted_document(post_card_sale(api_client, register, THREE_UNITS, amount_cents=1050))
    return_id = str(uuid4())

    for _ in range(2):
        credit = get_document(post_return(api_client, register, sale, id=return_id, refund_method="card"))

    assert get_payments(credit) == [("card", 350)]
    assert gateway.refunds == [
        {"amount_cents": 350, "reference": return_id, "terminal_id": "TID-1", "charge_transaction_id": "TX-1"}
    ]


def test_card_gets_back_at_most_what_it_paid(api_client, register, gateway):
    sale = get_transmitted_document(post_card_sale(api_client, register, THREE_UNITS, amount_cents=500))
    post_return(api_client, register, sale, refund_method="card")

    credit = get_document(post_return(api_client, register, sale, refund_method="card"))

    assert get_payments(credit) == [("card", 150), ("cash", 200)]


def test_cash_sale_cannot_be_refunded_to_a_card(api_client, register, gateway):
    sale = get_transmitted_document(post_cash_sale(api_client, register))

    response = post_return(api_client, register, sale, refund_method="card")

    assert get_errors(response) == [("card_refund_unavailable", "refund_method")]


def test_declined_refund_issues_no_credit(api_client, register, gateway):
    sale = get_transmitted_document(post_card_sale(api_client, register))
    gateway.mode = "decline"

    response = post_return(api_client, register, sale, refund_method="card")

    assert (response.json()["status"], Document.objects.count()) == ("declined", 1)


def test_refund_with_an_unknown_outcome_blocks_another_return(api_client, register, gateway):
    sale = get_transmitted_document(post_card_sale(api_client, register))
    gateway.mode, gateway.can_resolve = "lost_reply", False
    post_return(api_client, register, sale, refund_method="card")

    assert get_errors(post_return(api_client, register, sale)) == [("refund_pending", None)]


def test_refund_of_a_recorded_card_payment_needs_its_approval_code(api_client, register):
    sale = get_transmitted_document(post_card_sale(api_client, register, approval_code="A12"))

    response = post_return(api_client, register, sale, refund_method="card")

    assert get_errors(response) == [("approval_code_required", "approval_code")]
