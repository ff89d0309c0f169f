import re
from datetime import date
from uuid import UUID

from django.db.models import Q, QuerySet

from tefteri.companies.models import Company, Membership, Role
from tefteri.contacts.models import Contact
from tefteri.core.search import filter_by_search_text, normalize_search_text
from tefteri.documents.models import (
    Document,
    DocumentLine,
    DocumentOrigin,
    DocumentStatus,
    Series,
    TransmissionOperation,
    TransmissionStatus,
)

UNSETTLED_STATUSES = (DocumentStatus.QUEUED, DocumentStatus.FAILED)
NEWEST_FIRST = ("-issue_date", "-listed_at", "-id")
# An optional series code and a number, as in "ΤΠ 144", "τπ-144" or "144".
_LABEL_PATTERN = re.compile(r"(?P<series_code>.*[^0-9])?(?P<number>[0-9]{1,9})")
MAX_SEARCH_CONTACT_COUNT = 100
MIN_TAX_ID_SEARCH_LENGTH = 7


def get_visible_documents(membership: Membership) -> QuerySet[Document]:
    """Return the company's documents. A cashier sees only those of the registers."""
    documents = Document.objects.filter(company=membership.company)
    return documents.filter(origin=DocumentOrigin.POS) if membership.role == Role.CASHIER else documents


def search_documents(documents: QuerySet[Document], *, company: Company, text: str) -> QuerySet[Document]:
    """Keep the documents whose number, series and number, supplier's number, MARK or contact matches `text`."""
    text = text.strip()
    if not text:
        return documents
    contacts = filter_by_search_text(Contact.objects.filter(company=company), text)
    if not any(character.isdigit() for character in text):
        return documents.filter(contact_id__in=contacts.values("id"))

    # Alternatives on plain values let PostgreSQL combine their indexes, which it cannot do with a subquery.
    condition = Q(mark=text) | Q(external_number=text)
    # A short number is part of too many tax IDs and phone numbers to mean a contact.
    if not text.isdigit() or len(text) >= MIN_TAX_ID_SEARCH_LENGTH:
        condition |= Q(contact_id__in=list(contacts.values_list("id", flat=True)[:MAX_SEARCH_CONTACT_COUNT]))
    if match := _LABEL_PATTERN.fullmatch(text):
        label_condition = Q(number=int(match["number"]))
        if series_text := normalize_search_text(match["series_code"] or "").strip():
            codes = Series.objects.filter(company=company).values_list("code", flat=True)
            matching_codes = [code for code in codes if normalize_search_text(code) == series_text]
            label_condition &= Q(series_code__in=[*matching_codes, match["series_code"].strip()])
        condition |= label_condition
    return documents.filter(condition)


def get_following_documents(document: Document) -> QuerySet[Document]:
    """Return the documents, drafts included, that credit, supplement, convert or return `document`."""
    converting_ids = DocumentLine.objects.filter(source_line__document=document).order_by().values("document_id")
    dependent_ids = Document.objects.filter(related_document=document).values("id")
    return Document.objects.filter(id__in=converting_ids.union(dependent_ids))


def is_cancellation_pending(document: Document) -> bool:
    if document.type_rules.credit_type:
        return document.dependent_documents.filter(cancels_original=True, status__in=UNSETTLED_STATUSES).exists()
    cancellations = document.transmissions.filter(operation=TransmissionOperation.CANCELLATION)
    return cancellations.filter(status=TransmissionStatus.PENDING).exists()


def is_cancellation_pair(first_id: UUID | None, second_id: UUID | None) -> bool:
    """Tell whether one of the two documents is the credit that cancels the other."""
    document_ids = [document_id for document_id in (first_id, second_id) if document_id]
    return Document.objects.filter(
        id__in=document_ids, related_document__in=document_ids, cancels_original=True
    ).exists()


def has_unsettled_documents(*, company: Company, through_date: date) -> bool:
    """Tell whether a document dated up to `through_date` is queued or failed, which forbids locking that period."""
    return Document.objects.filter(
        company=company, status__in=UNSETTLED_STATUSES, issue_date__lte=through_date
    ).exists()
