from decimal import Decimal
from typing import Any
from uuid import UUID

from rest_framework import serializers

from tefteri.catalog.models import PriceList, ProductKind, ProductUnit
from tefteri.companies.api import CompanyRelatedField
from tefteri.core.serializers import CentsField, QuantityField
from tefteri.inventory.models import Warehouse


class ProductSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    code = serializers.CharField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(choices=ProductKind.choices)
    unit = serializers.ChoiceField(choices=ProductUnit.choices)
    unit_name = serializers.CharField()
    vat_category = serializers.IntegerField()
    exemption_code = serializers.IntegerField(allow_null=True)
    retail_price_cents = serializers.IntegerField(help_text="Includes VAT.")
    wholesale_price_cents = serializers.IntegerField(help_text="Excludes VAT.")
    list_price_cents = serializers.IntegerField(
        allow_null=True, help_text="The override, without VAT, in the `price_list_id` of a list request."
    )
    cost_cents = serializers.IntegerField(allow_null=True, help_text="Excludes VAT. Null for a cashier.")
    barcode = serializers.CharField()
    category = serializers.CharField()
    track_stock = serializers.BooleanField()
    low_stock_level = QuantityField(allow_null=True)
    stock_quantity = QuantityField(help_text="In all warehouses, or in the `warehouse_id` of a list request.")
    transit_quantity = QuantityField()
    income_category = serializers.CharField()
    e3_code = serializers.CharField()
    is_archived = serializers.BooleanField()


class ProductUpdateSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=50, allow_blank=True, required=False, help_text="Generated when blank.")
    name = serializers.CharField(max_length=200)
    kind = serializers.ChoiceField(choices=ProductKind.choices, required=False)
    unit = serializers.ChoiceField(choices=ProductUnit.choices, required=False)
    unit_name = serializers.CharField(max_length=30, allow_blank=True, required=False)
    vat_category = serializers.IntegerField(min_value=1, max_value=10, required=False)
    exemption_code = serializers.IntegerField(min_value=1, allow_null=True, required=False)
    retail_price_cents = CentsField(required=False)
    wholesale_price_cents = CentsField(required=False)
    cost_cents = CentsField(required=False)
    barcode = serializers.CharField(max_length=50, allow_blank=True, required=False)
    category = serializers.CharField(max_length=60, allow_blank=True, required=False)
    track_stock = serializers.BooleanField(required=False)
    low_stock_level = QuantityField(min_value=Decimal(0), allow_null=True, required=False)
    income_category = serializers.CharField(max_length=20, allow_blank=True, required=False)
    e3_code = serializers.CharField(max_length=20, allow_blank=True, required=False)
    is_archived = serializers.BooleanField(required=False)


class ProductCreateSerializer(ProductUpdateSerializer):
    id = serializers.UUIDField(required=False)
    opening_stock = QuantityField(
        min_value=Decimal(0), allow_null=True, required=False, help_text="Turns `track_stock` on."
    )
    warehouse_id = CompanyRelatedField(
        source="warehouse",
        queryset=Warehouse.objects.filter(is_archived=False),
        allow_null=True,
        required=False,
        help_text="The warehouse of `opening_stock`; the default warehouse when absent.",
    )


class ProductQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=200, allow_blank=True, required=False)
    kind = serializers.ChoiceField(choices=ProductKind.choices, required=False)
    category = serializers.CharField(max_length=60, required=False)
    barcode = serializers.CharField(max_length=50, required=False)
    warehouse_id = CompanyRelatedField(source="warehouse", queryset=Warehouse.objects.all(), required=False)
    price_list_id = CompanyRelatedField(source="price_list", queryset=PriceList.objects.all(), required=False)
    ids = serializers.CharField(required=False, help_text="Comma-separated product IDs. Archived products match too.")
    is_stock_tracked = serializers.BooleanField(required=False)
    is_low_stock = serializers.BooleanField(required=False)
    is_in_transit = serializers.BooleanField(required=False)
    is_archived = serializers.BooleanField(required=False)

    def validate_ids(self, text: str) -> list[UUID]:
        return [serializers.UUIDField().run_validation(part) for part in text.split(",")]


class ProductCategoriesSerializer(serializers.Serializer[Any]):
    categories = serializers.ListField(child=serializers.CharField())


class StockLevelSerializer(serializers.Serializer[Any]):
    warehouse_id = serializers.UUIDField()
    warehouse_name = serializers.CharField(source="warehouse.name")
    quantity = QuantityField()
    transit_quantity = QuantityField()


class ProductStockSerializer(serializers.Serializer[Any]):
    levels = StockLevelSerializer(many=True)
