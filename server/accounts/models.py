import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone
from rest_framework.authtoken.models import Token

from common.choices import Language

MAX_DISPLAY_NAME_LENGTH = 80


class Level(models.TextChoices):
    STUDENT = "student"
    EXTERN = "extern"
    INTERN = "intern"
    DOCTOR = "doctor"
    OTHER = "other"


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(
            email, password, email_confirmed=True, is_staff=True, is_superuser=True
        )


class User(AbstractBaseUser, PermissionsMixin):
    """A learner, or with `is_staff` an editor. `email` is stored in lower case."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    email_confirmed = models.BooleanField(default=False)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, null=True, blank=True)
    level = models.CharField(choices=Level, default=Level.STUDENT)
    language = models.CharField(choices=Language, default=Language.ENGLISH)
    diagnostics_opt_in = models.BooleanField(default=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lower_case", condition=models.Q(email=Lower("email"))
            ),
        ]

    def clean(self) -> None:
        self.email = UserManager.normalize_email(self.email)


class DeviceToken(Token):
    """One signed-in device. `key` is the SHA-256 digest of its bearer token."""

    key = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tokens")


class CodePurpose(models.TextChoices):
    """Each value is also the host of the app's deep link."""

    VERIFY = "verify"
    RESET = "reset"


class EmailCode(models.Model):
    """One request for a single-use code.

    The row is a pending mail while `send_after` is set. The task that sends the mail generates
    the code, so the database and the broker never hold it in clear.
    """

    email = models.EmailField(db_index=True)
    purpose = models.CharField(choices=CodePurpose)
    language = models.CharField(choices=Language)
    is_sign_up = models.BooleanField(default=False)
    digest = models.CharField(max_length=64, blank=True)
    failure_count = models.PositiveSmallIntegerField(default=0)
    send_after = models.DateTimeField(null=True, default=timezone.now)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.purpose} code {self.pk}"


class ThrottleCounter(models.Model):
    """The requests counted against one limit for one subject. `key` is an HMAC of both."""

    key = models.CharField(max_length=64, primary_key=True)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.request_count} requests until {self.expires_at}"
