"""Tells connected apps which resource changed. Events are hints: the app also refetches when it reconnects."""

import asyncio
import functools
import logging
import os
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
    get_sender().submit(group_name, message)


class BackgroundSender:
    """Sends on one thread with one event loop, so requests never wait for Redis and the connection is reused."""

    def __init__(self) -> None:
        self.executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="events")
        self.event_loop = asyncio.new_event_loop()

    def submit(self, group_name: str, message: dict[str, Any]) -> None:
        self.executor.submit(self.send, group_name, message, time.monotonic() + MAX_EVENT_DELAY_SECONDS)

    def send(self, group_name: str, message: dict[str, Any], deadline: float) -> None:
        # Dropping late events bounds the queue while Redis is unreachable.
        timeout = deadline - time.monotonic()
        if timeout <= 0:
            return
        try:
            sending = channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
            self.event_loop.run_until_complete(asyncio.wait_for(sending, timeout))
        except (RedisError, OSError) as error:
            logger.warning("Event for group %s was not sent: %r", group_name, error)


@functools.cache
def get_sender() -> BackgroundSender:
    return BackgroundSender()


# A forked worker does not inherit the thread.
os.register_at_fork(after_in_child=get_sender.cache_clear)
