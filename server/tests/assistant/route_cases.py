from tefteri.companies.models import Role
from tefteri.companies.roles import ALL_ROLES
from tests.catalog.factories import ProductFactory
from tests.route_case import RouteRequest, route_case


@route_case("GET /assistant/messages", roles=ALL_ROLES)
def list_messages(membership):
    return RouteRequest()


@route_case("POST /assistant/messages", roles=ALL_ROLES)
def ask_question(membership):
    record_ids = [] if membership.role == Role.DRIVER else [ProductFactory(company=membership.company).id]
    return RouteRequest(body={"text": "απόθεμα καφέ", "record_ids": record_ids})


@route_case("DELETE /assistant/messages", roles=ALL_ROLES)
def clear_history(membership):
    return RouteRequest()
