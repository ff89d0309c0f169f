from collections.abc import Iterable, Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser, MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from tefteri.core import limits
from tefteri.core.errors import TooLargeError


class RequestTooLargeError(TooLargeError):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            code="request_too_large",
            message=f"The request body exceeds {max_bytes} bytes.",
            params={"max_megabytes": max_bytes // limits.MEGABYTE},
        )


class LimitedJsonParser(JSONParser):
    """Limits the nesting depth. Django limits the size, through DATA_UPLOAD_MAX_MEMORY_SIZE."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error


class LimitedMultiPartParser(MultiPartParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        content_length = parser_context["request"].META.get("CONTENT_LENGTH") if parser_context else None
        if int(content_length or 0) > limits.MAX_MULTIPART_BODY_BYTES:
            raise RequestTooLargeError(limits.MAX_MULTIPART_BODY_BYTES)
        return super().parse(stream, media_type, parser_context)


class FirstRendererNegotiation(DefaultContentNegotiation):
    """Ignores the Accept header, so that a route that returns a file can be requested with the file's media type."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
