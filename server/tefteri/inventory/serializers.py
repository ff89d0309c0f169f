from decimal import Decimal
from typing import Any

from rest_framework import serializers

from tefteri.catalog.models import Product, ProductUnit
from tefteri.companies.api import CompanyRelatedField
from tefteri.core.limits import MAX_DOCUMENT_LINES
from tefteri.core.serializers import AddressSerializer, QuantityField
from tefteri.inventory.models import MovementReason, Warehouse
from tefteri.inventory.operations import StockOperationKind


class WarehouseSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    address = AddressSerializer(source="*")
    is_default = serializers.BooleanField()
    is_archived = serializers.BooleanField()


class WarehouseUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=100)
    address = AddressSerializer(source="*", required=False)
    is_default = serializers.BooleanField(required=False)
    is_archived = serializers.BooleanField(required=False)


class WarehouseCreateSerializer(WarehouseUpdateSerializer):
    id = serializers.UUIDField(required=False)


class StockMovementSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    product_id = serializers.UUIDField()
    product_name = serializers.CharField()
    unit = serializers.ChoiceField(choices=ProductUnit.choices)
    unit_name = serializers.CharField()
    warehouse_id = serializers.UUIDField()
    warehouse_name = serializers.CharField()
    quantity = QuantityField()
    transit_quantity = QuantityField()
    running_total = QuantityField(allow_null=True, help_text="The stock after this movement. Needs `product_id`.")
    reason = serializers.ChoiceField(choices=MovementReason.choices)
    document_id = serializers.UUIDField(allow_null=True)
    document_label = serializers.CharField()
    note = serializers.CharField()
    created_at = serializers.DateTimeField()


class StockMovementQuerySerializer(serializers.Serializer[Any]):
    product_id = CompanyRelatedField(source="product", queryset=Product.objects.all(), required=False)
    warehouse_id = CompanyRelatedField(source="warehouse", queryset=Warehouse.objects.all(), required=False)


class StockOperationLineSerializer(serializers.Serializer[Any]):
    product_id = serializers.UUIDField()
    quantity = QuantityField(min_value=Decimal(0), help_text="The counted quantity in an adjustment.")


class StockOperationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    kind = serializers.ChoiceField(choices=StockOperationKind.choices)
    warehouse_id = CompanyRelatedField(
        source="warehouse", queryset=Warehouse.objects.filter(is_archived=False), required=False
    )
    destination_warehouse_id = CompanyRelatedField(
        source="destination_warehouse",
        queryset=Warehouse.objects.filter(is_archived=False),
        allow_null=True,
        required=False,
    )
    note = serializers.CharField(max_length=200, allow_blank=True, required=False)
    lines = serializers.ListField(child=StockOperationLineSerializer(), min_length=1, max_length=MAX_DOCUMENT_LINES)
