import json
from datetime import date

import pytest

from tefteri.banking.models import BankMovement
from tefteri.banking.services.imports import import_statement
from tefteri.banking.services.matching import match_movement
from tefteri.banking.statements.reader import read_statement
from tefteri.companies.models import Company
from tests.banking.factories import BankMovementFactory, build_upload, read_sample
from tests.clients import get_errors, run_concurrently

HEADER = "Ημερομηνία;Περιγραφή;Ποσό;Αρ. συναλλαγής\n"
DEPOSIT = "16/03/2026;ΚΑΤΑΘΕΣΗ ΑΤΜ;50,00;"


@pytest.fixture
def upload(api_client, account):
    def post_file(content, *, path="import", **options):
        body = {"file": build_upload(content), "options": json.dumps(options)}
        return api_client.post(f"/api/v1/bank-accounts/{account.id}/{path}", body, format="multipart")

    return post_file


def get_counts(response):
    return response.json()["created_count"], response.json()["duplicate_count"]


def test_preview_describes_the_file_and_stores_nothing(upload):
    preview = upload(read_sample("national"), path="import/preview").json()

    names = ("layout", "new_count", "incoming_cents", "outgoing_cents", "balance_difference_cents")
    assert [preview[name] for name in names] == ["national", 5, 196000, 311070, 0]
    assert not BankMovement.objects.exists()


def test_preview_reports_a_balance_that_differs_from_the_banks(upload, account):
    BankMovementFactory(account=account, date=date(2026, 2, 1), amount_cents=1500)

    assert upload(read_sample("piraeus"), path="import/preview").json()["balance_difference_cents"] == -1500


def test_import_updates_the_account_balance(upload, api_client, account):
    upload(read_sample("alpha"))

    assert api_client.get(f"/api/v1/bank-accounts/{account.id}").json()["balance_cents"] == 284930


@pytest.mark.parametrize("bank", ["alpha", "national", "eurobank", "piraeus"])
def test_file_imported_twice_keeps_its_twin_rows_and_adds_nothing(upload, bank):
    assert [get_counts(upload(read_sample(bank))) for _ in range(2)] == [(5, 0), (0, 5)]


def test_same_movements_in_another_layout_add_nothing(upload):
    upload(read_sample("alpha"))

    assert get_counts(upload(read_sample("national"))) == (0, 5)


def test_overlapping_file_adds_only_the_later_twin(upload):
    upload(HEADER + DEPOSIT)

    assert get_counts(upload(f"{HEADER}{DEPOSIT}\n{DEPOSIT}")) == (1, 1)


def test_twin_with_another_bank_reference_is_new(upload):
    upload(f"{HEADER}{DEPOSIT}A1")

    assert get_counts(upload(f"{HEADER}{DEPOSIT}A2")) == (1, 0)


def test_known_reference_with_a_changed_description_is_a_duplicate(upload):
    upload(f"{HEADER}16/03/2026;ΣΕ ΕΚΚΡΕΜΟΤΗΤΑ;50,00;A1")

    assert get_counts(upload(f"{HEADER}{DEPOSIT}A1")) == (0, 1)


def test_movement_entered_by_hand_is_not_imported_again(upload, account):
    BankMovementFactory(account=account, date=date(2026, 3, 16), amount_cents=5000, description="Μετρητά ταμείου")

    assert get_counts(upload(HEADER + DEPOSIT)) == (0, 1)


def test_unknown_layout_is_imported_with_a_mapping(upload):
    upload("Πότε;Πόσα;Τι\n16/03/2026;-7,50;ΠΡΟΜΗΘΕΙΑ", mapping={"date": 0, "amount": 1, "description": 2})

    assert list(BankMovement.objects.values_list("amount_cents", "description")) == [(-750, "ΠΡΟΜΗΘΕΙΑ")]


def test_file_with_one_invalid_row_adds_nothing(upload):
    response = upload(f"{HEADER}{DEPOSIT}\n17/03/2026;ΚΑΤΑΘΕΣΗ;πολλά;")

    assert get_errors(response) == [("table_has_errors", "file")]
    assert not BankMovement.objects.exists()


def test_rows_in_a_locked_period_are_left_out(upload, company):
    company.lock_date = date(2026, 3, 5)
    company.save()

    result = upload(read_sample("alpha")).json()

    assert (result["created_count"], result["locked_count"]) == (3, 2)


def test_import_reads_lock_date_set_after_authentication(membership, account):
    statement = read_statement(read_sample("alpha"))
    Company.objects.update(lock_date=date(2026, 3, 5))

    result = import_statement(membership=membership, account=account, statement=statement)

    assert (result.created_count, result.locked_count) == (3, 2)


def test_undo_deletes_only_that_import(upload, api_client):
    upload(HEADER + DEPOSIT)
    import_id = upload(read_sample("eurobank")).json()["import_id"]

    api_client.delete(f"/api/v1/bank-imports/{import_id}")

    assert BankMovement.objects.count() == 1


def test_undo_is_refused_while_a_movement_is_matched(upload, api_client, membership, contact):
    import_id = upload(HEADER + DEPOSIT).json()["import_id"]
    match_movement(membership=membership, movement=BankMovement.objects.get(), remainder_contact=contact)

    assert get_errors(api_client.delete(f"/api/v1/bank-imports/{import_id}")) == [("bank_movement_is_matched", None)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_of_one_file_add_it_once(membership, account):
    statement = read_statement(read_sample("eurobank"))

    run_concurrently([lambda: import_statement(membership=membership, account=account, statement=statement)] * 4)

    assert BankMovement.objects.count() == 5
