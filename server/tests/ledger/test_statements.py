from datetime import date
from smtplib import SMTPException

import pytest
from django.core.mail import EmailMessage

from tefteri.companies import email
from tefteri.ledger.services import PaymentData, reverse_document, reverse_payment
from tefteri.ledger.statements import files
from tests.banking.factories import BankAccountFactory
from tests.clients import get_errors
from tests.ledger.factories import create_document_entry, create_payment
from tests.pdf_text import read_pdf_text

FEBRUARY = {"date_from": "2026-02-01", "date_to": "2026-02-28"}
RECIPIENT = {"email": "customer@example.test"}


@pytest.fixture
def url(contact):
    return f"/api/v1/contacts/{contact.id}"


@pytest.fixture
def history(membership, contact):
    create_document_entry(contact, 10000, date=date(2026, 1, 31), label="ΤΠ 1")
    invoice = create_document_entry(contact, 124000, date=date(2026, 2, 1), label="ΤΠ 2")
    create_payment(membership, contact, 4000, {invoice: 4000}, date=date(2026, 2, 28))
    create_document_entry(contact, 700, date=date(2026, 3, 1), label="ΤΠ 3")


def get_amounts_and_balances(page):
    return [(row["entry"]["amount_cents"], row["balance_cents"]) for row in page["results"]]


def test_summary_covers_an_inclusive_period(api_client, url, history):
    summary = api_client.get(f"{url}/statement", FEBRUARY).json()

    names = ("opening_cents", "debit_cents", "credit_cents", "closing_cents")
    assert [summary[name] for name in names] == [10000, 124000, 4000, 130000]


def test_running_balance_continues_across_pages(api_client, url, history):
    first_page = api_client.get(f"{url}/statement/rows", {"page_size": 2}).json()
    second_page = api_client.get(f"{url}/statement/rows", {"page_size": 2, "cursor": first_page["next"]}).json()

    assert get_amounts_and_balances(first_page) == [(700, 130700), (-4000, 130000)]
    assert get_amounts_and_balances(second_page) == [(124000, 134000), (10000, 10000)]


def test_rows_take_four_queries(api_client, url, history, django_assert_num_queries):
    with django_assert_num_queries(4):
        api_client.get(f"{url}/statement/rows")


def test_voided_document_and_its_issue_payment_are_absent(api_client, url, contact):
    invoice = create_document_entry(contact, 500, payments=[PaymentData(method="cash", amount_cents=200)])
    reverse_document(company_id=contact.company_id, document_id=invoice.document_id)

    assert api_client.get(f"{url}/statement/rows").json()["results"] == []


def test_reversed_payment_is_shown_with_its_reversal(api_client, url, membership, contact):
    reverse_payment(membership=membership, payment=create_payment(membership, contact, 500))

    assert get_amounts_and_balances(api_client.get(f"{url}/statement/rows").json()) == [(500, 0), (-500, -500)]


def test_period_that_ends_before_it_starts_is_refused(api_client, url):
    response = api_client.get(f"{url}/statement", {"date_from": "2026-02-02", "date_to": "2026-02-01"})

    assert get_errors(response) == [("invalid", "date_to")]


def test_csv_has_opening_and_running_balance(api_client, url, history):
    response = api_client.get(f"{url}/statement/csv", FEBRUARY)

    assert response.getvalue().decode("utf-8-sig").splitlines()[1:] == [
        "01/02/2026;;Προηγούμενο υπόλοιπο;;;;100,00",
        "01/02/2026;ΤΠ 2;Τιμολόγιο πώλησης;01/02/2026;1240,00;;1340,00",
        "28/02/2026;;Είσπραξη · Τραπεζική κατάθεση;;;40,00;1300,00",
    ]


def test_pdf_has_opening_and_running_balance(api_client, url, history):
    text = read_pdf_text(api_client.get(f"{url}/statement/pdf", FEBRUARY).content)

    assert "Προηγούμενο υπόλοιπο 100,00 01/02/2026 ΤΠ 2 Τιμολόγιο πώλησης 1.240,00 1.340,00" in text
    assert "Σύνολα 1.240,00 40,00 1.300,00" in text


def test_pdf_of_too_many_rows_is_refused(api_client, url, history, monkeypatch):
    monkeypatch.setattr(files, "MAX_PDF_ROWS", 3)

    assert get_errors(api_client.get(f"{url}/statement/pdf")) == [("statement_too_long", None)]


def test_statement_email_carries_the_pdf_and_replies_to_the_sender(api_client, url, user, history, mailoutbox):
    api_client.post(f"{url}/statement/email", RECIPIENT | FEBRUARY)

    [message] = mailoutbox
    assert (message.to, message.reply_to) == (["customer@example.test"], [user.email])
    assert "Το υπόλοιπο είναι 1.300,00 €." in message.body
    assert "01/02/2026 – 28/02/2026" in read_pdf_text(message.attachments[0].content)


def test_line_break_in_company_name_stays_out_of_headers(api_client, url, company, mailoutbox):
    company.name = "Ελιά\r\nBcc: other@example.test"
    company.save()

    api_client.post(f"{url}/statement/email", RECIPIENT)

    assert mailoutbox[0].recipients() == ["customer@example.test"]
    assert mailoutbox[0].subject == "Καρτέλα κινήσεων · Ελιά Bcc: other@example.test"


def test_reminder_lists_overdue_amounts_and_the_iban(api_client, url, company, history, mailoutbox):
    BankAccountFactory(company=company)

    api_client.post(f"{url}/reminder", RECIPIENT)

    assert "• Τιμολόγιο πώλησης ΤΠ 2, λήξη 01/02/2026: 1.200,00 €" in mailoutbox[0].body
    assert "GR16 0110 1250 0000 0001 2300 695" in mailoutbox[0].body


def test_reminder_is_refused_when_an_unallocated_payment_covers_the_debt(api_client, url, membership, contact):
    create_document_entry(contact, 500, date=date(2026, 1, 1))
    create_payment(membership, contact, 500)

    assert get_errors(api_client.post(f"{url}/reminder", RECIPIENT)) == [("nothing_overdue", None)]


def test_smtp_failure_is_reported(api_client, url, monkeypatch):
    def refuse_message(message):
        raise SMTPException

    monkeypatch.setattr(EmailMessage, "send", refuse_message)

    response = api_client.post(f"{url}/statement/email", RECIPIENT)

    assert (response.status_code, get_errors(response)) == (503, [("email_unavailable", None)])


def test_email_past_the_daily_limit_is_refused(api_client, url, monkeypatch):
    monkeypatch.setattr(email, "MAX_EMAILS_PER_DAY", 1)

    responses = [api_client.post(f"{url}/statement/email", RECIPIENT) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 429]
