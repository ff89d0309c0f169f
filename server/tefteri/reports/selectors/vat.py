"""Output and input VAT of a period."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from tefteri.companies.models import Company, VatPeriod, VatRegime
from tefteri.documents.models import DocumentSide
from tefteri.documents.summaries.vat_treatments import VatTreatment
from tefteri.reports.periods import Period, get_period_to_date
from tefteri.reports.selectors.lines import Amounts, sum_amounts
from tefteri.reports.selectors.vat_groups import VatGroup, get_vat_groups
from tefteri.reports.selectors.vat_return import ReturnBox, build_boxes, sum_unassigned_net
from tefteri.tax.vat import EXEMPT_VAT_CATEGORY

NON_DEDUCTIBLE_CATEGORY = "category2_5"


@dataclass(frozen=True)
class VatRow(Amounts):
    # A VAT category, or an exemption reason.
    code: int


@dataclass(frozen=True)
class VatTreatmentRow(Amounts):
    vat_treatment: str


@dataclass(frozen=True)
class VatReport:
    output_rows: list[VatRow]
    exempt_rows: list[VatRow]
    input_rows: list[VatRow]
    # Imports and reverse-charge purchases, which `input_rows` leaves out.
    special_input_rows: list[VatTreatmentRow]
    # The VAT of sales plus `self_assessed_vat_cents`.
    output_vat_cents: int
    self_assessed_vat_cents: int
    # The deductible part.
    input_vat_cents: int
    non_deductible_vat_cents: int
    # Negative for a credit balance.
    payable_cents: int
    boxes: list[ReturnBox]
    unassigned_net_cents: int
    late_document_count: int
    late_vat_cents: int

    @property
    def is_empty(self) -> bool:
        return not (self.output_rows or self.exempt_rows or self.input_rows or self.special_input_rows)


def get_vat_period_unit(company: Company) -> str:
    return "month" if company.vat_period == VatPeriod.MONTHLY else "quarter"


def get_current_vat_period(company: Company, today: date) -> Period:
    return get_period_to_date(today, get_vat_period_unit(company))


def sum_by_field(groups: Iterable[VatGroup], field: str) -> list[tuple[int, int, Any]]:
    """Return `(net_cents, vat_cents, value)` for each value of `field`, without those whose amounts are zero."""
    groups_by_value = defaultdict(list)
    for group in groups:
        groups_by_value[getattr(group, field)].append(group)
    amounts_by_value = {value: sum_amounts(groups_by_value[value]) for value in sorted(groups_by_value)}
    return [
        (amounts.net_cents, amounts.vat_cents, value)
        for value, amounts in amounts_by_value.items()
        if amounts.net_cents or amounts.vat_cents
    ]


def build_vat_report(company: Company, groups: list[VatGroup]) -> VatReport:
    sales = [group for group in groups if group.side == DocumentSide.INCOME]
    taxed_sales = [group for group in sales if group.vat_category != EXEMPT_VAT_CATEGORY]
    exempt_sales = [group for group in sales if group.vat_category == EXEMPT_VAT_CATEGORY]
    late_sales = [group for group in sales if group.is_late]

    purchases = [group for group in groups if group.side == DocumentSide.EXPENSE]
    standard_purchases = [group for group in purchases if group.vat_treatment == VatTreatment.STANDARD]
    special_purchases = [group for group in purchases if group.vat_treatment != VatTreatment.STANDARD]
    reverse_charge_purchases = [group for group in purchases if group.self_assessed_category]

    can_deduct = company.vat_regime == VatRegime.NORMAL
    outputs = sales + reverse_charge_purchases
    inputs = [group for group in purchases if can_deduct and group.classification_category != NON_DEDUCTIBLE_CATEGORY]
    output_vat_cents, input_vat_cents = sum_amounts(outputs).vat_cents, sum_amounts(inputs).vat_cents
    return VatReport(
        output_rows=[VatRow(*row) for row in sum_by_field(taxed_sales, "vat_category")],
        exempt_rows=[VatRow(*row) for row in sum_by_field(exempt_sales, "exemption_code")],
        input_rows=[VatRow(*row) for row in sum_by_field(standard_purchases, "vat_category")],
        special_input_rows=[VatTreatmentRow(*row) for row in sum_by_field(special_purchases, "vat_treatment")],
        output_vat_cents=output_vat_cents,
        self_assessed_vat_cents=sum_amounts(reverse_charge_purchases).vat_cents,
        input_vat_cents=input_vat_cents,
        non_deductible_vat_cents=sum_amounts(purchases).vat_cents - input_vat_cents,
        payable_cents=output_vat_cents - input_vat_cents,
        boxes=build_boxes(outputs=outputs, inputs=inputs),
        unassigned_net_cents=sum_unassigned_net(outputs),
        late_document_count=sum(group.document_count for group in late_sales),
        late_vat_cents=sum_amounts(late_sales).vat_cents,
    )


def get_vat_reports(*, companies: list[Company], period: Period) -> dict[UUID, VatReport]:
    """Return each company's report, in one query."""
    groups_by_company_id = get_vat_groups(companies=companies, period=period)
    return {company.id: build_vat_report(company, groups_by_company_id[company.id]) for company in companies}


def get_vat_report(*, company: Company, period: Period) -> VatReport:
    return get_vat_reports(companies=[company], period=period)[company.id]
