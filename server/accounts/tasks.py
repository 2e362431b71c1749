import logging
from datetime import timedelta

from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore
from django.db.models import QuerySet
from django.utils import timezone

from accounts.codes import CODE_LIFETIME, generate_code, hash_code
from accounts.mail import deliver_code
from accounts.models import CodePurpose, EmailCode, ThrottleCounter, User

logger = logging.getLogger(__name__)

MAIL_RETRY_DELAY = timedelta(minutes=1)


def get_due_mails() -> QuerySet[EmailCode]:
    now = timezone.now()
    return EmailCode.objects.filter(send_after__lte=now, expires_at__gt=now)


@shared_task
def send_code_mail(email_code_id: int) -> None:
    row = EmailCode.objects.filter(pk=email_code_id)
    email_code = row.first()
    if email_code is None:
        return
    # Checked here, so that the response time of /auth/reset does not reveal who has an account.
    has_account = User.objects.filter(email=email_code.email).exists()
    if email_code.purpose == CodePurpose.RESET and not has_account:
        row.delete()
        return

    # Postponing `send_after` claims the row, and schedules a retry if this worker is killed.
    code = generate_code()
    due_row = get_due_mails().filter(pk=email_code_id)
    if not due_row.update(digest=hash_code(code), send_after=timezone.now() + MAIL_RETRY_DELAY):
        return
    try:
        deliver_code(email_code, code)
    except (OSError, ValueError) as error:
        # The exception's message may quote the recipient.
        logger.warning("Mail for EmailCode %s failed: %s", email_code_id, type(error).__name__)
    else:
        row.update(send_after=None, expires_at=timezone.now() + CODE_LIFETIME)


@shared_task
def send_pending_code_mails() -> None:
    for email_code_id in get_due_mails().values_list("pk", flat=True):
        send_code_mail.delay(email_code_id)


@shared_task
def delete_expired_rows() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lte=now).delete()
    ThrottleCounter.objects.filter(expires_at__lte=now).delete()
    SessionStore.clear_expired()
