from typing import Any

from rest_framework import serializers

from core.errors import ApiError, ErrorCode


class ApiErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # Declared here because a class attribute named `fields` would shadow Serializer.fields.
        return {
            "code": serializers.ChoiceField(ErrorCode.choices),
            "detail": serializers.CharField(help_text="For developers; not for display."),
            "fields": serializers.DictField(
                child=serializers.ListField(child=serializers.CharField()),
                required=False,
                help_text="With invalid_request: messages by field name.",
            ),
            "retryAfterSeconds": serializers.IntegerField(
                source="retry_after_seconds", required=False, help_text="With rate_limited."
            ),
            "missingFileIds": serializers.ListField(
                source="missing_file_ids",
                child=serializers.UUIDField(),
                required=False,
                help_text="With files_missing.",
            ),
        }


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


def serialize_error(error: ApiError) -> dict[str, Any]:
    return ApiErrorSerializer({"code": error.code, "detail": error.detail, **error.extra}).data


def validate_input(serializer: serializers.Serializer[Any]) -> dict[str, Any]:
    """Return the validated data, or raise ValidationError."""
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
