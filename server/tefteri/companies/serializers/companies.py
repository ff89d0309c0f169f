from pathlib import PurePosixPath
from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tefteri.companies.models import AuditEntry, Company, Membership, Plan, ProviderStatus, Role, VatPeriod, VatRegime
from tefteri.core.serializers import AddressSerializer
from tefteri.documents.api.series import NewSeriesSerializer
from tefteri.tax.tax_ids import MAX_TAX_ID_LENGTH, is_valid_greek_tax_id, normalize_tax_id

MAX_INITIAL_SERIES_COUNT = 100


class CompanyAddressSerializer(AddressSerializer):
    """The registered address, which every document prints."""

    street = serializers.CharField(max_length=150)
    postal_code = serializers.RegexField(r"^[0-9]{3} ?[0-9]{2}$")
    city = serializers.CharField(max_length=100)


class CompanyDetailsSerializer(serializers.Serializer[Any]):
    tax_id = serializers.CharField(max_length=MAX_TAX_ID_LENGTH)
    name = serializers.CharField(max_length=200)
    tax_office = serializers.CharField(max_length=100, allow_blank=True, default="")
    address = CompanyAddressSerializer(source="*")
    activity = serializers.CharField(max_length=200, allow_blank=True, default="")
    registry_number = serializers.CharField(max_length=20, allow_blank=True, default="")
    phone = serializers.CharField(max_length=30, allow_blank=True, default="")
    email = serializers.EmailField(max_length=254, allow_blank=True, default="")
    vat_regime = serializers.ChoiceField(VatRegime.choices, default=VatRegime.NORMAL)
    vat_period = serializers.ChoiceField(VatPeriod.choices, default=VatPeriod.QUARTERLY)
    allow_negative_stock = serializers.BooleanField(default=False)

    def validate_tax_id(self, tax_id: str) -> str:
        tax_id = normalize_tax_id(tax_id)
        if not is_valid_greek_tax_id(tax_id):
            raise serializers.ValidationError("tax_id is not a valid Greek tax ID.", code="invalid_company_tax_id")
        return tax_id


class NewCompanySerializer(CompanyDetailsSerializer):
    id = serializers.UUIDField(required=False)
    series = serializers.ListField(child=NewSeriesSerializer(), max_length=MAX_INITIAL_SERIES_COUNT, required=False)


class CompanySerializer(serializers.ModelSerializer[Company]):
    """A company, as the member in the request sees it."""

    address = AddressSerializer(source="*", read_only=True)
    email = serializers.CharField(read_only=True)
    logo_version = serializers.SerializerMethodField()
    role = serializers.SerializerMethodField()
    is_owner = serializers.SerializerMethodField()

    class Meta:
        model = Company
        fields = [
            "id",
            "tax_id",
            "name",
            "tax_office",
            "address",
            "activity",
            "registry_number",
            "phone",
            "email",
            "logo_version",
            "vat_regime",
            "vat_period",
            "allow_negative_stock",
            "lock_date",
            "plan",
            "provider_status",
            "role",
            "is_owner",
        ]
        read_only_fields = fields

    def get_logo_version(self, company: Company) -> str | None:
        """Changes with each upload. It is null when the company has no logo."""
        return PurePosixPath(company.logo.name).stem if company.logo.name else None

    @extend_schema_field(serializers.ChoiceField(Role.choices))
    def get_role(self, company: Company) -> str:
        return str(self.context["membership"].role)

    def get_is_owner(self, company: Company) -> bool:
        return bool(company.owner_id == self.context["membership"].user_id)


class CompanySummarySerializer(serializers.Serializer[Membership]):
    id = serializers.UUIDField(source="company_id")
    name = serializers.CharField(source="company.name")
    tax_id = serializers.CharField(source="company.tax_id")
    role = serializers.ChoiceField(Role.choices)
    is_owner = serializers.BooleanField()


class LogoSerializer(serializers.Serializer[Any]):
    logo = serializers.FileField()


class OwnerPlanSerializer(serializers.Serializer[Any]):
    plan = serializers.ChoiceField(Plan.choices)
    owned_company_count = serializers.IntegerField(read_only=True)
    can_add_company = serializers.BooleanField(read_only=True)


class ProviderCredentialsSerializer(serializers.Serializer[Any]):
    # Both values are sent as HTTP header values, so they are limited to printable ASCII.
    user_id = serializers.RegexField(r"^[ -~]+$", max_length=200)
    subscription_key = serializers.RegexField(r"^[ -~]+$", max_length=200)


class ProviderConnectionSerializer(serializers.Serializer[Company]):
    status = serializers.ChoiceField(ProviderStatus.choices, source="provider_status")
    provider_name = serializers.SerializerMethodField()

    def get_provider_name(self, company: Company) -> str:
        return str(settings.PROVIDER_NAME)


class AuditEntrySerializer(serializers.ModelSerializer[AuditEntry]):
    user_name = serializers.CharField(
        source="user.label",
        read_only=True,
        allow_null=True,
        help_text="Null for an action of the server; empty for a deleted account.",
    )
    details = serializers.DictField(read_only=True)

    class Meta:
        model = AuditEntry
        fields = ["id", "created_at", "user_name", "action", "resource_id", "label", "details"]
        read_only_fields = fields
