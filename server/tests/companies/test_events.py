"""The WebSocket, through the ASGI application and a real Redis."""

import json

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer

from config.asgi import application
from tefteri.accounts.tokens import create_token, revoke_token
from tefteri.companies import consumers
from tefteri.companies.services.members import change_member_role, remove_member
from tefteri.core.events import publish_event
from tests.companies.factories import MembershipFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
CLOSED = {"type": "websocket.close", "code": 4401}
COMPANY_EVENT = {"resource": "company", "id": None}

publish = database_sync_to_async(publish_event)


@pytest.fixture
def published_events():
    """Overrides the fixture that keeps events from Redis."""


@pytest.fixture
def cashier(company):
    return MembershipFactory(company=company, role="cashier")


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect():
        socket = ApplicationCommunicator(application, {"type": "websocket", "path": "/api/v1/events", "scheme": "ws"})
        sockets.append(socket)
        await socket.send_input({"type": "websocket.connect"})
        return socket, await receive_message(socket)

    yield connect
    for socket in sockets:
        await socket.send_input({"type": "websocket.disconnect", "code": 1000})
        await socket.wait(TIMEOUT_SECONDS)
    await get_channel_layer().flush()


@pytest.fixture
def subscribe(open_socket):
    async def send_subscription(user, company):
        socket, _ = await open_socket()
        token = await database_sync_to_async(create_token)(user=user)
        text = json.dumps({"token": token, "company_id": str(company.id)})
        await socket.send_input({"type": "websocket.receive", "text": text})
        return socket, await receive_message(socket)

    return send_subscription


async def receive_message(socket):
    message = await socket.receive_output(TIMEOUT_SECONDS)
    return json.loads(message["text"]) if message["type"] == "websocket.send" else message


async def test_member_receives_the_events_of_the_company(subscribe, user, company):
    socket, reply = await subscribe(user, company)

    await publish(company_id=company.id, resource="documents", resource_id=company.id)

    assert reply == {"type": "ready"}
    assert await receive_message(socket) == {"resource": "documents", "id": str(company.id)}


async def test_events_of_another_company_are_not_sent(subscribe, user, company, other_company):
    socket, _ = await subscribe(user, company)

    await publish(company_id=other_company.id, resource="documents")
    await publish(company_id=company.id, resource="company")

    assert await receive_message(socket) == COMPANY_EVENT


async def test_events_for_other_roles_are_not_sent(subscribe, cashier, company):
    socket, _ = await subscribe(cashier.user, company)

    await publish(company_id=company.id, resource="bank", roles=["admin"])
    await publish(company_id=company.id, resource="company", roles=["cashier"])

    assert await receive_message(socket) == COMPANY_EVENT


async def test_non_member_is_refused(subscribe, user, other_company):
    _, reply = await subscribe(user, other_company)

    assert reply == CLOSED


@pytest.mark.parametrize("text", ["not json", "[]", '{"token": "unknown", "company_id": "1"}'])
async def test_malformed_subscription_is_refused(open_socket, text):
    socket, _ = await open_socket()

    await socket.send_input({"type": "websocket.receive", "text": text})

    assert await receive_message(socket) == CLOSED


async def test_socket_without_a_subscription_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket, _ = await open_socket()

    assert await receive_message(socket) == CLOSED


async def test_unencrypted_socket_is_refused_in_production(open_socket, settings):
    settings.HTTPS_ONLY = True

    _, reply = await open_socket()

    assert reply == {"type": "websocket.close"}


async def test_removal_closes_the_open_socket(subscribe, membership, cashier):
    socket, _ = await subscribe(cashier.user, cashier.company)

    await database_sync_to_async(remove_member)(actor=membership, member_id=cashier.id)

    assert [await receive_message(socket) for _ in range(2)] == [COMPANY_EVENT, CLOSED]


async def test_sign_out_closes_the_open_socket(subscribe, user, company):
    socket, _ = await subscribe(user, company)

    await database_sync_to_async(lambda: revoke_token(user=user, token_id=user.tokens.get().id))()

    assert [await receive_message(socket) for _ in range(2)] == [COMPANY_EVENT, CLOSED]


async def test_role_change_applies_to_the_open_socket(subscribe, membership, cashier):
    socket, _ = await subscribe(cashier.user, cashier.company)

    await database_sync_to_async(change_member_role)(actor=membership, member_id=cashier.id, role="driver")
    await publish(company_id=cashier.company_id, resource="pos", roles=["cashier"])
    await publish(company_id=cashier.company_id, resource="notes", roles=["driver"])

    assert [(await receive_message(socket))["resource"] for _ in range(2)] == ["company", "notes"]


async def test_unannounced_revocation_is_found_by_the_periodic_check(subscribe, cashier, monkeypatch):
    monkeypatch.setattr(consumers, "ACCESS_CHECK_INTERVAL_SECONDS", 0)
    socket, _ = await subscribe(cashier.user, cashier.company)
    await database_sync_to_async(cashier.delete)()

    await publish(company_id=cashier.company_id, resource="documents")

    assert [await receive_message(socket) for _ in range(2)] == [COMPANY_EVENT, CLOSED]
