"""Output and input VAT, and the boxes of the VAT return (Φ2)."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import Sum

from tefteri.companies.models import Company, VatPeriod, VatRegime
from tefteri.documents.models import DocumentSide
from tefteri.documents.summaries.models import DailyTotal
from tefteri.reports.periods import Period, get_period_to_date
from tefteri.reports.selectors.lines import Amounts, build_amount_sums, sum_amounts
from tefteri.tax.vat import EXEMPT_VAT_CATEGORY, VAT_CATEGORIES

NON_DEDUCTIBLE_CATEGORY = "category2_5"
FIXED_ASSET_CATEGORY = "category2_7"
EU_SERVICE_DOCUMENT_TYPE = "2.2"
# No source confirms the boxes of these categories, so they count only in the totals.
UNCONFIRMED_BOX_CATEGORIES = (9, 10)
EXEMPT_BOXES_BY_CODE = {14: 342, 8: 348, 11: 348, 12: 348, 13: 348}


class VatGroup(NamedTuple):
    side: str
    document_type: str
    vat_category: int
    exemption_code: int
    classification_category: str
    is_late: bool
    net_cents: int
    vat_cents: int
    document_count: int


@dataclass(frozen=True)
class VatRow(Amounts):
    # A VAT category, or an exemption reason.
    code: int


@dataclass(frozen=True)
class ReturnBox:
    number: int
    amount_cents: int


@dataclass(frozen=True)
class VatReport:
    output_rows: list[VatRow]
    exempt_rows: list[VatRow]
    input_rows: list[VatRow]
    output_vat_cents: int
    # The deductible part.
    input_vat_cents: int
    non_deductible_vat_cents: int
    # Negative for a credit balance.
    payable_cents: int
    boxes: list[ReturnBox]
    late_document_count: int
    late_vat_cents: int


def get_vat_period_unit(company: Company) -> str:
    return "month" if company.vat_period == VatPeriod.MONTHLY else "quarter"


def get_current_vat_period(company: Company, today: date) -> Period:
    return get_period_to_date(today, get_vat_period_unit(company))


def build_rows(groups: Iterable[VatGroup], get_code: Callable[[VatGroup], int]) -> list[VatRow]:
    groups_by_code = defaultdict(list)
    for group in groups:
        groups_by_code[get_code(group)].append(group)
    amounts_by_code = {code: sum_amounts(groups_by_code[code]) for code in sorted(groups_by_code)}
    return [
        VatRow(amounts.net_cents, amounts.vat_cents, code)
        for code, amounts in amounts_by_code.items()
        if amounts.net_cents or amounts.vat_cents
    ]


def build_boxes(sales: list[VatGroup], deductible_purchases: list[VatGroup]) -> list[ReturnBox]:
    amounts: Counter[int] = Counter()
    for group in sales:
        category = VAT_CATEGORIES[group.vat_category]
        if category.net_box and category.vat_box:
            amounts.update({307: group.net_cents, 337: group.vat_cents})
            if group.vat_category not in UNCONFIRMED_BOX_CATEGORIES:
                amounts.update({category.net_box: group.net_cents, category.vat_box: group.vat_cents})
        elif group.document_type == EU_SERVICE_DOCUMENT_TYPE:
            amounts[345] += group.net_cents
        elif group.exemption_code in EXEMPT_BOXES_BY_CODE:
            amounts[EXEMPT_BOXES_BY_CODE[group.exemption_code]] += group.net_cents
    for group in deductible_purchases:
        if VAT_CATEGORIES[group.vat_category].rate_percent:
            net_box, vat_box = (362, 382) if group.classification_category == FIXED_ASSET_CATEGORY else (361, 381)
            amounts.update({net_box: group.net_cents, vat_box: group.vat_cents})
            amounts.update({367: group.net_cents, 387: group.vat_cents})
    balance_cents = amounts[337] - amounts[387]
    amounts[480 if balance_cents > 0 else 470] = abs(balance_cents)
    return [ReturnBox(number, amounts[number]) for number in sorted(amounts) if amounts[number]]


def build_vat_report(company: Company, groups: list[VatGroup]) -> VatReport:
    sales = [group for group in groups if group.side == DocumentSide.INCOME]
    purchases = [group for group in groups if group.side == DocumentSide.EXPENSE]
    can_deduct = company.vat_regime == VatRegime.NORMAL
    deductible_purchases = [
        group for group in purchases if can_deduct and group.classification_category != NON_DEDUCTIBLE_CATEGORY
    ]
    late_sales = [group for group in sales if group.is_late]
    output_vat_cents = sum_amounts(sales).vat_cents
    input_vat_cents = sum_amounts(deductible_purchases).vat_cents
    return VatReport(
        output_rows=build_rows(
            (group for group in sales if group.vat_category != EXEMPT_VAT_CATEGORY), lambda group: group.vat_category
        ),
        exempt_rows=build_rows(
            (group for group in sales if group.vat_category == EXEMPT_VAT_CATEGORY), lambda group: group.exemption_code
        ),
        input_rows=build_rows(purchases, lambda group: group.vat_category),
        output_vat_cents=output_vat_cents,
        input_vat_cents=input_vat_cents,
        non_deductible_vat_cents=sum_amounts(purchases).vat_cents - input_vat_cents,
        payable_cents=output_vat_cents - input_vat_cents,
        boxes=build_boxes(sales, deductible_purchases),
        late_document_count=sum(group.document_count for group in late_sales),
        late_vat_cents=sum_amounts(late_sales).vat_cents,
    )


def get_vat_reports(*, companies: list[Company], period: Period) -> dict[UUID, VatReport]:
    """Return each company's report, in one query."""
    rows = (
        DailyTotal.objects.filter(company__in=companies, date__range=(period.date_from, period.date_to))
        .values_list("company_id", *VatGroup._fields[:-3])
        .annotate(**build_amount_sums(), count=Sum("document_count"))
    )
    groups_by_company_id = defaultdict(list)
    for company_id, *values in rows:
        groups_by_company_id[company_id].append(VatGroup(*values))
    return {company.id: build_vat_report(company, groups_by_company_id[company.id]) for company in companies}


def get_vat_report(*, company: Company, period: Period) -> VatReport:
    return get_vat_reports(companies=[company], period=period)[company.id]
