"""Asks Google Play for the state of a purchase token, through `purchases.subscriptionsv2.get`."""

import logging
import re
from datetime import datetime
from functools import cache
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from billing.errors import InvalidReceiptError, PurchasePendingError, StoreUnavailableError
from billing.models import EntitlementStatus, Store
from billing.purchases import VerifiedPurchase
from billing.stores.configuration import require_configuration

logger = logging.getLogger(__name__)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 8
# The token becomes one segment of a URL path.
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# Each grants access until `expiryTime`. A revoked subscription is reported as expired.
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


def verify_receipt(purchase_token: str) -> VerifiedPurchase:
    require_configuration(Store.GOOGLE)
    if not TOKEN_PATTERN.fullmatch(purchase_token):
        raise InvalidReceiptError
    requested_at = timezone.now()
    subscription = fetch_subscription(purchase_token)
    state = subscription["subscriptionState"]
    if state == "SUBSCRIPTION_STATE_PENDING":
        raise PurchasePendingError
    if state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
        raise InvalidReceiptError

    # A deferred change of plan adds a line item, which has no `expiryTime` until it starts.
    started_items = [item for item in subscription["lineItems"] if "expiryTime" in item]
    current_item = max(started_items, key=parse_expiry)
    return VerifiedPurchase(
        purchase_id=purchase_token,
        product_id=current_item["productId"],
        status=EntitlementStatus.ACTIVE if state in ENTITLED_STATES else EntitlementStatus.EXPIRED,
        expires_at=parse_expiry(current_item),
        verified_at=requested_at,
        replaced_purchase_id=subscription.get("linkedPurchaseToken"),
    )


def parse_expiry(line_item: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(line_item["expiryTime"])


@cache
def load_credentials(key_file: str) -> Credentials:
    """Cached, so that requests share one access token."""
    credentials: Credentials = Credentials.from_service_account_file(key_file, scopes=[API_SCOPE])
    return credentials


def fetch_subscription(purchase_token: str) -> dict[str, Any]:
    url = f"{API_URL}/{settings.APP_IDENTIFIER}/purchases/subscriptionsv2/tokens/{purchase_token}"
    try:
        with AuthorizedSession(load_credentials(settings.GOOGLE_SERVICE_ACCOUNT_FILE)) as session:
            response = session.get(url, timeout=REQUEST_TIMEOUT_SECONDS)
        if response.ok:
            return dict(response.json())
    except (requests.RequestException, GoogleAuthError) as error:
        # The exception's message quotes the URL, which holds the token.
        logger.warning("The request to Google Play failed: %s", type(error).__name__)
        raise StoreUnavailableError from error

    if response.status_code in INVALID_TOKEN_STATUSES:
        raise InvalidReceiptError
    logger.warning("Google Play answered HTTP %s.", response.status_code)
    raise StoreUnavailableError
