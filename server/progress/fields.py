"""Serializer fields for JSON columns.

They validate input into its JSON representation, which is stored and later returned as it is.
"""

from typing import Any

from rest_framework import serializers

from common.serializers import TimestampField, format_timestamp, to_camel_case


class JsonObjectSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {to_camel_case(name): field for name, field in super().get_fields().items()}

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        return instance


class JsonListField(serializers.ListField):
    def to_representation(self, data: list[Any]) -> list[Any]:
        return data


class JsonTimestampField(TimestampField):
    def to_internal_value(self, value: Any) -> Any:
        return format_timestamp(super().to_internal_value(value))


class UUIDTextField(serializers.UUIDField):
    """Yields the canonical text of a UUID, and refuses the integers that `UUIDField` accepts."""

    def to_internal_value(self, data: Any) -> Any:
        return str(super().to_internal_value(str(data)))
