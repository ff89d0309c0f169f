import json

import httpx
import pytest

from tefteri.pos.gateway.http import HttpCardGateway
from tefteri.pos.gateway.interface import GatewayResult, GatewayStatus, GatewayUnavailableError


def charge_card(outcome, requests=None):
    def handle_request(request):
        if requests is not None:
            requests.append(request)
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    transport = httpx.MockTransport(handle_request)
    gateway = HttpCardGateway(base_url="https://gateway.example.test/v1", key="key", transport=transport)
    return gateway.charge_card(amount_cents=749, reference="sale-1", terminal_id="TID-1")


def test_charge_request_follows_the_protocol():
    requests = []

    result = charge_card(httpx.Response(200, json={"status": "succeeded", "transaction_id": "TX-1"}), requests)

    [request] = requests
    assert (request.url, request.headers["Authorization"]) == ("https://gateway.example.test/v1/charges", "Bearer key")
    assert json.loads(request.content) == {"reference": "sale-1", "amount_cents": 749, "terminal_id": "TID-1"}
    assert result == GatewayResult(GatewayStatus.SUCCEEDED, "TX-1")


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.ReadTimeout("timeout"),
        httpx.RemoteProtocolError("closed"),
        httpx.Response(500),
        httpx.Response(504),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json=[]),
        httpx.Response(200, json={"status": "succeeded"}),
    ],
)
def test_an_unusable_reply_leaves_the_outcome_unknown(outcome):
    assert charge_card(outcome).status == GatewayStatus.PENDING


@pytest.mark.parametrize("outcome", [httpx.ConnectError("refused"), httpx.Response(401), httpx.Response(503)])
def test_a_request_that_was_not_processed_raises(outcome):
    with pytest.raises(GatewayUnavailableError):
        charge_card(outcome)
