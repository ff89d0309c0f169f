from uuid import uuid4

from tefteri.pos.models import Shift
from tests.clients import get_errors
from tests.pos.factories import build_sale_line, get_transmitted_document, post_card_sale, post_cash_sale, post_return


def open_shift(client, register, opening_float_cents=5000):
    body = {"register_id": register.id, "opening_float_cents": opening_float_cents}
    return "/api/v1/pos/shifts/" + client.post("/api/v1/pos/shifts", body, "json").json()["shift"]["id"]


def get_expected_cash(client, shift_url):
    return client.get(shift_url).json()["summary"]["expected_cash_cents"]


def close_shift(client, shift_url, counted_cash_cents=0):
    return client.post(f"{shift_url}/close", {"counted_cash_cents": counted_cash_cents}, "json")


def test_drawer_follows_a_sale_and_its_cash_refund(api_client, register):
    shift_url = open_shift(api_client, register)
    sale = get_transmitted_document(post_cash_sale(api_client, register, tendered_cents=1000))
    change_cents = api_client.get(f"/api/v1/pos/receipts/{sale.id}").json()["change_cents"]
    cash_after_sale = get_expected_cash(api_client, shift_url)

    post_return(api_client, register, sale)

    assert (change_cents, cash_after_sale, get_expected_cash(api_client, shift_url)) == (251, 5749, 5000)


def test_first_sale_opens_a_shift_whose_float_can_be_entered_later(api_client, register):
    post_cash_sale(api_client, register)

    shift_url = open_shift(api_client, register)

    assert (Shift.objects.count(), get_expected_cash(api_client, shift_url)) == (1, 5749)


def test_summary_groups_by_payment_method_and_vat_rate(api_client, register, gateway):
    shift_url = open_shift(api_client, register)
    post_cash_sale(api_client, register, [build_sale_line(unit_price_cents=113, vat_category=2)])
    post_card_sale(api_client, register, [build_sale_line(unit_price_cents=1240)], amount_cents=1000)

    summary = api_client.get(shift_url).json()["summary"]

    assert summary["payment_totals"] == [
        {"method": "cash", "amount_cents": 353},
        {"method": "card", "amount_cents": 1000},
    ]
    assert summary["vat_totals"] == [
        {"vat_category": 1, "net_cents": 1000, "vat_cents": 240},
        {"vat_category": 2, "net_cents": 100, "vat_cents": 13},
    ]


def test_repeated_cash_movement_counts_once(api_client, register):
    shift_url = open_shift(api_client, register)
    body = {"id": uuid4(), "amount_cents": -1500}

    for _ in range(2):
        api_client.post(f"{shift_url}/cash-movements", body, "json")

    assert get_expected_cash(api_client, shift_url) == 3500


def test_repeated_closing_keeps_the_first_count(api_client, register):
    shift_url = open_shift(api_client, register)
    close_shift(api_client, shift_url, 4900)

    shift = close_shift(api_client, shift_url, 5000).json()["shift"]

    assert (shift["expected_cash_cents"], shift["counted_cash_cents"]) == (5000, 4900)


def test_closed_shift_takes_no_cash_movement(api_client, register):
    shift_url = open_shift(api_client, register)
    close_shift(api_client, shift_url)

    response = api_client.post(f"{shift_url}/cash-movements", {"amount_cents": 100}, "json")

    assert get_errors(response) == [("shift_closed", None)]


def test_sale_after_closing_opens_a_new_shift(api_client, register):
    shift_url = open_shift(api_client, register)
    close_shift(api_client, shift_url)

    post_cash_sale(api_client, register)

    assert (Shift.objects.count(), get_expected_cash(api_client, shift_url)) == (2, 5000)


def test_shift_stays_open_while_a_split_payment_is_unknown(api_client, register, gateway):
    shift_url = open_shift(api_client, register)
    gateway.mode, gateway.can_resolve = "lost_reply", False
    post_card_sale(api_client, register, amount_cents=500)

    assert get_errors(close_shift(api_client, shift_url)) == [("shift_has_pending_payment", None)]


def test_cashier_cannot_read_a_closed_shift_of_another_member(api_client, register, create_role_client):
    shift_url = open_shift(api_client, register)
    close_shift(api_client, shift_url)

    assert create_role_client("cashier").get(shift_url).status_code == 404
