from dataclasses import replace

import pytest
from lxml import etree

from tefteri.provider.document_xml import build_document_xml
from tefteri.provider.uid import calculate_uid
from tests.provider.factories import CUSTOMER, EVERY_OTHER_TAX, ORIGINAL_MARK, SHIPMENT, build_provider_document


def find_texts(document, path):
    """Return the text of each element at `path`, such as "counterpart/name", in any namespace."""
    root = etree.fromstring(build_document_xml(document))
    return [element.text for element in root.iterfind(".//{*}" + path.replace("/", "/{*}"))]


@pytest.mark.parametrize(
    ("series", "expected_uid"),
    [("A", "A3A20619843F68E96F3BD003F8AA03A2D2DE0D4C"), ("ΤΠ", "EE1300B424F2147C7DF3B5EB9BCDE74E4D862D64")],
)
def test_uid(series, expected_uid):
    assert calculate_uid(build_provider_document(series=series)) == expected_uid


def test_gross_adds_fees_and_subtracts_withholdings_and_deductions():
    assert find_texts(build_provider_document(other_taxes=EVERY_OTHER_TAX), "totalGrossValue") == ["33.83"]


def test_stamp_duty_and_digital_fee_share_one_total():
    assert find_texts(build_provider_document(other_taxes=EVERY_OTHER_TAX), "totalStampDutyAmount") == ["1.08"]


def test_summary_has_one_sum_for_each_classification():
    document = build_provider_document()
    document = replace(document, lines=document.lines * 2)

    assert find_texts(document, "invoiceSummary/incomeClassification/amount") == ["60.00"]


def test_service_receipt_for_a_named_customer_has_no_quantity_and_no_counterpart():
    document = build_provider_document("11.2", counterparty=CUSTOMER)

    assert find_texts(document, "quantity") + find_texts(document, "counterpart") == []


@pytest.mark.parametrize(
    ("code", "expected_names"), [("1.1", []), ("1.2", ["Müller GmbH"]), ("9.3", ["Δοκιμή Α.Ε.", "Παπαδόπουλος Α.Ε."])]
)
def test_parties_are_named_only_abroad_or_with_goods(code, expected_names):
    assert find_texts(build_provider_document(code), "name") == expected_names


@pytest.mark.parametrize(
    ("code", "expected_correlated", "expected_connected"),
    [("5.1", [ORIGINAL_MARK], []), ("5.2", [], []), ("11.4", [], [ORIGINAL_MARK])],
)
def test_credit_carries_its_link_as_its_type_allows(code, expected_correlated, expected_connected):
    document = build_provider_document(code)

    assert find_texts(document, "correlatedInvoices") == expected_correlated
    assert find_texts(document, "multipleConnectedMarks") == expected_connected


@pytest.mark.parametrize(("code", "expected_reasons"), [("1.2", ["14"]), ("8.1", [])])
def test_exemption_reason_is_sent_only_with_category_7(code, expected_reasons):
    assert find_texts(build_provider_document(code), "vatExemptionCategory") == expected_reasons


def test_supplier_is_the_issuer_of_a_self_billed_invoice():
    assert find_texts(build_provider_document(is_self_billed=True), "vatNumber") == ["700000023", "700000011"]


def test_settlement_and_commission_lines_have_their_detail_types():
    assert find_texts(build_provider_document("1.5"), "invoiceDetailType") == ["2", "1"]


def test_climate_fee_is_sent_on_a_line():
    document = build_provider_document("8.2")

    assert find_texts(document, "invoiceDetails/otherTaxesAmount") == ["21.00"]
    assert find_texts(document, "taxesTotals") == []


@pytest.mark.parametrize(("code", "expected_flags"), [("1.1", ["true"]), ("9.3", [])])
def test_only_an_invoice_is_flagged_as_a_delivery_note(code, expected_flags):
    assert find_texts(build_provider_document(code, shipment=SHIPMENT), "isDeliveryNote") == expected_flags


def test_company_is_the_recipient_of_an_internal_transfer():
    document = build_provider_document("9.3", counterparty=None, shipment=replace(SHIPMENT, purpose=8))

    assert find_texts(document, "counterpart/vatNumber") == ["700000011"]


def test_whole_quantity_is_not_written_with_an_exponent():
    document = build_provider_document()
    document = replace(document, lines=(replace(document.lines[0], quantity=document.lines[0].quantity * 100),))

    assert find_texts(document, "quantity") == ["300"]


def test_markup_and_control_characters_in_a_description_stay_text():
    document = build_provider_document("9.3", line_changes={"description": "</itemDescr>&\x0b'"})

    assert find_texts(document, "itemDescr") == ["</itemDescr>& '"]


def test_quote_has_no_xml():
    with pytest.raises(ValueError, match="'quote'"):
        build_document_xml(build_provider_document("quote"))
