from unittest.mock import Mock

import pytest

from tefteri.delivery.services import group_qr
from tefteri.provider.errors import ProviderUnavailableError
from tefteri.provider.interface import GroupQr, Provider
from tests.clients import get_errors
from tests.delivery.factories import create_note, get_note, post_proof
from tests.documents.factories import build_shipment, create_issued_document


@pytest.fixture
def provider(monkeypatch):
    provider = Mock(spec=Provider)
    provider.generate_group_qr.return_value = GroupQr(url="https://example.test/groups/1", expires_at=None)
    monkeypatch.setattr(group_qr, "create_provider", lambda company_id: provider)
    return provider


@pytest.fixture
def notes(company, driver):
    return [create_note(company, driver=driver) for _ in range(3)]


def request_group_qr(client, notes):
    return client.post("/api/v1/notes/group-qr", {"note_ids": [note.id for note in notes]}, format="json")


def test_group_qr_covers_every_note(driver_client, notes, provider):
    reply = request_group_qr(driver_client, notes).json()

    assert reply == {"url": "https://example.test/groups/1", "expires_at": None, "obstacle": None}
    provider.generate_group_qr.assert_called_once_with([note.qr_url for note in notes])


def test_single_note_gets_its_own_qr(driver_client, note):
    assert request_group_qr(driver_client, [note, note]).json()["url"] == note.qr_url


def test_note_without_a_mark_leaves_no_official_qr(driver_client, membership, driver, note, provider):
    queued_note = create_issued_document(membership, "9.3", shipment=build_shipment(driver_id=driver.id))

    assert request_group_qr(driver_client, [note, queued_note]).json()["obstacle"] == "mark_pending"


def test_notes_start_even_if_the_provider_is_unavailable(driver_client, notes, provider):
    provider.generate_group_qr.side_effect = ProviderUnavailableError("HTTP 503", may_have_arrived=False)

    assert request_group_qr(driver_client, notes).json()["obstacle"] == "provider_unavailable"
    assert [get_note(driver_client, note)["delivery_status"] for note in notes] == ["in_transit"] * 3


def test_delivered_note_cannot_join_a_group(driver_client, notes, provider):
    post_proof(driver_client, notes[1])

    assert get_errors(request_group_qr(driver_client, notes)) == [("note_not_open", None)]
    assert get_note(driver_client, notes[0])["delivery_status"] == "pending"
