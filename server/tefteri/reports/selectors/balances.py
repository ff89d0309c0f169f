"""Reports on the present state: open amounts and stock."""

from dataclasses import fields
from typing import Any

from django.db.models import BigIntegerField, Count, F, Func, Q, QuerySet, Sum, Window
from django.db.models.functions import Cast, Round

from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.ledger.models import Side
from tefteri.ledger.selectors import AgingRow, get_open_entries

AGING_AMOUNT_FIELDS = [field.name for field in fields(AgingRow) if field.name.endswith("_cents")]


def get_largest_debtors(*, company: Company, limit: int) -> list[tuple[str, int]]:
    """Return the name and total of the first rows of the receivables aging."""
    entries = get_open_entries(company_id=company.id, side=Side.RECEIVABLE)
    totals = entries.values("contact_id").annotate(total=Sum("open_cents")).filter(total__gt=0)
    return list(totals.order_by("-total", "contact_id").values_list("contact__name", "total")[:limit])


def get_stock_values(*, company: Company) -> QuerySet[Any]:
    """Return the tracked products that have stock, by descending value. Goods in transit are still the company's."""
    return (
        Product.objects.filter(company=company, track_stock=True)
        .values("id", "code", "name", "unit", "unit_name", "cost_cents")
        .annotate(quantity=Sum(F("stock_levels__quantity") + F("stock_levels__transit_quantity"), default=0))
        .annotate(value_cents=Cast(Round(F("quantity") * F("cost_cents")), BigIntegerField()))
        .exclude(quantity=0)
        .order_by("-value_cents", "id")
    )


class SumOverGroups(Func):
    """SUM as a window function over grouped rows. Django's `Sum` refuses an aggregate as its argument."""

    function = "SUM"
    window_compatible = True


def get_largest_stock_values(*, company: Company, limit: int) -> tuple[list[Any], dict[str, int]]:
    """Return the first `limit` rows of `get_stock_values` and the totals of all its rows, in one query."""
    totals = {
        "total_value_cents": Window(SumOverGroups("value_cents")),
        "product_count": Window(Count("id")),
        "without_cost_count": Window(Count("id", filter=Q(cost_cents=0))),
    }
    rows = list(get_stock_values(company=company).annotate(**totals)[:limit])
    return rows, {name: rows[0][name] if rows else 0 for name in totals}
