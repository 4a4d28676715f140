from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.admin.models import LogEntry
from django.core.exceptions import ValidationError
from django.db.models import F, QuerySet
from django.http import HttpRequest

from accounts.models import Account
from accounts.rate_limits import enforce_rate_limit, get_client_id
from accounts.services import delete_account
from core.errors import ApiError

MAX_LOGIN_ATTEMPTS_PER_HOUR = 10


class RateLimitedLoginForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit(
                scope="admin.client",
                subject=get_client_id(self.request),
                limit=MAX_LOGIN_ATTEMPTS_PER_HOUR,
            )
        except ApiError as error:
            raise ValidationError("Too many attempts. Try again in an hour.") from error
        return super().clean()


admin.site.login_form = RateLimitedLoginForm
admin.site.site_header = "Crosslet administration"
admin.site.site_title = "Crosslet"
admin.site.site_url = None


@admin.register(Account)
class AccountAdmin(admin.ModelAdmin[Account]):
    """Look-up and deletion only: accounts are created by signing in."""

    fields = ["uid", "email", "display_name", "is_staff", "created_at"]
    list_display = ["email", "display_name", "is_staff", "created_at"]
    search_fields = ["email"]
    ordering = ["-created_at"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Account | None = None) -> bool:
        return False

    def log_deletions(self, request: HttpRequest, queryset: QuerySet[Account]) -> list[LogEntry]:
        """Log each account by uid, so that its address is deleted with it."""
        entries = super().log_deletions(request, queryset)
        entry_ids = [entry.pk for entry in entries]
        LogEntry.objects.filter(pk__in=entry_ids).update(object_repr=F("object_id"))
        return entries

    def delete_model(self, request: HttpRequest, obj: Account) -> None:
        delete_account(obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Account]) -> None:
        for account in queryset:
            delete_account(account)
