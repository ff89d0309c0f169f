import socket
import threading
from unittest.mock import AsyncMock

import pytest
from celery import Celery
from channels_redis.pubsub import RedisPubSubLoopLayer
from django.db import transaction

from tefteri.core.events import BackgroundSender, publish_event
from tefteri.core.tasks import enqueue_task


@pytest.fixture
def unavailable_redis_url():
    """The address of a port that is bound but not listening, so connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{bound_socket.getsockname()[1]}/0"


@pytest.fixture
def sender():
    sender = BackgroundSender()
    yield sender
    sender.event_loop.close()


def test_event_of_a_rolled_back_transaction_is_not_sent(company, published_events, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        publish_event(company_id=company.id, resource="contacts")
        with transaction.atomic():
            publish_event(company_id=company.id, resource="documents")
            transaction.set_rollback(True)

    assert [message["resource"] for message in published_events] == ["contacts"]


def test_event_is_dropped_while_redis_is_down(sender, settings, unavailable_redis_url, caplog):
    layer_settings = {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [unavailable_redis_url]}}
    settings.CHANNEL_LAYERS = {"default": layer_settings}

    sender.submit_message("group", {"type": "resource.changed"})
    sender.executor.shutdown()

    assert "Event for group group was not sent" in caplog.text


def test_waiting_messages_of_a_group_are_sent_as_one_batch(sender, monkeypatch):
    group_send = AsyncMock()
    monkeypatch.setattr(RedisPubSubLoopLayer, "group_send", group_send)
    release_event = threading.Event()
    sender.executor.submit(release_event.wait)

    sender.submit_message("group", {"type": "first"})
    sender.submit_message("group", {"type": "second"})
    release_event.set()
    sender.executor.shutdown()

    batch = {"type": "message.batch", "messages": [{"type": "first"}, {"type": "second"}]}
    group_send.assert_awaited_once_with("group", batch)


def test_task_is_dropped_while_redis_is_down(
    db, settings, unavailable_redis_url, caplog, django_capture_on_commit_callbacks
):
    app = Celery(broker=unavailable_redis_url, set_as_current=False)
    app.conf.broker_transport_options = settings.CELERY_BROKER_TRANSPORT_OPTIONS

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_task(app.signature("example"))

    assert "Task example was not enqueued" in caplog.text
