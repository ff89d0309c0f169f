"""Everything that the document screens show, gathered with only the queries that the status calls for."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import groupby

from django.db import models

from tefteri.documents.actions import (
    CancellationMethod,
    DocumentAction,
    DocumentFacts,
    get_available_actions,
    get_cancellation_method,
)
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.conversions import (
    FINAL_STATUSES,
    LINKABLE_STATUSES,
    get_conversion_types,
    get_supplementary_type,
)
from tefteri.documents.models import (
    Document,
    DocumentEvent,
    DocumentLine,
    DocumentStatus,
    LineLink,
    Transmission,
    TransmissionOperation,
)
from tefteri.documents.models.transmission import OPEN_TRANSMISSION_STATUSES
from tefteri.documents.remainders import (
    LineRemainder,
    TaxRemainder,
    get_goods_line,
    get_line_remainders,
    get_returnable_quantities,
    get_source_lines,
    get_tax_remainders,
    has_creditable_amount,
)
from tefteri.documents.selectors import NEWEST_FIRST, get_following_documents, is_cancellation_pending
from tefteri.ledger.selectors import Settlement, build_settlement, get_document_settlements
from tefteri.tax.countries import GREECE
from tefteri.tax.document_types import DOCUMENT_TYPES, is_country_allowed

MAX_LINKED_DOCUMENT_COUNT = 200
MAX_COMBINABLE_DOCUMENT_COUNT = 30


class DocumentRelation(models.TextChoices):
    # The document credits, supplements or converts the linked one.
    SOURCE = "source"
    # The linked document credits, supplements or converts this one.
    FOLLOWER = "follower"


@dataclass(frozen=True)
class LinkedDocument:
    relation: DocumentRelation
    document: Document


@dataclass(frozen=True, kw_only=True)
class DocumentDetail:
    aggregate: DocumentAggregate
    actions: list[DocumentAction]
    cancellation_method: CancellationMethod | None
    is_cancellation_pending: bool
    supplementary_type: str | None
    settlement: Settlement | None
    transmission: Transmission | None
    linked_documents: list[LinkedDocument]
    history: list[DocumentEvent]


@dataclass(frozen=True, kw_only=True)
class RemainingLine:
    line: DocumentLine
    remainder: LineRemainder
    returnable_quantity: Decimal


@dataclass(frozen=True, kw_only=True)
class RemainingDocument:
    document: Document
    lines: list[RemainingLine]


@dataclass(frozen=True, kw_only=True)
class DocumentRemainder(RemainingDocument):
    other_taxes: list[TaxRemainder]
    credit_type: str | None
    conversion_types: list[str]
    # The contact's other delivery notes that can go on the same invoice.
    combinable_documents: list[RemainingDocument]


def get_document_detail(aggregate: DocumentAggregate, *, role: str) -> DocumentDetail:
    document = aggregate.document
    is_draft = document.status == DocumentStatus.DRAFT
    is_final = document.status in FINAL_STATUSES
    settlement = None if is_draft else _get_settlement(aggregate)
    transmission = None if is_draft else _get_current_transmission(aggregate)
    own_lines = [line for line in aggregate.lines if line.link != LineLink.RETURN]
    remainders = get_line_remainders(own_lines) if is_final else {}

    facts = DocumentFacts(
        transmission_status=transmission.status if transmission else None,
        cancellation_method=get_cancellation_method(document, transmission),
        is_cancellation_pending=document.status == DocumentStatus.TRANSMITTED and is_cancellation_pending(document),
        is_creditable=document.type_rules.credit_type is not None and has_creditable_amount(remainders),
        is_convertible=bool(get_conversion_types(document))
        and any(remainder.convertible_quantity for remainder in remainders.values()),
        has_open_amount=settlement is not None and settlement.open_cents > 0,
    )
    actions = get_available_actions(document, facts, role=role)
    return DocumentDetail(
        aggregate=aggregate,
        actions=actions,
        cancellation_method=facts.cancellation_method if DocumentAction.CANCEL in actions else None,
        is_cancellation_pending=facts.is_cancellation_pending,
        supplementary_type=get_supplementary_type(document),
        settlement=settlement,
        transmission=transmission,
        linked_documents=_get_linked_documents(aggregate),
        history=[] if is_draft else _get_history(aggregate),
    )


def _get_settlement(aggregate: DocumentAggregate) -> Settlement | None:
    if aggregate.ledger_entry:
        return build_settlement(aggregate.ledger_entry)
    document = aggregate.document
    return get_document_settlements(company_id=document.company_id, document_ids=[document.id]).get(document.id)


def _get_current_transmission(aggregate: DocumentAggregate) -> Transmission | None:
    """Return the open operation that goes first: the submission, or else the oldest."""
    transmissions = aggregate.open_transmissions
    if transmissions is None:
        transmissions = list(aggregate.document.transmissions.filter(status__in=OPEN_TRANSMISSION_STATUSES))
    return min(
        transmissions, key=lambda row: (row.operation != TransmissionOperation.SUBMISSION, row.created_at), default=None
    )


def _get_history(aggregate: DocumentAggregate) -> list[DocumentEvent]:
    return aggregate.history or list(aggregate.document.events.select_related("user").order_by("created_at"))


def _get_linked_documents(aggregate: DocumentAggregate) -> list[LinkedDocument]:
    document = aggregate.document
    sources = {}
    if source_line_ids := [line.source_line_id for line in aggregate.lines if line.source_line_id]:
        source_ids = DocumentLine.objects.filter(id__in=source_line_ids).values("document_id")
        sources = Document.objects.filter(id__in=source_ids).order_by("issued_at").in_bulk()
    if document.related_document:
        sources[document.related_document.id] = document.related_document
    links = [LinkedDocument(DocumentRelation.SOURCE, source) for source in sources.values()]
    if document.status in LINKABLE_STATUSES:
        followers = get_following_documents(document).order_by("created_at")[:MAX_LINKED_DOCUMENT_COUNT]
        links += [LinkedDocument(DocumentRelation.FOLLOWER, follower) for follower in followers]
    return links


def get_document_remainder(document: Document) -> DocumentRemainder:
    """Return what can still be credited, converted or returned of `document`."""
    conversion_types = get_conversion_types(document)
    country = document.counterparty["country"] if document.counterparty else GREECE
    others = _get_combinable_documents(document) if conversion_types else []
    remaining_documents = {item.document.id: item for item in _get_remaining_documents([document, *others])}
    own_lines = remaining_documents.pop(document.id).lines if document.id in remaining_documents else []
    return DocumentRemainder(
        document=document,
        lines=own_lines,
        other_taxes=get_tax_remainders(document),
        credit_type=document.type_rules.credit_type if document.status in FINAL_STATUSES else None,
        conversion_types=[code for code in conversion_types if is_country_allowed(DOCUMENT_TYPES[code], country)],
        combinable_documents=[
            item
            for item in remaining_documents.values()
            if any(line.remainder.convertible_quantity for line in item.lines)
        ],
    )


def _get_combinable_documents(document: Document) -> list[Document]:
    if document.type_rules.has_values or document.contact_id is None:
        return []
    candidates = Document.objects.filter(
        contact_id=document.contact_id, document_type=document.document_type, status=DocumentStatus.TRANSMITTED
    )
    newest = candidates.exclude(id=document.id).select_related("shipment", "related_document").order_by(*NEWEST_FIRST)
    return [candidate for candidate in newest[:MAX_COMBINABLE_DOCUMENT_COUNT] if get_conversion_types(candidate)]


def _get_remaining_documents(documents: list[Document]) -> list[RemainingDocument]:
    all_lines = get_source_lines().filter(document__in=documents).exclude(link=LineLink.RETURN)
    lines = list(all_lines.order_by("document__issued_at", "document_id", "index"))
    remainders = get_line_remainders(lines)
    goods_lines = {line.id: goods_line for line in lines if (goods_line := get_goods_line(line))}
    returnable_quantities = get_returnable_quantities(list(goods_lines.values()))
    remaining_lines = [
        RemainingLine(
            line=line,
            remainder=remainders[line.id],
            returnable_quantity=returnable_quantities[goods_lines[line.id].id]
            if line.id in goods_lines
            else Decimal(0),
        )
        for line in lines
    ]
    return [
        RemainingDocument(document=document, lines=list(group))
        for document, group in groupby(remaining_lines, key=lambda item: item.line.document)
    ]
