"""The production settings, with test values for the environment variables."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/tefteri")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.update(
    SECRET_KEY="test-secret-key",
    CREDENTIAL_KEYS="dGVzdC1jcmVkZW50aWFsLWtleS0wMDAwMDAwMDAwMDA=",
    ALLOWED_HOSTS="testserver,localhost,127.0.0.1",
    EMAIL_HOST="localhost",
    DEFAULT_FROM_EMAIL="Tefteri <no-reply@example.test>",
    HTTPS_ONLY="false",
    DATABASE_SSL_MODE="prefer",
    DATABASE_POOL_SIZE="25",
    S3_BUCKET_NAME="",
    PROVIDER_URL="",
    PROVIDER_NAME="Δοκιμαστικός Πάροχος",
    PROVIDER_WEBSITE="https://provider.example.test",
    PROVIDER_LICENSE="TEST-0001",
    CARD_GATEWAY_URL="",
    LANGUAGE_MODEL_URL="",
)

from config.settings import *  # noqa: F403
from config.settings import DATABASES

DATABASES["default"]["ENGINE"] = "tests.database_backend"
DATABASES["default"]["OPTIONS"]["options"] = "-c synchronous_commit=off"

CELERY_BROKER_URL = "memory://"
