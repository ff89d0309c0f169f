from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company, Plan
from tefteri.companies.roles import ADMIN_ROLES, ALL_ROLES
from tefteri.companies.services.companies import set_company_logo
from tests.accounts.factories import UserFactory
from tests.companies.factories import InvitationFactory, MembershipFactory, build_company_body, create_image_upload
from tests.route_case import SIGNED_IN, RouteRequest, route_case


@route_case("GET /companies", roles=SIGNED_IN)
def list_companies(membership):
    return RouteRequest()


@route_case("POST /companies", roles=SIGNED_IN)
def create_company(membership):
    Company.objects.filter(id=membership.company_id).update(plan=Plan.ENTERPRISE)
    return RouteRequest(body=build_company_body(id=str(membership.company_id)))


@route_case("GET /company", roles=ALL_ROLES)
def get_company(membership):
    return RouteRequest()


@route_case("PATCH /company", roles=ADMIN_ROLES)
def update_company(membership):
    return RouteRequest(body={"allow_negative_stock": True})


@route_case("GET /company/logo", roles=ALL_ROLES)
def get_logo(membership):
    set_company_logo(company=membership.company, user=membership.user, upload=create_image_upload())
    return RouteRequest()


@route_case("POST /company/logo", roles=ADMIN_ROLES)
def upload_logo(membership):
    return RouteRequest(body={"logo": create_image_upload()}, format="multipart")


@route_case("DELETE /company/logo", roles=ADMIN_ROLES)
def remove_logo(membership):
    return RouteRequest()


@route_case("POST /company/leave", roles=ALL_ROLES)
def leave_company(membership):
    Company.objects.filter(id=membership.company_id).update(owner=UserFactory())
    return RouteRequest()


@route_case("GET /plan", roles=SIGNED_IN)
def get_plan(membership):
    return RouteRequest()


@route_case("PUT /plan", roles=SIGNED_IN)
def change_plan(membership):
    return RouteRequest(body={"plan": "enterprise"})


@route_case("GET /provider-credentials", roles=ADMIN_ROLES)
def get_provider_connection(membership):
    return RouteRequest()


@route_case("PUT /provider-credentials", roles=ADMIN_ROLES)
def save_provider_credentials(membership):
    return RouteRequest(body={"user_id": "aigaio", "subscription_key": "key"})


@route_case("GET /audit-entries", roles=ADMIN_ROLES)
def list_audit_entries(membership):
    record_audit_entry(company=membership.company, user=membership.user, action="company.updated")
    return RouteRequest()


@route_case("GET /members", roles=ADMIN_ROLES)
def list_members(membership):
    return RouteRequest()


@route_case("PUT /members/{id}/role", roles=ADMIN_ROLES)
def change_member_role(membership):
    return RouteRequest([MembershipFactory(company=membership.company).id], body={"role": "driver"})


@route_case("DELETE /members/{id}", roles=ADMIN_ROLES)
def remove_member(membership):
    return RouteRequest([MembershipFactory(company=membership.company).id])


@route_case("POST /members/{id}/transfer-ownership", roles=ADMIN_ROLES)
def transfer_ownership(membership):
    return RouteRequest([MembershipFactory(company=membership.company).id])


@route_case("GET /invitations", roles=ADMIN_ROLES)
def list_invitations(membership):
    InvitationFactory(company=membership.company)
    return RouteRequest()


@route_case("POST /invitations", roles=ADMIN_ROLES)
def invite_member(membership):
    return RouteRequest(body={"email": "nikos@example.test", "role": "driver"})


@route_case("DELETE /invitations/{id}", roles=ADMIN_ROLES)
def revoke_invitation(membership):
    return RouteRequest([InvitationFactory(company=membership.company).id])


@route_case("GET /received-invitations", roles=SIGNED_IN)
def list_received_invitations(membership):
    InvitationFactory(email=membership.user.email)
    return RouteRequest()


@route_case("POST /received-invitations/{id}/accept", roles=SIGNED_IN)
def accept_invitation(membership):
    return RouteRequest([InvitationFactory(email=membership.user.email).id])


@route_case("POST /received-invitations/{id}/decline", roles=SIGNED_IN)
def decline_invitation(membership):
    return RouteRequest([InvitationFactory(email=membership.user.email).id])
