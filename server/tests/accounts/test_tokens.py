from datetime import timedelta

import pytest
from django.core.serializers import serialize
from django.utils import timezone

from tefteri.accounts.models import SignInCode, Token
from tefteri.accounts.sign_in import store_code
from tefteri.accounts.tasks import delete_expired_sign_in_records
from tefteri.accounts.tokens import create_token, hash_token_key
from tefteri.companies.authentication import authenticate_membership
from tefteri.companies.models import Membership
from tests.accounts.factories import create_session
from tests.clients import create_user_client, get_errors


@pytest.mark.parametrize("path", ["/api/v1/profile", "/api/v1/company"])
def test_token_expires_after_thirty_idle_days(api_client, time_machine, path):
    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert api_client.get(path).status_code == 401


@pytest.mark.parametrize("path", ["/api/v1/profile", "/api/v1/company"])
def test_use_extends_the_token(api_client, time_machine, path):
    time_machine.move_to(timezone.now() + timedelta(days=20))
    api_client.get(path)
    time_machine.shift(timedelta(days=20))

    assert api_client.get(path).status_code == 200


def test_sign_out_revokes_only_the_current_token(api_client, user):
    other_client = create_user_client(user)

    api_client.post("/api/v1/auth/sign-out")

    assert [client.get("/api/v1/profile").status_code for client in [api_client, other_client]] == [401, 200]


def test_session_list_marks_the_current_device(api_client, user):
    create_session(user, device_name="iPad")

    sessions = api_client.get("/api/v1/sessions").json()["results"]

    assert [(session["device_name"], session["is_current"]) for session in sessions] == [("iPad", False), ("", True)]


def test_revoked_session_is_signed_out(user):
    lost_client = create_user_client(user)
    session_id = Token.objects.get().id

    create_user_client(user).delete(f"/api/v1/sessions/{session_id}")

    assert lost_client.get("/api/v1/profile").status_code == 401


def test_profile_update_ignores_the_email(api_client, user):
    response = api_client.patch("/api/v1/profile", {"display_name": "Ελένη", "email": "other@example.test"})

    assert response.json() == {"id": str(user.id), "email": user.email, "display_name": "Ελένη"}


def test_company_request_loads_token_membership_and_company_in_one_query(api_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        api_client.get("/api/v1/company")


def test_authenticated_records_equal_those_that_the_orm_loads(membership):
    key_hash = hash_token_key(create_token(user=membership.user))

    authenticated = authenticate_membership(key_hash=key_hash, company_id=membership.company_id)

    stored = Membership.objects.get(id=membership.id)
    records = [authenticated, authenticated.company, authenticated.user]
    assert serialize("python", records) == serialize("python", [stored, stored.company, stored.user])


def test_replies_forbid_caching(api_client):
    assert api_client.get("/api/v1/company").headers["Cache-Control"] == "no-store"


def test_company_request_needs_the_company_header(user):
    assert get_errors(create_user_client(user).get("/api/v1/company")) == [("company_required", None)]


def test_requests_are_limited_per_minute(api_client, settings, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    settings.REQUESTS_PER_USER_PER_MINUTE = 2

    assert [api_client.get("/api/v1/company").status_code for _ in range(3)] == [200, 200, 429]


def test_periodic_task_deletes_expired_codes_and_tokens(user, time_machine):
    store_code(email=user.email, code="123456", ip_address="192.0.2.1")
    create_session(user)
    time_machine.move_to(timezone.now() + timedelta(days=31))
    current_session = create_session(user)

    delete_expired_sign_in_records()

    assert (list(Token.objects.all()), SignInCode.objects.count()) == ([current_session], 0)
