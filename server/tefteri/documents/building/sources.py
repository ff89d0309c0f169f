"""Finds the source line of each line: the one that it names, or the matching line of the related document."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from tefteri.companies.models import Company
from tefteri.core.errors import DomainError, NotFoundError
from tefteri.documents.content import DocumentContent, LineContent
from tefteri.documents.conversions import is_prorated_credit
from tefteri.documents.models import Document, DocumentLine
from tefteri.documents.remainders import get_source_lines
from tefteri.tax.rounding import round_half_away_from_zero


def lock_sources(*, company: Company, content: DocumentContent) -> None:
    """Lock, in ID order, every document whose remainder `content` consumes."""
    source_lines = DocumentLine.objects.filter(document__company=company)
    source_line_ids = [line.source_line_id for line in content.lines if line.source_line_id]
    id_pairs = [*source_lines.filter(id__in=source_line_ids).values_list("document_id", "goods_line__document_id")]
    if content.related_document_id:
        original_lines = source_lines.filter(document_id=content.related_document_id)
        id_pairs += original_lines.values_list("document_id", "goods_line__document_id")
    document_ids = {document_id for pair in id_pairs for document_id in pair if document_id}
    list(Document.objects.filter(id__in=document_ids).order_by("id").select_for_update(no_key=True).values("id"))


def load_original_lines(document: Document) -> list[DocumentLine]:
    """Return the related document's lines if the lines of `document` refer to them: on a credit or a note."""
    if document.related_document_id and (is_prorated_credit(document) or not document.type_rules.has_values):
        return list(get_source_lines().filter(document_id=document.related_document_id))
    return []


def find_sources(
    document: Document, contents: Sequence[LineContent], original_lines: Sequence[DocumentLine]
) -> list[DocumentLine | None]:
    known_lines = {line.id: line for line in original_lines}
    other_ids = {line.source_line_id for line in contents if line.source_line_id} - known_lines.keys()
    if other_ids:
        known_lines |= get_source_lines().filter(document__company=document.company).in_bulk(other_ids)

    lines_by_key: dict[UUID | str, list[DocumentLine]] = defaultdict(list)
    for line in original_lines:
        lines_by_key[line.product_id or line.description].append(line)
    matched_ids: set[UUID] = set()

    sources: list[DocumentLine | None] = []
    for index, content in enumerate(contents):
        if content.source_line_id is None:
            source = _select_match(
                content, lines_by_key.get(content.product_id or content.description, []), matched_ids
            )
        elif (source := known_lines.get(content.source_line_id)) is None:
            raise NotFoundError(
                message=f"Line {content.source_line_id} was not found.", field=f"lines.{index}.source_line_id"
            )
        if source:
            matched_ids.add(source.id)
        sources.append(source)
    return sources


def build_unmatched_line_error(line: DocumentLine) -> DomainError:
    field = f"lines.{line.index}.description"
    return DomainError(code="line_not_on_original", message="The original has no such line.", field=field)


def adapt_credit_line(
    content: LineContent, source: DocumentLine | None, original_lines: Sequence[DocumentLine]
) -> tuple[LineContent, DocumentLine | None]:
    """Return a credit's line with the product, VAT and classification of its source, and that source.

    A line that matches no original line is a rebate on the largest one of its VAT category.
    """
    is_rebate = content.is_rebate or source is None or not _has_same_price(content, source)
    if source is None:
        candidates = [line for line in original_lines if content.vat_category in (None, line.vat_category)]
        source = max(candidates, key=lambda line: line.net_cents, default=None)
    if source is None:
        return content, None
    adapted_content = replace(
        content,
        product_id=source.product_id,
        description=content.description or source.description,
        unit=source.unit,
        unit_name=source.unit_name,
        unit_price_cents=(content.unit_price_cents or 0) if is_rebate else source.unit_price_cents,
        vat_category=source.vat_category,
        exemption_code=source.exemption_code,
        classification_category=source.classification_category,
        e3_code=source.e3_code,
        is_rebate=is_rebate,
    )
    return adapted_content, source


def _select_match(
    content: LineContent, candidates: Sequence[DocumentLine], matched_ids: set[UUID]
) -> DocumentLine | None:
    """Prefer a line with the same price, then one that no earlier line matched."""
    return min(
        candidates,
        key=lambda line: (content.unit_price_cents not in (None, line.unit_price_cents), line.id in matched_ids),
        default=None,
    )


def _has_same_price(content: LineContent, source: DocumentLine) -> bool:
    if content.unit_price_cents not in (None, source.unit_price_cents):
        return False
    if content.source_line_id or not content.discount_cents:
        return True
    # A line that was typed with a discount credits a quantity only if that is its share of the original discount.
    return content.discount_cents == calculate_discount_share(source, content.quantity)


def calculate_discount_share(line: DocumentLine, quantity: Decimal) -> int:
    return round_half_away_from_zero(line.discount_cents * Fraction(quantity) / Fraction(line.quantity))
