from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import DeviceToken, User
from accounts.tokens import hash_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        return super().authenticate_credentials(hash_token(key))


def find_signed_in_user(request: Request) -> User | None:
    """Authenticate on a public route, where a revoked token counts as no token."""
    try:
        credentials = BearerAuthentication().authenticate(request)
    except AuthenticationFailed:
        return None
    return credentials[0] if credentials else None
