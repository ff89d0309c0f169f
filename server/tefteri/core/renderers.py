from collections.abc import Mapping
from typing import Any

import orjson
from rest_framework.renderers import JSONRenderer


class OrjsonRenderer(JSONRenderer):
    """Encodes with orjson. Django REST framework's encoder converts the types that orjson does not know."""

    # For the fallback, whose output could not otherwise be encoded as UTF-8.
    ensure_ascii = True

    def render(
        self, data: Any, accepted_media_type: str | None = None, renderer_context: Mapping[str, Any] | None = None
    ) -> bytes:
        if data is None:
            return b""
        options = orjson.OPT_NON_STR_KEYS | orjson.OPT_UTC_Z
        try:
            return orjson.dumps(data, default=self.encoder_class().default, option=options)
        except orjson.JSONEncodeError:
            # orjson refuses integers past 64 bits, and lone surrogates, which an error can quote from the request.
            return bytes(super().render(data, accepted_media_type, renderer_context))
