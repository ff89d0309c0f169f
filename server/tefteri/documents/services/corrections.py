"""Fix and retry: a rejected document keeps its number while its postings are replaced."""

from dataclasses import replace
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.companies.models import Company
from tefteri.core.errors import DomainError
from tefteri.core.time import get_local_date
from tefteri.documents.aggregate import (
    DocumentAggregate,
    extract_content,
    load_aggregate,
    lock_document,
    replace_aggregate,
)
from tefteri.documents.building.builder import build_aggregate
from tefteri.documents.building.sources import lock_sources
from tefteri.documents.content import DocumentContent
from tefteri.documents.errors import DocumentStateError
from tefteri.documents.history import record_document_event
from tefteri.documents.models import (
    Document,
    DocumentEventKind,
    DocumentOrigin,
    DocumentPayment,
    DocumentStatus,
    SeriesKind,
    TransitState,
    TransmissionOperation,
    TransmissionStatus,
)
from tefteri.documents.services.posting import apply_issue_defaults, build_ledger_posting, build_payments, post_stock
from tefteri.documents.services.series import assign_number
from tefteri.documents.services.shipments import post_transit_end, repost_returns_on_refused_shipments
from tefteri.documents.summaries.services import add_document_to_summaries, remove_document_from_summaries
from tefteri.documents.transmission.queue import enqueue_transmission, retry_document_transmissions
from tefteri.documents.validation import validate_document
from tefteri.inventory.services import forbid_negative_stock, reverse_document_movements
from tefteri.ledger.services import repost_document
from tefteri.tax.document_types import DocumentGroup

DUPLICATE_ERROR_CODES = ("228", "233")
ISSUE_DATE_ERROR_CODES = ("238", "253", "260", "278")


@transaction.atomic
def retry_document(*, company: Company, user: User, document_id: UUID) -> DocumentAggregate:
    """Queue a failed document again, with the contact's current details. On any other, send what is pending now."""
    document = lock_document(company=company, document_id=document_id)
    aggregate = load_aggregate(document)
    if document.status == DocumentStatus.DRAFT:
        raise DocumentStateError(document, "retry")
    if document.status != DocumentStatus.FAILED:
        retry_document_transmissions(document)
        return aggregate

    needs_new_number = document.error_code in DUPLICATE_ERROR_CODES
    aggregate = _replace_postings(aggregate, extract_content(aggregate), user=user, needs_new_number=needs_new_number)
    document.status, document.error_code, document.error_message = DocumentStatus.QUEUED, "", ""
    document.save(update_fields=["status", "error_code", "error_message"])
    enqueue_transmission(document, TransmissionOperation.SUBMISSION)
    record_document_event(document, DocumentEventKind.RESUBMITTED, user=user)
    return aggregate


def correct_document(stored: DocumentAggregate, content: DocumentContent, *, user: User) -> DocumentAggregate:
    """Replace the content of a locked, failed document. It is posted, so the new content must be valid."""
    document = stored.document
    if content.document_type != document.document_type:
        message = f"document_type cannot change from {document.document_type} once the document has a number."
        raise DomainError(code="document_type_is_final", message=message, field="document_type")
    aggregate = _replace_postings(stored, content, user=user, needs_new_number=False)
    record_document_event(document, DocumentEventKind.CORRECTED, user=user)
    return aggregate


def _replace_postings(
    stored: DocumentAggregate, content: DocumentContent, *, user: User, needs_new_number: bool
) -> DocumentAggregate:
    document = stored.document
    company = document.company
    payment_terms, account = (document.payment_method, document.gross_cents), (document.contact_id, document.side)
    content = _redate_to_today(document, content)
    lock_sources(company=company, content=content)
    aggregate, link_errors = build_aggregate(document, content)
    validate_document(aggregate, link_errors=link_errors)
    apply_issue_defaults(aggregate)
    if aggregate.shipment and stored.shipment:
        aggregate.shipment.transit_state = stored.shipment.transit_state
        aggregate.shipment.started_at = stored.shipment.started_at
    elif aggregate.shipment:
        aggregate.shipment.transit_state = TransitState.IN_TRANSIT
    elif stored.shipment:
        document.transmissions.filter(status=TransmissionStatus.PENDING).delete()

    product_ids = {line.product_id for line in [*stored.lines, *aggregate.lines] if line.product_id}
    with forbid_negative_stock(company=company, product_ids=product_ids):
        repost_returns_on_refused_shipments(document, user=user, new_lines=aggregate.lines)
        reverse_document_movements(company=company, document_id=document.id, created_by_id=user.id, allow_negative=True)
        post_stock(aggregate, user=user, cover_shortfall=document.origin == DocumentOrigin.POS)
        if needs_new_number:
            _assign_new_number(document, user=user)
        replace_aggregate(aggregate)
        post_transit_end(aggregate, user=user)

    aggregate.payments = stored.payments
    has_same_terms = payment_terms == (document.payment_method, document.gross_cents)
    if not has_same_terms:
        document.payments.all().delete()
        aggregate.payments = DocumentPayment.objects.bulk_create(build_payments(document))
    if posting := build_ledger_posting(aggregate, user=user):
        repost_document(posting, keeps_payments=has_same_terms and account == (document.contact_id, document.side))
    remove_document_from_summaries(document=document)
    add_document_to_summaries(document=document, lines=aggregate.lines)
    return aggregate


def _redate_to_today(document: Document, content: DocumentContent) -> DocumentContent:
    """Date the document today, as the provider requires, and return `content` with no date before that."""
    now = timezone.now()
    today = get_local_date(now)
    is_receipt = document.type_rules.group == DocumentGroup.RETAIL
    if document.issue_date == today or (is_receipt and document.error_code not in ISSUE_DATE_ERROR_CODES):
        return content
    document.issue_date, document.issued_at, document.listed_at = today, now, now
    document.transmission_failure = None
    if content.due_date and content.due_date < today:
        content = replace(content, due_date=None)
    if content.shipment and content.shipment.dispatch_date and content.shipment.dispatch_date < today:
        content = replace(content, shipment=replace(content.shipment, dispatch_date=None, dispatch_time=None))
    return content


def _assign_new_number(document: Document, *, user: User) -> None:
    previous_label = document.label
    if document.series and document.series.kind == SeriesKind.DEVICE:
        # Only the device may take numbers from its series.
        document.series, document.external_number = None, previous_label
    assign_number(document)
    record_document_event(document, DocumentEventKind.RENUMBERED, user=user, message=previous_label)
