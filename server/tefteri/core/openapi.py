from typing import Any

from django.db.models import Choices
from drf_spectacular import openapi
from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.hooks import postprocess_schema_enums
from drf_spectacular.settings import patched_settings
from drf_spectacular.utils import OpenApiParameter

from tefteri.core.serializers import ErrorResponseSerializer

COMPANY_HEADER = OpenApiParameter(
    "X-Company-Id", {"type": "string", "format": "uuid"}, OpenApiParameter.HEADER, required=True
)


class AutoSchema(openapi.AutoSchema):
    """Adds the error reply to every operation, and the company header to company routes."""

    def get_override_parameters(self) -> list[Any]:
        parameters = list(super().get_override_parameters())
        return [*parameters, COMPANY_HEADER] if hasattr(self.view, "allowed_roles") else parameters

    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorResponseSerializer, "response").ref
            error_response = {"description": "Error", "content": {"application/json": {"schema": error_schema}}}
            operation["responses"].update({"4XX": error_response, "5XX": error_response})
        return operation


class LocalTimeExtension(OpenApiSerializerFieldExtension):
    """A time of day in Greece has no UTC offset, which OpenAPI's `time` format requires."""

    target_class = "rest_framework.fields.TimeField"

    def map_serializer_field(self, auto_schema: openapi.AutoSchema, direction: Any) -> dict[str, Any]:
        return {"type": "string", "pattern": r"^[0-9]{2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?$"}


def find_choices_classes(base_class: type[Choices]) -> list[type[Choices]]:
    subclasses = base_class.__subclasses__()
    descendants = [descendant for subclass in subclasses for descendant in find_choices_classes(subclass)]
    return [*subclasses, *descendants]


def name_enums(result: Any, generator: Any, **kwargs: Any) -> Any:
    """Name each enum after its Choices class, so that fields named `kind` or `status` do not collide."""
    names_by_choices = {
        frozenset(choices_class.choices): choices_class.__name__
        for choices_class in find_choices_classes(Choices)
        if choices_class.__module__.startswith("tefteri.")
    }
    overrides = {name: list(choices) for choices, name in names_by_choices.items()}
    with patched_settings({"ENUM_NAME_OVERRIDES": overrides}):
        return postprocess_schema_enums(result, generator, **kwargs)


def require_defaulted_response_fields(result: Any, **kwargs: Any) -> Any:
    """A field with a default is optional in a request, but every reply contains it."""
    for name, schema in result["components"].get("schemas", {}).items():
        if not name.endswith("Request") and "properties" in schema:
            defaulted_fields = {field for field, definition in schema["properties"].items() if "default" in definition}
            if defaulted_fields:
                schema["required"] = sorted({*schema.get("required", []), *defaulted_fields})
    return result
