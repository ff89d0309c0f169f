"""The two ways in which a document becomes cancelled. The caller holds its lock."""

from tefteri.accounts.models import User
from tefteri.documents.aggregate import get_shipment
from tefteri.documents.history import publish_document_change, record_document_event
from tefteri.documents.models import Document, DocumentEventKind, DocumentStatus, TransitState, TransmissionStatus
from tefteri.documents.remainders import get_line_remainders, has_creditable_amount
from tefteri.documents.selectors import UNSETTLED_STATUSES
from tefteri.documents.services.shipments import end_transit, repost_returns_on_refused_shipments
from tefteri.documents.summaries.services import remove_document_from_summaries
from tefteri.inventory.services import reverse_document_movements
from tefteri.ledger.services import reverse_document


def void_document(document: Document, *, user: User | None, cancellation_mark: str = "") -> None:
    """Keep the number and reverse the postings. With no `user` the provider has cancelled it: nothing may refuse."""
    repost_returns_on_refused_shipments(document, user=user)
    reverse_document_movements(
        company=document.company,
        document_id=document.id,
        created_by_id=user.id if user else None,
        allow_negative=user is None,
    )
    reverse_document(company_id=document.company_id, document_id=document.id)
    shipment = get_shipment(document)
    if shipment and shipment.transit_state == TransitState.IN_TRANSIT:
        shipment.transit_state = TransitState.RETURNED
        shipment.save(update_fields=["transit_state"])
    # A void document is not submitted, and its delivery events have nothing to refer to.
    document.transmissions.filter(status=TransmissionStatus.PENDING).delete()

    document.status, document.is_void, document.cancellation_mark = DocumentStatus.CANCELLED, True, cancellation_mark
    document.save(update_fields=["status", "is_void", "cancellation_mark"])
    record_document_event(document, DocumentEventKind.CANCELLED, user=user)
    remove_document_from_summaries(document=document)


def mark_cancelled_by_credit(original: Document, *, credit: Document) -> None:
    """Cancel `original` if its transmitted credits reverse all of it. They all stay in the books and sum to zero."""
    # A queued or failed credit can be resubmitted only while its original is transmitted.
    unsettled_credits = original.dependent_documents.filter(
        document_type=credit.document_type, status__in=UNSETTLED_STATUSES
    )
    # An amount remains if `credit` was reduced in a correction, or an earlier credit was voided meanwhile.
    if unsettled_credits.exists() or has_creditable_amount(get_line_remainders(list(original.lines.all()))):
        publish_document_change(original)
        return
    shipment = get_shipment(original)
    if shipment and shipment.transit_state == TransitState.IN_TRANSIT:
        end_transit(original, TransitState.RETURNED, user=None)
    original.status = DocumentStatus.CANCELLED
    original.save(update_fields=["status"])
    record_document_event(original, DocumentEventKind.CANCELLED, message=credit.label)
