from typing import Any

from rest_framework import serializers

from accounts.models import Account, normalize_email


class SignInCodeSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return normalize_email(email)


class VerifySerializer(SignInCodeSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class AccountSerializer(serializers.Serializer[Account]):
    uid = serializers.UUIDField()
    email = serializers.EmailField()
    displayName = serializers.SerializerMethodField("get_display_name")

    def get_display_name(self, account: Account) -> str | None:
        return account.display_name or None


class AccountUpdateSerializer(serializers.Serializer[Any]):
    displayName = serializers.CharField(
        source="display_name",
        max_length=60,
        allow_blank=True,
        allow_null=True,
        required=False,
        help_text="Null or an empty string removes the name.",
    )


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    account = AccountSerializer()
