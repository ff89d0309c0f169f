from typing import Any

from rest_framework import serializers

from tefteri.catalog.models import PriceList
from tefteri.companies.api import CompanyRelatedField
from tefteri.contacts.models import MAX_BRANCH_NUMBER, MAX_PAYMENT_TERMS_DAYS, ContactKind
from tefteri.core.limits import MAX_AMOUNT_CENTS
from tefteri.core.serializers import AddressSerializer, CentsField
from tefteri.tax.tax_ids import MAX_TAX_ID_LENGTH


class ContactSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(choices=ContactKind.choices)
    name = serializers.CharField()
    tax_id = serializers.CharField()
    tax_office = serializers.CharField()
    activity = serializers.CharField()
    country = serializers.CharField()
    branch_number = serializers.IntegerField()
    address = AddressSerializer(source="*")
    email = serializers.CharField()
    phone = serializers.CharField()
    payment_terms_days = serializers.IntegerField()
    price_list_id = serializers.UUIDField(allow_null=True)
    notes = serializers.CharField()
    balance_cents = serializers.IntegerField(help_text="Positive when the contact owes the company.")
    is_archived = serializers.BooleanField()


ADDRESS_SOURCES = {name: str(field.source) for name, field in AddressSerializer().fields.items()}
FLAT_FIELDS = [name for name in ContactSerializer().get_fields() if name != "address"]
CONTACT_ROW_FIELDS = [*FLAT_FIELDS, *ADDRESS_SOURCES.values()]


def serialize_contact_row(row: dict[str, Any]) -> dict[str, Any]:
    """Give a `.values(*CONTACT_ROW_FIELDS)` row the shape of `ContactSerializer`, at a fraction of its cost."""
    address = {name: row[source] for name, source in ADDRESS_SOURCES.items()}
    return {name: row[name] for name in FLAT_FIELDS} | {"address": address}


class ContactUpdateSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(choices=ContactKind.choices, required=False)
    name = serializers.CharField(max_length=200)
    tax_id = serializers.CharField(max_length=MAX_TAX_ID_LENGTH, allow_blank=True, allow_null=True, required=False)
    tax_office = serializers.CharField(max_length=100, allow_blank=True, required=False)
    activity = serializers.CharField(max_length=200, allow_blank=True, required=False)
    country = serializers.CharField(min_length=2, max_length=2, required=False, help_text="ISO 3166; GR by default.")
    branch_number = serializers.IntegerField(min_value=0, max_value=MAX_BRANCH_NUMBER, required=False)
    address = AddressSerializer(source="*", required=False)
    email = serializers.EmailField(max_length=254, allow_blank=True, required=False)
    phone = serializers.CharField(max_length=40, allow_blank=True, required=False)
    payment_terms_days = serializers.IntegerField(min_value=0, max_value=MAX_PAYMENT_TERMS_DAYS, required=False)
    price_list_id = CompanyRelatedField(
        source="price_list", queryset=PriceList.objects.all(), allow_null=True, required=False
    )
    notes = serializers.CharField(max_length=1000, allow_blank=True, required=False)
    balance_cents = CentsField(
        min_value=-MAX_AMOUNT_CENTS,
        required=False,
        help_text="Posts the difference from the current balance, as an opening balance or a correction.",
    )
    is_archived = serializers.BooleanField(required=False)

    def validate_tax_id(self, tax_id: str | None) -> str:
        return tax_id or ""

    def validate_country(self, country: str) -> str:
        return country.upper()


class ContactCreateSerializer(ContactUpdateSerializer):
    id = serializers.UUIDField(required=False)


class ContactQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=200, allow_blank=True, required=False)
    kind = serializers.ChoiceField(choices=ContactKind.choices, required=False)
    tax_id = serializers.CharField(max_length=MAX_TAX_ID_LENGTH, required=False)
    price_list_id = serializers.UUIDField(required=False)
    has_balance = serializers.BooleanField(required=False)
    is_archived = serializers.BooleanField(required=False)
