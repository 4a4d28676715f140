from typing import Any

from rest_framework import serializers

from subscriptions.models import Plan


class SubscriptionSerializer(serializers.Serializer[Any]):
    signedTransaction = serializers.CharField(source="signed_transaction")


class EntitlementSerializer(serializers.Serializer[Any]):
    active = serializers.BooleanField(source="is_active")
    plan = serializers.ChoiceField(Plan.choices, allow_null=True)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)
