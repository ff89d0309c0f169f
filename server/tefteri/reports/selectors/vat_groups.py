"""The sums that the VAT report and the VAT return are built from."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from django.db.models import Sum

from tefteri.companies.models import Company
from tefteri.documents.summaries.models import TOTAL_VALUE_FIELDS, DailyTotal
from tefteri.reports.periods import Period
from tefteri.tax.rounding import calculate_percentage
from tefteri.tax.vat import VAT_CATEGORIES


class VatGroup(NamedTuple):
    side: str
    document_type: str
    vat_category: int
    exemption_code: int
    classification_category: str
    is_late: bool
    vat_treatment: str
    self_assessed_category: int
    net_cents: int
    vat_cents: int
    document_count: int


GROUP_KEY_FIELDS = [field for field in VatGroup._fields if field not in TOTAL_VALUE_FIELDS]
# Built once, because resolving its twelve columns takes longer than PostgreSQL needs for a month.
GROUPED_TOTALS = DailyTotal.objects.values_list("company_id", *GROUP_KEY_FIELDS).annotate(
    *(Sum(field) for field in TOTAL_VALUE_FIELDS)
)


def apply_reverse_charge(group: VatGroup) -> VatGroup:
    """Replace the VAT on the supplier's document with the VAT that the company assesses itself, if there is any."""
    if not group.self_assessed_category:
        return group
    vat_cents = calculate_percentage(group.net_cents, VAT_CATEGORIES[group.self_assessed_category].rate_percent)
    return group._replace(vat_category=group.self_assessed_category, vat_cents=vat_cents)


def get_vat_groups(*, companies: list[Company], period: Period) -> defaultdict[UUID, list[VatGroup]]:
    """Return the groups by company ID, in one query."""
    rows = GROUPED_TOTALS.filter(
        company_id__in=[company.id for company in companies], date__range=(period.date_from, period.date_to)
    )
    groups_by_company_id = defaultdict(list)
    for company_id, *values in rows:
        groups_by_company_id[company_id].append(apply_reverse_charge(VatGroup(*values)))
    return groups_by_company_id
