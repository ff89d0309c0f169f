from tests.route_case import PUBLIC, RouteRequest, route_case


@route_case("GET /health", roles=PUBLIC)
def get_health(membership):
    return RouteRequest()
