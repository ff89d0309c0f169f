from typing import Any

from rest_framework import serializers

from tefteri.core.limits import MAX_AMOUNT_CENTS
from tefteri.core.serializers import CentsField
from tefteri.ledger.models import PaymentMethod


class ShiftQuerySerializer(serializers.Serializer[Any]):
    register_id = serializers.UUIDField(required=False)
    is_open = serializers.BooleanField(default=False, help_text="Lists only open shifts.")


class ShiftOpeningSerializer(serializers.Serializer[Any]):
    register_id = serializers.UUIDField()
    opening_float_cents = CentsField()


class ShiftClosingSerializer(serializers.Serializer[Any]):
    counted_cash_cents = CentsField()


class NewCashMovementSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="movement_id", default=None)
    amount_cents = CentsField(min_value=-MAX_AMOUNT_CENTS, help_text="Negative when cash leaves the drawer.")
    note = serializers.CharField(max_length=200, allow_blank=True, default="")

    def validate_amount_cents(self, amount_cents: int) -> int:
        if amount_cents == 0:
            raise serializers.ValidationError("amount_cents must not be zero.")
        return amount_cents


class CashMovementSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    amount_cents = serializers.IntegerField()
    note = serializers.CharField()


class ShiftRowSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    register_id = serializers.UUIDField()
    register_code = serializers.CharField(source="register.code")
    opened_by_name = serializers.CharField(source="opened_by.label")
    opened_at = serializers.DateTimeField()
    closed_at = serializers.DateTimeField(allow_null=True)
    opening_float_cents = serializers.IntegerField()
    expected_cash_cents = serializers.IntegerField(allow_null=True, help_text="As it was at closing.")
    counted_cash_cents = serializers.IntegerField(allow_null=True)


class ShiftPaymentTotalSerializer(serializers.Serializer[Any]):
    method = serializers.ChoiceField(choices=PaymentMethod.choices)
    amount_cents = serializers.IntegerField()


class ShiftVatTotalSerializer(serializers.Serializer[Any]):
    vat_category = serializers.IntegerField()
    net_cents = serializers.IntegerField()
    vat_cents = serializers.IntegerField()


class ShiftSummarySerializer(serializers.Serializer[Any]):
    sale_count = serializers.IntegerField()
    sales_cents = serializers.IntegerField()
    return_count = serializers.IntegerField()
    returns_cents = serializers.IntegerField()
    payment_totals = ShiftPaymentTotalSerializer(many=True)
    vat_totals = ShiftVatTotalSerializer(many=True)
    expected_cash_cents = serializers.IntegerField()


class ShiftReportSerializer(serializers.Serializer[Any]):
    shift = ShiftRowSerializer()
    summary = ShiftSummarySerializer()
    cash_movements = CashMovementSerializer(source="shift.cash_movements", many=True)
