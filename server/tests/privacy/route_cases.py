from tefteri.companies.roles import ADMIN_ROLES
from tests.documents.factories import create_issued_document
from tests.privacy.factories import create_completed_export
from tests.route_case import SIGNED_IN, RouteRequest, route_case


@route_case("GET /exports", roles=ADMIN_ROLES)
def list_exports(membership):
    create_completed_export(membership.company)
    return RouteRequest()


@route_case("POST /exports", roles=ADMIN_ROLES)
def start_export(membership):
    return RouteRequest()


@route_case("GET /exports/{id}/archive", roles=ADMIN_ROLES)
def download_archive(membership):
    return RouteRequest([create_completed_export(membership.company).id])


@route_case("GET /tax-records", roles=ADMIN_ROLES)
def download_tax_records(membership):
    create_issued_document(membership)
    return RouteRequest()


@route_case("GET /account/deletion-preview", roles=SIGNED_IN)
def get_deletion_preview(membership):
    return RouteRequest()


@route_case("DELETE /account", roles=SIGNED_IN)
def delete_account(membership):
    return RouteRequest(body={"confirmation": membership.user.email})
