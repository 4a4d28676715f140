from collections.abc import Callable
from dataclasses import asdict

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from accounts.models import Account
from accounts.services import lock_account
from core.errors import ApiError, ErrorCode
from subscriptions.models import Subscription
from subscriptions.transactions import InvalidTransactionError, StoreTransaction


def record_transaction(account: Account, signed_transaction: str) -> None:
    """Verify a transaction and bind its subscription to the account."""
    verified = _verify_transaction(signed_transaction)
    with transaction.atomic():
        lock_account(account)
        subscription, _ = Subscription.objects.get_or_create(
            original_transaction_id=verified.original_transaction_id,
            defaults={"account": account, **asdict(verified)},
        )
        if subscription.account_id != account.pk:
            raise ApiError(
                ErrorCode.TRANSACTION_IN_USE, "The subscription belongs to another account."
            )
        # A replayed older transaction must neither undo a refund nor shorten a renewal.
        stored_version = (subscription.purchased_at, subscription.signed_at)
        if (verified.purchased_at, verified.signed_at) > stored_version:
            Subscription.objects.filter(pk=subscription.pk).update(**asdict(verified))


def find_subscription(account: Account) -> Subscription | None:
    """Return the account's subscription that ends last, whether or not it has ended."""
    return account.subscriptions.order_by("-expires_at").first()


def require_subscription(account: Account) -> None:
    subscription = find_subscription(account)
    if subscription is None or not subscription.is_active:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "Uploads need an active subscription.")


def _verify_transaction(signed_transaction: str) -> StoreTransaction:
    verify: Callable[[str], StoreTransaction] = import_string(settings.TRANSACTION_VERIFIER)
    try:
        return verify(signed_transaction)
    except InvalidTransactionError as error:
        raise ApiError(ErrorCode.TRANSACTION_INVALID, str(error)) from error
