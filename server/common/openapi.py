from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers

PARTIAL_COMPONENTS = {"ErrorBody", "ScoreByStep"}

ERROR_BODY = inline_serializer(
    "ErrorBody",
    {
        "code": serializers.CharField(),
        "message": serializers.CharField(),
        "fields": serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()), required=False
        ),
    },
)


class ErrorAwareSchema(AutoSchema):
    """Documents `ErrorBody` as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            reference = self.resolve_serializer(ERROR_BODY, "response").ref
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": reference}},
            }
        return operation


def require_response_properties(result: dict[str, Any], **_context: Any) -> dict[str, Any]:
    """Mark every response property as required, including those that are optional on input."""
    for name, schema in result["components"]["schemas"].items():
        if (
            "properties" in schema
            and not name.endswith("Request")
            and name not in PARTIAL_COMPONENTS
        ):
            schema["required"] = sorted(schema["properties"])
    return result
