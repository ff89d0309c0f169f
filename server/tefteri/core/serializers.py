import functools
from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import Any

from django.db import models
from rest_framework import serializers

from tefteri.core import limits


@functools.cache
def get_shared_serializer(serializer_class: type[serializers.Serializer[Any]]) -> serializers.Serializer[Any]:
    """Return one instance per process, since building a serializer's fields costs more than a query.

    It has no context. Call only `run_validation` and `to_representation`, which store nothing on the instance.
    """
    return serializer_class()


def serialize_rows(
    serializer_class: type[serializers.Serializer[Any]], rows: Iterable[Mapping[str, Any]]
) -> list[dict[str, Any]]:
    """Serialize `.values()` rows that have a key per field. It skips the attribute lookup, most of a list's cost."""
    fields = get_shared_serializer(serializer_class).fields
    converters = {name: field.to_representation for name, field in fields.items()}
    return [
        {name: None if row[name] is None else convert(row[name]) for name, convert in converters.items()}
        for row in rows
    ]


class CentsField(serializers.IntegerField):
    """An amount in cents within the amount limit. Pass `min_value=-MAX_AMOUNT_CENTS` for a signed amount."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("min_value", 0)
        kwargs.setdefault("max_value", limits.MAX_AMOUNT_CENTS)
        super().__init__(**kwargs)


class QuantityField(serializers.DecimalField):
    """A decimal string with up to three decimal places. It is positive unless `min_value` is passed."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("min_value", Decimal("0.001"))
        kwargs.setdefault("max_value", limits.MAX_QUANTITY)
        super().__init__(max_digits=18, decimal_places=3, **kwargs)


class AddressSerializer(serializers.Serializer[Any]):
    """A postal address."""

    # Declared with source="*", it reads and writes the flat columns of core.models.AddressFields.
    street = serializers.CharField(max_length=150, allow_blank=True, default="")
    number = serializers.CharField(source="street_number", max_length=20, allow_blank=True, default="")
    postal_code = serializers.CharField(max_length=20, allow_blank=True, default="")
    city = serializers.CharField(max_length=100, allow_blank=True, default="")


class ErrorType(models.TextChoices):
    VALIDATION_ERROR = "validation_error"
    CLIENT_ERROR = "client_error"
    SERVER_ERROR = "server_error"


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)
    params = serializers.DictField()


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(choices=ErrorType.choices)
    errors = ErrorSerializer(many=True)  # type: ignore[assignment]  # The field shadows Serializer.errors.
