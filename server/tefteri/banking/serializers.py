from typing import Any

from django.db import models
from rest_framework import serializers
from stdnum import iban

from tefteri.banking.models import MAX_DESCRIPTION_LENGTH, BankAccount
from tefteri.banking.selectors import BankMovementStatus
from tefteri.banking.statements.layouts import BankLayout
from tefteri.banking.suggestions.ranking import MatchReason
from tefteri.companies.api import CompanyRelatedField
from tefteri.contacts.models import Contact
from tefteri.core.limits import MAX_AMOUNT_CENTS
from tefteri.core.search import normalize_search_text
from tefteri.core.serializers import CentsField
from tefteri.core.tables.serializers import TablePreviewSerializer
from tefteri.ledger.serializers import (
    MAX_ALLOCATION_COUNT,
    LedgerEntrySerializer,
    PaymentSerializer,
    build_allocations_field,
)


class BankMovementFilter(models.TextChoices):
    PENDING = "pending"
    DONE = "done"


class BankAccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    iban = serializers.CharField()
    opening_balance_cents = serializers.IntegerField()
    is_printed = serializers.BooleanField()
    is_archived = serializers.BooleanField()
    balance_cents = serializers.IntegerField()
    last_movement_date = serializers.DateField(allow_null=True)
    pending_count = serializers.IntegerField(help_text="Movements that are neither fully matched nor ignored.")


class BankAccountUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=100)
    iban = serializers.CharField(max_length=60)
    opening_balance_cents = CentsField(min_value=-MAX_AMOUNT_CENTS, required=False)
    is_printed = serializers.BooleanField(required=False, help_text="Whether PDFs and reminders show the IBAN.")
    is_archived = serializers.BooleanField(required=False)

    def validate_iban(self, text: str) -> str:
        # Normalization also turns Greek capitals that look Latin into Latin ones.
        number: str = iban.compact(normalize_search_text(text))
        if not (number.isascii() and iban.is_valid(number)):
            raise serializers.ValidationError("iban has a wrong length or check digits.", code="invalid_iban")
        return number


class BankAccountInputSerializer(BankAccountUpdateSerializer):
    id = serializers.UUIDField(required=False)


class BankMatchSerializer(serializers.Serializer[Any]):
    payment = PaymentSerializer()
    created_payment = serializers.BooleanField(help_text="True when unmatching reverses the payment.")


class SuggestedAllocationSerializer(serializers.Serializer[Any]):
    entry = LedgerEntrySerializer()
    amount_cents = serializers.IntegerField()


class MatchSuggestionSerializer(serializers.Serializer[Any]):
    reasons = serializers.ListField(child=serializers.ChoiceField(MatchReason.choices))
    is_confident = serializers.BooleanField()
    payment = PaymentSerializer(allow_null=True)
    allocations = SuggestedAllocationSerializer(many=True)


class BankMovementSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    account_id = serializers.UUIDField()
    date = serializers.DateField()
    amount_cents = serializers.IntegerField(help_text="Positive for money in.")
    description = serializers.CharField()
    counterparty_name = serializers.CharField()
    reference = serializers.CharField()
    import_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(BankMovementStatus.choices)
    remaining_cents = serializers.IntegerField()
    matches = BankMatchSerializer(source="active_matches", many=True)
    suggestions = MatchSuggestionSerializer(many=True, help_text="Best first. A list gives at most one a movement.")


class BankMovementInputSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    account_id = CompanyRelatedField(source="account", queryset=BankAccount.objects.all())
    date = serializers.DateField()
    amount_cents = CentsField(min_value=-MAX_AMOUNT_CENTS)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)

    def validate_amount_cents(self, amount_cents: int) -> int:
        if amount_cents == 0:
            raise serializers.ValidationError("amount_cents must not be zero.")
        return amount_cents


class BankMovementUpdateSerializer(serializers.Serializer[Any]):
    is_ignored = serializers.BooleanField()


class BankSearchSerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=200, allow_blank=True, required=False)


class BankMovementQuerySerializer(BankSearchSerializer):
    account_id = serializers.UUIDField(required=False)
    state = serializers.ChoiceField(BankMovementFilter.choices, required=False)


class BankMatchInputSerializer(serializers.Serializer[Any]):
    payment_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_ALLOCATION_COUNT, required=False)
    allocations = build_allocations_field(required=False)
    remainder_contact_id = CompanyRelatedField(
        source="remainder_contact",
        queryset=Contact.objects.all(),
        required=False,
        help_text="Receives the rest of the movement as an unallocated payment.",
    )
    expected_remaining_cents = CentsField(required=False, help_text="The match is refused if this is out of date.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not any(attrs.get(name) for name in ("payment_ids", "allocations", "remainder_contact")):
            raise serializers.ValidationError({"allocations": "The match names nothing."}, code="required")
        return attrs


class StatementUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(allow_empty_file=True)
    options = serializers.JSONField(binary=True, required=False, help_text="The table options, as JSON text.")


class StatementMovementSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    amount_cents = serializers.IntegerField()
    description = serializers.CharField()


class StatementPreviewSerializer(serializers.Serializer[Any]):
    table = TablePreviewSerializer()
    layout = serializers.ChoiceField(BankLayout.choices, allow_null=True)
    new_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    locked_count = serializers.IntegerField()
    incoming_cents = serializers.IntegerField()
    outgoing_cents = serializers.IntegerField()
    balance_difference_cents = serializers.IntegerField(
        allow_null=True, help_text="The file's last balance less the account's balance on that date after the import."
    )
    movements = StatementMovementSerializer(many=True, help_text="The newest of the new movements.")


class StatementImportSerializer(serializers.Serializer[Any]):
    import_id = serializers.UUIDField()
    created_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    locked_count = serializers.IntegerField()
