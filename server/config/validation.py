"""Checks of environment variables that run when the settings load, so that every process stops at start-up."""

from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured


def check_not_empty(**variables: object) -> None:
    for name, value in variables.items():
        if not value:
            raise ImproperlyConfigured(f"The {name} environment variable must not be empty.")


def check_credential_keys(keys: list[str]) -> None:
    for key in keys:
        try:
            Fernet(key)
        except ValueError:
            raise ImproperlyConfigured("Each of CREDENTIAL_KEYS must be 32 bytes in URL-safe base64.") from None


def check_https_urls(**urls: str) -> None:
    for name, url in urls.items():
        if url and not url.startswith("https://"):
            raise ImproperlyConfigured(f"{name} must start with https:// while HTTPS_ONLY is true.")
