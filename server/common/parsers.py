from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework import status
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from common.errors import ApiError

MAX_BODY_BYTES = 512 * 1024
MAX_NESTING_DEPTH = 32


class RequestTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"
    default_detail = f"The request body exceeds {MAX_BODY_BYTES // 1024} KB."


class NestingTooDeepError(ParseError):
    default_detail = f"The request body exceeds {MAX_NESTING_DEPTH} levels of nesting."


def measure_depth(document: object) -> int:
    depth = 0
    values = [document]
    while containers := [value for value in values if isinstance(value, (dict, list))]:
        depth += 1
        values = []
        for container in containers:
            values.extend(container.values() if isinstance(container, dict) else container)
    return depth


class BoundedJSONParser(JSONParser):
    """Adds the size and depth limits that `JSONParser` lacks."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise RequestTooLargeError
        try:
            document = super().parse(BytesIO(body), media_type, {"encoding": "utf-8"})
        except RecursionError:
            raise NestingTooDeepError from None
        if measure_depth(document) > MAX_NESTING_DEPTH:
            raise NestingTooDeepError
        return document
