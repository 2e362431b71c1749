"""Publishes live updates to every server process, through PostgreSQL's NOTIFY.

A notification is delivered when the surrounding transaction commits, and never on rollback.
"""

import json
from typing import Literal
from uuid import UUID

from django.db import connection

Topic = Literal["content", "entitlements", "records"]

NOTIFY_CHANNEL = "live_updates"
ALL_USERS_GROUP = "all_users"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(group: str, event: dict[str, str]) -> None:
    payload = json.dumps({"group": group, "event": event})
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_notify(%s, %s)", [NOTIFY_CHANNEL, payload])


def notify_user(user_id: UUID, topic: Topic, *, origin_token_key: str = "") -> None:
    """Tell the user's devices to refetch `topic`, except the one with `origin_token_key`."""
    event = {"type": "send.topic", "topic": topic, "origin_token_key": origin_token_key}
    publish_event(get_user_group(user_id), event)


def notify_all_users(topic: Topic) -> None:
    publish_event(ALL_USERS_GROUP, {"type": "send.topic", "topic": topic})


def notify_tokens_revoked(user_id: UUID) -> None:
    """Make each of the user's sockets check its token, and close if it was revoked."""
    publish_event(get_user_group(user_id), {"type": "check.token"})
