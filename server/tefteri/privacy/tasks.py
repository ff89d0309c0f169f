from uuid import UUID

from celery import shared_task

from tefteri.privacy.deletion import delete_pending_directories
from tefteri.privacy.exports import delete_expired_exports, resume_exports, run_export


@shared_task
def build_company_export(export_id: str) -> None:
    run_export(UUID(export_id))


@shared_task
def maintain_exports() -> None:
    resume_exports()
    delete_expired_exports()


@shared_task
def delete_company_files() -> None:
    delete_pending_directories()
