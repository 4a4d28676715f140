"""Channel layer messages to BackupEventsConsumer, whose method names match their types."""

import asyncio
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction

from accounts.models import DeviceToken

SEND_TIMEOUT_SECONDS = 2


def get_group_name(account_id: UUID) -> str:
    return f"account.{account_id}"


def announce_revision(origin: DeviceToken, revision_number: int) -> None:
    message = {"type": "forward.revision", "revision": revision_number, "token_id": origin.pk}
    _send_on_commit(origin.account_id, message)


def announce_token_deletion(token: DeviceToken) -> None:
    _send_on_commit(token.account_id, {"type": "close.revoked", "token_id": token.pk})


def _send_on_commit(account_id: UUID, message: dict[str, Any]) -> None:
    async def send_message() -> None:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers["default"].group_send(get_group_name(account_id), message)

    # robust: a committed write must not be reported as failed because Redis is down.
    transaction.on_commit(lambda: async_to_sync(send_message)(), robust=True)
