from datetime import UTC, datetime
from typing import Any, TypeVar

from django.db import models
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=models.Model)


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def format_timestamp(value: datetime) -> str:
    """Format `value` like JavaScript's `Date.toISOString`: `2027-01-09T21:11:15.000Z`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class TimestampField(serializers.DateTimeField):
    """An ISO 8601 instant, truncated to milliseconds. Input without an offset is UTC."""

    def to_internal_value(self, value: Any) -> datetime:
        try:
            parsed = datetime.fromisoformat(value)
            parsed = parsed.astimezone(UTC) if parsed.tzinfo else parsed.replace(tzinfo=UTC)
        except (TypeError, ValueError, OverflowError):
            self.fail("invalid", format="ISO 8601")
        return parsed.replace(microsecond=parsed.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


class CamelCaseSerializer(serializers.Serializer[Any]):
    # Fields are declared in snake_case, as are instance attributes and `validated_data` keys.
    # JSON, errors and OpenAPI use camelCase. Per-field `validate_<name>` methods are looked up by
    # the camelCase name, so use `validators=` or `validate` for a field of several words.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name:
                field.source = field.source or name
            fields[json_name] = field
        return fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[ModelT]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
    }


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any
) -> dict[str, Any]:
    """Return the validated form of `data`, or raise `ValidationError`."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
