import pytest

from tefteri.pos.gateway import http
from tests.pos.factories import FakeGateway, create_register


@pytest.fixture
def register(company):
    return create_register(company, terminal_id="TID-1")


@pytest.fixture
def gateway(settings, monkeypatch):
    settings.CARD_GATEWAY_URL = "https://gateway.example.test"
    fake_gateway = FakeGateway()
    monkeypatch.setattr(http, "create_card_gateway", lambda: fake_gateway)
    return fake_gateway
