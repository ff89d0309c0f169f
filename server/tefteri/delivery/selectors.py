from collections.abc import Sequence
from datetime import datetime, time
from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet

from tefteri.companies.models import Company, Membership, Role
from tefteri.companies.roles import OFFICE_ROLES
from tefteri.core.time import ATHENS, get_today
from tefteri.delivery.models import Acknowledgement, DeliveryStatus, Outcome, OutcomeKind, PastAssignment
from tefteri.documents.models import (
    Document,
    DocumentStatus,
    TransitState,
    Transmission,
    TransmissionOperation,
    TransmissionStatus,
)

CARRIER_ROLES = OFFICE_ROLES | {Role.DRIVER}
MAX_ASSIGNED_NOTE_COUNT = 200

_DELIVERY_EVENTS = ~Q(operation__in=[TransmissionOperation.SUBMISSION, TransmissionOperation.CANCELLATION])
_ACTIVE = ~Q(status__in=[DocumentStatus.DRAFT, DocumentStatus.CANCELLED])
_OPEN = _ACTIVE & Q(shipment__transit_state=TransitState.IN_TRANSIT)

# The database's form of `get_delivery_status`.
STATUS_FILTERS = {
    DeliveryStatus.DRAFT: Q(status=DocumentStatus.DRAFT),
    DeliveryStatus.PENDING: _OPEN & Q(shipment__started_at__isnull=True),
    DeliveryStatus.IN_TRANSIT: _OPEN & Q(shipment__started_at__isnull=False),
    DeliveryStatus.DELIVERED: _ACTIVE & Q(shipment__transit_state=TransitState.DELIVERED),
    DeliveryStatus.REFUSED: _ACTIVE & Q(shipment__transit_state=TransitState.RETURNED),
    DeliveryStatus.CANCELLED: Q(status=DocumentStatus.CANCELLED),
    DeliveryStatus.RECEIVED: _ACTIVE & Q(shipment__transit_state=TransitState.NONE),
}


def get_delivery_status(note: Document) -> DeliveryStatus:
    if note.status in (DocumentStatus.DRAFT, DocumentStatus.CANCELLED):
        return DeliveryStatus(note.status)
    match note.shipment.transit_state:
        case TransitState.IN_TRANSIT:
            return DeliveryStatus.IN_TRANSIT if note.shipment.started_at else DeliveryStatus.PENDING
        case TransitState.DELIVERED:
            return DeliveryStatus.DELIVERED
        case TransitState.RETURNED:
            return DeliveryStatus.REFUSED
        case _:
            return DeliveryStatus.RECEIVED


def get_recipient_name(note: Document) -> str:
    destination = note.shipment.destination_warehouse
    return destination.name if destination else note.counterparty_name


def get_instructions(note: Document) -> str:
    """Return the remarks that a driver may read. An invoice's may state prices or payment terms."""
    return "" if note.type_rules.has_values else note.notes


def get_visible_notes(membership: Membership, *, includes_reassigned: bool = False) -> QuerySet[Document]:
    """Return the company's notes, newest first. A driver sees only the issued ones assigned to them.

    `includes_reassigned` adds a driver's past assignments. It is for recording outcomes, never for a reply.
    """
    notes = Document.objects.filter(company_id=membership.company_id, has_shipment=True)
    if membership.role == Role.DRIVER:
        assignment_filter = Q(shipment__driver=membership)
        if includes_reassigned:
            assignment_filter |= Q(id__in=PastAssignment.objects.filter(driver=membership).values("document_id"))
        notes = notes.filter(assignment_filter, number__isnull=False)
    notes = notes.select_related("shipment__driver__user", "shipment__destination_warehouse")
    return notes.order_by("-issue_date", "-listed_at", "-id")


def prefetch_note_details(notes: QuerySet[Document]) -> QuerySet[Document]:
    events = Transmission.objects.filter(_DELIVERY_EVENTS).order_by("created_at")
    return notes.prefetch_related(
        "lines",
        Prefetch("delivery_outcomes", Outcome.objects.select_related("recorded_by")),
        Prefetch("transmissions", events, to_attr="delivery_events"),
    )


def get_assigned_notes(membership: Membership) -> QuerySet[Document]:
    """Return the member's open notes and those that they finished today, oldest first."""
    start_of_today = datetime.combine(get_today(), time.min, ATHENS)
    open_ids = Document.objects.filter(_OPEN, shipment__driver=membership).values_list("id", flat=True)
    finished_ids = Outcome.objects.filter(company_id=membership.company_id, created_at__gte=start_of_today)
    note_ids = [*open_ids, *finished_ids.values_list("document_id", flat=True)]
    notes = get_visible_notes(membership).filter(id__in=note_ids, shipment__driver=membership)
    return prefetch_note_details(notes.reverse())[:MAX_ASSIGNED_NOTE_COUNT]


def get_carriers(company: Company) -> Sequence[Membership]:
    """Return the members that a note can be assigned to, drivers first."""
    members = Membership.objects.filter(company=company, role__in=CARRIER_ROLES).select_related("user")
    return sorted(members, key=lambda member: (member.role != Role.DRIVER, member.user.label))


def get_review_items(company: Company) -> dict[UUID, UUID]:
    """Return the note ID by item ID, for each outcome or delivery event that the office has yet to acknowledge."""
    outcomes = Outcome.objects.filter(company=company)
    void_notes = Document.objects.filter(company=company, status=DocumentStatus.CANCELLED, is_void=True)
    item_querysets = (
        outcomes.filter(is_applied=False),
        # The goods were delivered while the note's cancellation was on its way to the provider.
        outcomes.filter(kind=OutcomeKind.PROOF, document__in=void_notes),
        Transmission.objects.filter(_DELIVERY_EVENTS, company=company, status=TransmissionStatus.FAILED),
    )
    acknowledged_ids = Acknowledgement.objects.filter(company=company).values("id")
    return {
        item_id: note_id
        for items in item_querysets
        for item_id, note_id in items.exclude(id__in=acknowledged_ids).values_list("id", "document_id")
    }
