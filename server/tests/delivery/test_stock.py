import pytest

from tests.delivery.factories import create_note, post_proof, post_refusal
from tests.documents.factories import build_line, create_issued_document, run_transmissions
from tests.inventory.factories import (
    WarehouseFactory,
    create_stocked_product,
    get_stock_quantity,
    get_transit_quantity,
)


@pytest.fixture
def product(company):
    return create_stocked_product(company, "10")


def ship_three(company, product, **fields):
    return create_note(company, lines=[build_line(product, 3)], **fields)


def get_quantities(product):
    """Return the quantity in warehouses and the quantity in transit."""
    return get_stock_quantity(product), get_transit_quantity(product)


def cancel_note(client, note):
    client.post(f"/api/v1/documents/{note.id}/cancel", {}, format="json")
    run_transmissions(note)


def invoice_note(membership, note, product):
    line = build_line(product, 3, source_line_id=note.lines.get().id)
    return create_issued_document(membership, "1.1", contact=note.contact, lines=[line])


@pytest.mark.parametrize("document_type", ["9.3", "1.1"])
class TestShipment:
    def test_issue_puts_the_goods_in_transit(self, company, product, document_type):
        ship_three(company, product, document_type=document_type)

        assert get_quantities(product) == (7, 3)

    def test_delivery_ends_transit(self, api_client, company, product, document_type):
        post_proof(api_client, ship_three(company, product, document_type=document_type))

        assert get_quantities(product) == (7, 0)

    def test_refusal_returns_the_goods(self, api_client, company, product, document_type):
        post_refusal(api_client, ship_three(company, product, document_type=document_type))

        assert get_quantities(product) == (10, 0)

    def test_cancellation_returns_the_goods(self, api_client, company, product, document_type):
        cancel_note(api_client, ship_three(company, product, document_type=document_type))

        assert get_quantities(product) == (10, 0)

    def test_cancellation_after_a_refusal_returns_nothing_more(self, api_client, company, product, document_type):
        note = ship_three(company, product, document_type=document_type)
        post_refusal(api_client, note)

        cancel_note(api_client, note)

        assert get_quantities(product) == (10, 0)

    def test_proof_after_cancellation_moves_nothing(self, api_client, company, product, document_type):
        note = ship_three(company, product, document_type=document_type)
        cancel_note(api_client, note)

        post_proof(api_client, note)

        assert get_quantities(product) == (10, 0)


def test_transport_for_a_third_party_moves_no_stock(company, product):
    ship_three(company, product, shipment_fields={"movement_purpose": 20})

    assert get_quantities(product) == (10, 0)


def test_internal_transfer_enters_the_destination_on_delivery(api_client, company, product):
    destination = WarehouseFactory(company=company, street="Θηβών", postal_code="12131", city="Περιστέρι")
    shipment_fields = {"movement_purpose": 8, "destination_warehouse_id": destination.id}

    post_proof(api_client, ship_three(company, product, contact=None, shipment_fields=shipment_fields))

    assert (get_stock_quantity(product, destination), *get_quantities(product)) == (3, 10, 0)


def test_invoicing_a_delivered_note_moves_nothing(api_client, company, membership, product):
    note = ship_three(company, product)
    post_proof(api_client, note)

    invoice_note(membership, note, product)

    assert get_quantities(product) == (7, 0)


def test_note_invoiced_in_transit_moves_its_goods_once(api_client, company, membership, product):
    note = ship_three(company, product)
    invoice_note(membership, note, product)

    post_proof(api_client, note)

    assert get_quantities(product) == (7, 0)
