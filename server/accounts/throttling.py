"""Fixed-window request limits, counted atomically in PostgreSQL across all server processes."""

from dataclasses import dataclass
from datetime import timedelta
from typing import cast

from django.conf import settings
from django.db import connection
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import ThrottleCounter

THROTTLE_WINDOW = timedelta(minutes=15)

# The ORM's upsert cannot compute the new row from the stored one.
INCREMENT_COUNTER_SQL = """
    INSERT INTO accounts_throttlecounter AS counter (key, request_count, expires_at)
    VALUES (%(key)s, 1, %(window_end)s)
    ON CONFLICT (key) DO UPDATE SET
        request_count =
            CASE WHEN counter.expires_at > %(now)s THEN counter.request_count + 1 ELSE 1 END,
        expires_at =
            CASE WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(window_end)s END
    RETURNING request_count, expires_at
"""


@dataclass(frozen=True)
class Throttle:
    scope: str
    request_limit: int

    def get_key(self, subject: str) -> str:
        return salted_hmac(f"throttle.{self.scope}", subject, algorithm="sha256").hexdigest()

    def count_request(self, subject: str) -> None:
        """Count one request by `subject`, and raise `Throttled` if it exceeds the limit."""
        now = timezone.now()
        with connection.cursor() as cursor:
            cursor.execute(
                INCREMENT_COUNTER_SQL,
                {"key": self.get_key(subject), "now": now, "window_end": now + THROTTLE_WINDOW},
            )
            request_count, expires_at = cursor.fetchone()
        if request_count > self.request_limit:
            raise Throttled(wait=(expires_at - now).total_seconds())

    def reset_count(self, subject: str) -> None:
        ThrottleCounter.objects.filter(key=self.get_key(subject)).delete()


# These count by e-mail address. They are separate, so that someone who guesses passwords does not
# lock the owner out of the magic link.
PASSWORD_THROTTLE = Throttle("password", request_limit=10)
CODE_MAIL_THROTTLE = Throttle("code_mail", request_limit=5)
CODE_ENTRY_THROTTLE = Throttle("code_entry", request_limit=30)


def throttle_ip_address(request: HttpRequest) -> None:
    ip_address = BaseThrottle().get_ident(cast(Request, request))
    Throttle("ip_address", settings.SIGN_IN_LIMIT_PER_IP_ADDRESS).count_request(ip_address)
