import pytest

from tefteri.documents.models import Document
from tefteri.reports.views import reports as report_views
from tests.inventory.factories import create_stocked_product
from tests.reports.factories import DECEMBER


def get_report(api_client, name, **parameters):
    response = api_client.get(f"/api/v1/reports/{name}", DECEMBER | parameters)
    assert response.status_code == 200, response.json()
    return response.json()


def get_columns(rows, *names):
    return [tuple(row[name] for name in names) for row in rows]


def test_sales_are_issued_income_documents_less_credits(api_client, december):
    totals = get_report(api_client, "sales")["totals"]

    assert totals == {"net_cents": 242_500, "vat_cents": 50_725, "gross_cents": 293_225, "document_count": 7}


def test_sales_by_day_use_athens_dates_and_include_empty_days(api_client, december):
    rows = get_report(api_client, "sales", group_by="day")["rows"]

    assert len(rows) == 31
    assert {row["date_from"]: row["net_cents"] for row in rows if row["net_cents"]} == {
        "2026-12-01": 12_500,
        "2026-12-05": 198_000,
        "2026-12-10": 30_000,
        "2026-12-31": 2_000,
    }


def test_sales_by_month_are_clipped_to_period(api_client, december):
    rows = get_report(api_client, "sales", group_by="month", date_from="2026-11-15", date_to="2027-01-10")["rows"]

    assert get_columns(rows, "date_from", "date_to", "net_cents") == [
        ("2026-11-15", "2026-11-30", 1_000),
        ("2026-12-01", "2026-12-31", 242_500),
        ("2027-01-01", "2027-01-10", 1_000),
    ]


def test_sales_by_product_are_net_of_returns(api_client, december):
    rows = get_report(api_client, "sales", group_by="product")["rows"]

    assert get_columns(rows, "name", "quantity", "net_cents") == [
        ("", None, 230_000),
        ("Ελαιόλαδο 5L", "10.000", 10_000),
        ("Φέτα ΠΟΠ", "2.000", 2_500),
    ]


def test_sales_by_customer_group_anonymous_receipts(api_client, december):
    rows = get_report(api_client, "sales", group_by="customer")["rows"]

    assert get_columns(rows, "name", "net_cents") == [("=1+1", 230_000), ("Παπαδόπουλος Α.Ε.", 10_500), ("", 2_000)]


def test_truncated_ranking_keeps_full_totals(api_client, december, monkeypatch):
    monkeypatch.setattr(report_views, "MAX_RANKED_ROW_COUNT", 1)

    report = get_report(api_client, "sales", group_by="customer")

    assert (len(report["rows"]), report["is_truncated"], report["totals"]["net_cents"]) == (1, True, 242_500)


def test_e3_report_sums_net_by_code_and_category(api_client, december):
    rows = [row for row in get_report(api_client, "e3")["rows"] if row["side"] == "income"]

    assert get_columns(rows, "e3_code", "classification_category", "net_cents") == [
        ("E3_561_001", "category1_1", 40_500),
        ("E3_561_001", "category1_3", 200_000),
        ("E3_561_003", "category1_1", 2_000),
    ]


def test_tax_report_leaves_out_voided_documents_and_quotes(api_client, december):
    rows = get_report(api_client, "taxes")["rows"]

    assert get_columns(rows, "side", "kind", "code", "base_cents", "amount_cents", "document_count") == [
        ("income", "withholding", 3, 200_000, 40_000, 1)
    ]


def test_journal_reconciles_with_documents(api_client, december):
    rows = get_report(api_client, "journal")["results"]

    documents = Document.objects.posted().filter(issue_date__month=12).exclude(document_type__in=["quote", "9.3"])
    assert len(rows) == 9
    assert {row["id"]: (row["net_cents"], row["vat_cents"]) for row in rows} == {
        str(document.id): (document.sign * document.net_cents, document.sign * document.vat_cents)
        for document in documents
    }


def test_journal_pages_without_gaps_or_repeats(api_client, december):
    first_page = get_report(api_client, "journal", page_size=5)
    second_page = get_report(api_client, "journal", page_size=5, cursor=first_page["next"])

    assert first_page["results"] + second_page["results"] == get_report(api_client, "journal")["results"]


@pytest.mark.parametrize(
    ("filters", "expected_net_cents"),
    [
        ({}, 242_500),
        ({"vat_category": 2}, 2_500),
        ({"vat_category": 7, "exemption_code": 8}, 30_000),
        ({"e3_code": "E3_561_003", "classification_category": "category1_1"}, 2_000),
        ({"e3_code": ""}, 0),
        ({"is_without_product": "true"}, 230_000),
        ({"is_without_contact": "true"}, 2_000),
        ({"tax_kind": "withholding", "tax_code": 3}, 200_000),
    ],
)
def test_drill_down_sums_to_figure_that_opened_it(api_client, december, filters, expected_net_cents):
    rows = get_report(api_client, "journal", side="income", **filters)["results"]
    totals = get_report(api_client, "journal/totals", side="income", **filters)

    assert sum(row["net_cents"] for row in rows) == totals["income"]["net_cents"] == expected_net_cents


def test_drill_down_by_product_counts_only_its_lines(api_client, december):
    rows = get_report(api_client, "journal", product_id=december.feta.id)["results"]

    assert get_columns(rows, "net_cents", "vat_cents") == [(2_500, 325)]


def test_aging_totals_equal_contact_balances(api_client, december):
    report = get_report(api_client, "aging")

    assert get_columns(report["rows"], "contact_name", "total_cents") == [
        ("=1+1", 238_000),
        ("Παπαδόπουλος Α.Ε.", 13_985),
    ]
    assert report["totals"]["total_cents"] == 251_985


def test_aging_of_payables_shows_purchases(api_client, december):
    assert get_report(api_client, "aging", side="payable")["totals"]["total_cents"] == 37_200


def test_stock_is_valued_at_cost_and_rounded_per_product(api_client, company):
    create_stocked_product(company, "0.5", name="Φέτα", cost_cents=905)
    create_stocked_product(company, "3", name="Χωρίς κόστος")

    report = get_report(api_client, "stock")

    assert get_columns(report["rows"], "name", "value_cents") == [("Φέτα", 453), ("Χωρίς κόστος", 0)]
    assert (report["total_value_cents"], report["product_count"], report["without_cost_count"]) == (453, 2, 1)
