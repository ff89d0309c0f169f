from datetime import date

import pytest

from tefteri.banking.selectors import get_printed_bank_accounts
from tests.banking.factories import BankAccountFactory, BankMovementFactory
from tests.clients import get_errors


def post_account(client, iban):
    return client.post("/api/v1/bank-accounts", {"name": "Όψεως", "iban": iban})


def post_movement(client, account, **overrides):
    body = {"account_id": str(account.id), "date": "2026-03-02", "amount_cents": -250, "description": "Προμήθεια"}
    return client.post("/api/v1/bank-movements", body | overrides)


def test_iban_is_stored_compact_and_in_upper_case(api_client):
    assert post_account(api_client, "gr16 0110 1250 0000 0001 2300 695").json()["iban"] == "GR1601101250000000012300695"


@pytest.mark.parametrize("iban", ["GR1601101250000000012300696", "GR16011012500000000123006", "ΩΩ16", "GR"])
def test_invalid_iban_is_refused(api_client, iban):
    assert get_errors(post_account(api_client, iban)) == [("invalid_iban", "iban")]


def test_duplicate_iban_is_refused(api_client, account):
    assert get_errors(post_account(api_client, account.iban)) == [("bank_account_exists", "iban")]


def test_account_sums_its_movements_and_counts_the_pending_ones(api_client, account):
    BankMovementFactory(account=account, amount_cents=1000, date=date(2026, 3, 1))
    BankMovementFactory(account=account, amount_cents=700, date=date(2026, 3, 1))
    BankMovementFactory(account=account, amount_cents=-250, date=date(2026, 3, 9), is_ignored=True)

    [row] = api_client.get("/api/v1/bank-accounts").json()

    assert (row["balance_cents"], row["pending_count"], row["last_movement_date"]) == (401450, 2, "2026-03-09")


def test_account_with_movements_cannot_be_deleted(api_client, account):
    BankMovementFactory(account=account)

    assert get_errors(api_client.delete(f"/api/v1/bank-accounts/{account.id}")) == [("bank_account_in_use", None)]


def test_archived_and_private_accounts_are_not_printed(company, account):
    BankAccountFactory(company=company, iban="DE89370400440532013000", is_archived=True)
    BankAccountFactory(company=company, iban="GB29NWBK60161331926819", is_printed=False)

    assert get_printed_bank_accounts(company) == ["Εθνική όψεως: GR16 0110 1250 0000 0001 2300 695"]


def test_movement_entered_by_hand_is_unmatched(api_client, account):
    movement = post_movement(api_client, account).json()

    assert (movement["status"], movement["remaining_cents"], movement["import_id"]) == ("unmatched", 250, None)


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"amount_cents": 0}, ("invalid", "amount_cents")),
        ({"date": "2999-01-01"}, ("bank_date_out_of_range", "date")),
        ({"date": "0001-01-01"}, ("bank_date_out_of_range", "date")),
        ({"date": "2025-12-31"}, ("period_locked", "date")),
    ],
)
def test_invalid_movement_is_refused(api_client, company, account, overrides, expected_error):
    company.lock_date = date(2025, 12, 31)
    company.save()

    assert get_errors(post_movement(api_client, account, **overrides)) == [expected_error]


def test_ignored_movement_leaves_the_pending_list(api_client, account):
    movement = BankMovementFactory(account=account)

    api_client.patch(f"/api/v1/bank-movements/{movement.id}", {"is_ignored": True})

    assert api_client.get("/api/v1/bank-movements", {"state": "pending"}).json()["results"] == []
    assert len(api_client.get("/api/v1/bank-movements", {"state": "done"}).json()["results"]) == 1


def test_opening_balance_before_a_locked_movement_cannot_change(api_client, company, account):
    company.lock_date = BankMovementFactory(account=account, date=date(2025, 12, 31)).date
    company.save()

    response = api_client.patch(f"/api/v1/bank-accounts/{account.id}", {"opening_balance_cents": 1})

    assert get_errors(response) == [("period_locked", "opening_balance_cents")]


def test_account_with_a_locked_movement_can_be_renamed(api_client, company, account):
    company.lock_date = BankMovementFactory(account=account, date=date(2025, 12, 31)).date
    company.save()
    body = {"name": "Μισθοδοσίας", "opening_balance_cents": account.opening_balance_cents}

    assert api_client.patch(f"/api/v1/bank-accounts/{account.id}", body).json()["name"] == "Μισθοδοσίας"
