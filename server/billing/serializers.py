from rest_framework import serializers

from billing.models import Entitlement, EntitlementStatus
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer


class EntitlementSerializer(CamelCaseModelSerializer[Entitlement]):
    status = serializers.ChoiceField(EntitlementStatus.choices, source="effective_status")

    class Meta:
        model = Entitlement
        fields = ["product_id", "status", "expires_at", "source", "store", "updated_at"]


class EntitlementListSerializer(CamelCaseSerializer):
    results = EntitlementSerializer(many=True)
