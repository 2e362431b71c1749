from ipaddress import ip_address

from django.http import Http404, HttpRequest, HttpResponse
from django.http.request import split_domain_port

from common.middleware import Handler

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]", "testserver"}


def is_loopback_request(request: HttpRequest) -> bool:
    host, _port = split_domain_port(request.get_host())
    return host in LOOPBACK_HOSTS and ip_address(request.META["REMOTE_ADDR"]).is_loopback


def restrict_admin_to_loopback(get_response: Handler) -> Handler:
    """Hide the admin from the local network, because the test editor's password is public."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path.startswith("/admin") and not is_loopback_request(request):
            raise Http404
        return get_response(request)

    return handle_request
