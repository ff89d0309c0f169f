from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

Handler = Callable[[HttpRequest], HttpResponseBase]


def forbid_caching(get_response: Handler) -> Handler:
    """Keep replies out of HTTP caches. The one on iOS is on disk, keyed by URL alone, and outlives a sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.headers["Cache-Control"] = "no-store"
        return response

    return handle_request
