from datetime import date
from uuid import uuid4

import pytest

from tefteri.banking.suggestions.text import NameIndex, contains_label, find_numbers
from tefteri.ledger.models import Side
from tests.banking.factories import BankMovementFactory
from tests.contacts.factories import ContactFactory
from tests.ledger.factories import create_document_entry, create_payment

NAMES = ["Παπαδόπουλος Α.Ε.", "Νικολάου Μαρία", "Δέλτα Τρόφιμα Ο.Ε.", "Χατζηθεοδώρου & Σία Ε.Ε.", "Νικολάου Πέτρος"]


@pytest.fixture
def suggest(api_client, account):
    def get_suggestions(amount_cents, description, **overrides):
        movement = BankMovementFactory(account=account, amount_cents=amount_cents, description=description, **overrides)
        return api_client.get(f"/api/v1/bank-movements/{movement.id}").json()["suggestions"]

    return get_suggestions


def get_allocations(suggestion):
    return [(row["entry"]["label"], row["amount_cents"]) for row in suggestion["allocations"]]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("ΕΜΒΑΣΜΑ ΠΑΠΑΔΟΠΟΥΛΟΣ ΑΕ", ["Παπαδόπουλος Α.Ε."]),
        ("SEPA PAPADOPOYLOS SA", ["Παπαδόπουλος Α.Ε."]),
        ("ΑΠΟ ΠΑΠΑΔΟΠ", ["Παπαδόπουλος Α.Ε."]),
        ("HATZITHEODOROU KAI SIA", ["Χατζηθεοδώρου & Σία Ε.Ε."]),
        ("MARIA NIKOLAOU", ["Νικολάου Μαρία"]),
        ("ΜΑΡΙΑ ΓΕΩΡΓΙΟΥ ΚΑΙ ΣΙΑ", []),
    ],
)
def test_name_is_found_in_bank_text(text, expected_names):
    names = {uuid4(): name for name in NAMES}

    assert [names[contact_id] for contact_id in NameIndex(names.items()).find_contacts(text)] == expected_names


@pytest.mark.parametrize(
    ("text", "expected"),
    [("ΕΞΟΦΛ. ΤΠ-141", True), ("TP0141", True), ("τπ 141", True), ("ΤΠ 1410", False), ("ΑΛΤΠ 141", False)],
)
def test_label_is_found_in_bank_text(text, expected):
    assert contains_label(text, "ΤΠ 141") is expected


def test_dates_and_amounts_are_not_document_numbers():
    assert find_numbers("ΤΙΜ 141,142 ΤΗΣ 02/03/2026 10:15 ΠΟΣΟ 12,40") == {141, 142}


def test_amount_number_and_name_make_a_confident_suggestion(suggest, contact):
    create_document_entry(contact, 124000, label="ΤΠ 140")
    create_document_entry(contact, 124000, label="ΤΠ 141")

    best = suggest(124000, "ΕΜΒΑΣΜΑ ΠΑΠΑΔΟΠΟΥΛΟΣ ΑΕ ΤΠ 141")[0]

    assert (get_allocations(best), best["is_confident"]) == ([("ΤΠ 141", 124000)], True)
    assert best["reasons"] == ["amount", "document_number", "name"]


def test_amount_alone_is_not_confident(suggest, contact):
    create_document_entry(contact, 5000)

    [suggestion] = suggest(5000, "ΚΑΤΑΘΕΣΗ ΑΤΜ")

    assert (suggestion["reasons"], suggestion["is_confident"]) == (["amount"], False)


def test_two_equal_invoices_are_not_confident_and_the_older_is_first(suggest, contact):
    create_document_entry(contact, 5000, label="ΤΠ 2")
    create_document_entry(contact, 5000, label="ΤΠ 1", date=date(2026, 1, 1))

    best = suggest(5000, "ΠΑΠΑΔΟΠΟΥΛΟΣ")[0]

    assert (get_allocations(best), best["is_confident"]) == ([("ΤΠ 1", 5000)], False)


def test_several_cited_documents_are_one_suggestion(suggest, contact):
    for number, amount_cents in ((11, 100), (12, 200), (13, 400)):
        create_document_entry(contact, amount_cents, label=f"ΤΠ {number}")

    assert get_allocations(suggest(500, "ΤΙΜΟΛΟΓΙΑ 11 ΚΑΙ 13")[0]) == [("ΤΠ 11", 100), ("ΤΠ 13", 400)]


def test_name_alone_spreads_the_amount_oldest_first(suggest, contact):
    create_document_entry(contact, 300, label="ΤΠ 1", date=date(2026, 1, 1))
    create_document_entry(contact, 400, label="ΤΠ 2")

    assert get_allocations(suggest(500, "PAPADOPOULOS")[0]) == [("ΤΠ 1", 300), ("ΤΠ 2", 200)]


def test_bare_number_without_name_or_amount_suggests_nothing(suggest, contact):
    create_document_entry(contact, 300, label="ΤΠ 7")

    assert suggest(5000, "ΚΑΤΑΣΤΗΜΑ 7") == []


def test_outgoing_movement_suggests_only_what_the_company_owes(suggest, contact):
    create_document_entry(contact, 300, label="ΤΠ 1")
    create_document_entry(contact, -300, label="Α 9", side=Side.PAYABLE)

    assert list(map(get_allocations, suggest(-300, "ΜΕΤΑΦΟΡΑ"))) == [[("Α 9", 300)]]


def test_recorded_payment_outranks_an_open_invoice_of_the_same_amount(suggest, membership, contact):
    create_document_entry(contact, 5000)
    payment = create_payment(membership, contact, 5000)

    assert suggest(5000, "ΠΑΠΑΔΟΠΟΥΛΟΣ")[0]["payment"]["id"] == str(payment.id)


def test_payment_of_another_month_is_not_suggested(suggest, membership, contact):
    create_payment(membership, contact, 5000, date=date(2026, 2, 1))

    assert suggest(5000, "ΠΑΠΑΔΟΠΟΥΛΟΣ", date=date(2026, 3, 1)) == []


def test_other_companys_invoice_is_not_suggested(suggest, other_company):
    create_document_entry(ContactFactory(company=other_company), 5000)

    assert suggest(5000, "ΠΑΠΑΔΟΠΟΥΛΟΣ ΤΠ 1") == []


def test_list_offers_an_invoice_once_in_six_queries(api_client, account, contact, django_assert_num_queries):
    create_document_entry(contact, 5000)
    BankMovementFactory(account=account, amount_cents=5000, description="ΠΑΠΑΔΟΠΟΥΛΟΣ")
    BankMovementFactory.create_batch(3, account=account, amount_cents=5000, description="ΚΑΤΑΘΕΣΗ ΑΤΜ")

    with django_assert_num_queries(6):
        rows = api_client.get("/api/v1/bank-movements").json()["results"]

    assert [row["description"] for row in rows if row["suggestions"]] == ["ΠΑΠΑΔΟΠΟΥΛΟΣ"]
