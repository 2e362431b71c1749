from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from billing.models import Entitlement, EntitlementStatus


def has_premium_access(user: User) -> bool:
    is_unexpired = Q(expires_at__isnull=True) | Q(expires_at__gt=timezone.now())
    return Entitlement.objects.filter(
        is_unexpired, user=user, status=EntitlementStatus.ACTIVE
    ).exists()
