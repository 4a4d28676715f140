import shutil
from tempfile import TemporaryFile
from uuid import UUID

from django.core.files import File
from django.http import HttpResponseBase, JsonResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account, get_token
from backups.files import store_file
from backups.revisions import create_revision, get_latest_revision_number
from backups.serializers import (
    BackupFileSerializer,
    BackupRecordsSerializer,
    BackupRevisionSerializer,
    PutRecordsResultSerializer,
    PutRecordsSerializer,
    RecordsQuerySerializer,
)
from core.serializers import validate_input
from core.storage import BINARY_MEDIA_TYPE, stream_stored_file
from subscriptions.services import require_subscription

CHECKSUM_HEADER = "X-Checksum-SHA256"
NO_RECORDS = {"number": 0, "created_at": None, "snapshot_json": None}


def describe_checksum_header(*, in_response: bool) -> OpenApiParameter:
    return OpenApiParameter(
        CHECKSUM_HEADER,
        location=OpenApiParameter.HEADER,
        required=True,
        description="The SHA-256 of the body, in hexadecimal.",
        response=[200] if in_response else False,
    )


class FileView(APIView):
    @extend_schema(
        operation_id="getBackupFile",
        parameters=[describe_checksum_header(in_response=True)],
        responses={(200, BINARY_MEDIA_TYPE): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, pattern_id: UUID) -> HttpResponseBase:
        backup_file = get_object_or_404(get_account(request).backup_files, pattern_id=pattern_id)
        response = stream_stored_file(backup_file.storage_name, BINARY_MEDIA_TYPE)
        response[CHECKSUM_HEADER] = backup_file.sha256
        return response

    @extend_schema(
        operation_id="putBackupFile",
        parameters=[describe_checksum_header(in_response=False)],
        request={BINARY_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses=BackupFileSerializer,
    )
    def put(self, request: Request, pattern_id: UUID) -> Response:
        """Store an immutable file. Repeating the request is safe.

        Errors: subscription_required, checksum_mismatch, file_conflict, quota_exceeded,
        payload_too_large.
        """
        account = get_account(request)
        require_subscription(account)
        if CHECKSUM_HEADER not in request.headers:
            raise ValidationError({CHECKSUM_HEADER: "This header is required."})
        # Storage backends need a seekable file, which the request stream is not.
        with TemporaryFile() as file:
            shutil.copyfileobj(request, file)
            file.flush()
            backup_file = store_file(
                account,
                pattern_id=pattern_id,
                content=File(file),
                sha256=request.headers[CHECKSUM_HEADER].lower(),
            )
        return Response(BackupFileSerializer(backup_file).data)


class RecordsView(APIView):
    @extend_schema(
        operation_id="getBackupRecords",
        parameters=[RecordsQuerySerializer],
        responses={200: BackupRecordsSerializer, 204: None},
    )
    def get(self, request: Request) -> HttpResponseBase:
        """Read the latest revision, or a kept one."""
        account = get_account(request)
        query = validate_input(RecordsQuerySerializer(data=request.query_params))
        if "since" in query and query["since"] == get_latest_revision_number(account):
            return Response(status=204)
        records = (
            get_object_or_404(account.revisions, number=query["revision"])
            if "revision" in query
            else account.revisions.first()
        )
        # Unlike DRF's renderer, JsonResponse escapes the lone surrogates that JavaScript allows.
        return JsonResponse(BackupRecordsSerializer(records or NO_RECORDS).data)

    @extend_schema(
        operation_id="putBackupRecords",
        request=PutRecordsSerializer,
        responses=PutRecordsResultSerializer,
    )
    def put(self, request: Request) -> Response:
        """Append a revision.

        Errors: subscription_required, revision_conflict, files_missing, payload_too_large.
        """
        require_subscription(get_account(request))
        data = validate_input(PutRecordsSerializer(data=request.data))
        revision = create_revision(get_token(request), **data)
        return Response(PutRecordsResultSerializer(revision).data)


class RevisionListView(APIView):
    @extend_schema(
        operation_id="listBackupRevisions", responses=BackupRevisionSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List the kept revisions, newest first."""
        revisions = get_account(request).revisions.defer("snapshot_json", "file_ids")
        return Response(BackupRevisionSerializer(revisions, many=True).data)
