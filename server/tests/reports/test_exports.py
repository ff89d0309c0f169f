from decimal import Decimal

import pytest

from tests.inventory.factories import create_stocked_product
from tests.reports.factories import DECEMBER, read_csv_rows


def export_report(api_client, name, **parameters):
    return read_csv_rows(api_client.get(f"/api/v1/reports/{name}/csv", DECEMBER | parameters))


@pytest.mark.parametrize(
    ("name", "parameters", "column", "expected_total"),
    [
        ("sales", {"group_by": "day"}, "Καθαρή αξία", "2425.00"),
        ("sales", {"group_by": "month"}, "Αξία με ΦΠΑ", "2932.25"),
        ("sales", {"group_by": "product"}, "Καθαρή αξία", "2425.00"),
        ("sales", {"group_by": "customer"}, "ΦΠΑ", "507.25"),
        ("journal", {"side": "income"}, "Καθαρή αξία", "2425.00"),
        ("journal", {"side": "expense"}, "ΦΠΑ", "72.00"),
        ("e3", {}, "Καθαρή αξία", "2725.00"),
        ("taxes", {}, "Ποσό", "400.00"),
        ("aging", {}, "Σύνολο", "2519.85"),
    ],
)
def test_export_sums_to_report_total(api_client, december, name, parameters, column, expected_total):
    header, *rows = export_report(api_client, name, **parameters)

    assert sum(Decimal(row[header.index(column)].replace(",", ".")) for row in rows) == Decimal(expected_total)


def test_vat_export_states_payable_amount(api_client, december):
    assert ["Σύνολα", "ΦΠΑ προς απόδοση", "", "459,25"] in export_report(api_client, "vat")


def test_export_keeps_formula_name_as_text(api_client, december):
    assert export_report(api_client, "sales", group_by="customer")[1][:2] == ["700000023", "'=1+1"]


def test_journal_export_has_one_row_per_document_and_rate(api_client, december):
    first_rows = export_report(api_client, "journal")[1:3]

    assert [(row[0], row[7], row[8], row[12]) for row in first_rows] == [
        ("01/12/2026", "700000011", "24%", "100,00"),
        ("01/12/2026", "700000011", "13%", "25,00"),
    ]


def test_stock_export_lists_quantity_and_value(api_client, company):
    create_stocked_product(company, "2.5", code="B-220", name="Φέτα ΠΟΠ", unit=2, cost_cents=800)

    assert export_report(api_client, "stock")[1] == ["B-220", "Φέτα ΠΟΠ", "kg", "2,500", "8,00", "20,00"]
