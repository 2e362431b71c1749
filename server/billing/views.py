from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.throttling import Throttle
from accounts.types import AuthenticatedRequest
from billing.serializers import EntitlementListSerializer, ReceiptSerializer
from billing.services import redeem_receipt
from common.serializers import validate_input

# Counted by user. Each receipt uses some of our quota at the store.
RECEIPT_THROTTLE = Throttle("receipt", request_limit=60)


def build_list_response(user: User) -> Response:
    entitlements = user.entitlements.defer("receipt").order_by("-updated_at")
    return Response(EntitlementListSerializer({"results": entitlements}).data)


class EntitlementListView(APIView):
    @extend_schema(responses=EntitlementListSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return build_list_response(request.user)


class ReceiptView(APIView):
    @extend_schema(request=ReceiptSerializer, responses=EntitlementListSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_input(ReceiptSerializer, request.data)
        RECEIPT_THROTTLE.count_request(str(request.user.pk))
        redeem_receipt(request.user, **data)
        return build_list_response(request.user)
