"""Sales: issued income documents less credits, whatever their transmission state."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import islice
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.models import Count, QuerySet, Sum, TextChoices

from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.contacts.models import Contact
from tefteri.documents.models import DocumentSide
from tefteri.reports.periods import Period, add_units, get_calendar_period
from tefteri.reports.selectors.lines import Amounts, build_amount_sums, get_daily_totals, get_report_lines

NAME_BATCH_SIZE = 2_000
# With PostgreSQL's default of 4 MB, the sums of more than about 12,000 products are written to temporary files.
RANKING_WORK_MEMORY = "32MB"


class SalesGrouping(TextChoices):
    DAY = "day"
    MONTH = "month"
    PRODUCT = "product"
    CUSTOMER = "customer"


@dataclass(frozen=True)
class SalesScope:
    company: Company
    period: Period
    contact_id: UUID | str | None = None
    product_id: UUID | str | None = None
    created_by_id: UUID | None = None

    @property
    def record_filters(self) -> dict[str, UUID | str]:
        filters = {"contact_id": self.contact_id, "product_id": self.product_id, "created_by_id": self.created_by_id}
        return {field: value for field, value in filters.items() if value}


@dataclass(frozen=True)
class SalesTotals(Amounts):
    document_count: int
    # Set only for a single product, since quantities of different products cannot be added.
    quantity: Decimal | None = None


@dataclass(frozen=True)
class SalesRow(Amounts):
    """A day or month has dates. A product or customer has a record, which is null for sales that name none."""

    date_from: date | None = None
    date_to: date | None = None
    record_id: UUID | None = None
    name: str = ""
    # The product's code or the customer's tax ID.
    code: str = ""
    quantity: Decimal | None = None


def get_sales_lines(scope: SalesScope) -> QuerySet[Any]:
    lines = get_report_lines(company=scope.company, period=scope.period)
    return lines.filter(side=DocumentSide.INCOME, **scope.record_filters)


def get_sales_source(scope: SalesScope) -> QuerySet[Any]:
    """Return the daily totals, or the lines when `scope` needs a column that the totals lack."""
    if scope.record_filters:
        return get_sales_lines(scope)
    return get_daily_totals(company=scope.company, period=scope.period).filter(side=DocumentSide.INCOME)


def get_sales_totals(scope: SalesScope) -> SalesTotals:
    if scope.product_id:
        # A document's count is on its first line, which may be of another product.
        counts = {"count": Count("document_id", distinct=True), "quantity_sum": Sum("quantity", default=0)}
    else:
        counts = {"count": Sum("document_count", default=0)}
    totals = get_sales_source(scope).aggregate(**build_amount_sums(), **counts)
    return SalesTotals(totals["net_sum"], totals["vat_sum"], totals["count"], totals.get("quantity_sum"))


def get_sales_by_date(scope: SalesScope, *, unit: str) -> list[SalesRow]:
    """Return a row for every day or month of the period, also for those without sales."""
    sums_by_start: dict[date, tuple[int, int]] = {}
    for day, net_cents, vat_cents in get_sales_source(scope).values_list("date").annotate(**build_amount_sums()):
        start = get_calendar_period(day, unit).date_from
        net_sum, vat_sum = sums_by_start.get(start, (0, 0))
        sums_by_start[start] = (net_sum + net_cents, vat_sum + vat_cents)

    rows = []
    start = get_calendar_period(scope.period.date_from, unit).date_from
    while start <= scope.period.date_to:
        date_from = max(start, scope.period.date_from)
        date_to = min(get_calendar_period(start, unit).date_to, scope.period.date_to)
        rows.append(SalesRow(*sums_by_start.get(start, (0, 0)), date_from=date_from, date_to=date_to))
        start = add_units(start, unit, 1)
    return rows


@transaction.atomic
def load_ranking(groups: QuerySet[Any]) -> list[Any]:
    with connection.cursor() as cursor:
        cursor.execute("SELECT set_config('work_mem', %s, true)", [RANKING_WORK_MEMORY])
    return list(groups)


def get_sales_by_record(scope: SalesScope, *, grouping: str, limit: int | None = None) -> Iterator[SalesRow]:
    """Yield products or customers by descending net. Names are read afterwards, which is faster than a join."""
    records: QuerySet[Any]
    if grouping == SalesGrouping.PRODUCT:
        field, records = "product_id", Product.objects.values_list("id", "name", "code")
        sums = {**build_amount_sums(), "quantity_sum": Sum("quantity")}
    else:
        field, records = "contact_id", Contact.objects.values_list("id", "name", "tax_id")
        sums = build_amount_sums()
    groups = get_sales_lines(scope).values(field).annotate(**sums).order_by("-net_sum", field)
    remaining_groups = iter(load_ranking(groups[:limit])) if limit else groups.iterator(NAME_BATCH_SIZE)

    while batch := list(islice(remaining_groups, NAME_BATCH_SIZE)):
        batch_records = records.filter(id__in=[group[field] for group in batch])
        labels_by_id = {record_id: (name, code) for record_id, name, code in batch_records}
        for group in batch:
            name, code = labels_by_id.get(group[field], ("", ""))
            quantity = group.get("quantity_sum") if group[field] else None
            yield SalesRow(
                group["net_sum"], group["vat_sum"], record_id=group[field], name=name, code=code, quantity=quantity
            )


def get_sales_rows(scope: SalesScope, *, grouping: str, limit: int | None = None) -> Iterator[SalesRow]:
    """`limit` applies to products and customers."""
    if grouping in (SalesGrouping.DAY, SalesGrouping.MONTH):
        return iter(get_sales_by_date(scope, unit=grouping))
    return get_sales_by_record(scope, grouping=grouping, limit=limit)
