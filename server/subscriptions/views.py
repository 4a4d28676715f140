from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from core.serializers import validate_input
from subscriptions import services
from subscriptions.serializers import EntitlementSerializer, SubscriptionSerializer

NO_ENTITLEMENT = {"is_active": False, "plan": None, "expires_at": None}


class SubscriptionView(APIView):
    @extend_schema(operation_id="getSubscription", responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        subscription = services.find_subscription(get_account(request))
        return Response(EntitlementSerializer(subscription or NO_ENTITLEMENT).data)

    @extend_schema(
        operation_id="putSubscription",
        request=SubscriptionSerializer,
        responses=EntitlementSerializer,
    )
    def put(self, request: Request) -> Response:
        """Record the store's signed transaction.

        An expired or refunded one is accepted and gives `active: false`.
        Errors: transaction_invalid, transaction_in_use.
        """
        data = validate_input(SubscriptionSerializer(data=request.data))
        services.record_transaction(get_account(request), **data)
        return self.get(request)
