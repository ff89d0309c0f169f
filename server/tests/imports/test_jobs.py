from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from urllib.parse import quote

import pytest
import time_machine
from django.utils import timezone

from tefteri.catalog.models import Product
from tefteri.contacts.models import Contact
from tefteri.core.tables.reader import read_table
from tefteri.core.time import get_today
from tefteri.imports.importers.plan import ImportOptions
from tefteri.imports.importers.registry import IMPORTERS
from tefteri.imports.models import ImportJob
from tefteri.imports.progress import set_progress
from tefteri.imports.services import queue_import
from tefteri.imports.storage import load_job_rows
from tefteri.imports.tasks import maintain_import_jobs
from tests.clients import get_errors, run_concurrently
from tests.imports.factories import build_upload, build_xlsx, import_file, upload_file

URL = "/api/v1/imports"


@pytest.fixture
def queued_job(company):
    job = ImportJob.objects.get(id=upload_file(company, "contacts", "Επωνυμία\nΜαρία\n")["id"])
    queue_import(job=job, options=ImportOptions())
    return job


def post_upload(api_client, text):
    return api_client.post(URL, {"kind": "contacts", "file": build_upload(text)}, format="multipart")


def test_upload_previews_without_importing(api_client):
    preview = post_upload(api_client, "Επωνυμία;Υπόλοιπο\nΜαρία;12,40\n").json()

    assert [(row["action"], row["name"], row["amount_cents"]) for row in preview["samples"]] == [
        ("create", "Μαρία", 1240)
    ]
    assert not Contact.objects.exists()


def test_percent_encoded_file_name_is_decoded(api_client):
    file = build_upload()
    file.name = quote("Πελάτες 2027.csv")

    api_client.post(URL, {"kind": "contacts", "file": file}, format="multipart")

    assert ImportJob.objects.get().file_name == "Πελάτες 2027.csv"


def test_unreadable_upload_is_not_stored(api_client):
    assert get_errors(post_upload(api_client, "")) == [("file_empty", "file")]
    assert not ImportJob.objects.exists()


def test_confirmation_imports_with_the_corrected_mapping(api_client, eager_tasks, django_capture_on_commit_callbacks):
    job_id = post_upload(api_client, "Α;Β\nΒόλος;Μαρία\n").json()["id"]

    with django_capture_on_commit_callbacks(execute=True):
        api_client.post(f"{URL}/{job_id}/confirm", {"mapping": {"name": 1, "city": 0}}, format="json")

    assert api_client.get(f"{URL}/{job_id}").json()["status"] == "succeeded"
    assert list(Contact.objects.values_list("name", "city")) == [("Μαρία", "Βόλος")]


def test_queued_job_reports_its_progress(api_client, queued_job):
    set_progress(queued_job.id, 40)

    assert api_client.get(f"{URL}/{queued_job.id}").json()["progress_percent"] == 40


def test_one_invalid_row_imports_nothing(company):
    job = import_file(company, "contacts", "Επωνυμία;ΑΦΜ\nΜαρία;700000011\nΝίκος;123456789\n")

    assert (job.status, job.error_code, job.error_params["row_number"]) == ("failed", "table_has_errors", 3)
    assert not Contact.objects.exists()


def test_failure_after_saving_rolls_the_records_back(company):
    company.lock_date = get_today()
    company.save()

    job = import_file(company, "products", "Όνομα;Απόθεμα\nΜέλι;5\n")

    assert (job.error_code, Product.objects.count()) == ("period_locked", 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_of_one_file_create_each_record_once(company):
    run_concurrently([partial(import_file, company, "contacts", "Επωνυμία\nΜαρία\nΝίκος\n")] * 3)

    assert Contact.objects.count() == 2


def test_maintenance_runs_a_job_that_was_never_enqueued(queued_job, eager_tasks, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        maintain_import_jobs()

    assert ImportJob.objects.get().status == "succeeded"


def test_maintenance_fails_a_job_past_the_timeout(queued_job):
    with time_machine.travel(timezone.now() + timedelta(minutes=31)):
        maintain_import_jobs()

    assert ImportJob.objects.get().error_code == "import_failed"


def test_maintenance_deletes_old_files(company, media_root):
    import_file(company, "contacts", build_xlsx(["Επωνυμία"], ["Μαρία"]))

    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        maintain_import_jobs()

    assert [path for path in media_root.rglob("*") if path.is_file()] == []


def test_stored_rows_of_a_workbook_keep_their_types(company):
    content = build_xlsx(["Επωνυμία", "1,250"], [], ["Μαρία", 1.25, True, date(2027, 1, 2)])
    job = ImportJob.objects.get(id=upload_file(company, "contacts", content)["id"])

    rows = load_job_rows(job, IMPORTERS["contacts"].columns)

    assert [(row.number, list(row.cells)) for row in rows] == [
        (1, ["Επωνυμία", "1,250"]),
        (3, ["Μαρία", Decimal("1.25"), True, date(2027, 1, 2)]),
    ]


@pytest.mark.parametrize("kind", ["contacts", "products"])
def test_template_names_every_column_and_has_no_rows(api_client, kind):
    columns = IMPORTERS[kind].columns

    table = read_table(api_client.get(f"{URL}/template", {"kind": kind}).content, columns)

    assert (table.mapping, table.rows) == ({column.key: index for index, column in enumerate(columns)}, [])
