from uuid import uuid4

from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tests.banking.factories import BankAccountFactory, BankMovementFactory, build_upload, read_sample
from tests.contacts.factories import ContactFactory
from tests.ledger.factories import create_document_entry, create_payment
from tests.route_case import RouteRequest, route_case

ACCOUNT_BODY = {"name": "Όψεως", "iban": "DE89370400440532013000"}


def create_movement(membership, **overrides):
    return BankMovementFactory(account__company=membership.company, **overrides)


def request_list(membership):
    return RouteRequest()


def request_account(membership):
    return RouteRequest([BankAccountFactory(company=membership.company).id])


def request_movement(membership):
    return RouteRequest([create_movement(membership).id])


def request_upload(membership):
    body = {"file": build_upload(read_sample("alpha"))}
    return RouteRequest([BankAccountFactory(company=membership.company).id], body=body, format="multipart")


list_accounts = route_case("GET /bank-accounts", roles=READER_ROLES)(request_list)
get_account = route_case("GET /bank-accounts/{id}", roles=READER_ROLES)(request_account)
delete_account = route_case("DELETE /bank-accounts/{id}", roles=OFFICE_ROLES)(request_account)
preview_import = route_case("POST /bank-accounts/{id}/import/preview", roles=OFFICE_ROLES)(request_upload)
import_statement = route_case("POST /bank-accounts/{id}/import", roles=OFFICE_ROLES)(request_upload)
list_movements = route_case("GET /bank-movements", roles=READER_ROLES)(request_list)
get_movement = route_case("GET /bank-movements/{id}", roles=READER_ROLES)(request_movement)
delete_movement = route_case("DELETE /bank-movements/{id}", roles=OFFICE_ROLES)(request_movement)
unmatch_movement = route_case("POST /bank-movements/{id}/unmatch", roles=OFFICE_ROLES)(request_movement)
list_payments = route_case("GET /bank-movements/{id}/payments", roles=OFFICE_ROLES)(request_movement)


@route_case("POST /bank-accounts", roles=OFFICE_ROLES)
def create_account(membership):
    return RouteRequest(body=ACCOUNT_BODY)


@route_case("PATCH /bank-accounts/{id}", roles=OFFICE_ROLES)
def update_account(membership):
    return RouteRequest([BankAccountFactory(company=membership.company).id], body=ACCOUNT_BODY)


@route_case("POST /bank-movements", roles=OFFICE_ROLES)
def add_movement(membership):
    account = BankAccountFactory(company=membership.company)
    return RouteRequest(
        body={"account_id": account.id, "date": "2026-03-02", "amount_cents": 5, "description": "Τόκοι"}
    )


@route_case("PATCH /bank-movements/{id}", roles=OFFICE_ROLES)
def ignore_movement(membership):
    return RouteRequest([create_movement(membership).id], body={"is_ignored": True})


@route_case("POST /bank-movements/{id}/match", roles=OFFICE_ROLES)
def match_movement(membership):
    contact = ContactFactory(company=membership.company)
    body = {
        "allocations": [{"entry_id": create_document_entry(contact, 100).id, "amount_cents": 100}],
        "payment_ids": [create_payment(membership, contact, 200).id],
        "remainder_contact_id": contact.id,
    }
    return RouteRequest([create_movement(membership).id], body=body)


@route_case("DELETE /bank-imports/{id}", roles=OFFICE_ROLES)
def undo_import(membership):
    return RouteRequest([create_movement(membership, import_id=uuid4()).import_id])
