from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, Level, User, UserManager
from common.choices import Language
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128
MAX_TYPED_CODE_LENGTH = 64


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return UserManager.normalize_email(super().to_internal_value(data))


def create_password_field(**options: Any) -> serializers.CharField:
    return serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **options)


class UserSerializer(CamelCaseModelSerializer[User]):
    has_password = serializers.BooleanField(source="has_usable_password", read_only=True)

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "display_name",
            "level",
            "language",
            "diagnostics_opt_in",
            "email_confirmed",
            "has_password",
            "created_at",
        ]
        read_only_fields = ["email", "email_confirmed"]


class AuthResultSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user = UserSerializer()
    password_removed = serializers.BooleanField(
        help_text="True when /auth/verify removed the password of an unconfirmed address."
    )


class EmailSerializer(CamelCaseSerializer):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)


class LoginSerializer(EmailSerializer):
    password = create_password_field()


class CodeSerializer(EmailSerializer):
    language = serializers.ChoiceField(Language.choices, required=False)


class SignUpSerializer(CodeSerializer):
    password = create_password_field(validators=[validate_password])
    level = serializers.ChoiceField(Level.choices, required=False)
    display_name = serializers.CharField(
        max_length=MAX_DISPLAY_NAME_LENGTH, required=False, allow_null=True, allow_blank=True
    )


class VerifySerializer(CodeSerializer):
    code = serializers.CharField(max_length=MAX_TYPED_CODE_LENGTH)


class ResetConfirmSerializer(EmailSerializer):
    code = serializers.CharField(max_length=MAX_TYPED_CODE_LENGTH)
    password = create_password_field(validators=[validate_password])
