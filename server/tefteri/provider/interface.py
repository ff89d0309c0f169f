from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol

from tefteri.provider.payloads import DeliveryOutcome, ProviderDocument, TransferStart


@dataclass(frozen=True, kw_only=True)
class Credentials:
    user_id: str
    subscription_key: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class Acceptance:
    mark: str
    uid: str
    qr_url: str
    authentication_code: str = ""
    download_url: str = ""
    """The provider's copy of the document. If present, the printed QR code holds it instead of `qr_url`."""


@dataclass(frozen=True, kw_only=True)
class GroupQr:
    url: str
    expires_at: datetime | None


class Provider(Protocol):
    """One company's connection to its provider. Every method raises a `ProviderError` unless it succeeds."""

    def submit_document(self, document: ProviderDocument) -> Acceptance: ...

    def cancel_document(self, *, document_type: str, mark: str, issuer_tax_id: str) -> str:
        """Return the MARK of the cancellation."""

    def register_transfer(self, transfer: TransferStart) -> str:
        """Report that the goods of a delivery note have left. Return the MARK of the event."""

    def confirm_delivery_outcome(self, *, qr_url: str, outcome: DeliveryOutcome) -> str:
        """Return the MARK of the event."""

    def confirm_delivery_return(self, *, qr_url: str) -> str:
        """Report that undelivered goods are back. Return the MARK of the event."""

    def generate_group_qr(self, qr_urls: Sequence[str]) -> GroupQr:
        """Return one QR URL that stands for two or more transmitted delivery notes."""
