import hashlib
import secrets

from accounts.models import DeviceToken, User
from common.database import find_row
from realtime.services import notify_tokens_revoked

# Runs in every request, to which a queryset adds 10 to 20% of CPU time.
TOKEN_USER_CONDITION = (
    "is_active AND id = (SELECT user_id FROM accounts_devicetoken WHERE key = %s)"
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_token(user: User) -> str:
    """Create a bearer token for one device of `user`. Only its digest is stored."""
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(key=hash_token(token), user=user)
    return token


def find_token_user(token: str) -> User | None:
    return find_row(User, TOKEN_USER_CONDITION, [hash_token(token)])


def revoke_token(user: User, token: str) -> None:
    user.tokens.filter(key=hash_token(token)).delete()
    notify_tokens_revoked(user.pk)


def revoke_all_tokens(user: User) -> None:
    user.tokens.all().delete()
    notify_tokens_revoked(user.pk)
