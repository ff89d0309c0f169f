"""The dashboard and the accountant's overview, composed from the report selectors."""

from datetime import timedelta
from typing import Any

from django.db.models import Count, Window

from tefteri.accounts.models import User
from tefteri.catalog.models import Product
from tefteri.companies.models import Company, Membership, ProviderStatus
from tefteri.companies.roles import READER_ROLES
from tefteri.contacts.models import Contact
from tefteri.core.time import get_today
from tefteri.delivery.selectors import get_review_items
from tefteri.documents.models import Document, TransmissionStatus
from tefteri.inventory.selectors import get_low_stock_products
from tefteri.ledger.models import Side
from tefteri.ledger.selectors import get_open_totals
from tefteri.pos.selectors.review import get_open_review_items
from tefteri.reports.periods import Period
from tefteri.reports.selectors.sales import SalesScope, get_sales_by_date
from tefteri.reports.selectors.transmissions import count_unsettled_transmissions, list_unsettled_transmissions
from tefteri.reports.selectors.vat import get_current_vat_period, get_vat_report, get_vat_reports

CHART_DAY_COUNT = 7
LOW_STOCK_NAME_COUNT = 2


def get_low_stock_summary(company: Company) -> dict[str, Any]:
    products = get_low_stock_products(company=company).annotate(product_count=Window(Count("id")))
    rows = list(products.values_list("name", "product_count")[:LOW_STOCK_NAME_COUNT])
    return {"product_count": rows[0][1] if rows else 0, "product_names": [name for name, _ in rows]}


def get_setup_progress(company: Company) -> dict[str, bool]:
    return {
        "has_provider": company.provider_status != ProviderStatus.UNSET,
        "has_contact": Contact.objects.filter(company=company).exists(),
        "has_product": Product.objects.filter(company=company).exists(),
        "has_document": Document.objects.filter(company=company, number__isnull=False).exists(),
    }


def get_dashboard(*, company: Company) -> dict[str, Any]:
    today = get_today()
    sales_period = Period(today - timedelta(days=CHART_DAY_COUNT), today)
    week_ago_sales, *daily_sales = get_sales_by_date(SalesScope(company, sales_period), unit="day")
    vat_period = get_current_vat_period(company, today)
    counts = count_unsettled_transmissions(companies=[company])[company.id]
    failures = list_unsettled_transmissions(company=company).exclude(status=TransmissionStatus.PENDING)
    return {
        "daily_sales": daily_sales,
        "today_sales": daily_sales[-1],
        "week_ago_sales": week_ago_sales,
        "receivables": get_open_totals(company_id=company.id, side=Side.RECEIVABLE),
        "vat_regime": company.vat_regime,
        "vat_period": company.vat_period,
        "vat_payable_cents": get_vat_report(company=company, period=vat_period).payable_cents,
        "provider_status": company.provider_status,
        "transmissions": counts,
        "first_failure": failures.first() if counts.failed_count else None,
        "low_stock": get_low_stock_summary(company),
        "pos_review_count": get_open_review_items(company).count(),
        "delivery_review_count": len(set(get_review_items(company).values())),
        "setup": get_setup_progress(company),
    }


def get_company_overviews(*, user: User, period: Period) -> list[dict[str, Any]]:
    """Return the companies whose reports `user` may read, those with failed transmissions first, in three queries."""
    memberships = Membership.objects.filter(user=user, role__in=READER_ROLES).select_related("company")
    roles_by_company = {membership.company: membership.role for membership in memberships.order_by("company__name")}
    companies = list(roles_by_company)
    counts = count_unsettled_transmissions(companies=companies)
    vat_reports = get_vat_reports(companies=companies, period=period)
    companies.sort(key=lambda company: (not counts[company.id].failed_count, not counts[company.id].pending_count))
    return [
        {
            "id": company.id,
            "name": company.name,
            "tax_id": company.tax_id,
            "role": roles_by_company[company],
            "lock_date": company.lock_date,
            "transmissions": counts[company.id],
            "vat_payable_cents": vat_reports[company.id].payable_cents,
        }
        for company in companies
    ]
