from decimal import Decimal

from tefteri.tax.classifications import Classification, get_default_classification
from tefteri.tax.credits import prorate_line_amounts
from tefteri.tax.document_types import resolve_document_type
from tefteri.tax.line_defaults import get_default_vat
from tefteri.tax.other_taxes import TaxKind
from tefteri.tax.tax_ids import is_valid_tax_id, normalize_tax_id
from tefteri.tax.totals import (
    LineAmounts,
    calculate_discount,
    calculate_line_amounts,
    calculate_other_tax,
    calculate_totals,
)
from tests.tax.vectors import parametrize_vectors


def get_amounts(row):
    return LineAmounts(row["net_cents"], row["vat_cents"])


def resolve_vector_type(vector):
    return resolve_document_type(
        vector["document_type"], is_self_billed=vector["is_self_billed"], original_code=vector["original_type"]
    )


@parametrize_vectors("lines")
def test_line_amounts(vector):
    amounts = calculate_line_amounts(
        quantity=Decimal(vector["quantity"]),
        unit_price_cents=vector["unit_price_cents"],
        discount_cents=vector["discount_cents"],
        vat_category=vector["vat_category"],
        prices_include_vat=vector["prices_include_vat"],
    )

    assert amounts == get_amounts(vector)


@parametrize_vectors("discounts")
def test_percentage_discount(vector):
    discount_cents = calculate_discount(
        quantity=Decimal(vector["quantity"]),
        unit_price_cents=vector["unit_price_cents"],
        discount_percent=Decimal(vector["discount_percent"]),
    )

    assert discount_cents == vector["discount_cents"]


@parametrize_vectors("other_taxes")
def test_other_tax(vector):
    amount_cents = calculate_other_tax(
        kind=TaxKind(vector["kind"]),
        code=vector["code"],
        base_cents=vector["base_cents"],
        unit_count=vector["unit_count"],
        entered_cents=vector["entered_cents"],
    )

    assert amount_cents == vector["amount_cents"]


@parametrize_vectors("totals")
def test_totals(vector):
    totals = calculate_totals(
        map(get_amounts, vector["lines"]),
        [(TaxKind(tax["kind"]), tax["amount_cents"]) for tax in vector["other_taxes"]],
    )

    names = ("net_cents", "vat_cents", "stamp_duty_cents", "gross_cents")
    assert [getattr(totals, name) for name in names] == [vector[name] for name in names]


@parametrize_vectors("credits")
def test_successive_credits(vector):
    remaining, remaining_quantity = get_amounts(vector), Decimal(vector["quantity"])

    for credit in vector["credits"]:
        amounts = prorate_line_amounts(
            remaining=remaining,
            quantity=Decimal(credit["quantity"]),
            remaining_quantity=remaining_quantity,
            prices_include_vat=vector["prices_include_vat"],
        )
        assert amounts == get_amounts(credit)
        remaining = LineAmounts(remaining.net_cents - amounts.net_cents, remaining.vat_cents - amounts.vat_cents)
        remaining_quantity -= Decimal(credit["quantity"])


@parametrize_vectors("tax_ids")
def test_tax_id(vector):
    tax_id = normalize_tax_id(vector["input"], vector["country"])

    assert (tax_id, is_valid_tax_id(tax_id, vector["country"])) == (vector["normalized"], vector["is_valid"])


@parametrize_vectors("line_defaults")
def test_default_classification(vector):
    classification = get_default_classification(
        resolve_vector_type(vector), preferred_category=vector["preferred_category"]
    )

    assert classification == (vector["category"] and Classification(vector["category"], vector["e3_code"]))


@parametrize_vectors("line_defaults")
def test_default_vat(vector):
    default_vat = get_default_vat(resolve_vector_type(vector), is_company_exempt=vector["is_company_exempt"])

    assert default_vat == (vector["vat_category"], vector["exemption_code"])
