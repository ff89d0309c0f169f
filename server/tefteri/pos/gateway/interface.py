from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class GatewayStatus(StrEnum):
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # The customer is still at the terminal, or no usable reply arrived. Money may have moved.
    PENDING = "pending"


@dataclass(frozen=True)
class GatewayResult:
    status: GatewayStatus
    transaction_id: str = ""


class GatewayUnavailableError(Exception):
    """The gateway certainly did not process the request."""


class CardGateway(Protocol):
    """A gateway to card terminals. `reference` identifies one charge or refund, which happens at most once."""

    def charge_card(self, *, amount_cents: int, reference: str, terminal_id: str) -> GatewayResult: ...

    def refund_card(
        self, *, amount_cents: int, reference: str, terminal_id: str, charge_transaction_id: str
    ) -> GatewayResult: ...

    def resolve_reference(self, *, reference: str) -> GatewayResult:
        """Return the outcome. An unknown `reference` fails for good, so a delayed request cannot move money."""
