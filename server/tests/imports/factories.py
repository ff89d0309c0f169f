from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

from tefteri.imports.importers.plan import ImportOptions
from tefteri.imports.models import ImportJob
from tefteri.imports.services import create_import, queue_import, run_import


def build_xlsx(*rows, number_formats=None):
    """`number_formats` maps a cell reference, such as "A2", to its format."""
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for reference, number_format in (number_formats or {}).items():
        workbook.active[reference].number_format = number_format
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_upload(text="Επωνυμία\nΚαφέ Ακρόπολη\n"):
    return SimpleUploadedFile("import.csv", text.encode())


def upload_file(company, kind, content):
    """Return the preview of `content`, which is text or bytes."""
    content = content.encode() if isinstance(content, str) else content
    return create_import(company=company, user=company.owner, kind=kind, file_name="import.csv", content=content)


def import_file(company, kind, content, **options):
    """Upload, confirm and run an import, and return its job."""
    job = ImportJob.objects.get(id=upload_file(company, kind, content)["id"])
    queue_import(job=job, options=ImportOptions(**options))
    run_import(job_id=job.id)
    job.refresh_from_db()
    return job


def get_cell_errors(preview):
    return [(error.row_number, error.column_key, error.code) for error in preview["table"]["cell_errors"]]
