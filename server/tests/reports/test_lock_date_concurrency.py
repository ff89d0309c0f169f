from concurrent.futures import ThreadPoolExecutor, wait
from datetime import timedelta

import pytest
from django.db import connection, transaction

from tefteri.companies.models import Company
from tefteri.core.time import get_today
from tefteri.reports.services import set_lock_date
from tests.documents.factories import create_document_draft, issue_draft
from tests.documents.helpers import catch_errors


@pytest.fixture
def last_week():
    return get_today() - timedelta(days=7)


@pytest.fixture
def purchase_draft(membership, last_week):
    return create_document_draft(membership, "purchase", external_number="1", issue_date=last_week)


def test_issue_reads_lock_date_set_after_authentication(membership, purchase_draft, last_week):
    Company.objects.update(lock_date=last_week)

    assert catch_errors(issue_draft, membership, purchase_draft) == [("period_locked", "issue_date")]


@pytest.mark.django_db(transaction=True)
def test_lock_date_change_waits_for_uncommitted_issue(membership, purchase_draft, last_week):
    def change_lock_date():
        try:
            set_lock_date(membership=membership, lock_date=last_week)
        finally:
            connection.close()

    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        issue_draft(membership, purchase_draft)
        change = executor.submit(change_lock_date)
        pending_changes = wait([change], timeout=0.5).not_done
    change.result()

    assert pending_changes == {change}
