"""The API's single error body: `{code, message, fields?}`."""

from collections.abc import Iterator
from typing import Any

from django.http import Http404
from rest_framework import exceptions, status
from rest_framework.response import Response

# Django REST framework codes that the app handles identically.
CODE_ALIASES = {
    "authentication_failed": "not_authenticated",
    "parse_error": "malformed_request",
    "unsupported_media_type": "malformed_request",
    "not_acceptable": "malformed_request",
}


class ApiError(exceptions.APIException):
    """Base of the API's own errors. A subclass sets `default_code` and `default_detail`."""

    status_code: int = status.HTTP_400_BAD_REQUEST


def flatten_details(detail: Any, path: str = "") -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    """Yield each error in `detail` with its dotted field path, such as `actions.3.freeText`."""
    if isinstance(detail, exceptions.ErrorDetail):
        yield path or "nonFieldErrors", detail
        return
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        is_message_list = isinstance(detail, list) and isinstance(child, exceptions.ErrorDetail)
        keeps_path = is_message_list or key == "non_field_errors"
        yield from flatten_details(child, path if keeps_path else f"{path}.{key}".lstrip("."))


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if not isinstance(error, exceptions.ValidationError):
        code = str(error.get_codes())
        return {"code": CODE_ALIASES.get(code, code), "message": str(error.detail)}

    details = list(flatten_details(error.detail))
    codes_by_field: dict[str, list[str | None]] = {}
    for path, detail in details:
        codes_by_field.setdefault(path, []).append(detail.code)
    first_path, first_detail = details[0]
    # A message may quote input with a lone surrogate, which UTF-8 cannot encode.
    message = f"{first_path}: {first_detail}".encode(errors="replace").decode()
    return {"code": "validation_failed", "message": message, "fields": codes_by_field}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the configured parser, which imports this module.
    from rest_framework.views import exception_handler

    if isinstance(error, Http404):
        error = exceptions.NotFound()
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = build_error_body(error)
    return response
