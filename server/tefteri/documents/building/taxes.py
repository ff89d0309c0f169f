"""Other taxes and the document's totals."""

from collections.abc import Sequence

from tefteri.core.errors import DomainError
from tefteri.core.limits import MAX_AMOUNT_CENTS
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.content import TaxContent
from tefteri.documents.models import Document, DocumentTax
from tefteri.tax.other_taxes import TaxKind
from tefteri.tax.totals import LineAmounts, calculate_other_tax, calculate_totals


def build_taxes(document: Document, contents: Sequence[TaxContent], *, net_cents: int) -> list[DocumentTax]:
    if not document.type_rules.allows_other_taxes:
        return []
    taxes = []
    for index, content in enumerate(contents):
        base_cents = net_cents if content.base_cents is None else content.base_cents
        amount_cents = calculate_other_tax(
            kind=TaxKind(content.kind),
            code=content.code,
            base_cents=base_cents,
            unit_count=content.unit_count,
            entered_cents=content.amount_cents,
        )
        tax = DocumentTax(
            document=document,
            index=index,
            kind=content.kind,
            code=None if content.kind == TaxKind.DEDUCTION else content.code,
            base_cents=base_cents,
            has_custom_base=content.base_cents is not None,
            unit_count=content.unit_count,
            amount_cents=amount_cents or 0,
        )
        taxes.append(tax)
    return taxes


def apply_totals(aggregate: DocumentAggregate) -> None:
    """Set the document's totals. An amount past the limit is refused even on a draft, since it cannot be stored."""
    totals = calculate_totals(
        (LineAmounts(line.net_cents, line.vat_cents) for line in aggregate.lines),
        ((TaxKind(tax.kind), tax.amount_cents) for tax in aggregate.other_taxes),
    )
    for line in aggregate.lines:
        _check_amounts([line.net_cents + line.vat_cents, line.discount_cents], f"lines.{line.index}.quantity")
    for tax in aggregate.other_taxes:
        _check_amounts([tax.amount_cents], f"other_taxes.{tax.index}.amount_cents")
    _check_amounts([totals.net_cents + totals.vat_cents, totals.gross_cents], "lines")

    document = aggregate.document
    document.net_cents, document.vat_cents, document.gross_cents = (
        totals.net_cents,
        totals.vat_cents,
        totals.gross_cents,
    )


def _check_amounts(amounts_cents: Sequence[int], field: str) -> None:
    if any(abs(amount_cents) > MAX_AMOUNT_CENTS for amount_cents in amounts_cents):
        raise DomainError(
            code="document_amount_too_large",
            message=f"An amount of {field} exceeds the limit of {MAX_AMOUNT_CENTS} cents.",
            field=field,
            params={"max_cents": MAX_AMOUNT_CENTS},
        )
