from celery import shared_task

from tefteri.core.tasks import enqueue_task
from tefteri.pos.models import OperationStatus, PaymentOperation
from tefteri.pos.services.operations import get_abandoned_operation_ids, resolve_with_gateway


@shared_task
def enqueue_abandoned_operations() -> None:
    for operation_id in get_abandoned_operation_ids():
        enqueue_task(resolve_abandoned_operation, str(operation_id))


@shared_task
def resolve_abandoned_operation(operation_id: str) -> None:
    if operation := PaymentOperation.objects.filter(id=operation_id, status=OperationStatus.PENDING).first():
        resolve_with_gateway(operation)
