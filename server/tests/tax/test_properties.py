from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tefteri.tax.credits import prorate_amount, prorate_line_amounts
from tefteri.tax.rounding import round_half_away_from_zero
from tefteri.tax.totals import LineAmounts, add_vat, calculate_line_amounts, calculate_totals, remove_vat
from tefteri.tax.vat import VAT_CATEGORIES

cents = st.integers(0, 99_999_999_999) | st.integers(0, 300)
quantities = st.decimals("0.001", "1000", places=3)
vat_categories = st.sampled_from(list(VAT_CATEGORIES))


def calculate_amounts(quantity, unit_price_cents, vat_category, prices_include_vat):
    return calculate_line_amounts(
        quantity=quantity,
        unit_price_cents=unit_price_cents,
        discount_cents=0,
        vat_category=vat_category,
        prices_include_vat=prices_include_vat,
    )


@given(st.decimals(-(10**9), 10**9, places=1) | st.decimals(-10, 10, places=4))
def test_rounding_agrees_with_the_decimal_module(value):
    assert round_half_away_from_zero(value) == value.to_integral_value(ROUND_HALF_UP)


@given(cents, vat_categories)
def test_removing_vat_undoes_adding_it(net_cents, vat_category):
    assert remove_vat(add_vat(net_cents, vat_category), vat_category) == net_cents


@given(quantities, cents, vat_categories, st.booleans())
def test_line_vat_is_within_a_cent_of_its_rate(quantity, price_cents, vat_category, prices_include_vat):
    amounts = calculate_amounts(quantity, price_cents, vat_category, prices_include_vat)

    assert abs(100 * amounts.vat_cents - amounts.net_cents * VAT_CATEGORIES[vat_category].rate_percent) < 100


@given(st.lists(st.tuples(st.integers(1, 50), cents, vat_categories), max_size=20))
def test_receipt_total_is_the_sum_of_its_shelf_prices(items):
    lines = [calculate_amounts(Decimal(count), price, category, True) for count, price, category in items]

    assert calculate_totals(lines).gross_cents == sum(count * price for count, price, _ in items)


@given(st.lists(quantities, min_size=1, max_size=12), cents, vat_categories, st.booleans())
@example([Decimal(1)] * 10, 4, 1, True)
@example([Decimal(1)] * 100, 50, 2, False)
def test_partial_credits_are_never_negative_and_sum_to_the_original(
    credited_quantities, price_cents, vat_category, prices_include_vat
):
    remaining_quantity = sum(credited_quantities)
    remaining = calculate_amounts(remaining_quantity, price_cents, vat_category, prices_include_vat)

    for quantity in credited_quantities:
        credit = prorate_line_amounts(
            remaining=remaining,
            quantity=quantity,
            remaining_quantity=remaining_quantity,
            prices_include_vat=prices_include_vat,
        )
        assert min(credit.net_cents, credit.vat_cents) >= 0
        remaining = LineAmounts(remaining.net_cents - credit.net_cents, remaining.vat_cents - credit.vat_cents)
        remaining_quantity -= quantity

    assert remaining == LineAmounts(0, 0)


def test_prorate_amount_refuses_more_than_remains():
    with pytest.raises(ValueError, match="remaining_quantity 2"):
        prorate_amount(remaining_cents=100, quantity=3, remaining_quantity=2)
