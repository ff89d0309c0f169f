"""The journal of income and expenses. With filters it lists the documents behind any figure of a report."""

from collections.abc import Mapping
from typing import Any

from django.db.models import Exists, OuterRef, QuerySet, Subquery, Sum
from django.db.models.fields.json import KeyTextTransform

from tefteri.companies.models import Company
from tefteri.documents.models import Document, DocumentSide
from tefteri.documents.summaries.models import TOTAL_KEY_FIELDS, ReportLine
from tefteri.reports.periods import Period
from tefteri.reports.selectors.classifications import get_posted_taxes
from tefteri.reports.selectors.lines import Amounts, build_amount_sums, get_daily_totals, get_report_lines

DOCUMENT_FIELDS = (
    "document_type",
    "series_code",
    "number",
    "external_number",
    "issue_date",
    "counterparty_name",
    "status",
)
# Filter names that are not columns of the lines.
LINE_LOOKUPS = {"is_without_product": "product__isnull", "is_without_contact": "contact__isnull"}
TAX_LOOKUPS = {"tax_kind": "kind", "tax_code": "code"}


def filter_journal_lines(*, company: Company, period: Period, filters: Mapping[str, Any]) -> QuerySet[ReportLine]:
    line_filters = {LINE_LOOKUPS.get(name, name): value for name, value in filters.items() if name not in TAX_LOOKUPS}
    lines = get_report_lines(company=company, period=period).filter(**line_filters)
    if "side" not in filters:
        # Naming both sides lets the date range use the index, whose second column is the side.
        lines = lines.filter(side__in=[DocumentSide.INCOME, DocumentSide.EXPENSE])
    if tax_filters := {TAX_LOOKUPS[name]: value for name, value in filters.items() if name in TAX_LOOKUPS}:
        taxes = get_posted_taxes(company=company, period=period).filter(**tax_filters)
        lines = lines.filter(document_id__in=taxes.values("document_id"))
    return lines


def get_journal_documents(*, company: Company, period: Period, filters: Mapping[str, Any]) -> QuerySet[Any]:
    """Return the documents that have a matching line, newest first, with the sums of those lines."""
    lines = filter_journal_lines(company=company, period=period, filters=filters).filter(document_id=OuterRef("id"))
    sums = lines.values("document_id")
    documents: QuerySet[Any] = (
        Document.objects.filter(Exists(lines), company=company, issue_date__range=(period.date_from, period.date_to))
        .values("id", "listed_at", "side", *DOCUMENT_FIELDS)
        .annotate(
            net_sum=Subquery(sums.annotate(total=Sum("net_cents")).values("total")),
            vat_sum=Subquery(sums.annotate(total=Sum("vat_cents")).values("total")),
        )
    )
    return documents.order_by("-issue_date", "-listed_at", "-id")


def get_journal_totals(*, company: Company, period: Period, filters: Mapping[str, Any]) -> dict[str, Amounts]:
    """Return the amounts of the matching lines, for "income" and for "expense"."""
    source: QuerySet[Any]
    if set(filters) <= set(TOTAL_KEY_FIELDS):
        source = get_daily_totals(company=company, period=period).filter(**filters)
    else:
        source = filter_journal_lines(company=company, period=period, filters=filters)
    totals = {side: Amounts(*sums) for side, *sums in source.values_list("side").annotate(**build_amount_sums())}
    return {side.value: totals.get(side, Amounts(0, 0)) for side in (DocumentSide.INCOME, DocumentSide.EXPENSE)}


def get_journal_entries(*, company: Company, period: Period, filters: Mapping[str, Any]) -> QuerySet[Any]:
    """Return one row per document, VAT category and classification, oldest first."""
    document_fields = [f"document__{field}" for field in (*DOCUMENT_FIELDS, "mark")]
    entries: QuerySet[Any] = (
        filter_journal_lines(company=company, period=period, filters=filters)
        .values(
            "side",
            "vat_category",
            "exemption_code",
            "classification_category",
            "e3_code",
            *document_fields,
            counterparty_tax_id=KeyTextTransform("tax_id", "document__counterparty"),
        )
        .annotate(**build_amount_sums())
    )
    return entries.order_by("document__issue_date", "document__listed_at", "document_id", "vat_category", "e3_code")
