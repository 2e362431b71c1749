import asyncio
from contextlib import suppress

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import connection, connections, transaction

from accounts.models import DeviceToken
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from common.tests.clients import create_token_client
from realtime import consumers
from realtime.relay import NotificationRelay
from realtime.services import notify_all_users, notify_user

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 20


@pytest.fixture
def device_token(user):
    return issue_token(user)


@pytest.fixture
async def open_socket():
    relay = NotificationRelay()
    sockets = []

    async def connect_socket(device_token=None):
        socket = WebsocketCommunicator(consumers.LiveUpdateConsumer.as_asgi(relay=relay), "/ws")
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        if device_token:
            await socket.send_json_to({"token": device_token})
            assert await receive_topic(socket) == "ready"
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)
    if relay.task:
        relay.task.cancel()
        with suppress(asyncio.CancelledError):
            await relay.task
    # The communicator disables Channels' own connection cleanup.
    await database_sync_to_async(connections.close_all)()


async def receive_topic(socket):
    return (await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS))["topic"]


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


@database_sync_to_async
def terminate_listener():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )


@pytest.mark.parametrize("message", ['{"token": "unknown"}', '{"token": "\\ud800"}', "[]", "{"])
async def test_invalid_first_message_closes_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.send_to(message)

    assert await receive_close_code(socket) == 4401


async def test_socket_without_a_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.1)

    assert await receive_close_code(await open_socket()) == 4408


async def test_socket_gets_no_topic_of_another_user(open_socket, device_token):
    socket = await open_socket(device_token)
    other_user = await database_sync_to_async(UserFactory)()

    await database_sync_to_async(notify_user)(other_user.pk, "records")
    await database_sync_to_async(notify_all_users)("content")

    assert await receive_topic(socket) == "content"


async def test_rolled_back_change_sends_nothing(open_socket, user, device_token):
    socket = await open_socket(device_token)

    @transaction.atomic
    def notify_and_roll_back():
        notify_user(user.pk, "records")
        transaction.set_rollback(True)

    await database_sync_to_async(notify_and_roll_back)()
    await database_sync_to_async(notify_user)(user.pk, "entitlements")

    assert await receive_topic(socket) == "entitlements"


async def test_logout_closes_only_that_devices_socket(open_socket, user, device_token):
    socket = await open_socket(device_token)
    other_socket = await open_socket(await database_sync_to_async(issue_token)(user))

    await database_sync_to_async(create_token_client(device_token).post)("/auth/logout")
    await database_sync_to_async(notify_all_users)("content")

    assert await receive_close_code(socket) == 4401
    assert await receive_topic(other_socket) == "content"


async def test_account_deletion_closes_the_other_devices_socket(
    open_socket, device_token, user_client
):
    socket = await open_socket(device_token)

    await database_sync_to_async(user_client.delete)("/me")

    assert await receive_close_code(socket) == 4401


async def test_relay_reconnects_and_asks_for_a_full_refetch(open_socket, device_token):
    socket = await open_socket(device_token)

    await terminate_listener()

    topics = [await receive_topic(socket) for _ in range(3)]
    assert topics == ["content", "entitlements", "records"]


async def test_revocation_missed_by_the_relay_closes_the_socket(open_socket, device_token):
    socket = await open_socket(device_token)
    await database_sync_to_async(DeviceToken.objects.all().delete)()

    await terminate_listener()

    assert await receive_close_code(socket) == 4401
