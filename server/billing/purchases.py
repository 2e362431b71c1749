from dataclasses import dataclass
from datetime import datetime

from billing.models import EntitlementStatus

PREMIUM_PRODUCT_IDS = {"premium_monthly", "premium_yearly"}


@dataclass(frozen=True)
class VerifiedPurchase:
    """The state of a subscription at `verified_at`, according to its store."""

    purchase_id: str
    product_id: str
    status: EntitlementStatus
    expires_at: datetime
    verified_at: datetime
    replaced_purchase_id: str | None = None
