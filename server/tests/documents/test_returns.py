"""Goods that come back: each unit returns once, whichever documents and delivery outcomes follow the sale."""

import pytest

from tefteri.documents.services.shipments import complete_shipment, return_shipment
from tests.documents.factories import (
    build_line,
    build_rejection,
    build_shipment,
    create_issued_document,
    create_transmitted_document,
    run_transmissions,
)
from tests.documents.helpers import (
    catch_errors,
    create_converted_document,
    credit_document,
    edit_document,
    end_shipment,
    request_cancellation,
    resubmit_document,
)
from tests.inventory.factories import create_stocked_product, get_stock_quantity


@pytest.fixture
def product(company):
    return create_stocked_product(company, 10)


@pytest.fixture
def invoice(membership, product):
    """An invoice that ships three units."""
    return create_transmitted_document(membership, lines=[build_line(product, 3)], shipment=build_shipment())


@pytest.fixture
def failed_credit(membership, invoice):
    """A rejected credit that took two of the units back."""
    credit = credit_document(membership, invoice, 2, goods_returned=True)
    run_transmissions(credit, build_rejection())
    return credit


def issue_uncorrelated_return(membership, original, line):
    return create_issued_document(membership, "5.2", related_document_id=original.id, lines=[line], goods_returned=True)


def test_retried_credit_keeps_its_goods_after_the_shipment_was_refused(membership, product, invoice, failed_credit):
    end_shipment(membership, invoice, return_shipment)

    resubmit_document(membership, failed_credit)

    assert get_stock_quantity(product) == 10


@pytest.mark.parametrize(("service", "expected_quantity"), [(return_shipment, 10), (complete_shipment, 7)])
def test_voided_credit_leaves_the_stock_of_the_shipment_outcome(
    membership, product, invoice, failed_credit, service, expected_quantity
):
    end_shipment(membership, invoice, service)

    request_cancellation(membership, failed_credit)

    assert get_stock_quantity(product) == expected_quantity


@pytest.mark.parametrize(("service", "expected_quantity"), [(return_shipment, 10), (complete_shipment, 8)])
def test_credit_corrected_to_fewer_goods_leaves_the_stock_of_the_shipment_outcome(
    membership, product, invoice, failed_credit, service, expected_quantity
):
    end_shipment(membership, invoice, service)

    edit_document(membership, failed_credit, lines=[build_line(product, 1)])

    assert get_stock_quantity(product) == expected_quantity


def test_credit_corrected_to_price_only_leaves_refused_goods_in_stock(membership, product, invoice, failed_credit):
    end_shipment(membership, invoice, return_shipment)

    edit_document(membership, failed_credit, goods_returned=False)

    assert get_stock_quantity(product) == 10


def test_correction_cannot_take_back_goods_that_were_sold_since(membership, product, failed_credit):
    create_issued_document(membership, lines=[build_line(product, 9)])

    errors = catch_errors(edit_document, membership, failed_credit, lines=[build_line(product, 1)])

    assert errors == [("insufficient_stock", None)]


def test_unchanged_credit_is_resubmitted_after_its_goods_were_sold(membership, product, failed_credit):
    create_issued_document(membership, lines=[build_line(product, 9)])

    resubmit_document(membership, failed_credit)

    assert (failed_credit.status, get_stock_quantity(product)) == ("queued", 0)


def test_uncorrelated_credit_returns_goods_of_its_original(membership, product, invoice):
    issue_uncorrelated_return(membership, invoice, build_line(product, 3))

    assert get_stock_quantity(product) == 10


def test_uncorrelated_credit_cannot_return_more_goods_than_were_sold(membership, product, invoice):
    errors = catch_errors(issue_uncorrelated_return, membership, invoice, build_line(product, 4))

    assert errors == [("goods_already_returned", "lines.0.quantity")]


def test_uncorrelated_credit_returns_goods_of_a_later_line_with_the_same_product(membership, product):
    invoice = create_transmitted_document(membership, lines=[build_line(product, 2), build_line(product, 2)])
    issue_uncorrelated_return(membership, invoice, build_line(product, 2))

    issue_uncorrelated_return(membership, invoice, build_line(product, 2))

    assert get_stock_quantity(product) == 10


def test_uncorrelated_credit_cannot_return_a_product_that_was_not_sold(membership, company, invoice):
    line = build_line(create_stocked_product(company, 0))

    errors = catch_errors(issue_uncorrelated_return, membership, invoice, line)

    assert errors == [("line_not_on_original", "lines.0.description")]


def test_uncorrelated_credit_returns_nothing_that_its_original_did_not_move(membership, product):
    service_invoice = create_transmitted_document(membership, "2.1", lines=[build_line(product, 3)])

    issue_uncorrelated_return(membership, service_invoice, build_line(product, 3))

    assert get_stock_quantity(product) == 10


def test_cancellation_returns_only_what_an_uncorrelated_credit_left(membership, product, invoice):
    issue_uncorrelated_return(membership, invoice, build_line(product, 2))

    request_cancellation(membership, invoice)

    assert get_stock_quantity(product) == 10


def test_goods_that_a_supplier_refused_can_be_sent_back_again(membership, product):
    purchase = create_issued_document(membership, "purchase", lines=[build_line(product, 4)], external_number="17")
    end_shipment(membership, create_converted_document(membership, purchase, "9.3"), return_shipment)

    create_converted_document(membership, purchase, "9.3")

    assert get_stock_quantity(product) == 10
