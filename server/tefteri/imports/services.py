from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.catalog.services.products import lock_catalog
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company
from tefteri.core.errors import ConflictError, DomainError
from tefteri.core.tables.columns import TableRow
from tefteri.core.tables.files import read_rows
from tefteri.core.tables.reader import parse_table
from tefteri.core.tables.serializers import build_table_preview
from tefteri.imports.importers.plan import ImportAction, ImportOptions
from tefteri.imports.importers.registry import IMPORTERS
from tefteri.imports.models import ImportJob, ImportStatus
from tefteri.imports.progress import set_progress
from tefteri.imports.storage import delete_job, load_job_rows, save_job

SAMPLE_RECORD_COUNT = 10
JOB_RETENTION = timedelta(days=1)
QUEUE_TIMEOUT = timedelta(minutes=30)

# The progress at the end of each stage, in rough proportion to its duration. Opening values take the rest.
READ_PERCENT = 10
PLANNED_PERCENT = 20
SAVED_PERCENT = 65


def create_import(*, company: Company, user: User, kind: str, file_name: str, content: bytes) -> dict[str, Any]:
    """Store the file and return its preview. A file that cannot be read is not stored."""
    job = ImportJob(company=company, created_by=user, kind=kind, file_name=file_name)
    rows = read_rows(content, IMPORTERS[kind].columns)
    preview = _build_preview(job, rows, ImportOptions())
    save_job(job, content, rows)
    return preview


def preview_import(*, job: ImportJob, options: ImportOptions) -> dict[str, Any]:
    if job.status == ImportStatus.SUCCEEDED:
        raise ConflictError(code="import_finished", message=f"Import {job.id} has already succeeded.")
    return _build_preview(job, load_job_rows(job, IMPORTERS[job.kind].columns), options)


def queue_import(*, job: ImportJob, options: ImportOptions) -> bool:
    """Return False, and change nothing, if the job is already queued or has succeeded."""
    updated_count = ImportJob.objects.filter(id=job.id, status__in=[ImportStatus.UPLOADED, ImportStatus.FAILED]).update(
        status=ImportStatus.QUEUED, queued_at=timezone.now(), options=asdict(options), error_code="", error_params={}
    )
    job.refresh_from_db()
    return updated_count > 0


def run_import(*, job_id: UUID) -> None:
    """Import every row or none. The job stays queued if the worker dies, and a concurrent call returns at once."""
    try:
        with transaction.atomic():
            jobs = ImportJob.objects.select_for_update(skip_locked=True).filter(id=job_id, status=ImportStatus.QUEUED)
            if job := jobs.first():
                _import_rows(job)
    except DomainError as error:
        _fail_jobs([job_id], error)
    except Exception:
        _fail_jobs([job_id], DomainError(code="import_failed", message=f"Import {job_id} crashed."))
        raise


def clean_up_imports() -> None:
    """Fail the jobs that no worker finished in time, and delete old jobs with their files."""
    now = timezone.now()
    late_jobs = ImportJob.objects.filter(status=ImportStatus.QUEUED, queued_at__lt=now - QUEUE_TIMEOUT)
    error = DomainError(code="import_failed", message=f"The import did not finish within {QUEUE_TIMEOUT}.")
    _fail_jobs(list(late_jobs.values_list("id", flat=True)), error)
    for job in ImportJob.objects.filter(created_at__lt=now - JOB_RETENTION).exclude(status=ImportStatus.QUEUED):
        delete_job(job)


def _build_preview(job: ImportJob, rows: Sequence[TableRow], options: ImportOptions) -> dict[str, Any]:
    importer = IMPORTERS[job.kind]
    table = parse_table(rows, importer.columns, options)
    plan = importer.build_plan(job.company, table, options)
    action_counts = Counter(item.action for item in plan)
    return {
        "id": job.id,
        "table": build_table_preview(table),
        "created_count": action_counts[ImportAction.CREATE],
        "updated_count": action_counts[ImportAction.UPDATE],
        "unchanged_count": action_counts[ImportAction.UNCHANGED],
        "ignored_opening_value_count": sum(item.is_opening_value_ignored for item in plan),
        "samples": [
            {"row_number": item.row.number, "action": item.action, **importer.describe_record(item)}
            for item in plan[:SAMPLE_RECORD_COUNT]
        ],
    }


def _import_rows(job: ImportJob) -> None:
    importer = IMPORTERS[job.kind]
    options = ImportOptions(**job.options)
    table = parse_table(load_job_rows(job, importer.columns), importer.columns, options)
    set_progress(job.id, READ_PERCENT)

    # The lock also makes a second import of the same file wait, and then find every record.
    lock_catalog(company=job.company)
    plan = importer.build_plan(job.company, table, options)
    table.check_is_valid()

    def report_progress(saved_share: float) -> None:
        set_progress(job.id, round(PLANNED_PERCENT + saved_share * (SAVED_PERCENT - PLANNED_PERCENT)))

    importer.save_plan(job.company, plan, options, job.created_by_id, report_progress)

    action_counts = Counter(item.action for item in plan)
    job.status = ImportStatus.SUCCEEDED
    job.created_count = action_counts[ImportAction.CREATE]
    job.updated_count = action_counts[ImportAction.UPDATE]
    job.unchanged_count = action_counts[ImportAction.UNCHANGED]
    job.save()
    record_audit_entry(
        company=job.company,
        user=job.created_by,
        action="import.completed",
        resource_id=job.id,
        label=job.file_name,
        details={"kind": job.kind, "created_count": job.created_count, "updated_count": job.updated_count},
    )


def _fail_jobs(job_ids: list[UUID], error: DomainError) -> None:
    ImportJob.objects.filter(id__in=job_ids, status=ImportStatus.QUEUED).update(
        status=ImportStatus.FAILED, error_code=error.code, error_params=error.params
    )
