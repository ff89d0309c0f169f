from datetime import UTC, date, datetime

import pytest

from tefteri.companies.models import VatRegime
from tests.catalog.factories import ProductFactory
from tests.clients import get_errors
from tests.contacts.factories import ContactFactory
from tests.documents.factories import build_line, create_issued_document
from tests.reports.factories import JANUARY, create_offline_receipt, get_vat_boxes, get_vat_report


def create_purchase(membership, **line_fields):
    supplier = ContactFactory(company=membership.company, kind="supplier")
    lines = [build_line(**line_fields)]
    return create_issued_document(membership, "expense", contact=supplier, external_number="7", lines=lines)


def test_vat_report_groups_amounts_by_rate_and_exemption(api_client, december):
    report = get_vat_report(api_client)

    assert report["output_rows"] == [
        {"code": 1, "net_cents": 210_000, "vat_cents": 50_400},
        {"code": 2, "net_cents": 2_500, "vat_cents": 325},
    ]
    assert report["exempt_rows"] == [{"code": 8, "net_cents": 30_000, "vat_cents": 0}]
    assert report["input_rows"] == [{"code": 1, "net_cents": 30_000, "vat_cents": 7_200}]


def test_payable_vat_is_output_less_deductible_input(api_client, december):
    report = get_vat_report(api_client)

    assert (report["output_vat_cents"], report["input_vat_cents"], report["payable_cents"]) == (50_725, 4_800, 45_925)
    assert report["non_deductible_vat_cents"] == 2_400


def test_vat_report_fills_return_boxes(api_client, december):
    assert get_vat_boxes(api_client) == {
        **{301: 2_500, 331: 325, 303: 210_000, 333: 50_400, 307: 212_500, 337: 50_725, 348: 30_000},
        **{311: 242_500, 312: 242_500},
        **{361: 20_000, 381: 4_800, 367: 20_000, 387: 4_800, 480: 45_925},
    }


def test_vat_report_counts_untransmitted_documents_of_its_period(api_client, december):
    assert get_vat_report(api_client)["untransmitted_document_count"] == 2


def test_fixed_asset_purchase_gives_credit_balance_in_its_own_boxes(api_client, membership):
    create_purchase(membership, classification_category="category2_7")

    assert get_vat_boxes(api_client, JANUARY) == {362: 1000, 382: 240, 367: 1000, 387: 240, 470: 240}


def test_rate_with_unconfirmed_boxes_counts_only_in_total_boxes(api_client, membership):
    create_issued_document(membership, lines=[build_line(vat_category=10)])

    assert get_vat_boxes(api_client, JANUARY) == {307: 1000, 337: 40, 311: 1000, 312: 1000, 480: 40}


def test_exempt_company_deducts_no_input_vat(api_client, membership):
    membership.company.vat_regime = VatRegime.EXEMPT
    membership.company.save()
    create_purchase(membership, vat_category=1)

    report = get_vat_report(api_client, JANUARY)

    assert (report["payable_cents"], report["non_deductible_vat_cents"]) == (0, 240)


def test_receipt_that_arrives_in_locked_period_is_reported_as_late(api_client, membership):
    membership.company.lock_date = date(2026, 12, 31)
    membership.company.save()
    product = ProductFactory(company=membership.company)
    create_offline_receipt(membership, product, quantity=1, sold_at=datetime(2026, 12, 30, 10, tzinfo=UTC))

    report = get_vat_report(api_client)

    assert (report["late_document_count"], report["late_vat_cents"], report["payable_cents"]) == (1, 240, 240)


def test_vat_report_excludes_other_companies(create_role_client, other_company):
    create_issued_document(other_company.memberships.get())

    assert get_vat_report(create_role_client("accountant"), JANUARY)["output_rows"] == []


def test_vat_report_uses_three_queries(api_client, december, django_assert_max_num_queries):
    get_vat_report(api_client)

    with django_assert_max_num_queries(3):
        get_vat_report(api_client)


@pytest.mark.parametrize(
    ("period", "expected_error"),
    [
        ({"date_from": "2026-12-02", "date_to": "2026-12-01"}, ("report_period_invalid", "date_to")),
        ({"date_from": "2000-01-01", "date_to": "2026-12-01"}, ("report_period_invalid", "date_to")),
        ({"date_from": "2026-12-01", "date_to": "9999-12-31"}, ("max_value", "date_to")),
        ({"date_from": "2026-02-30", "date_to": "2026-12-01"}, ("invalid", "date_from")),
        ({"date_to": "2026-12-01"}, ("required", "date_from")),
    ],
)
def test_invalid_period_is_refused(api_client, period, expected_error):
    assert get_errors(api_client.get("/api/v1/reports/vat", period)) == [expected_error]
