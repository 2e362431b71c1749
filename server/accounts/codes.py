"""Single-use codes for sign-in, address confirmation and password reset."""

import re
import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import CodePurpose, EmailCode
from accounts.throttling import CODE_ENTRY_THROTTLE
from common.errors import ApiError

# Crockford's base 32. Ten characters hold 50 bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")
CODE_LIFETIME = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5


class InvalidCodeError(ApiError):
    default_code = "invalid_code"
    default_detail = "The code is wrong, expired or already used."


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_code(code: str) -> str:
    return f"{code[: CODE_LENGTH // 2]}-{code[CODE_LENGTH // 2 :]}"


def hash_code(code: str) -> str:
    """Hash `code` regardless of letter case, separators and confusable characters.

    The hash is keyed, because 50 bits would not resist an offline search.
    """
    canonical_code = re.sub(r"[\W_]", "", code).upper().translate(CONFUSABLE_CHARACTERS)
    return salted_hmac("email_code", canonical_code, algorithm="sha256").hexdigest()


def consume_code(email: str, purpose: CodePurpose, code: str) -> None:
    """End every code of `email` and `purpose` if `code` is one of them, or else count a failure.

    Call this outside a transaction: a rollback on `InvalidCodeError` would undo the count.
    """
    CODE_ENTRY_THROTTLE.count_request(email)
    valid_codes = EmailCode.objects.filter(
        email=email,
        purpose=purpose,
        expires_at__gt=timezone.now(),
        failure_count__lt=MAX_FAILURE_COUNT,
    )
    with transaction.atomic():
        digests = valid_codes.select_for_update().order_by("pk").values_list("digest", flat=True)
        if any(constant_time_compare(digest, hash_code(code)) for digest in digests):
            valid_codes.delete()
            return
        valid_codes.update(failure_count=F("failure_count") + 1)
    raise InvalidCodeError
