"""What later documents have left of a line or a tax. The figures are final only under the source's lock."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Q, QuerySet, Sum

from tefteri.documents.aggregate import get_shipment
from tefteri.documents.conversions import LINKABLE_STATUSES
from tefteri.documents.models import Document, DocumentLine, DocumentStatus, DocumentTax, LineLink, TransitState
from tefteri.tax.totals import LineAmounts

_IS_NOT_REFUSED = Q(document__shipment__isnull=True) | ~Q(document__shipment__transit_state=TransitState.RETURNED)


@dataclass
class LineRemainder:
    convertible_quantity: Decimal
    creditable_quantity: Decimal
    creditable_amounts: LineAmounts


@dataclass
class TaxRemainder:
    tax: DocumentTax
    base_cents: int
    amount_cents: int


def get_source_lines() -> QuerySet[DocumentLine]:
    """Return the lines that others may refer to, with what `get_goods_line` and `get_returnable_quantities` read."""
    lines = DocumentLine.objects.filter(document__status__in=LINKABLE_STATUSES)
    return lines.select_related("document__shipment", "goods_line__document__shipment")


def get_goods_line(line: DocumentLine) -> DocumentLine | None:
    """Return the line that first moved the goods of `line`, which may be `line` itself."""
    return line.goods_line or (line if line.goods_quantity else None)


def is_shipment_returned(document: Document) -> bool:
    shipment = get_shipment(document)
    return shipment is not None and shipment.transit_state == TransitState.RETURNED


def get_line_remainders(
    lines: Sequence[DocumentLine], *, excluded_document_id: UUID | None = None
) -> dict[UUID, LineRemainder]:
    """Return each line's remainder by ID. Queued and failed documents count, and drafts do not."""
    is_credit = Q(link__in=[LineLink.CREDIT, LineLink.REBATE])
    # A cancelled invoice or a refused shipment frees the quantity that it had converted.
    is_converted = (
        Q(link__in=[LineLink.CONVERSION, LineLink.RETURN])
        & ~Q(document__status=DocumentStatus.CANCELLED)
        & _IS_NOT_REFUSED
    )
    rows = (
        DocumentLine.objects.filter(_is_in_force(excluded_document_id), source_line__in=lines)
        .values_list("source_line_id")
        .annotate(
            converted_quantity=Sum("quantity", filter=is_converted, default=0),
            credited_quantity=Sum("quantity", filter=Q(link=LineLink.CREDIT), default=0),
            credited_net_cents=Sum("net_cents", filter=is_credit, default=0),
            credited_vat_cents=Sum("vat_cents", filter=is_credit, default=0),
        )
    )
    usage = {source_line_id: amounts for source_line_id, *amounts in rows}
    remainders = {}
    for line in lines:
        converted_quantity, credited_quantity, net_cents, vat_cents = usage.get(line.id, (0, 0, 0, 0))
        remainders[line.id] = LineRemainder(
            convertible_quantity=max(line.quantity - converted_quantity, Decimal(0)),
            creditable_quantity=line.quantity - credited_quantity,
            creditable_amounts=LineAmounts(line.net_cents - net_cents, line.vat_cents - vat_cents),
        )
    return remainders


def has_creditable_amount(remainders: Mapping[UUID, LineRemainder]) -> bool:
    return any(remainder.creditable_amounts.gross_cents for remainder in remainders.values())


def get_returned_quantities(
    goods_lines: Sequence[DocumentLine], *, excluded_document_id: UUID | None = None
) -> dict[UUID, Decimal]:
    """Return, by ID, the signed quantity that later documents moved back. Lines with no later line are absent."""
    # Goods that were sent back to a supplier and refused are in the warehouse again.
    has_moved = Q(goods_quantity__gte=0) | _IS_NOT_REFUSED
    returns = DocumentLine.objects.filter(_is_in_force(excluded_document_id), has_moved, goods_line__in=goods_lines)
    return dict(returns.values_list("goods_line_id").annotate(Sum("goods_quantity")))


def get_returnable_quantities(
    goods_lines: Sequence[DocumentLine], *, excluded_document_id: UUID | None = None
) -> dict[UUID, Decimal]:
    """Return, by ID, how much of what each of `goods_lines` moved has not come back."""
    returned_quantities = get_returned_quantities(goods_lines, excluded_document_id=excluded_document_id)
    quantities = {line.id: abs(line.goods_quantity + returned_quantities.get(line.id, 0)) for line in goods_lines}
    if refused_lines := [line for line in goods_lines if is_shipment_returned(line.document)]:
        # A refusal returned all but what other documents had. The excluded one keeps that part when it is reposted.
        all_returned_quantities = get_returned_quantities(refused_lines)
        for line in refused_lines:
            own_quantity = all_returned_quantities.get(line.id, Decimal(0)) - returned_quantities.get(line.id, 0)
            quantities[line.id] = abs(own_quantity)
    return quantities


def get_tax_remainders(document: Document, *, excluded_document_id: UUID | None = None) -> list[TaxRemainder]:
    taxes = list(document.other_taxes.all())
    shares = DocumentTax.objects.filter(_is_in_force(excluded_document_id), source_tax__in=taxes)
    rows = shares.values_list("source_tax_id").annotate(Sum("base_cents"), Sum("amount_cents"))
    credited = {tax_id: amounts for tax_id, *amounts in rows}
    remainders = []
    for tax in taxes:
        base_cents, amount_cents = credited.get(tax.id, (0, 0))
        remainders.append(TaxRemainder(tax, tax.base_cents - base_cents, tax.amount_cents - amount_cents))
    return remainders


def _is_in_force(excluded_document_id: UUID | None) -> Q:
    condition = Q(document__number__isnull=False, document__is_void=False)
    return condition & ~Q(document_id=excluded_document_id) if excluded_document_id else condition
