from uuid import UUID

from celery import shared_task

from tefteri.documents.transmission.queue import TRANSMIT_TASK_NAME, enqueue_transmission_task, get_due_transmissions
from tefteri.documents.transmission.worker import transmit_due


@shared_task(name=TRANSMIT_TASK_NAME)
def transmit_company_documents(company_id: str) -> None:
    transmit_due(UUID(company_id))


@shared_task
def enqueue_due_transmissions() -> None:
    """Find retries, expired claims, and work whose wake-up was lost while Redis was down."""
    for company_id in get_due_transmissions().values_list("company_id", flat=True).distinct():
        enqueue_transmission_task(company_id)
