from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tefteri.companies.email import EmailRequestSerializer
from tefteri.core.serializers import CentsField
from tefteri.core.time import get_today
from tefteri.ledger.models import EntryKind, LedgerEntry, PaymentKind, PaymentMethod, Side
from tefteri.ledger.selectors import SettlementStatus, get_entry_allocations, get_settlement_status
from tefteri.ledger.services import AllocationData

MAX_ALLOCATION_COUNT = 500


class LedgerEntrySerializer(serializers.Serializer[Any]):
    """A positive amount means that the contact owes the company."""

    id = serializers.UUIDField()
    contact_id = serializers.UUIDField(allow_null=True)
    contact_name = serializers.CharField(source="contact.name", allow_null=True)
    kind = serializers.ChoiceField(EntryKind.choices)
    side = serializers.ChoiceField(Side.choices)
    date = serializers.DateField()
    due_date = serializers.DateField()
    amount_cents = serializers.IntegerField()
    open_cents = serializers.IntegerField()
    status = serializers.SerializerMethodField()
    document_id = serializers.UUIDField(allow_null=True)
    label = serializers.CharField()  # type: ignore[assignment]  # The field shadows Field.label.
    description = serializers.CharField()
    payment_id = serializers.UUIDField(allow_null=True)
    payment_kind = serializers.ChoiceField(PaymentKind.choices, source="payment.kind", allow_null=True)
    payment_method = serializers.ChoiceField(PaymentMethod.choices, source="payment.method", allow_null=True)
    is_reversed = serializers.BooleanField()

    @extend_schema_field(serializers.ChoiceField(SettlementStatus.choices))
    def get_status(self, entry: LedgerEntry) -> str:
        return get_settlement_status(entry, today=get_today())


class AllocationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    amount_cents = serializers.IntegerField()
    entry = LedgerEntrySerializer(help_text="The other entry of the allocation.")


class LedgerEntryDetailSerializer(LedgerEntrySerializer):
    allocations = serializers.SerializerMethodField()

    @extend_schema_field(AllocationSerializer(many=True))
    def get_allocations(self, entry: LedgerEntry) -> Any:
        rows = [
            {"id": allocation.id, "amount_cents": allocation.amount_cents, "entry": allocation.get_other_entry(entry)}
            for allocation in get_entry_allocations(entry)
        ]
        return AllocationSerializer(rows, many=True).data


class PaymentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    contact_id = serializers.UUIDField(allow_null=True)
    contact_name = serializers.CharField(source="contact.name", allow_null=True)
    kind = serializers.ChoiceField(PaymentKind.choices)
    method = serializers.ChoiceField(PaymentMethod.choices)
    amount_cents = serializers.IntegerField()
    date = serializers.DateField()
    reference = serializers.CharField()
    document_id = serializers.UUIDField(allow_null=True, help_text="Set on a payment made at issue.")
    reversed_at = serializers.DateTimeField(allow_null=True)


class PaymentRowSerializer(PaymentSerializer):
    unallocated_cents = serializers.IntegerField()


class PaymentDetailSerializer(PaymentSerializer):
    entry = LedgerEntryDetailSerializer()
    bank_movement_id = serializers.UUIDField(source="bank_match.movement_id", allow_null=True)


class AllocationInputSerializer(serializers.Serializer[Any]):
    entry_id = serializers.UUIDField()
    amount_cents = CentsField(min_value=1)

    def validate(self, attrs: dict[str, Any]) -> AllocationData:
        return AllocationData(**attrs)


def build_allocations_field(**options: Any) -> Any:
    return serializers.ListField(child=AllocationInputSerializer(), max_length=MAX_ALLOCATION_COUNT, **options)


class AllocateSerializer(serializers.Serializer[Any]):
    allocations = build_allocations_field(allow_empty=False)


class PaymentInputSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    contact_id = serializers.UUIDField()
    kind = serializers.ChoiceField(PaymentKind.choices)
    method = serializers.ChoiceField(PaymentMethod.choices, help_text="Any method but `credit`.")
    amount_cents = CentsField(min_value=1)
    date = serializers.DateField(required=False, help_text="Today when absent.")
    reference = serializers.CharField(max_length=200, allow_blank=True, required=False)
    allocations = build_allocations_field(required=False)

    def validate_method(self, method: str) -> str:
        if method == PaymentMethod.CREDIT:
            raise serializers.ValidationError("method must move money, which credit does not.", code="invalid_choice")
        return method


class PaymentQuerySerializer(serializers.Serializer[Any]):
    contact_id = serializers.UUIDField(required=False)
    side = serializers.ChoiceField(Side.choices, required=False)
    search = serializers.CharField(max_length=200, allow_blank=True, required=False)


class OpenEntryQuerySerializer(PaymentQuerySerializer):
    is_overdue = serializers.BooleanField(required=False)
    is_debit = serializers.BooleanField(
        required=False, allow_null=True, help_text="True for positive open amounts, false for negative ones."
    )


class OpenTotalsSerializer(serializers.Serializer[Any]):
    total_cents = serializers.IntegerField()
    overdue_cents = serializers.IntegerField()
    overdue_count = serializers.IntegerField()


class LedgerTotalsSerializer(serializers.Serializer[Any]):
    receivable = OpenTotalsSerializer()
    payable = OpenTotalsSerializer()


class StatementPeriodSerializer(serializers.Serializer[Any]):
    date_from = serializers.DateField(required=False)
    date_to = serializers.DateField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "date_from" in attrs and "date_to" in attrs and attrs["date_from"] > attrs["date_to"]:
            raise serializers.ValidationError({"date_to": "date_to is before date_from."})
        return attrs


class StatementEmailSerializer(StatementPeriodSerializer, EmailRequestSerializer):
    pass


class StatementSerializer(serializers.Serializer[Any]):
    opening_cents = serializers.IntegerField()
    debit_cents = serializers.IntegerField()
    credit_cents = serializers.IntegerField()
    closing_cents = serializers.IntegerField()
    receivable = OpenTotalsSerializer(help_text="What the contact owes today, whatever the period.")


class StatementRowSerializer(serializers.Serializer[Any]):
    entry = LedgerEntrySerializer()
    balance_cents = serializers.IntegerField(help_text="The balance after the entry.")
