from collections.abc import Iterator

from tefteri.core.errors import DomainError
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.models import DocumentLine, DocumentTax, LineLink
from tefteri.tax.classifications import is_classification_allowed, is_expense_category
from tefteri.tax.document_types import DocumentType
from tefteri.tax.other_taxes import OTHER_TAX_CODES, TaxKind
from tefteri.tax.vat import EXEMPT_VAT_CATEGORY, OUTSIDE_VAT_CATEGORY


def find_line_errors(aggregate: DocumentAggregate) -> Iterator[DomainError]:
    rules, lines = aggregate.document.type_rules, aggregate.lines
    if not lines:
        yield DomainError(code="lines_required", message="lines is empty.", field="lines")
    elif rules.has_settlement_lines and len({is_expense_category(line.classification_category) for line in lines}) < 2:
        message = f"Type {rules.code} needs a settlement line and a commission line."
        yield DomainError(code="settlement_lines_required", message=message, field="lines")
    for line in lines:
        yield from _find_errors_of_line(line, rules)


def _find_errors_of_line(line: DocumentLine, rules: DocumentType) -> Iterator[DomainError]:
    path = f"lines.{line.index}"
    if not line.description:
        yield DomainError(code="required", message="description is required.", field=f"{path}.description")
    if line.net_cents < 0:
        message = f"discount_cents {line.discount_cents} exceeds the line's value."
        yield DomainError(code="discount_exceeds_value", message=message, field=f"{path}.discount_cents")
    if line.link in (LineLink.CREDIT, LineLink.REBATE):
        # VAT and classification are the original's.
        return

    if line.vat_category in (EXEMPT_VAT_CATEGORY, OUTSIDE_VAT_CATEGORY) and line.exemption_code is None:
        message = f"vat_category {line.vat_category} requires exemption_code."
        yield DomainError(code="exemption_code_required", message=message, field=f"{path}.exemption_code")
    if line.vat_category == OUTSIDE_VAT_CATEGORY and rules.is_transmitted and not rules.is_outside_vat:
        message = f"Type {rules.code} does not accept vat_category {OUTSIDE_VAT_CATEGORY}."
        yield DomainError(code="vat_category_invalid", message=message, field=f"{path}.vat_category")
    category = line.classification_category
    if rules.classification_table and not is_classification_allowed(rules, category=category, e3_code=line.e3_code):
        message = f"Type {rules.code} does not accept category '{category}' with e3_code '{line.e3_code}'."
        yield DomainError(code="classification_invalid", message=message, field=f"{path}.e3_code")


def find_tax_errors(aggregate: DocumentAggregate) -> Iterator[DomainError]:
    rules = aggregate.document.type_rules
    if rules.is_tax_only and {tax.kind for tax in aggregate.other_taxes} != {TaxKind.OTHER}:
        message = f"Type {rules.code} consists of taxes of kind 'other'."
        yield DomainError(code="other_tax_required", message=message, field="other_taxes")
    for tax in aggregate.other_taxes:
        if tax.source_tax_id is None and (error := _find_error_of_tax(tax, aggregate)):
            yield error


def _find_error_of_tax(tax: DocumentTax, aggregate: DocumentAggregate) -> DomainError | None:
    path = f"other_taxes.{tax.index}"
    document = aggregate.document
    if tax.kind != TaxKind.DEDUCTION and tax.code not in OTHER_TAX_CODES[TaxKind(tax.kind)]:
        message = f"code {tax.code} is not a category of kind '{tax.kind}'."
        return DomainError(code="tax_code_invalid", message=message, field=f"{path}.code")
    if tax.amount_cents <= 0:
        return DomainError(code="tax_amount_required", message="amount_cents is zero.", field=f"{path}.amount_cents")
    if tax.base_cents > document.net_cents:
        message = f"base_cents {tax.base_cents} exceeds net_cents {document.net_cents}."
        return DomainError(code="tax_base_exceeds_net", message=message, field=f"{path}.base_cents")
    if tax.amount_cents > tax.base_cents and not document.type_rules.is_tax_only:
        message = f"amount_cents {tax.amount_cents} exceeds base_cents {tax.base_cents}."
        return DomainError(code="tax_exceeds_base", message=message, field=f"{path}.amount_cents")
    return None


def find_total_errors(aggregate: DocumentAggregate) -> Iterator[DomainError]:
    document = aggregate.document
    rules = document.type_rules
    if rules.has_values and rules.is_transmitted and not rules.is_tax_only and document.net_cents == 0:
        yield DomainError(code="total_is_zero", message="net_cents is zero.", field="lines")
    if document.gross_cents < 0:
        message = f"Withholdings and deductions make gross_cents {document.gross_cents} negative."
        yield DomainError(code="total_is_negative", message=message, field="other_taxes")
    if rules.max_gross_cents is not None and document.gross_cents > rules.max_gross_cents:
        yield DomainError(
            code="total_exceeds_type_limit",
            message=f"gross_cents {document.gross_cents} exceeds the {rules.max_gross_cents} of type {rules.code}.",
            field="lines",
            params={"max_cents": rules.max_gross_cents},
        )
