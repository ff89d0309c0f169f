"""The declaration of a route for tests/test_routes.py. Each domain lists its cases in tests/<domain>/route_cases.py."""

from collections.abc import Callable, Collection
from dataclasses import dataclass, field
from typing import Any

from tefteri.companies.models import Membership

# Values of `roles` for routes that take no X-Company-Id.
PUBLIC = "public"
SIGNED_IN = "signed_in"


@dataclass(frozen=True)
class RouteRequest:
    # The values of the route's {placeholders}, in order.
    path_values: list[Any] = field(default_factory=list)
    body: Any = None
    query: dict[str, Any] = field(default_factory=dict)
    format: str = "json"


@dataclass(frozen=True)
class RouteCase:
    method: str
    path: str
    roles: Collection[str]
    build_request: Callable[[Membership], RouteRequest]

    def __str__(self):
        return f"{self.method} {self.path}"


def route_case(route, *, roles):
    """Declare that `route`, such as "GET /contacts/{id}", succeeds for exactly `roles`.

    The decorated function takes the caller's membership, creates the records that the route needs in that company,
    and returns a RouteRequest that succeeds. It names every ID that the route accepts, because the test replaces
    each in turn with another company's.
    """
    method, path = route.split()
    return lambda build_request: RouteCase(method, path, roles, build_request)
