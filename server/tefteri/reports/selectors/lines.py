"""The projections that every report, the dashboard and the assistant read."""

from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet, Sum

from tefteri.companies.models import Company
from tefteri.documents.summaries.models import DailyTotal, ReportLine
from tefteri.reports.periods import Period


@dataclass(frozen=True)
class Amounts:
    net_cents: int
    vat_cents: int

    @property
    def gross_cents(self) -> int:
        """Net plus VAT, before withholdings and other taxes."""
        return self.net_cents + self.vat_cents


def sum_amounts(rows: list[Any]) -> Amounts:
    return Amounts(sum(row.net_cents for row in rows), sum(row.vat_cents for row in rows))


def build_amount_sums() -> dict[str, Sum]:
    return {"net_sum": Sum("net_cents", default=0), "vat_sum": Sum("vat_cents", default=0)}


def get_daily_totals(*, company: Company, period: Period) -> QuerySet[DailyTotal]:
    return DailyTotal.objects.filter(company=company, date__range=(period.date_from, period.date_to))


def get_report_lines(*, company: Company, period: Period) -> QuerySet[ReportLine]:
    return ReportLine.objects.filter(company=company, date__range=(period.date_from, period.date_to))
