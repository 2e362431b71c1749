"""Every API route as an anonymous client, as the owner and as another user."""

import re

import pytest
from drf_spectacular.generators import EndpointEnumerator

from accounts.tests.factories import UserFactory
from billing.tests.factories import EntitlementFactory
from common.tests.clients import create_api_client
from progress.tests.builders import (
    RECORD_BUILDERS_BY_PATH,
    RECORD_ID,
    build_timestamp,
    put_one_record_of_each_kind,
)

PUBLIC_PATHS = {
    "/health",
    "/auth/signup",
    "/auth/login",
    "/auth/magic-link",
    "/auth/verify",
    "/auth/reset",
    "/auth/reset/confirm",
}
ROUTES = [
    (method.lower(), re.sub(r"{\w+}", RECORD_ID, path))
    for path, _pattern, method, _view in EndpointEnumerator().get_api_endpoints()
]
PUBLIC_ROUTES = [(method, path) for method, path in ROUTES if path in PUBLIC_PATHS]
PRIVATE_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]


def send_request(client, method, path):
    build_record = RECORD_BUILDERS_BY_PATH.get(path)
    body = build_record(minute=9) if build_record else {"displayName": "Changed"}
    return getattr(client, method)(path, body)


def read_account(client):
    return [client.get(path).json() for path in ["/me", "/changes", "/entitlements"]]


@pytest.mark.parametrize(("method", "path"), PUBLIC_ROUTES)
def test_public_route_needs_no_token(anonymous_client, method, path):
    assert send_request(anonymous_client, method, path).status_code in {200, 400}


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_anonymous_client_is_refused(anonymous_client, method, path):
    response = send_request(anonymous_client, method, path)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_revoked_token_is_refused(user_client, method, path):
    user_client.post("/auth/logout")

    response = send_request(user_client, method, path)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_owner_passes_authentication(user_client, method, path):
    put_one_record_of_each_kind(user_client)

    assert send_request(user_client, method, path).status_code in {200, 204, 400, 404}


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_another_user_changes_nothing_of_the_owners(user, user_client, method, path):
    put_one_record_of_each_kind(user_client)
    EntitlementFactory(user=user)
    expected = read_account(user_client)

    send_request(create_api_client(UserFactory()), method, path)

    assert read_account(user_client) == expected


def test_another_user_reads_nothing_of_the_owners(user, user_client):
    other_client = create_api_client(UserFactory())
    expected = read_account(other_client)

    put_one_record_of_each_kind(user_client)
    EntitlementFactory(user=user)

    assert read_account(other_client) == expected


@pytest.mark.parametrize(("path", "build_record"), list(RECORD_BUILDERS_BY_PATH.items()))
def test_put_to_another_users_id_creates_a_separate_record(user_client, path, build_record):
    user_client.put(path, build_record(minute=9))

    response = create_api_client(UserFactory()).put(path, build_record(minute=1))

    assert response.json()["updatedAt"] == build_timestamp(1)


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_response_stays_out_of_the_phones_http_cache(user_client, method, path):
    assert send_request(user_client, method, path)["Cache-Control"] == "no-store"
