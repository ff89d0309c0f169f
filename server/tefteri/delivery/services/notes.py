"""Assigning, starting and reviewing notes."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Membership
from tefteri.companies.records import get_company_record, get_company_records
from tefteri.core.errors import ConflictError
from tefteri.core.events import publish_event
from tefteri.delivery.models import OPEN_STATUSES, Acknowledgement, DeliveryStatus, PastAssignment
from tefteri.delivery.selectors import CARRIER_ROLES, get_delivery_status, get_review_items, get_visible_notes
from tefteri.documents.models import Document, Shipment
from tefteri.documents.services.shipments import report_transfer_start


def lock_notes(
    *, membership: Membership, note_ids: Sequence[UUID], includes_reassigned: bool = False
) -> list[Document]:
    """Lock the notes and return them in the order of `note_ids`. One that the member may not see is a 404."""
    documents = Document.objects.filter(company=membership.company, id__in=note_ids)
    # The lock is a query of its own, because PostgreSQL does not reread joined rows after waiting for it.
    list(documents.order_by("id").select_for_update(no_key=True).values("id"))
    visible_notes = get_visible_notes(membership, includes_reassigned=includes_reassigned)
    notes = get_company_records(visible_notes, company=membership.company, record_ids=note_ids)
    for note in notes.values():
        note.company = membership.company
    return [notes[note_id] for note_id in dict.fromkeys(note_ids)]


def build_status_error(note: Document) -> ConflictError:
    return ConflictError(
        code="note_not_open",
        message=f"Note {note.id} has delivery_status {get_delivery_status(note)}.",
        params={"label": note.label},
    )


def clamp_event_time(note: Document, timestamp: datetime | None) -> datetime:
    """Return `timestamp`, which comes from a device's clock, limited to the time between the last event and now."""
    now = timezone.now()
    earliest = note.shipment.started_at or note.issued_at or now
    return min(max(timestamp or now, earliest), now)


def publish_note_change(note: Document) -> None:
    publish_event(company_id=note.company_id, resource="notes", resource_id=note.id)


@transaction.atomic
def assign_notes(*, membership: Membership, note_ids: Sequence[UUID], driver_id: UUID | None) -> None:
    """Assign open notes to a member, or to nobody when `driver_id` is None."""
    company = membership.company
    carriers = Membership.objects.filter(role__in=CARRIER_ROLES)
    driver = (
        get_company_record(carriers, company=company, record_id=driver_id, field="driver_id") if driver_id else None
    )
    notes = lock_notes(membership=membership, note_ids=note_ids)
    for note in notes:
        if get_delivery_status(note) not in OPEN_STATUSES:
            raise build_status_error(note)
    PastAssignment.objects.bulk_create(
        PastAssignment(company=company, document=note, driver=note.shipment.driver)
        for note in notes
        if note.shipment.driver
    )
    Shipment.objects.filter(document__in=notes).update(driver=driver)
    record_audit_entry(
        company=company,
        user=membership.user,
        action="note.assigned",
        resource_id=notes[0].id if len(notes) == 1 else None,
        label=", ".join(note.label for note in notes),
        # The entry outlives the driver's account, so it holds no name or email.
        details={"driver_user_id": driver.user_id if driver else None},
    )
    publish_event(company_id=company.id, resource="notes")


@transaction.atomic
def start_notes(
    *, membership: Membership, note_ids: Sequence[UUID], started_at: datetime | None = None
) -> list[Document]:
    """Start those of the notes that are pending. The others are left as they are, so a repeated call is harmless."""
    notes = lock_notes(membership=membership, note_ids=note_ids)
    for note in notes:
        start_if_pending(note, started_at)
    return notes


def start_if_pending(locked_note: Document, started_at: datetime | None) -> None:
    if get_delivery_status(locked_note) != DeliveryStatus.PENDING:
        return
    locked_note.shipment.started_at = clamp_event_time(locked_note, started_at)
    locked_note.shipment.save(update_fields=["started_at"])
    report_transfer_start(document=locked_note, started_at=locked_note.shipment.started_at)
    publish_note_change(locked_note)


@transaction.atomic
def acknowledge_review_items(*, membership: Membership, note_id: UUID) -> None:
    """Take the note off the review list. A later outcome or failed event puts it back."""
    company = membership.company
    (note,) = lock_notes(membership=membership, note_ids=[note_id])
    item_ids = [item_id for item_id, item_note_id in get_review_items(company).items() if item_note_id == note.id]
    if not item_ids:
        return
    Acknowledgement.objects.bulk_create(Acknowledgement(id=item_id, company=company) for item_id in item_ids)
    record_audit_entry(
        company=company, user=membership.user, action="note.reviewed", resource_id=note.id, label=note.label
    )
    publish_note_change(note)
