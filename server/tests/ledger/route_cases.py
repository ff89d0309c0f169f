from datetime import date

from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tefteri.documents.models import Document, DocumentOrigin
from tefteri.ledger.models import Allocation
from tests.contacts.factories import ContactFactory
from tests.documents.factories import create_document_draft, create_issued_document
from tests.ledger.factories import create_document_entry, create_payment
from tests.route_case import RouteRequest, route_case


def create_overdue_invoice(membership):
    return create_document_entry(ContactFactory(company=membership.company), 1000, date=date(2026, 1, 1))


def request_list(membership):
    return RouteRequest()


def request_payment(membership):
    return RouteRequest([create_payment(membership, ContactFactory(company=membership.company), 100).id])


def request_statement(membership):
    return RouteRequest([create_overdue_invoice(membership).contact_id])


def request_email(membership):
    return RouteRequest([create_overdue_invoice(membership).contact_id], body={"email": "customer@example.test"})


list_payments = route_case("GET /payments", roles=READER_ROLES)(request_list)
list_open_entries = route_case("GET /open-entries", roles=READER_ROLES)(request_list)
get_open_totals = route_case("GET /open-entries/totals", roles=READER_ROLES)(request_list)
get_payment = route_case("GET /payments/{id}", roles=READER_ROLES)(request_payment)
reverse_payment = route_case("POST /payments/{id}/reverse", roles=OFFICE_ROLES)(request_payment)
get_statement = route_case("GET /contacts/{id}/statement", roles=READER_ROLES)(request_statement)
list_statement_rows = route_case("GET /contacts/{id}/statement/rows", roles=READER_ROLES)(request_statement)
get_statement_pdf = route_case("GET /contacts/{id}/statement/pdf", roles=READER_ROLES)(request_statement)
get_statement_csv = route_case("GET /contacts/{id}/statement/csv", roles=READER_ROLES)(request_statement)
send_statement = route_case("POST /contacts/{id}/statement/email", roles=OFFICE_ROLES)(request_email)
send_reminder = route_case("POST /contacts/{id}/reminder", roles=OFFICE_ROLES)(request_email)


@route_case("POST /payments", roles=OFFICE_ROLES)
def record_payment(membership):
    invoice = create_overdue_invoice(membership)
    body = {"contact_id": invoice.contact_id, "kind": "customer_receipt", "method": "cash", "amount_cents": 100}
    return RouteRequest(body=body | {"allocations": [{"entry_id": invoice.id, "amount_cents": 100}]})


@route_case("GET /ledger-entries/{id}", roles=READER_ROLES)
def get_entry(membership):
    return RouteRequest([create_overdue_invoice(membership).id])


@route_case("GET /documents/{id}/ledger-entry", roles=READER_ROLES)
def get_document_entry(membership):
    return RouteRequest([create_overdue_invoice(membership).document_id])


@route_case("POST /ledger-entries/{id}/allocate", roles=OFFICE_ROLES)
def allocate_entry(membership):
    invoice = create_overdue_invoice(membership)
    payment = create_payment(membership, invoice.contact, 100)
    return RouteRequest([payment.entry.id], body={"allocations": [{"entry_id": invoice.id, "amount_cents": 100}]})


@route_case("DELETE /allocations/{id}", roles=OFFICE_ROLES)
def remove_allocation(membership):
    invoice = create_overdue_invoice(membership)
    create_payment(membership, invoice.contact, 100, {invoice: 100})
    return RouteRequest([Allocation.objects.get(debit_entry=invoice).id])


@route_case("GET /documents/{id}/pdf", roles=READER_ROLES | SELLER_ROLES)
def get_document_pdf(membership):
    draft = create_document_draft(membership, "11.1", contact=None)
    Document.objects.filter(id=draft.id).update(origin=DocumentOrigin.POS)
    return RouteRequest([draft.id])


@route_case("POST /documents/{id}/email", roles=OFFICE_ROLES)
def send_document(membership):
    return RouteRequest([create_issued_document(membership).id], body={"email": "customer@example.test"})
