import asyncio
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.conf import settings
from rest_framework import serializers

from tefteri.accounts.tokens import hash_token_key
from tefteri.companies.authentication import authenticate_membership
from tefteri.companies.models import Membership
from tefteri.core.events import get_company_group_name, get_user_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Bounds how long a socket outlives an expired token, or a revocation that was published while Redis was down.
ACCESS_CHECK_INTERVAL_SECONDS = 60
CLOSE_CODE_UNAUTHORIZED = 4401


class SubscriptionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=100)
    company_id = serializers.UUIDField()


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Sends {resource, id} for each change in one company that the member's role may see.

    The client's first message is {token, company_id}, which keeps the token out of URLs and logs. The answer is
    {type: "ready"}.
    """

    key_hash: str
    company_id: UUID
    membership: Membership | None = None
    access_checked_at = 0.0
    timeout_task: "asyncio.Task[None] | None" = None

    async def connect(self) -> None:
        if settings.HTTPS_ONLY and self.scope.get("scheme") != "wss":
            await self.close()
            return
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        if self.timeout_task is not None:
            self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_UNAUTHORIZED)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        if self.timeout_task is None:
            return
        self.timeout_task.cancel()
        self.timeout_task = None
        try:
            serializer = SubscriptionSerializer(data=await self.decode_json(text_data or ""))
            serializer.is_valid(raise_exception=True)
        except (ValueError, RecursionError, serializers.ValidationError):
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return
        self.key_hash = hash_token_key(serializer.validated_data["token"])
        self.company_id = serializer.validated_data["company_id"]
        await self.subscribe()

    async def subscribe(self) -> None:
        if membership := await self.load_membership():
            # The base class leaves `groups` on disconnect.
            self.groups = [get_company_group_name(self.company_id), get_user_group_name(membership.user_id)]
            for group_name in self.groups:
                await self.channel_layer.group_add(group_name, self.channel_name)
            # Access may have been revoked before the subscription began.
            membership = await self.load_membership()
        if membership is None:
            await self.close(CLOSE_CODE_UNAUTHORIZED)
        else:
            await self.send_json({"type": "ready"})

    async def load_membership(self) -> Membership | None:
        authenticate = database_sync_to_async(authenticate_membership)
        self.membership = await authenticate(key_hash=self.key_hash, company_id=self.company_id)
        self.access_checked_at = time.monotonic()
        return self.membership

    async def message_batch(self, batch: dict[str, Any]) -> None:
        for message in batch["messages"]:
            await self.dispatch(message)

    async def resource_changed(self, message: dict[str, Any]) -> None:
        if time.monotonic() - self.access_checked_at > ACCESS_CHECK_INTERVAL_SECONDS:
            await self.access_changed(message)
        if self.membership and (message["roles"] is None or self.membership.role in message["roles"]):
            await self.send_json({"resource": message["resource"], "id": message["id"]})

    async def access_changed(self, message: dict[str, Any]) -> None:
        if self.membership is None:
            return
        previous_role = self.membership.role
        membership = await self.load_membership()
        if membership is None or membership.role != previous_role:
            # The app refetches the company, and so learns its new role or that it has lost access.
            await self.send_json({"resource": "company", "id": None})
        if membership is None:
            await self.close(CLOSE_CODE_UNAUTHORIZED)
