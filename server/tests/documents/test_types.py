"""A default document of every type, from the draft to the XML that the provider receives."""

import pytest

from tefteri.documents.content import ShipmentContent, TaxContent
from tefteri.provider.document_xml import build_document_xml
from tefteri.tax.document_types import DOCUMENT_TYPES, CounterpartyRule
from tests.contacts.factories import ContactFactory
from tests.documents.factories import build_line, create_issued_document, create_transmitted_document, run_transmissions
from tests.provider.test_schemas import SCHEMA_DIRECTORY, get_schema_errors

TRANSMITTED_CODES = [code for code, row in DOCUMENT_TYPES.items() if row.is_transmitted]
CONTACT_FIELDS = {
    CounterpartyRule.EU: {"country": "DE", "tax_id": "999999995"},
    CounterpartyRule.NON_EU: {"country": "US", "tax_id": "123456789"},
}


def create_default_document(membership, code, **fields):
    """Issue a document with only what its type demands."""
    row = DOCUMENT_TYPES[code]
    if row.requires_original:
        fields["related_document_id"] = create_transmitted_document(membership, row.original_types[0]).id
    else:
        fields["contact"] = ContactFactory(company=membership.company, **CONTACT_FIELDS.get(row.counterparty, {}))
    if row.has_settlement_lines:
        fields["lines"] = [build_line(classification_category="category2_9"), build_line()]
    if row.is_tax_only:
        fields["other_taxes"] = [TaxContent(kind="other", code=22)]
    if row.requires_receiving_purpose:
        fields["shipment"] = ShipmentContent(receiving_purpose=1)
    return create_issued_document(membership, code, table_number="4", external_number="Α-1", **fields)


@pytest.mark.parametrize("code", DOCUMENT_TYPES)
def test_default_document_is_issued(membership, code):
    document = create_default_document(membership, code)

    assert (document.number, document.status) == (1, "queued" if code in TRANSMITTED_CODES else "issued")


@pytest.mark.skipif(not SCHEMA_DIRECTORY, reason="MYDATA_XSD_DIRECTORY is not set")
@pytest.mark.parametrize("code", TRANSMITTED_CODES)
def test_submitted_xml_matches_the_schema(membership, code):
    taxes = [TaxContent(kind="withholding", code=3), TaxContent(kind="digital_fee", code=1)]
    document = create_default_document(membership, code, other_taxes=taxes)

    [(_, submission)] = run_transmissions(document).calls

    assert get_schema_errors("InvoicesDoc", build_document_xml(submission)) == []
