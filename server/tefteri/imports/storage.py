"""A job's file, between the upload and the import."""

import json
from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from django.core.files.base import ContentFile

from tefteri.core.tables.columns import Column, TableRow
from tefteri.core.tables.files import is_workbook, read_rows
from tefteri.imports.models import ImportJob


def save_job(job: ImportJob, content: bytes, rows: Sequence[TableRow]) -> None:
    """Save the new `job` with its file. `rows` is the result of `read_rows` for `content`."""
    if is_workbook(content):
        text = json.dumps([(row.number, row.cells) for row in rows], default=_encode_cell, ensure_ascii=False)
        job.rows_file.save(job.file_name, ContentFile(text.encode()), save=False)
    job.file.save(job.file_name, ContentFile(content))


def load_job_rows(job: ImportJob, columns: Sequence[Column]) -> list[TableRow]:
    if job.rows_file:
        with job.rows_file.open("rb") as file:
            return [TableRow(number, cells) for number, cells in json.load(file, object_hook=_decode_cell)]
    with job.file.open("rb") as file:
        return read_rows(file.read(), columns)


def delete_job(job: ImportJob) -> None:
    job.rows_file.delete(save=False)
    job.file.delete(save=False)
    job.delete()


def _encode_cell(cell: Decimal | date) -> dict[str, str]:
    return {"date": cell.isoformat()} if isinstance(cell, date) else {"number": str(cell)}


def _decode_cell(cell: dict[str, str]) -> Decimal | date:
    return date.fromisoformat(cell["date"]) if "date" in cell else Decimal(cell["number"])
