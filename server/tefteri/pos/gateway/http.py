import logging
from typing import Any

import httpx
from django.conf import settings

from tefteri.pos.gateway.interface import CardGateway, GatewayResult, GatewayStatus, GatewayUnavailableError

logger = logging.getLogger(__name__)

# A charge waits for the customer. After the timeout its outcome is resolved by reference.
OPERATION_TIMEOUT = httpx.Timeout(20, connect=3)
RESOLUTION_TIMEOUT = httpx.Timeout(4, connect=2)
MAX_TRANSACTION_ID_LENGTH = 100


class HttpCardGateway:
    """Speaks the JSON protocol of docs/pos.md."""

    def __init__(self, *, base_url: str, key: str, transport: httpx.BaseTransport | None = None) -> None:
        self.base_url = base_url
        self.headers = {"Authorization": f"Bearer {key}"}
        self.transport = transport

    def charge_card(self, *, amount_cents: int, reference: str, terminal_id: str) -> GatewayResult:
        body = {"reference": reference, "amount_cents": amount_cents, "terminal_id": terminal_id}
        return self.send_request("/charges", body, OPERATION_TIMEOUT)

    def refund_card(
        self, *, amount_cents: int, reference: str, terminal_id: str, charge_transaction_id: str
    ) -> GatewayResult:
        body = {
            "reference": reference,
            "amount_cents": amount_cents,
            "terminal_id": terminal_id,
            "charge_transaction_id": charge_transaction_id,
        }
        return self.send_request("/refunds", body, OPERATION_TIMEOUT)

    def resolve_reference(self, *, reference: str) -> GatewayResult:
        return self.send_request("/resolutions", {"reference": reference}, RESOLUTION_TIMEOUT)

    def send_request(self, path: str, body: dict[str, Any], timeout: httpx.Timeout) -> GatewayResult:
        try:
            with httpx.Client(base_url=self.base_url, headers=self.headers, transport=self.transport) as client:
                response = client.post(path, json=body, timeout=timeout)
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise GatewayUnavailableError(f"POST {path} did not connect: {error!r}") from error
        except httpx.HTTPError as error:
            logger.warning("POST %s for reference %s got no reply: %r", path, body["reference"], error)
            return GatewayResult(GatewayStatus.PENDING)

        if response.is_client_error or response.status_code == httpx.codes.SERVICE_UNAVAILABLE:
            raise GatewayUnavailableError(f"POST {path} was refused with status {response.status_code}.")
        return parse_result(response)


def parse_result(response: httpx.Response) -> GatewayResult:
    """A reply that breaks the protocol leaves the outcome unknown."""
    try:
        reply = response.raise_for_status().json()
        status = GatewayStatus(reply["status"])
        transaction_id = str(reply["transaction_id"]) if status == GatewayStatus.SUCCEEDED else ""
    except (httpx.HTTPStatusError, ValueError, KeyError, TypeError) as error:
        logger.warning("The card gateway's reply with status %s is unusable: %r", response.status_code, error)
        return GatewayResult(GatewayStatus.PENDING)
    return GatewayResult(status, transaction_id[:MAX_TRANSACTION_ID_LENGTH])


def is_gateway_configured() -> bool:
    return bool(settings.CARD_GATEWAY_URL)


def create_card_gateway() -> CardGateway:
    if not is_gateway_configured():
        raise GatewayUnavailableError("CARD_GATEWAY_URL is not set.")
    return HttpCardGateway(base_url=settings.CARD_GATEWAY_URL, key=settings.CARD_GATEWAY_KEY)
