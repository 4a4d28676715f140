from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from django.conf import settings

from core.errors import ApiError, ErrorCode
from core.exception_handler import build_error_response


class BodyLimitMiddleware:
    """Refuses an oversized body. Django's ASGI handler would spool it whole before any view."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        max_bytes = _get_max_bytes(scope["path"])
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await _send_refusal(send, max_bytes)
            return

        received_bytes = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            message = await receive()
            if message["type"] == "http.request":
                received_bytes += len(message["body"])
                if received_bytes > max_bytes:
                    await _send_refusal(send, max_bytes)
                    return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


def _get_max_bytes(path: str) -> int:
    for prefix, max_bytes in settings.MAX_BODY_BYTES_BY_PATH.items():
        if path.startswith(prefix):
            return max_bytes
    return settings.MAX_BODY_BYTES


async def _send_refusal(send: ASGISendCallable, max_bytes: int) -> None:
    error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {max_bytes} bytes.")
    response = build_error_response(error)
    await send(
        {
            "type": "http.response.start",
            "status": response.status_code,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": response.content, "more_body": False})
