import pytest
from django.apps import apps
from django.db import ProgrammingError, connection

from tefteri.accounts.models import SignInCode, Token, User
from tefteri.accounts.sign_in import store_code
from tefteri.companies.models import AuditEntry, Company, Membership
from tefteri.documents.models import Document
from tefteri.inventory.models import Warehouse
from tefteri.pos.models import Register
from tefteri.privacy.company_data import find_company_lookups
from tefteri.privacy.models import PendingDirectoryDeletion
from tefteri.privacy.tasks import delete_company_files
from tests.clients import create_member_client, get_errors
from tests.companies.factories import MembershipFactory, get_owner_membership
from tests.delivery.factories import create_note
from tests.documents.factories import create_issued_document, create_transmitted_document
from tests.privacy.factories import create_completed_export, fill_company

MODELS_WITHOUT_COMPANY = {User, Token, SignInCode, PendingDirectoryDeletion}
SMALL_MODELS = (User, Company, Membership, Register, Warehouse)


def delete_account(client, email):
    return client.delete("/api/v1/account", {"confirmation": email})


def read_all_rows():
    """Return each table's rows as text, read with SQL so that the result does not depend on the code under test."""
    rows_by_table = {}
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f'SELECT row::text FROM "{table_name}" AS row')
            rows_by_table[table_name] = sorted(row[0] for row in cursor.fetchall())
    return rows_by_table


def read_company_rows():
    return {name: rows for name, rows in read_all_rows().items() if not name.startswith("accounts_")}


def list_paths(directory):
    return sorted(directory.rglob("*"))


def test_every_model_belongs_to_a_company_or_is_a_known_exception():
    assert set(apps.get_models(include_auto_created=True)) - set(find_company_lookups()) == MODELS_WITHOUT_COMPANY


def test_keys_to_large_tables_are_indexed(db):
    """Without an index, deleting each referenced row scans the referring table."""
    unindexed_columns = []
    with connection.cursor() as cursor:
        for model in find_company_lookups():
            constraints = connection.introspection.get_constraints(cursor, model._meta.db_table).values()
            indexes = [item["columns"] for item in constraints if item["index"] or item["unique"]]
            unindexed_columns += [
                f"{model._meta.db_table}.{field.column}"
                for field in model._meta.concrete_fields
                if field.is_relation
                and field.db_constraint
                and field.related_model not in SMALL_MODELS
                and not any(columns[:1] == [field.column] for columns in indexes)
            ]

    assert unindexed_columns == []


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_every_row_and_file_of_the_company_and_nothing_else(other_company, request, media_root):
    create_transmitted_document(get_owner_membership(other_company))
    create_completed_export(other_company)
    rows_before, paths_before = read_company_rows(), list_paths(media_root)
    membership = request.getfixturevalue("membership")
    fill_company(membership)
    assert len(list_paths(media_root)) > len(paths_before)
    assert [name for name, rows in read_company_rows().items() if rows == rows_before[name]] == [
        "django_migrations",
        "privacy_pendingdirectorydeletion",
    ]

    response = delete_account(create_member_client(membership), membership.user.email)
    delete_company_files()

    assert response.status_code == 204
    assert read_company_rows() == rows_before
    assert list_paths(media_root) == paths_before


def test_deletion_leaves_no_trace_of_the_email_or_name(api_client, user, other_company):
    other_admin_client = create_member_client(get_owner_membership(other_company))
    invitation = other_admin_client.post("/api/v1/invitations", {"email": user.email, "role": "admin"}).json()
    api_client.post(f"/api/v1/received-invitations/{invitation['id']}/accept")
    store_code(email=user.email, code="123456", ip_address="192.0.2.1")

    delete_account(api_client, user.email)

    stored_text = str(read_all_rows())
    assert user.email not in stored_text
    assert f'"{user.display_name}"' not in stored_text


def test_deletion_leaves_no_trace_of_a_driver_who_was_assigned_notes(api_client, company):
    driver = MembershipFactory(company=company, role="driver", user__display_name="Νίκος Οδηγός")
    assignment = {"note_ids": [create_note(company).id], "driver_id": driver.id}
    assert api_client.post("/api/v1/notes/assign", assignment, format="json").status_code == 204

    delete_account(create_member_client(driver), driver.user.email)

    assert "Νίκος Οδηγός" not in str(read_all_rows())


def test_deletion_enqueues_the_removal_of_files(
    api_client, company, user, media_root, eager_tasks, django_capture_on_commit_callbacks
):
    create_completed_export(company)

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(api_client, user.email)

    assert list_paths(media_root / "companies") == []


def test_deletion_revokes_the_tokens(api_client, user):
    delete_account(api_client, user.email)

    assert api_client.get("/api/v1/profile").status_code == 401


def test_documents_in_another_company_stay(company):
    backoffice_member = MembershipFactory(company=company, role="backoffice")
    create_transmitted_document(backoffice_member)
    document_before = Document.objects.values().get()

    delete_account(create_member_client(backoffice_member), backoffice_member.user.email)

    assert (Document.objects.values().get(), company.memberships.count()) == (document_before, 1)


def test_incorrect_confirmation_deletes_nothing(api_client):
    response = delete_account(api_client, "other@example.test")

    assert (get_errors(response), Company.objects.count()) == ([("confirmation_mismatch", "confirmation")], 1)


def test_triggers_protect_rows_again_after_a_deletion(api_client, user, other_company):
    create_issued_document(get_owner_membership(other_company))
    delete_account(api_client, user.email)

    with pytest.raises(ProgrammingError, match="pgtrigger"):
        AuditEntry.objects.all().delete()


def test_preview_counts_what_each_owned_company_would_lose(api_client, membership, company, other_company):
    MembershipFactory(company=other_company, user=membership.user)
    MembershipFactory(company=company)
    create_transmitted_document(membership)
    create_issued_document(membership)

    assert api_client.get("/api/v1/account/deletion-preview").json()["companies"] == [
        {
            "id": str(company.id),
            "name": company.name,
            "tax_id": company.tax_id,
            "other_member_count": 1,
            "issued_document_count": 2,
            "untransmitted_document_count": 1,
        }
    ]
