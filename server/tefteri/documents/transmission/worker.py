"""Sends a company's due transmissions: claim, commit, call the provider with no lock held, record the answer.

A company has at most one claim at a time, so a slow provider occupies one worker and delays no other company.
"""

import logging
import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db import connection, transaction
from django.utils import timezone

from tefteri.companies.credentials import get_provider_credentials, set_provider_status
from tefteri.companies.models import Company, ProviderStatus
from tefteri.companies.roles import READER_ROLES
from tefteri.core.events import publish_event
from tefteri.core.time import get_today
from tefteri.documents.aggregate import get_document, load_aggregate, lock_document
from tefteri.documents.models import Document, Transmission, TransmissionOperation, TransmissionStatus
from tefteri.documents.models.transmission import CREDENTIALS_MISSING_CODE, CREDENTIALS_REFUSED_CODE
from tefteri.documents.transmission import outcomes
from tefteri.documents.transmission.payloads import build_provider_document, build_transfer_start
from tefteri.documents.transmission.queue import enqueue_transmission_task, get_due_transmissions
from tefteri.provider.errors import (
    CredentialsRefusedError,
    ProviderError,
    ProviderUnavailableError,
    RejectedError,
    RejectionReason,
)
from tefteri.provider.http import HttpProvider
from tefteri.provider.interface import Acceptance, Credentials, Provider
from tefteri.provider.payloads import DeliveryOutcome, ProviderDocument, TransmissionFailure

logger = logging.getLogger(__name__)

# Longer than the provider's timeouts together, so a claim expires only if its worker died.
CLAIM_DURATION = timedelta(seconds=60)
# After this long a task yields its worker to the other companies.
TASK_DURATION_SECONDS = 5

UNAVAILABLE_CODE = "unavailable"
QR_URL_MISSING_CODE = "qr_url_missing"


@dataclass(frozen=True)
class Claim:
    transmission: Transmission
    document: Document
    provider: Provider
    may_have_arrived_before: bool


def create_provider(company_id: UUID) -> Provider | None:
    """Return the company's connection to the provider, or None if it has no credentials."""
    stored = get_provider_credentials(company_id=company_id)
    if stored is None:
        return None
    credentials = Credentials(user_id=stored.user_id, subscription_key=stored.subscription_key)
    return HttpProvider(base_url=settings.PROVIDER_URL, credentials=credentials)


def transmit_due(company_id: UUID, *, create_provider: Callable[[UUID], Provider | None] = create_provider) -> None:
    deadline = time.monotonic() + TASK_DURATION_SECONDS
    while claim := claim_next_transmission(company_id, create_provider=create_provider):
        record_answer(claim, send_claim(claim))
        if time.monotonic() > deadline:
            enqueue_transmission_task(company_id)
            return


@transaction.atomic
def claim_next_transmission(company_id: UUID, *, create_provider: Callable[[UUID], Provider | None]) -> Claim | None:
    # This lock serializes the company's claims. It does not block writes that only refer to the company.
    company = Company.objects.select_for_update(no_key=True).filter(id=company_id).first()
    now = timezone.now()
    if company is None or Transmission.objects.filter(company=company, claimed_until__gt=now).exists():
        return None
    due_transmissions = get_due_transmissions().filter(company=company)
    transmission = due_transmissions.order_by("next_attempt_at").select_for_update(no_key=True).first()
    if transmission is None:
        return None
    provider = create_provider(company_id)
    if provider is None:
        due_transmissions.update(error_code=CREDENTIALS_MISSING_CODE, next_attempt_at=now + outcomes.RETRY_DELAYS[-1])
        publish_event(company_id=company_id, resource="documents", roles=READER_ROLES)
        return None

    may_have_arrived_before = transmission.is_outcome_unknown
    transmission.attempt_count += 1
    transmission.claimed_until = now + CLAIM_DURATION
    transmission.is_outcome_unknown = True
    transmission.save(update_fields=["attempt_count", "claimed_until", "is_outcome_unknown"])
    document = get_document(company=company, document_id=transmission.document_id)
    return Claim(transmission, document, provider, may_have_arrived_before)


def send_claim(claim: Claim) -> Acceptance | str | ProviderError:
    """Return the acceptance of a submission, the MARK of another operation, or the provider's error."""
    is_submission = claim.transmission.operation == TransmissionOperation.SUBMISSION
    submission = _prepare_submission(claim.document) if is_submission else None
    if not connection.in_atomic_block:
        # Gives the connection back to the pool while the provider answers.
        connection.close()
    try:
        return claim.provider.submit_document(submission) if submission else _send_operation(claim)
    except ProviderError as error:
        return error
    except Exception as error:
        # A defect that one document triggers must not hold the company's claim, and so its whole queue.
        logger.exception("Transmission %s raised an unexpected error.", claim.transmission.id)
        return ProviderUnavailableError(type(error).__name__, may_have_arrived=True)


def _prepare_submission(document: Document) -> ProviderDocument:
    if document.issue_date < get_today() and document.transmission_failure is None:
        document.transmission_failure = TransmissionFailure.PROVIDER_UNREACHABLE
        document.save(update_fields=["transmission_failure"])
    return build_provider_document(load_aggregate(document))


def _send_operation(claim: Claim) -> str:
    document, provider, payload = claim.document, claim.provider, claim.transmission.payload
    operation = claim.transmission.operation
    if operation == TransmissionOperation.CANCELLATION:
        return provider.cancel_document(
            document_type=document.document_type, mark=document.mark, issuer_tax_id=document.issuer["tax_id"]
        )
    if not document.qr_url:
        raise RejectedError([RejectionReason(QR_URL_MISSING_CODE, "The document has no QR URL to report events on.")])
    if operation == TransmissionOperation.TRANSFER_START:
        started_at = datetime.fromisoformat(payload["started_at"])
        return provider.register_transfer(build_transfer_start(document, started_at=started_at))
    if operation == TransmissionOperation.DELIVERY_OUTCOME:
        return provider.confirm_delivery_outcome(qr_url=document.qr_url, outcome=DeliveryOutcome(payload["outcome"]))
    return provider.confirm_delivery_return(qr_url=document.qr_url)


@transaction.atomic
def record_answer(claim: Claim, answer: Acceptance | str | ProviderError) -> None:
    company = claim.document.company
    _update_provider_status(company, answer)
    document = lock_document(company=company, document_id=claim.document.id)
    transmission = document.transmissions.filter(id=claim.transmission.id, status=TransmissionStatus.PENDING).first()
    is_superseded = transmission is not None and transmission.attempt_count != claim.transmission.attempt_count
    if transmission is None or (is_superseded and isinstance(answer, ProviderError)):
        logger.warning("Transmission %s was taken over, so answer %r is dropped.", claim.transmission.id, answer)
        return

    if isinstance(answer, Acceptance):
        outcomes.accept_submission(document, transmission, answer)
    elif isinstance(answer, str):
        outcomes.accept_operation(document, transmission, mark=answer)
    elif isinstance(answer, RejectedError):
        outcomes.record_rejection(document, transmission, answer, may_have_arrived_before=claim.may_have_arrived_before)
    else:
        may_have_arrived = isinstance(answer, ProviderUnavailableError) and answer.may_have_arrived
        outcomes.schedule_retry(
            document,
            transmission,
            code=CREDENTIALS_REFUSED_CODE if isinstance(answer, CredentialsRefusedError) else UNAVAILABLE_CODE,
            message=str(answer),
            is_outcome_unknown=claim.may_have_arrived_before or may_have_arrived,
        )


def _update_provider_status(company: Company, answer: Acceptance | str | ProviderError) -> None:
    if isinstance(answer, CredentialsRefusedError):
        set_provider_status(company_id=company.id, status=ProviderStatus.ERROR)
    elif company.provider_status == ProviderStatus.ERROR and not isinstance(answer, ProviderError):
        set_provider_status(company_id=company.id, status=ProviderStatus.ACTIVE)
