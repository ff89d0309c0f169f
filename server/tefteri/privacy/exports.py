"""The export queue. The database holds the work, and Celery only wakes a worker."""

import tempfile
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import signature
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company, get_company_directory
from tefteri.core.errors import RateLimitError
from tefteri.core.locks import acquire_advisory_lock
from tefteri.core.tasks import enqueue_task
from tefteri.privacy.archive import EXPORT_SUBDIRECTORY, write_archive
from tefteri.privacy.models import UNFINISHED_STATUSES, CompanyExport, ExportStatus

MAX_EXPORTS_PER_DAY = 10
MAX_ATTEMPT_COUNT = 3
ARCHIVE_LIFETIME = timedelta(days=7)
CLAIM_LIFETIME = timedelta(minutes=30)
CLAIM_RENEWAL_INTERVAL = timedelta(minutes=1)


class ClaimLostError(Exception):
    """The export was deleted with its company, or another worker has claimed it."""


@transaction.atomic
def start_export(*, company: Company, user: User) -> CompanyExport:
    """Queue a full export, or return the one that is already unfinished."""
    acquire_advisory_lock(f"export:{company.id}")
    exports = CompanyExport.objects.filter(company=company)
    if unfinished_export := exports.filter(status__in=UNFINISHED_STATUSES).first():
        return unfinished_export
    if exports.filter(created_at__gt=timezone.now() - timedelta(days=1)).count() >= MAX_EXPORTS_PER_DAY:
        raise RateLimitError(
            code="too_many_exports",
            message=f"A company can start {MAX_EXPORTS_PER_DAY} exports a day.",
            params={"max_count": MAX_EXPORTS_PER_DAY},
        )
    export = CompanyExport.objects.create(company=company)
    record_audit_entry(company=company, user=user, action="export.started", resource_id=export.id)
    enqueue_export(export.id)
    return export


def enqueue_export(export_id: UUID) -> None:
    enqueue_task(signature("tefteri.privacy.tasks.build_company_export"), str(export_id))


def get_claimable_exports() -> QuerySet[CompanyExport]:
    has_expired_claim = Q(status=ExportStatus.RUNNING, updated_at__lt=timezone.now() - CLAIM_LIFETIME)
    return CompanyExport.objects.filter(Q(status=ExportStatus.QUEUED) | has_expired_claim)


def run_export(export_id: UUID) -> None:
    """Build and store the archive, unless another worker holds the claim."""
    claimable_export = get_claimable_exports().filter(id=export_id, attempt_count__lt=MAX_ATTEMPT_COUNT)
    if not claimable_export.update(
        status=ExportStatus.RUNNING, attempt_count=F("attempt_count") + 1, updated_at=timezone.now()
    ):
        return
    export = CompanyExport.objects.select_related("company").get(id=export_id)
    try:
        store_archive(export)
    except ClaimLostError:
        return
    except Exception:
        update_claimed_export(export, status=ExportStatus.FAILED)
        raise


def store_archive(export: CompanyExport) -> None:
    def report_progress(percent: int) -> None:
        is_renewal_due = timezone.now() - export.updated_at > CLAIM_RENEWAL_INTERVAL
        if (percent != export.progress_percent or is_renewal_due) and not update_claimed_export(
            export, progress_percent=percent
        ):
            raise ClaimLostError

    with tempfile.TemporaryFile() as temporary_file:
        write_archive(temporary_file, company=export.company, report_progress=report_progress)
        size_bytes = temporary_file.tell()
        file_name = f"{get_company_directory(export.company_id)}/{EXPORT_SUBDIRECTORY}/{export.id}.zip"
        file_name = default_storage.save(file_name, File(temporary_file))
    if not update_claimed_export(
        export, status=ExportStatus.COMPLETED, progress_percent=100, archive=file_name, size_bytes=size_bytes
    ):
        default_storage.delete(file_name)


def update_claimed_export(export: CompanyExport, **changes: Any) -> bool:
    """Save `changes` and renew the claim. Return False when the claim is lost."""
    changes["updated_at"] = timezone.now()
    for name, value in changes.items():
        setattr(export, name, value)
    return bool(CompanyExport.objects.filter(id=export.id, attempt_count=export.attempt_count).update(**changes))


def resume_exports() -> None:
    """Enqueue the exports whose wake-up or worker was lost, and fail those that have used all their attempts."""
    get_claimable_exports().filter(attempt_count__gte=MAX_ATTEMPT_COUNT).update(status=ExportStatus.FAILED)
    for export_id in get_claimable_exports().values_list("id", flat=True):
        enqueue_export(export_id)


def delete_expired_exports() -> None:
    for export in CompanyExport.objects.filter(updated_at__lt=timezone.now() - ARCHIVE_LIFETIME):
        export.archive.delete(save=False)
        export.delete()
