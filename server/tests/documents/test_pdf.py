import io
from decimal import Decimal

import pytest
from django.core.files.base import ContentFile
from PIL import Image
from pypdf import PdfReader

from tefteri.documents.content import TaxContent
from tefteri.documents.models import Document
from tefteri.documents.pdf.rendering import render_document_pdf
from tefteri.documents.services.cancellation import cancel_document
from tefteri.documents.services.credits import issue_credit
from tefteri.tax.document_types import DOCUMENT_TYPES
from tests.banking.factories import BankAccountFactory
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    build_line,
    build_shipment,
    create_document_draft,
    create_issued_document,
    create_transmitted_document,
)
from tests.documents.helpers import create_converted_document, credit_document
from tests.inventory.factories import WarehouseFactory, create_stocked_product
from tests.pdf_text import read_pdf_pages, read_pdf_text


@pytest.fixture
def download(api_client):
    return lambda document: api_client.get(f"/api/v1/documents/{document.id}/pdf").content


@pytest.fixture
def read_text(download):
    return lambda document: read_pdf_text(download(document))


def test_invoice_names_both_parties(membership, company, read_text):
    text = read_text(create_transmitted_document(membership))

    assert f"Αιγαίο Τρόφιμα Ι.Κ.Ε. Ερμού 12, 10563 Αθήνα ΑΦΜ {company.tax_id}" in text
    assert "ΠΕΛΑΤΗΣ Παπαδόπουλος Α.Ε. Ερμού 12, 10563 Αθήνα ΑΦΜ 700000011" in text


def test_transmitted_invoice_has_its_registration_and_provider(membership, read_text):
    invoice = create_transmitted_document(membership)

    text = read_text(invoice)

    assert f"ΜΑΡΚ (MARK) {invoice.mark}" in text
    assert f"UID: {invoice.uid} Κωδικός αυθεντικοποίησης: AUTH" in text
    assert "Δοκιμαστικός Πάροχος · https://provider.example.test · Αρ. άδειας TEST-0001" in text


def test_discounted_line_has_price_discount_net_and_totals(membership, read_text):
    line = build_line(unit_price_cents=20000, discount_cents=2000)

    text = read_text(create_issued_document(membership, lines=[line]))

    assert "Υπηρεσία 1 τεμ. 200,00 20,00 24% 180,00" in text
    assert "Καθαρή αξία 180,00 € ΦΠΑ 43,20 € Πληρωτέο 223,20 €" in text


def test_receipt_has_the_gross_value_of_each_rate(membership, read_text):
    lines = [build_line(quantity=2, unit_price_cents=196, vat_category=2), build_line(quantity=2, unit_price_cents=4)]

    text = read_text(create_issued_document(membership, "11.1", contact=None, lines=lines))

    assert "24% 0,06 0,02 0,08 13% 3,47 0,45 3,92" in text


def test_withholding_is_subtracted(membership, read_text):
    fields = {"lines": [build_line(unit_price_cents=200000)], "other_taxes": [TaxContent(kind="withholding", code=3)]}

    assert "20% −400,00 € Πληρωτέο 2.080,00 €" in read_text(create_issued_document(membership, "2.1", **fields))


def test_foreign_counterparty_gets_english_and_the_reverse_charge_wording(membership, company, read_text):
    contact = ContactFactory(company=company, name="Müller GmbH", country="DE", tax_id="136695976")

    text = read_text(create_issued_document(membership, "2.2", contact=contact))

    assert "VAT No DE136695976" in text
    assert f"VAT No EL{company.tax_id}" in text
    assert "άρθρο 18 του Κώδικα ΦΠΑ. Αντίστροφη επιβάρυνση / Reverse charge" in text


def test_several_exemptions_are_numbered_on_their_lines(membership, read_text):
    lines = [build_line(vat_category=7, exemption_code=code) for code in (16, 7)]

    text = read_text(create_issued_document(membership, lines=lines))

    assert "1 Υπηρεσία 1 τεμ. 10,00 0% (2)" in text
    assert "(2) Χωρίς ΦΠΑ - άρθρο 45" in text


def test_self_billed_invoice_says_so_and_names_the_supplier(membership, read_text):
    text = read_text(create_issued_document(membership, is_self_billing=True))

    assert "Αυτοτιμολόγηση" in text
    assert "ΠΡΟΜΗΘΕΥΤΗΣ Παπαδόπουλος Α.Ε." in text


def test_credit_refers_to_its_original_and_has_no_iban(membership, company, read_text):
    BankAccountFactory(company=company)
    invoice = create_transmitted_document(membership)

    text = read_text(issue_credit(company=company, user=membership.user, original_id=invoice.id))

    assert f"ΜΑΡΚ {invoice.mark}" in text
    assert "GR16" not in text


def test_invoice_has_the_companys_iban(membership, company, read_text):
    BankAccountFactory(company=company)

    assert "Εθνική όψεως: GR16 0110 1250 0000 0001 2300 695" in read_text(create_issued_document(membership))


def test_draft_says_that_it_is_not_issued(membership, read_text):
    assert "Πρόχειρο. Δεν έχει εκδοθεί" in read_text(create_document_draft(membership, contact=None, lines=[]))


def test_queued_invoice_says_that_its_mark_is_pending(membership, read_text):
    assert "Αναμονή ΜΑΡΚ" in read_text(create_issued_document(membership))


def test_late_document_has_the_transmission_failure_notice(membership, read_text):
    invoice = create_transmitted_document(membership)
    Document.objects.update(transmission_failure=1)

    assert "Απώλεια Διασύνδεσης Οντότητας - Παρόχου · Transmission Failure_1" in read_text(invoice)


def test_void_document_says_that_it_is_cancelled(membership, company, read_text):
    order = create_issued_document(membership, "order")
    cancel_document(company=company, user=membership.user, document_id=order.id)

    assert "Το παραστατικό έχει ακυρωθεί." in read_text(order)


def test_delivery_note_has_its_shipment_and_no_amount(membership, read_text):
    text = read_text(create_issued_document(membership, "9.3"))

    assert "ΜΕΣΟ ΙΚΧ1234" in text
    assert "ΤΟΠΟΣ ΠΑΡΑΔΟΣΗΣ Ερμού 12, 10563 Αθήνα" in text
    assert "€" not in text


def test_drivers_copy_of_an_invoice_has_no_amount(membership, company):
    invoice = create_issued_document(membership, shipment=build_shipment())

    text = read_pdf_text(render_document_pdf(invoice, company=company, hides_prices=True).content)

    assert "Δελτίο Αποστολής" in text
    assert [amount for amount in ("10,00", "2,40", "12,40") if amount in text] == []


def test_every_type_is_rendered_under_its_title(membership, company, read_text):
    contact = ContactFactory(company=company)

    texts = {code: read_text(create_document_draft(membership, code, contact=contact)) for code in DOCUMENT_TYPES}

    assert [code for code, text in texts.items() if DOCUMENT_TYPES[code].title not in text] == []


def test_markup_in_users_text_is_printed_as_typed(membership, read_text):
    markup = '<b>Α & Β</b> <img src="x"/> (\\)'

    assert (
        read_text(create_issued_document(membership, lines=[build_line(description=markup)], notes=markup)).count(
            markup
        )
        == 2
    )


def test_long_document_repeats_the_header_and_numbers_its_pages(membership, download):
    lines = [build_line(description=f"Είδος {number}.") for number in range(1, 201)]

    pages = read_pdf_pages(download(create_issued_document(membership, lines=lines)))

    assert [number for number in range(1, 201) if sum(f"Είδος {number}." in page for page in pages) != 1] == []
    assert all("ΠΕΡΙΓΡΑΦΗ" in page for page in pages if "Είδος" in page)
    assert f"Σελίδα 2 / {len(pages)}" in pages[1]


def test_largest_values_of_every_field_fit_on_pages(membership, company, read_text):
    line = build_line(
        description="Ω" * 300, quantity=Decimal("999.999"), unit_price_cents=70_000_000, unit=7, unit_name="Μ" * 30
    )
    draft = create_document_draft(
        membership,
        contact=ContactFactory(company=company, name="Ω" * 200, activity="Ω" * 200, street="Ω" * 150),
        lines=[line],
        other_taxes=[TaxContent(kind="withholding", code=8, base_cents=100)] * 20,
        notes="γραμμή\n" * 200,
    )

    assert read_text(draft).count("γραμμή") == 200


def test_logo_is_embedded(membership, company, download):
    buffer = io.BytesIO()
    Image.new("RGBA", (1200, 400), "green").save(buffer, "PNG")
    company.logo.save(f"{company.id}.png", ContentFile(buffer.getvalue()))

    [logo] = PdfReader(io.BytesIO(download(create_issued_document(membership)))).pages[0].images

    assert logo.image.size == (552, 184)


def test_missing_logo_file_does_not_block_the_pdf(membership, company, read_text):
    company.logo = "missing.png"
    company.save()

    assert "Τιμολόγιο Πώλησης" in read_text(create_issued_document(membership))


def test_query_count_does_not_depend_on_lines(membership, download, django_assert_num_queries):
    invoice = create_issued_document(membership, lines=[build_line()] * 20)

    with django_assert_num_queries(5):
        download(invoice)


def test_cashier_cannot_read_an_office_document(membership, create_role_client):
    invoice = create_issued_document(membership)

    assert create_role_client("cashier").get(f"/api/v1/documents/{invoice.id}/pdf").status_code == 404


def test_invoice_of_a_delivery_note_names_it_with_its_mark(membership, company, read_text):
    note = create_transmitted_document(membership, "9.3", lines=[build_line(create_stocked_product(company, 1))])

    text = read_text(create_converted_document(membership, note, "1.1"))

    assert f"ΔΕΛΤΙΑ ΑΠΟΣΤΟΛΗΣ ΔΑ 1 · {note.issue_date:%d/%m/%Y} · ΜΑΡΚ {note.mark}" in text


def test_internal_transfer_names_its_destination(membership, company, read_text):
    warehouse = WarehouseFactory(company=company, name="Βαν", street="Θηβών", postal_code="12131", city="Περιστέρι")
    shipment = build_shipment(movement_purpose=8, destination_warehouse_id=warehouse.id)

    text = read_text(create_issued_document(membership, "9.3", contact=None, shipment=shipment))

    assert "ΠΑΡΑΛΗΠΤΗΣ Αιγαίο Τρόφιμα Ι.Κ.Ε. Βαν" in text


def test_rebate_is_printed_as_a_discount(membership, read_text):
    invoice = create_transmitted_document(membership)

    credit = credit_document(membership, invoice, rebates_cents={invoice.lines.get().id: 200})

    assert "Έκπτωση: Υπηρεσία" in read_text(credit)


def test_settlement_states_what_the_principal_is_owed(membership, read_text):
    lines = [build_line(quantity=10, classification_category="category2_9"), build_line()]

    text = read_text(create_issued_document(membership, "1.5", lines=lines))

    assert "Σύνολο 136,40 € ΕΚΚΑΘΑΡΙΣΗ Υπόλοιπο υπέρ σας: 111,60 €" in text
