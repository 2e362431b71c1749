from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import exceptions, serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import build_error_body


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(responses=inline_serializer("Health", {"status": serializers.CharField()}))
    def get(self, request: Request) -> Response:
        """Succeeds when this process can query the database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def render_error(error: exceptions.APIException) -> JsonResponse:
    return JsonResponse(build_error_body(error), status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(exceptions.ParseError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(exceptions.NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(exceptions.APIException(code="server_error"))
