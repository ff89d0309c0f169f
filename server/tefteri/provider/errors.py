from collections.abc import Sequence
from dataclasses import dataclass


class ProviderError(Exception):
    """Base class of every unsuccessful provider call."""


class ProviderUnavailableError(ProviderError):
    """A timeout, a connection failure, HTTP 429 or 5xx, a technical error or an unreadable reply. Retry later."""

    def __init__(self, message: str, *, may_have_arrived: bool) -> None:
        super().__init__(message)
        self.may_have_arrived = may_have_arrived


class CredentialsRefusedError(ProviderError):
    """The provider refused the company's credentials and did not process the request."""


@dataclass(frozen=True)
class RejectionReason:
    code: str
    message: str


class RejectedError(ProviderError):
    """The provider processed the request and refused it. `str(error)` is its messages, one per line."""

    def __init__(self, reasons: Sequence[RejectionReason]) -> None:
        super().__init__("\n".join(reason.message for reason in reasons))
        self.reasons = tuple(reasons)
        self.code = reasons[0].code


class DuplicateDocumentError(RejectedError):
    """Error 228 with a MARK: a document with this `uid` was accepted earlier, under `mark`."""

    def __init__(self, reasons: Sequence[RejectionReason], *, mark: str, uid: str) -> None:
        super().__init__(reasons)
        self.mark = mark
        self.uid = uid
