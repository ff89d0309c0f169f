from datetime import date
from uuid import UUID

from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.companies.models import Company
from tefteri.companies.records import create_idempotently
from tefteri.core.errors import DomainError, raise_errors
from tefteri.core.locks import acquire_advisory_lock
from tefteri.documents.aggregate import insert_aggregate
from tefteri.documents.building.builder import build_aggregate
from tefteri.documents.content import DocumentContent
from tefteri.documents.history import record_document_event
from tefteri.documents.models import Document, DocumentEventKind, DocumentOrigin, DocumentStatus
from tefteri.documents.validation import validate_document
from tefteri.documents.validation.header import find_date_errors


def register_previous_document(
    *,
    company: Company,
    user: User,
    content: DocumentContent,
    series_code: str,
    number: int,
    issue_date: date,
    mark: str,
    document_id: UUID | None = None,
) -> Document:
    """Register what a previous program issued, so that it can be credited. It posts nothing."""

    def create(new_id: UUID) -> Document:
        document = Document(id=new_id, company=company, created_by=user, origin=DocumentOrigin.PREVIOUS_PROGRAM)
        aggregate, link_errors = build_aggregate(document, content)
        document.issue_date = issue_date
        raise_errors(list(find_date_errors(document)))
        validate_document(aggregate, link_errors=link_errors)
        check_mark_is_free(company=company, mark=mark)
        insert_aggregate(aggregate)

        document.series_code, document.number, document.mark = series_code, number, mark
        document.status, document.issued_at, document.provider = DocumentStatus.TRANSMITTED, timezone.now(), None
        document.save()
        record_document_event(document, DocumentEventKind.REGISTERED, user=user)
        return document

    return create_idempotently(Document, company=company, record_id=document_id, create=create)


def check_mark_is_free(*, company: Company, mark: str) -> None:
    """Refuse a typed MARK that another document of the company has."""
    acquire_advisory_lock(f"mark:{company.id}:{mark}")
    if owner := Document.objects.filter(company=company, mark=mark).first():
        message = f"mark {mark} belongs to document {owner.label}."
        raise DomainError(code="mark_taken", message=message, field="mark", params={"label": owner.label})
