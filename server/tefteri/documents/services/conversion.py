from collections.abc import Mapping
from dataclasses import replace
from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from tefteri.accounts.models import User
from tefteri.companies.models import Company
from tefteri.core.errors import DomainError, NotFoundError
from tefteri.documents.aggregate import DocumentAggregate, extract_content, get_document, load_aggregate
from tefteri.documents.building.sources import calculate_discount_share
from tefteri.documents.content import DocumentContent, LineContent, ShipmentContent, TaxContent
from tefteri.documents.conversions import get_conversion_types
from tefteri.documents.errors import DocumentStateError
from tefteri.documents.models import Document, DocumentLine, LineLink
from tefteri.documents.remainders import get_line_remainders
from tefteri.documents.services.drafts import create_draft
from tefteri.inventory.selectors import get_active_warehouse_id
from tefteri.tax.codes import OTHER_RECEIVING_PURPOSE, RETURN_PURPOSE
from tefteri.tax.document_types import DOCUMENT_TYPES, DocumentType, Side
from tefteri.tax.rounding import round_half_away_from_zero
from tefteri.tax.totals import add_vat

RETURN_PURPOSE_TITLE = "Επιστροφή"


def convert_document(
    *,
    company: Company,
    user: User,
    source_id: UUID,
    document_type: str,
    quantities: Mapping[UUID, Decimal] | None = None,
    document_id: UUID | None = None,
) -> DocumentAggregate:
    """Create a draft of `document_type` from `quantities` by line ID, or from all that the source has left.

    The lines may also be of other documents of the same contact. Issuing the draft checks the remainders.
    """
    source = get_document(company=company, document_id=source_id)
    if document_type not in get_conversion_types(source):
        raise DocumentStateError(source, f"convert to type {document_type}")
    source_aggregate = load_aggregate(source)
    quantities = _get_remaining_quantities(source_aggregate) if quantities is None else quantities
    lines = DocumentLine.objects.filter(document__company=company).select_related("document", "source_line__document")
    source_lines = lines.in_bulk(quantities.keys())
    if missing_ids := quantities.keys() - source_lines.keys():
        raise NotFoundError(message=f"Line {min(missing_ids)} was not found.", field="lines")

    rules = DOCUMENT_TYPES[document_type]
    content = DocumentContent(
        document_type=document_type,
        contact_id=source.contact_id,
        related_document_id=source.id if rules.requires_original else None,
        warehouse_id=get_active_warehouse_id(source.warehouse),
        notes=source.notes,
        lines=[_build_line(source_lines[line_id], quantity, rules) for line_id, quantity in quantities.items()],
        other_taxes=_build_taxes(source_aggregate, quantities),
        shipment=_build_return_shipment(source, rules),
    )
    return create_draft(company=company, user=user, content=content, document_id=document_id)


def _get_remaining_quantities(source: DocumentAggregate) -> dict[UUID, Decimal]:
    remainders = get_line_remainders([line for line in source.lines if line.link != LineLink.RETURN])
    quantities = {key: item.convertible_quantity for key, item in remainders.items() if item.convertible_quantity}
    if not quantities:
        raise DomainError(code="nothing_to_convert", message=f"Document {source.document.label} is fully converted.")
    return quantities


def _build_line(source: DocumentLine, quantity: Decimal, rules: DocumentType) -> LineContent:
    content = LineContent(
        source_line_id=source.id,
        product_id=source.product_id,
        description=source.description,
        quantity=quantity,
        unit=source.unit,
        unit_name=source.unit_name,
    )
    # A delivery note has no prices, so its invoice takes those of the order behind it.
    priced_line = source if DOCUMENT_TYPES[source.document.document_type].has_values else source.source_line
    if priced_line is None or not (rules.has_values and DOCUMENT_TYPES[priced_line.document.document_type].has_values):
        return content

    unit_price_cents, discount_cents = priced_line.unit_price_cents, calculate_discount_share(priced_line, quantity)
    if rules.prices_include_vat:
        unit_price_cents = add_vat(unit_price_cents, priced_line.vat_category)
        discount_cents = add_vat(discount_cents, priced_line.vat_category)
    keeps_vat = rules.default_exemption_code is None
    return replace(
        content,
        unit_price_cents=unit_price_cents,
        discount_cents=discount_cents,
        discount_percent=priced_line.discount_percent,
        vat_category=priced_line.vat_category if keeps_vat else None,
        exemption_code=priced_line.exemption_code if keeps_vat else None,
    )


def _build_taxes(source: DocumentAggregate, quantities: Mapping[UUID, Decimal]) -> list[TaxContent]:
    """A typed amount or base belongs to the whole source, so each conversion takes the share of the net it converts."""
    converted_net_cents = sum(
        line.net_cents * Fraction(quantities.get(line.id, 0)) / Fraction(line.quantity) for line in source.lines
    )
    share = Fraction(converted_net_cents) / source.document.net_cents if source.document.net_cents else Fraction(1)

    def get_share(cents: int | None) -> int | None:
        return None if cents is None else round_half_away_from_zero(cents * share)

    return [
        replace(tax, base_cents=get_share(tax.base_cents), amount_cents=get_share(tax.amount_cents))
        for tax in extract_content(source).other_taxes
    ]


def _build_return_shipment(source: Document, rules: DocumentType) -> ShipmentContent | None:
    """Propose the purpose of a note that takes goods back from a customer or sends them back to a supplier."""
    if rules.requires_receiving_purpose:
        return ShipmentContent(receiving_purpose=OTHER_RECEIVING_PURPOSE, purpose_title=RETURN_PURPOSE_TITLE)
    if rules.requires_shipment and source.type_rules.side == Side.EXPENSE:
        return ShipmentContent(movement_purpose=RETURN_PURPOSE)
    return None
