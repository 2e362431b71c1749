"""Serializer fields for JSON columns.

They validate input into its JSON representation, which is stored and later returned as it is.
"""

from collections.abc import Callable
from functools import cached_property
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from common.serializers import TimestampField, format_timestamp, to_camel_case


class JsonObjectSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {to_camel_case(name): field for name, field in super().get_fields().items()}

    @cached_property
    def field_validators(self) -> list[tuple[str, Callable[[Any], Any]]]:
        return [(name, field.run_validation) for name, field in self.fields.items()]

    def run_validation(self, data: Any = empty) -> Any:
        """Try the fields directly, since an attempt holds up to 500 objects.

        Only an incomplete or invalid object needs the base class, for its defaults and errors.
        """
        try:
            values = {name: validate(data[name]) for name, validate in self.field_validators}
        except (KeyError, TypeError, serializers.ValidationError):
            return super().run_validation(data)
        return self.validate(values)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        return instance


class JsonListField(serializers.ListField):
    def to_representation(self, data: list[Any]) -> list[Any]:
        return data


class VerbatimTextField(serializers.CharField):
    """Text that is stored unaltered."""

    max_length: int

    def __init__(self, *, max_length: int, **options: Any) -> None:
        super().__init__(max_length=max_length, trim_whitespace=False, **options)

    def run_validation(self, data: Any = empty) -> Any:
        # Printable text has no U+0000 or surrogate, which the base class seeks in a Python loop.
        if isinstance(data, str) and 0 < len(data) <= self.max_length and data.isprintable():
            return data
        return super().run_validation(data)


class JsonTimestampField(TimestampField):
    def to_internal_value(self, value: Any) -> Any:
        return format_timestamp(super().to_internal_value(value))


class JsonUUIDField(serializers.UUIDField):
    def to_internal_value(self, data: Any) -> Any:
        return str(super().to_internal_value(data))
