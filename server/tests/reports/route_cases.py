from tefteri.companies.models import Role
from tefteri.companies.roles import READER_ROLES
from tests.reports.factories import DECEMBER
from tests.route_case import SIGNED_IN, RouteRequest, route_case


def declare_read_case(path, query, roles=READER_ROLES):
    return route_case(f"GET {path}", roles=roles)(lambda membership: RouteRequest(query=query))


get_dashboard = declare_read_case("/dashboard", {})
get_overview = declare_read_case("/overview", DECEMBER, SIGNED_IN)
list_transmissions = declare_read_case("/transmissions", {})
get_vat = declare_read_case("/reports/vat", DECEMBER)
export_vat = declare_read_case("/reports/vat/csv", DECEMBER)
get_e3 = declare_read_case("/reports/e3", DECEMBER)
export_e3 = declare_read_case("/reports/e3/csv", DECEMBER)
get_taxes = declare_read_case("/reports/taxes", DECEMBER)
export_taxes = declare_read_case("/reports/taxes/csv", DECEMBER)
get_sales = declare_read_case("/reports/sales", DECEMBER)
export_sales = declare_read_case("/reports/sales/csv", DECEMBER)
get_journal = declare_read_case("/reports/journal", DECEMBER)
get_journal_totals = declare_read_case("/reports/journal/totals", DECEMBER)
export_journal = declare_read_case("/reports/journal/csv", DECEMBER)
get_aging = declare_read_case("/reports/aging", {})
export_aging = declare_read_case("/reports/aging/csv", {})
get_stock = declare_read_case("/reports/stock", {})
export_stock = declare_read_case("/reports/stock/csv", {})


@route_case("POST /transmissions/retry", roles=READER_ROLES)
def retry_transmissions(membership):
    return RouteRequest()


@route_case("PUT /lock-date", roles={Role.ADMIN, Role.ACCOUNTANT})
def set_lock_date(membership):
    return RouteRequest(body={"lock_date": "2025-12-31"})
