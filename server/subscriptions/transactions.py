"""The fields of a store transaction that the server uses."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from subscriptions.models import Plan

PLAN_BY_PRODUCT_ID = {
    "app.crosslet.premium.monthly": Plan.MONTHLY,
    "app.crosslet.premium.yearly": Plan.YEARLY,
}


class InvalidTransactionError(Exception):
    pass


@dataclass(frozen=True, kw_only=True)
class StoreTransaction:
    original_transaction_id: str
    plan: Plan
    environment: str
    purchased_at: datetime
    signed_at: datetime
    expires_at: datetime


def parse_transaction(payload: dict[str, Any]) -> StoreTransaction:
    """Read a JWSTransactionDecodedPayload. A revocation shortens expires_at."""
    plan = PLAN_BY_PRODUCT_ID.get(str(payload.get("productId")))
    if plan is None:
        raise InvalidTransactionError("productId is not a Crosslet subscription.")
    if not payload.get("originalTransactionId"):
        raise InvalidTransactionError("originalTransactionId is missing.")
    expires_at = parse_timestamp(payload, "expiresDate")
    if payload.get("revocationDate") is not None:
        expires_at = min(expires_at, parse_timestamp(payload, "revocationDate"))
    return StoreTransaction(
        original_transaction_id=str(payload["originalTransactionId"]),
        plan=plan,
        environment=payload["environment"],
        purchased_at=parse_timestamp(payload, "purchaseDate"),
        signed_at=parse_timestamp(payload, "signedDate"),
        expires_at=expires_at,
    )


def parse_timestamp(payload: dict[str, Any], name: str) -> datetime:
    try:
        return datetime.fromtimestamp(payload[name] / 1000, tz=UTC)
    except (KeyError, TypeError, ValueError, OverflowError, OSError) as error:
        raise InvalidTransactionError(f"{name} is not a timestamp in milliseconds.") from error
