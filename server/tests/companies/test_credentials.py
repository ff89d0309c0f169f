from datetime import timedelta

import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command
from django.utils import timezone

from tefteri.companies.credentials import ProviderCredentials, get_provider_credentials
from tefteri.companies.models import AuditEntry, EncryptedCredentials
from tefteri.documents.transmission.queue import get_due_transmissions
from tests.clients import get_errors
from tests.documents.factories import create_issued_document

CREDENTIALS = {"user_id": "aigaio-user", "subscription_key": "secret-subscription-key"}


def put_credentials(client, **overrides):
    return client.put("/api/v1/provider-credentials", {**CREDENTIALS, **overrides})


def test_saved_credentials_are_not_returned(api_client):
    assert put_credentials(api_client).json() == {"status": "active", "provider_name": "Δοκιμαστικός Πάροχος"}


def test_credentials_are_not_stored_as_text(api_client):
    put_credentials(api_client)

    stored_rows = f"{EncryptedCredentials.objects.values().get()} {AuditEntry.objects.values().get()}"

    assert not [value for value in CREDENTIALS.values() if value in stored_rows]


def test_new_credentials_replace_the_previous_ones(api_client, company):
    put_credentials(api_client)
    put_credentials(api_client, subscription_key="new-key")

    assert get_provider_credentials(company_id=company.id) == ProviderCredentials("aigaio-user", "new-key")


@pytest.mark.parametrize("subscription_key", ["key\r\nX-Other: value", "κλειδί"])
def test_credentials_must_be_valid_header_values(api_client, subscription_key):
    response = put_credentials(api_client, subscription_key=subscription_key)

    assert get_errors(response) == [("invalid", "subscription_key")]


def test_old_key_can_be_removed_after_rotation(api_client, company, settings):
    put_credentials(api_client)
    new_key = Fernet.generate_key().decode()
    settings.CREDENTIAL_KEYS = [new_key, *settings.CREDENTIAL_KEYS]

    call_command("rotate_credential_keys")

    settings.CREDENTIAL_KEYS = [new_key]
    assert get_provider_credentials(company_id=company.id) == ProviderCredentials(**CREDENTIALS)


def test_saving_credentials_makes_queued_transmissions_due(api_client, membership):
    document = create_issued_document(membership)
    document.transmissions.update(next_attempt_at=timezone.now() + timedelta(hours=1))

    put_credentials(api_client)

    assert get_due_transmissions().get().document == document
