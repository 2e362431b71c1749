from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.checks import CheckMessage, Error

from billing.stores.configuration import SETTING_NAMES_BY_STORE, list_missing_settings


def check_store_settings(**_options: Any) -> list[CheckMessage]:
    """Report a partly configured store at deployment, before a learner has paid."""
    errors: list[CheckMessage] = []
    for store, setting_names in SETTING_NAMES_BY_STORE.items():
        missing_names = list_missing_settings(store)
        if missing_names and missing_names != setting_names:
            message = f"The {store} store also needs {', '.join(missing_names)}."
            errors.append(Error(message, id="billing.E001"))

    credential_files = [
        settings.APPLE_PRIVATE_KEY_FILE,
        *settings.APPLE_ROOT_CERTIFICATE_FILES,
        settings.GOOGLE_SERVICE_ACCOUNT_FILE,
    ]
    for file in credential_files:
        if file and not Path(file).is_file():
            errors.append(Error(f"The store file {file} does not exist.", id="billing.E002"))
    return errors
