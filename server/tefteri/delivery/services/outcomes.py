"""Proofs of delivery and refusals."""

import io
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from PIL import Image

from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Membership, Role, get_company_directory
from tefteri.companies.records import create_idempotently
from tefteri.core.errors import NotFoundError
from tefteri.core.images import validate_image
from tefteri.delivery.models import OPEN_STATUSES, DeliveryStatus, Outcome, OutcomeKind
from tefteri.delivery.selectors import get_delivery_status
from tefteri.delivery.services.notes import (
    build_status_error,
    clamp_event_time,
    lock_notes,
    publish_note_change,
    start_if_pending,
)
from tefteri.documents.services.shipments import complete_shipment, return_shipment

MAX_PHOTO_SIDE = 1600
MAX_SIGNATURE_SIDE = 1200
JPEG_QUALITY = 85


def record_proof(
    *,
    membership: Membership,
    note_id: UUID,
    photo: "UploadedFile[bytes]",
    signature: "UploadedFile[bytes]",
    receiver_name: str,
    outcome_id: UUID | None = None,
    occurred_at: datetime | None = None,
    latitude: float | None = None,
    longitude: float | None = None,
) -> Outcome:
    """Mark the note delivered. A repeated `outcome_id` returns the first result."""
    # Decoding is slow, so it happens before the note is locked.
    photo_file = _encode_jpeg(validate_image(photo, field="photo", max_side=MAX_PHOTO_SIDE))
    signature_file = _encode_jpeg(validate_image(signature, field="signature", max_side=MAX_SIGNATURE_SIDE))

    def complete_outcome(outcome: Outcome) -> None:
        directory = f"{get_company_directory(outcome.company_id)}/proofs/{outcome.id}"
        outcome.photo = default_storage.save(f"{directory}/photo.jpg", photo_file)
        outcome.signature = default_storage.save(f"{directory}/signature.jpg", signature_file)
        outcome.receiver_name = receiver_name
        outcome.latitude, outcome.longitude = latitude, longitude

    return _record_outcome(membership, note_id, OutcomeKind.PROOF, outcome_id, occurred_at, complete_outcome)


def record_refusal(
    *,
    membership: Membership,
    note_id: UUID,
    reason: str,
    outcome_id: UUID | None = None,
    occurred_at: datetime | None = None,
) -> Outcome:
    """Mark the note refused and return its goods. A repeated `outcome_id` returns the first result."""

    def complete_outcome(outcome: Outcome) -> None:
        outcome.reason = reason

    return _record_outcome(membership, note_id, OutcomeKind.REFUSAL, outcome_id, occurred_at, complete_outcome)


def _record_outcome(
    membership: Membership,
    note_id: UUID,
    kind: OutcomeKind,
    outcome_id: UUID | None,
    occurred_at: datetime | None,
    complete_outcome: Callable[[Outcome], None],
) -> Outcome:
    def create_outcome(new_id: UUID) -> Outcome:
        (note,) = lock_notes(membership=membership, note_ids=[note_id], includes_reassigned=outcome_id is not None)
        status = get_delivery_status(note)
        is_reassigned = membership.role == Role.DRIVER and note.shipment.driver_id != membership.id
        is_applied = status in OPEN_STATUSES and not is_reassigned
        # A device's outbox always names the outcome. What it recorded happened, whatever the office did meanwhile.
        is_kept = status == DeliveryStatus.CANCELLED or (
            outcome_id is not None and status in (DeliveryStatus.DELIVERED, DeliveryStatus.REFUSED)
        )
        if not (is_applied or is_kept or is_reassigned):
            raise build_status_error(note)

        if is_applied:
            start_if_pending(note, occurred_at)
            finish_shipment = complete_shipment if kind == OutcomeKind.PROOF else return_shipment
            finish_shipment(document=note, user=membership.user)
        outcome = Outcome(
            id=new_id,
            company=membership.company,
            document=note,
            kind=kind,
            is_applied=is_applied,
            occurred_at=clamp_event_time(note, occurred_at),
            recorded_by=membership.user,
        )
        complete_outcome(outcome)
        outcome.save(force_insert=True)
        record_audit_entry(
            company=membership.company,
            user=membership.user,
            action="note.delivered" if kind == OutcomeKind.PROOF else "note.refused",
            resource_id=note.id,
            label=note.label,
        )
        publish_note_change(note)
        return outcome

    outcome = create_idempotently(Outcome, company=membership.company, record_id=outcome_id, create=create_outcome)
    if outcome.document_id != note_id:
        raise NotFoundError(message=f"id {outcome_id} is not an outcome of note {note_id}.", field="id")
    return outcome


def _encode_jpeg(image: Image.Image) -> "ContentFile[bytes]":
    """Flatten `image` on white. Encoding it again drops its metadata and anything appended to the upload."""
    flattened_image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    buffer = io.BytesIO()
    flattened_image.convert("RGB").save(buffer, "JPEG", quality=JPEG_QUALITY)
    return ContentFile(buffer.getvalue())
