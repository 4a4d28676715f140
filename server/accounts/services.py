import logging
import secrets

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from kombu.exceptions import OperationalError

from accounts.models import CODE_LIFETIME, Account, SignInCode
from accounts.rate_limits import enforce_rate_limit, reset_rate_limit
from accounts.tasks import enqueue_sign_in_code
from accounts.tokens import issue_token
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

MAX_FAILED_ATTEMPTS = 5
EMAIL_SCOPE = "code-request.email"


@transaction.atomic
def request_sign_in_code(*, email: str, client_id: str) -> None:
    """Replace the code of a normalized address and mail it. No account is looked up.

    A refused or failed request is rolled back, so it keeps the earlier code and is not counted.
    """
    enforce_rate_limit(
        scope="code-request.client", subject=client_id, limit=settings.CODE_REQUESTS_PER_CLIENT
    )
    enforce_rate_limit(
        scope="code-request.client-and-email",
        subject=f"{client_id} {email}",
        limit=settings.CODE_REQUESTS_PER_CLIENT_AND_EMAIL,
    )
    enforce_rate_limit(scope=EMAIL_SCOPE, subject=email, limit=settings.CODE_REQUESTS_PER_EMAIL)
    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode.objects.filter(email=email).delete()
    sign_in_code = SignInCode.objects.create(
        email=email, code_hash=_hash_code(email, code), expires_at=timezone.now() + CODE_LIFETIME
    )
    try:
        enqueue_sign_in_code(sign_in_code, code)
    except OperationalError as error:
        logger.exception("Could not enqueue the sign-in mail")
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The mail queue is unavailable.") from error


def sign_in(*, email: str, code: str, client_id: str) -> tuple[Account, str]:
    """Consume the code and return the account, created on first sign-in, and a new token."""
    enforce_rate_limit(
        scope="sign-in.client", subject=client_id, limit=settings.SIGN_IN_ATTEMPTS_PER_CLIENT
    )
    enforce_rate_limit(
        scope="sign-in.client-and-email",
        subject=f"{client_id} {email}",
        limit=settings.SIGN_IN_ATTEMPTS_PER_CLIENT_AND_EMAIL,
    )
    with transaction.atomic():
        error = _consume_code(email, code)
        if error is None:
            account, _ = Account.objects.get_or_create(
                email=email, defaults={"password": make_password(None)}
            )
            return account, issue_token(account)
    # Raised after the commit, so that the failed attempt stays counted.
    raise error


def lock_account(account: Account) -> None:
    """Serialize the account's writes until the current transaction ends."""
    if not Account.objects.select_for_update(no_key=True).filter(pk=account.pk).exists():
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The account was deleted.")


def set_display_name(account: Account, display_name: str) -> None:
    account.display_name = display_name
    Account.objects.filter(pk=account.pk).update(display_name=display_name)


@transaction.atomic
def delete_account(account: Account) -> None:
    """Delete the account's rows. backups.signals deletes its files and closes its sockets."""
    # The rows are locked in the order of request_sign_in_code and sign_in, to avoid a deadlock.
    reset_rate_limit(scope=EMAIL_SCOPE, subject=account.email)
    SignInCode.objects.filter(email=account.email).delete()
    lock_account(account)
    account.delete()


def _consume_code(email: str, code: str) -> ApiError | None:
    expired_error = ApiError(ErrorCode.CODE_EXPIRED, "The address has no valid code.")
    sign_in_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, expires_at__gt=timezone.now())
        .first()
    )
    if sign_in_code is None:
        return expired_error
    if constant_time_compare(sign_in_code.code_hash, _hash_code(email, code)):
        sign_in_code.delete()
        return None
    sign_in_code.failed_attempt_count += 1
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        sign_in_code.delete()
        return expired_error
    sign_in_code.save()
    return ApiError(ErrorCode.CODE_WRONG, "The code does not match.")


def _hash_code(email: str, code: str) -> str:
    # Keyed by SECRET_KEY, because an unkeyed hash of six digits is reversed by enumeration.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
