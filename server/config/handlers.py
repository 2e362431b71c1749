import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from typing import IO, Any, cast

from django.core import signals
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse


def buffer_response(response: HttpResponseBase) -> HttpResponseBase:
    """Read a streamed file now, since the event loop must not block on it."""
    if not isinstance(response, StreamingHttpResponse):
        return response
    buffered = HttpResponse(response.getvalue(), status=response.status_code)
    buffered.headers = response.headers
    buffered.cookies = response.cookies
    return buffered


class ThreadPoolHandler(ASGIHandler):
    """Runs each request from start to finish on one thread of a fixed pool.

    All our views are synchronous. For those, `ASGIHandler` starts a thread per request, without
    limit, and switches to it for every signal and middleware hook.
    """

    def __init__(self, thread_count: int) -> None:
        self.load_middleware(is_async=False)
        self.executor = ThreadPoolExecutor(thread_count, thread_name_prefix="request")

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        future = self.executor.submit(self.process_request, scope, body_file)
        await self.send_response(await asyncio.wrap_future(future), send)

    def process_request(self, scope: dict[str, Any], body_file: IO[bytes]) -> HttpResponseBase:
        with body_file:
            signals.request_started.send(sender=type(self), scope=scope)
            request, error_response = self.create_request(scope, body_file)
            response = self.get_response(request) if request else error_response
            # Closing sends `request_finished`, which returns the database connection to its pool.
            with closing(cast(HttpResponseBase, response)) as open_response:
                return buffer_response(open_response)
