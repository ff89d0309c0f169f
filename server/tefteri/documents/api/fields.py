from collections.abc import Iterable
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tefteri.documents.models.series import MAX_DOCUMENT_NUMBER, MAX_SERIES_CODE_LENGTH
from tefteri.tax.document_types import DOCUMENT_TYPES


@extend_schema_field({"type": "string"})
class DocumentTypeField(serializers.ChoiceField):
    """A code of the type table, which the app has as generated data."""

    def __init__(self, choices: Iterable[str] = tuple(DOCUMENT_TYPES), **kwargs: Any) -> None:
        super().__init__(choices=list(choices), **kwargs)


@extend_schema_field({"type": "integer"})
class OptionalCodeField(serializers.ChoiceField):
    """A numeric code of one of AADE's tables."""

    def __init__(self, choices: Iterable[int]) -> None:
        super().__init__(choices=list(choices), allow_null=True, required=False)


class OptionalIdField(serializers.UUIDField):
    def __init__(self) -> None:
        super().__init__(allow_null=True, required=False)


class OptionalTextField(serializers.CharField):
    def __init__(self, max_length: int) -> None:
        super().__init__(max_length=max_length, allow_blank=True, required=False)


class DocumentNumberField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_DOCUMENT_NUMBER, **kwargs)


class SeriesCodeField(serializers.RegexField):
    """Greek or Latin letters, digits and separators: the characters that a uid can be computed from."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[0-9A-Za-zΆΈ-ΊΌΎ-ΡΣ-ώ._/-]+$", max_length=MAX_SERIES_CODE_LENGTH, **kwargs)


class MarkField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[1-9][0-9]{11,17}$", **kwargs)
