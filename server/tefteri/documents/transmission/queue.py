"""Adding to the transmission queue, and finding what is due."""

from collections.abc import Mapping
from uuid import UUID

from celery import signature
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from tefteri.companies.models import Company
from tefteri.core.tasks import enqueue_task
from tefteri.documents.models import Document, Transmission, TransmissionOperation, TransmissionStatus

# Named and not imported, because the task's module imports the services that enqueue it.
TRANSMIT_TASK_NAME = "tefteri.documents.tasks.transmit_company_documents"


def enqueue_transmission(
    document: Document, operation: TransmissionOperation, payload: Mapping[str, str] | None = None
) -> Transmission:
    transmission = Transmission.objects.create(
        company_id=document.company_id, document=document, operation=operation, payload=dict(payload or {})
    )
    enqueue_transmission_task(document.company_id)
    return transmission


def enqueue_transmission_task(company_id: UUID) -> None:
    enqueue_task(signature(TRANSMIT_TASK_NAME), str(company_id))


def retry_company_transmissions(*, company: Company) -> int:
    """Make everything that waits for its next attempt due now. Return the row count."""
    return _make_due(Transmission.objects.filter(company=company), company.id)


def retry_document_transmissions(document: Document) -> int:
    return _make_due(document.transmissions.all(), document.company_id)


def _make_due(transmissions: QuerySet[Transmission], company_id: UUID) -> int:
    row_count = transmissions.filter(status=TransmissionStatus.PENDING).update(next_attempt_at=timezone.now())
    if row_count:
        enqueue_transmission_task(company_id)
    return row_count


def get_due_transmissions() -> QuerySet[Transmission]:
    """Return what a worker may send now. A document's later operations wait for its MARK and for each other."""
    now = timezone.now()
    earlier_transmissions = Transmission.objects.filter(
        document_id=OuterRef("document_id"), status=TransmissionStatus.PENDING, created_at__lt=OuterRef("created_at")
    )
    has_mark = Exists(Document.objects.filter(id=OuterRef("document_id")).exclude(mark=""))
    return Transmission.objects.filter(
        Q(claimed_until__isnull=True) | Q(claimed_until__lte=now),
        Q(operation=TransmissionOperation.SUBMISSION) | (has_mark & ~Exists(earlier_transmissions)),
        status=TransmissionStatus.PENDING,
        next_attempt_at__lte=now,
    )
