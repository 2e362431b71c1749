import json

from django.contrib.auth.models import Group
from django.db import transaction

from accounts.models import User
from billing.models import Entitlement, EntitlementStatus, Store
from config.environment import BASE_DIR

ACCOUNTS_PATH = BASE_DIR.parent / "dev" / "accounts.json"


def grant_premium(user: User) -> None:
    Entitlement.objects.create(
        user=user,
        product_id="premium_yearly",
        status=EntitlementStatus.ACTIVE,
        store=Store.APPLE,
        purchase_id=str(user.pk),
    )


@transaction.atomic
def create_test_logins() -> None:
    """Create the accounts of dev/accounts.json that are missing."""
    for role, account in json.loads(ACCOUNTS_PATH.read_bytes()).items():
        if User.objects.filter(email=account["email"]).exists():
            continue
        user = User.objects.create_user(
            account["email"],
            account["password"],
            display_name=account["displayName"],
            level=account["level"],
            email_confirmed=True,
            is_staff=role == "editor",
        )
        if role == "editor":
            user.groups.add(Group.objects.get(name="Editors"))
        if role == "premium":
            grant_premium(user)
