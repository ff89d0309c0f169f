"""What a member can do with a document now. The services enforce these rules; the app only draws them."""

from dataclasses import dataclass

from django.db import models

from tefteri.companies.roles import ADMIN_ROLES, OFFICE_ROLES, READER_ROLES
from tefteri.documents.aggregate import get_shipment
from tefteri.documents.conversions import FINAL_STATUSES, get_supplementary_type
from tefteri.documents.models import (
    Document,
    DocumentOrigin,
    DocumentStatus,
    TransitState,
    Transmission,
    TransmissionStatus,
)


class DocumentAction(models.TextChoices):
    EDIT = "edit"
    DELETE = "delete"
    ISSUE = "issue"
    # Queues a failed document again.
    RETRY = "retry"
    # Sends a pending operation without waiting for its next attempt.
    RETRY_NOW = "retry_now"
    RESOLVE = "resolve"
    CANCEL = "cancel"
    CREDIT = "credit"
    SUPPLEMENT = "supplement"
    CONVERT = "convert"
    DUPLICATE = "duplicate"
    RECORD_PAYMENT = "record_payment"
    EMAIL = "email"


class CancellationMethod(models.TextChoices):
    # The number is kept and the postings are reversed at once.
    VOID = "void"
    # A credit is issued for all that is not yet credited.
    CREDIT = "credit"
    # The cancellation is sent, and voids the document when it is accepted.
    PROVIDER = "provider"


ACTION_ROLES = {
    **dict.fromkeys(DocumentAction, OFFICE_ROLES),
    DocumentAction.RETRY: READER_ROLES,
    DocumentAction.RETRY_NOW: READER_ROLES,
    DocumentAction.RESOLVE: ADMIN_ROLES,
}


@dataclass(frozen=True, kw_only=True)
class DocumentFacts:
    """What the actions depend on besides the document's own row."""

    transmission_status: str | None
    cancellation_method: CancellationMethod | None
    is_cancellation_pending: bool
    is_creditable: bool
    is_convertible: bool
    has_open_amount: bool


def get_cancellation_method(document: Document, submission: Transmission | None = None) -> CancellationMethod | None:
    """`submission` is read only for a queued document, which cannot be cancelled without it."""
    if document.status == DocumentStatus.QUEUED:
        return CancellationMethod.VOID if submission and submission.is_blocked_by_credentials else None
    if document.status in (DocumentStatus.FAILED, DocumentStatus.ISSUED):
        return CancellationMethod.VOID
    if document.status != DocumentStatus.TRANSMITTED:
        return None
    if document.type_rules.credit_type:
        return CancellationMethod.CREDIT
    shipment = get_shipment(document)
    is_delivered = shipment is not None and shipment.transit_state == TransitState.DELIVERED
    return None if is_delivered else CancellationMethod.PROVIDER


def get_available_actions(document: Document, facts: DocumentFacts, *, role: str) -> list[DocumentAction]:
    is_draft, is_failed = document.status == DocumentStatus.DRAFT, document.status == DocumentStatus.FAILED
    is_final = document.status in FINAL_STATUSES and not facts.is_cancellation_pending
    method = facts.cancellation_method
    is_cancellable = facts.is_creditable if method == CancellationMethod.CREDIT else method is not None
    availability = {
        DocumentAction.EDIT: is_draft or is_failed,
        DocumentAction.DELETE: is_draft,
        DocumentAction.ISSUE: is_draft,
        DocumentAction.RETRY: is_failed,
        DocumentAction.RETRY_NOW: facts.transmission_status == TransmissionStatus.PENDING,
        DocumentAction.RESOLVE: facts.transmission_status == TransmissionStatus.NEEDS_REVIEW,
        DocumentAction.CANCEL: is_cancellable and not facts.is_cancellation_pending,
        DocumentAction.CREDIT: is_final and facts.is_creditable,
        DocumentAction.SUPPLEMENT: is_final and get_supplementary_type(document) is not None,
        DocumentAction.CONVERT: is_final and facts.is_convertible,
        DocumentAction.DUPLICATE: not document.type_rules.is_credit,
        DocumentAction.RECORD_PAYMENT: facts.has_open_amount and document.contact_id is not None,
        DocumentAction.EMAIL: not is_draft and document.origin != DocumentOrigin.PREVIOUS_PROGRAM,
    }
    return [action for action, is_available in availability.items() if is_available and role in ACTION_ROLES[action]]
