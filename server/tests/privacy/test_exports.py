import csv
import io
from datetime import timedelta
from zipfile import ZipFile

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.utils import timezone

from tefteri.companies.models import get_company_directory
from tefteri.documents.services.series import create_series
from tefteri.privacy import exports
from tefteri.privacy.deletion import delete_company
from tefteri.privacy.models import CompanyExport
from tefteri.privacy.tasks import maintain_exports
from tests.clients import get_errors
from tests.companies.factories import get_owner_membership
from tests.contacts.factories import ContactFactory
from tests.documents.factories import create_document_draft, create_issued_document, create_transmitted_document
from tests.privacy.factories import create_completed_export, fill_company

# The archive is read in a transaction of its own.
uses_transactions = pytest.mark.django_db(transaction=True)


def start_export(client):
    return client.post("/api/v1/exports").json()["id"]


def export_archive(client):
    export_id = start_export(client)
    exports.run_export(export_id)
    return ZipFile(io.BytesIO(client.get(f"/api/v1/exports/{export_id}/archive").getvalue()))


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig")), delimiter=";"))


@uses_transactions
def test_archive_has_rows_of_every_company_table(api_client, membership):
    fill_company(membership)

    archive = export_archive(api_client)

    filled_tables = {
        name for name in archive.namelist() if name.startswith("tables/") and parse_csv(archive.read(name))
    }
    assert {name for name in connection.introspection.table_names() if f"tables/{name}.csv" not in filled_tables} == {
        "accounts_signincode",
        "accounts_token",
        "assistant_assistantmessage",
        "assistant_recordname",
        "companies_encryptedcredentials",
        "django_migrations",
        "privacy_companyexport",
        "privacy_pendingdirectorydeletion",
        "summaries_dailytotal",
        "summaries_reportline",
    }


@uses_transactions
def test_archive_has_the_pdf_and_xml_of_issued_documents_only(api_client, membership):
    create_series(company=membership.company, user=membership.user, document_type="1.1", code="Α/Β")
    invoice = create_transmitted_document(membership)
    create_document_draft(membership)
    path = f"documents/{invoice.issue_date:%Y-%m}/1.1_Α-Β-1_{invoice.id.hex[-8:]}"

    archive = export_archive(api_client)

    assert [name for name in archive.namelist() if name.startswith("documents/")] == [f"{path}.pdf", f"{path}.xml"]
    assert archive.read(f"{path}.pdf").startswith(b"%PDF")
    assert archive.read(f"{path}.xml") == api_client.get(f"/api/v1/documents/{invoice.id}/xml").content


@uses_transactions
def test_archive_has_stored_files_but_no_earlier_archive(api_client, company):
    default_storage.save(f"{get_company_directory(company.id)}/proofs/photo.jpg", ContentFile(b"photo"))
    create_completed_export(company)

    archive = export_archive(api_client)

    assert {name: archive.read(name) for name in archive.namelist() if name.startswith("files/")} == {
        "files/proofs/photo.jpg": b"photo"
    }


@uses_transactions
def test_archive_has_nothing_of_another_company(api_client, other_company):
    foreign_document = create_issued_document(get_owner_membership(other_company))

    archive = export_archive(api_client)

    text = "".join(archive.read(name).decode() for name in archive.namelist())
    assert not [record for record in [other_company, other_company.owner, foreign_document] if str(record.id) in text]


@uses_transactions
def test_formula_stays_text_in_a_table(api_client, company):
    ContactFactory(company=company, name="=1+1")

    [contact] = parse_csv(export_archive(api_client).read("tables/contacts_contact.csv"))

    assert contact["name"] == "'=1+1"


@uses_transactions
def test_started_export_is_built_in_the_background(api_client, eager_tasks):
    start_export(api_client)

    [export] = api_client.get("/api/v1/exports").json()["results"]

    assert (export["status"], export["progress_percent"]) == ("completed", 100)


def test_progress_is_stored_while_the_export_runs(api_client, monkeypatch):
    seen_exports = []

    def write_archive(output, company, report_progress):
        report_progress(40)
        seen_exports.extend(api_client.get("/api/v1/exports").json()["results"])

    monkeypatch.setattr(exports, "write_archive", write_archive)

    exports.run_export(start_export(api_client))

    assert [(export["status"], export["progress_percent"]) for export in seen_exports] == [("running", 40)]


def test_error_marks_the_export_as_failed(api_client, monkeypatch):
    def write_archive(output, company, report_progress):
        raise OSError("No space left on device")

    monkeypatch.setattr(exports, "write_archive", write_archive)

    with pytest.raises(OSError, match="No space"):
        exports.run_export(start_export(api_client))

    assert CompanyExport.objects.get().status == "failed"


def test_company_deleted_during_an_export_leaves_no_archive(api_client, monkeypatch, media_root):
    monkeypatch.setattr(exports, "write_archive", lambda output, company, report_progress: delete_company(company.id))

    exports.run_export(start_export(api_client))

    assert list(media_root.rglob("*.zip")) == []


def test_second_start_returns_the_unfinished_export(api_client):
    assert start_export(api_client) == start_export(api_client)


def test_unfinished_export_has_no_archive(api_client):
    response = api_client.get(f"/api/v1/exports/{start_export(api_client)}/archive")

    assert get_errors(response) == [("export_not_ready", None)]


def test_exports_are_limited_per_day(api_client, company):
    for _ in range(10):
        create_completed_export(company)

    assert get_errors(api_client.post("/api/v1/exports")) == [("too_many_exports", None)]


@uses_transactions
@pytest.mark.parametrize(
    ("claim_minutes", "attempt_count", "expected_status"), [(29, 1, "running"), (31, 1, "completed"), (31, 3, "failed")]
)
def test_export_of_a_lost_worker_is_resumed(company, eager_tasks, claim_minutes, attempt_count, expected_status):
    updated_at = timezone.now() - timedelta(minutes=claim_minutes)
    CompanyExport.objects.create(company=company, status="running", attempt_count=attempt_count, updated_at=updated_at)

    maintain_exports()

    assert CompanyExport.objects.get().status == expected_status


def test_archive_is_deleted_after_seven_days(company, time_machine, media_root):
    create_completed_export(company)
    time_machine.move_to(timezone.now() + timedelta(days=7, seconds=1))

    maintain_exports()

    assert (CompanyExport.objects.count(), list(media_root.rglob("*.zip"))) == (0, [])


def test_tax_records_list_untransmitted_documents_and_the_last_number(api_client, membership):
    create_transmitted_document(membership)
    create_issued_document(membership)
    create_document_draft(membership)

    rows = parse_csv(api_client.get("/api/v1/tax-records").getvalue())

    assert [(row["Αριθμός"], row["Τελευταίος αριθμός σειράς"], row["Σύνολο"], row["Κατάσταση"]) for row in rows] == [
        ("1", "2", "12,40", "Διαβιβάστηκε"),
        ("2", "2", "12,40", "Δεν έχει διαβιβαστεί"),
    ]
