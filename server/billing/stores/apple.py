"""Verifies a signed transaction of StoreKit 2, then asks the App Store for its current state."""

import logging
from datetime import UTC, datetime
from pathlib import Path

import requests
from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from django.conf import settings

from billing.errors import InvalidReceiptError, StoreUnavailableError
from billing.models import EntitlementStatus, Store
from billing.purchases import VerifiedPurchase
from billing.stores.configuration import require_configuration

logger = logging.getLogger(__name__)

# App Review and TestFlight send sandbox purchases to the production server. The library checks
# no signature in any other environment.
ACCEPTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX]

ENTITLEMENT_STATUSES: dict[Status | None, EntitlementStatus] = {
    Status.ACTIVE: EntitlementStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: EntitlementStatus.ACTIVE,
    Status.REVOKED: EntitlementStatus.REVOKED,
}


def verify_receipt(receipt: str) -> VerifiedPurchase:
    require_configuration(Store.APPLE)
    environment, transaction = decode_receipt(receipt)
    # A transaction signed before a refund still verifies, so it only identifies the subscription.
    subscription = fetch_subscription(environment, str(transaction.originalTransactionId))
    try:
        return decode_subscription(environment, subscription)
    except VerificationException as error:
        logger.error("The App Store's response failed verification: %s", error.status.name)
        raise StoreUnavailableError from error


def create_verifier(environment: Environment) -> SignedDataVerifier:
    return SignedDataVerifier(
        [Path(file).read_bytes() for file in settings.APPLE_ROOT_CERTIFICATE_FILES],
        # Access follows the App Store's own response, so a revoked certificate grants nothing.
        enable_online_checks=False,
        environment=environment,
        bundle_id=settings.APP_IDENTIFIER,
        app_apple_id=settings.APPLE_APP_ID,
    )


def decode_receipt(receipt: str) -> tuple[Environment, JWSTransactionDecodedPayload]:
    for environment in ACCEPTED_ENVIRONMENTS:
        verifier = create_verifier(environment)
        try:
            return environment, verifier.verify_and_decode_signed_transaction(receipt)
        except VerificationException:
            continue
    raise InvalidReceiptError


def fetch_subscription(environment: Environment, purchase_id: str) -> LastTransactionsItem:
    client = AppStoreServerAPIClient(
        signing_key=Path(settings.APPLE_PRIVATE_KEY_FILE).read_bytes(),
        key_id=settings.APPLE_KEY_ID,
        issuer_id=settings.APPLE_ISSUER_ID,
        bundle_id=settings.APP_IDENTIFIER,
        environment=environment,
    )
    try:
        response = client.get_all_subscription_statuses(purchase_id)
    except APIException as error:
        # Apple signed this transaction, so a 404 is retried like any other error.
        logger.warning(
            "The App Store answered HTTP %s, errorCode %s.",
            error.http_status_code,
            error.raw_api_error,
        )
        raise StoreUnavailableError from error
    except requests.RequestException as error:
        logger.warning("The request to the App Store failed: %s", type(error).__name__)
        raise StoreUnavailableError from error

    for group in response.data or []:
        for subscription in group.lastTransactions or []:
            if subscription.originalTransactionId == purchase_id:
                return subscription
    raise InvalidReceiptError


def decode_subscription(
    environment: Environment, subscription: LastTransactionsItem
) -> VerifiedPurchase:
    verifier = create_verifier(environment)
    transaction = verifier.verify_and_decode_signed_transaction(
        str(subscription.signedTransactionInfo)
    )
    expiry_milliseconds = transaction.expiresDate
    if subscription.status == Status.BILLING_GRACE_PERIOD:
        renewal = verifier.verify_and_decode_renewal_info(str(subscription.signedRenewalInfo))
        expiry_milliseconds = renewal.gracePeriodExpiresDate

    return VerifiedPurchase(
        purchase_id=str(transaction.originalTransactionId),
        product_id=str(transaction.productId),
        status=get_entitlement_status(subscription.status, transaction),
        expires_at=parse_milliseconds(expiry_milliseconds),
        verified_at=parse_milliseconds(transaction.signedDate),
    )


def get_entitlement_status(
    status: Status | None, transaction: JWSTransactionDecodedPayload
) -> EntitlementStatus:
    if transaction.revocationDate is not None:
        return EntitlementStatus.REVOKED
    if transaction.isUpgraded:
        return EntitlementStatus.EXPIRED
    return ENTITLEMENT_STATUSES.get(status, EntitlementStatus.EXPIRED)


def parse_milliseconds(milliseconds: int | None) -> datetime:
    if milliseconds is None:
        raise InvalidReceiptError
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
