"""Totals by E3 classification, and by code of withholding or other tax."""

from dataclasses import dataclass

from django.db.models import Count, F, QuerySet, Sum

from tefteri.companies.models import Company
from tefteri.documents.models import Document, DocumentTax
from tefteri.reports.periods import Period
from tefteri.reports.selectors.lines import get_daily_totals
from tefteri.tax.document_types import DOCUMENT_TYPES

TAXED_DOCUMENT_TYPES = [code for code, document_type in DOCUMENT_TYPES.items() if document_type.balance_sign]


@dataclass(frozen=True)
class E3Row:
    side: str
    e3_code: str
    classification_category: str
    net_cents: int


@dataclass(frozen=True)
class TaxRow:
    side: str
    kind: str
    code: int | None
    base_cents: int
    amount_cents: int
    document_count: int


def get_e3_rows(*, company: Company, period: Period) -> list[E3Row]:
    totals = get_daily_totals(company=company, period=period).values("side", "e3_code", "classification_category")
    rows = (
        totals.annotate(net_sum=Sum("net_cents"))
        .exclude(net_sum=0)
        .order_by("-side", "e3_code", "classification_category")
    )
    return [E3Row(row["side"], row["e3_code"], row["classification_category"], row["net_sum"]) for row in rows]


def get_posted_taxes(*, company: Company, period: Period) -> QuerySet[DocumentTax]:
    """Return the taxes of the documents that move a balance, which leaves out quotes and orders."""
    documents = Document.objects.posted().filter(company=company, issue_date__range=(period.date_from, period.date_to))
    return DocumentTax.objects.filter(document__in=documents.filter(document_type__in=TAXED_DOCUMENT_TYPES))


def get_tax_rows(*, company: Company, period: Period) -> list[TaxRow]:
    taxes = get_posted_taxes(company=company, period=period).values_list("document__side", "kind", "code")
    totals = taxes.annotate(
        base_sum=Sum(F("base_cents") * F("document__sign")),
        amount_sum=Sum(F("amount_cents") * F("document__sign")),
        count=Count("document_id", distinct=True),
    )
    return [TaxRow(*row) for row in totals.order_by("-document__side", "-kind", "code")]
