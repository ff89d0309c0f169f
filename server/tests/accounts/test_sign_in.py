import logging
import re
from datetime import timedelta
from smtplib import SMTPException

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from tefteri.accounts.models import SignInCode, Token, User
from tests.accounts.factories import UserFactory
from tests.clients import get_errors, run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "eleni@example.test"


def post_code_request(email=EMAIL):
    return APIClient().post("/api/v1/auth/code", {"email": email})


def request_code(email=EMAIL):
    post_code_request(email)
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL):
    return APIClient().post("/api/v1/auth/verify", {"email": email, "code": code})


def send_incorrect_codes(correct_code, count):
    incorrect_code = "000000" if correct_code != "000000" else "111111"
    return [verify_code(incorrect_code) for _ in range(count)]


def test_emailed_code_gives_a_working_token():
    token = verify_code(request_code()).json()["token"]

    response = APIClient().get("/api/v1/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_email_is_case_insensitive():
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code("Eleni@Example.test"), "ELENI@example.TEST")

    assert response.json()["user"]["id"] == str(user.id)


def test_known_and_unknown_addresses_get_the_same_reply():
    UserFactory(email=EMAIL)

    responses = [post_code_request(EMAIL), post_code_request("unknown@example.test")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


def test_requesting_a_code_creates_no_user():
    request_code()

    assert not User.objects.exists()


def test_code_and_token_are_not_stored():
    code = request_code()
    token = verify_code(code).json()["token"]

    assert code not in SignInCode.objects.values_list().get()
    assert token not in Token.objects.values_list().get()


def test_code_and_token_are_not_logged(caplog):
    caplog.set_level(logging.DEBUG)
    code = request_code()
    token = verify_code(code).json()["token"]
    verify_code(code)

    assert "Bad Request: /api/v1/auth/verify" in caplog.text
    assert code not in caplog.text
    assert token not in caplog.text


def test_code_is_single_use():
    code = request_code()
    verify_code(code)

    assert get_errors(verify_code(code)) == [("sign_in_code_expired", "code")]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(595, 200), (600, 400)])
def test_code_lasts_ten_minutes(time_machine, elapsed_seconds, expected_status):
    code = request_code()

    time_machine.move_to(timezone.now() + timedelta(seconds=elapsed_seconds))

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(monkeypatch):
    random_numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(random_numbers))
    request_code()
    request_code()

    assert [verify_code(code).status_code for code in ["000042", "000043"]] == [400, 200]


def test_incorrect_code_reports_the_remaining_attempts():
    [response] = send_incorrect_codes(request_code(), 1)

    assert response.json()["errors"][0]["params"] == {"remaining_attempts": 4}


def test_five_incorrect_codes_lock_out_the_correct_one():
    code = request_code()
    send_incorrect_codes(code, 5)

    response = verify_code(code)

    assert (response.status_code, get_errors(response)) == (429, [("sign_in_locked", None)])


def test_new_code_gives_no_further_attempts():
    send_incorrect_codes(request_code(), 4)

    [response] = send_incorrect_codes(request_code(), 1)

    assert get_errors(response) == [("sign_in_locked", None)]


def test_lockout_ends_after_fifteen_minutes(time_machine):
    send_incorrect_codes(request_code(), 5)

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert verify_code(request_code()).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_share_the_five_attempts():
    code = request_code()

    responses = run_concurrently([lambda: send_incorrect_codes(code, 1)[0]] * 10)

    assert sorted(response.status_code for response in responses) == [400] * 4 + [429] * 6


def test_codes_are_limited_per_address(settings):
    settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 2

    assert [post_code_request().status_code for _ in range(3)] == [204, 204, 429]


def test_codes_are_limited_per_ip_address(settings):
    settings.SIGN_IN_CODES_PER_IP_PER_HOUR = 2

    assert [post_code_request(f"user{index}@example.test").status_code for index in range(3)] == [204, 204, 429]


def test_mail_failure_is_reported_and_keeps_the_previous_code(monkeypatch):
    def refuse_mail(*args, **kwargs):
        raise SMTPException

    code = request_code()
    monkeypatch.setattr("tefteri.core.mail.send_mail", refuse_mail)

    assert get_errors(post_code_request()) == [("email_unavailable", None)]
    assert verify_code(code).status_code == 200
