from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import get_account, get_token
from accounts.rate_limits import get_client_id
from accounts.serializers import (
    AccountSerializer,
    AccountUpdateSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    VerifySerializer,
)
from core.serializers import validate_input
from core.views import PublicView


class RequestCodeView(PublicView):
    @extend_schema(operation_id="requestCode", request=SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a six-digit code, which replaces any earlier one. Errors: rate_limited."""
        data = validate_input(SignInCodeSerializer(data=request.data))
        services.request_sign_in_code(**data, client_id=get_client_id(request))
        return Response(status=204)


class VerifyView(PublicView):
    @extend_schema(operation_id="verifyCode", request=VerifySerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a code for a token. Errors: code_wrong, code_expired, rate_limited."""
        data = validate_input(VerifySerializer(data=request.data))
        account, token = services.sign_in(**data, client_id=get_client_id(request))
        return Response(SessionSerializer({"token": token, "account": account}).data)


class LogoutView(APIView):
    @extend_schema(operation_id="logout", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's token."""
        get_token(request).delete()
        return Response(status=204)


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_account(request)).data)

    @extend_schema(
        operation_id="updateAccount", request=AccountUpdateSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        account = get_account(request)
        data = validate_input(AccountUpdateSerializer(data=request.data))
        if "display_name" in data:
            services.set_display_name(account, data["display_name"] or "")
        return Response(AccountSerializer(account).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account with its backup, subscription record and tokens."""
        services.delete_account(get_account(request))
        return Response(status=204)
