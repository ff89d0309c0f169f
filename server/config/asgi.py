import os
from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the models, so it comes before the consumer's import.
http_application = get_asgi_application()

from tefteri.companies.consumers import EventConsumer  # noqa: E402

# Django's stubs type `path` for HTTP views only.
websocket_routes: list[Any] = [path("api/v1/events", cast(Any, EventConsumer.as_asgi()))]

application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(websocket_routes)})
