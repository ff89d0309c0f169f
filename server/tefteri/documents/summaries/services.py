from collections.abc import Mapping, Sequence
from uuid import UUID

from django.db.models import QuerySet

from tefteri.catalog.models import Product
from tefteri.companies.lock_date import is_period_locked
from tefteri.documents.models import Document, DocumentLine, DocumentOrigin, DocumentSide, LineLink
from tefteri.documents.summaries.models import ReportLine
from tefteri.documents.summaries.vat_treatments import (
    REVERSE_CHARGE_TREATMENTS,
    get_self_assessed_category,
    get_vat_treatment,
)
from tefteri.tax.classifications import get_line_side
from tefteri.tax.countries import GREECE
from tefteri.tax.vat import EXEMPT_VAT_CATEGORY

# Self-assessed VAT categories by document ID and product ID.
AssessedCategories = Mapping[tuple[UUID, UUID | None], int]


def get_assessed_categories(report_lines: QuerySet[ReportLine]) -> AssessedCategories:
    """Return the categories that `report_lines` took from their products, which may have changed since."""
    rows = report_lines.filter(vat_category=EXEMPT_VAT_CATEGORY, self_assessed_category__gt=0).values_list(
        "document_id", "product_id", "self_assessed_category"
    )
    return {(document_id, product_id): category for document_id, product_id, category in rows}


def build_report_lines(
    *, document: Document, lines: Sequence[DocumentLine], is_late: bool, assessed_categories: AssessedCategories
) -> list[ReportLine]:
    """Return no lines for a document that is neither a sale nor an expense, such as a quote or a delivery note."""
    rules = document.type_rules
    sign = rules.sales_sign or rules.purchases_sign
    if not sign or document.origin == DocumentOrigin.PREVIOUS_PROGRAM:
        return []
    reported_type = _get_first_original(document).document_type
    report_lines: list[ReportLine] = []
    counted_sides = set()
    for line in lines:
        side = DocumentSide(get_line_side(rules, line.classification_category))
        report_lines.append(
            ReportLine(
                company_id=document.company_id,
                document_id=document.id,
                contact_id=document.contact_id,
                product_id=line.product_id,
                created_by_id=document.created_by_id,
                date=document.issue_date,
                side=side,
                document_type=reported_type,
                vat_category=line.vat_category,
                exemption_code=line.exemption_code or 0,
                classification_category=line.classification_category,
                e3_code=line.e3_code,
                is_late=is_late,
                quantity=0 if line.link == LineLink.REBATE else sign * line.quantity,
                net_cents=sign * line.net_cents,
                vat_cents=sign * line.vat_cents,
                document_count=int(side not in counted_sides),
            )
        )
        counted_sides.add(side)
    if rules.is_recorded:
        _assign_vat_treatments(document, report_lines, assessed_categories)
    return report_lines


def _assign_vat_treatments(
    document: Document, lines: list[ReportLine], assessed_categories: AssessedCategories
) -> None:
    country = document.counterparty["country"] if document.counterparty else GREECE
    for line in lines:
        line.vat_treatment = get_vat_treatment(
            country=country, vat_category=line.vat_category, exemption_code=line.exemption_code, e3_code=line.e3_code
        )
    reverse_charge_lines = [line for line in lines if line.vat_treatment in REVERSE_CHARGE_TREATMENTS]
    if not reverse_charge_lines:
        return
    products = Product.objects.filter(id__in=[line.product_id for line in reverse_charge_lines if line.product_id])
    categories_by_product_id: dict[UUID | None, int] = dict(products.values_list("id", "vat_category"))
    purchase_id = _get_first_original(document).id
    for line in reverse_charge_lines:
        current_category = categories_by_product_id.get(line.product_id)
        product_category = assessed_categories.get((purchase_id, line.product_id), current_category)
        line.self_assessed_category = get_self_assessed_category(line.vat_category, product_category)


def _get_first_original(document: Document) -> Document:
    """Follow credits and supplements back to the document that they amend, whose type decides the VAT return box."""
    while document.related_document:
        document = document.related_document
    return document


def add_document_to_summaries(*, document: Document, lines: Sequence[DocumentLine]) -> None:
    """Call this last in the transaction: it holds a lock on the company's totals until the commit."""
    is_late = is_period_locked(company=document.company, date=document.issue_date)
    assessed_categories: AssessedCategories = {}
    if document.related_document_id and document.type_rules.is_recorded:
        assessed_categories = get_assessed_categories(ReportLine.objects.filter(document=document.related_document_id))
    ReportLine.objects.bulk_create(
        build_report_lines(document=document, lines=lines, is_late=is_late, assessed_categories=assessed_categories)
    )


def remove_document_from_summaries(*, document: Document) -> None:
    ReportLine.objects.filter(document_id=document.id).delete()
