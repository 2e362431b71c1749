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
CHECK_TOKEN_EVENT = {"type": "check.token"}


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def build_topic_event(topic: Topic) -> dict[str, str]:
    return {"type": "send.topic", "topic": topic}


def build_notify_arguments(group: str, event: dict[str, str]) -> list[str]:
    """Return the channel and the payload for `pg_notify`."""
    return [NOTIFY_CHANNEL, json.dumps({"group": group, "event": event})]


def publish_event(group: str, event: dict[str, str]) -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_notify(%s, %s)", build_notify_arguments(group, event))


def notify_user(user_id: UUID, topic: Topic) -> None:
    """Tell the user's devices to refetch `topic`."""
    publish_event(get_user_group(user_id), build_topic_event(topic))


def notify_all_users(topic: Topic) -> None:
    publish_event(ALL_USERS_GROUP, build_topic_event(topic))


def notify_tokens_revoked(user_id: UUID) -> None:
    """Make each of the user's sockets check its token, and close if it was revoked."""
    publish_event(get_user_group(user_id), CHECK_TOKEN_EVENT)
