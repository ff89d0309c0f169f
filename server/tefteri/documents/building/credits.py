"""The amounts of a linked credit. Each line and tax takes its share of what the original has left."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from tefteri.core.errors import DomainError
from tefteri.documents.building.sources import build_unmatched_line_error
from tefteri.documents.models import Document, DocumentLine, DocumentTax, LineLink
from tefteri.documents.remainders import LineRemainder, TaxRemainder, get_line_remainders, get_tax_remainders
from tefteri.tax.classifications import get_default_classification, is_classification_allowed
from tefteri.tax.credits import prorate_amount, prorate_line_amounts
from tefteri.tax.totals import LineAmounts, calculate_line_value


def prorate_credit(
    credit: Document, lines: Sequence[DocumentLine], original: Document, original_lines: Sequence[DocumentLine]
) -> tuple[list[DocumentTax], list[DomainError]]:
    """Set the amounts of `lines`. Return the credit's other taxes, and an error for each line past its remainder."""
    remainders = get_line_remainders(original_lines, excluded_document_id=credit.id)
    net_before_cents = _sum_creditable_net(remainders)
    errors = []
    for line in lines:
        _adapt_classification(credit, line)
        remainder = remainders.get(line.source_line_id) if line.source_line_id else None
        if remainder is None:
            errors.append(build_unmatched_line_error(line))
        elif error := _prorate_line(line, remainder, prices_include_vat=credit.prices_include_vat):
            errors.append(error)

    credited_net_cents = net_before_cents - _sum_creditable_net(remainders)
    tax_remainders = get_tax_remainders(original, excluded_document_id=credit.id)
    return _prorate_taxes(credit, tax_remainders, credited_net_cents, net_before_cents), errors


def _sum_creditable_net(remainders: Mapping[UUID, LineRemainder]) -> int:
    return sum(remainder.creditable_amounts.net_cents for remainder in remainders.values())


def _adapt_classification(credit: Document, line: DocumentLine) -> None:
    """Replace a classification that the original had but the credit's own table does not allow."""
    rules = credit.type_rules
    category = line.classification_category
    if rules.inherits_from_original or is_classification_allowed(rules, category=category, e3_code=line.e3_code):
        return
    if default := get_default_classification(rules, preferred_category=category):
        line.classification_category, line.e3_code = default.category, default.e3_code


def _prorate_line(line: DocumentLine, remainder: LineRemainder, *, prices_include_vat: bool) -> DomainError | None:
    remaining = remainder.creditable_amounts
    is_rebate = line.link == LineLink.REBATE
    if is_rebate:
        share = Decimal(_get_value(LineAmounts(line.net_cents, line.vat_cents), prices_include_vat))
        whole = Decimal(_get_value(remaining, prices_include_vat))
    else:
        share, whole = line.quantity, remainder.creditable_quantity
    if not 0 <= share <= whole:
        return _build_rebate_error(line, int(whole)) if is_rebate else _build_quantity_error(line, whole)

    amounts = prorate_line_amounts(
        remaining=remaining, quantity=share, remaining_quantity=whole, prices_include_vat=prices_include_vat
    )
    line.net_cents, line.vat_cents = amounts.net_cents, amounts.vat_cents
    remainder.creditable_amounts = LineAmounts(
        remaining.net_cents - amounts.net_cents, remaining.vat_cents - amounts.vat_cents
    )
    if not is_rebate:
        remainder.creditable_quantity -= line.quantity
        value_cents = calculate_line_value(quantity=line.quantity, unit_price_cents=line.unit_price_cents)
        line.discount_cents = max(value_cents - _get_value(amounts, prices_include_vat), 0)
        line.discount_percent = None
    return None


def _get_value(amounts: LineAmounts, prices_include_vat: bool) -> int:
    return amounts.gross_cents if prices_include_vat else amounts.net_cents


def _build_quantity_error(line: DocumentLine, remaining_quantity: Decimal) -> DomainError:
    return DomainError(
        code="credit_quantity_exceeded",
        message=f"quantity {line.quantity} exceeds the {remaining_quantity} that the original line has left.",
        field=f"lines.{line.index}.quantity",
        params={"remaining_quantity": str(remaining_quantity)},
    )


def _build_rebate_error(line: DocumentLine, remaining_cents: int) -> DomainError:
    return DomainError(
        code="credit_amount_exceeded",
        message=f"The line's value is not within the {remaining_cents} cents that the original line has left.",
        field=f"lines.{line.index}.unit_price_cents",
        params={"remaining_cents": remaining_cents},
    )


def _prorate_taxes(
    credit: Document, remainders: Sequence[TaxRemainder], credited_net_cents: int, remaining_net_cents: int
) -> list[DocumentTax]:
    def get_share(remaining_cents: int) -> int:
        return prorate_amount(
            remaining_cents=remaining_cents, quantity=credited_net_cents, remaining_quantity=remaining_net_cents
        )

    return [
        DocumentTax(
            document=credit,
            index=remainder.tax.index,
            kind=remainder.tax.kind,
            code=remainder.tax.code,
            base_cents=get_share(remainder.base_cents),
            has_custom_base=remainder.tax.has_custom_base,
            amount_cents=get_share(remainder.amount_cents),
            source_tax=remainder.tax,
        )
        for remainder in remainders
        if get_share(remainder.amount_cents)
    ]
