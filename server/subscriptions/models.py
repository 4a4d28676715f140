from django.db import models
from django.utils import timezone

from accounts.models import Account


class Plan(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Subscription(models.Model):
    """The latest verified transaction of one store subscription."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="subscriptions")
    original_transaction_id = models.CharField(max_length=100, unique=True)
    plan = models.CharField(max_length=7, choices=Plan)
    environment = models.CharField(max_length=20)
    purchased_at = models.DateTimeField()
    signed_at = models.DateTimeField()
    expires_at = models.DateTimeField(help_text="The end of the period, or the time of a refund.")

    def __str__(self) -> str:
        return self.original_transaction_id

    @property
    def is_active(self) -> bool:
        return self.expires_at > timezone.now()
