from typing import Any

from rest_framework import serializers

from tefteri.catalog.models import ProductUnit
from tefteri.core.serializers import QuantityField
from tefteri.documents.actions import CancellationMethod, DocumentAction
from tefteri.documents.details import DocumentDetail, DocumentRelation
from tefteri.documents.models import (
    DocumentEventKind,
    DocumentOrigin,
    DocumentSide,
    DocumentStatus,
    LineLink,
    OtherTaxKind,
    TransitState,
    TransmissionOperation,
    TransmissionStatus,
)
from tefteri.ledger.models import PaymentMethod
from tefteri.ledger.selectors import SettlementStatus


class BlankAsNullMixin:
    """Presents an empty text column as null."""

    def get_attribute(self, instance: Any) -> Any:
        return super().get_attribute(instance) or None  # type: ignore[misc]  # Defined by the field that follows.


class NullableTextField(BlankAsNullMixin, serializers.CharField):
    def __init__(self) -> None:
        super().__init__(allow_null=True)


class NullableChoiceField(BlankAsNullMixin, serializers.ChoiceField):
    def __init__(self, choices: Any, **kwargs: Any) -> None:
        super().__init__(choices=choices, allow_null=True, **kwargs)


class DocumentRowSerializer(serializers.Serializer[Any]):
    """A row of a list. It reads a `Document`, or a dictionary of these fields."""

    id = serializers.UUIDField()
    document_type = serializers.CharField()
    status = serializers.ChoiceField(DocumentStatus.choices)
    origin = serializers.ChoiceField(DocumentOrigin.choices)
    is_void = serializers.BooleanField()
    is_self_billing = serializers.BooleanField()
    has_shipment = serializers.BooleanField()
    series_code = serializers.CharField()
    number = serializers.IntegerField(allow_null=True)
    external_number = serializers.CharField()
    issue_date = serializers.DateField()
    listed_at = serializers.DateTimeField()
    contact_id = serializers.UUIDField(allow_null=True)
    counterparty_name = serializers.CharField()
    sign = serializers.IntegerField(help_text="-1 on a credit, otherwise 1. The amounts are never negative.")
    net_cents = serializers.IntegerField()
    gross_cents = serializers.IntegerField()


class DocumentPartyAddressSerializer(serializers.Serializer[Any]):
    street = serializers.CharField()
    number = serializers.CharField()
    postal_code = serializers.CharField()
    city = serializers.CharField()


class DocumentPartySerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    tax_id = serializers.CharField()
    country = serializers.CharField()
    tax_office = serializers.CharField()
    email = serializers.CharField()
    address = DocumentPartyAddressSerializer()


class DocumentLineSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    product_id = serializers.UUIDField(allow_null=True)
    product_code = serializers.CharField()
    description = serializers.CharField()
    quantity = QuantityField()
    unit = serializers.ChoiceField(ProductUnit.choices)
    unit_name = serializers.CharField()
    unit_price_cents = serializers.IntegerField()
    discount_cents = serializers.IntegerField()
    discount_percent = serializers.DecimalField(max_digits=5, decimal_places=2, allow_null=True)
    vat_category = serializers.IntegerField()
    exemption_code = serializers.IntegerField(allow_null=True)
    classification_category = serializers.CharField()
    e3_code = serializers.CharField()
    net_cents = serializers.IntegerField()
    vat_cents = serializers.IntegerField()
    source_line_id = serializers.UUIDField(allow_null=True)
    link = NullableChoiceField(LineLink.choices)


class DocumentTaxSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(OtherTaxKind.choices)
    code = serializers.IntegerField(allow_null=True)
    base_cents = serializers.IntegerField()
    has_custom_base = serializers.BooleanField()
    unit_count = serializers.IntegerField()
    amount_cents = serializers.IntegerField()


class DocumentPaymentSerializer(serializers.Serializer[Any]):
    method = serializers.ChoiceField(PaymentMethod.choices)
    amount_cents = serializers.IntegerField()
    reference = serializers.CharField()


class ShipmentSerializer(serializers.Serializer[Any]):
    movement_purpose = serializers.IntegerField(allow_null=True)
    receiving_purpose = serializers.IntegerField(allow_null=True)
    purpose_title = serializers.CharField()
    transport_type = serializers.IntegerField(allow_null=True)
    vehicle_number = serializers.CharField()
    carrier_tax_id = serializers.CharField()
    dispatch_date = serializers.DateField(allow_null=True)
    dispatch_time = serializers.TimeField(allow_null=True)
    loading_address = DocumentPartyAddressSerializer()
    delivery_address = DocumentPartyAddressSerializer()
    destination_warehouse_id = serializers.UUIDField(allow_null=True)
    driver_id = serializers.UUIDField(allow_null=True)
    is_recipient_non_obligated = serializers.BooleanField()
    transit_state = serializers.ChoiceField(TransitState.choices)


class DocumentSettlementSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(SettlementStatus.choices)
    total_cents = serializers.IntegerField()
    open_cents = serializers.IntegerField()
    due_date = serializers.DateField()


class DocumentTransmissionSerializer(serializers.Serializer[Any]):
    operation = serializers.ChoiceField(TransmissionOperation.choices)
    status = serializers.ChoiceField(TransmissionStatus.choices)
    attempt_count = serializers.IntegerField()
    next_attempt_at = serializers.DateTimeField()
    error_code = serializers.CharField(
        help_text="Empty, credentials_missing, credentials_refused, unavailable, or the provider's code."
    )
    error_message = serializers.CharField()


class LinkedDocumentSerializer(serializers.Serializer[Any]):
    relation = serializers.ChoiceField(DocumentRelation.choices)
    document = DocumentRowSerializer()


class DocumentEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(DocumentEventKind.choices)
    created_at = serializers.DateTimeField()
    user_name = serializers.CharField(source="user.label", allow_null=True)
    message = serializers.CharField()


class DocumentSerializer(DocumentRowSerializer):
    series_id = serializers.UUIDField(allow_null=True)
    issued_at = serializers.DateTimeField(allow_null=True)
    due_date = serializers.DateField(allow_null=True)
    counterparty = DocumentPartySerializer(allow_null=True)
    related_document_id = serializers.UUIDField(allow_null=True)
    original_type = serializers.CharField(allow_null=True, help_text="The type of the related document.")
    warehouse_id = serializers.UUIDField(allow_null=True)
    payment_method = NullableChoiceField(PaymentMethod.choices)
    notes = serializers.CharField()
    table_number = serializers.CharField()
    goods_returned = serializers.BooleanField()
    cancels_original = serializers.BooleanField()
    side = serializers.ChoiceField(DocumentSide.choices)
    prices_include_vat = serializers.BooleanField()
    vat_cents = serializers.IntegerField()
    mark = NullableTextField()
    uid = NullableTextField()
    qr_url = NullableTextField()
    download_url = NullableTextField()
    cancellation_mark = NullableTextField()
    transmission_failure = serializers.IntegerField(allow_null=True)
    error_code = NullableTextField()
    error_message = NullableTextField()

    lines = DocumentLineSerializer(many=True)
    other_taxes = DocumentTaxSerializer(many=True)
    payments = DocumentPaymentSerializer(many=True)
    shipment = ShipmentSerializer(allow_null=True)

    actions = serializers.ListField(child=serializers.ChoiceField(DocumentAction.choices))
    cancellation_method = serializers.ChoiceField(CancellationMethod.choices, allow_null=True)
    is_cancellation_pending = serializers.BooleanField()
    supplementary_type = serializers.CharField(allow_null=True)
    settlement = DocumentSettlementSerializer(allow_null=True)
    transmission = DocumentTransmissionSerializer(allow_null=True, help_text="The operation that is still open.")
    linked_documents = LinkedDocumentSerializer(many=True)
    history = DocumentEventSerializer(many=True)

    def to_representation(self, instance: DocumentDetail) -> dict[str, Any]:
        aggregate = instance.aggregate
        original = aggregate.document.related_document
        values = vars(aggregate.document) | vars(aggregate) | vars(instance)
        return super().to_representation(values | {"original_type": original.document_type if original else None})


class RemainingLineSerializer(serializers.Serializer[Any]):
    line = DocumentLineSerializer()
    convertible_quantity = QuantityField(source="remainder.convertible_quantity")
    creditable_quantity = QuantityField(source="remainder.creditable_quantity")
    creditable_net_cents = serializers.IntegerField(source="remainder.creditable_amounts.net_cents")
    creditable_vat_cents = serializers.IntegerField(source="remainder.creditable_amounts.vat_cents")
    returnable_quantity = QuantityField(help_text="Zero when the line moved no goods, or they all came back.")


class RemainingTaxSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(OtherTaxKind.choices, source="tax.kind")
    code = serializers.IntegerField(source="tax.code", allow_null=True)
    amount_cents = serializers.IntegerField()


class RemainingDocumentSerializer(serializers.Serializer[Any]):
    document = DocumentRowSerializer()
    lines = RemainingLineSerializer(many=True)


class DocumentRemainderSerializer(RemainingDocumentSerializer):
    other_taxes = RemainingTaxSerializer(many=True)
    payment_method = NullableChoiceField(PaymentMethod.choices, source="document.payment_method")
    credit_type = serializers.CharField(allow_null=True)
    conversion_types = serializers.ListField(child=serializers.CharField())
    combinable_documents = RemainingDocumentSerializer(many=True)
