from django.conf import settings
from django.db import models
from django.utils import timezone


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class EntitlementStatus(models.TextChoices):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class EntitlementSource(models.TextChoices):
    STORE = "store"


class Entitlement(models.Model):
    """The server's mirror of one store purchase, held by one account at a time."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="entitlements"
    )
    product_id = models.CharField(max_length=200)
    status = models.CharField(choices=EntitlementStatus)
    expires_at = models.DateTimeField(null=True, blank=True)
    source = models.CharField(choices=EntitlementSource, default=EntitlementSource.STORE)
    store = models.CharField(choices=Store)
    # Apple's originalTransactionId or Google's purchase token. A renewal keeps it.
    purchase_id = models.CharField()
    # Google's linkedPurchaseToken. The purchase that it names no longer grants access.
    replaced_purchase_id = models.CharField(null=True, db_index=True)
    # As the phone sent it. Each check verifies it again.
    receipt = models.TextField()
    # When the store reported `status` and `expires_at`.
    verified_at = models.DateTimeField(default=timezone.now)
    next_check_at = models.DateTimeField(null=True, db_index=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_entitlement_per_purchase", fields=["store", "purchase_id"]
            ),
        ]

    def __str__(self) -> str:
        return f"{self.product_id} ({self.status})"

    @property
    def effective_status(self) -> str:
        """`status`, which reads as expired from `expires_at` on, before the store says so."""
        has_lapsed = self.expires_at is not None and self.expires_at <= timezone.now()
        if self.status == EntitlementStatus.ACTIVE and has_lapsed:
            return EntitlementStatus.EXPIRED
        return self.status
