from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.models import User
from accounts.services import lock_user
from billing.errors import InvalidReceiptError
from billing.models import Entitlement, EntitlementStatus
from billing.purchases import PREMIUM_PRODUCT_IDS, VerifiedPurchase
from realtime.services import notify_user

MIN_CHECK_DELAY = timedelta(minutes=2)
MAX_CHECK_DELAY = timedelta(hours=6)
# Longer than Apple's billing retry (60 days) and Google's longest pause (3 months).
RECOVERY_PERIOD = timedelta(days=120)


def verify_receipt(store: str, receipt: str) -> VerifiedPurchase:
    """Ask `store` for the current state of `receipt`, or raise a `ReceiptError`."""
    purchase: VerifiedPurchase = import_string(settings.RECEIPT_VERIFIERS[store])(receipt)
    if purchase.product_id not in PREMIUM_PRODUCT_IDS:
        raise InvalidReceiptError
    return purchase


def get_next_check_time(expires_at: datetime | None) -> datetime | None:
    """Checks are most frequent around `expires_at`, when a renewal is due, and finally stop."""
    now = timezone.now()
    if expires_at is None or now - expires_at > RECOVERY_PERIOD:
        return None
    return now + min(MAX_CHECK_DELAY, max(MIN_CHECK_DELAY, abs(expires_at - now) / 2))


def redeem_receipt(user: User, *, store: str, receipt: str) -> None:
    """Record the purchase for `user`, and take it from any other account that holds it."""
    purchase = verify_receipt(store, receipt)
    with transaction.atomic():
        # Account deletion also locks the user before the entitlement.
        lock_user(user.pk)
        entitlement, _ = Entitlement.objects.select_for_update().get_or_create(
            store=store,
            purchase_id=purchase.purchase_id,
            defaults={"user": user, "verified_at": purchase.verified_at},
        )
        if entitlement.user_id != user.pk:
            notify_user(entitlement.user_id, "entitlements")
            notify_user(user.pk, "entitlements")
        entitlement.user = user
        entitlement.receipt = receipt
        entitlement.save()
        apply_purchase(entitlement, purchase)


def refresh_entitlement(entitlement: Entitlement) -> None:
    """Ask the store again. On a `ReceiptError`, access is unchanged until the next check."""
    row = Entitlement.objects.filter(pk=entitlement.pk)
    row.update(next_check_at=get_next_check_time(entitlement.expires_at))
    purchase = verify_receipt(entitlement.store, entitlement.receipt)
    with transaction.atomic():
        # During the request, the row may have moved to another account or been deleted.
        if current_entitlement := row.select_for_update().first():
            apply_purchase(current_entitlement, purchase)


def apply_purchase(entitlement: Entitlement, purchase: VerifiedPurchase) -> None:
    """Copy `purchase` to the locked row `entitlement`, unless the row holds a later state."""
    if purchase.verified_at < entitlement.verified_at:
        return
    store_entitlements = Entitlement.objects.filter(store=entitlement.store)
    is_replaced = store_entitlements.filter(replaced_purchase_id=purchase.purchase_id).exists()
    status = EntitlementStatus.EXPIRED if is_replaced else purchase.status
    if (entitlement.status, entitlement.expires_at) != (status, purchase.expires_at):
        notify_user(entitlement.user_id, "entitlements")

    entitlement.status = status
    entitlement.product_id = purchase.product_id
    entitlement.expires_at = purchase.expires_at
    entitlement.verified_at = purchase.verified_at
    entitlement.replaced_purchase_id = purchase.replaced_purchase_id
    entitlement.next_check_at = get_next_check_time(purchase.expires_at)
    entitlement.save()
    if purchase.replaced_purchase_id:
        expire_purchase(entitlement.store, purchase.replaced_purchase_id)


def expire_purchase(store: str, purchase_id: str) -> None:
    entitlement = Entitlement.objects.filter(
        store=store, purchase_id=purchase_id, status=EntitlementStatus.ACTIVE
    ).first()
    if entitlement:
        entitlement.status = EntitlementStatus.EXPIRED
        entitlement.save(update_fields=["status", "updated_at"])
        notify_user(entitlement.user_id, "entitlements")
