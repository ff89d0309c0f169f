"""Builds the lines, the other taxes and the summary of `InvoicesDoc`."""

import math
from collections import Counter

from tefteri.provider.payloads import Line, OtherTax, ProviderDocument
from tefteri.provider.xml_writer import Elements, format_cents
from tefteri.tax.classifications import is_expense_category
from tefteri.tax.codes import MEASUREMENT_UNITS, OTHER_UNIT
from tefteri.tax.document_types import DocumentType
from tefteri.tax.other_taxes import TaxKind
from tefteri.tax.totals import LineAmounts, Totals, calculate_totals
from tefteri.tax.vat import EXEMPT_VAT_CATEGORY, OUTSIDE_VAT_CATEGORY

_TAX_TYPES = {
    TaxKind.WITHHOLDING: 1,
    TaxKind.FEE: 2,
    TaxKind.OTHER: 3,
    TaxKind.STAMP: 4,
    TaxKind.DIGITAL_FEE: 4,
    TaxKind.DEDUCTION: 5,
}
_SETTLEMENT_DETAIL_TYPE = 1
_COMMISSION_DETAIL_TYPE = 2

# Net cents by (category, E3 code).
_ClassifiedAmounts = Counter[tuple[str, str]]


def calculate_document_totals(document: ProviderDocument) -> Totals:
    return calculate_totals(
        (LineAmounts(line.net_cents, line.vat_cents) for line in document.lines),
        ((tax.kind, tax.amount_cents) for tax in document.other_taxes),
    )


def build_amount_elements(document: ProviderDocument, document_type: DocumentType, *, moves_goods: bool) -> Elements:
    if document_type.is_tax_only:
        # `taxesTotals` may not exceed the net, which is zero here, so each tax becomes a line.
        classified_amounts = Counter({(document_type.default_category or "", ""): 0})
        rows = [_build_tax_row(tax, classified_amounts) for tax in document.other_taxes]
        taxes = []
    else:
        classified_amounts = _sum_classified_amounts(document.lines, document_type)
        rows = [_build_row(line, document, document_type, moves_goods=moves_goods) for line in document.lines]
        taxes = [_build_tax(tax) for tax in document.other_taxes]
    return {
        "invoiceDetails": [{"lineNumber": number, **row} for number, row in enumerate(rows, start=1)],
        "taxesTotals": {"taxes": taxes} if taxes else None,
        "invoiceSummary": {
            **_build_totals(calculate_document_totals(document)),
            **_build_classifications(classified_amounts),
        },
    }


def _build_row(line: Line, document: ProviderDocument, document_type: DocumentType, *, moves_goods: bool) -> Elements:
    has_quantity = document_type.sends_quantity
    has_other_unit = has_quantity and line.unit == OTHER_UNIT
    return {
        "itemCode": moves_goods and line.product_code[:50],
        "itemDescr": (moves_goods or document_type.requires_table_number) and line.description[:300],
        "quantity": has_quantity and f"{line.quantity.normalize():f}",
        "measurementUnit": has_quantity and line.unit,
        "invoiceDetailType": document_type.has_settlement_lines and _get_detail_type(line, document),
        "netValue": format_cents(line.net_cents),
        "vatCategory": line.vat_category,
        "vatAmount": format_cents(line.vat_cents),
        "vatExemptionCategory": line.vat_category == EXEMPT_VAT_CATEGORY and line.exemption_code,
        **_build_classifications(_sum_classified_amounts((line,), document_type)),
        "otherMeasurementUnitQuantity": has_other_unit and math.ceil(line.quantity),
        "otherMeasurementUnitTitle": has_other_unit and (line.unit_name or MEASUREMENT_UNITS[OTHER_UNIT].label)[:150],
    }


def _get_detail_type(line: Line, document: ProviderDocument) -> int:
    """The settlement is the agent's expense, and the income of a principal who bills itself."""
    is_settlement = is_expense_category(line.category) != document.is_self_billed
    return _SETTLEMENT_DETAIL_TYPE if is_settlement else _COMMISSION_DETAIL_TYPE


def _build_tax_row(tax: OtherTax, classified_amounts: _ClassifiedAmounts) -> Elements:
    return {
        "netValue": format_cents(0),
        "vatCategory": OUTSIDE_VAT_CATEGORY,
        "vatAmount": format_cents(0),
        "otherTaxesPercentCategory": tax.code,
        "otherTaxesAmount": format_cents(tax.amount_cents),
        **_build_classifications(classified_amounts),
    }


def _build_tax(tax: OtherTax) -> Elements:
    return {
        "taxType": _TAX_TYPES[tax.kind],
        "taxCategory": tax.code,
        "underlyingValue": format_cents(tax.base_cents),
        "taxAmount": format_cents(tax.amount_cents),
    }


def _build_totals(totals: Totals) -> Elements:
    return {
        "totalNetValue": format_cents(totals.net_cents),
        "totalVatAmount": format_cents(totals.vat_cents),
        "totalWithheldAmount": format_cents(totals.withheld_cents),
        "totalFeesAmount": format_cents(totals.fees_cents),
        "totalStampDutyAmount": format_cents(totals.stamp_duty_cents),
        "totalOtherTaxesAmount": format_cents(totals.other_taxes_cents),
        "totalDeductionsAmount": format_cents(totals.deductions_cents),
        "totalGrossValue": format_cents(totals.gross_cents),
    }


def _sum_classified_amounts(lines: tuple[Line, ...], document_type: DocumentType) -> _ClassifiedAmounts:
    amounts: _ClassifiedAmounts = Counter()
    if document_type.classification_table is not None:
        for line in lines:
            if line.category:
                amounts[line.category, line.e3_code] += line.net_cents
    return amounts


def _build_classifications(amounts: _ClassifiedAmounts) -> Elements:
    def build_side(prefix: str, *, is_expense: bool) -> list[Elements]:
        return [
            {
                f"{prefix}:classificationType": e3_code,
                f"{prefix}:classificationCategory": category,
                f"{prefix}:amount": format_cents(net_cents),
            }
            for (category, e3_code), net_cents in amounts.items()
            if is_expense_category(category) == is_expense
        ]

    return {
        "incomeClassification": build_side("icls", is_expense=False),
        "expensesClassification": build_side("ecls", is_expense=True),
    }
