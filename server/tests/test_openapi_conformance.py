"""Sends requests generated from openapi.yaml. None may cause a 500 or a reply outside the schema.

The examples are seeded. Set GENERATED_REQUEST_COUNT for a longer run.
"""

import functools
import json
import os
import re
from dataclasses import replace
from datetime import timedelta

import httpx
import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.db import transaction

from tests.clients import create_member_client
from tests.route_runner import find_leaves, format_route, load_route_cases, replace_request_value, send_request

GENERATED_REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "4"))
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d")
CASES = load_route_cases()


@functools.cache
def load_operations():
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
    operations = [result.ok() for result in schema.get_all_operations()]
    return {format_route(operation.method, operation.path): operation for operation in operations}


def get_operation(case):
    return load_operations()[format_route(case.method, case.path)]


def takes_input(operation):
    definition = operation.definition.raw
    return "requestBody" in definition or any(item["in"] == "query" for item in definition.get("parameters", []))


def check_reply(client, case, request):
    """Send `request`, check its reply against the schema, and undo its writes."""
    with transaction.atomic():
        response, body = send_request(client, case, request)
        transaction.set_rollback(True)

    assert response.status_code != 500, request
    operation = get_operation(case)
    assert response.status_code >= 400 or str(response.status_code) in operation.definition.raw["responses"]
    if response.get("Content-Type") == "application/json":
        http_request = httpx.Request(case.method, "http://testserver")
        http_response = httpx.Response(response.status_code, json=json.loads(body), request=http_request)
        http_response.elapsed = timedelta(0)
        operation.validate_response(http_response)


def get_boundary_values(value):
    if isinstance(value, bool):
        return [not value]
    if isinstance(value, int):
        return [-1, 0, 99_999_999_999, 2**63]
    if ISO_DATE.fullmatch(str(value)):
        return ["0001-01-01", "9999-12-31"]
    if ISO_DATE.match(str(value)):
        return ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"]
    if re.fullmatch(r"\d+(\.\d+)?", str(value)):
        return ["0", "999999999.999", "NaN"]
    return ["", "\x00", "<&\x0b'\"%{"]


def is_sendable(generated):
    """Multipart bodies and text with lone surrogates cannot be sent as generated."""
    try:
        json.dumps([generated.query, get_json_body(generated)], ensure_ascii=False).encode()
    except (TypeError, UnicodeEncodeError):
        return False
    return True


def get_json_body(generated):
    return generated.body if generated.media_type == "application/json" else None


def build_variants(valid_request, generated):
    """Yield the generated request on the valid one's records, then the valid one with each generated field in turn."""
    body, query = get_json_body(generated), dict(generated.query or {})
    yield replace(valid_request, query=query, body=body if valid_request.format == "json" else valid_request.body)
    for name, value in query.items():
        yield replace(valid_request, query={**valid_request.query, name: value})
    if isinstance(body, dict) and isinstance(valid_request.body, dict):
        for name, value in body.items():
            yield replace(valid_request, body={**valid_request.body, name: value})


@pytest.mark.parametrize("case", CASES, ids=str)
def test_valid_and_boundary_requests_conform(case, membership):
    request = case.build_request(membership)
    client = create_member_client(membership)
    check_reply(client, case, request)

    for location, value in find_leaves({"body": request.body or {}, "query": request.query}):
        wrong_types = [None, {"key": []}] if location[0] == "body" and request.format == "json" else []
        for boundary_value in [*get_boundary_values(value), *wrong_types]:
            check_reply(client, case, replace_request_value(request, location, boundary_value))


@pytest.mark.parametrize("case", [case for case in CASES if takes_input(get_operation(case))], ids=str)
def test_generated_requests_conform(case, membership):
    valid_request = case.build_request(membership)
    client = create_member_client(membership)
    # Path values and headers are those of the valid request, so that requests reach the route's own code.
    generated_requests = get_operation(case).as_strategy()

    @hypothesis.settings(
        max_examples=GENERATED_REQUEST_COUNT,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(generated_requests.filter(is_sendable))
    def check_generated_request(generated):
        for request in build_variants(valid_request, generated):
            check_reply(client, case, request)

    check_generated_request()
