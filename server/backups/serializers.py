import json
from typing import Any

from django.conf import settings
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from backups.models import BackupFile

MAX_INTEGER = 2**31 - 1


@extend_schema_field(OpenApiTypes.OBJECT)
class SnapshotField(serializers.Field[bytes, Any, Any, Any]):
    """A JSON object that the server stores encoded and never interprets."""

    def to_internal_value(self, data: Any) -> bytes:
        if not isinstance(data, dict):
            raise serializers.ValidationError("Expected a JSON object.")
        try:
            return json.dumps(data, separators=(",", ":"), allow_nan=False).encode()
        except ValueError as error:
            raise serializers.ValidationError("A number is out of range.") from error

    def to_representation(self, value: bytes) -> Any:
        return json.loads(value)


class BackupFileSerializer(serializers.Serializer[BackupFile]):
    patternId = serializers.UUIDField(source="pattern_id")
    size = serializers.IntegerField()
    sha256 = serializers.CharField()


class RecordsQuerySerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField(
        required=False, min_value=1, help_text="Read this kept revision instead of the latest."
    )
    since = serializers.IntegerField(
        required=False, min_value=0, help_text="Reply 204 if this is still the latest revision."
    )

    def validate(self, data: dict[str, Any]) -> dict[str, Any]:
        if "revision" in data and "since" in data:
            raise serializers.ValidationError({"since": "Not allowed together with revision."})
        return data


class BackupRecordsSerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField(source="number", help_text="0 if there is no backup.")
    createdAt = serializers.DateTimeField(source="created_at", allow_null=True)
    snapshot = SnapshotField(source="snapshot_json", allow_null=True)


class PutRecordsSerializer(serializers.Serializer[Any]):
    baseRevision = serializers.IntegerField(source="base_revision", min_value=0)
    fileIds = serializers.ListField(
        source="file_ids",
        child=serializers.UUIDField(),
        max_length=settings.BACKUP_MAX_FILE_COUNT,
        help_text="The pattern id of every file that the snapshot needs.",
    )
    projectCount = serializers.IntegerField(
        source="project_count", min_value=0, max_value=MAX_INTEGER
    )
    snapshot = SnapshotField(source="snapshot_json")


class BackupRevisionSerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField(source="number")
    createdAt = serializers.DateTimeField(source="created_at")
    projectCount = serializers.IntegerField(source="project_count")


class PutRecordsResultSerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField(source="number")


class SocketAuthenticationSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
