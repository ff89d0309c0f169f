from datetime import date

from tefteri.companies.models import AuditEntry
from tests.clients import get_errors


def put_lock_date(api_client, lock_date):
    return api_client.put("/api/v1/lock-date", {"lock_date": lock_date})


def test_accountant_locks_past_period(create_role_client, company):
    put_lock_date(create_role_client("accountant"), "2026-12-31")

    company.refresh_from_db()
    assert company.lock_date == date(2026, 12, 31)


def test_unlocking_is_audited_with_previous_date(api_client):
    put_lock_date(api_client, "2026-12-31")
    put_lock_date(api_client, None)

    assert AuditEntry.objects.latest("created_at").details == {"previous_lock_date": "2026-12-31", "lock_date": None}


def test_today_cannot_be_locked(api_client):
    assert get_errors(put_lock_date(api_client, "2027-01-10")) == [("lock_date_not_past", "lock_date")]


def test_period_with_queued_document_cannot_be_locked(api_client, december):
    assert get_errors(put_lock_date(api_client, "2026-12-10")) == [("lock_date_has_unsettled_documents", "lock_date")]


def test_queued_document_does_not_block_earlier_lock_date(api_client, december):
    assert put_lock_date(api_client, "2026-12-09").status_code == 200
