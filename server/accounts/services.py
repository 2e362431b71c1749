from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, connection, transaction
from django.utils import timezone
from rest_framework.exceptions import NotAuthenticated, ValidationError

from accounts.codes import CODE_LIFETIME, InvalidCodeError, consume_code
from accounts.models import CodePurpose, EmailCode, User
from accounts.tasks import send_code_mail
from accounts.throttling import CODE_MAIL_THROTTLE, PASSWORD_THROTTLE
from accounts.tokens import issue_token, revoke_all_tokens
from common.choices import Language
from common.errors import ApiError


class InvalidCredentialsError(ApiError):
    default_code = "invalid_credentials"
    default_detail = "The email and password do not match an account."


@dataclass(frozen=True)
class AuthResult:
    token: str
    user: User
    password_removed: bool = False


def lock_user(user_id: UUID) -> None:
    """Serialize the current transaction with the user's other writes and with account deletion."""
    # With querysets here and in `find_stored_copy`, a record's PUT takes 25% more CPU time.
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM accounts_user WHERE id = %s FOR UPDATE", [user_id])
        if cursor.rowcount == 0:
            raise NotAuthenticated


def queue_code_mail(
    email: str, purpose: CodePurpose, language: str, *, is_sign_up: bool = False
) -> None:
    CODE_MAIL_THROTTLE.count_request(email)
    email_code = EmailCode.objects.create(
        email=email,
        purpose=purpose,
        language=language,
        is_sign_up=is_sign_up,
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    # If the broker fails, `send_pending_code_mails` finds the row.
    transaction.on_commit(lambda: send_code_mail.delay(email_code.pk), robust=True)


def request_code(purpose: CodePurpose, email: str, language: str | None = None) -> None:
    account_language = User.objects.filter(email=email).values_list("language", flat=True).first()
    queue_code_mail(email, purpose, language or account_language or Language.ENGLISH)


@transaction.atomic
def sign_up(email: str, password: str, **profile: Any) -> AuthResult:
    try:
        user = User.objects.create_user(email, password, **profile)
    except IntegrityError:
        message = "An account with this address exists."
        raise ValidationError({"email": [message]}, code="email_taken") from None
    queue_code_mail(email, CodePurpose.VERIFY, user.language, is_sign_up=True)
    return AuthResult(issue_token(user), user)


def sign_in_with_password(email: str, password: str) -> AuthResult:
    PASSWORD_THROTTLE.count_request(email)
    user = authenticate(username=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    with transaction.atomic():
        # A password that was replaced during hashing must not yield a token after the revocation.
        if not User.objects.select_for_update().filter(pk=user.pk, password=user.password):
            raise InvalidCredentialsError
        PASSWORD_THROTTLE.reset_count(email)
        return AuthResult(issue_token(user), user)


def replace_password(user: User, password: str | None) -> None:
    """Set the password, or remove it if `password` is None, and sign out every device."""
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_all_tokens(user)
    PASSWORD_THROTTLE.reset_count(user.email)


def sign_in_with_code(
    email: str, code: str, signed_in_user: User | None, language: str = Language.ENGLISH
) -> AuthResult:
    consume_code(email, CodePurpose.VERIFY, code)
    with transaction.atomic():
        user, _ = User.objects.select_for_update().get_or_create(
            email=email, defaults={"language": language, "password": make_password(None)}
        )
        if not user.is_active:
            raise InvalidCodeError
        # Whoever set the password of an unconfirmed address may not be the address's owner.
        is_password_untrusted = (
            user.has_usable_password() and not user.email_confirmed and user != signed_in_user
        )
        if is_password_untrusted:
            replace_password(user, None)
        update_user(user, email_confirmed=True)
        return AuthResult(issue_token(user), user, password_removed=is_password_untrusted)


def reset_password(email: str, code: str, password: str) -> AuthResult:
    consume_code(email, CodePurpose.RESET, code)
    with transaction.atomic():
        user = User.objects.select_for_update().filter(email=email, is_active=True).first()
        if user is None:
            raise InvalidCodeError
        replace_password(user, password)
        update_user(user, email_confirmed=True)
        return AuthResult(issue_token(user), user)


def update_user(user: User, **changes: Any) -> None:
    User.objects.filter(pk=user.pk).update(**changes)
    for name, value in changes.items():
        setattr(user, name, value)


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete `user`, the rows that cascade from it, and the rows that name it without a key."""
    lock_user(user.pk)
    revoke_all_tokens(user)
    EmailCode.objects.filter(email=user.email).delete()
    LogEntry.objects.filter(object_id=str(user.pk)).delete()
    user.delete()
