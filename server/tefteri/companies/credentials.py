"""Provider credentials, encrypted at rest with settings.CREDENTIAL_KEYS."""

import json
from dataclasses import asdict, dataclass, field
from uuid import UUID

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import transaction

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company, EncryptedCredentials, ProviderStatus
from tefteri.core.events import publish_event


@dataclass(frozen=True)
class ProviderCredentials:
    user_id: str
    subscription_key: str = field(repr=False)


def create_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.CREDENTIAL_KEYS])


def get_provider_credentials(*, company_id: UUID) -> ProviderCredentials | None:
    stored = EncryptedCredentials.objects.filter(company_id=company_id).first()
    if stored is None:
        return None
    return ProviderCredentials(**json.loads(create_cipher().decrypt(stored.ciphertext)))


@transaction.atomic
def save_provider_credentials(*, company: Company, user: User, credentials: ProviderCredentials) -> None:
    ciphertext = create_cipher().encrypt(json.dumps(asdict(credentials)).encode()).decode()
    EncryptedCredentials.objects.update_or_create(company=company, defaults={"ciphertext": ciphertext})
    set_provider_status(company_id=company.id, status=ProviderStatus.ACTIVE)
    company.provider_status = ProviderStatus.ACTIVE
    record_audit_entry(company=company, user=user, action="provider_credentials.saved")


def set_provider_status(*, company_id: UUID, status: ProviderStatus) -> None:
    if Company.objects.filter(id=company_id).exclude(provider_status=status).update(provider_status=status):
        publish_event(company_id=company_id, resource="company")


@transaction.atomic
def reencrypt_credentials() -> int:
    """Encrypt every company's credentials with the first key, and return the row count."""
    cipher = create_cipher()
    rows = list(EncryptedCredentials.objects.select_for_update())
    for row in rows:
        row.ciphertext = cipher.rotate(row.ciphertext).decode()
    return EncryptedCredentials.objects.bulk_update(rows, ["ciphertext"], batch_size=1000)
