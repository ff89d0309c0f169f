"""The database itself refuses changes to an issued document."""

import pytest
from django.db import DatabaseError

from tefteri.documents.content import TaxContent
from tefteri.documents.models import Document, DocumentLine, Shipment
from tests.documents.factories import build_shipment, create_issued_document, create_transmitted_document


def add_line(document):
    DocumentLine.objects.create(document=document, index=1, unit=1, quantity=1, vat_category=1)


CHANGES = {
    "total": lambda document: Document.objects.update(gross_cents=1),
    "number": lambda document: Document.objects.update(number=2),
    "counterparty": lambda document: Document.objects.update(counterparty={}),
    "back to draft": lambda document: Document.objects.update(status="draft", number=None),
    "deletion": lambda document: document.delete(),
    "line": lambda document: document.lines.update(quantity=2),
    "line insertion": add_line,
    "line deletion": lambda document: document.lines.all().delete(),
    "tax": lambda document: document.other_taxes.update(amount_cents=1),
    "payment": lambda document: document.payments.update(method="cash"),
    "shipment": lambda document: Shipment.objects.update(vehicle_number="ΑΒΓ1111"),
}


@pytest.mark.parametrize("name", CHANGES)
def test_issued_document_refuses_a_change(membership, name):
    taxes = [TaxContent(kind="withholding", code=3)]
    document = create_issued_document(membership, other_taxes=taxes, shipment=build_shipment())

    with pytest.raises(DatabaseError, match="pgtrigger"):
        CHANGES[name](document)


@pytest.mark.parametrize("changes", [{"mark": "400001234567890"}, {"status": "failed"}])
def test_transmitted_document_keeps_its_mark_and_never_becomes_editable(membership, changes):
    create_transmitted_document(membership)

    with pytest.raises(DatabaseError, match="pgtrigger"):
        Document.objects.update(**changes)
