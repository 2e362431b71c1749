from django.conf import settings

from billing.errors import StoreNotConfiguredError
from billing.models import Store

SETTING_NAMES_BY_STORE = {
    Store.APPLE: [
        "APPLE_APP_ID",
        "APPLE_ISSUER_ID",
        "APPLE_KEY_ID",
        "APPLE_PRIVATE_KEY_FILE",
        "APPLE_ROOT_CERTIFICATE_FILES",
    ],
    Store.GOOGLE: ["GOOGLE_SERVICE_ACCOUNT_FILE"],
}


def list_missing_settings(store: Store) -> list[str]:
    return [name for name in SETTING_NAMES_BY_STORE[store] if not getattr(settings, name)]


def require_configuration(store: Store) -> None:
    if list_missing_settings(store):
        raise StoreNotConfiguredError
