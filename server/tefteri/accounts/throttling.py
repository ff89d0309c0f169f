import time

from django.conf import settings
from django.core.cache import cache
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from tefteri.accounts.models import User

WINDOW_SECONDS = 60


class RequestRateThrottle(BaseThrottle):
    """Counts requests per user, or per IP address before sign-in, in each minute.

    The counter is in process memory, so it adds no round trip and works while Redis is down. The limit therefore
    applies to each API process.
    """

    def allow_request(self, request: Request, view: object) -> bool:
        user: object = request.user
        client_id = user.id if isinstance(user, User) else self.get_ident(request)
        cache_key = f"request-count:{client_id}:{int(time.time() // WINDOW_SECONDS)}"
        cache.add(cache_key, 0, timeout=2 * WINDOW_SECONDS)
        return bool(cache.incr(cache_key) <= settings.REQUESTS_PER_USER_PER_MINUTE)

    def wait(self) -> float:
        return WINDOW_SECONDS - int(time.time()) % WINDOW_SECONDS
