from billing.models import Entitlement
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer


class EntitlementSerializer(CamelCaseModelSerializer[Entitlement]):
    class Meta:
        model = Entitlement
        fields = ["product_id", "status", "expires_at", "source", "store", "updated_at"]


class EntitlementListSerializer(CamelCaseSerializer):
    results = EntitlementSerializer(many=True)
