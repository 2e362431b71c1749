import hashlib
import secrets

from accounts.models import DeviceToken, User


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_token(user: User) -> str:
    """Create a bearer token for one device of `user`. Only its digest is stored."""
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(key=hash_token(token), user=user)
    return token
