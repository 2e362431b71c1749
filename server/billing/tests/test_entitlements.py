from datetime import timedelta

import pytest
from django.utils import timezone

from billing.selectors import has_premium_access
from billing.tests.factories import EntitlementFactory


@pytest.mark.parametrize(
    ("status", "remaining_time", "expected"),
    [
        ("active", None, True),
        ("active", timedelta(days=1), True),
        ("active", timedelta(seconds=-1), False),
        ("expired", timedelta(days=1), False),
        ("revoked", None, False),
    ],
)
def test_premium_needs_an_active_unexpired_entitlement(user, status, remaining_time, expected):
    expires_at = remaining_time and timezone.now() + remaining_time
    EntitlementFactory(user=user, status=status, expires_at=expires_at)

    assert has_premium_access(user) is expected


def test_list_holds_only_the_callers_entitlements(user, user_client):
    EntitlementFactory(user=user, product_id="premium_monthly")
    EntitlementFactory(product_id="premium_yearly")

    results = user_client.get("/entitlements").json()["results"]

    assert [result["productId"] for result in results] == ["premium_monthly"]


def test_active_entitlement_past_its_expiry_is_listed_as_expired(user, user_client):
    EntitlementFactory(user=user, expires_at=timezone.now() - timedelta(seconds=1))

    results = user_client.get("/entitlements").json()["results"]

    assert results[0]["status"] == "expired"
