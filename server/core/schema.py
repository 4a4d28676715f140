from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.serializers import ApiErrorSerializer


class ErrorAwareSchema(AutoSchema):
    """Adds ApiError as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ApiErrorSerializer, "response")
            operation["responses"]["default"] = {
                "description": "A refusal or failure, identified by `code`.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
