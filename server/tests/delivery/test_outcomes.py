import io
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from pypdf import PdfReader

from tefteri.core.limits import MAX_IMAGE_BYTES
from tefteri.delivery.models import Outcome
from tefteri.delivery.services.notes import assign_notes
from tefteri.documents.services.cancellation import cancel_document
from tefteri.provider.errors import RejectedError, RejectionReason
from tests.clients import create_member_client, get_errors, run_concurrently
from tests.companies.factories import MembershipFactory, create_image_upload
from tests.delivery.factories import create_note, create_proof, get_note, list_note_ids, post_proof, post_refusal
from tests.documents.factories import create_document_draft, run_transmissions


def request_cancellation(membership, note):
    cancel_document(company=membership.company, user=membership.user, document_id=note.id)


@pytest.fixture
def reassigned_note(membership, note):
    """A pending note that went from `driver` to another driver."""
    new_driver = MembershipFactory(company=membership.company, role="driver")
    assign_notes(membership=membership, note_ids=[note.id], driver_id=new_driver.id)
    return note


def get_image(client, proof_id, name):
    return Image.open(io.BytesIO(client.get(f"/api/v1/proofs/{proof_id}/{name}").getvalue()))


def test_proof_marks_the_note_delivered(driver_client, note):
    reply = post_proof(driver_client, note, latitude=37.97, longitude=23.73).json()

    assert reply["delivery_status"] == "delivered"
    assert [(item["receiver_name"], item["latitude"]) for item in reply["outcomes"]] == [("Άννα Σταύρου", 37.97)]


@pytest.mark.parametrize("field", ["photo", "signature", "receiver_name"])
def test_proof_without_a_required_field_changes_nothing(driver_client, note, field):
    response = post_proof(driver_client, note, **{field: None})

    assert get_errors(response) == [("required", field)]
    assert get_note(driver_client, note)["delivery_status"] == "pending"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "invalid_image", id="not an image"),
        pytest.param(create_image_upload((400, 400), "JPEG").read()[:700], "invalid_image", id="truncated"),
        pytest.param(bytes(MAX_IMAGE_BYTES + 1), "image_too_large", id="too large"),
    ],
)
def test_proof_refuses_a_bad_photo(driver_client, note, content, expected_code):
    response = post_proof(driver_client, note, photo=SimpleUploadedFile("photo.jpg", content, "image/jpeg"))

    assert get_errors(response) == [(expected_code, "photo")]


@pytest.mark.parametrize(
    "coordinates", [{"latitude": 38}, {"latitude": "nan", "longitude": 1}, {"latitude": 91, "longitude": 1}]
)
def test_proof_refuses_bad_coordinates(driver_client, note, coordinates):
    assert [field for _, field in get_errors(post_proof(driver_client, note, **coordinates))] == ["latitude"]


def test_photo_is_stored_scaled_down(driver_client, note):
    (proof,) = post_proof(driver_client, note, photo=create_image_upload((3200, 2400), "JPEG")).json()["outcomes"]

    assert get_image(driver_client, proof["id"], "photo").size == (1600, 1200)


def test_transparent_signature_is_stored_on_white(driver_client, driver):
    assert get_image(driver_client, create_proof(driver).id, "signature").getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("name", ["photo", "signature", "pdf"])
def test_proof_is_hidden_from_another_driver(create_role_client, driver, name):
    assert create_role_client("driver").get(f"/api/v1/proofs/{create_proof(driver).id}/{name}").status_code == 404


def test_proof_pdf_has_the_receiver_and_both_images(api_client, note):
    (proof,) = post_proof(api_client, note, receiver_name="<b>Άννα</b> & Σία").json()["outcomes"]

    (page,) = PdfReader(io.BytesIO(api_client.get(f"/api/v1/proofs/{proof['id']}/pdf").content)).pages

    assert "<b>Άννα</b> & Σία" in page.extract_text()
    assert len(page.images) == 2


def test_proof_reports_the_start_and_then_the_outcome(driver_client, note):
    post_proof(driver_client, note)

    assert [name for name, _ in run_transmissions(note).calls] == ["register_transfer", "confirm_delivery_outcome"]


def test_refusal_reports_a_failed_delivery_and_its_return(driver_client, note):
    post_refusal(driver_client, note)

    _, outcome_call, return_call = run_transmissions(note).calls
    assert outcome_call == ("confirm_delivery_outcome", {"qr_url": note.qr_url, "outcome": "NONE"})
    assert return_call == ("confirm_delivery_return", {"qr_url": note.qr_url})


def test_refusal_needs_a_reason(driver_client, note):
    assert get_errors(post_refusal(driver_client, note, reason=" ")) == [("blank", "reason")]


@pytest.mark.django_db(transaction=True)
def test_proof_sent_twice_at_once_is_recorded_once(driver, note):
    outcome_id = uuid4()
    clients = [create_member_client(driver) for _ in range(2)]

    responses = run_concurrently([lambda client=client: post_proof(client, note, id=outcome_id) for client in clients])

    assert [response.status_code for response in responses] == [200, 200]
    assert Outcome.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_only_one_of_a_concurrent_proof_and_refusal_is_applied(driver, note):
    proof_client, refusal_client = create_member_client(driver), create_member_client(driver)

    run_concurrently(
        [lambda: post_proof(proof_client, note, id=uuid4()), lambda: post_refusal(refusal_client, note, id=uuid4())]
    )

    assert sorted(Outcome.objects.values_list("is_applied", flat=True)) == [False, True]


def test_outcome_id_of_another_note_is_refused(driver_client, driver, note):
    assert get_errors(post_proof(driver_client, note, id=create_proof(driver).id)) == [("not_found", "id")]


def test_second_proof_without_an_id_is_refused(driver_client, note):
    post_proof(driver_client, note)

    assert get_errors(post_proof(driver_client, note)) == [("note_not_open", None)]


def test_draft_takes_no_proof(api_client, membership):
    response = post_proof(api_client, create_document_draft(membership, "9.3"), id=uuid4())

    assert get_errors(response) == [("note_not_open", None)]


def test_proof_of_a_cancelled_note_is_kept_for_review(api_client, driver_client, membership, note):
    request_cancellation(membership, note)
    run_transmissions(note)

    reply = post_proof(driver_client, note).json()

    assert (reply["delivery_status"], reply["outcomes"][0]["is_applied"]) == ("cancelled", False)
    assert list_note_ids(api_client, needs_review=True) == [str(note.id)]


def test_proof_that_overtakes_a_cancellation_is_listed_for_review(api_client, driver_client, membership, note):
    request_cancellation(membership, note)
    post_proof(driver_client, note)

    run_transmissions(note)

    assert list_note_ids(api_client, needs_review=True) == [str(note.id)]


def test_refused_delivery_event_is_listed_until_it_is_reviewed(api_client, company, note):
    create_note(company)
    post_proof(api_client, note)
    run_transmissions(note, RejectedError([RejectionReason("806", "Unknown QR URL")]))
    assert list_note_ids(api_client, needs_review=True) == [str(note.id)]

    api_client.post(f"/api/v1/notes/{note.id}/review")

    assert list_note_ids(api_client, needs_review=True) == []


@pytest.mark.parametrize("post_outcome", [post_proof, post_refusal])
def test_outcome_of_a_reassigned_note_is_kept_for_review(api_client, driver_client, reassigned_note, post_outcome):
    response = post_outcome(driver_client, reassigned_note, id=uuid4())

    assert get_errors(response) == [("note_reassigned", None)]
    reply = get_note(api_client, reassigned_note)
    assert (reply["delivery_status"], reply["needs_review"]) == ("pending", True)


def test_previous_driver_cannot_read_the_note_or_its_proof(driver_client, reassigned_note):
    proof_id = uuid4()
    post_proof(driver_client, reassigned_note, id=proof_id)

    paths = [f"notes/{reassigned_note.id}", f"notes/{reassigned_note.id}/pdf", f"proofs/{proof_id}/pdf"]
    assert [driver_client.get(f"/api/v1/{path}").status_code for path in paths] == [404, 404, 404]


@pytest.mark.parametrize("post_outcome", [post_proof, post_refusal])
def test_driver_who_was_never_assigned_cannot_send_an_outcome(create_role_client, reassigned_note, post_outcome):
    response = post_outcome(create_role_client("driver"), reassigned_note, id=uuid4())

    assert (response.status_code, Outcome.objects.count()) == (404, 0)
