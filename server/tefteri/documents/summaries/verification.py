"""Compares the projections with the documents, and rebuilds them."""

from collections import Counter
from collections.abc import Iterator
from itertools import islice
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Sum

from tefteri.companies.models import Company
from tefteri.core.locks import acquire_advisory_lock
from tefteri.documents.models import Document
from tefteri.documents.summaries.models import TOTAL_KEY_FIELDS, TOTAL_VALUE_FIELDS, DailyTotal, ReportLine
from tefteri.documents.summaries.services import AssessedCategories, build_report_lines, get_assessed_categories

BATCH_SIZE = 1_000
LINE_FIELDS = (*TOTAL_KEY_FIELDS, *TOTAL_VALUE_FIELDS, "document_id", "contact_id", "product_id", "quantity")


def build_expected_lines(company: Company) -> Iterator[ReportLine]:
    """Read at once what only the stored lines record, so that the caller may delete them before it iterates."""
    stored_lines = ReportLine.objects.filter(company=company)
    late_ids = set(stored_lines.filter(is_late=True).values_list("document_id", flat=True))
    return generate_lines(company, late_ids, get_assessed_categories(stored_lines))


def generate_lines(
    company: Company, late_ids: set[UUID], assessed_categories: AssessedCategories
) -> Iterator[ReportLine]:
    documents = Document.objects.posted().filter(company=company).select_related("related_document")
    for document in documents.prefetch_related("lines").iterator(BATCH_SIZE):
        yield from build_report_lines(
            document=document,
            lines=list(document.lines.all()),
            is_late=document.id in late_ids,
            assessed_categories=assessed_categories,
        )


def get_totals_by_key(model: type[ReportLine | DailyTotal], company: Company) -> set[tuple[Any, ...]]:
    rows = (
        model.objects.filter(company=company)
        .values_list(*TOTAL_KEY_FIELDS)
        .annotate(*(Sum(field) for field in TOTAL_VALUE_FIELDS))
    )
    return {row for row in rows if any(row[len(TOTAL_KEY_FIELDS) :])}


def count_summary_differences(*, company: Company) -> int:
    """Return the number of report lines and daily totals that are missing, extra or wrong."""
    expected_lines = build_expected_lines(company)
    line_counts = Counter(map(attrgetter(*LINE_FIELDS), expected_lines))
    line_counts.subtract(ReportLine.objects.filter(company=company).values_list(*LINE_FIELDS).iterator())
    differing_totals = get_totals_by_key(ReportLine, company) ^ get_totals_by_key(DailyTotal, company)
    return sum(map(abs, line_counts.values())) + len(differing_totals)


@transaction.atomic
def rebuild_summaries(*, company: Company) -> None:
    """Replace the company's projections. Issuing in that company waits until this commits."""
    acquire_advisory_lock(f"summaries{company.id}")
    expected_lines = build_expected_lines(company)
    ReportLine.objects.filter(company=company).delete()
    DailyTotal.objects.filter(company=company).delete()
    while batch := list(islice(expected_lines, BATCH_SIZE)):
        ReportLine.objects.bulk_create(batch)
