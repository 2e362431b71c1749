from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import find_signed_in_user
from accounts.models import CodePurpose
from accounts.serializers import (
    AuthResultSerializer,
    CodeSerializer,
    LoginSerializer,
    ResetConfirmSerializer,
    SignUpSerializer,
    UserSerializer,
    VerifySerializer,
)
from accounts.texts import LINK_PAGE_TEXTS, SHARED_TEXTS
from accounts.throttling import throttle_ip_address
from accounts.tokens import revoke_token
from accounts.types import AuthenticatedRequest
from common.serializers import validate_input
from common.views import PublicView


class SignInView(PublicView):
    def check_throttles(self, request: Request) -> None:
        throttle_ip_address(request)


class SignUpView(SignInView):
    @extend_schema(request=SignUpSerializer, responses={201: AuthResultSerializer})
    def post(self, request: Request) -> Response:
        """Creates an account, signs it in, and mails a code that confirms the address."""
        result = services.sign_up(**validate_input(SignUpSerializer, request.data))
        return Response(AuthResultSerializer(result).data, status.HTTP_201_CREATED)


class LoginView(SignInView):
    @extend_schema(request=LoginSerializer, responses=AuthResultSerializer)
    def post(self, request: Request) -> Response:
        result = services.sign_in_with_password(**validate_input(LoginSerializer, request.data))
        return Response(AuthResultSerializer(result).data)


class CodeRequestView(SignInView):
    purpose = CodePurpose.VERIFY

    @extend_schema(request=CodeSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        """Mails a code. The response is the same whether or not the account exists."""
        services.request_code(self.purpose, **validate_input(CodeSerializer, request.data))
        return Response(status=status.HTTP_202_ACCEPTED)


class VerifyView(SignInView):
    @extend_schema(request=VerifySerializer, responses=AuthResultSerializer)
    def post(self, request: Request) -> Response:
        """Signs in with a code, and creates the account if there is none.

        An unconfirmed account loses its password and tokens, unless the request carries one of
        that account's bearer tokens.
        """
        values = validate_input(VerifySerializer, request.data)
        result = services.sign_in_with_code(signed_in_user=find_signed_in_user(request), **values)
        return Response(AuthResultSerializer(result).data)


class ResetConfirmView(SignInView):
    @extend_schema(request=ResetConfirmSerializer, responses=AuthResultSerializer)
    def post(self, request: Request) -> Response:
        """Sets the password and revokes all earlier tokens."""
        result = services.reset_password(**validate_input(ResetConfirmSerializer, request.data))
        return Response(AuthResultSerializer(result).data)


class LogoutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revokes this device's token."""
        revoke_token(request.user, request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(APIView):
    serializer_class = UserSerializer

    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    def patch(self, request: AuthenticatedRequest) -> Response:
        services.update_user(request.user, **validate_input(UserSerializer, request.data))
        return Response(UserSerializer(request.user).data)

    def delete(self, request: AuthenticatedRequest) -> Response:
        """Deletes the account with its records and entitlements."""
        services.delete_account(request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_safe
def show_code_link(request: HttpRequest, language: str, purpose: str) -> HttpResponse:
    """Render the page that hands a mailed code to the app. The server never sees that code."""
    texts = {**SHARED_TEXTS[language], **LINK_PAGE_TEXTS[language]}
    context = {**texts, "language": language, "purpose": purpose}
    response = render(request, "accounts/code_link.html", context)
    response["Content-Security-Policy"] = "default-src 'none'; script-src 'self'; style-src 'self'"
    return response
