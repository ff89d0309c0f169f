"""The state rules: what each answer of the provider does to a transmission and its locked document."""

from datetime import timedelta

from django.utils import timezone

from tefteri.documents.aggregate import lock_document
from tefteri.documents.conversions import is_prorated_credit
from tefteri.documents.history import publish_document_change, record_document_event
from tefteri.documents.models import (
    Document,
    DocumentEventKind,
    DocumentStatus,
    Transmission,
    TransmissionOperation,
    TransmissionStatus,
)
from tefteri.documents.services.voiding import mark_cancelled_by_credit, void_document
from tefteri.provider.errors import DuplicateDocumentError, RejectedError
from tefteri.provider.interface import Acceptance

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=15), timedelta(hours=1))
ALREADY_CANCELLED_ERROR_CODE = "251"
# After an attempt that may have arrived, these refusals of a delivery event say that it did.
REPEATED_EVENT_ERROR_CODES = ("811", "812", "819", "826")
MAX_ERROR_CODE_LENGTH = 40
MAX_ERROR_MESSAGE_LENGTH = 4000


def accept_submission(document: Document, transmission: Transmission, acceptance: Acceptance) -> None:
    _close_transmission(transmission, TransmissionStatus.SUCCEEDED, mark=acceptance.mark)
    _update_document(
        document,
        status=DocumentStatus.TRANSMITTED,
        mark=acceptance.mark,
        uid=acceptance.uid,
        authentication_code=acceptance.authentication_code,
        qr_url=acceptance.qr_url,
        download_url=acceptance.download_url,
        error_code="",
        error_message="",
    )
    record_document_event(document, DocumentEventKind.TRANSMITTED)
    if document.related_document_id and is_prorated_credit(document):
        _complete_cancellation(lock_document(company=document.company, document_id=document.related_document_id))


def _complete_cancellation(original: Document) -> None:
    """The credit that was transmitted last need not be the one that the cancellation issued."""
    cancelling_credits = original.dependent_documents.filter(cancels_original=True, status=DocumentStatus.TRANSMITTED)
    if credit := cancelling_credits.order_by("issued_at").last():
        mark_cancelled_by_credit(original, credit=credit)


def accept_operation(document: Document, transmission: Transmission, *, mark: str) -> None:
    """Record an accepted cancellation or delivery event."""
    _close_transmission(transmission, TransmissionStatus.SUCCEEDED, mark=mark)
    if transmission.operation == TransmissionOperation.CANCELLATION:
        void_document(document, user=None, cancellation_mark=mark)
    else:
        publish_document_change(document)


def reject_submission(document: Document, transmission: Transmission) -> None:
    """Fail the document with the error that `transmission` holds."""
    _close_transmission(transmission, TransmissionStatus.FAILED)
    _update_document(
        document,
        status=DocumentStatus.FAILED,
        error_code=transmission.error_code,
        error_message=transmission.error_message,
    )
    record_document_event(document, DocumentEventKind.REJECTED, message=transmission.error_message)


def record_rejection(
    document: Document, transmission: Transmission, error: RejectedError, *, may_have_arrived_before: bool
) -> None:
    is_submission = transmission.operation == TransmissionOperation.SUBMISSION
    is_cancellation = transmission.operation == TransmissionOperation.CANCELLATION
    if is_submission and may_have_arrived_before and isinstance(error, DuplicateDocumentError):
        accept_submission(document, transmission, Acceptance(mark=error.mark, uid=error.uid, qr_url=""))
        return
    is_repeated_event = may_have_arrived_before and error.code in REPEATED_EVENT_ERROR_CODES
    if is_repeated_event or (is_cancellation and error.code == ALREADY_CANCELLED_ERROR_CODE):
        accept_operation(document, transmission, mark="")
        return

    _set_error(transmission, error.code, str(error))
    if is_submission and not may_have_arrived_before:
        reject_submission(document, transmission)
    elif is_submission:
        _close_transmission(transmission, TransmissionStatus.NEEDS_REVIEW)
        _show_error(document, transmission, DocumentEventKind.REVIEW_REQUIRED)
    elif is_cancellation:
        _close_transmission(transmission, TransmissionStatus.FAILED)
        _show_error(document, transmission, DocumentEventKind.CANCELLATION_REFUSED)
    else:
        _close_transmission(transmission, TransmissionStatus.FAILED)
        publish_document_change(document)


def schedule_retry(
    document: Document, transmission: Transmission, *, code: str, message: str, is_outcome_unknown: bool
) -> None:
    _set_error(transmission, code, message)
    transmission.is_outcome_unknown = is_outcome_unknown
    transmission.claimed_until = None
    transmission.next_attempt_at = timezone.now() + RETRY_DELAYS[min(transmission.attempt_count, len(RETRY_DELAYS)) - 1]
    transmission.save()
    publish_document_change(document)


def _set_error(transmission: Transmission, code: str, message: str) -> None:
    transmission.error_code = code[:MAX_ERROR_CODE_LENGTH]
    transmission.error_message = message[:MAX_ERROR_MESSAGE_LENGTH]


def _close_transmission(transmission: Transmission, status: TransmissionStatus, *, mark: str = "") -> None:
    if status == TransmissionStatus.SUCCEEDED:
        _set_error(transmission, "", "")
    transmission.status, transmission.mark, transmission.claimed_until = status, mark, None
    transmission.is_outcome_unknown = status == TransmissionStatus.NEEDS_REVIEW
    transmission.save()


def _show_error(document: Document, transmission: Transmission, kind: DocumentEventKind) -> None:
    _update_document(document, error_code=transmission.error_code, error_message=transmission.error_message)
    record_document_event(document, kind, message=transmission.error_message)


def _update_document(document: Document, **values: str) -> None:
    for name, value in values.items():
        setattr(document, name, value)
    document.save(update_fields=list(values))
