from django.db import models
from django.db.models.functions import Lower

from tefteri.core.models import UuidModel


class User(UuidModel):
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=100, blank=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    # Read by Django REST framework's IsAuthenticated permission.
    is_authenticated = True

    class Meta:
        constraints = [models.CheckConstraint(name="user_email_lowercase", condition=models.Q(email=Lower("email")))]

    @property
    def label(self) -> str:
        """The name shown to other members. It is empty for a deleted account."""
        return "" if self.deleted_at else self.display_name or self.email


class SignInCode(UuidModel):
    """One emailed code. Rows outlive their codes because the rate limits and the lock-out count them."""

    email = models.EmailField()
    code_hash = models.CharField(max_length=64)
    ip_address_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True, blank=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    last_failed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(name="sign_in_code_email", fields=["email", "created_at"]),
            models.Index(name="sign_in_code_ip_address", fields=["ip_address_hash", "created_at"]),
        ]


class Token(UuidModel):
    """The session of one signed-in device. Only the hash of the bearer token is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tokens")
    key_hash = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=100, blank=True)
    last_used_at = models.DateTimeField()
    expires_at = models.DateTimeField()
