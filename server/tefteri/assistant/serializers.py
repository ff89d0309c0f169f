from typing import Any

from rest_framework import serializers

from tefteri.assistant.models import AnswerStatus, AssistantQuery
from tefteri.core.limits import MAX_QUESTION_LENGTH


class AssistantQuestionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="message_id", required=False)
    text = serializers.CharField(max_length=MAX_QUESTION_LENGTH)
    record_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=2,
        required=False,
        help_text="The records picked among the choices of earlier answers to the same text.",
    )


class AssistantArgumentsSerializer(serializers.Serializer[Any]):
    """An argument that the question did not name is null."""

    date_from = serializers.DateField(allow_null=True)
    date_to = serializers.DateField(allow_null=True)
    contact_name = serializers.CharField(allow_null=True)
    product_code = serializers.CharField(allow_null=True)
    product_name = serializers.CharField(allow_null=True)


class AssistantFactSerializer(serializers.Serializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]  # The field shadows Field.label.
    value = serializers.CharField()
    amount_cents = serializers.IntegerField(allow_null=True)


class AssistantLinkSerializer(serializers.Serializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]  # The field shadows Field.label.
    path = serializers.CharField()


class AssistantRecordSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.CharField(help_text='"contact", "supplier" or "product".')
    name = serializers.CharField()
    code = serializers.CharField(help_text="A product's code or a contact's tax ID.")


class AssistantMessageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    question = serializers.CharField()
    selected_records = AssistantRecordSerializer(many=True)
    status = serializers.ChoiceField(AnswerStatus.choices)
    text = serializers.CharField()
    query = serializers.ChoiceField(AssistantQuery.choices)
    arguments = AssistantArgumentsSerializer()
    subject = serializers.CharField()
    facts = AssistantFactSerializer(many=True)
    link = AssistantLinkSerializer(allow_null=True)
    choices = AssistantRecordSerializer(many=True)
