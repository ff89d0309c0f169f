"""Validates our XML against AADE's schemas, which are not ours to commit."""

import os
from dataclasses import replace
from datetime import UTC, datetime
from functools import cache
from pathlib import Path

import pytest
from lxml import etree

from tefteri.provider import delivery_xml
from tefteri.provider.document_xml import build_document_xml
from tefteri.provider.payloads import DeliveryOutcome, Payment, TransferStart, TransmissionFailure
from tefteri.tax.classifications import CATEGORY_LABELS, E3_LABELS
from tefteri.tax.codes import PaymentMethod
from tefteri.tax.countries import COUNTRY_NAMES
from tefteri.tax.document_types import DOCUMENT_TYPES
from tests.provider.factories import CUSTOMER, EVERY_OTHER_TAX, SHIPMENT, build_provider_document

SCHEMA_DIRECTORY = os.environ.get("MYDATA_XSD_DIRECTORY", "")
TRANSMITTED_TYPES = [row for row in DOCUMENT_TYPES.values() if row.is_transmitted]
QR_URL = "https://example.test/qr?a=1&b=2"

pytestmark = pytest.mark.skipif(not SCHEMA_DIRECTORY, reason="MYDATA_XSD_DIRECTORY is not set")


@cache
def load_schema(name):
    return etree.XMLSchema(etree.parse(Path(SCHEMA_DIRECTORY) / f"{name}-v2.0.2.xsd"))


def get_schema_errors(schema_name, xml):
    schema = load_schema(schema_name)
    schema.validate(etree.fromstring(xml))
    return [error.message for error in schema.error_log]


def get_document_errors(document_type, **changes):
    return get_schema_errors("InvoicesDoc", build_document_xml(build_provider_document(document_type, **changes)))


def test_schema_refuses_an_unknown_vat_category():
    assert len(get_document_errors("1.1", line_changes={"vat_category": 11})) == 1


@pytest.mark.parametrize("code", [row.code for row in TRANSMITTED_TYPES])
def test_default_document(code):
    assert get_document_errors(code) == []


@pytest.mark.parametrize(
    "code", [row.code for row in TRANSMITTED_TYPES if row.allows_other_taxes and not row.is_tax_only]
)
def test_document_with_every_other_tax(code):
    assert get_document_errors(code, other_taxes=EVERY_OTHER_TAX) == []


@pytest.mark.parametrize("code", [row.code for row in TRANSMITTED_TYPES if row.allows_self_billing])
def test_self_billed_document(code):
    assert get_document_errors(code, is_self_billed=True) == []


@pytest.mark.parametrize("code", [row.code for row in TRANSMITTED_TYPES if row.allows_shipment])
def test_document_with_every_shipment_field(code):
    shipment = replace(
        SHIPMENT, purpose=19, purpose_title="Επισκευή", carrier_tax_id="700123453", is_recipient_non_obligated=True
    )

    assert get_document_errors(code, shipment=shipment, line_changes={"unit": 7, "unit_name": "κιβώτια"}) == []


def test_late_receipt_with_every_payment_method():
    payments = tuple(
        Payment(method=method, amount_cents=620, transaction_id="T-1", terminal_id="POS1") for method in PaymentMethod
    )

    assert get_document_errors("11.1", payments=payments, transmission_failure=TransmissionFailure(1)) == []


def test_retail_credit_without_an_original_mark():
    assert get_document_errors("11.4", original_mark="") == []


def test_receiving_note_with_a_described_purpose():
    assert get_document_errors("10.2", receiving_purpose=7, receiving_purpose_title="Δείγματα") == []


def test_text_longer_than_the_schema_allows_is_cut():
    line_changes = {"description": "α" * 400, "product_code": "B" * 64}

    assert get_document_errors("9.3", counterparty=replace(CUSTOMER, name="Ω" * 255), line_changes=line_changes) == []


def test_code_tables_hold_only_values_of_the_schema():
    schema = etree.parse(Path(SCHEMA_DIRECTORY) / "SimpleTypes-v2.0.2.xsd")
    schema_values = {element.get("value") for element in schema.iterfind(".//{*}enumeration")}

    assert {*COUNTRY_NAMES, *CATEGORY_LABELS, *E3_LABELS} - schema_values == set()


@pytest.mark.parametrize("vehicle_plate", ["ΙΚΑ1234", ""])
def test_transfer_start(vehicle_plate):
    transfer = TransferStart(
        qr_url=QR_URL,
        transport_type=2,
        vehicle_plate=vehicle_plate,
        carrier_tax_id="700000011",
        started_at=datetime(2027, 1, 10, 7, 30, tzinfo=UTC),
    )

    assert get_schema_errors("RegisterTransfer", delivery_xml.build_transfer_xml(transfer)) == []


@pytest.mark.parametrize("outcome", DeliveryOutcome)
def test_delivery_outcome(outcome):
    xml = delivery_xml.build_outcome_xml(qr_url=QR_URL, outcome=outcome)

    assert get_schema_errors("ConfirmDeliveryOutcome", xml) == []


def test_delivery_return():
    assert get_schema_errors("ConfirmDeliveryReturn", delivery_xml.build_return_xml(qr_url=QR_URL)) == []


def test_group_qr():
    assert get_schema_errors("GenerateGroupQRCode", delivery_xml.build_group_qr_xml([QR_URL, QR_URL + "3"])) == []
