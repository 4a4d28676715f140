from typing import Any

from celery import shared_task
from django.core.mail import send_mail
from django.db import OperationalError
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import CODE_LIFETIME, RateLimitCounter, SignInCode

# Celery logs argsrepr in place of the arguments. A retry does not inherit it.
REDACTION_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)"}


def enqueue_sign_in_code(sign_in_code: SignInCode, code: str) -> None:
    send_sign_in_code.apply_async(
        (sign_in_code.pk, sign_in_code.email, code),
        expires=sign_in_code.expires_at,
        **REDACTION_OPTIONS,
    )


@shared_task(
    autoretry_for=(OSError, OperationalError),  # OSError includes SMTPException.
    retry_backoff=2,
    retry_backoff_max=30,
    max_retries=50,  # More than fit in CODE_LIFETIME, after which the task expires.
    retry_kwargs={**REDACTION_OPTIONS},
)
def send_sign_in_code(sign_in_code_id: int, email: str, code: str) -> None:
    """Mail the code unless a newer one has replaced it. Its own row may not be committed yet."""
    if SignInCode.objects.filter(email=email, pk__gt=sign_in_code_id).exists():
        return
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME.seconds // 60}
    send_mail(
        subject=f"{code} is your Crosslet code",
        message=render_to_string("accounts/sign_in_code.txt", context),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def delete_expired_sign_in_data() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(resets_at__lte=now).delete()
