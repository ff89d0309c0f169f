from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from tefteri.core.time import get_today
from tefteri.documents.content import PaymentContent
from tefteri.ledger.models import Payment
from tefteri.ledger.selectors import get_document_entries
from tefteri.ledger.services import reverse_payment
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    build_line,
    build_rejection,
    create_failed_document,
    create_register_sale,
    create_transmitted_document,
    run_transmissions,
)
from tests.documents.helpers import (
    catch_errors,
    credit_document,
    edit_document,
    get_balance_cents,
    get_event_kinds,
    get_open_cents,
    get_reported_net_cents,
    resubmit_document,
)
from tests.inventory.factories import create_stocked_product, get_stock_quantity
from tests.ledger.factories import create_payment


def test_fixed_document_is_transmitted_with_its_number(membership):
    invoice = create_failed_document(membership)

    edit_document(membership, invoice, lines=[build_line(quantity=2)])
    resubmit_document(membership, invoice)
    run_transmissions(invoice)

    assert (invoice.status, invoice.number, invoice.gross_cents, invoice.error_message) == ("transmitted", 1, 2480, "")
    assert get_event_kinds(invoice) == ["issued", "rejected", "corrected", "resubmitted", "transmitted"]


def test_correction_replaces_stock_balance_and_reports(membership, company):
    product = create_stocked_product(company, 10)
    invoice = create_failed_document(membership, lines=[build_line(product, 3)])

    edit_document(membership, invoice, lines=[build_line(product, 10)])

    assert (get_stock_quantity(product), get_balance_cents(invoice)) == (0, 12_400)
    assert get_reported_net_cents(company) == 10_000


def test_correction_moves_the_balance_to_the_new_contact(membership, company):
    invoice = create_failed_document(membership)
    first_contact = invoice.contact

    edit_document(membership, invoice, contact_id=ContactFactory(company=company).id)

    first_contact.refresh_from_db()
    assert (first_contact.balance_cents, get_balance_cents(invoice)) == (0, 1240)


def test_correction_keeps_a_later_payment_allocated(membership, company):
    invoice = create_failed_document(membership)
    create_payment(membership, invoice.contact, 1000, {get_document_entries(company_id=company.id).get(): 1000})

    edit_document(membership, invoice, lines=[build_line(quantity=2)])

    assert get_open_cents(invoice) == 1480


def test_invalid_correction_changes_nothing(membership):
    invoice = create_failed_document(membership)

    assert catch_errors(edit_document, membership, invoice, lines=[]) == [("lines_required", "lines")]
    assert (invoice.lines.count(), get_balance_cents(invoice)) == (1, 1240)


def test_correction_cannot_change_the_type(membership):
    errors = catch_errors(edit_document, membership, create_failed_document(membership), document_type="2.1")

    assert errors == [("document_type_is_final", "document_type")]


def test_retry_sends_the_corrected_tax_id_of_the_contact(membership):
    invoice = create_failed_document(membership)
    invoice.contact.tax_id = "700000023"
    invoice.contact.save()

    resubmit_document(membership, invoice)
    [(_, submission)] = run_transmissions(invoice).calls

    assert submission.counterparty.tax_id == "700000023"


@pytest.mark.parametrize(
    ("document_type", "error_code", "expected_day_count"),
    [("1.1", "102", 2), ("9.3", "102", 2), ("11.1", "102", 0), ("11.1", "238", 2)],
)
def test_retry_takes_todays_date_except_on_a_receipt(membership, document_type, error_code, expected_day_count):
    document = create_failed_document(membership, document_type, error_code=error_code)
    expected_date = get_today() + timedelta(days=expected_day_count)

    with time_machine.travel(timezone.localtime() + timedelta(days=2)):
        resubmit_document(membership, document)

    assert (document.status, document.issue_date) == ("queued", expected_date)


def test_number_that_was_used_elsewhere_is_replaced(membership):
    invoice = create_failed_document(membership, error_code="228")

    resubmit_document(membership, invoice)

    assert (invoice.number, invoice.events.get(kind="renumbered").message) == (2, "ΤΠ 1")


def test_renumbered_sale_leaves_the_series_of_its_device(membership):
    sale = create_register_sale(membership, number=42)
    run_transmissions(sale, build_rejection("228"))

    resubmit_document(membership, sale)

    assert (sale.label, sale.external_number) == ("ΑΛΠ 1", "Τ1 42")


def test_retry_keeps_the_split_payments_of_a_sale(membership):
    payments = [PaymentContent(method="cash", amount_cents=400), PaymentContent(method="card", amount_cents=600)]
    sale = create_register_sale(membership, payments=payments)
    run_transmissions(sale, build_rejection())

    resubmit_document(membership, sale)

    assert list(sale.payments.values_list("method", "amount_cents")) == [("cash", 400), ("card", 600)]


def test_retry_keeps_the_payment_made_at_issue(membership):
    invoice = create_failed_document(membership, payment_method="bank")
    payment_id = Payment.objects.get().id

    resubmit_document(membership, invoice)

    assert list(Payment.objects.values_list("id", "reversed_at")) == [(payment_id, None)]
    assert (get_open_cents(invoice), get_balance_cents(invoice)) == (0, 0)


def test_retry_does_not_restore_a_reversed_payment(membership):
    invoice = create_failed_document(membership, payment_method="cheque")
    reverse_payment(membership=membership, payment=Payment.objects.get())

    resubmit_document(membership, invoice)

    assert (get_open_cents(invoice), get_balance_cents(invoice)) == (1240, 1240)


def test_retry_of_a_refunded_credit_leaves_its_original_open(membership):
    invoice = create_transmitted_document(membership)
    credit = credit_document(membership, invoice, payment_method="cash")
    run_transmissions(credit, build_rejection())

    resubmit_document(membership, credit)

    assert (get_open_cents(invoice), get_open_cents(credit)) == (1240, 0)


def test_correction_moves_the_payment_made_at_issue_to_the_new_contact(membership, company):
    invoice = create_failed_document(membership, payment_method="cash")
    first_contact = invoice.contact

    edit_document(membership, invoice, contact_id=ContactFactory(company=company).id)

    first_contact.refresh_from_db()
    assert (first_contact.balance_cents, get_balance_cents(invoice)) == (0, 0)
