import pytest

from tests.documents.factories import (
    build_line,
    build_shipment,
    create_document_draft,
    create_failed_document,
    create_issued_document,
    create_transmitted_document,
    issue_draft,
)
from tests.documents.helpers import catch_errors, create_converted_draft, credit_document, resubmit_document
from tests.inventory.factories import WarehouseFactory, create_stocked_product, get_stock_quantity


@pytest.fixture
def warehouse(company):
    return WarehouseFactory(company=company, street="Θηβών", postal_code="12131", city="Περιστέρι")


@pytest.fixture
def fields(company, warehouse):
    """The fields of a document that moves all the stock of `warehouse`."""
    return {"warehouse_id": warehouse.id, "lines": [build_line(create_stocked_product(company, 3, warehouse), 3)]}


def archive_warehouse(warehouse):
    warehouse.is_archived = True
    warehouse.save()


def test_transfer_to_a_warehouse_archived_since_the_draft_is_refused(membership, company, warehouse):
    shipment = build_shipment(movement_purpose=8, destination_warehouse_id=warehouse.id)
    lines = [build_line(create_stocked_product(company, 3))]
    draft = create_document_draft(membership, "9.3", contact=None, lines=lines, shipment=shipment)
    archive_warehouse(warehouse)

    assert catch_errors(issue_draft, membership, draft) == [("warehouse_archived", "shipment.destination_warehouse_id")]


def test_purchase_into_a_warehouse_archived_since_the_draft_is_refused(membership, warehouse, fields):
    draft = create_document_draft(membership, "purchase", external_number="17", **fields)
    archive_warehouse(warehouse)

    assert catch_errors(issue_draft, membership, draft) == [("warehouse_archived", "warehouse_id")]


def test_credit_returns_the_goods_of_an_archived_warehouse_to_the_default_one(membership, warehouse, fields):
    invoice = create_transmitted_document(membership, **fields)
    archive_warehouse(warehouse)

    product = credit_document(membership, invoice).lines.get().product

    assert (get_stock_quantity(product), get_stock_quantity(product, warehouse)) == (3, 0)


def test_conversion_does_not_propose_an_archived_warehouse(membership, warehouse, fields):
    order = create_issued_document(membership, "order", **fields)
    archive_warehouse(warehouse)

    assert create_converted_draft(membership, order, "1.1").warehouse is None


def test_rejected_invoice_is_resubmitted_after_its_warehouse_was_archived(membership, warehouse, fields):
    invoice = create_failed_document(membership, **fields)
    archive_warehouse(warehouse)

    resubmit_document(membership, invoice)

    assert invoice.status == "queued"
