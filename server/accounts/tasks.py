from typing import Any

from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import CODE_LIFETIME, RateLimitCounter, SignInCode

# Celery logs argsrepr in place of the arguments. A retry does not inherit it.
REDACTION_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)"}


def enqueue_sign_in_code(sign_in_code: SignInCode, code: str) -> None:
    send_sign_in_code.apply_async(
        (sign_in_code.pk, code), expires=sign_in_code.expires_at, **REDACTION_OPTIONS
    )


@shared_task(
    autoretry_for=(OSError,),  # Includes SMTPException.
    retry_backoff=2,
    retry_backoff_max=30,
    max_retries=10,
    retry_kwargs={**REDACTION_OPTIONS},
)
def send_sign_in_code(sign_in_code_id: int, code: str) -> None:
    """Mail the code unless it has expired, been used or been replaced since it was enqueued."""
    sign_in_code = SignInCode.objects.filter(
        pk=sign_in_code_id, expires_at__gt=timezone.now()
    ).first()
    if sign_in_code is None:
        return
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME.seconds // 60}
    send_mail(
        subject=f"{code} is your Crosslet code",
        message=render_to_string("accounts/sign_in_code.txt", context),
        from_email=None,
        recipient_list=[sign_in_code.email],
    )


@shared_task
def delete_expired_sign_in_data() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(resets_at__lte=now).delete()
