"""Request bodies. They check shapes and limits; the business rules are checked at issue."""

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from tefteri.catalog.models import ProductUnit
from tefteri.core.limits import MAX_DOCUMENT_LINES
from tefteri.core.serializers import CentsField, QuantityField
from tefteri.documents.api.fields import (
    DocumentNumberField,
    DocumentTypeField,
    MarkField,
    OptionalCodeField,
    OptionalIdField,
    OptionalTextField,
    SeriesCodeField,
)
from tefteri.documents.content import LineContent, ShipmentContent, TaxContent
from tefteri.documents.models import OtherTaxKind
from tefteri.ledger.models import PaymentMethod
from tefteri.tax.codes import MOVEMENT_PURPOSES, NO_VEHICLE_TRANSPORT_TYPE, RECEIVING_PURPOSES, TRANSPORT_TYPES
from tefteri.tax.document_types import DOCUMENT_TYPES
from tefteri.tax.vat import VAT_CATEGORIES, VAT_EXEMPTION_REASONS

MAX_OTHER_TAXES = 20
MAX_NOTES_LENGTH = 2000

PREVIOUS_PROGRAM_TYPES = [
    code for code, row in DOCUMENT_TYPES.items() if row.is_transmitted and row.credit_type and not row.requires_original
]


class LineInputSerializer(serializers.Serializer[Any]):
    product_id = OptionalIdField()
    description = OptionalTextField(max_length=300)
    quantity = QuantityField(required=False)
    unit = serializers.ChoiceField(ProductUnit.choices, allow_null=True, required=False)
    unit_name = OptionalTextField(max_length=30)
    unit_price_cents = CentsField(allow_null=True, required=False)
    discount_cents = CentsField(required=False)
    discount_percent = serializers.DecimalField(
        max_digits=5, decimal_places=2, min_value=Decimal(0), max_value=Decimal(100), allow_null=True, required=False
    )
    vat_category = OptionalCodeField(VAT_CATEGORIES)
    exemption_code = OptionalCodeField(VAT_EXEMPTION_REASONS)
    classification_category = OptionalTextField(max_length=20)
    e3_code = OptionalTextField(max_length=20)
    source_line_id = OptionalIdField()
    is_rebate = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> LineContent:
        return LineContent(**attrs)


class OtherTaxInputSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(OtherTaxKind.choices)
    code = serializers.IntegerField(min_value=1, max_value=999, allow_null=True, required=False)
    base_cents = CentsField(allow_null=True, required=False, help_text="Null follows the document's net.")
    unit_count = serializers.IntegerField(min_value=1, max_value=1_000_000, required=False)
    amount_cents = CentsField(allow_null=True, required=False, help_text="Ignored when the code has a rate.")

    def validate(self, attrs: dict[str, Any]) -> TaxContent:
        return TaxContent(**attrs)


class DocumentAddressSerializer(serializers.Serializer[Any]):
    street = serializers.CharField(max_length=150, allow_blank=True, default="")
    number = serializers.CharField(max_length=20, allow_blank=True, default="")
    postal_code = serializers.CharField(max_length=20, allow_blank=True, default="")
    city = serializers.CharField(max_length=100, allow_blank=True, default="")


class ShipmentInputSerializer(serializers.Serializer[Any]):
    movement_purpose = OptionalCodeField(MOVEMENT_PURPOSES)
    receiving_purpose = OptionalCodeField(RECEIVING_PURPOSES)
    purpose_title = OptionalTextField(max_length=150)
    transport_type = OptionalCodeField(TRANSPORT_TYPES)
    vehicle_number = OptionalTextField(max_length=50)
    carrier_tax_id = OptionalTextField(max_length=20)
    dispatch_date = serializers.DateField(allow_null=True, required=False)
    dispatch_time = serializers.TimeField(allow_null=True, required=False)
    loading_address = DocumentAddressSerializer(allow_null=True, required=False)
    delivery_address = DocumentAddressSerializer(allow_null=True, required=False)
    destination_warehouse_id = OptionalIdField()
    driver_id = OptionalIdField()
    is_recipient_non_obligated = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> ShipmentContent:
        return ShipmentContent(**attrs)


class DocumentChangesSerializer(serializers.Serializer[Any]):
    """The fields to replace. A list is replaced whole."""

    document_type = DocumentTypeField(required=False)
    series_id = OptionalIdField()
    contact_id = OptionalIdField()
    related_document_id = OptionalIdField()
    warehouse_id = OptionalIdField()
    issue_date = serializers.DateField(allow_null=True, required=False, help_text="Of a recorded purchase only.")
    external_number = OptionalTextField(max_length=50)
    due_date = serializers.DateField(allow_null=True, required=False)
    payment_method = serializers.ChoiceField(PaymentMethod.choices, allow_null=True, required=False)
    notes = OptionalTextField(max_length=MAX_NOTES_LENGTH)
    table_number = OptionalTextField(max_length=50)
    is_self_billing = serializers.BooleanField(required=False)
    goods_returned = serializers.BooleanField(allow_null=True, required=False)
    lines = serializers.ListSerializer[Any](child=LineInputSerializer(), max_length=MAX_DOCUMENT_LINES, required=False)
    other_taxes = serializers.ListSerializer[Any](
        child=OtherTaxInputSerializer(), max_length=MAX_OTHER_TAXES, required=False
    )
    shipment = ShipmentInputSerializer(allow_null=True, required=False)


class DocumentInputSerializer(DocumentChangesSerializer):
    """A whole document. An omitted field takes the default that the editor would propose."""

    id = OptionalIdField()
    document_type = DocumentTypeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if DOCUMENT_TYPES[attrs["document_type"]].requires_shipment:
            # Every other transport type needs a vehicle_number, which has no default.
            attrs.setdefault("shipment", ShipmentContent(transport_type=NO_VEHICLE_TRANSPORT_TYPE))
        return attrs


class PreviousDocumentSerializer(serializers.Serializer[Any]):
    id = OptionalIdField()
    document_type = DocumentTypeField(PREVIOUS_PROGRAM_TYPES)
    contact_id = OptionalIdField()
    series_code = SeriesCodeField(allow_blank=True, default="")
    number = DocumentNumberField()
    issue_date = serializers.DateField()
    mark = MarkField()
    lines = serializers.ListSerializer[Any](child=LineInputSerializer(), max_length=MAX_DOCUMENT_LINES)
    other_taxes = serializers.ListSerializer[Any](
        child=OtherTaxInputSerializer(), max_length=MAX_OTHER_TAXES, required=False
    )


class LineQuantitySerializer(serializers.Serializer[Any]):
    source_line_id = serializers.UUIDField()
    quantity = QuantityField()


class LineRebateSerializer(serializers.Serializer[Any]):
    source_line_id = serializers.UUIDField()
    amount_cents = CentsField(min_value=1, help_text="Includes VAT on a retail document only.")


class DocumentCreditSerializer(serializers.Serializer[Any]):
    """With neither `lines` nor `rebates`, all that remains is credited."""

    id = OptionalIdField()
    lines = serializers.ListSerializer[Any](
        child=LineQuantitySerializer(), max_length=MAX_DOCUMENT_LINES, required=False
    )
    rebates = serializers.ListSerializer[Any](
        child=LineRebateSerializer(), max_length=MAX_DOCUMENT_LINES, required=False
    )
    goods_returned = serializers.BooleanField(allow_null=True, required=False)
    payment_method = serializers.ChoiceField(PaymentMethod.choices, allow_null=True, required=False)
    external_number = OptionalTextField(max_length=50)
    issue_date = serializers.DateField(allow_null=True, required=False, help_text="Of a supplier's credit only.")
    notes = OptionalTextField(max_length=MAX_NOTES_LENGTH)


class DocumentConversionSerializer(serializers.Serializer[Any]):
    """Without `lines`, all that remains is converted."""

    id = OptionalIdField()
    document_type = DocumentTypeField()
    lines = serializers.ListSerializer[Any](
        child=LineQuantitySerializer(), max_length=MAX_DOCUMENT_LINES, allow_empty=False, required=False
    )


class DocumentDuplicationSerializer(serializers.Serializer[Any]):
    id = OptionalIdField()


class DocumentCancellationSerializer(serializers.Serializer[Any]):
    refund_method = serializers.ChoiceField(PaymentMethod.choices, allow_null=True, required=False)


class DocumentResolutionSerializer(serializers.Serializer[Any]):
    mark = MarkField(allow_null=True, help_text="Null confirms that the provider has no such document.")
