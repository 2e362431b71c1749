import asyncio

import pytest
from channels.testing import HttpCommunicator

from config.environment import BASE_DIR
from config.handlers import ThreadPoolHandler

RESPONSE_TIMEOUT_SECONDS = 60


@pytest.fixture
def http_handler(settings):
    http_handler = ThreadPoolHandler(thread_count=settings.DATABASE_POOL_SIZE)
    yield http_handler
    http_handler.executor.shutdown()


async def get_response(http_handler, path):
    communicator = HttpCommunicator(http_handler, "GET", path, headers=[(b"host", b"localhost")])
    return await communicator.get_response(RESPONSE_TIMEOUT_SECONDS)


async def test_more_requests_than_database_connections_all_succeed(transactional_db, http_handler):
    responses = await asyncio.gather(*(get_response(http_handler, "/health") for _ in range(100)))

    assert {response["status"] for response in responses} == {200}


async def test_streamed_file_is_sent_whole(http_handler):
    response = await get_response(http_handler, "/static/accounts/code_link.js")

    assert response["body"] == (BASE_DIR / "accounts/static/accounts/code_link.js").read_bytes()
