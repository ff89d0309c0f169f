from tefteri.core.errors import DomainError
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.building.credits import prorate_credit
from tefteri.documents.building.goods import apply_goods_movements, find_conversion_errors
from tefteri.documents.building.header import apply_header, build_shipment
from tefteri.documents.building.lines import build_lines
from tefteri.documents.building.sources import adapt_credit_line, find_sources, load_original_lines
from tefteri.documents.building.taxes import apply_totals, build_taxes
from tefteri.documents.content import DocumentContent, LineContent
from tefteri.documents.conversions import is_prorated_credit
from tefteri.documents.models import Document, DocumentLine, LineLink
from tefteri.documents.remainders import get_goods_line


def build_aggregate(document: Document, content: DocumentContent) -> tuple[DocumentAggregate, list[DomainError]]:
    """Apply `content` to `document` in memory, with defaults and totals. Nothing is written.

    The returned errors are those of the links to earlier documents. A draft may have them; issuing raises them.
    """
    apply_header(document, content)
    original_lines = load_original_lines(document)
    sources = find_sources(document, content.lines, original_lines)
    original = document.related_document if is_prorated_credit(document) else None

    pairs = list(zip(content.lines, sources, strict=True))
    if original:
        pairs = [adapt_credit_line(line_content, source, original_lines) for line_content, source in pairs]
    lines = build_lines(document, [line_content for line_content, _ in pairs])
    for line, (line_content, source) in zip(lines, pairs, strict=True):
        if source:
            line.source_line = source
            line.link = _get_credit_link(line_content) if original else LineLink.CONVERSION

    errors: list[DomainError] = []
    if original:
        other_taxes, errors = prorate_credit(document, lines, original, original_lines)
    else:
        other_taxes = build_taxes(document, content.other_taxes, net_cents=sum(line.net_cents for line in lines))

    document.goods_returned = document.type_rules.is_credit and _are_goods_returned(content, lines)
    aggregate = DocumentAggregate(document, lines, other_taxes, build_shipment(document, content.shipment))
    document.has_shipment, document.has_other_taxes = aggregate.shipment is not None, bool(other_taxes)
    errors += apply_goods_movements(aggregate)
    if any(sources):
        errors += find_conversion_errors(document, lines)
    apply_totals(aggregate)
    return aggregate, _keep_first_error_per_field(errors)


def _keep_first_error_per_field(errors: list[DomainError]) -> list[DomainError]:
    first_errors: dict[str | None, DomainError] = {}
    for error in errors:
        first_errors.setdefault(error.field, error)
    return list(first_errors.values())


def _get_credit_link(content: LineContent) -> LineLink:
    return LineLink.REBATE if content.is_rebate else LineLink.CREDIT


def _are_goods_returned(content: DocumentContent, lines: list[DocumentLine]) -> bool:
    """Unless the user says otherwise, goods come back when a quantity of moved goods is credited."""
    if content.goods_returned is not None:
        return content.goods_returned
    return any(line.link == LineLink.CREDIT and line.source_line and get_goods_line(line.source_line) for line in lines)
