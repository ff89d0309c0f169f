from collections.abc import Mapping, Sequence
from typing import Any


class DomainError(Exception):
    """A broken business rule.

    The app maps `code` to Greek text and interpolates `params` into it. `field` is a dotted path in the request
    body, such as "lines.0.quantity".
    """

    status_code = 400

    def __init__(
        self, *, code: str, message: str, field: str | None = None, params: Mapping[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.params = dict(params or {})


class NotFoundError(DomainError):
    """The record does not exist, or belongs to another company."""

    status_code = 404

    def __init__(self, *, code: str = "not_found", message: str = "Not found.", field: str | None = None) -> None:
        super().__init__(code=code, message=message, field=field)


class ForbiddenError(DomainError):
    status_code = 403


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class RateLimitError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    """An outside service did not answer. The same request may succeed later."""

    status_code = 503


class MultipleDomainError(DomainError):
    """Several errors in one reply. The inherited attributes are those of the first."""

    def __init__(self, errors: Sequence[DomainError]) -> None:
        first_error = errors[0]
        super().__init__(
            code=first_error.code, message=first_error.message, field=first_error.field, params=first_error.params
        )
        self.status_code = first_error.status_code
        self.errors = list(errors)


def raise_errors(errors: Sequence[DomainError]) -> None:
    """Raise all of `errors` together. An empty sequence raises nothing."""
    if errors:
        raise MultipleDomainError(errors)
