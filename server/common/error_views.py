"""Errors outside an API view: a page for a browser, and the API's error body for other clients."""

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from rest_framework import exceptions

from common.errors import build_error_body

PAGE_TEXTS = {
    400: ("This request could not be read", "Go back, reload the page and try again."),
    403: ("You don’t have access to this page", "An administrator can give you access."),
    404: ("This page does not exist", "Check the address, or go back."),
    500: ("Something went wrong on our side", "Go back and try again in a moment."),
}


def render_error(request: HttpRequest, error: exceptions.APIException) -> HttpResponse:
    if request.get_preferred_type(["application/json", "text/html"]) != "text/html":
        return JsonResponse(build_error_body(error), status=error.status_code)
    title, advice = PAGE_TEXTS[error.status_code]
    page = render_to_string("common/error.html", {"title": title, "advice": advice})
    return HttpResponse(page, status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, exceptions.ParseError())


def handle_permission_denied(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, exceptions.PermissionDenied())


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, exceptions.NotFound())


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return render_error(request, exceptions.APIException(code="server_error"))
