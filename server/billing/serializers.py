from rest_framework import serializers

from billing.models import Entitlement, EntitlementStatus, Store
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer

# Apple's signed transaction, with its three certificates, has about 6,000 characters.
MAX_RECEIPT_LENGTH = 20_000


class EntitlementSerializer(CamelCaseModelSerializer[Entitlement]):
    status = serializers.ChoiceField(EntitlementStatus.choices, source="effective_status")

    class Meta:
        model = Entitlement
        fields = ["product_id", "status", "expires_at", "source", "store", "updated_at"]


class EntitlementListSerializer(CamelCaseSerializer):
    results = EntitlementSerializer(many=True)


class ReceiptSerializer(CamelCaseSerializer):
    store = serializers.ChoiceField(Store.choices)
    receipt = serializers.CharField(max_length=MAX_RECEIPT_LENGTH)
