import factory

from accounts.tests.factories import UserFactory
from billing.models import Entitlement, EntitlementStatus, Store


class EntitlementFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Entitlement

    user = factory.SubFactory(UserFactory)
    product_id = "premium_yearly"
    status = EntitlementStatus.ACTIVE
    store = Store.APPLE
    purchase_id = factory.Sequence(lambda index: f"purchase-{index}")
