from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import Account, DeviceToken
from accounts.tokens import find_token


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Account, DeviceToken]:
        token = find_token(key)
        if token is None:
            raise AuthenticationFailed("The token is unknown or was revoked.")
        return token.account, token


def get_token(request: Request) -> DeviceToken:
    """Return the token of a request that passed IsAuthenticated."""
    return cast(DeviceToken, request.auth)


def get_account(request: Request) -> Account:
    return get_token(request).account
