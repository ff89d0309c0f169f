from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tefteri.documents.content import TaxContent
from tefteri.documents.models import Document
from tests.clients import get_errors
from tests.documents.factories import (
    build_line,
    build_rejection,
    create_document_draft,
    create_failed_document,
    create_issued_document,
    create_transmitted_document,
    issue_draft,
    run_transmissions,
)
from tests.documents.helpers import (
    catch_errors,
    credit_document,
    edit_document,
    get_balance_cents,
    get_open_cents,
    get_url,
    request_cancellation,
    resubmit_document,
)
from tests.inventory.factories import create_stocked_product, get_stock_quantity


def create_original(membership, document_type="1.1", *, other_taxes=(), **line_fields):
    lines = [build_line(**line_fields)]
    return create_transmitted_document(membership, document_type, lines=lines, other_taxes=other_taxes)


def issue_rebate(membership, original, amount_cents):
    return credit_document(membership, original, rebates_cents={original.lines.get().id: amount_cents})


def test_credit_links_to_the_original_and_lowers_the_balance(api_client, membership):
    invoice = create_original(membership, quantity=10)
    lines = [{"source_line_id": invoice.lines.get().id, "quantity": "2"}]

    credit = api_client.post(get_url(invoice, "credit"), {"lines": lines}).data

    assert (credit["document_type"], credit["related_document_id"]) == ("5.1", str(invoice.id))
    assert (credit["gross_cents"], get_balance_cents(invoice), get_open_cents(invoice)) == (2480, 9920, 9920)


def test_full_credit_of_a_rounded_up_vat_leaves_no_balance(membership):
    invoice = create_original(membership, unit_price_cents=1250, vat_category=2)

    assert (credit_document(membership, invoice).gross_cents, get_balance_cents(invoice)) == (1413, 0)


def test_unit_credits_share_the_vat_that_remains(membership):
    invoice = create_original(membership, quantity=3, unit_price_cents=350, vat_category=2)

    credits = [credit_document(membership, invoice, 1) for _ in range(3)]

    assert [credit.vat_cents for credit in credits] == [46, 46, 45]
    assert sum(credit.gross_cents for credit in credits) == 1187


def test_unit_credits_of_a_tiny_receipt_sum_to_it(membership):
    receipt = create_original(membership, "11.1", quantity=10, unit_price_cents=4)

    credits = [credit_document(membership, receipt, 1) for _ in range(10)]

    assert min(min(credit.net_cents, credit.vat_cents) for credit in credits) == 0
    assert (sum(credit.net_cents for credit in credits), sum(credit.vat_cents for credit in credits)) == (32, 8)


def test_full_credit_returns_the_withholding(membership):
    taxes = [TaxContent(kind="withholding", code=3)]
    invoice = create_original(membership, "2.1", unit_price_cents=200_000, other_taxes=taxes)

    assert (credit_document(membership, invoice).gross_cents, get_balance_cents(invoice)) == (208_000, 0)


@settings(max_examples=12, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    document_type=st.sampled_from(["1.1", "11.1"]),
    unit_price_cents=st.integers(100, 99_999),
    discount_cents=st.integers(0, 50),
    vat_category=st.sampled_from([1, 2, 3, 4]),
    parts=st.lists(st.decimals("1", "9", places=3), min_size=2, max_size=4),
)
def test_partial_credits_sum_to_the_original(membership, document_type, parts, **line_fields):
    taxes = [TaxContent(kind="withholding", code=3), TaxContent(kind="digital_fee", code=3)]
    with transaction.atomic():
        original = create_original(membership, document_type, quantity=sum(parts), other_taxes=taxes, **line_fields)

        credits = [
            issue_rebate(membership, original, 7),
            *(credit_document(membership, original, part) for part in parts),
        ]

        for name in ("net_cents", "vat_cents", "gross_cents"):
            assert sum(getattr(credit, name) for credit in credits) == getattr(original, name)
        transaction.set_rollback(True)


@pytest.mark.parametrize(("goods_returned", "expected_quantity"), [(None, 10), (True, 10), (False, 7)])
def test_goods_come_back_unless_the_credit_is_for_price_only(membership, company, goods_returned, expected_quantity):
    product = create_stocked_product(company, 10)

    credit_document(membership, create_original(membership, product=product, quantity=3), goods_returned=goods_returned)

    assert get_stock_quantity(product) == expected_quantity


def test_rebate_leaves_the_quantity_and_lowers_its_later_credit(membership):
    invoice = create_original(membership, quantity=2)

    assert issue_rebate(membership, invoice, 500).gross_cents == 620
    assert credit_document(membership, invoice, 2).net_cents == 1500


def test_rebate_cannot_exceed_the_line(membership):
    errors = catch_errors(issue_rebate, membership, create_original(membership), 1001)

    assert errors == [("credit_amount_exceeded", "lines.0.unit_price_cents")]


def test_failed_credit_counts_against_the_cap(membership):
    invoice = create_original(membership, quantity=3)
    run_transmissions(credit_document(membership, invoice, 2), build_rejection())

    assert catch_errors(credit_document, membership, invoice, 2) == [("credit_quantity_exceeded", "lines.0.quantity")]


def test_failed_credit_does_not_count_against_itself(membership):
    credit = credit_document(membership, create_original(membership))
    run_transmissions(credit, build_rejection())

    resubmit_document(membership, credit)

    assert (credit.status, credit.gross_cents) == ("queued", 1240)


def test_void_credit_frees_its_quantity(membership):
    invoice = create_original(membership)
    credit = credit_document(membership, invoice)
    run_transmissions(credit, build_rejection())
    request_cancellation(membership, credit)

    assert credit_document(membership, invoice).gross_cents == 1240


def test_credit_draft_is_checked_against_credits_issued_since(membership):
    invoice = create_original(membership)
    draft = create_document_draft(membership, "5.1", related_document_id=invoice.id)
    credit_document(membership, invoice)

    assert catch_errors(issue_draft, membership, draft) == [("credit_quantity_exceeded", "lines.0.quantity")]


def test_fully_credited_invoice_has_nothing_to_credit(api_client, membership):
    invoice = create_original(membership)
    credit_document(membership, invoice)

    assert get_errors(api_client.post(get_url(invoice, "credit"), {})) == [("nothing_to_credit", None)]


def test_typed_line_is_matched_to_the_original_by_its_product(membership, company):
    product = create_stocked_product(company, 10)
    invoice = create_original(membership, product=product, quantity=3)

    create_issued_document(membership, "5.1", related_document_id=invoice.id, lines=[build_line(product, 1)])

    assert (get_stock_quantity(product), get_balance_cents(invoice)) == (8, 2480)


def test_typed_line_that_matches_none_is_a_rebate(membership):
    invoice = create_original(membership, quantity=10)
    lines = [build_line(description="Έκπτωση", unit_price_cents=2000)]

    credit = create_issued_document(membership, "5.1", related_document_id=invoice.id, lines=lines)

    assert (credit.lines.get().link, get_open_cents(invoice)) == ("rebate", 9920)


def test_uncorrelated_credit_has_no_cap(membership):
    invoice = create_original(membership)

    create_issued_document(membership, "5.2", related_document_id=invoice.id, lines=[build_line(quantity=5)])

    assert get_balance_cents(invoice) == 1240 - 6200


def test_refund_leaves_the_original_open(membership):
    invoice = create_original(membership)

    credit_document(membership, invoice, payment_method="cash")

    assert (get_balance_cents(invoice), get_open_cents(invoice)) == (1240, 1240)


def test_credit_of_an_acquisition_title_counts_on_the_expense_side(membership):
    credit = credit_document(membership, create_original(membership, "3.1", quantity=2), 1)

    assert (credit.side, get_balance_cents(credit)) == ("expense", -1000)


def test_repeated_credit_request_issues_one_credit(api_client, membership):
    invoice, body = create_original(membership), {"id": uuid4()}

    assert [api_client.post(get_url(invoice, "credit"), body).status_code for _ in range(2)] == [201, 201]
    assert Document.objects.filter(document_type="5.1").count() == 1


def test_remainder_shows_what_is_left(api_client, membership, company):
    invoice = create_original(membership, product=create_stocked_product(company, 10), quantity=3)
    credit_document(membership, invoice, 1, goods_returned=False)

    [line] = api_client.get(get_url(invoice, "remainder")).data["lines"]

    assert (Decimal(line["creditable_quantity"]), Decimal(line["returnable_quantity"])) == (2, 3)
    assert (line["creditable_net_cents"], line["creditable_vat_cents"]) == (2000, 480)


def test_remainder_names_the_payment_method_of_the_original(api_client, membership):
    invoice = create_issued_document(membership, payment_method="card")

    assert api_client.get(get_url(invoice, "remainder")).data["payment_method"] == "card"


def test_queued_invoice_cannot_be_credited(membership):
    errors = catch_errors(credit_document, membership, create_issued_document(membership))

    assert errors == [("document_state_invalid", None)]


def test_credit_draft_does_not_stop_the_correction_of_its_original(membership):
    invoice = create_failed_document(membership)
    create_document_draft(membership, "5.1", related_document_id=invoice.id)

    edit_document(membership, invoice, lines=[build_line(quantity=2)])

    assert invoice.gross_cents == 2480


def test_credit_keeps_the_counterparty_of_its_original_after_a_tax_id_change(membership):
    invoice = create_original(membership)
    invoice.contact.tax_id = "654321091"
    invoice.contact.save()

    assert credit_document(membership, invoice).counterparty == invoice.counterparty
