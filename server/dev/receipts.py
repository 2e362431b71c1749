"""Accepts the receipts of the app's fake store, `fake:<product_id>:<purchase_id>`."""

import re
from datetime import timedelta

from django.utils import timezone

from billing.errors import InvalidReceiptError
from billing.models import EntitlementStatus
from billing.purchases import VerifiedPurchase

FAKE_RECEIPT_PATTERN = re.compile(r"fake:(?P<product_id>\w+):(?P<purchase_id>[\w-]{1,100})")


def verify_fake_receipt(receipt: str) -> VerifiedPurchase:
    """Report a subscription that has just renewed."""
    match = FAKE_RECEIPT_PATTERN.fullmatch(receipt)
    if not match:
        raise InvalidReceiptError
    now = timezone.now()
    return VerifiedPurchase(
        purchase_id=match["purchase_id"],
        product_id=match["product_id"],
        status=EntitlementStatus.ACTIVE,
        expires_at=now + timedelta(days=365 if match["product_id"] == "premium_yearly" else 30),
        verified_at=now,
    )
