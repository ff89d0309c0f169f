"""Writes the ZIP archive of a full export. Rows and files are streamed."""

import json
import re
import shutil
from collections.abc import Callable, Sequence
from datetime import date
from decimal import Decimal
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.db.models import Model, QuerySet
from django.template.loader import render_to_string
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.banking.selectors import get_printed_bank_accounts
from tefteri.companies.models import Company, get_company_directory
from tefteri.core.csv_export import CsvCell, write_csv_rows
from tefteri.documents.aggregate import load_aggregate
from tefteri.documents.models import Document, DocumentOrigin
from tefteri.documents.pdf.rendering import render_document_pdf
from tefteri.documents.transmission.payloads import build_provider_document
from tefteri.privacy.company_data import get_company_querysets, list_stored_files
from tefteri.privacy.tax_records import TAX_RECORD_HEADER, get_tax_record_rows
from tefteri.provider.document_xml import build_document_xml

EXPORT_SUBDIRECTORY = "exports"
# Secrets, members' private conversations, derived figures and the export jobs themselves.
EXCLUDED_MODELS = {
    "companies.EncryptedCredentials",
    "assistant.AssistantMessage",
    "assistant.RecordName",
    "summaries.DailyTotal",
    "summaries.ReportLine",
    "privacy.CompanyExport",
}
TABLES_PERCENT = 10
DOCUMENTS_PERCENT = 85


def write_archive(output: IO[bytes], *, company: Company, report_progress: Callable[[int], None]) -> None:
    """`report_progress` takes a percentage. It is called outside any transaction, and often."""
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        readme = render_to_string("privacy/archive_readme.txt", {"company": company, "now": timezone.localtime()})
        archive.writestr("README.txt", readme)
        write_tables(archive, company)
        report_progress(TABLES_PERCENT)
        write_documents(archive, company, report_progress)
        write_stored_files(archive, company, report_progress)


@transaction.atomic(durable=True)
def write_tables(archive: ZipFile, company: Company) -> None:
    # One snapshot keeps the tables consistent with each other while the company goes on working.
    with connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
    for queryset in get_company_querysets(company.id):
        if queryset.model._meta.label not in EXCLUDED_MODELS:
            write_table(archive, queryset, get_exported_columns(queryset.model))
    write_table(archive, User.objects.filter(memberships__company=company), ["id", "email", "display_name"])
    with archive.open("tax-records.csv", "w", force_zip64=True) as csv_file:
        csv_file.writelines(write_csv_rows(header=TAX_RECORD_HEADER, rows=get_tax_record_rows(company)))


def get_exported_columns(model: type[Model]) -> list[str]:
    """Return every column except computed ones and the hashes of secrets."""
    fields = model._meta.concrete_fields
    return [field.attname for field in fields if not field.generated and not field.name.endswith("_hash")]


def write_table(archive: ZipFile, queryset: QuerySet[Any], columns: Sequence[str]) -> None:
    rows = ([convert_value(value) for value in row] for row in queryset.values_list(*columns).iterator())
    with archive.open(f"tables/{queryset.model._meta.db_table}.csv", "w", force_zip64=True) as csv_file:
        csv_file.writelines(write_csv_rows(header=columns, rows=rows))


def convert_value(value: object) -> CsvCell:
    if value is None or isinstance(value, str | int | Decimal | date):
        return value
    if isinstance(value, float):
        return Decimal(str(value))
    if isinstance(value, dict | list):
        return json.dumps(value, ensure_ascii=False, default=str)
    return str(value)


def write_documents(archive: ZipFile, company: Company, report_progress: Callable[[int], None]) -> None:
    documents = (
        Document.objects.filter(company=company, number__isnull=False)
        .exclude(origin=DocumentOrigin.PREVIOUS_PROGRAM)
        .select_related("company", "related_document", "shipment")
    )
    document_count = documents.count()
    bank_accounts = get_printed_bank_accounts(company)
    for index, document in enumerate(documents.iterator(chunk_size=200)):
        path = get_document_path(document)
        pdf_file = render_document_pdf(document, company=company, bank_accounts=bank_accounts)
        archive.writestr(f"{path}.pdf", pdf_file.content)
        if document.type_rules.is_transmitted:
            archive.writestr(f"{path}.xml", build_document_xml(build_provider_document(load_aggregate(document))))
        report_progress(TABLES_PERCENT + DOCUMENTS_PERCENT * index // max(document_count, index + 1))


def get_document_path(document: Document) -> str:
    # Users choose series codes, so the label is reduced to safe characters and part of the ID keeps names distinct.
    safe_label = re.sub(r"\W+", "-", document.label)
    return f"documents/{document.issue_date:%Y-%m}/{document.document_type}_{safe_label}_{document.id.hex[-8:]}"


def write_stored_files(archive: ZipFile, company: Company, report_progress: Callable[[int], None]) -> None:
    directory = get_company_directory(company.id)
    for file_name in list_stored_files(directory):
        relative_name = file_name.removeprefix(f"{directory}/")
        if relative_name.startswith(f"{EXPORT_SUBDIRECTORY}/"):
            continue
        with default_storage.open(file_name) as source, archive.open(f"files/{relative_name}", "w") as target:
            shutil.copyfileobj(source, target)
        report_progress(TABLES_PERCENT + DOCUMENTS_PERCENT)
