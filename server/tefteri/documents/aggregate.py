"""A document with its content rows, loaded and saved together in a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field, fields
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

from tefteri.companies.models import Company
from tefteri.core.errors import NotFoundError
from tefteri.documents.content import DocumentContent, LineContent, ShipmentContent, TaxContent
from tefteri.documents.models import (
    Document,
    DocumentEvent,
    DocumentLine,
    DocumentPayment,
    DocumentStatus,
    DocumentTax,
    LineLink,
    Shipment,
    Transmission,
)
from tefteri.ledger.models import LedgerEntry

ContentT = TypeVar("ContentT", DocumentContent, LineContent, TaxContent, ShipmentContent)


@dataclass
class DocumentAggregate:
    document: Document
    lines: list[DocumentLine]
    other_taxes: list[DocumentTax]
    shipment: Shipment | None
    payments: list[DocumentPayment] = field(default_factory=list)
    # Set by the issue that has just written them, so that its reply need not read them. None means not loaded.
    history: list[DocumentEvent] | None = None
    open_transmissions: list[Transmission] | None = None
    ledger_entry: LedgerEntry | None = None

    @property
    def has_links(self) -> bool:
        return self.document.related_document_id is not None or any(line.source_line_id for line in self.lines)


def get_document(*, company: Company, document_id: UUID, documents: QuerySet[Document] | None = None) -> Document:
    """Return the company's document out of `documents` (all by default), or raise `NotFoundError`."""
    documents = Document.objects.all() if documents is None else documents
    try:
        document = documents.get(company=company, id=document_id)
    except Document.DoesNotExist:
        raise NotFoundError(message=f"Document {document_id} was not found.") from None
    document.company = company
    return document


def lock_document(*, company: Company, document_id: UUID) -> Document:
    documents = Document.objects.select_for_update(no_key=True)
    return get_document(company=company, document_id=document_id, documents=documents)


def get_shipment(document: Document) -> Shipment | None:
    return document.shipment if document.has_shipment else None


def load_aggregate(document: Document) -> DocumentAggregate:
    has_payments = document.status != DocumentStatus.DRAFT
    return DocumentAggregate(
        document=document,
        lines=list(document.lines.all()),
        other_taxes=list(document.other_taxes.all()) if document.has_other_taxes else [],
        shipment=get_shipment(document),
        payments=list(document.payments.all()) if has_payments else [],
    )


def insert_aggregate(aggregate: DocumentAggregate) -> None:
    aggregate.document.save(force_insert=True)
    _insert_content(aggregate)


def replace_aggregate(aggregate: DocumentAggregate) -> None:
    """Overwrite the stored document and its lines, taxes and shipment. The document must be editable."""
    document = aggregate.document
    DocumentLine.objects.filter(document=document).delete()
    DocumentTax.objects.filter(document=document).delete()
    Shipment.objects.filter(document=document).delete()
    document.save(force_update=True)
    _insert_content(aggregate)


def _insert_content(aggregate: DocumentAggregate) -> None:
    DocumentLine.objects.bulk_create(aggregate.lines)
    DocumentTax.objects.bulk_create(aggregate.other_taxes)
    if aggregate.shipment:
        aggregate.shipment.save(force_insert=True)


def extract_content(aggregate: DocumentAggregate) -> DocumentContent:
    """Return the content that builds `aggregate` again."""
    return _copy_fields(
        DocumentContent,
        aggregate.document,
        lines=extract_line_contents(aggregate.lines),
        other_taxes=[
            _copy_fields(TaxContent, tax, base_cents=tax.base_cents if tax.has_custom_base else None)
            for tax in aggregate.other_taxes
        ],
        shipment=_copy_fields(ShipmentContent, aggregate.shipment) if aggregate.shipment else None,
    )


def extract_line_contents(lines: Sequence[DocumentLine]) -> list[LineContent]:
    return [_copy_fields(LineContent, line, is_rebate=line.link == LineLink.REBATE) for line in lines]


def _copy_fields(content_class: type[ContentT], record: Model, **overrides: Any) -> ContentT:
    names = [content_field.name for content_field in fields(content_class) if content_field.name not in overrides]
    return content_class(**{name: getattr(record, name) for name in names}, **overrides)
