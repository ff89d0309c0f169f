from typing import Any

from rest_framework import serializers

from tefteri.core.serializers import CentsField

MAX_ITEMS_PER_REQUEST = 10_000


class PriceListSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    item_count = serializers.IntegerField()
    contact_count = serializers.IntegerField()


class PriceSerializer(serializers.Serializer[Any]):
    price_cents = CentsField(help_text="Excludes VAT.")


class ProductPriceSerializer(PriceSerializer):
    product_id = serializers.UUIDField()


class PriceListUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=100)


class PriceListCreateSerializer(PriceListUpdateSerializer):
    id = serializers.UUIDField(required=False)
    items = serializers.ListField(child=ProductPriceSerializer(), max_length=MAX_ITEMS_PER_REQUEST, required=False)


class PriceListItemSerializer(ProductPriceSerializer):
    product_code = serializers.CharField(source="product.code")
    product_name = serializers.CharField(source="product.name")
    wholesale_price_cents = serializers.IntegerField(source="product.wholesale_price_cents")


class PriceListItemQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=200, allow_blank=True, default="")
