import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import ValidationError

from accounts.models import DeviceToken
from accounts.tokens import find_token
from backups.events import get_group_name
from backups.serializers import SocketAuthenticationSerializer
from core.serializers import validate_input

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408


class BackupEventsConsumer(AsyncJsonWebsocketConsumer):
    """Tells a device about revisions that the account's other devices create."""

    token: DeviceToken | None = None
    timeout_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.token is not None:
            group_name = get_group_name(self.token.account_id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        """Authenticate with the first message, and ignore later ones."""
        if self.token is not None:
            return
        self.timeout_task.cancel()
        self.token = await self.find_message_token(text_data or "")
        if self.token is None:
            await self.close(CLOSE_NOT_AUTHENTICATED)
            return
        await self.channel_layer.group_add(get_group_name(self.token.account_id), self.channel_name)
        await self.send_json({"type": "ready"})

    async def find_message_token(self, text: str) -> DeviceToken | None:
        try:
            message = await self.decode_json(text)
            key = validate_input(SocketAuthenticationSerializer(data=message))["token"]
        except (ValueError, ValidationError):
            return None
        return await database_sync_to_async(find_token)(key)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_AUTHENTICATION_TIMEOUT)

    async def forward_revision(self, message: dict[str, Any]) -> None:
        if self.token is None or message["token_id"] == self.token.pk:
            return
        # The channel layer delivers at most once, so close_revoked may never have run.
        if await database_sync_to_async(DeviceToken.objects.filter(pk=self.token.pk).exists)():
            await self.send_json({"type": "revision", "revision": message["revision"]})
        else:
            await self.close(CLOSE_NOT_AUTHENTICATED)

    async def close_revoked(self, message: dict[str, Any]) -> None:
        if self.token is not None and message["token_id"] == self.token.pk:
            await self.close(CLOSE_NOT_AUTHENTICATED)
