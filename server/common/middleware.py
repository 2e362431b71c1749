from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: Handler) -> Handler:
    """Keep tokens, notes and premium text out of a phone's HTTP cache, which outlives sign-out.

    The app stores content and its ETags itself.
    """

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
