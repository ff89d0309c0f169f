import uuid

import pgtrigger
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from tefteri.accounts.models import User
from tefteri.core.models import AddressFields, UuidModel


class Role(models.TextChoices):
    ADMIN = "admin"
    BACKOFFICE = "backoffice"
    CASHIER = "cashier"
    DRIVER = "driver"
    ACCOUNTANT = "accountant"


class VatRegime(models.TextChoices):
    NORMAL = "normal"
    EXEMPT = "exempt"


class VatPeriod(models.TextChoices):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"


class Plan(models.TextChoices):
    BASIC = "basic"
    ENTERPRISE = "enterprise"


class ProviderStatus(models.TextChoices):
    UNSET = "unset"
    ACTIVE = "active"
    ERROR = "error"


def get_company_directory(company_id: uuid.UUID) -> str:
    """Return the storage prefix of a company's files. Company deletion removes everything under it."""
    return f"companies/{company_id}"


class Company(UuidModel, AddressFields):
    tax_id = models.CharField(max_length=9)
    name = models.CharField(max_length=200)
    tax_office = models.CharField(max_length=100, blank=True)
    activity = models.CharField(max_length=200, blank=True)
    registry_number = models.CharField(max_length=20, blank=True)
    phone = models.CharField(max_length=30, blank=True)
    email = models.EmailField(blank=True)
    logo = models.FileField(max_length=200, blank=True)
    vat_regime = models.CharField(max_length=10, choices=VatRegime, default=VatRegime.NORMAL)
    vat_period = models.CharField(max_length=10, choices=VatPeriod, default=VatPeriod.QUARTERLY)
    allow_negative_stock = models.BooleanField(default=False)
    lock_date = models.DateField(null=True, blank=True)
    plan = models.CharField(max_length=10, choices=Plan, default=Plan.BASIC)
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="owned_companies")
    provider_status = models.CharField(max_length=10, choices=ProviderStatus, default=ProviderStatus.UNSET)

    class Meta:
        constraints = [models.UniqueConstraint(name="company_unique_owner_tax_id", fields=["owner", "tax_id"])]


class CompanyModel(UuidModel):
    """Base of every table of company data. Export and deletion find such tables through the `company` key."""

    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="+")

    class Meta:
        abstract = True


class Membership(CompanyModel):
    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="memberships", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=10, choices=Role)

    class Meta:
        constraints = [models.UniqueConstraint(name="membership_unique_user", fields=["company", "user"])]

    @property
    def is_owner(self) -> bool:
        return self.user_id == self.company.owner_id


class Invitation(CompanyModel):
    email = models.EmailField(db_index=True)
    role = models.CharField(max_length=10, choices=Role)
    invited_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(name="invitation_unique_email", fields=["company", "email"])]


class EncryptedCredentials(CompanyModel):
    """The company's credentials at the e-invoicing provider, as one Fernet token."""

    ciphertext = models.TextField()

    class Meta:
        constraints = [models.UniqueConstraint(name="credentials_unique_company", fields=["company"])]


class AuditEntry(CompanyModel):
    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="+", db_index=False)
    user = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+", db_index=False)
    action = models.CharField(max_length=60)
    resource_id = models.UUIDField(null=True, blank=True)
    label = models.TextField(blank=True)
    details = models.JSONField(default=dict, encoder=DjangoJSONEncoder)

    class Meta:
        indexes = [
            models.Index(name="audit_entry_newest", fields=["company", "-created_at", "-id"]),
            models.Index(name="audit_entry_resource", fields=["resource_id"]),
        ]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]
