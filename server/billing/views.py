from threading import BoundedSemaphore

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.throttling import Throttle
from accounts.types import AuthenticatedRequest
from billing.errors import StoreUnavailableError
from billing.serializers import EntitlementListSerializer, ReceiptSerializer
from billing.services import redeem_receipt
from common.serializers import validate_input

# Counted by user. Each receipt uses some of our quota at the store.
RECEIPT_THROTTLE = Throttle("receipt", request_limit=60)
# A slow store can block at most half of the request threads. The app retries a refused request.
store_request_slots = BoundedSemaphore(max(1, settings.DATABASE_POOL_SIZE // 2))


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
        if not store_request_slots.acquire(blocking=False):
            raise StoreUnavailableError
        try:
            redeem_receipt(request.user, **data)
        finally:
            store_request_slots.release()
        return build_list_response(request.user)
