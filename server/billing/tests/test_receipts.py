"""The rules that both stores share, on the fake verifier of the development settings."""

from functools import partial
from unittest.mock import call

import pytest

from accounts.tests.factories import UserFactory
from billing import services, views
from billing.checks import check_store_settings
from billing.models import Entitlement
from billing.selectors import has_premium_access
from billing.serializers import MAX_RECEIPT_LENGTH
from billing.tests.stores import get_error, list_statuses, post_receipt
from common.tests.clients import create_api_client
from common.tests.concurrency import run_concurrently
from dev.receipts import verify_fake_receipt

FAKE_RECEIPT = "fake:premium_yearly:1"


def test_repeated_receipt_keeps_one_entitlement(user_client):
    post_receipt(user_client, "apple", FAKE_RECEIPT)

    assert list_statuses(post_receipt(user_client, "apple", FAKE_RECEIPT)) == ["active"]


def test_purchase_moves_to_the_account_that_presents_it(user, user_client):
    other_user = UserFactory()
    post_receipt(create_api_client(other_user), "apple", FAKE_RECEIPT)

    post_receipt(user_client, "apple", FAKE_RECEIPT)

    assert (has_premium_access(user), has_premium_access(other_user)) == (True, False)


def test_account_that_loses_a_purchase_is_notified(user, user_client, notify_user):
    post_receipt(user_client, "apple", FAKE_RECEIPT)
    notify_user.reset_mock()

    post_receipt(create_api_client(UserFactory()), "apple", FAKE_RECEIPT)

    assert call(user.pk, "entitlements") in notify_user.call_args_list


def test_purchase_survives_account_deletion(user_client):
    post_receipt(user_client, "apple", FAKE_RECEIPT)
    user_client.delete("/me")

    response = post_receipt(create_api_client(UserFactory()), "apple", FAKE_RECEIPT)

    assert list_statuses(response) == ["active"]


def test_concurrent_receipts_entitle_one_account(transactional_db):
    clients = [create_api_client(user) for user in UserFactory.create_batch(3)]

    responses = run_concurrently(
        [partial(post_receipt, client, "apple", FAKE_RECEIPT) for client in clients]
    )

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert Entitlement.objects.get().status == "active"


@pytest.mark.parametrize("store", ["apple", "google"])
def test_unconfigured_store_refuses_its_receipts(mock_store, settings, user_client, store):
    settings.APPLE_KEY_ID = settings.GOOGLE_SERVICE_ACCOUNT_FILE = ""

    response = post_receipt(user_client, store, FAKE_RECEIPT)

    assert get_error(response) == (400, "store_not_configured")


def test_oversized_receipt_is_refused(user_client):
    response = post_receipt(user_client, "apple", "a" * (MAX_RECEIPT_LENGTH + 1))

    assert response.json()["fields"] == {"receipt": ["max_length"]}


def test_receipts_are_throttled(user_client):
    for _ in range(views.RECEIPT_THROTTLE.request_limit):
        post_receipt(user_client, "apple", "invalid")

    assert get_error(post_receipt(user_client, "apple", FAKE_RECEIPT)) == (429, "throttled")


def test_account_deleted_during_the_store_request_gets_401(user, user_client, monkeypatch):
    def delete_user_and_verify(store, receipt):
        user.delete()
        return verify_fake_receipt(receipt)

    monkeypatch.setattr(services, "verify_receipt", delete_user_and_verify)

    assert get_error(post_receipt(user_client, "apple", FAKE_RECEIPT)) == (401, "not_authenticated")


def test_complete_settings_pass_the_system_check(app_store, play_store):
    assert check_store_settings() == []


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("APPLE_KEY_ID", "", "The apple store also needs APPLE_KEY_ID."),
        ("APPLE_PRIVATE_KEY_FILE", "missing.p8", "The store file missing.p8 does not exist."),
    ],
)
def test_system_check_names_a_wrong_setting(app_store, settings, name, value, expected):
    setattr(settings, name, value)

    assert [error.msg for error in check_store_settings()] == [expected]
