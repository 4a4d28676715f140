"""Converts every failure into the API's one error shape."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404, JsonResponse
from rest_framework import exceptions

from core.errors import ApiError, ErrorCode
from core.serializers import serialize_error

logger = logging.getLogger(__name__)

CODE_BY_STATUS = {
    401: ErrorCode.NOT_AUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def build_error_response(error: ApiError) -> JsonResponse:
    response = JsonResponse(serialize_error(error), status=error.status_code)
    if error.code == ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if error.code == ErrorCode.RATE_LIMITED:
        response["Retry-After"] = error.extra["retry_after_seconds"]
    return response


def handle_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """DRF's exception handler. None re-raises, so Django logs the exception and replies 500."""
    error = _convert_exception(exception)
    return None if error is None else build_error_response(error)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError(detail=dict(errors)):
            fields = {name: _flatten_messages(messages) for name, messages in errors.items()}
            return ApiError(ErrorCode.INVALID_REQUEST, "Some fields are invalid.", fields=fields)
        case exceptions.APIException():
            code = CODE_BY_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
            return ApiError(code, str(exception.detail))
        case Http404():
            return ApiError(ErrorCode.NOT_FOUND, "The resource does not exist.")
        case OperationalError():
            logger.error("Database unavailable", exc_info=exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    return None


def _flatten_messages(errors: object) -> list[str]:
    """Flatten one field's errors. A list field nests them by item index."""
    if isinstance(errors, dict):
        errors = list(errors.values())
    if isinstance(errors, list):
        return [message for item in errors for message in _flatten_messages(item)]
    return [str(errors)]
