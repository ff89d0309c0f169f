"""Tries every route as every role, without a token, and as the admin of another company."""

import pytest
from django.db import transaction
from rest_framework.test import APIClient

from tefteri.companies.models import Role
from tests.accounts.factories import UserFactory
from tests.clients import create_member_client
from tests.companies.factories import MembershipFactory, get_owner_membership
from tests.route_case import PUBLIC, SIGNED_IN
from tests.route_runner import (
    UUID_PATTERN,
    find_ids,
    find_routes,
    format_route,
    get_stored_ids,
    load_route_cases,
    replace_request_value,
    send_request,
)

CASES = load_route_cases()
PRIVATE_CASES = [case for case in CASES if case.roles != PUBLIC]
COMPANY_CASES = [case for case in PRIVATE_CASES if case.roles != SIGNED_IN]


def test_every_route_has_a_case():
    assert sorted(set(find_routes())) == sorted({format_route(case.method, case.path) for case in CASES})


@pytest.mark.parametrize("case", [case for case in CASES if case not in COMPANY_CASES], ids=str)
def test_route_without_a_company_succeeds(case, membership):
    request = case.build_request(membership)
    client = APIClient() if case.roles == PUBLIC else create_member_client(membership)

    response, body = send_request(client, case, request)

    assert response.status_code in range(200, 300), body


@pytest.mark.parametrize("case", COMPANY_CASES, ids=str)
def test_route_succeeds_for_each_allowed_role(case, company, membership):
    for role in sorted(case.roles):
        with transaction.atomic():
            company.refresh_from_db()
            caller = membership if role == Role.ADMIN else MembershipFactory(company=company, role=role)
            request = case.build_request(caller)

            response, body = send_request(create_member_client(caller), case, request)

            assert response.status_code in range(200, 300), f"{role}: {body}"
            transaction.set_rollback(True)


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=str)
def test_route_refuses_every_other_caller(case, membership, create_role_client):
    request = case.build_request(membership)
    callers = {"no token": (APIClient(headers={"X-Company-Id": str(membership.company_id)}), 401)}
    if case.roles != SIGNED_IN:
        outsider = MembershipFactory.build(company=membership.company, user=UserFactory())
        callers["no membership"] = (create_member_client(outsider), 404)
        callers |= {role: (create_role_client(role), 403) for role in set(Role) - set(case.roles)}

    for caller_name, (client, expected_status) in callers.items():
        response, body = send_request(client, case, request)

        assert response.status_code == expected_status, f"{caller_name}: {body}"


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=str)
def test_route_hides_the_records_of_another_company(case, membership, request):
    """The own request reveals no foreign ID, and fails when any one of its IDs is replaced by a foreign one."""
    foreign_request = case.build_request(membership)
    foreign_ids = get_stored_ids()
    caller = get_owner_membership(request.getfixturevalue("other_company"))
    client = create_member_client(caller)
    own_request = case.build_request(caller)

    for location, foreign_id in find_ids(foreign_request, foreign_ids):
        response, body = send_request(client, case, replace_request_value(own_request, location, foreign_id))
        if location[0] == "query":
            # A filter may answer with an empty list instead.
            assert response.status_code < 500
            assert not set(UUID_PATTERN.findall(body)) & foreign_ids - {str(foreign_id)}, location
        else:
            assert response.status_code == 404, f"{location}: {body}"

    response, body = send_request(client, case, own_request)
    assert response.status_code in range(200, 300), body
    assert not set(UUID_PATTERN.findall(body)) & foreign_ids
