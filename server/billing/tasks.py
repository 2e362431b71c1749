import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from billing.errors import ReceiptError
from billing.models import Entitlement
from billing.services import refresh_entitlement

logger = logging.getLogger(__name__)

# Sign-in mails share the queue, so a slow store must not occupy the worker for long.
MAX_RUN_DURATION = timedelta(seconds=20)
MAX_ROWS_PER_RUN = 500


@shared_task
def refresh_due_entitlements() -> None:
    """Record the renewals, expiries and refunds that happen while the app is closed."""
    started_at = timezone.now()
    due_entitlements = Entitlement.objects.filter(next_check_at__lte=started_at)
    for entitlement in due_entitlements.order_by("next_check_at")[:MAX_ROWS_PER_RUN]:
        if timezone.now() - started_at > MAX_RUN_DURATION:
            return
        try:
            refresh_entitlement(entitlement)
        except ReceiptError as error:
            logger.warning(
                "Entitlement %s was not refreshed: %s", entitlement.pk, error.default_code
            )
