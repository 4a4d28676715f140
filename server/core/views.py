from django.conf import settings
from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, ErrorCode
from core.exception_handler import build_error_response
from core.serializers import HealthSerializer


class PublicView(APIView):
    """An endpoint that needs no token, and ignores a stale one instead of replying 401."""

    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Report whether PostgreSQL and Redis answer."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        try:
            with Redis.from_url(settings.REDIS_URL, socket_timeout=2) as redis:
                redis.ping()
        except RedisError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.") from error
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, "The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND, "No endpoint has this path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_ERROR, "An internal error occurred."))
