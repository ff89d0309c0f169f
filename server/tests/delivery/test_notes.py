import io

import pytest
from pypdf import PdfReader

from tefteri.companies.models import Role
from tefteri.documents.content import ShipmentContent
from tests.clients import get_errors
from tests.companies.factories import MembershipFactory
from tests.contacts.factories import ContactFactory
from tests.delivery.factories import create_note, get_note, list_note_ids, post_proof, post_refusal
from tests.documents.factories import (
    build_line,
    build_shipment,
    create_document_draft,
    create_transmitted_document,
    run_transmissions,
)


def start_note(client, note, **body):
    return client.post(f"/api/v1/notes/{note.id}/start", body, format="json")


def assign_note(client, note, driver):
    body = {"note_ids": [note.id], "driver_id": driver.id if driver else None}
    return client.post("/api/v1/notes/assign", body, format="json")


def list_assigned_ids(client):
    return [row["id"] for row in client.get("/api/v1/notes/assigned").json()]


def test_list_has_only_documents_with_a_shipment(api_client, membership, note):
    create_transmitted_document(membership)

    assert list_note_ids(api_client) == [str(note.id)]


def test_each_status_filter_finds_the_notes_that_show_that_status(api_client, company, membership):
    notes = {name: create_note(company) for name in ("pending", "in_transit", "delivered", "refused", "cancelled")}
    notes["draft"] = create_document_draft(membership, "9.3")
    notes["received"] = create_transmitted_document(membership, "10.2", shipment=ShipmentContent(receiving_purpose=1))
    start_note(api_client, notes["in_transit"])
    post_proof(api_client, notes["delivered"])
    post_refusal(api_client, notes["refused"])
    api_client.post(f"/api/v1/documents/{notes['cancelled'].id}/cancel", {}, format="json")
    run_transmissions(notes["cancelled"])

    for status, note in notes.items():
        assert get_note(api_client, note)["delivery_status"] == status
        assert list_note_ids(api_client, delivery_status=status) == [str(note.id)]


def test_search_finds_the_recipient_without_accents(api_client, company, note):
    expected_note = create_note(company, contact=ContactFactory(company=company, name="Καφέ Ακρόπολη"))

    assert list_note_ids(api_client, search="ακροπολη") == [str(expected_note.id)]


def test_driver_lists_only_their_own_issued_notes(driver_client, company, membership, driver, note):
    create_note(company, driver=MembershipFactory(company=company, role=Role.DRIVER))
    create_document_draft(membership, "9.3", shipment=build_shipment(driver_id=driver.id))

    assert list_note_ids(driver_client) == list_assigned_ids(driver_client) == [str(note.id)]


def test_driver_reaches_no_note_of_another_driver(create_role_client, note):
    client = create_role_client("driver")

    responses = [
        client.get(f"/api/v1/notes/{note.id}"),
        client.get(f"/api/v1/notes/{note.id}/pdf"),
        client.post("/api/v1/notes/group-qr", {"note_ids": [note.id]}, format="json"),
        start_note(client, note),
        post_proof(client, note),
        post_refusal(client, note),
    ]

    assert [response.status_code for response in responses] == [404] * 6


@pytest.mark.parametrize("path", ["", "/assigned", "/{id}", "/{id}/pdf"])
def test_driver_sees_no_price_of_an_invoice_that_is_its_own_note(driver_client, company, driver, path):
    lines = [build_line(unit_price_cents=9_876_543)]
    invoice = create_note(company, driver=driver, document_type="1.1", lines=lines, notes="Σύνολο 98.765,43")

    content = driver_client.get("/api/v1/notes" + path.format(id=invoice.id)).content
    text = PdfReader(io.BytesIO(content)).pages[0].extract_text() if path.endswith("pdf") else content.decode()

    assert invoice.label in text
    assert [amount for amount in ("9876543", "765,43", "_cents") if amount in text] == []


def test_assigned_list_keeps_a_delivered_note_until_the_end_of_the_day(driver_client, note, time_machine):
    post_proof(driver_client, note)
    assert list_assigned_ids(driver_client) == [str(note.id)]

    time_machine.move_to(note.issued_at.timestamp() + 25 * 3600)

    assert list_assigned_ids(driver_client) == []


@pytest.mark.parametrize(("path", "expected_query_count"), [("", 2), ("/assigned", 7)])
def test_query_count_does_not_grow_with_notes(
    driver_client, company, driver, django_assert_num_queries, path, expected_query_count
):
    for _ in range(3):
        post_proof(driver_client, create_note(company, driver=driver, lines=[build_line(), build_line()]))

    with django_assert_num_queries(expected_query_count):
        driver_client.get(f"/api/v1/notes{path}")


def test_start_is_reported_once(driver_client, company, note):
    start_note(driver_client, note)
    start_note(driver_client, note)

    ((method_name, transfer),) = run_transmissions(note).calls
    assert method_name == "register_transfer"
    assert (transfer.qr_url, transfer.vehicle_plate, transfer.carrier_tax_id) == (
        note.qr_url,
        "ΙΚΧ1234",
        company.tax_id,
    )


def test_start_time_from_a_wrong_clock_is_not_before_the_issue(driver_client, note):
    start_note(driver_client, note, started_at="1970-01-01T00:00:00Z")

    note.shipment.refresh_from_db()
    assert note.shipment.started_at == note.issued_at


def test_assignment_moves_the_note_to_the_new_driver(api_client, driver_client, company, driver):
    note = create_note(company)

    assign_note(api_client, note, driver)

    assert list_assigned_ids(driver_client) == [str(note.id)]


def test_assignment_tells_the_drivers(api_client, note, published_events, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        assign_note(api_client, note, None)

    assert [(event["resource"], event["roles"]) for event in published_events] == [("notes", None)]


def test_note_cannot_be_assigned_to_a_cashier(api_client, company, note):
    response = assign_note(api_client, note, MembershipFactory(company=company, role=Role.CASHIER))

    assert get_errors(response) == [("not_found", "driver_id")]


def test_delivered_note_cannot_be_reassigned(api_client, note):
    post_proof(api_client, note)

    assert get_errors(assign_note(api_client, note, None)) == [("note_not_open", None)]


def test_removing_a_driver_unassigns_their_notes(api_client, driver, note):
    driver.delete()

    assert get_note(api_client, note)["driver"] is None
