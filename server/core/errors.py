"""The API's error codes and the exception that carries one to the client."""

from typing import Any

from django.db import models


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request"
    NOT_AUTHENTICATED = "not_authenticated"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    CODE_WRONG = "code_wrong"
    CODE_EXPIRED = "code_expired"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    TRANSACTION_INVALID = "transaction_invalid"
    TRANSACTION_IN_USE = "transaction_in_use"
    REVISION_CONFLICT = "revision_conflict"
    FILES_MISSING = "files_missing"
    FILE_CONFLICT = "file_conflict"
    CHECKSUM_MISMATCH = "checksum_mismatch"
    QUOTA_EXCEEDED = "quota_exceeded"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.CODE_WRONG: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.SUBSCRIPTION_REQUIRED: 403,
    ErrorCode.TRANSACTION_INVALID: 400,
    ErrorCode.TRANSACTION_IN_USE: 409,
    ErrorCode.REVISION_CONFLICT: 409,
    ErrorCode.FILES_MISSING: 422,
    ErrorCode.FILE_CONFLICT: 409,
    ErrorCode.CHECKSUM_MISMATCH: 400,
    ErrorCode.QUOTA_EXCEEDED: 413,
}


class ApiError(Exception):
    """A refusal. `extra` holds the optional fields of core.serializers.ApiErrorSerializer."""

    def __init__(self, code: ErrorCode, detail: str, **extra: Any) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.extra = extra
        self.status_code = STATUS_BY_CODE[code]
