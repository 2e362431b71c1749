from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.types import AuthenticatedRequest
from billing.serializers import EntitlementListSerializer


class EntitlementListView(APIView):
    @extend_schema(responses=EntitlementListSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        entitlements = request.user.entitlements.order_by("-updated_at")
        return Response(EntitlementListSerializer({"results": entitlements}).data)
