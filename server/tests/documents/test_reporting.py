"""The side of the books and the VAT return box in which a document's lines count."""

import pytest

from tefteri.core.time import get_today
from tefteri.ledger.selectors import get_document_entries
from tefteri.reports.periods import Period
from tefteri.reports.selectors.vat import get_vat_report
from tests.contacts.factories import ContactFactory
from tests.documents.factories import build_line, create_issued_document, create_transmitted_document
from tests.documents.helpers import credit_document, get_balance_cents


def get_todays_vat_report(company):
    return get_vat_report(company=company, period=Period(get_today(), get_today()))


@pytest.fixture
def eu_service_invoice(membership, company):
    contact = ContactFactory(company=company, country="DE", tax_id="999999995")
    return create_transmitted_document(membership, "2.2", contact=contact)


@pytest.fixture
def self_billed_settlement(membership):
    lines = [build_line(unit_price_cents=10_000, classification_category="category1_1"), build_line()]
    return create_issued_document(membership, "1.5", lines=lines, is_self_billing=True)


def test_credit_of_a_settlement_reverses_both_sides(membership, company):
    lines = [build_line(unit_price_cents=10_000, classification_category="category2_9"), build_line()]

    credit_document(membership, create_transmitted_document(membership, "1.5", lines=lines))

    report = get_todays_vat_report(company)
    assert (report.output_vat_cents, report.input_vat_cents) == (0, 0)


def test_self_billed_settlement_reports_the_sales_as_income(company, self_billed_settlement):
    report = get_todays_vat_report(company)

    assert (report.output_vat_cents, report.input_vat_cents) == (2400, 240)


def test_self_billed_settlement_is_receivable_less_the_commission(company, self_billed_settlement):
    entry = get_document_entries(company_id=company.id).get()

    assert (entry.side, get_balance_cents(self_billed_settlement)) == ("receivable", 12_400 - 1240)


def test_supplement_of_an_eu_service_counts_in_box_345(membership, company, eu_service_invoice):
    create_issued_document(membership, "2.4", related_document_id=eu_service_invoice.id)

    boxes = {box.number: box.amount_cents for box in get_todays_vat_report(company).boxes}
    assert boxes == {311: 2000, 312: 2000, 345: 2000}


def test_rebate_takes_the_exemption_and_classification_of_its_original(membership, eu_service_invoice):
    line = create_issued_document(membership, "5.2", related_document_id=eu_service_invoice.id).lines.get()

    assert (line.vat_category, line.exemption_code) == (7, 4)
    assert (line.classification_category, line.e3_code) == ("category1_3", "E3_561_005")
