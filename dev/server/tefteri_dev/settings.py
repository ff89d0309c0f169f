"""The production settings, plus the demo seed command and CORS for the browser preview."""

from corsheaders.defaults import default_headers

from config import settings as production_settings
from config.settings import *  # noqa: F403

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "tefteri_dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]

CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "x-company-id", "cache-control"]
CORS_EXPOSE_HEADERS = ["content-disposition", "date", "retry-after"]
