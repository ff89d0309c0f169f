import datetime
from uuid import uuid4

import pytest
from django.db import IntegrityError, InternalError, ProgrammingError

from tefteri.core.time import get_today
from tefteri.ledger.models import LedgerEntry, Payment, Side
from tefteri.ledger.selectors import get_document_settlements
from tefteri.ledger.services import PaymentData, post_document, repost_document, reverse_document
from tefteri.ledger.verification import find_ledger_mismatches
from tests.contacts.factories import ContactFactory
from tests.ledger.factories import (
    build_posting,
    create_document_entry,
    create_payment,
    get_balance_cents,
    get_open_cents,
)


def get_settlement(entry):
    return get_document_settlements(company_id=entry.company_id, document_ids=[entry.document_id])[entry.document_id]


def test_invoice_on_credit_raises_balance_in_two_queries(contact, django_assert_num_queries):
    with django_assert_num_queries(2):
        post_document(build_posting(contact, 12400))

    assert get_balance_cents(contact) == 12400


def test_invoice_paid_at_issue_leaves_no_balance_in_three_queries(contact, django_assert_num_queries):
    payments = [PaymentData(method="cash", amount_cents=2400), PaymentData(method="card", amount_cents=10000)]

    with django_assert_num_queries(3):
        post_document(build_posting(contact, 12400, payments=payments))

    assert get_balance_cents(contact) == 0
    assert set(LedgerEntry.objects.values_list("open_cents", flat=True)) == {0}


def test_sale_without_contact_is_paid(contact):
    entry = create_document_entry(
        contact, 749, contact_id=None, payments=[PaymentData(method="cash", amount_cents=749)]
    )

    assert get_settlement(entry).status == "paid"


def test_purchase_paid_at_issue_records_supplier_payment(contact):
    create_document_entry(contact, -500, side=Side.PAYABLE, payments=[PaymentData(method="bank", amount_cents=500)])

    assert Payment.objects.get().kind == "supplier_payment"


def test_credit_is_allocated_to_its_original(contact):
    invoice = create_document_entry(contact, 12400)

    credit = create_document_entry(contact, -2480, original_document_id=invoice.document_id)

    assert (get_open_cents(invoice), credit.open_cents, get_balance_cents(contact)) == (9920, 0, 9920)


def test_credit_on_paid_invoice_keeps_what_its_refund_leaves(contact):
    invoice = create_document_entry(contact, 12400, payments=[PaymentData(method="cash", amount_cents=12400)])

    credit = create_document_entry(
        contact,
        -12400,
        original_document_id=invoice.document_id,
        payments=[PaymentData(method="cash", amount_cents=5000)],
    )

    assert get_settlement(credit).open_cents == 7400


def test_document_cannot_be_posted_twice(contact):
    posting = build_posting(contact, 100)
    post_document(posting)

    with pytest.raises(IntegrityError):
        post_document(posting)


def test_void_reverses_issue_payments(contact):
    invoice = create_document_entry(contact, 12400, payments=[PaymentData(method="cash", amount_cents=2400)])

    reverse_document(company_id=contact.company_id, document_id=invoice.document_id)

    assert Payment.objects.get().reversed_at is not None
    assert get_balance_cents(contact) == 0


def test_void_leaves_later_payment_unallocated(membership, contact):
    invoice = create_document_entry(contact, 12400)
    payment = create_payment(membership, contact, 5000, {invoice: 5000})

    reverse_document(company_id=contact.company_id, document_id=invoice.document_id)

    assert (payment.entries.get().open_cents, get_balance_cents(contact)) == (-5000, -5000)


def test_void_of_unposted_document_changes_nothing(company):
    reverse_document(company_id=company.id, document_id=uuid4())

    assert not LedgerEntry.objects.exists()


def test_repost_reallocates_later_payment_up_to_new_amount(membership, contact):
    invoice = create_document_entry(contact, 12400)
    payment = create_payment(membership, contact, 10000, {invoice: 10000})

    repost_document(build_posting(contact, 8000, document_id=invoice.document_id))

    assert (get_settlement(invoice).status, payment.entries.get().open_cents) == ("paid", -2000)
    assert list(find_ledger_mismatches()) == []


def test_repost_to_other_contact_leaves_payment_with_payer(membership, contact):
    other_contact = ContactFactory(company=contact.company)
    invoice = create_document_entry(contact, 12400)
    create_payment(membership, contact, 10000, {invoice: 10000})

    repost_document(build_posting(other_contact, 12400, document_id=invoice.document_id))

    assert (get_balance_cents(contact), get_balance_cents(other_contact)) == (-10000, 12400)
    assert get_settlement(invoice).open_cents == 12400


@pytest.mark.parametrize(
    ("paid_cents", "days_until_due", "expected_status"),
    [(0, 0, "open"), (40, 0, "partly_paid"), (40, -1, "overdue"), (100, -1, "paid")],
)
def test_settlement_status(contact, paid_cents, days_until_due, expected_status):
    invoice = create_document_entry(
        contact,
        100,
        due_date=get_today() + datetime.timedelta(days=days_until_due),
        payments=[PaymentData(method="cash", amount_cents=paid_cents)],
    )

    assert get_settlement(invoice).status == expected_status


def test_old_open_credit_is_not_overdue(contact):
    credit = create_document_entry(contact, -100, date=datetime.date(2026, 1, 1))

    assert get_settlement(credit).status == "open"


def test_database_refuses_to_change_entry_amount(contact):
    create_document_entry(contact, 100)

    with pytest.raises((InternalError, ProgrammingError), match="Cannot update"):
        LedgerEntry.objects.update(amount_cents=200)


def test_database_refuses_to_delete_entry(contact):
    entry = create_document_entry(contact, 100)

    with pytest.raises((InternalError, ProgrammingError), match="Cannot delete"):
        entry.delete()
