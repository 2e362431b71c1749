"""Relays PostgreSQL notifications into this process's in-memory channel layer."""

import asyncio
import json
import logging
from typing import get_args

import psycopg
from channels.layers import get_channel_layer

from common.database import get_connection_string
from realtime.services import (
    ALL_USERS_GROUP,
    CHECK_TOKEN_EVENT,
    NOTIFY_CHANNEL,
    Topic,
    build_topic_event,
)

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class NotificationRelay:
    """Holds one LISTEN connection, from the first socket until the process ends."""

    def __init__(self) -> None:
        self.task: asyncio.Task[None] | None = None
        self.is_listening = asyncio.Event()

    async def wait_until_listening(self) -> None:
        if self.task is None or self.task.done():
            self.task = asyncio.create_task(self.run_forever())
        await self.is_listening.wait()

    async def run_forever(self) -> None:
        while True:
            try:
                await self.relay_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
            finally:
                self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self) -> None:
        channel_layer = get_channel_layer()
        async with await psycopg.AsyncConnection.connect(
            get_connection_string(), autocommit=True, keepalives_idle=30
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            # Sockets that stayed open through a reconnection may have missed any event.
            for event in [CHECK_TOKEN_EVENT, *map(build_topic_event, get_args(Topic))]:
                await channel_layer.group_send(ALL_USERS_GROUP, event)
            self.is_listening.set()
            async for notification in connection.notifies():
                message = json.loads(notification.payload)
                await channel_layer.group_send(message["group"], message["event"])
