from django.db import models
from django.utils import timezone

from tefteri.companies.models import CompanyModel
from tefteri.core.models import UuidModel


class ExportStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


UNFINISHED_STATUSES = (ExportStatus.QUEUED, ExportStatus.RUNNING)


class CompanyExport(CompanyModel):
    status = models.CharField(max_length=10, choices=ExportStatus, default=ExportStatus.QUEUED)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    # Also identifies the current claim: a worker whose attempt is no longer the latest stops.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)
    archive = models.FileField(max_length=200, blank=True)
    size_bytes = models.BigIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="export_one_unfinished", fields=["company"], condition=models.Q(status__in=UNFINISHED_STATUSES)
            )
        ]


class PendingDirectoryDeletion(UuidModel):
    """The storage directory of a deleted company. The row stays until its last file is gone."""

    directory = models.CharField(max_length=100)
