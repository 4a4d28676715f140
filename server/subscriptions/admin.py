from django.contrib import admin
from django.http import HttpRequest

from subscriptions.models import Subscription


@admin.register(Subscription)
class SubscriptionAdmin(admin.ModelAdmin[Subscription]):
    """Deleting a row frees its store subscription for another account."""

    list_display = ["original_transaction_id", "account", "plan", "environment", "expires_at"]
    list_filter = ["plan", "environment"]
    search_fields = ["original_transaction_id", "account__email"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Subscription | None = None) -> bool:
        return False
