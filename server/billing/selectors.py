from django.utils import timezone

from accounts.models import User
from billing.models import Entitlement, EntitlementStatus

ACTIVE_EXPIRY_TIMES = Entitlement.objects.filter(status=EntitlementStatus.ACTIVE).values_list(
    "expires_at", flat=True
)


def has_premium_access(user: User) -> bool:
    expiry_times = ACTIVE_EXPIRY_TIMES.filter(user_id=user.pk)
    return any(expires_at is None or expires_at > timezone.now() for expires_at in expiry_times)
