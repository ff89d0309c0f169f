"""Races on real PostgreSQL connections."""

from functools import partial

import pytest

from tefteri.core.errors import DomainError
from tefteri.documents.models import Document, Series
from tefteri.documents.transmission.worker import transmit_due
from tests.clients import run_concurrently
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    FakeProvider,
    build_line,
    create_document_draft,
    create_issued_document,
    create_transmitted_document,
    issue_draft,
)
from tests.documents.helpers import create_converted_draft, credit_document, get_balance_cents, request_cancellation
from tests.inventory.factories import create_stocked_product, get_stock_quantity

pytestmark = pytest.mark.django_db(transaction=True)


def get_outcome(function):
    try:
        function()
    except DomainError as error:
        return error.code
    return "succeeded"


def get_concurrent_outcomes(functions):
    return sorted(run_concurrently([partial(get_outcome, function) for function in functions]))


def race_issues(membership, drafts):
    return get_concurrent_outcomes([partial(issue_draft, membership, draft) for draft in drafts])


def get_numbers():
    return sorted(Document.objects.exclude(number=None).values_list("number", flat=True))


def test_20_issues_in_a_new_series_get_consecutive_numbers(membership, company):
    contact, products = ContactFactory(company=company), [create_stocked_product(company, 20) for _ in range(2)]
    line_orders = [[build_line(product) for product in products[::step]] for step in (1, -1)] * 10
    drafts = [create_document_draft(membership, contact=contact, lines=lines) for lines in line_orders]

    race_issues(membership, drafts)

    assert get_numbers() == list(range(1, 21))
    assert (get_balance_cents(drafts[0]), get_stock_quantity(products[0])) == (20 * 2480, 0)


def test_refused_issues_leave_no_gap(membership, company):
    lines = [build_line(create_stocked_product(company, 3))]

    outcomes = race_issues(membership, [create_document_draft(membership, lines=lines) for _ in range(6)])

    assert (outcomes.count("insufficient_stock"), get_numbers()) == (3, [1, 2, 3])


def test_double_tap_uses_one_number(membership):
    draft = create_document_draft(membership)

    assert race_issues(membership, [draft] * 4) == ["succeeded"] * 4
    assert (Series.objects.get().next_number, get_balance_cents(draft)) == (2, 1240)


def test_credits_never_exceed_the_original(membership):
    invoice = create_transmitted_document(membership, lines=[build_line(quantity=3)])

    outcomes = get_concurrent_outcomes([partial(credit_document, membership, invoice, 1)] * 6)

    assert (outcomes.count("succeeded"), get_balance_cents(invoice)) == (3, 0)


def test_cancellations_issue_one_credit(membership):
    invoice = create_transmitted_document(membership)

    assert get_concurrent_outcomes([partial(request_cancellation, membership, invoice)] * 4) == ["succeeded"] * 4
    assert invoice.dependent_documents.count() == 1


def test_order_is_converted_once(membership):
    order = create_issued_document(membership, "order")
    drafts = [create_converted_draft(membership, order, code) for code in ("1.1", "2.1", "11.1")]

    assert race_issues(membership, drafts) == ["conversion_quantity_exceeded"] * 2 + ["succeeded"]


def test_supplier_number_is_recorded_once(membership, company):
    fields = {"contact": ContactFactory(company=company), "external_number": "17"}
    drafts = [create_document_draft(membership, code, **fields) for code in ("purchase", "expense")]

    assert race_issues(membership, drafts) == ["succeeded", "supplier_number_duplicate"]


def test_workers_send_each_document_once(membership, company):
    for _ in range(6):
        create_issued_document(membership)
    provider = FakeProvider()

    get_concurrent_outcomes([partial(transmit_due, company.id, create_provider=lambda company_id: provider)] * 4)

    assert sorted(submission.number for _, submission in provider.calls) == [1, 2, 3, 4, 5, 6]
