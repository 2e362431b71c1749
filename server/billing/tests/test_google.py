import pytest

from accounts.tests.factories import UserFactory
from billing.selectors import has_premium_access
from billing.tests.stores import (
    GOOGLE_OAUTH_URL,
    GOOGLE_TOKEN,
    build_line_item,
    get_error,
    get_google_url,
    list_statuses,
    post_receipt,
    set_google_error,
    set_google_subscription,
)
from common.tests.clients import create_api_client


def redeem_replacement_as_another_user(play_store):
    set_google_subscription(play_store, token="second", linkedPurchaseToken=GOOGLE_TOKEN)
    post_receipt(create_api_client(UserFactory()), "google", "second")


@pytest.mark.parametrize(
    ("state", "remaining_days", "expected"),
    [
        ("ACTIVE", 30, "active"),
        ("IN_GRACE_PERIOD", 3, "active"),
        ("CANCELED", 3, "active"),
        ("CANCELED", -1, "expired"),
        ("PAUSED", 3, "expired"),
        ("ON_HOLD", 3, "expired"),
        ("EXPIRED", 3, "expired"),
    ],
)
def test_state_decides_access(play_store, user, user_client, state, remaining_days, expected):
    set_google_subscription(play_store, state, remaining_days)

    response = post_receipt(user_client, "google", GOOGLE_TOKEN)

    assert list_statuses(response) == [expected]
    assert has_premium_access(user) is (expected == "active")


def test_request_carries_the_service_accounts_access_token(play_store, user_client):
    post_receipt(user_client, "google", GOOGLE_TOKEN)

    assert play_store.authorizations_by_url[get_google_url()] == "Bearer access-token"


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("PENDING", (409, "purchase_pending")),
        ("PENDING_PURCHASE_CANCELED", (400, "invalid_receipt")),
    ],
)
def test_unpaid_purchase_is_not_recorded(play_store, user, user_client, state, expected):
    set_google_subscription(play_store, state, lineItems=[{"productId": "premium_monthly"}])

    response = post_receipt(user_client, "google", GOOGLE_TOKEN)

    assert get_error(response) == expected
    assert not user.entitlements.exists()


@pytest.mark.parametrize(
    ("status_code", "reason", "expected"),
    [
        (400, "invalid", (400, "invalid_receipt")),
        (400, "purchaseTokenDoesNotMatchPackageName", (400, "invalid_receipt")),
        (404, "purchaseTokenNotFound", (400, "invalid_receipt")),
        (410, "subscriptionPurchaseNoLongerAvailable", (400, "invalid_receipt")),
        (401, "permissionDenied", (503, "store_unavailable")),
        (403, "quotaExceeded", (503, "store_unavailable")),
        (503, "backendError", (503, "store_unavailable")),
    ],
)
def test_store_error_is_final_or_retryable(play_store, user_client, status_code, reason, expected):
    set_google_error(play_store, status_code, reason)

    assert get_error(post_receipt(user_client, "google", GOOGLE_TOKEN)) == expected


@pytest.mark.parametrize("token", ["..", "a/b", "a?b=c", "a" * 2001, "fake:premium_yearly:1"])
def test_malformed_token_is_refused_without_asking_the_store(play_store, user_client, token):
    response = post_receipt(user_client, "google", token)

    assert get_error(response) == (400, "invalid_receipt")
    assert play_store.authorizations_by_url == {}


def test_another_product_is_refused(play_store, user_client):
    set_google_subscription(play_store, lineItems=[build_line_item("sticker_pack")])

    assert get_error(post_receipt(user_client, "google", GOOGLE_TOKEN)) == (400, "invalid_receipt")


def test_deferred_plan_change_keeps_the_current_plan(play_store, user, user_client):
    line_items = [{"productId": "premium_yearly"}, build_line_item("premium_monthly")]
    set_google_subscription(play_store, lineItems=line_items)

    post_receipt(user_client, "google", GOOGLE_TOKEN)

    assert user.entitlements.get().product_id == "premium_monthly"


def test_refused_service_account_is_retryable(play_store, user_client):
    play_store.set_reply(GOOGLE_OAUTH_URL, {"error": "invalid_grant"}, 400)

    response = post_receipt(user_client, "google", GOOGLE_TOKEN)

    assert get_error(response) == (503, "store_unavailable")


def test_dropped_connection_is_retryable_and_logs_no_token(play_store, user_client, caplog):
    post_receipt(user_client, "google", "token-that-fetches-the-access-token")
    play_store.drops_connections = True

    response = post_receipt(user_client, "google", GOOGLE_TOKEN)

    assert get_error(response) == (503, "store_unavailable")
    assert "ConnectionError" in caplog.text
    assert GOOGLE_TOKEN not in caplog.text


def test_replacement_ends_the_linked_purchase(play_store, user, user_client):
    set_google_subscription(play_store)
    post_receipt(user_client, "google", GOOGLE_TOKEN)

    redeem_replacement_as_another_user(play_store)

    assert not has_premium_access(user)


def test_replaced_token_cannot_be_replayed(play_store, user_client):
    set_google_subscription(play_store, "CANCELED")
    redeem_replacement_as_another_user(play_store)

    assert list_statuses(post_receipt(user_client, "google", GOOGLE_TOKEN)) == ["expired"]
