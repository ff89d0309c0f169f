from datetime import timedelta

import pytest

from tefteri.core.time import get_today
from tefteri.documents.content import TaxContent
from tefteri.documents.models import Series
from tests.contacts.factories import ContactFactory
from tests.documents.factories import build_line, build_shipment, create_issued_document, create_transmitted_document
from tests.documents.helpers import catch_errors
from tests.inventory.factories import WarehouseFactory

YESTERDAY = get_today() - timedelta(days=1)
GERMAN_CONTACT = {"country": "DE", "tax_id": "999999995"}


@pytest.mark.parametrize(
    ("document_type", "contact_fields", "expected_code"),
    [
        ("1.1", {"tax_id": ""}, "contact_tax_id_invalid"),
        ("1.1", {"tax_id": "123456789"}, "contact_tax_id_invalid"),
        ("1.1", GERMAN_CONTACT, "contact_must_be_greek"),
        ("1.2", {}, "contact_must_be_in_eu"),
        ("1.2", GERMAN_CONTACT | {"tax_id": "12"}, "contact_tax_id_invalid"),
        ("1.2", GERMAN_CONTACT | {"street": ""}, "contact_address_required"),
        ("1.3", GERMAN_CONTACT, "contact_must_be_outside_eu"),
    ],
)
def test_counterparty_must_fit_the_type(membership, company, document_type, contact_fields, expected_code):
    contact = ContactFactory(company=company, **contact_fields)

    errors = catch_errors(create_issued_document, membership, document_type, contact=contact)

    assert errors == [(expected_code, "contact_id")]


def test_counterparty_cannot_be_the_company(membership, company):
    contact = ContactFactory(company=company, tax_id=company.tax_id)

    assert catch_errors(create_issued_document, membership, contact=contact) == [("contact_is_issuer", "contact_id")]


def test_receipt_needs_no_tax_id(membership, company):
    assert create_issued_document(membership, "11.1", contact=ContactFactory(company=company, tax_id="")).number == 1


@pytest.mark.parametrize(
    ("document_type", "fields", "expected_error"),
    [
        ("1.1", {"contact": None}, ("contact_required", "contact_id")),
        ("11.1", {"contact": None, "payment_method": "credit"}, ("credit_requires_contact", "payment_method")),
        ("1.1", {"lines": []}, ("lines_required", "lines")),
        ("1.1", {"lines": [build_line(description="")]}, ("required", "lines.0.description")),
        ("1.1", {"lines": [build_line(unit_price_cents=0)]}, ("total_is_zero", "lines")),
        ("1.1", {"lines": [build_line(discount_cents=1001)]}, ("discount_exceeds_value", "lines.0.discount_cents")),
        ("1.1", {"lines": [build_line(vat_category=7)]}, ("exemption_code_required", "lines.0.exemption_code")),
        (
            "1.1",
            {"lines": [build_line(vat_category=8, exemption_code=27)]},
            ("vat_category_invalid", "lines.0.vat_category"),
        ),
        ("1.1", {"lines": [build_line(e3_code="E3_561_003")]}, ("classification_invalid", "lines.0.e3_code")),
        ("1.1", {"due_date": YESTERDAY}, ("due_date_before_issue", "due_date")),
        ("1.5", {}, ("settlement_lines_required", "lines")),
        ("5.1", {}, ("original_required", "related_document_id")),
        ("8.2", {}, ("other_tax_required", "other_taxes")),
        ("8.4", {"payment_method": "cash"}, ("card_payment_required", "payment_method")),
        ("8.6", {}, ("required", "table_number")),
        ("10.2", {}, ("required", "shipment.receiving_purpose")),
        ("11.3", {"lines": [build_line(unit_price_cents=10_001)]}, ("total_exceeds_type_limit", "lines")),
    ],
)
def test_invalid_content_is_refused_at_its_field(membership, document_type, fields, expected_error):
    assert catch_errors(create_issued_document, membership, document_type, **fields) == [expected_error]
    assert not Series.objects.exists()


@pytest.mark.parametrize(
    ("taxes", "expected_error"),
    [
        ([TaxContent(kind="withholding", code=99)], ("tax_code_invalid", "other_taxes.0.code")),
        ([TaxContent(kind="deduction")], ("tax_amount_required", "other_taxes.0.amount_cents")),
        (
            [TaxContent(kind="withholding", code=3, base_cents=1001)],
            ("tax_base_exceeds_net", "other_taxes.0.base_cents"),
        ),
        ([TaxContent(kind="deduction", amount_cents=1001)], ("tax_exceeds_base", "other_taxes.0.amount_cents")),
        ([TaxContent(kind="deduction", amount_cents=1000)] * 2, ("total_is_negative", "other_taxes")),
    ],
)
def test_invalid_other_tax_is_refused_at_its_field(membership, taxes, expected_error):
    assert catch_errors(create_issued_document, membership, other_taxes=taxes) == [expected_error]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"vehicle_number": ""}, ("required", "shipment.vehicle_number")),
        ({"movement_purpose": 19}, ("required", "shipment.purpose_title")),
        ({"movement_purpose": 8}, ("required", "shipment.destination_warehouse_id")),
        ({"carrier_tax_id": "123456789"}, ("carrier_tax_id_invalid", "shipment.carrier_tax_id")),
        ({"dispatch_date": YESTERDAY}, ("dispatch_date_in_past", "shipment.dispatch_date")),
        (
            {"delivery_address": {"street": "Ερμού", "number": "", "postal_code": "10563", "city": ""}},
            ("required", "shipment.delivery_address.city"),
        ),
    ],
)
def test_invalid_shipment_is_refused_at_its_field(membership, fields, expected_error):
    assert catch_errors(create_issued_document, membership, "9.3", shipment=build_shipment(**fields)) == [
        expected_error
    ]


def test_transfer_needs_two_warehouses(membership, company):
    warehouse = WarehouseFactory(company=company, street="Ερμού", postal_code="10563", city="Αθήνα")
    shipment = build_shipment(movement_purpose=8, destination_warehouse_id=warehouse.id)

    errors = catch_errors(create_issued_document, membership, "9.3", warehouse_id=warehouse.id, shipment=shipment)

    assert errors == [("destination_is_origin", "shipment.destination_warehouse_id")]


def test_all_errors_are_reported_together(membership):
    errors = catch_errors(create_issued_document, membership, contact=None, lines=[])

    assert errors == [("contact_required", "contact_id"), ("lines_required", "lines")]


def test_series_must_be_of_the_type(membership, company):
    series = Series.objects.create(company=company, document_type="2.1", code="Β")

    assert catch_errors(create_issued_document, membership, series_id=series.id) == [("series_invalid", "series_id")]


def test_original_must_be_transmitted(membership):
    original = create_issued_document(membership)

    errors = catch_errors(create_issued_document, membership, "1.6", related_document_id=original.id)

    assert errors == [("original_not_transmitted", "related_document_id")]


def test_original_must_be_of_a_type_that_can_be_linked(membership):
    original = create_transmitted_document(membership, "2.1")

    errors = catch_errors(create_issued_document, membership, "1.6", related_document_id=original.id)

    assert errors == [("original_type_invalid", "related_document_id")]


def test_original_must_have_the_same_contact(membership, company):
    fields = {
        "related_document_id": create_transmitted_document(membership).id,
        "contact": ContactFactory(company=company),
    }

    assert catch_errors(create_issued_document, membership, "5.1", **fields) == [
        ("original_contact_mismatch", "contact_id")
    ]
