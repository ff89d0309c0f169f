from datetime import timedelta
from uuid import uuid4

import pytest

from tefteri.companies.models import Role
from tests.catalog.factories import ProductFactory
from tests.clients import create_member_client, get_errors
from tests.companies.factories import MembershipFactory
from tests.documents.factories import create_issued_document

URL = "/api/v1/assistant/messages"


def list_questions(client):
    return [message["question"] for message in client.get(URL).json()["results"]]


def test_history_is_newest_first(ask, api_client):
    ask("πρώτη")
    ask("δεύτερη")

    assert list_questions(api_client) == ["δεύτερη", "πρώτη"]


def test_history_is_private_to_member(ask, create_role_client):
    ask("ΦΠΑ")

    assert list_questions(create_role_client("admin")) == []


def test_history_is_separate_per_company(ask, user, other_company):
    ask("ΦΠΑ")

    assert list_questions(create_member_client(MembershipFactory(company=other_company, user=user))) == []


def test_answers_of_previous_role_are_hidden(ask, membership, api_client):
    ask("ΦΠΑ")
    membership.role = Role.CASHIER
    membership.save()

    assert list_questions(api_client) == []


def test_clearing_deletes_only_own_history(ask, api_client, create_role_client):
    colleague_client = create_role_client("backoffice")
    ask("ΦΠΑ")
    ask("απαιτήσεις", colleague_client)

    api_client.delete(URL)

    assert (list_questions(api_client), list_questions(colleague_client)) == ([], ["απαιτήσεις"])


def test_follow_ups_step_back_through_periods(ask):
    ask("Τι πούλησα αυτόν τον μήνα;")
    ask("και τον προηγούμενο;")

    arguments = ask("και τον προηγούμενο;")["arguments"]

    assert (arguments["date_from"], arguments["date_to"]) == ("2026-11-01", "2026-11-30")


def test_follow_up_steps_back_from_default_period(ask):
    ask("ΦΠΑ")

    assert ask("και το προηγούμενο;")["arguments"]["date_from"] == "2026-10-01"


def test_follow_up_expires(ask, clock):
    ask("πωλήσεις σήμερα")
    clock.shift(timedelta(minutes=31))

    assert ask("και χθες;")["query"] == "unsupported"


def test_follow_up_on_deleted_record_finds_no_sales(ask, company):
    product = ProductFactory(company=company)
    ask("πωλήσεις καφέ σήμερα")
    product.delete()

    assert ask("και χθες;")["status"] == "no_data"


def test_repeated_id_stores_one_message(ask, api_client):
    message_id = uuid4()

    assert ask("ΦΠΑ", id=message_id) == ask("ΦΠΑ", id=message_id)
    assert list_questions(api_client) == ["ΦΠΑ"]


def test_repeated_id_asks_unavailable_model_again(ask, api_client, membership, model):
    create_issued_document(membership)
    model.is_available = False
    message_id = ask("ΦΠΑ")["id"]
    model.is_available = True

    ask("ΦΠΑ", id=message_id)

    assert [message["status"] for message in api_client.get(URL).json()["results"]] == ["answered"]


def test_id_of_colleagues_message_is_not_found(ask, create_role_client):
    response = create_role_client("cashier").post(URL, {"id": ask("ΦΠΑ")["id"], "text": "ΦΠΑ"})

    assert get_errors(response) == [("not_found", "id")]


@pytest.mark.parametrize(
    ("text", "expected_code"), [("α" * 501, "max_length"), (" ", "blank"), ("ΦΠΑ\x00", "null_characters_not_allowed")]
)
def test_invalid_text_is_refused(api_client, text, expected_code):
    assert get_errors(api_client.post(URL, {"text": text})) == [(expected_code, "text")]
