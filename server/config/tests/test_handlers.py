import asyncio
from threading import Event

import pytest
from channels.testing import HttpCommunicator

from config.environment import BASE_DIR
from config.handlers import ThreadPoolHandler

RESPONSE_TIMEOUT_SECONDS = 60
STATIC_PATH = "/static/accounts/code_link.js"


@pytest.fixture
def http_handler(settings):
    http_handler = ThreadPoolHandler(settings.REQUEST_THREAD_COUNTS)
    yield http_handler
    for executor in http_handler.executors.values():
        executor.shutdown()


@pytest.fixture
def block_threads(settings, http_handler):
    """A function that occupies every thread for a path until the returned event is set."""
    release_event = Event()

    def block_path(path):
        for _ in range(sum(settings.REQUEST_THREAD_COUNTS.values())):
            http_handler.get_executor(path).submit(release_event.wait)
        return release_event

    yield block_path
    release_event.set()


async def get_response(http_handler, path, **scope):
    communicator = HttpCommunicator(http_handler, "GET", path, headers=[(b"host", b"localhost")])
    communicator.scope.update(scope)
    return await communicator.get_response(RESPONSE_TIMEOUT_SECONDS)


async def test_more_requests_than_database_connections_all_succeed(transactional_db, http_handler):
    responses = await asyncio.gather(*(get_response(http_handler, "/health") for _ in range(100)))

    assert {response["status"] for response in responses} == {200}


async def test_streamed_file_is_sent_whole(http_handler):
    response = await get_response(http_handler, STATIC_PATH)

    assert response["body"] == (BASE_DIR / f"accounts{STATIC_PATH}").read_bytes()


async def test_links_include_the_root_path(http_handler):
    response = await get_response(http_handler, "/api/admin/", root_path="/api")

    assert dict(response["headers"])[b"Location"].startswith(b"/api/admin/login/")


@pytest.mark.parametrize(
    "slow_path", ["/admin/content/question/import/", "/auth/login", "/entitlements/receipt"]
)
async def test_slow_path_does_not_hold_up_sync(http_handler, block_threads, slow_path):
    block_threads(slow_path)

    assert (await get_response(http_handler, "/changes"))["status"] == 401


async def test_queued_request_is_dropped_when_its_client_disconnects(http_handler, block_threads):
    release_event = block_threads(STATIC_PATH)
    incoming, outgoing = asyncio.Queue(), asyncio.Queue()
    incoming.put_nowait({"type": "http.request"})
    incoming.put_nowait({"type": "http.disconnect"})
    scope = {"type": "http", "method": "GET", "path": STATIC_PATH}

    request = asyncio.create_task(http_handler(scope, incoming.get, outgoing.put))
    while not incoming.empty():
        await asyncio.sleep(0)
    release_event.set()
    await request

    assert outgoing.empty()
