from datetime import timedelta

import jwt
import pytest
from appstoreserverlibrary.models.Status import Status
from django.utils import timezone

from billing.selectors import has_premium_access
from billing.tests.apple_signing import SigningChain
from billing.tests.stores import (
    APPLE_URLS,
    get_error,
    get_milliseconds,
    list_statuses,
    post_receipt,
    set_apple_subscription,
    sign_transaction,
)


def build_altered_transaction():
    header, _, signature = sign_transaction().split(".")
    _, payload, _ = sign_transaction(expiresDate=get_milliseconds(999)).split(".")
    return f"{header}.{payload}.{signature}"


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_valid_transaction_grants_premium(app_store, user, user_client, environment):
    set_apple_subscription(app_store, environment=environment)

    response = post_receipt(user_client, "apple", sign_transaction(environment=environment))

    assert list_statuses(response) == ["active"]
    assert has_premium_access(user)


def test_status_request_carries_our_issuer_and_bundle_id(app_store, user_client):
    post_receipt(user_client, "apple", sign_transaction())

    token = app_store.authorizations_by_url[APPLE_URLS["Production"]].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    assert (claims["iss"], claims["bid"]) == ("issuer-id", "com.ausculta.app")


@pytest.mark.parametrize(
    "receipt",
    [
        pytest.param(sign_transaction(SigningChain()), id="another root"),
        pytest.param(build_altered_transaction(), id="altered payload"),
        pytest.param(sign_transaction(bundleId="com.example.other"), id="another app"),
        pytest.param(sign_transaction(environment="Xcode"), id="Xcode"),
        pytest.param(sign_transaction(environment="LocalTesting"), id="local testing"),
        pytest.param("fake:premium_yearly:1", id="fake store"),
    ],
)
def test_invalid_transaction_is_refused_without_asking_the_store(app_store, user_client, receipt):
    set_apple_subscription(app_store)

    response = post_receipt(user_client, "apple", receipt)

    assert get_error(response) == (400, "invalid_receipt")
    assert app_store.authorizations_by_url == {}


def test_another_product_is_refused(app_store, user_client):
    set_apple_subscription(app_store, productId="sticker_pack")

    response = post_receipt(user_client, "apple", sign_transaction(productId="sticker_pack"))

    assert get_error(response) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    ("subscription", "expected"),
    [
        ({"status": Status.EXPIRED, "expiresDate": get_milliseconds(-1)}, "expired"),
        ({"status": Status.BILLING_RETRY, "expiresDate": get_milliseconds(-1)}, "expired"),
        ({"isUpgraded": True}, "expired"),
        ({"status": Status.REVOKED}, "revoked"),
        ({"revocationDate": get_milliseconds(-1)}, "revoked"),
    ],
)
def test_current_state_overrides_the_receipt(app_store, user, user_client, subscription, expected):
    set_apple_subscription(app_store, **subscription)

    response = post_receipt(user_client, "apple", sign_transaction())

    assert list_statuses(response) == [expected]
    assert not has_premium_access(user)


def test_access_continues_until_the_grace_period_ends(app_store, user, user_client):
    set_apple_subscription(
        app_store,
        status=Status.BILLING_GRACE_PERIOD,
        expiresDate=get_milliseconds(-1),
        renewal={"gracePeriodExpiresDate": get_milliseconds(15)},
    )

    post_receipt(user_client, "apple", sign_transaction())

    remaining_time = user.entitlements.get().expires_at - timezone.now()
    assert round(remaining_time / timedelta(days=1)) == 15
    assert has_premium_access(user)


def test_upgrade_updates_the_same_entitlement(app_store, user, user_client):
    set_apple_subscription(app_store)
    post_receipt(user_client, "apple", sign_transaction())
    upgrade = {"transactionId": "2000000000000002", "productId": "premium_yearly"}
    set_apple_subscription(app_store, **upgrade)

    post_receipt(user_client, "apple", sign_transaction(**upgrade))

    assert user.entitlements.get().product_id == "premium_yearly"


def test_older_signed_data_does_not_undo_a_refund(app_store, user_client):
    set_apple_subscription(app_store, status=Status.REVOKED)
    post_receipt(user_client, "apple", sign_transaction())
    set_apple_subscription(app_store, signedDate=get_milliseconds(-1))

    response = post_receipt(user_client, "apple", sign_transaction())

    assert list_statuses(response) == ["revoked"]


@pytest.mark.parametrize("error_code", [4040010, 4290000, 5000001])
def test_store_error_is_retryable(app_store, user, user_client, error_code):
    body = {"errorCode": error_code, "errorMessage": "Error."}
    app_store.set_reply(APPLE_URLS["Production"], body, status_code=error_code // 10_000)

    response = post_receipt(user_client, "apple", sign_transaction())

    assert get_error(response) == (503, "store_unavailable")
    assert not user.entitlements.exists()


def test_dropped_connection_is_retryable(app_store, user_client):
    app_store.drops_connections = True

    response = post_receipt(user_client, "apple", sign_transaction())

    assert get_error(response) == (503, "store_unavailable")


def test_status_signed_under_another_root_grants_nothing(app_store, user_client):
    set_apple_subscription(app_store, chain=SigningChain())

    response = post_receipt(user_client, "apple", sign_transaction())

    assert get_error(response) == (503, "store_unavailable")
