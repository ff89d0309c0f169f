from collections.abc import Mapping, Sequence
from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.core.errors import DomainError

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class KeysetPagination(BasePagination):
    """Pages a queryset by its own `order_by`, so a page costs the same at any depth.

    The ordering names non-null fields or annotations of each row, and "id" is appended when absent. Rows are model
    instances, or `.values()` dictionaries that include those names. The default ordering is newest first.
    """

    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        ordering = get_unique_ordering(queryset)
        signer = signing.Signer(salt=f"{queryset.model._meta.label}:{','.join(ordering)}")
        queryset = queryset.order_by(*ordering)
        if cursor := request.query_params.get("cursor"):
            queryset = queryset.filter(build_keyset_filter(ordering, decode_cursor(cursor, signer)))

        page_size = parse_page_size(request.query_params.get("page_size"))
        rows = list(queryset[: page_size + 1])
        if len(rows) > page_size:
            last_row = rows[page_size - 1]
            self.next_cursor = signer.sign_object([str(get_row_value(last_row, term)) for term in ordering])
        return rows[:page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        page_size_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}},
            {"name": "page_size", "in": "query", "required": False, "schema": page_size_schema},
        ]


def get_unique_ordering(queryset: QuerySet[Any]) -> list[str]:
    ordering = [str(term) for term in queryset.query.order_by or queryset.model._meta.ordering or ["-created_at"]]
    if ordering[-1].removeprefix("-") not in ("id", "pk"):
        ordering.append("-id" if ordering[-1].startswith("-") else "id")
    return ordering


def get_row_value(row: Any, ordering_term: str) -> Any:
    field_name = ordering_term.removeprefix("-")
    if isinstance(row, Mapping):
        return row[field_name]
    for attribute_name in field_name.split("__"):
        row = getattr(row, attribute_name)
    return row


def build_keyset_filter(ordering: Sequence[str], values: Sequence[str]) -> Q:
    """Match the rows that sort after `values`. The inclusive bound on the first term lets an index scan start there."""
    field_name = ordering[0].removeprefix("-")
    lookup = "lt" if ordering[0].startswith("-") else "gt"
    after = Q(**{f"{field_name}__{lookup}": values[0]})
    if len(ordering) == 1:
        return after
    at_or_after = Q(**{f"{field_name}__{lookup}e": values[0]})
    return at_or_after & (after | build_keyset_filter(ordering[1:], values[1:]))


def decode_cursor(cursor: str, signer: signing.Signer) -> list[str]:
    try:
        return list(signer.unsign_object(cursor))
    except signing.BadSignature as error:
        raise DomainError(code="invalid", message="cursor was not issued by this list.", field="cursor") from error


def parse_page_size(text: str | None) -> int:
    if not text:
        return DEFAULT_PAGE_SIZE
    if not (text.isdecimal() and len(text) <= 3 and 1 <= int(text) <= MAX_PAGE_SIZE):
        raise DomainError(code="invalid", message=f"page_size must be from 1 to {MAX_PAGE_SIZE}.", field="page_size")
    return int(text)
