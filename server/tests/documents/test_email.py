from tests.clients import get_errors
from tests.documents.factories import create_document_draft, create_transmitted_document
from tests.pdf_text import read_pdf_text


def post_email(client, document, **body):
    return client.post(f"/api/v1/documents/{document.id}/email", {"email": "customer@example.test"} | body)


def test_email_carries_the_message_and_the_pdf(api_client, membership, mailoutbox):
    invoice = create_transmitted_document(membership)

    post_email(api_client, invoice, message="Καλημέρα κύριε Γιώργο")

    [message] = mailoutbox
    assert message.subject == "Τιμολόγιο Πώλησης ΤΠ 1 · Αιγαίο Τρόφιμα Ι.Κ.Ε."
    assert message.body.startswith("Καλημέρα κύριε Γιώργο\n\n")
    assert invoice.mark in read_pdf_text(message.attachments[0].content)


def test_email_is_added_to_the_history(api_client, membership):
    invoice = create_transmitted_document(membership)

    post_email(api_client, invoice)

    assert invoice.events.get(kind="emailed").message == "customer@example.test"


def test_draft_is_not_emailed(api_client, membership):
    response = post_email(api_client, create_document_draft(membership))

    assert get_errors(response) == [("email_document_not_final", None)]


def test_several_addresses_in_one_field_are_refused(api_client, membership):
    response = post_email(api_client, create_transmitted_document(membership), email="a@example.test, b@example.test")

    assert get_errors(response) == [("invalid", "email")]
