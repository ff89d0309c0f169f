from celery import shared_task

from tefteri.assistant.indexing import index_pending_names
from tefteri.assistant.models import RecordName


@shared_task
def index_record_names() -> None:
    """A question indexes its company's pending names too. This task keeps it from waiting after a large import."""
    index_pending_names(RecordName.objects.all())
