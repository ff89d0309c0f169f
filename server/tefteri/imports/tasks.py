from uuid import UUID

from celery import shared_task

from tefteri.core.tasks import enqueue_task
from tefteri.imports.models import ImportJob, ImportStatus
from tefteri.imports.services import clean_up_imports, run_import


@shared_task
def run_import_job(job_id: str) -> None:
    run_import(job_id=UUID(job_id))


@shared_task
def maintain_import_jobs() -> None:
    """Clean up, then enqueue the queued jobs again, in case the broker was down or a worker died."""
    clean_up_imports()
    for job_id in ImportJob.objects.filter(status=ImportStatus.QUEUED).values_list("id", flat=True):
        enqueue_task(run_import_job, str(job_id))
