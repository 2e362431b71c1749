import asyncio
from collections.abc import Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from typing import IO, Any, cast

from django.core import signals
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler, get_script_prefix
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.urls import set_script_prefix


def buffer_response(response: HttpResponseBase) -> HttpResponseBase:
    """Read a streamed file now, since the event loop must not block on it."""
    if not isinstance(response, StreamingHttpResponse):
        return response
    buffered = HttpResponse(response.getvalue(), status=response.status_code)
    buffered.headers = response.headers
    buffered.cookies = response.cookies
    return buffered


class ThreadPoolHandler(ASGIHandler):
    """Runs each request from start to finish on one thread of the fixed pool for its path.

    All our views are synchronous. For those, `ASGIHandler` starts a thread per request, without
    limit, and switches to it for every signal and middleware hook.
    """

    def __init__(self, thread_counts: Mapping[tuple[str, ...], int]) -> None:
        self.load_middleware(is_async=False)
        self.executors = {
            path_prefixes: ThreadPoolExecutor(thread_count, thread_name_prefix="request")
            for path_prefixes, thread_count in thread_counts.items()
        }

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        # After the body, the only possible message is `http.disconnect`.
        disconnection = asyncio.create_task(receive())
        future = self.get_executor(scope["path"]).submit(
            self.process_request, scope, body_file, is_disconnected=disconnection.done
        )
        try:
            response = await asyncio.wrap_future(future)
        finally:
            disconnection.cancel()
        if response is not None:
            await self.send_response(response, send)

    def get_executor(self, path: str) -> ThreadPoolExecutor:
        return self.executors[next(filter(path.startswith, self.executors))]

    def process_request(
        self, scope: dict[str, Any], body_file: IO[bytes], is_disconnected: Callable[[], bool]
    ) -> HttpResponseBase | None:
        with body_file:
            # Under overload, requests that timed out in the queue would delay their own retries.
            if is_disconnected():
                return None
            set_script_prefix(get_script_prefix(scope))
            signals.request_started.send(sender=type(self), scope=scope)
            request, error_response = self.create_request(scope, body_file)
            response = self.get_response(request) if request else error_response
            # Closing sends `request_finished`, which returns the database connection to its pool.
            with closing(cast(HttpResponseBase, response)) as open_response:
                return buffer_response(open_response)
