from uuid import UUID

from django.db import transaction

from tefteri.accounts.models import User
from tefteri.companies.models import Company
from tefteri.documents.aggregate import load_aggregate, lock_document
from tefteri.documents.errors import DocumentStateError
from tefteri.documents.history import record_document_event
from tefteri.documents.models import DocumentEventKind, TransmissionStatus
from tefteri.documents.services.previous import check_mark_is_free
from tefteri.documents.transmission.outcomes import accept_submission, reject_submission
from tefteri.documents.transmission.payloads import build_provider_document
from tefteri.provider.interface import Acceptance
from tefteri.provider.uid import calculate_uid


@transaction.atomic
def resolve_unknown_outcome(*, company: Company, user: User, document_id: UUID, mark: str | None) -> None:
    """Record what an admin learned from the provider: the document's `mark`, or with None that it has none."""
    document = lock_document(company=company, document_id=document_id)
    transmission = document.transmissions.filter(status=TransmissionStatus.NEEDS_REVIEW).first()
    if transmission is None:
        raise DocumentStateError(document, "resolve")
    record_document_event(document, DocumentEventKind.OUTCOME_RESOLVED, user=user, message=mark or "")
    if mark is None:
        reject_submission(document, transmission)
        return
    check_mark_is_free(company=company, mark=mark)
    uid = calculate_uid(build_provider_document(load_aggregate(document)))
    accept_submission(document, transmission, Acceptance(mark=mark, uid=uid, qr_url=""))
