"""Reports on the present state: open amounts and stock."""

from dataclasses import fields
from typing import Any

from django.db.models import BigIntegerField, Count, F, Q, QuerySet, Sum
from django.db.models.functions import Cast, Round

from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.contacts.models import Contact
from tefteri.ledger.models import Side
from tefteri.ledger.selectors import AgingRow, get_open_entries

AGING_AMOUNT_FIELDS = [field.name for field in fields(AgingRow) if field.name.endswith("_cents")]


def get_largest_debtors(*, company: Company, limit: int) -> list[tuple[str, int]]:
    """Return the name and total of the first rows of the receivables aging."""
    entries = get_open_entries(company_id=company.id, side=Side.RECEIVABLE)
    totals = entries.values("contact_id").annotate(total=Sum("open_cents")).filter(total__gt=0)
    rows = list(totals.order_by("-total", "contact_id").values_list("contact_id", "total")[:limit])
    # Reading the few names afterwards is faster than joining every contact.
    names_by_id = dict(Contact.objects.filter(id__in=[contact_id for contact_id, _ in rows]).values_list("id", "name"))
    return [(names_by_id[contact_id], total_cents) for contact_id, total_cents in rows]


def get_stock_values(*, company: Company) -> QuerySet[Any]:
    """Return the tracked products that have stock, by descending value. Goods in transit are still the company's."""
    return (
        Product.objects.filter(company=company, track_stock=True)
        .values("id", "code", "name", "unit", "unit_name", "cost_cents")
        .annotate(quantity=F("total_quantity") + F("total_transit_quantity"))
        .annotate(value_cents=Cast(Round(F("quantity") * F("cost_cents")), BigIntegerField()))
        .exclude(quantity=0)
        .order_by("-value_cents", "id")
    )


def get_stock_totals(*, company: Company) -> dict[str, int]:
    return get_stock_values(company=company).aggregate(
        total_value_cents=Sum("value_cents", default=0),
        product_count=Count("id"),
        without_cost_count=Count("id", filter=Q(cost_cents=0)),
    )
