"""Production settings. Every deployment-specific value is an environment variable, described in docs/deployment.md."""

import ssl
from pathlib import Path
from typing import Any

import environ

from config import validation
from tefteri.core import limits

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

# Required variables. Start-up stops with the name of a missing one.
SECRET_KEY = env.str("SECRET_KEY")
CREDENTIAL_KEYS = env.list("CREDENTIAL_KEYS")  # Fernet keys. The first encrypts; all decrypt.
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = {"default": env.db("DATABASE_URL")}
REDIS_URL = env.str("REDIS_URL")
EMAIL_HOST = env.str("EMAIL_HOST")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Optional variables.
HTTPS_ONLY = env.bool("HTTPS_ONLY", default=True)
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
DATABASE_SSL_MODE = env.str("DATABASE_SSL_MODE", default="verify-full")
DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=4)
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
S3_BUCKET_NAME = env.str("S3_BUCKET_NAME", default="")
S3_REGION_NAME = env.str("S3_REGION_NAME", default="eu-central-1")
S3_ENDPOINT_URL = env.str("S3_ENDPOINT_URL", default=None)
PROVIDER_URL = env.str("PROVIDER_URL", default="")
PROVIDER_NAME = env.str("PROVIDER_NAME", default="")
PROVIDER_WEBSITE = env.str("PROVIDER_WEBSITE", default="")
PROVIDER_LICENSE = env.str("PROVIDER_LICENSE", default="")
CARD_GATEWAY_URL = env.str("CARD_GATEWAY_URL", default="")
CARD_GATEWAY_KEY = env.str("CARD_GATEWAY_KEY", default="")
LANGUAGE_MODEL_URL = env.str("LANGUAGE_MODEL_URL", default="")
LANGUAGE_MODEL_NAME = env.str("LANGUAGE_MODEL_NAME", default="")
LANGUAGE_MODEL_KEY = env.str("LANGUAGE_MODEL_KEY", default="")
LANGUAGE_MODEL_TIMEOUT_SECONDS = env.float("LANGUAGE_MODEL_TIMEOUT_SECONDS", default=10)
SIGN_IN_CODES_PER_EMAIL_PER_HOUR = env.int("SIGN_IN_CODES_PER_EMAIL_PER_HOUR", default=10)
SIGN_IN_CODES_PER_IP_PER_HOUR = env.int("SIGN_IN_CODES_PER_IP_PER_HOUR", default=100)
REQUESTS_PER_USER_PER_MINUTE = env.int("REQUESTS_PER_USER_PER_MINUTE", default=3000)
LOG_LEVEL = env.str("LOG_LEVEL", default="INFO")

validation.check_not_empty(SECRET_KEY=SECRET_KEY, CREDENTIAL_KEYS=CREDENTIAL_KEYS)
validation.check_credential_keys(CREDENTIAL_KEYS)
if HTTPS_ONLY:
    validation.check_https_urls(
        PROVIDER_URL=PROVIDER_URL, CARD_GATEWAY_URL=CARD_GATEWAY_URL, LANGUAGE_MODEL_URL=LANGUAGE_MODEL_URL
    )

DEBUG = False

DOMAIN_APPS = [
    "tefteri.core",
    "tefteri.accounts",
    "tefteri.companies",
    "tefteri.contacts",
    "tefteri.catalog",
    "tefteri.inventory",
    "tefteri.ledger",
    "tefteri.documents",
    "tefteri.delivery",
    "tefteri.pos",
    "tefteri.banking",
    "tefteri.imports",
    "tefteri.reports",
    "tefteri.assistant",
    "tefteri.privacy",
]
INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "django_filters",
    "drf_spectacular",
    "pgtrigger",
    "tefteri.tax",
    *DOMAIN_APPS,
    "tefteri.documents.summaries",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "tefteri.core.middleware.forbid_caching",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "Europe/Athens"
USE_I18N = False
EMAIL_TIMEOUT = 10
DATA_UPLOAD_MAX_MEMORY_SIZE = limits.MAX_JSON_BODY_BYTES

SECURE_SSL_REDIRECT = HTTPS_ONLY
SECURE_REDIRECT_EXEMPT = [r"^api/v1/health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
CSRF_COOKIE_SECURE = True

DATABASES["default"]["OPTIONS"] = {
    "sslmode": DATABASE_SSL_MODE,
    "pool": {"min_size": 1, "max_size": DATABASE_POOL_SIZE, "timeout": 10},
    **DATABASES["default"].get("OPTIONS", {}),
}

STORAGES: dict[str, dict[str, Any]] = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
if S3_BUCKET_NAME:
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET_NAME,
            "region_name": S3_REGION_NAME,
            "endpoint_url": S3_ENDPOINT_URL,
            "file_overwrite": False,
            # By default a file that is read is held whole in memory.
            "max_memory_size": 10 * limits.MEGABYTE,
        },
    }

CACHES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "OPTIONS": {"MAX_ENTRIES": 10_000}},
}

REDIS_TIMEOUT_SECONDS = 1
CACHES["import_progress"] = {
    "BACKEND": "django.core.cache.backends.redis.RedisCache",
    "LOCATION": REDIS_URL,
    "OPTIONS": {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "socket_timeout": REDIS_TIMEOUT_SECONDS},
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}]},
    }
}

CELERY_BROKER_URL = REDIS_URL
# Without these options, kombu accepts any certificate on a rediss:// address.
CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED} if REDIS_URL.startswith("rediss://") else None
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "max_retries": 0}
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TIMEZONE = TIME_ZONE
# These tasks compute for a long time. A worker process of their own keeps them from delaying transmissions.
CELERY_TASK_ROUTES = {
    "tefteri.imports.tasks.run_import_job": {"queue": "bulk"},
    "tefteri.privacy.tasks.build_company_export": {"queue": "bulk"},
}
TASK_INTERVALS_SECONDS = {
    "tefteri.assistant.tasks.index_record_names": 30,
    "tefteri.accounts.tasks.delete_expired_sign_in_records": 3600,
    "tefteri.documents.tasks.enqueue_due_transmissions": 15,
    "tefteri.imports.tasks.maintain_import_jobs": 60,
    "tefteri.pos.tasks.enqueue_abandoned_operations": 30,
    "tefteri.privacy.tasks.delete_company_files": 300,
    "tefteri.privacy.tasks.maintain_exports": 60,
}
# A run expires when the next is due, so runs do not pile up while the workers are down.
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval, "options": {"expires": interval}}
    for task, interval in TASK_INTERVALS_SECONDS.items()
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["tefteri.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["tefteri.accounts.throttling.RequestRateThrottle"],
    "DEFAULT_RENDERER_CLASSES": ["tefteri.core.renderers.OrjsonRenderer"],
    "DEFAULT_PARSER_CLASSES": ["tefteri.core.parsers.LimitedJsonParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "tefteri.core.parsers.FirstRendererNegotiation",
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "tefteri.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "tefteri.core.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "tefteri.core.exception_handler.handle_exception",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tefteri API",
    "VERSION": "1",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "GET_LIB_DOC_EXCLUDES": "tefteri.companies.api.get_undocumented_classes",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "tefteri.core.openapi.name_enums",
        "tefteri.core.openapi.require_defaulted_response_fields",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": LOG_LEVEL},
    "loggers": {"django": {"handlers": [], "level": LOG_LEVEL}, "httpx": {"level": "WARNING"}},
}
