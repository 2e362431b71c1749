from rest_framework.authentication import TokenAuthentication

from accounts.models import DeviceToken, User
from accounts.tokens import hash_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        return super().authenticate_credentials(hash_token(key))
