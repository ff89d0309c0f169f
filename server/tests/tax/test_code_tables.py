import pytest

from tefteri.tax.classifications import (
    CATEGORY_LABELS,
    E3_LABELS,
    get_allowed_classifications,
    is_classification_allowed,
)
from tefteri.tax.document_types import DOCUMENT_TYPES, Side, StockEffect, is_country_allowed, resolve_document_type
from tefteri.tax.tax_ids import format_vat_number, is_valid_tax_id


def test_there_are_32_transmitted_types():
    assert sum(row.is_transmitted for row in DOCUMENT_TYPES.values()) == 32


def test_default_series_codes_are_distinct():
    assert len({row.series_code for row in DOCUMENT_TYPES.values()}) == len(DOCUMENT_TYPES)


def test_each_credit_type_accepts_the_types_that_name_it():
    creditable_rows = [row for row in DOCUMENT_TYPES.values() if row.credit_type]

    assert [row.code for row in creditable_rows if row.code not in DOCUMENT_TYPES[row.credit_type].original_types] == []


@pytest.mark.parametrize(
    "row", [row for row in DOCUMENT_TYPES.values() if row.classification_table], ids=lambda row: row.code
)
def test_default_classification_is_allowed(row):
    assert is_classification_allowed(row, category=row.default_category, e3_code=row.default_e3_code or "")


def test_every_allowed_classification_has_a_label():
    tables = [
        get_allowed_classifications(resolve_document_type(code, is_self_billed=is_self_billed))
        for code in DOCUMENT_TYPES
        for is_self_billed in (False, True)
    ]

    assert {category for table in tables for category in table} <= CATEGORY_LABELS.keys()
    assert {code for table in tables for codes in table.values() for code in codes if code} <= E3_LABELS.keys()


def test_retail_e3_code_is_not_allowed_on_an_invoice():
    assert not is_classification_allowed(DOCUMENT_TYPES["1.1"], category="category1_1", e3_code="E3_561_003")


def test_prior_year_income_takes_the_e3_codes_of_the_other_categories():
    assert get_allowed_classifications(DOCUMENT_TYPES["8.1"])["category1_8"] == ("E3_561_001", "E3_562")


def test_self_billed_invoice_is_a_purchase():
    rules = resolve_document_type("1.1", is_self_billed=True)

    assert (rules.side, rules.stock_effect) == (Side.EXPENSE, StockEffect.INCREASE)
    assert (rules.balance_sign, rules.sales_sign, rules.purchases_sign) == (-1, 0, 1)


def test_credit_of_an_acquisition_title_reduces_purchases():
    rules = resolve_document_type("5.1", original_code="3.1")

    assert (rules.side, rules.stock_effect) == (Side.EXPENSE, StockEffect.DECREASE_IF_RETURNED)
    assert (rules.balance_sign, rules.sales_sign, rules.purchases_sign) == (1, 0, -1)


@pytest.mark.parametrize(
    ("code", "expected_countries"), [("1.1", ["GR"]), ("1.2", ["CY"]), ("1.3", ["GB"]), ("1.4", ["GR", "CY", "GB"])]
)
def test_type_fixes_the_region_of_the_counterparty(code, expected_countries):
    countries = [country for country in ("GR", "CY", "GB") if is_country_allowed(DOCUMENT_TYPES[code], country)]

    assert countries == expected_countries


def test_eu_vat_number_with_a_wrong_check_digit_is_invalid():
    assert not is_valid_tax_id("136695977", "DE")


@pytest.mark.parametrize(("country", "expected"), [("GR", "EL123"), ("DE", "DE123"), ("US", "123")])
def test_vat_number_has_a_prefix_only_in_the_eu(country, expected):
    assert format_vat_number("123", country) == expected
