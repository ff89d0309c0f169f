from uuid import UUID

from django.db import transaction

from tefteri.accounts.models import User
from tefteri.companies.lock_date import check_period_is_open
from tefteri.companies.models import Company
from tefteri.core.errors import ConflictError
from tefteri.core.locks import acquire_advisory_lock
from tefteri.documents.actions import CancellationMethod, get_cancellation_method
from tefteri.documents.aggregate import get_document, lock_document
from tefteri.documents.errors import DocumentStateError
from tefteri.documents.history import record_document_event
from tefteri.documents.models import (
    Document,
    DocumentEventKind,
    DocumentStatus,
    Transmission,
    TransmissionOperation,
    TransmissionStatus,
)
from tefteri.documents.selectors import get_following_documents, is_cancellation_pending
from tefteri.documents.services.credits import issue_credit
from tefteri.documents.services.voiding import void_document
from tefteri.documents.transmission.queue import enqueue_transmission
from tefteri.tax.document_types import DocumentGroup


@transaction.atomic
def cancel_document(*, company: Company, user: User, document_id: UUID, refund_method: str | None = None) -> None:
    """Cancel a document by its `CancellationMethod`. A repeated call does nothing.

    `refund_method` applies to a cancellation by credit, as `payment_method` does in `issue_credit`.
    """
    acquire_advisory_lock(f"cancellation:{document_id}")
    document = get_document(company=company, document_id=document_id)
    if get_cancellation_method(document) != CancellationMethod.CREDIT:
        # A credit locks its original itself, in one order with the other source documents.
        document = lock_document(company=company, document_id=document_id)
    if document.status == DocumentStatus.CANCELLED or is_cancellation_pending(document):
        return

    match get_cancellation_method(document, _lock_pending_submission(document)):
        case CancellationMethod.VOID:
            _check_can_be_voided(document)
            void_document(document, user=user)
        case CancellationMethod.CREDIT:
            credit = issue_credit(
                company=company,
                user=user,
                original_id=document.id,
                payment_method=refund_method,
                cancels_original=True,
            )
            record_document_event(document, DocumentEventKind.CANCELLATION_REQUESTED, user=user, message=credit.label)
        case CancellationMethod.PROVIDER:
            _check_can_be_voided(document)
            document.error_code = document.error_message = ""
            document.save(update_fields=["error_code", "error_message"])
            enqueue_transmission(document, TransmissionOperation.CANCELLATION)
            record_document_event(document, DocumentEventKind.CANCELLATION_REQUESTED, user=user)
        case None:
            raise DocumentStateError(document, "cancel")


def _lock_pending_submission(document: Document) -> Transmission | None:
    """The lock keeps a worker from claiming the submission while the document is voided."""
    submissions = document.transmissions.filter(
        operation=TransmissionOperation.SUBMISSION, status=TransmissionStatus.PENDING
    )
    return submissions.select_for_update(no_key=True).first()


def _check_can_be_voided(document: Document) -> None:
    check_period_is_open(company=document.company, date=document.issue_date)
    # Cancelling a quote or an order only closes what is left of it.
    if document.type_rules.group == DocumentGroup.PRE_SALE:
        return
    if follower := get_following_documents(document).filter(number__isnull=False, is_void=False).first():
        raise ConflictError(
            code="document_has_followers",
            message=f"Document {follower.label} refers to document {document.label}.",
            params={"label": follower.label},
        )
