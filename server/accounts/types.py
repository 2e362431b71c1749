from rest_framework.request import Request

from accounts.models import User


class AuthenticatedRequest(Request):
    """The type of `request` in a view that has the default `IsAuthenticated` permission."""

    user: User
    auth: str
