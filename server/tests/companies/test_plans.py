from functools import partial

import pytest

from tefteri.companies.models import AuditEntry, Company
from tests.accounts.factories import UserFactory
from tests.clients import create_user_client, get_errors, run_concurrently
from tests.companies.factories import build_company_body, build_tax_id


def post_company(client, **overrides):
    return client.post("/api/v1/companies", build_company_body(**overrides))


def put_plan(client, plan):
    return client.put("/api/v1/plan", {"plan": plan})


def test_basic_plan_refuses_a_second_company(api_client):
    response = post_company(api_client)

    assert (response.status_code, get_errors(response)) == (403, [("plan_upgrade_required", None)])


def test_limit_counts_owned_companies_and_not_memberships(create_role_client):
    assert post_company(create_role_client("accountant")).status_code == 201


def test_second_company_inherits_the_enterprise_plan(api_client):
    put_plan(api_client, "enterprise")

    assert post_company(api_client).json()["plan"] == "enterprise"


def test_owner_cannot_have_one_tax_id_twice(api_client, company):
    put_plan(api_client, "enterprise")

    assert get_errors(post_company(api_client, tax_id=company.tax_id)) == [("company_tax_id_taken", "tax_id")]


def test_plan_change_is_audited(api_client):
    put_plan(api_client, "enterprise")

    assert AuditEntry.objects.values_list("action", "details").get() == ("plan.changed", {"plan": "enterprise"})


def test_admin_who_is_not_the_owner_cannot_change_the_plan(create_role_client):
    assert get_errors(put_plan(create_role_client("admin"), "enterprise")) == [("owner_required", None)]


def test_owner_of_two_companies_cannot_return_to_basic(api_client):
    put_plan(api_client, "enterprise")
    post_company(api_client)

    assert get_errors(put_plan(api_client, "basic")) == [("too_many_companies_for_plan", None)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_company_on_basic():
    user = UserFactory()
    requests = [partial(post_company, create_user_client(user), tax_id=build_tax_id(index)) for index in range(8)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201] + [403] * 7
    assert Company.objects.count() == 1
