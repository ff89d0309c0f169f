"""Gives every error reply one shape: {type, errors: [{code, detail, attr, params}]}."""

from typing import Any

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.handler import exception_handler
from rest_framework.exceptions import ParseError
from rest_framework.response import Response

from tefteri.core import limits
from tefteri.core.errors import DomainError, MultipleDomainError, NotFoundError
from tefteri.core.parsers import RequestTooLargeError


def handle_exception(exception: Exception, context: Any) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = RequestTooLargeError(limits.MAX_JSON_BODY_BYTES)
    if isinstance(exception, DomainError):
        return Response(format_domain_error(exception), status=exception.status_code)
    if isinstance(exception, SuspiciousOperation):
        exception = ParseError(str(exception))

    response = exception_handler(exception, context)
    if response is None:
        return None
    for error in response.data["errors"]:
        error["params"] = {}
        # A related field reports another company's record, which is a 404 inside a request body too.
        if error["code"] == "not_found":
            response.status_code = 404
            response.data["type"] = get_error_type(404)
    return response


def format_domain_error(domain_error: DomainError) -> dict[str, Any]:
    errors = domain_error.errors if isinstance(domain_error, MultipleDomainError) else [domain_error]
    return {
        "type": get_error_type(domain_error.status_code),
        "errors": [
            {"code": error.code, "detail": error.message, "attr": error.field, "params": error.params}
            for error in errors
        ],
    }


def get_error_type(status_code: int) -> str:
    if status_code == 400:
        return "validation_error"
    return "client_error" if status_code < 500 else "server_error"


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(format_domain_error(DomainError(code="parse_error", message="Bad request.")), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(format_domain_error(NotFoundError()), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    error = DomainError(code="error", message="Server error.")
    error.status_code = 500
    return JsonResponse(format_domain_error(error), status=500)
