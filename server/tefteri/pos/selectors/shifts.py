from dataclasses import dataclass

from django.db.models import Count, F, Q, QuerySet, Sum

from tefteri.companies.models import Membership, Role
from tefteri.documents.models import Document, DocumentLine, DocumentPayment
from tefteri.pos.models import Shift
from tefteri.tax.codes import PaymentMethod


@dataclass(frozen=True)
class MethodTotal:
    method: str
    amount_cents: int


@dataclass(frozen=True)
class VatTotal:
    vat_category: int
    net_cents: int
    vat_cents: int


@dataclass(frozen=True)
class ShiftSummary:
    """`payment_totals` and `vat_totals` are sales less returns. Void receipts count nowhere."""

    sale_count: int
    sales_cents: int
    return_count: int
    returns_cents: int
    payment_totals: list[MethodTotal]
    vat_totals: list[VatTotal]
    expected_cash_cents: int


def filter_visible_shifts(shifts: QuerySet[Shift], membership: Membership) -> QuerySet[Shift]:
    """A cashier sees open shifts, to take a register over, and the closed ones that they opened or closed."""
    if membership.role != Role.CASHIER:
        return shifts
    return shifts.filter(Q(closed_at=None) | Q(opened_by=membership.user_id) | Q(closed_by=membership.user_id))


def summarize_shift(shift: Shift) -> ShiftSummary:
    documents = Document.objects.filter(id__in=shift.receipts.values("document_id"), is_void=False)
    totals = documents.aggregate(
        sale_count=Count("id", filter=Q(sign=1)),
        sales_cents=Sum("gross_cents", filter=Q(sign=1), default=0),
        return_count=Count("id", filter=Q(sign=-1)),
        returns_cents=Sum("gross_cents", filter=Q(sign=-1), default=0),
    )
    sign = F("document__sign")
    payment_rows = (
        DocumentPayment.objects.filter(document__in=documents)
        .values_list("method")
        .annotate(total_cents=Sum(F("amount_cents") * sign))
        .order_by("-method")
    )
    vat_rows = (
        DocumentLine.objects.filter(document__in=documents)
        .values_list("vat_category")
        .annotate(total_net_cents=Sum(F("net_cents") * sign), total_vat_cents=Sum(F("vat_cents") * sign))
        .order_by("vat_category")
    )
    payment_totals = [MethodTotal(*row) for row in payment_rows]
    cash_cents = sum(total.amount_cents for total in payment_totals if total.method == PaymentMethod.CASH)
    moved_cents = sum(movement.amount_cents for movement in shift.cash_movements.all())
    return ShiftSummary(
        **totals,
        payment_totals=payment_totals,
        vat_totals=[VatTotal(*row) for row in vat_rows],
        expected_cash_cents=shift.opening_float_cents + cash_cents + moved_cents,
    )
