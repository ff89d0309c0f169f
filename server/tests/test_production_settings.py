"""Starts Django with config.settings and only the required variables."""

import json
import os
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings
from django.core.management.utils import get_random_secret_key

REQUIRED_VARIABLES = {
    "SECRET_KEY": "x" + get_random_secret_key(),
    "CREDENTIAL_KEYS": Fernet.generate_key().decode(),
    "ALLOWED_HOSTS": "api.example.test",
    "DATABASE_URL": "postgres://tefteri@database.example.test/tefteri",
    "REDIS_URL": "rediss://redis.example.test/0",
    "EMAIL_HOST": "smtp.example.test",
    "DEFAULT_FROM_EMAIL": "no-reply@example.test",
}


def run_python(*arguments, **variables):
    environment = {"PATH": os.environ["PATH"], **REQUIRED_VARIABLES, **variables}
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_python("manage.py", "check", "--deploy")

    assert (result.stdout.strip(), result.stderr) == ("System check identified no issues (0 silenced).", "")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_start_up_with_its_name(name):
    assert f"Set the {name} environment variable" in run_python("-m", "config.settings", **{name: None}).stderr


@pytest.mark.parametrize(("name", "value"), [("SECRET_KEY", ""), ("CREDENTIAL_KEYS", ""), ("CREDENTIAL_KEYS", "short")])
def test_unusable_secret_stops_start_up_with_its_name(name, value):
    assert name in run_python("-m", "config.settings", **{name: value}).stderr.splitlines()[-1]


@pytest.mark.parametrize("name", ["PROVIDER_URL", "CARD_GATEWAY_URL", "LANGUAGE_MODEL_URL"])
def test_service_address_must_be_https(name):
    result = run_python("-m", "config.settings", **{name: "http://service.example.test"})

    assert f"{name} must start with https://" in result.stderr


def test_connections_use_tls_by_default():
    script = (
        "import json; from config import settings as s;"
        "print(json.dumps([s.SECURE_SSL_REDIRECT, s.EMAIL_USE_TLS, s.DATABASES['default']['OPTIONS']['sslmode']]))"
    )

    assert json.loads(run_python("-c", script).stdout) == [True, True, "verify-full"]


def test_http_request_is_redirected_to_https(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/api/v1/company").headers["Location"] == "https://testserver/api/v1/company"


def test_https_reply_has_hsts(client):
    response = client.get("/api/v1/company", secure=True)

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains; preload"


def test_broker_verifies_the_certificate_of_redis():
    script = "from config.celery import app; print(app.connection().ssl['ssl_cert_reqs'].name)"

    assert run_python("-c", script).stdout.strip() == "CERT_REQUIRED"
