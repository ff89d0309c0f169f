from typing import Any

from rest_framework import serializers

from tefteri.catalog.models import ProductUnit
from tefteri.core.serializers import QuantityField
from tefteri.documents.models import DocumentStatus
from tefteri.ledger.models import PaymentMethod
from tefteri.pos.models import ReviewKind
from tefteri.pos.serializers.registers import ReceiptIssuerSerializer


class ReceiptQuerySerializer(serializers.Serializer[Any]):
    register_id = serializers.UUIDField(required=False)
    search = serializers.CharField(max_length=100, allow_blank=True, required=False)


class ReceiptNumberSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    document_type = serializers.CharField()
    series_code = serializers.CharField()
    number = serializers.IntegerField()
    external_number = serializers.CharField(help_text="The printed number of a sale in a recovery series.")
    status = serializers.ChoiceField(choices=DocumentStatus.choices)
    gross_cents = serializers.IntegerField()
    sign = serializers.IntegerField()


class ReceiptRowSerializer(ReceiptNumberSerializer):
    sold_at = serializers.DateTimeField()
    payment_method = serializers.ChoiceField(choices=PaymentMethod.choices)


class ReceiptProviderSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    website = serializers.CharField()
    license = serializers.CharField()


class ReceiptPaymentSerializer(serializers.Serializer[Any]):
    method = serializers.ChoiceField(choices=PaymentMethod.choices)
    amount_cents = serializers.IntegerField()
    terminal_id = serializers.CharField()
    transaction_id = serializers.CharField()


class ReceiptDocumentSerializer(ReceiptNumberSerializer):
    mark = serializers.CharField()
    uid = serializers.CharField()
    authentication_code = serializers.CharField()
    qr_url = serializers.CharField()
    download_url = serializers.CharField()
    transmission_failure = serializers.IntegerField(allow_null=True)
    error_code = serializers.CharField()
    error_message = serializers.CharField()
    original_label = serializers.CharField(source="related_document.label", allow_null=True)
    issuer = ReceiptIssuerSerializer()
    provider = ReceiptProviderSerializer(allow_null=True)
    payments = ReceiptPaymentSerializer(many=True)


class ReceiptLineSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="line.id")
    description = serializers.CharField(source="line.description")
    quantity = QuantityField(source="line.quantity")
    unit = serializers.ChoiceField(source="line.unit", choices=ProductUnit.choices)
    unit_price_cents = serializers.IntegerField(source="line.unit_price_cents")
    discount_cents = serializers.IntegerField(source="line.discount_cents")
    vat_category = serializers.IntegerField(source="line.vat_category")
    exemption_code = serializers.IntegerField(source="line.exemption_code", allow_null=True)
    net_cents = serializers.IntegerField(source="line.net_cents")
    vat_cents = serializers.IntegerField(source="line.vat_cents")
    returnable_quantity = QuantityField(source="remainder.creditable_quantity", min_value=None)
    returnable_cents = serializers.IntegerField(source="remainder.creditable_amounts.gross_cents")


class ReceiptSerializer(serializers.Serializer[Any]):
    document = ReceiptDocumentSerializer()
    lines = ReceiptLineSerializer(many=True)
    sold_at = serializers.DateTimeField(source="receipt.sold_at")
    change_cents = serializers.IntegerField(source="receipt.change_cents")
    is_returnable = serializers.BooleanField()
    card_refundable_cents = serializers.IntegerField()
    refund_needs_approval_code = serializers.BooleanField()


class ReviewItemSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    kind = serializers.ChoiceField(choices=ReviewKind.choices)
    subject_id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]  # The field shadows Field.label.
    product_name = serializers.CharField()
    quantity = QuantityField(allow_null=True)
    amount_cents = serializers.IntegerField(allow_null=True)
    first_number = serializers.IntegerField(allow_null=True)
    last_number = serializers.IntegerField(allow_null=True)
