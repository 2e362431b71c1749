from rest_framework.test import APIClient

from accounts.tokens import issue_token


def create_api_client(user):
    """Return a client that is signed in as `user` with a token of its own, like one device."""
    return create_token_client(issue_token(user))


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})
