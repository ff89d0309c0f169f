from datetime import timedelta

from django.utils import timezone

from tefteri.companies.models import Role, VatPeriod
from tests.clients import create_user_client
from tests.companies.factories import CompanyFactory, MembershipFactory, get_owner_membership
from tests.documents.factories import build_line, create_issued_document, create_transmitted_document
from tests.inventory.factories import create_stocked_product
from tests.reports.factories import create_failed_document

FIRST_QUARTER = {"date_from": "2027-01-01", "date_to": "2027-03-31"}


def get_dashboard(api_client):
    return api_client.get("/api/v1/dashboard").json()


def test_new_company_has_no_setup_step_done(api_client):
    assert set(get_dashboard(api_client)["setup"].values()) == {False}


def test_dashboard_compares_today_with_same_weekday(api_client, membership, clock):
    now = timezone.now()
    create_issued_document(membership, lines=[build_line(quantity=3)])
    clock.move_to(now - timedelta(days=7))
    create_issued_document(membership)
    clock.move_to(now)

    dashboard = get_dashboard(api_client)

    assert [day["gross_cents"] for day in dashboard["daily_sales"]] == [0, 0, 0, 0, 0, 0, 3720]
    assert (dashboard["today_sales"]["net_cents"], dashboard["week_ago_sales"]["net_cents"]) == (3000, 1000)


def test_dashboard_figures_equal_their_reports(api_client, december):
    dashboard = get_dashboard(api_client)

    assert (
        dashboard["vat_payable_cents"]
        == api_client.get("/api/v1/reports/vat", FIRST_QUARTER).json()["payable_cents"]
        == 240
    )
    assert dashboard["receivables"]["total_cents"] == 251_985


def test_dashboard_vat_follows_company_vat_period(api_client, membership, clock):
    create_issued_document(membership)
    membership.company.vat_period = VatPeriod.MONTHLY
    membership.company.save()
    clock.shift(timedelta(days=25))

    assert get_dashboard(api_client)["vat_payable_cents"] == 0


def test_dashboard_names_first_failure(api_client, membership):
    failed_document = create_failed_document(membership)
    create_issued_document(membership)

    dashboard = get_dashboard(api_client)

    assert (dashboard["transmissions"]["failed_count"], dashboard["transmissions"]["pending_count"]) == (1, 1)
    assert dashboard["first_failure"]["document_id"] == str(failed_document.id)


def test_dashboard_counts_all_low_stock_and_names_two(api_client, company):
    for name, quantity in [("Αλεύρι", "1"), ("Βούτυρο", "5"), ("Γάλα", "2"), ("Δυόσμος", "6")]:
        create_stocked_product(company, quantity, name=name, low_stock_level=5)

    assert get_dashboard(api_client)["low_stock"] == {"product_count": 3, "product_names": ["Αλεύρι", "Βούτυρο"]}


def test_dashboard_query_count_is_fixed(api_client, december, django_assert_max_num_queries):
    get_dashboard(api_client)

    with django_assert_max_num_queries(13):
        get_dashboard(api_client)


def test_overview_lists_companies_with_failures_first(membership):
    create_transmitted_document(membership)
    client_company = CompanyFactory(name="Ωμέγα Α.Ε.")
    MembershipFactory(company=client_company, user=membership.user, role=Role.ACCOUNTANT)
    create_failed_document(get_owner_membership(client_company), lines=[build_line(quantity=2)])

    rows = create_user_client(membership.user).get("/api/v1/overview", FIRST_QUARTER).json()["companies"]

    assert [(row["name"], row["transmissions"]["failed_count"], row["vat_payable_cents"]) for row in rows] == [
        ("Ωμέγα Α.Ε.", 1, 480),
        ("Αιγαίο Τρόφιμα Ι.Κ.Ε.", 0, 240),
    ]


def test_overview_leaves_out_companies_where_user_cannot_read_reports(company):
    cashier = MembershipFactory(company=company, role=Role.CASHIER)

    assert create_user_client(cashier.user).get("/api/v1/overview", FIRST_QUARTER).json() == {"companies": []}


def test_overview_of_forty_companies_uses_four_queries(user, django_assert_max_num_queries):
    MembershipFactory.create_batch(39, user=user, role=Role.ACCOUNTANT)
    client = create_user_client(user)
    client.get("/api/v1/overview", FIRST_QUARTER)

    with django_assert_max_num_queries(4):
        response = client.get("/api/v1/overview", FIRST_QUARTER)

    assert len(response.json()["companies"]) == 40
