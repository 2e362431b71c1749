import hashlib
import secrets

from accounts.models import DeviceToken, User
from realtime.services import notify_tokens_revoked


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_token(user: User) -> str:
    """Create a bearer token for one device of `user`. Only its digest is stored."""
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(key=hash_token(token), user=user)
    return token


def revoke_token(token: DeviceToken) -> None:
    token.delete()
    notify_tokens_revoked(token.user_id)


def revoke_all_tokens(user: User) -> None:
    user.tokens.all().delete()
    notify_tokens_revoked(user.pk)
