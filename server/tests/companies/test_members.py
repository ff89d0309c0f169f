from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from tefteri.companies.models import Invitation, Membership, Plan
from tefteri.companies.services import invitations
from tests.accounts.factories import UserFactory
from tests.clients import create_member_client, create_user_client, get_errors, run_concurrently
from tests.companies.factories import CompanyFactory, InvitationFactory, MembershipFactory


@pytest.fixture
def cashier(company):
    return MembershipFactory(company=company, role="cashier")


def send_invitation(client, email="nikos@example.test", role="driver"):
    return client.post("/api/v1/invitations", {"email": email, "role": role})


def answer_invitation(email, invitation_id, answer):
    return create_user_client(UserFactory(email=email)).post(f"/api/v1/received-invitations/{invitation_id}/{answer}")


def transfer_ownership(client, member):
    return client.post(f"/api/v1/members/{member.id}/transfer-ownership")


def test_invitation_email_names_the_company_verbatim(api_client, company):
    api_client.patch("/api/v1/company", {"name": "Άλφα & <Βήτα>"})

    send_invitation(api_client)

    assert mail.outbox[0].to == ["nikos@example.test"]
    assert "«Άλφα & <Βήτα>»" in mail.outbox[0].body


def test_accepted_invitation_gives_its_role(api_client, company):
    invitation_id = send_invitation(api_client, email="Nikos@Example.test").json()["id"]

    joined_company = answer_invitation("nikos@example.test", invitation_id, "accept").json()

    assert (joined_company["id"], joined_company["role"]) == (str(company.id), "driver")


def test_declined_invitation_is_removed_without_a_membership(api_client, company):
    answer_invitation("nikos@example.test", send_invitation(api_client).json()["id"], "decline")

    assert (api_client.get("/api/v1/invitations").json()["results"], company.memberships.count()) == ([], 1)


def test_expired_invitation_cannot_be_accepted(company):
    invitation = InvitationFactory(company=company, expires_at=timezone.now() - timedelta(seconds=1))

    assert answer_invitation(invitation.email, invitation.id, "accept").status_code == 404


def test_second_invitation_replaces_the_first(api_client):
    send_invitation(api_client, role="driver")
    send_invitation(api_client, role="cashier")

    assert [invitation["role"] for invitation in api_client.get("/api/v1/invitations").json()["results"]] == ["cashier"]


def test_member_cannot_be_invited(api_client, cashier):
    assert get_errors(send_invitation(api_client, email=cashier.user.email)) == [("already_member", "email")]


def test_invitations_are_limited_per_day(api_client, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_INVITATIONS_PER_DAY", 2)

    assert [send_invitation(api_client).status_code for _ in range(3)] == [201, 201, 429]


def test_role_change_applies_to_the_next_request(api_client, cashier):
    cashier_client = create_member_client(cashier)

    api_client.put(f"/api/v1/members/{cashier.id}/role", {"role": "admin"})

    assert cashier_client.get("/api/v1/members").status_code == 200


def test_removal_applies_to_the_next_request(api_client, cashier):
    cashier_client = create_member_client(cashier)

    api_client.delete(f"/api/v1/members/{cashier.id}")

    assert get_errors(cashier_client.get("/api/v1/company")) == [("company_not_found", None)]


def test_owner_cannot_be_demoted(create_role_client, membership):
    response = create_role_client("admin").put(f"/api/v1/members/{membership.id}/role", {"role": "driver"})

    assert get_errors(response) == [("owner_must_stay_admin", None)]


def test_owner_cannot_be_removed(create_role_client, membership):
    response = create_role_client("admin").delete(f"/api/v1/members/{membership.id}")

    assert get_errors(response) == [("owner_must_stay_admin", None)]


def test_owner_can_leave_only_after_a_transfer(api_client, cashier):
    assert api_client.post("/api/v1/company/leave").status_code == 409
    transfer_ownership(api_client, cashier)
    assert api_client.post("/api/v1/company/leave").status_code == 204


def test_new_owner_becomes_an_admin(api_client, cashier):
    member = transfer_ownership(api_client, cashier).json()

    assert (member["role"], member["is_owner"]) == ("admin", True)


def test_only_the_owner_transfers_the_ownership(create_role_client, cashier):
    assert get_errors(transfer_ownership(create_role_client("admin"), cashier)) == [("owner_required", None)]


def test_transfer_respects_the_plan_limit_of_the_new_owner(api_client, cashier):
    CompanyFactory(owner=cashier.user)

    assert get_errors(transfer_ownership(api_client, cashier)) == [("new_owner_plan_too_small", None)]


def test_transferred_company_takes_the_plan_of_the_new_owner(api_client, cashier):
    CompanyFactory(owner=cashier.user, plan=Plan.ENTERPRISE)

    transfer_ownership(api_client, cashier)

    assert api_client.get("/api/v1/company").json()["plan"] == "enterprise"


@pytest.mark.django_db(transaction=True)
def test_concurrent_transfer_and_removal_keep_an_admin_owner(api_client, create_role_client, cashier, company):
    other_admin_client = create_role_client("admin")

    run_concurrently(
        [
            lambda: transfer_ownership(api_client, cashier),
            lambda: other_admin_client.delete(f"/api/v1/members/{cashier.id}"),
        ]
    )

    company.refresh_from_db()
    assert Membership.objects.get(company=company, user=company.owner).role == "admin"


def test_removing_an_admin_revokes_only_their_invitations(api_client, company):
    admin = MembershipFactory(company=company, role="admin")
    InvitationFactory(company=company, invited_by=admin.user)
    owner_invitation = InvitationFactory(company=company)

    api_client.delete(f"/api/v1/members/{admin.id}")

    assert list(Invitation.objects.all()) == [owner_invitation]


def test_demoting_an_admin_revokes_their_invitations(api_client, company):
    admin = MembershipFactory(company=company, role="admin")
    InvitationFactory(company=company, invited_by=admin.user)

    api_client.put(f"/api/v1/members/{admin.id}/role", {"role": "cashier"})

    assert not Invitation.objects.exists()
