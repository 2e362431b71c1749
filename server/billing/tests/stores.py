"""Sets the mock store's replies, in the formats that Apple and Google document."""

from datetime import timedelta

from django.utils import timezone

from billing.tests.apple_signing import SigningChain

APPLE_CHAIN = SigningChain()
APPLE_PURCHASE_ID = "2000000000000001"
APPLE_URLS = {
    environment: f"https://{host}/inApps/v1/subscriptions/{APPLE_PURCHASE_ID}"
    for environment, host in [
        ("Production", "api.storekit.apple.com"),
        ("Sandbox", "api.storekit-sandbox.apple.com"),
    ]
}
GOOGLE_TOKEN = "abcdefghijklmnop.AO-J1Oy_first"
GOOGLE_OAUTH_URL = "https://oauth2.googleapis.com/token"


def post_receipt(client, store, receipt):
    return client.post("/entitlements/receipt", {"store": store, "receipt": receipt})


def get_error(response):
    return response.status_code, response.json()["code"]


def list_statuses(response):
    return [entitlement["status"] for entitlement in response.json()["results"]]


def get_milliseconds(days_from_now):
    return int((timezone.now() + timedelta(days=days_from_now)).timestamp() * 1000)


def sign_transaction(chain=APPLE_CHAIN, **fields):
    payload = {
        "transactionId": APPLE_PURCHASE_ID,
        "originalTransactionId": APPLE_PURCHASE_ID,
        "bundleId": "com.ausculta.app",
        "productId": "premium_monthly",
        "type": "Auto-Renewable Subscription",
        "environment": "Production",
        "signedDate": get_milliseconds(0),
        "expiresDate": get_milliseconds(30),
    }
    return chain.sign_payload({**payload, **fields})


def set_apple_subscription(
    mock_store, status=1, environment="Production", renewal=None, **transaction_fields
):
    subscription = {
        "originalTransactionId": APPLE_PURCHASE_ID,
        "status": status,
        "signedTransactionInfo": sign_transaction(environment=environment, **transaction_fields),
        "signedRenewalInfo": APPLE_CHAIN.sign_payload(
            {"environment": environment, **(renewal or {})}
        ),
    }
    group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [subscription]}
    mock_store.set_reply(APPLE_URLS[environment], {"environment": environment, "data": [group]})


def get_google_url(token=GOOGLE_TOKEN):
    return (
        "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
        f"/com.ausculta.app/purchases/subscriptionsv2/tokens/{token}"
    )


def build_line_item(product_id="premium_monthly", remaining_days=30):
    expires_at = timezone.now() + timedelta(days=remaining_days)
    return {"productId": product_id, "expiryTime": f"{expires_at:%Y-%m-%dT%H:%M:%S}.123456789Z"}


def set_google_subscription(
    mock_store, state="ACTIVE", remaining_days=30, token=GOOGLE_TOKEN, **fields
):
    subscription = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "lineItems": [build_line_item(remaining_days=remaining_days)],
    }
    mock_store.set_reply(get_google_url(token), {**subscription, **fields})


def set_google_error(mock_store, status_code, reason):
    error = {"code": status_code, "errors": [{"domain": "androidpublisher", "reason": reason}]}
    mock_store.set_reply(get_google_url(), {"error": error}, status_code)
