import contextlib
from datetime import date

import pytest

from tefteri.banking.services.matching import match_movement
from tefteri.core.errors import DomainError
from tefteri.ledger.models import Payment, Side
from tefteri.ledger.services import reverse_payment
from tests.banking.factories import BankMovementFactory
from tests.clients import get_errors, run_concurrently
from tests.contacts.factories import ContactFactory
from tests.ledger.factories import create_document_entry, create_payment, get_balance_cents, get_open_cents


@pytest.fixture
def movement(account):
    return BankMovementFactory(account=account, amount_cents=1000, date=date(2026, 3, 2))


def post_match(client, movement, allocations=None, payments=(), **body):
    rows = [{"entry_id": str(entry.id), "amount_cents": cents} for entry, cents in (allocations or {}).items()]
    body |= {"allocations": rows, "payment_ids": [str(payment.id) for payment in payments]}
    return client.post(f"/api/v1/bank-movements/{movement.id}/match", body)


def test_match_to_documents_records_one_bank_payment(api_client, movement, contact):
    first, second = create_document_entry(contact, 400), create_document_entry(contact, 900)

    response = post_match(api_client, movement, {first: 400, second: 600})

    assert response.json()["status"] == "matched"
    assert list(Payment.objects.values_list("amount_cents", "method", "date")) == [(1000, "bank", date(2026, 3, 2))]
    assert (get_open_cents(first), get_open_cents(second)) == (0, 300)


def test_match_to_two_contacts_records_a_payment_for_each(api_client, movement, contact):
    other_contact = ContactFactory(company=contact.company)

    post_match(
        api_client, movement, {create_document_entry(contact, 400): 400, create_document_entry(other_contact, 600): 600}
    )

    assert (get_balance_cents(contact), get_balance_cents(other_contact)) == (0, 0)


def test_outgoing_movement_pays_a_supplier(api_client, account, contact):
    purchase = create_document_entry(contact, -700, side=Side.PAYABLE)

    post_match(api_client, BankMovementFactory(account=account, amount_cents=-700), {purchase: 700})

    assert (Payment.objects.get().kind, get_open_cents(purchase)) == ("supplier_payment", 0)


def test_incoming_movement_cannot_pay_a_supplier(api_client, movement, contact):
    response = post_match(api_client, movement, {create_document_entry(contact, -700, side=Side.PAYABLE): 700})

    assert get_errors(response) == [("allocation_entry_mismatch", "allocations.0.entry_id")]


def test_match_to_a_recorded_payment_does_not_record_it_again(api_client, membership, movement, contact):
    payment = create_payment(membership, contact, 1000)

    response = post_match(api_client, movement, payments=[payment])

    assert (response.json()["status"], Payment.objects.count(), get_balance_cents(contact)) == ("matched", 1, -1000)


def test_payment_cannot_be_matched_twice(api_client, membership, movement, account, contact):
    payment = create_payment(membership, contact, 1000)
    post_match(api_client, movement, payments=[payment])

    response = post_match(api_client, BankMovementFactory(account=account), payments=[payment])

    assert get_errors(response) == [("bank_payment_not_matchable", "payment_ids")]


def test_partial_match_leaves_the_rest_pending(api_client, movement, contact):
    result = post_match(api_client, movement, {create_document_entry(contact, 400): 400}).json()

    assert (result["status"], result["remaining_cents"]) == ("partly_matched", 600)


def test_remainder_is_paid_on_account(api_client, movement, contact):
    post_match(api_client, movement, {create_document_entry(contact, 400): 400}, remainder_contact_id=str(contact.id))

    assert (Payment.objects.get().entry.open_cents, get_balance_cents(contact)) == (-600, -600)


def test_match_larger_than_the_movement_is_refused(api_client, movement, contact):
    response = post_match(api_client, movement, {create_document_entry(contact, 2000): 1001})

    assert get_errors(response) == [("bank_match_exceeds_movement", None)]


def test_repeated_partial_match_is_refused_as_stale(api_client, movement, contact):
    invoice = create_document_entry(contact, 2000)

    responses = [post_match(api_client, movement, {invoice: 400}, expected_remaining_cents=1000) for _ in range(2)]

    assert ([response.status_code for response in responses], get_open_cents(invoice)) == ([200, 409], 1600)


def test_unmatch_reverses_only_the_payment_that_the_match_recorded(api_client, membership, movement, contact):
    invoice = create_document_entry(contact, 400)
    post_match(api_client, movement, {invoice: 400}, payments=[create_payment(membership, contact, 600)])

    response = api_client.post(f"/api/v1/bank-movements/{movement.id}/unmatch")

    assert (response.json()["status"], get_open_cents(invoice)) == ("unmatched", 400)
    assert Payment.objects.get(reversed_at=None).amount_cents == 600


def test_reversing_a_matched_payment_reopens_the_movement(api_client, membership, movement, contact):
    payment = create_payment(membership, contact, 1000)
    post_match(api_client, movement, payments=[payment])

    reverse_payment(membership=membership, payment=payment)

    assert api_client.get(f"/api/v1/bank-movements/{movement.id}").json()["status"] == "unmatched"


def test_payment_candidates_fit_the_movements_direction_and_amount(api_client, membership, account, contact):
    movement = BankMovementFactory(account=account, amount_cents=1000)
    create_payment(membership, contact, 600)
    create_payment(membership, contact, 1001)
    create_payment(membership, contact, 700, kind="customer_refund")

    rows = api_client.get(f"/api/v1/bank-movements/{movement.id}/payments").json()["results"]

    assert [row["amount_cents"] for row in rows] == [600]


@pytest.mark.django_db(transaction=True)
def test_concurrent_matches_pay_a_movement_once(membership, movement, contact):
    def send_match_request():
        with contextlib.suppress(DomainError):
            match_movement(membership=membership, movement=movement, remainder_contact=contact)

    run_concurrently([send_match_request] * 6)

    assert get_balance_cents(contact) == -1000
