from datetime import timedelta

import pytest
from appstoreserverlibrary.models.Status import Status
from django.utils import timezone

from billing.selectors import has_premium_access
from billing.services import MAX_CHECK_DELAY, get_next_check_time, redeem_receipt
from billing.tasks import refresh_due_entitlements
from billing.tests.factories import EntitlementFactory
from billing.tests.stores import (
    GOOGLE_TOKEN,
    set_apple_subscription,
    set_google_error,
    set_google_subscription,
    sign_transaction,
)


@pytest.fixture
def advance_time(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine.shift


@pytest.fixture
def apple_subscriber(app_store, user, advance_time):
    set_apple_subscription(app_store)
    redeem_receipt(user, store="apple", receipt=sign_transaction())
    return user


@pytest.fixture
def google_subscriber(play_store, user, advance_time):
    set_google_subscription(play_store)
    redeem_receipt(user, store="google", receipt=GOOGLE_TOKEN)
    return user


def test_apple_renewal_extends_access(app_store, apple_subscriber, advance_time):
    advance_time(timedelta(days=31))
    set_apple_subscription(app_store, transactionId="2000000000000002")

    refresh_due_entitlements()

    assert has_premium_access(apple_subscriber)


def test_apple_refund_revokes_access(app_store, apple_subscriber, advance_time):
    advance_time(MAX_CHECK_DELAY)
    set_apple_subscription(app_store, status=Status.REVOKED)

    refresh_due_entitlements()

    assert apple_subscriber.entitlements.get().status == "revoked"


def test_google_refund_ends_access(play_store, google_subscriber, advance_time, notify_user):
    advance_time(MAX_CHECK_DELAY)
    set_google_subscription(play_store, "EXPIRED", remaining_days=0)

    refresh_due_entitlements()

    assert not has_premium_access(google_subscriber)
    notify_user.assert_called_once_with(google_subscriber.pk, "entitlements")


def test_recovered_payment_returns_access(play_store, google_subscriber, advance_time):
    advance_time(timedelta(days=31))
    set_google_subscription(play_store, "ON_HOLD", remaining_days=-1)
    refresh_due_entitlements()
    advance_time(timedelta(days=10))
    set_google_subscription(play_store)

    refresh_due_entitlements()

    assert has_premium_access(google_subscriber)


def test_unchanged_subscription_notifies_nobody(google_subscriber, advance_time, notify_user):
    advance_time(MAX_CHECK_DELAY)

    refresh_due_entitlements()

    assert google_subscriber.entitlements.get().verified_at == timezone.now()
    notify_user.assert_not_called()


def test_store_is_not_asked_before_the_check_is_due(play_store, google_subscriber):
    play_store.authorizations_by_url.clear()

    refresh_due_entitlements()

    assert play_store.authorizations_by_url == {}


def test_store_outage_keeps_access_and_postpones_the_check(
    play_store, google_subscriber, advance_time
):
    advance_time(MAX_CHECK_DELAY)
    set_google_error(play_store, 503, "backendError")

    refresh_due_entitlements()

    assert has_premium_access(google_subscriber)
    assert google_subscriber.entitlements.get().next_check_at > timezone.now()


def test_invalid_receipt_blocks_no_other_check(play_store, google_subscriber, advance_time):
    EntitlementFactory(store="google", receipt="unknown", next_check_at=timezone.now())
    advance_time(MAX_CHECK_DELAY)
    set_google_subscription(play_store, "EXPIRED")

    refresh_due_entitlements()

    assert not has_premium_access(google_subscriber)


@pytest.mark.usefixtures("advance_time")
@pytest.mark.parametrize(
    ("remaining_time", "expected_delay"),
    [
        (timedelta(days=30), timedelta(hours=6)),
        (timedelta(hours=1), timedelta(minutes=30)),
        (timedelta(0), timedelta(minutes=2)),
        (timedelta(days=-60), timedelta(hours=6)),
    ],
)
def test_checks_are_most_frequent_around_the_expiry(remaining_time, expected_delay):
    now = timezone.now()

    assert get_next_check_time(now + remaining_time) == now + expected_delay


def test_checks_stop_once_the_store_can_no_longer_recover_the_payment():
    assert get_next_check_time(timezone.now() - timedelta(days=121)) is None
