from django.utils import timezone

from tefteri.documents.services.cancellation import cancel_document
from tefteri.documents.services.corrections import retry_document
from tefteri.provider.errors import ProviderUnavailableError
from tests.documents.factories import create_issued_document, create_transmitted_document, run_transmissions
from tests.reports.factories import build_rejection, create_failed_document


def list_transmissions(api_client):
    return api_client.get("/api/v1/transmissions").json()["results"]


def test_list_shows_rejections_before_queued_documents(api_client, membership):
    create_transmitted_document(membership)
    run_transmissions(create_issued_document(membership), ProviderUnavailableError("timeout", may_have_arrived=False))
    create_failed_document(membership)

    assert [(row["status"], row["error_code"]) for row in list_transmissions(api_client)] == [
        ("failed", "202"),
        ("pending", "unavailable"),
    ]


def test_document_rejected_twice_is_listed_once(api_client, membership):
    document = create_failed_document(membership)
    retry_document(company=membership.company, user=membership.user, document_id=document.id)
    run_transmissions(document, build_rejection())

    assert [row["status"] for row in list_transmissions(api_client)] == ["failed"]


def test_voided_document_is_not_listed(api_client, membership):
    document = create_failed_document(membership)
    cancel_document(company=membership.company, user=membership.user, document_id=document.id)

    assert list_transmissions(api_client) == []


def test_retry_makes_queued_documents_due_now(api_client, membership):
    document = create_issued_document(membership)
    run_transmissions(document, ProviderUnavailableError("timeout", may_have_arrived=False))

    api_client.post("/api/v1/transmissions/retry")

    assert document.transmissions.get().next_attempt_at <= timezone.now()
