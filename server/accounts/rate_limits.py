"""Hourly limits, counted in PostgreSQL under a row lock because DRF throttles are not atomic."""

import ipaddress
import math
from datetime import timedelta

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import RateLimitCounter
from core.errors import ApiError, ErrorCode

WINDOW = timedelta(hours=1)


def get_client_id(request: HttpRequest) -> str:
    """Identify a client by IPv4 address or IPv6 /64 network, which one subscriber owns whole.

    uvicorn sets REMOTE_ADDR from X-Forwarded-For only for the proxies that it is told to trust.
    """
    address = ipaddress.ip_address(request.META["REMOTE_ADDR"])
    if isinstance(address, ipaddress.IPv6Address):
        return str(address.ipv4_mapped or ipaddress.ip_network((address, 64), strict=False))
    return str(address)


@transaction.atomic
def enforce_rate_limit(*, scope: str, subject: str, limit: int) -> None:
    """Count one request, or raise rate_limited if the window already holds `limit` of them."""
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key=_build_key(scope, subject), defaults={"count": 0, "resets_at": now + WINDOW}
    )
    if counter.resets_at <= now:
        counter.count = 0
        counter.resets_at = now + WINDOW
    if counter.count >= limit:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            "Too many requests.",
            retry_after_seconds=math.ceil((counter.resets_at - now).total_seconds()),
        )
    counter.count += 1
    counter.save()


def reset_rate_limit(*, scope: str, subject: str) -> None:
    RateLimitCounter.objects.filter(key=_build_key(scope, subject)).delete()


def _build_key(scope: str, subject: str) -> str:
    return salted_hmac(f"rate-limit.{scope}", subject, algorithm="sha256").hexdigest()
