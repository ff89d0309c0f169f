from tefteri.documents.models import Document
from tefteri.documents.transmission.queue import retry_document_transmissions
from tefteri.documents.transmission.worker import transmit_due
from tefteri.ledger.models import Allocation
from tefteri.provider.errors import CredentialsRefusedError
from tests.clients import get_errors
from tests.documents.factories import (
    build_line,
    build_rejection,
    build_shipment,
    build_timeout,
    create_failed_document,
    create_issued_document,
    create_transmitted_document,
    run_transmissions,
)
from tests.documents.helpers import (
    catch_errors,
    create_converted_document,
    credit_document,
    edit_document,
    get_balance_cents,
    get_reported_net_cents,
    get_url,
    request_cancellation,
    resubmit_document,
)
from tests.inventory.factories import create_stocked_product, get_stock_quantity, get_transit_quantity


def test_failed_document_is_voided_with_its_number(membership, company):
    product = create_stocked_product(company, 10)
    invoice = create_failed_document(membership, lines=[build_line(product, 3)])

    request_cancellation(membership, invoice)

    assert (invoice.status, invoice.is_void, invoice.number) == ("cancelled", True, 1)
    assert (get_stock_quantity(product), get_balance_cents(invoice), get_reported_net_cents(company)) == (10, 0, 0)


def test_cancelled_invoice_cannot_be_detached_from_its_credit(api_client, membership):
    request_cancellation(membership, create_transmitted_document(membership))

    response = api_client.delete(f"/api/v1/allocations/{Allocation.objects.get().id}")

    assert get_errors(response) == [("allocation_is_reversal", None)]


def test_queued_document_cannot_be_cancelled(membership):
    errors = catch_errors(request_cancellation, membership, create_issued_document(membership))

    assert errors == [("document_state_invalid", None)]


def test_document_in_a_locked_period_cannot_be_voided(membership, company):
    order = create_issued_document(membership, "order")
    company.lock_date = order.issue_date
    company.save()

    assert catch_errors(request_cancellation, membership, order) == [("period_locked", None)]


def test_invoice_stays_transmitted_until_its_credit_is(api_client, membership):
    document = api_client.post(get_url(create_transmitted_document(membership), "cancel"), {}).data

    assert (document["status"], document["is_cancellation_pending"]) == ("transmitted", True)
    assert not {"cancel", "credit"} & set(document["actions"])


def test_invoice_is_cancelled_by_a_credit_of_what_remains(membership, company):
    product = create_stocked_product(company, 10)
    invoice = create_transmitted_document(membership, lines=[build_line(product, 3)])
    credit_document(membership, invoice, 1)

    request_cancellation(membership, invoice)
    run_transmissions(invoice)

    assert (invoice.status, invoice.is_void) == ("cancelled", False)
    assert Document.objects.get(cancels_original=True).gross_cents == 2480
    assert (get_stock_quantity(product), get_balance_cents(invoice), get_reported_net_cents(company)) == (10, 0, 0)


def test_repeated_cancellation_issues_one_credit(membership):
    invoice = create_transmitted_document(membership)

    request_cancellation(membership, invoice)
    request_cancellation(membership, invoice)

    assert invoice.dependent_documents.count() == 1


def test_cancelled_invoice_of_a_note_leaves_the_goods_out(membership, company):
    product = create_stocked_product(company, 10)
    note = create_transmitted_document(membership, "9.3", lines=[build_line(product, 3)])

    request_cancellation(membership, create_converted_document(membership, note, "1.1"))

    assert get_stock_quantity(product) == 7


def test_cancelled_invoice_that_is_a_note_returns_its_goods_once(membership, company):
    product = create_stocked_product(company, 10)
    invoice = create_transmitted_document(membership, lines=[build_line(product, 3)], shipment=build_shipment())

    request_cancellation(membership, invoice)
    run_transmissions(invoice)

    assert (get_stock_quantity(product), get_transit_quantity(product)) == (10, 0)


def test_note_is_voided_when_the_provider_accepts(membership, company):
    product = create_stocked_product(company, 10)
    note = create_transmitted_document(membership, "9.3", lines=[build_line(product, 3)])

    request_cancellation(membership, note)
    run_transmissions(note)

    assert (note.status, note.is_void, len(note.cancellation_mark)) == ("cancelled", True, 15)
    assert (get_stock_quantity(product), get_transit_quantity(product)) == (10, 0)


def test_refused_cancellation_leaves_the_document_transmitted(membership):
    rent_receipt = create_transmitted_document(membership, "8.1")

    request_cancellation(membership, rent_receipt)
    run_transmissions(rent_receipt, build_rejection("249", "Refused"))

    assert (rent_receipt.status, rent_receipt.error_message) == ("transmitted", "Refused")


def test_cancellation_that_the_provider_already_has_succeeds(membership):
    note = create_transmitted_document(membership, "9.3")

    request_cancellation(membership, note)
    run_transmissions(note, build_rejection("251"))

    assert note.status == "cancelled"


def test_invoiced_note_cannot_be_cancelled(membership, company):
    note = create_transmitted_document(membership, "9.3", lines=[build_line(create_stocked_product(company, 1))])
    create_converted_document(membership, note, "1.1")

    assert catch_errors(request_cancellation, membership, note) == [("document_has_followers", None)]


def test_note_that_is_being_cancelled_cannot_be_invoiced(membership, company):
    note = create_transmitted_document(membership, "9.3", lines=[build_line(create_stocked_product(company, 1))])
    request_cancellation(membership, note)

    errors = catch_errors(create_converted_document, membership, note, "1.1")

    assert errors == [("original_cancelled", "related_document_id")]


def test_reduced_cancellation_credit_leaves_the_invoice_transmitted(membership):
    invoice = create_transmitted_document(membership, lines=[build_line(quantity=3)])
    request_cancellation(membership, invoice)
    credit = invoice.dependent_documents.get()
    run_transmissions(credit, build_rejection())

    edit_document(membership, credit, lines=[build_line(quantity=1)])
    resubmit_document(membership, credit)
    run_transmissions(invoice)

    assert invoice.status == "transmitted"


def test_document_that_waits_for_credentials_offers_voiding(api_client, membership):
    invoice = create_issued_document(membership)
    transmit_due(invoice.company_id)

    assert api_client.get(get_url(invoice)).data["cancellation_method"] == "void"


def test_document_voided_while_credentials_are_missing_is_never_sent(membership):
    invoice = create_issued_document(membership)
    transmit_due(invoice.company_id)

    request_cancellation(membership, invoice)
    retry_document_transmissions(invoice)

    assert (invoice.is_void, get_balance_cents(invoice), run_transmissions(invoice).calls) == (True, 0, [])


def test_document_whose_credentials_were_refused_is_voided(membership):
    invoice = create_issued_document(membership)
    run_transmissions(invoice, CredentialsRefusedError("401"))

    request_cancellation(membership, invoice)

    assert invoice.is_void


def test_document_that_may_have_arrived_before_credentials_were_refused_cannot_be_voided(membership):
    invoice = create_issued_document(membership)
    run_transmissions(invoice, build_timeout())
    retry_document_transmissions(invoice)
    run_transmissions(invoice, CredentialsRefusedError("401"))

    assert catch_errors(request_cancellation, membership, invoice) == [("document_state_invalid", None)]


def test_invoice_is_cancelled_when_its_failed_earlier_credit_is_transmitted(membership):
    invoice = create_transmitted_document(membership, lines=[build_line(quantity=3)])
    earlier_credit = credit_document(membership, invoice, 1)
    run_transmissions(earlier_credit, build_rejection())
    request_cancellation(membership, invoice)
    run_transmissions(invoice)

    resubmit_document(membership, earlier_credit)
    run_transmissions(invoice)

    assert (invoice.status, get_balance_cents(invoice)) == ("cancelled", 0)


def test_anonymous_receipt_is_refunded_by_its_payment_method(membership):
    receipt = create_transmitted_document(membership, "11.1", contact=None, payment_method="card")

    request_cancellation(membership, receipt)

    assert Document.objects.get(cancels_original=True).payments.get().method == "card"
