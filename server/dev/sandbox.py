"""Accepts the unsigned transactions of the app's sandbox Billing."""

import json
import time

from subscriptions.transactions import InvalidTransactionError, StoreTransaction, parse_transaction

PREFIX = "sandbox:"


def verify_transaction(signed_transaction: str) -> StoreTransaction:
    """Read `sandbox:` + JSON {originalTransactionId, productId, expiresDate}."""
    if not signed_transaction.startswith(PREFIX):
        raise InvalidTransactionError(f"A sandbox transaction must start with {PREFIX!r}.")
    try:
        payload = dict(json.loads(signed_transaction.removeprefix(PREFIX)))
    except (TypeError, ValueError) as error:
        raise InvalidTransactionError("A sandbox transaction must hold a JSON object.") from error
    # Dating it now lets the latest request win, so the app can simulate a lapse.
    now_ms = time.time() * 1000
    return parse_transaction(
        {**payload, "environment": "Development", "purchaseDate": now_ms, "signedDate": now_ms}
    )
