from typing import Any

from rest_framework import serializers

from tefteri.catalog.models import ProductKind, ProductUnit
from tefteri.companies.api import CompanyRelatedField
from tefteri.companies.models import VatRegime
from tefteri.core.serializers import AddressSerializer
from tefteri.documents.api.responses import DocumentPartyAddressSerializer
from tefteri.inventory.models import Warehouse


class RegisterSetupSerializer(serializers.Serializer[Any]):
    secret = serializers.CharField(min_length=32, max_length=200)
    device_name = serializers.CharField(max_length=100, allow_blank=True, default="")


class RegisterSettingsSerializer(serializers.Serializer[Any]):
    terminal_id = serializers.CharField(max_length=100, allow_blank=True)
    warehouse_id = CompanyRelatedField(
        source="warehouse", queryset=Warehouse.objects.all(), allow_null=True, default=None
    )


class ScaleSettingsSerializer(serializers.Serializer[Any]):
    price_label_prefixes = serializers.ListField(
        child=serializers.IntegerField(min_value=20, max_value=29),
        max_length=10,
        help_text="The prefixes of the scale labels that encode a price. All others encode a weight.",
    )


class RegisterSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    code = serializers.CharField()
    device_name = serializers.CharField()
    terminal_id = serializers.CharField()
    warehouse_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()


class IssuerDetailsSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    tax_id = serializers.CharField()
    tax_office = serializers.CharField()
    activity = serializers.CharField()
    phone = serializers.CharField()


class ReceiptIssuerSerializer(IssuerDetailsSerializer):
    address = DocumentPartyAddressSerializer()


class RegisterIssuerSerializer(IssuerDetailsSerializer):
    address = AddressSerializer(source="*")


class RegisterProfileSerializer(serializers.Serializer[Any]):
    """What a register needs, apart from products and stock, to sell with no connection."""

    register = RegisterSerializer()
    issuer = RegisterIssuerSerializer(source="register.company")
    vat_regime = serializers.ChoiceField(source="register.company.vat_regime", choices=VatRegime.choices)
    allow_negative_stock = serializers.BooleanField(source="register.company.allow_negative_stock")
    stock_warehouse_id = serializers.UUIDField(help_text="The register's warehouse, or the default one.")
    has_card_gateway = serializers.BooleanField()
    price_label_prefixes = serializers.ListField(child=serializers.IntegerField())
    next_numbers = serializers.DictField(child=serializers.IntegerField(), help_text="By document type.")
    best_seller_ids = serializers.ListField(child=serializers.UUIDField())
    server_time = serializers.DateTimeField()


class ChangesQuerySerializer(serializers.Serializer[Any]):
    updated_since = serializers.DateTimeField(default=None)


class ProductChangesQuerySerializer(ChangesQuerySerializer):
    after_id = serializers.UUIDField(default=None)


class PosProductSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    code = serializers.CharField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(choices=ProductKind.choices)
    unit = serializers.ChoiceField(choices=ProductUnit.choices)
    unit_name = serializers.CharField()
    vat_category = serializers.IntegerField()
    exemption_code = serializers.IntegerField(allow_null=True)
    retail_price_cents = serializers.IntegerField()
    barcode = serializers.CharField()
    category = serializers.CharField()
    track_stock = serializers.BooleanField()
    is_archived = serializers.BooleanField()
    search_text = serializers.CharField()


class ProductChangesSerializer(serializers.Serializer[Any]):
    products = PosProductSerializer(many=True)
    next_after_id = serializers.UUIDField(allow_null=True)
    product_count = serializers.IntegerField(allow_null=True, help_text="Null on every page but the last.")
    next_updated_since = serializers.DateTimeField()


class StockChangesSerializer(serializers.Serializer[Any]):
    quantities = serializers.DictField(child=serializers.CharField(), help_text="Decimal strings by product ID.")
    next_updated_since = serializers.DateTimeField()
