from tefteri.accounts.sign_in import store_code
from tests.accounts.factories import create_session
from tests.route_case import PUBLIC, SIGNED_IN, RouteRequest, route_case


@route_case("POST /auth/code", roles=PUBLIC)
def request_code(membership):
    return RouteRequest(body={"email": membership.user.email})


@route_case("POST /auth/verify", roles=PUBLIC)
def verify_code(membership):
    store_code(email=membership.user.email, code="123456", ip_address="192.0.2.1")
    return RouteRequest(body={"email": membership.user.email, "code": "123456"})


@route_case("POST /auth/sign-out", roles=SIGNED_IN)
def sign_out(membership):
    return RouteRequest()


@route_case("GET /profile", roles=SIGNED_IN)
def get_profile(membership):
    return RouteRequest()


@route_case("PATCH /profile", roles=SIGNED_IN)
def update_profile(membership):
    return RouteRequest(body={"display_name": "Ελένη"})


@route_case("GET /sessions", roles=SIGNED_IN)
def list_sessions(membership):
    create_session(membership.user)
    return RouteRequest()


@route_case("DELETE /sessions/{id}", roles=SIGNED_IN)
def revoke_session(membership):
    return RouteRequest([create_session(membership.user).id])
