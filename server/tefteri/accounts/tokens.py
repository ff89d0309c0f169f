import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import Token, User
from tefteri.core.errors import NotFoundError
from tefteri.core.events import publish_access_change

TOKEN_IDLE_LIFETIME = timedelta(days=30)
TOKEN_RENEWAL_INTERVAL = timedelta(hours=1)


def hash_token_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def create_token(*, user: User, device_name: str = "") -> str:
    """Start a session and return its bearer token, which cannot be read again."""
    key = secrets.token_urlsafe(32)
    now = timezone.now()
    Token.objects.create(
        user=user,
        key_hash=hash_token_key(key),
        device_name=device_name,
        last_used_at=now,
        expires_at=now + TOKEN_IDLE_LIFETIME,
    )
    return key


def find_valid_token(key_hash: str) -> Token | None:
    return Token.objects.select_related("user").filter(key_hash=key_hash, expires_at__gt=timezone.now()).first()


def renew_token(*, key_hash: str, last_used_at: datetime) -> None:
    """Extend the expiry, with at most one write per TOKEN_RENEWAL_INTERVAL."""
    now = timezone.now()
    if now - last_used_at >= TOKEN_RENEWAL_INTERVAL:
        Token.objects.filter(key_hash=key_hash).update(last_used_at=now, expires_at=now + TOKEN_IDLE_LIFETIME)


@transaction.atomic
def revoke_token(*, user: User, token_id: UUID) -> None:
    deleted_count, _ = Token.objects.filter(user=user, id=token_id).delete()
    if not deleted_count:
        raise NotFoundError()
    publish_access_change(user_id=user.id)


def delete_expired_tokens() -> None:
    Token.objects.filter(expires_at__lte=timezone.now()).delete()
