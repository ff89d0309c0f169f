"""No serializer here has an amount, because drivers read these replies."""

import math
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tefteri.catalog.models import ProductUnit
from tefteri.companies.models import Role
from tefteri.delivery.models import DeliveryStatus, OutcomeKind
from tefteri.delivery.selectors import (
    MAX_ASSIGNED_NOTE_COUNT,
    get_delivery_status,
    get_instructions,
    get_recipient_name,
)
from tefteri.delivery.services.group_qr import GroupQrObstacle
from tefteri.documents.models import Document, DocumentStatus, TransmissionOperation, TransmissionStatus


class NoteAddressSerializer(serializers.Serializer[Any]):
    street = serializers.CharField()
    number = serializers.CharField()
    postal_code = serializers.CharField()
    city = serializers.CharField()


class CarrierSerializer(serializers.Serializer[Any]):
    """A member that notes can be assigned to. `id` is the membership's."""

    id = serializers.UUIDField()
    name = serializers.CharField(source="user.label")
    role = serializers.ChoiceField(Role.choices)


class NoteSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    document_type = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]  # The field shadows Field.label.
    status = serializers.ChoiceField(DocumentStatus.choices)
    delivery_status = serializers.SerializerMethodField()
    issue_date = serializers.DateField()
    contact_id = serializers.UUIDField(allow_null=True)
    recipient_name = serializers.SerializerMethodField()
    delivery_address = NoteAddressSerializer(source="shipment.delivery_address")
    dispatch_date = serializers.DateField(source="shipment.dispatch_date", allow_null=True)
    vehicle_number = serializers.CharField(source="shipment.vehicle_number")
    driver = CarrierSerializer(source="shipment.driver", allow_null=True)
    mark = serializers.CharField()
    qr_url = serializers.CharField()

    @extend_schema_field(serializers.ChoiceField(DeliveryStatus.choices))
    def get_delivery_status(self, note: Document) -> str:
        return get_delivery_status(note)

    def get_recipient_name(self, note: Document) -> str:
        return get_recipient_name(note)


class NoteLineSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    product_code = serializers.CharField()
    description = serializers.CharField()
    quantity = serializers.DecimalField(max_digits=18, decimal_places=3)
    unit = serializers.ChoiceField(ProductUnit.choices)
    unit_name = serializers.CharField()


class NoteOutcomeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(OutcomeKind.choices)
    is_applied = serializers.BooleanField()
    occurred_at = serializers.DateTimeField()
    recorded_by_name = serializers.CharField(source="recorded_by.label")
    receiver_name = serializers.CharField()
    latitude = serializers.FloatField(allow_null=True)
    longitude = serializers.FloatField(allow_null=True)
    reason = serializers.CharField()


class NoteEventSerializer(serializers.Serializer[Any]):
    """A start, outcome or return, as reported to AADE."""

    id = serializers.UUIDField()
    operation = serializers.ChoiceField(TransmissionOperation.choices)
    status = serializers.ChoiceField(TransmissionStatus.choices)
    mark = serializers.CharField()
    error_code = serializers.CharField()
    error_message = serializers.CharField()


class NoteSerializer(NoteSummarySerializer):
    recipient_phone = serializers.SerializerMethodField()
    movement_purpose = serializers.IntegerField(source="shipment.movement_purpose", allow_null=True)
    receiving_purpose = serializers.IntegerField(source="shipment.receiving_purpose", allow_null=True)
    purpose_title = serializers.CharField(source="shipment.purpose_title")
    transport_type = serializers.IntegerField(source="shipment.transport_type", allow_null=True)
    carrier_tax_id = serializers.CharField(source="shipment.carrier_tax_id")
    dispatch_time = serializers.TimeField(source="shipment.dispatch_time", allow_null=True)
    loading_address = NoteAddressSerializer(source="shipment.loading_address")
    started_at = serializers.DateTimeField(source="shipment.started_at", allow_null=True)
    instructions = serializers.SerializerMethodField()
    needs_review = serializers.SerializerMethodField()
    lines = NoteLineSerializer(many=True)
    outcomes = NoteOutcomeSerializer(source="delivery_outcomes", many=True)
    events = NoteEventSerializer(source="delivery_events", many=True)

    def get_recipient_phone(self, note: Document) -> str:
        return str(note.counterparty["phone"]) if note.counterparty else ""

    def get_needs_review(self, note: Document) -> bool:
        return note.id in self.context.get("review_note_ids", ())

    def get_instructions(self, note: Document) -> str:
        return get_instructions(note)


class NoteFilterSerializer(serializers.Serializer[Any]):
    search = serializers.CharField(required=False, allow_blank=True, max_length=200)
    delivery_status = serializers.ChoiceField(DeliveryStatus.choices, required=False)
    driver_id = serializers.UUIDField(required=False)
    needs_review = serializers.BooleanField(required=False)


class NoteSelectionSerializer(serializers.Serializer[Any]):
    note_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_ASSIGNED_NOTE_COUNT)


class NoteAssignmentSerializer(NoteSelectionSerializer):
    driver_id = serializers.UUIDField(allow_null=True)


class NoteStartSerializer(serializers.Serializer[Any]):
    started_at = serializers.DateTimeField(required=False)


class OutcomeRequestSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="outcome_id", required=False)
    occurred_at = serializers.DateTimeField(required=False)


class NoteProofSerializer(OutcomeRequestSerializer):
    photo = serializers.FileField()
    signature = serializers.FileField()
    receiver_name = serializers.CharField(max_length=150)
    latitude = serializers.FloatField(required=False, min_value=-90, max_value=90)
    longitude = serializers.FloatField(required=False, min_value=-180, max_value=180)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # NaN passes the fields' range checks.
        coordinates = [attrs[name] for name in ("latitude", "longitude") if name in attrs]
        if len(coordinates) == 1 or any(map(math.isnan, coordinates)):
            raise serializers.ValidationError({"latitude": "Send latitude and longitude as two numbers, or neither."})
        return attrs


class NoteRefusalSerializer(OutcomeRequestSerializer):
    reason = serializers.CharField(max_length=500)


class GroupQrSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True)
    obstacle = serializers.ChoiceField(GroupQrObstacle.choices, allow_null=True)
