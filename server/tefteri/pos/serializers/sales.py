from typing import Any

from django.db import models
from rest_framework import serializers

from tefteri.catalog.models import ProductUnit
from tefteri.core.limits import MAX_DOCUMENT_LINES
from tefteri.core.serializers import CentsField, QuantityField
from tefteri.documents.models.series import MAX_DOCUMENT_NUMBER
from tefteri.pos.models import OperationStatus, ReceiptType
from tefteri.tax.vat import VAT_CATEGORIES, VAT_EXEMPTION_REASONS


class ElectronicMethod(models.TextChoices):
    CARD = "card"
    IRIS = "iris"


class RefundMethod(models.TextChoices):
    CASH = "cash"
    CARD = "card"


def build_line_list(line_serializer: serializers.Serializer[Any]) -> serializers.ListField:
    return serializers.ListField(child=line_serializer, min_length=1, max_length=MAX_DOCUMENT_LINES)


class BasketLineSerializer(serializers.Serializer[Any]):
    """The price and the discount include VAT, and are those that the customer was charged."""

    product_id = serializers.UUIDField(allow_null=True, default=None)
    description = serializers.CharField(max_length=300)
    quantity = QuantityField()
    unit = serializers.ChoiceField(choices=ProductUnit.choices, required=False)
    unit_price_cents = CentsField()
    discount_cents = CentsField(default=0)
    vat_category = serializers.IntegerField(min_value=min(VAT_CATEGORIES), max_value=max(VAT_CATEGORIES))
    exemption_code = serializers.IntegerField(
        min_value=min(VAT_EXEMPTION_REASONS), max_value=max(VAT_EXEMPTION_REASONS), allow_null=True, default=None
    )


class BasketSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    register_id = serializers.UUIDField()
    document_type = serializers.ChoiceField(choices=ReceiptType.choices)
    lines = build_line_list(BasketLineSerializer())
    tendered_cents = CentsField(allow_null=True, default=None)


class CashSaleSerializer(BasketSerializer):
    number = serializers.IntegerField(min_value=1, max_value=MAX_DOCUMENT_NUMBER)
    sold_at = serializers.DateTimeField()
    is_offline = serializers.BooleanField(default=False, help_text="The customer has left, so stock cannot refuse it.")


class CardSaleSerializer(BasketSerializer):
    method = serializers.ChoiceField(choices=ElectronicMethod.choices)
    amount_cents = CentsField(min_value=1, help_text="The rest of the total is paid in cash.")
    approval_code = serializers.CharField(
        max_length=100, allow_blank=True, default="", help_text="Records a payment that was already taken."
    )


class ReturnLineSerializer(serializers.Serializer[Any]):
    line_id = serializers.UUIDField()
    quantity = QuantityField()


class ReturnSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    register_id = serializers.UUIDField()
    receipt_id = serializers.UUIDField()
    lines = build_line_list(ReturnLineSerializer())
    goods_returned = serializers.BooleanField(default=True)
    refund_method = serializers.ChoiceField(choices=RefundMethod.choices)
    approval_code = serializers.CharField(max_length=100, allow_blank=True, default="")


class PaymentOperationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="Also the receipt's ID once the status is succeeded.")
    status = serializers.ChoiceField(choices=OperationStatus.choices)
