from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import User
from accounts.tokens import find_token_user


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, str]:
        user = find_token_user(key)
        if user is None:
            raise AuthenticationFailed("The bearer token is unknown or revoked.")
        return user, key


def find_signed_in_user(request: Request) -> User | None:
    """Authenticate on a public route, where a revoked token counts as no token."""
    try:
        credentials = BearerAuthentication().authenticate(request)
    except AuthenticationFailed:
        return None
    return credentials[0] if credentials else None
