"""The boxes of the VAT return for purchases from abroad, reverse charge and sales without VAT."""

from importlib import import_module

import pytest
from django.db import connection
from django.db.migrations.loader import MigrationLoader

from tefteri.companies.models import VatRegime
from tefteri.documents.services.credits import issue_credit
from tefteri.documents.summaries.models import DailyTotal, ReportLine
from tefteri.documents.summaries.verification import count_summary_differences, rebuild_summaries
from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory
from tests.documents.factories import build_line, create_issued_document
from tests.reports.factories import JANUARY, get_vat_boxes, get_vat_report

pytestmark = pytest.mark.usefixtures("midday")

WITHOUT_VAT = {"vat_category": 7, "exemption_code": 14}


@pytest.fixture
def create_purchase(membership):
    """A function that records a purchase of 10.00 net from a supplier in `country`."""

    def create(country, document_type="purchase", product=None, **line_fields):
        supplier = ContactFactory(company=membership.company, kind="supplier", country=country)
        lines = [build_line(product, unit_price_cents=1000, **line_fields)]
        return create_issued_document(membership, document_type, contact=supplier, external_number="7", lines=lines)

    return create


def test_eu_purchase_recorded_with_vat_gives_no_credit_balance(api_client, create_purchase):
    create_purchase("DE", vat_category=1)

    assert get_vat_report(api_client, JANUARY)["payable_cents"] == 0


@pytest.mark.parametrize(
    "line_fields",
    [{"classification_category": "category2_5"}, {"classification_category": "category2_5", **WITHOUT_VAT}],
)
def test_non_deductible_eu_purchase_adds_to_payable_vat(api_client, create_purchase, line_fields):
    create_purchase("IE", "expense", **line_fields)

    assert get_vat_report(api_client, JANUARY)["payable_cents"] == 240


def test_exempt_company_owes_vat_of_eu_service(api_client, company, create_purchase):
    company.vat_regime = VatRegime.EXEMPT
    company.save()
    create_purchase("IE", "expense", **WITHOUT_VAT)

    assert get_vat_report(api_client, JANUARY)["payable_cents"] == 240


@pytest.mark.parametrize(
    ("country", "document_type", "exemption_code", "net_box", "vat_box"),
    [
        ("DE", "purchase", 14, 364, 384),
        ("IE", "expense", 4, 365, 385),
        ("US", "expense", 4, 366, 386),
        ("GR", "purchase", 16, 366, 386),
    ],
)
def test_reverse_charge_fills_output_and_input_boxes(
    api_client, create_purchase, country, document_type, exemption_code, net_box, vat_box
):
    create_purchase(country, document_type, vat_category=7, exemption_code=exemption_code)

    assert get_vat_boxes(api_client, JANUARY) == {
        **{303: 1000, 333: 240, 307: 1000, 337: 240, 311: 1000},
        **{net_box: 1000, vat_box: 240, 367: 1000, 387: 240},
    }


def test_reverse_charge_uses_vat_rate_of_product(api_client, company, create_purchase):
    create_purchase("IT", product=ProductFactory(company=company, vat_category=2), **WITHOUT_VAT)

    assert get_vat_report(api_client, JANUARY)["special_input_rows"] == [
        {"vat_treatment": "eu_goods", "net_cents": 1000, "vat_cents": 130}
    ]


def test_import_with_vat_fills_its_own_boxes(api_client, create_purchase):
    create_purchase("CN", vat_category=1)

    assert get_vat_boxes(api_client, JANUARY) == {363: 1000, 383: 240, 367: 1000, 387: 240, 470: 240}


@pytest.mark.parametrize(
    ("country", "line_fields"),
    [("DE", {"vat_category": 8}), ("DE", {"vat_category": 7, "exemption_code": 7}), ("CN", WITHOUT_VAT)],
)
def test_untaxed_foreign_purchase_fills_no_box(api_client, create_purchase, country, line_fields):
    create_purchase(country, **line_fields)

    assert get_vat_boxes(api_client, JANUARY) == {}


def test_credit_of_eu_supplier_reverses_its_boxes(api_client, membership, create_purchase):
    purchase = create_purchase("DE", **WITHOUT_VAT)

    issue_credit(company=membership.company, user=membership.user, original_id=purchase.id, external_number="8")

    assert get_vat_boxes(api_client, JANUARY) == {}


@pytest.fixture
def purchase_at_former_rate(company, create_purchase):
    """An EU purchase that was assessed at 13%, of a product that is now at 24%."""
    product = ProductFactory(company=company, vat_category=2)
    purchase = create_purchase("IT", product=product, **WITHOUT_VAT)
    product.vat_category = 1
    product.save(update_fields=["vat_category"])
    return purchase


def test_credit_is_assessed_at_rate_of_its_purchase(api_client, membership, purchase_at_former_rate):
    actor = {"company": membership.company, "user": membership.user}

    issue_credit(**actor, original_id=purchase_at_former_rate.id, external_number="8")

    assert get_vat_boxes(api_client, JANUARY) == {}


def test_rebuild_keeps_assessed_rate(api_client, company, purchase_at_former_rate):
    rebuild_summaries(company=company)

    assert get_vat_report(api_client, JANUARY)["self_assessed_vat_cents"] == 130


def test_journal_lists_documents_of_vat_treatment(api_client, create_purchase):
    create_purchase("GR", vat_category=1)
    purchase = create_purchase("DE", vat_category=1)

    response = api_client.get("/api/v1/reports/journal", {**JANUARY, "vat_treatment": "eu_goods"})

    assert [row["id"] for row in response.json()["results"]] == [str(purchase.id)]


@pytest.mark.parametrize(("exemption_code", "box"), [(7, 310), (15, 310), (4, 349), (16, 349), (28, 348)])
def test_exempt_sale_fills_box_of_its_reason(api_client, membership, exemption_code, box):
    create_issued_document(membership, lines=[build_line(vat_category=7, exemption_code=exemption_code)])

    assert get_vat_boxes(api_client, JANUARY) == {box: 1000, 311: 1000, 312: 1000}


def test_exempt_sale_without_box_is_reported_as_unassigned(api_client, membership):
    create_issued_document(membership, lines=[build_line(vat_category=7, exemption_code=27)])

    assert get_vat_report(api_client, JANUARY)["unassigned_net_cents"] == 1000


def test_sale_of_fixed_asset_is_not_turnover(api_client, membership):
    create_issued_document(membership, lines=[build_line(classification_category="category1_4"), build_line()])

    boxes = get_vat_boxes(api_client, JANUARY)

    assert (boxes[311], boxes[312]) == (2000, 1000)


def test_migration_assigns_treatment_to_earlier_purchase(api_client, company, create_purchase):
    create_purchase("DE", vat_category=1)
    for model in (ReportLine, DailyTotal):
        model.objects.update(vat_treatment="standard", self_assessed_category=0)
    apps = MigrationLoader(connection).project_state(("summaries", "0002_vat_treatment")).apps

    import_module("tefteri.documents.summaries.migrations.0003_assign_vat_treatments").assign_treatments(apps, None)

    assert get_vat_boxes(api_client, JANUARY)[384] == 240
    assert count_summary_differences(company=company) == 0
