import datetime
from uuid import uuid4

import pytest

from tefteri.core.time import get_today
from tefteri.ledger.models import Allocation, Payment, Side
from tefteri.ledger.services import PaymentData, reverse_payment
from tests.clients import get_errors
from tests.contacts.factories import ContactFactory
from tests.ledger.factories import create_document_entry, create_payment, get_balance_cents, get_open_cents


def format_allocations(amounts_by_entry):
    return [{"entry_id": str(entry.id), "amount_cents": cents} for entry, cents in amounts_by_entry.items()]


def post_payment(client, contact, amount_cents, allocations=None, **overrides):
    body = {
        "contact_id": str(contact.id),
        "kind": "customer_receipt",
        "method": "bank",
        "amount_cents": amount_cents,
        "allocations": format_allocations(allocations or {}),
    }
    return client.post("/api/v1/payments", body | overrides)


def post_allocations(client, entry, allocations):
    return client.post(f"/api/v1/ledger-entries/{entry.id}/allocate", {"allocations": format_allocations(allocations)})


def test_partial_payment_leaves_the_rest_open(api_client, contact):
    invoice = create_document_entry(contact, 208000)

    post_payment(api_client, contact, 100000, {invoice: 100000})

    entry = api_client.get(f"/api/v1/documents/{invoice.document_id}/ledger-entry").json()
    assert (entry["open_cents"], entry["status"]) == (108000, "partly_paid")


def test_paying_the_rest_settles_the_invoice(api_client, membership, contact):
    invoice = create_document_entry(contact, 208000)
    create_payment(membership, contact, 100000, {invoice: 100000})

    post_payment(api_client, contact, 108000, {invoice: 108000})

    assert (get_open_cents(invoice), get_balance_cents(contact)) == (0, 0)


def test_payment_covers_several_documents_and_keeps_the_excess(api_client, contact):
    first, second = create_document_entry(contact, 1000), create_document_entry(contact, 2000)

    payment = post_payment(api_client, contact, 3500, {first: 1000, second: 2000}).json()

    assert [row["amount_cents"] for row in payment["entry"]["allocations"]] == [1000, 2000]
    assert (payment["entry"]["open_cents"], get_balance_cents(contact)) == (-500, -500)


def test_refund_leaves_the_rest_of_a_credit_to_allocate(api_client, contact):
    credit = create_document_entry(contact, -12400)

    post_payment(api_client, contact, 5000, {credit: 5000}, kind="customer_refund")

    assert (get_open_cents(credit), get_balance_cents(contact)) == (-7400, -7400)


def test_supplier_payment_settles_a_purchase(api_client, contact):
    purchase = create_document_entry(contact, -3000, side=Side.PAYABLE)

    post_payment(api_client, contact, 3000, {purchase: 3000}, kind="supplier_payment")

    assert (get_open_cents(purchase), get_balance_cents(contact)) == (0, 0)


def test_repeated_request_with_one_id_records_one_payment(api_client, contact):
    payment_id = str(uuid4())

    responses = [post_payment(api_client, contact, 500, id=payment_id) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [payment_id, payment_id]
    assert get_balance_cents(contact) == -500


@pytest.mark.parametrize(
    ("payment_cents", "allocated_cents", "expected_code"),
    [(2000, 1001, "allocation_exceeds_open"), (500, 501, "allocation_exceeds_available")],
)
def test_over_allocation_records_nothing(api_client, contact, payment_cents, allocated_cents, expected_code):
    invoice = create_document_entry(contact, 1000)

    response = post_payment(api_client, contact, payment_cents, {invoice: allocated_cents})

    assert get_errors(response) == [(expected_code, "allocations.0.amount_cents")]
    assert not Payment.objects.exists()


def test_entry_named_twice_cannot_be_over_allocated(api_client, contact):
    rows = format_allocations({create_document_entry(contact, 1000): 600}) * 2
    body = {"contact_id": str(contact.id), "kind": "customer_receipt", "method": "cash", "amount_cents": 1200}

    response = api_client.post("/api/v1/payments", body | {"allocations": rows})

    assert get_errors(response) == [("allocation_exceeds_open", "allocations.1.amount_cents")]


def test_payment_cannot_settle_another_contacts_invoice(api_client, contact):
    invoice = create_document_entry(ContactFactory(company=contact.company), 1000)

    response = post_payment(api_client, contact, 1000, {invoice: 1000})

    assert get_errors(response) == [("allocation_entry_mismatch", "allocations.0.entry_id")]


def test_receipt_cannot_settle_a_credit(api_client, contact):
    response = post_payment(api_client, contact, 1000, {create_document_entry(contact, -1000): 1000})

    assert get_errors(response) == [("allocation_entry_mismatch", "allocations.0.entry_id")]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"method": "credit"}, ("invalid_choice", "method")),
        ({"date": "2999-01-01"}, ("payment_date_in_future", "date")),
        ({"reference": "a\x00b"}, ("null_characters_not_allowed", "reference")),
    ],
)
def test_invalid_payment_is_refused_at_its_field(api_client, contact, overrides, expected_error):
    assert get_errors(post_payment(api_client, contact, 100, **overrides)) == [expected_error]


def test_payment_in_a_locked_period_is_refused(api_client, company, contact):
    company.lock_date = datetime.date(2026, 6, 30)
    company.save()

    assert get_errors(post_payment(api_client, contact, 100, date="2026-06-30")) == [("period_locked", "date")]


def test_unallocated_payment_is_applied_later(api_client, membership, contact):
    payment = create_payment(membership, contact, 5000)
    invoice = create_document_entry(contact, 3000)

    response = post_allocations(api_client, payment.entry, {invoice: 3000})

    assert (response.json()["open_cents"], get_open_cents(invoice)) == (-2000, 0)


def test_removing_an_allocation_reopens_both_entries(api_client, membership, contact):
    invoice = create_document_entry(contact, 3000)
    payment = create_payment(membership, contact, 3000, {invoice: 3000})

    api_client.delete(f"/api/v1/allocations/{Allocation.objects.get().id}")

    assert (get_open_cents(invoice), payment.entry.open_cents, get_balance_cents(contact)) == (3000, -3000, 0)


def test_allocation_of_a_reversal_cannot_be_removed(api_client, membership, contact):
    reverse_payment(membership=membership, payment=create_payment(membership, contact, 3000))

    response = api_client.delete(f"/api/v1/allocations/{Allocation.objects.get().id}")

    assert get_errors(response) == [("allocation_is_reversal", None)]


def test_reversal_reopens_the_invoice_once(api_client, membership, contact):
    invoice = create_document_entry(contact, 3000)
    payment = create_payment(membership, contact, 3000, {invoice: 3000})

    responses = [api_client.post(f"/api/v1/payments/{payment.id}/reverse") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert (get_open_cents(invoice), get_balance_cents(contact)) == (3000, 3000)


def test_payment_in_a_locked_period_cannot_be_reversed(api_client, membership, company, contact):
    payment = create_payment(membership, contact, 3000, date=datetime.date(2026, 6, 1))
    company.lock_date = datetime.date(2026, 6, 30)
    company.save()

    assert get_errors(api_client.post(f"/api/v1/payments/{payment.id}/reverse")) == [("period_locked", None)]


def test_payment_of_an_anonymous_sale_cannot_be_reversed(api_client, contact):
    create_document_entry(contact, 749, contact_id=None, payments=[PaymentData(method="cash", amount_cents=749)])

    response = api_client.post(f"/api/v1/payments/{Payment.objects.get().id}/reverse")

    assert get_errors(response) == [("payment_without_contact", None)]


def test_payment_list_is_searched_by_contact_in_two_queries(api_client, membership, contact, django_assert_num_queries):
    create_payment(membership, contact, 500)
    create_payment(membership, contact, 700, {create_document_entry(contact, 300): 300})
    create_payment(membership, ContactFactory(company=contact.company, name="Καφέ Ακρόπολη"), 900)

    with django_assert_num_queries(2):
        rows = api_client.get("/api/v1/payments", {"search": "παπαδοπουλοσ"}).json()["results"]

    assert [(row["amount_cents"], row["unallocated_cents"]) for row in rows] == [(700, 400), (500, 500)]


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [
        ({}, [100, -400, -300, 200]),
        ({"side": "payable"}, [-400]),
        ({"search": "τπ 77"}, [200]),
        ({"is_debit": "false"}, [-400, -300]),
        ({"is_overdue": "true", "side": "receivable"}, [100]),
    ],
)
def test_open_entries_are_filtered_and_ordered_by_due_date(api_client, contact, query, expected_amounts):
    create_document_entry(contact, 200, due_date=get_today(), label="ΤΠ 77")
    create_document_entry(contact, 100, date=datetime.date(2026, 1, 1))
    create_document_entry(contact, -300, date=datetime.date(2026, 3, 1))
    create_document_entry(contact, -400, date=datetime.date(2026, 2, 1), side=Side.PAYABLE)

    rows = api_client.get("/api/v1/open-entries", query).json()["results"]

    assert [row["open_cents"] for row in rows] == expected_amounts
