import asyncio
import json

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.models import User
from accounts.tokens import find_token_user
from realtime.relay import NotificationRelay
from realtime.services import ALL_USERS_GROUP, get_user_group

UNAUTHENTICATED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_CLOSE_CODE = 4408
AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 256


def parse_token(message: str | None) -> str:
    """Return the token of a `{"token": ...}` message, or an empty string for any other message."""
    try:
        return str(json.loads((message or "")[:MAX_MESSAGE_LENGTH])["token"])
    except (ValueError, TypeError, KeyError):
        return ""


class LiveUpdateConsumer(AsyncWebsocketConsumer):
    """Tells a device what to refetch. The token comes in the first message, as URLs are logged."""

    def __init__(self, relay: NotificationRelay) -> None:
        super().__init__()
        self.relay = relay
        self.token: str | None = None
        self.user: User | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(AUTHENTICATION_TIMEOUT_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token is not None:
            return
        self.timeout_task.cancel()
        self.token = parse_token(text_data)
        await self.check_token()
        if self.user is None:
            return

        await self.relay.wait_until_listening()
        # Channels leaves `self.groups` on disconnection.
        self.groups = [ALL_USERS_GROUP, get_user_group(self.user.pk)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        # A revocation before the groups were joined sent this socket no event.
        await self.check_token()
        await self.send_topic({"topic": "ready"})

    async def check_token(self, event: object = None) -> None:
        self.user = await database_sync_to_async(find_token_user)(self.token)
        if self.user is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def send_topic(self, event: dict[str, str]) -> None:
        if self.user is not None:
            await self.send(json.dumps({"topic": event["topic"]}))
