"""Tells connected apps which resource changed. Events are hints: the app also refetches when it reconnects."""

import asyncio
import functools
import logging
import os
import threading
import time
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

MAX_EVENT_DELAY_SECONDS = 5


def publish_event(
    *, company_id: UUID, resource: str, resource_id: UUID | None = None, roles: Iterable[str] | None = None
) -> None:
    """After commit, send {resource, id} to the company's members who have one of `roles` (None: all members)."""
    message = {
        "type": "resource.changed",
        "resource": resource,
        "id": str(resource_id) if resource_id else None,
        "roles": None if roles is None else [str(role) for role in roles],
    }
    transaction.on_commit(lambda: send_group_message(get_company_group_name(company_id), message))


def publish_access_change(*, user_id: UUID) -> None:
    """After commit, make the user's open sockets check their token and membership again."""
    transaction.on_commit(lambda: send_group_message(get_user_group_name(user_id), {"type": "access.changed"}))


def get_company_group_name(company_id: UUID) -> str:
    return f"company.{company_id}"


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def send_group_message(group_name: str, message: dict[str, Any]) -> None:
    get_sender().submit_message(group_name, message)


class BackgroundSender:
    """Sends on one thread with one event loop, so requests never wait for Redis and the connection is reused.

    The messages that wait for a group, such as those of one transaction, are sent as one batch.
    """

    def __init__(self) -> None:
        self.executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="events")
        self.event_loop = asyncio.new_event_loop()
        self.lock = threading.Lock()
        self.batches: dict[str, list[dict[str, Any]]] = {}

    def submit_message(self, group_name: str, message: dict[str, Any]) -> None:
        with self.lock:
            if group_name not in self.batches:
                self.batches[group_name] = []
                self.executor.submit(self.send_batch, group_name, time.monotonic() + MAX_EVENT_DELAY_SECONDS)
            self.batches[group_name].append(message)

    def send_batch(self, group_name: str, deadline: float) -> None:
        with self.lock:
            batch = {"type": "message.batch", "messages": self.batches.pop(group_name)}
        # Dropping late events bounds the queue while Redis is unreachable.
        timeout = deadline - time.monotonic()
        if timeout <= 0:
            return
        try:
            sending = channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, batch)
            self.event_loop.run_until_complete(asyncio.wait_for(sending, timeout))
        except (RedisError, OSError) as error:
            logger.warning("Event for group %s was not sent: %r", group_name, error)


@functools.cache
def get_sender() -> BackgroundSender:
    return BackgroundSender()


# A forked worker does not inherit the thread.
os.register_at_fork(after_in_child=get_sender.cache_clear)
