from django.conf import settings
from django.db import models

from tefteri.companies.models import CompanyModel, get_company_directory


class ImportKind(models.TextChoices):
    CONTACTS = "contacts"
    PRODUCTS = "products"


class ImportStatus(models.TextChoices):
    UPLOADED = "uploaded"
    # Also while a worker runs the job: its transaction changes the status together with the imported rows.
    QUEUED = "queued"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


def get_import_file_path(job: "ImportJob", file_name: str) -> str:
    return f"{get_company_directory(job.company_id)}/imports/{job.id}"


def get_rows_file_path(job: "ImportJob", file_name: str) -> str:
    return f"{get_import_file_path(job, file_name)}.rows.json"


class ImportJob(CompanyModel):
    kind = models.CharField(max_length=8, choices=ImportKind.choices)
    status = models.CharField(max_length=9, choices=ImportStatus.choices, default=ImportStatus.UPLOADED)
    file = models.FileField(upload_to=get_import_file_path, max_length=200)
    # The rows of a workbook, which load many times faster than the workbook. Blank for a CSV file.
    rows_file = models.FileField(upload_to=get_rows_file_path, max_length=200, blank=True)
    file_name = models.CharField(max_length=255)
    # The confirmed `ImportOptions`.
    options = models.JSONField(default=dict)
    created_by = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+")
    queued_at = models.DateTimeField(null=True, blank=True)
    created_count = models.PositiveIntegerField(default=0)
    updated_count = models.PositiveIntegerField(default=0)
    unchanged_count = models.PositiveIntegerField(default=0)
    error_code = models.CharField(max_length=50, blank=True, default="")
    error_params = models.JSONField(default=dict)
