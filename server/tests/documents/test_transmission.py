from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from django.utils import timezone

from tefteri.documents import tasks
from tefteri.documents.transmission.queue import retry_company_transmissions
from tefteri.documents.transmission.worker import claim_next_transmission, record_answer, transmit_due
from tefteri.provider.errors import (
    CredentialsRefusedError,
    DuplicateDocumentError,
    ProviderUnavailableError,
    RejectionReason,
)
from tests.clients import get_errors
from tests.companies.factories import get_owner_membership
from tests.documents.factories import (
    FakeProvider,
    build_rejection,
    build_timeout,
    create_document_to_review,
    create_issued_document,
    create_transmitted_document,
    run_transmissions,
)
from tests.documents.helpers import get_event_kinds, get_url

FIRST_MARK = "400001234567890"
DUPLICATE = DuplicateDocumentError(
    [RejectionReason("228", f"Duplicate (MARK:{FIRST_MARK})")], mark=FIRST_MARK, uid="UID"
)
UNREACHABLE = ProviderUnavailableError("connection refused", may_have_arrived=False)


@pytest.fixture
def invoice(membership):
    return create_issued_document(membership)


def claim_transmission(document):
    return claim_next_transmission(document.company_id, create_provider=lambda company_id: FakeProvider())


def transmit_in_turn(document, *errors):
    """Make one attempt per error, each without waiting for its delay."""
    for error in errors:
        retry_company_transmissions(company=document.company)
        run_transmissions(document, error)


def test_acceptance_stores_mark_uid_and_qr_url(invoice):
    run_transmissions(invoice)

    assert (invoice.status, len(invoice.mark), len(invoice.uid)) == ("transmitted", 15, 40)
    assert invoice.qr_url == f"https://example.test/qr/{invoice.uid}"
    assert get_event_kinds(invoice) == ["issued", "transmitted"]


def test_issue_wakes_a_worker_after_the_commit(
    membership, eager_tasks, monkeypatch, django_capture_on_commit_callbacks
):
    monkeypatch.setattr(tasks, "transmit_due", transmit_mock := Mock())

    with django_capture_on_commit_callbacks(execute=True):
        create_issued_document(membership)

    transmit_mock.assert_called_once_with(membership.company_id)


def test_periodic_task_wakes_only_companies_with_due_work(invoice, other_company, monkeypatch):
    run_transmissions(create_issued_document(get_owner_membership(other_company)), UNREACHABLE)
    monkeypatch.setattr(tasks, "enqueue_transmission_task", enqueue_mock := Mock())

    tasks.enqueue_due_transmissions()

    enqueue_mock.assert_called_once_with(invoice.company_id)


def test_rejection_keeps_the_message_intact(api_client, invoice):
    message = "Element 'type' is invalid: <type>9</type>"
    run_transmissions(invoice, build_rejection("101", message))

    document = api_client.get(get_url(invoice)).data

    assert (document["status"], document["error_code"], document["error_message"]) == ("failed", "101", message)


def test_retries_wait_1_5_15_minutes_and_then_an_hour(invoice):
    delays = []
    for _ in range(5):
        attempt_time = invoice.transmissions.get().next_attempt_at
        with time_machine.travel(attempt_time, tick=False):
            run_transmissions(invoice, UNREACHABLE)
        delays.append((invoice.transmissions.get().next_attempt_at - attempt_time) / timedelta(minutes=1))

    assert (delays, invoice.status) == ([1, 5, 15, 60, 60], "queued")


def test_nothing_is_sent_before_the_next_attempt(invoice):
    run_transmissions(invoice, UNREACHABLE)

    assert run_transmissions(invoice).calls == []


def test_retry_now_skips_the_delay(api_client, invoice):
    run_transmissions(invoice, UNREACHABLE)

    api_client.post(get_url(invoice, "retry"))
    run_transmissions(invoice)

    assert invoice.status == "transmitted"


def test_missing_credentials_keep_the_document_queued(api_client, invoice):
    transmit_due(invoice.company_id)

    document = api_client.get(get_url(invoice)).data

    assert (document["status"], document["transmission"]["error_code"]) == ("queued", "credentials_missing")


def test_saving_credentials_retries_at_once(api_client, invoice):
    transmit_due(invoice.company_id)

    api_client.put("/api/v1/provider-credentials", {"user_id": "user", "subscription_key": "key"})
    run_transmissions(invoice)

    assert invoice.status == "transmitted"


def test_refused_credentials_set_the_provider_status(invoice, company):
    run_transmissions(invoice, CredentialsRefusedError("401"))

    company.refresh_from_db()
    assert (invoice.status, company.provider_status) == ("queued", "error")


def test_duplicate_after_a_lost_reply_takes_the_first_mark(invoice):
    transmit_in_turn(invoice, build_timeout(), UNREACHABLE, DUPLICATE)

    assert (invoice.status, invoice.mark) == ("transmitted", FIRST_MARK)


def test_duplicate_with_no_earlier_arrival_is_a_rejection(invoice):
    transmit_in_turn(invoice, UNREACHABLE, DUPLICATE)

    assert (invoice.status, invoice.mark, invoice.error_code) == ("failed", "", "228")


def test_attempt_of_a_dead_worker_may_have_arrived(invoice):
    claim_transmission(invoice)

    with time_machine.travel(timezone.now() + timedelta(seconds=61)):
        run_transmissions(invoice, DUPLICATE)

    assert (invoice.status, invoice.mark) == ("transmitted", FIRST_MARK)


def test_late_failure_of_an_expired_claim_is_dropped(invoice):
    expired_claim = claim_transmission(invoice)
    with time_machine.travel(timezone.now() + timedelta(seconds=61)):
        claim_transmission(invoice)

    record_answer(expired_claim, build_rejection())

    invoice.refresh_from_db()
    assert invoice.status == "queued"


def test_company_has_one_claim_at_a_time(membership, invoice):
    create_issued_document(membership)
    claim_transmission(invoice)

    assert claim_transmission(invoice) is None


def test_claim_does_not_delay_another_company(invoice, other_company):
    claim_transmission(invoice)

    assert create_transmitted_document(get_owner_membership(other_company)).status == "transmitted"


def test_document_sent_the_next_day_keeps_its_date_and_carries_the_failure(invoice):
    issue_date = invoice.issue_date

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        [(_, submission)] = run_transmissions(invoice).calls

    assert (submission.issue_date, submission.transmission_failure, invoice.transmission_failure) == (issue_date, 1, 1)


def test_refusal_with_unknown_outcome_asks_an_admin(api_client, membership):
    document = api_client.get(get_url(create_document_to_review(membership))).data

    assert (document["status"], document["transmission"]["status"]) == ("queued", "needs_review")
    assert {"resolve", "edit", "cancel", "retry_now"} & set(document["actions"]) == {"resolve"}


def test_document_with_unknown_outcome_cannot_be_voided(api_client, membership):
    assert api_client.post(get_url(create_document_to_review(membership), "cancel"), {}).status_code == 409


def test_admin_enters_the_mark(api_client, membership):
    document = api_client.post(get_url(create_document_to_review(membership), "resolve"), {"mark": FIRST_MARK}).data

    assert (document["status"], document["mark"], len(document["uid"])) == ("transmitted", FIRST_MARK, 40)


def test_admin_confirms_that_there_is_no_mark(api_client, membership):
    document = api_client.post(get_url(create_document_to_review(membership), "resolve"), {"mark": None}).data

    assert (document["status"], document["error_code"]) == ("failed", "238")


def test_admin_cannot_enter_the_mark_of_another_document(api_client, membership):
    mark = create_transmitted_document(membership).mark

    response = api_client.post(get_url(create_document_to_review(membership), "resolve"), {"mark": mark})

    assert get_errors(response) == [("mark_taken", "mark")]


def test_known_outcome_cannot_be_resolved(api_client, invoice):
    assert api_client.post(get_url(invoice, "resolve"), {"mark": FIRST_MARK}).status_code == 409


def test_unexpected_error_does_not_block_later_documents(membership, invoice):
    later_invoice = create_issued_document(membership)

    run_transmissions(later_invoice, ValueError("defect"))

    assert (later_invoice.status, invoice.transmissions.get().error_code) == ("transmitted", "unavailable")
