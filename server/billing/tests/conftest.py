import json
from threading import Thread
from unittest.mock import patch

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from requests.adapters import HTTPAdapter

from billing.tests.apple_signing import generate_key
from billing.tests.mock_store import MockStore
from billing.tests.stores import APPLE_CHAIN, GOOGLE_OAUTH_URL
from config import settings as production_settings

SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def mock_store(settings, monkeypatch):
    """Select the production verifiers, and divert every outgoing request to a loopback server."""
    settings.RECEIPT_VERIFIERS = production_settings.RECEIPT_VERIFIERS
    send_request = HTTPAdapter.send

    def send_to_loopback(adapter, request, **options):
        request.url = server.get_loopback_url(request.url)
        return send_request(adapter, request, **{**options, "proxies": {}})

    with MockStore() as server:
        monkeypatch.setattr(HTTPAdapter, "send", send_to_loopback)
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def app_store(mock_store, settings, tmp_path):
    (tmp_path / "root.cer").write_bytes(APPLE_CHAIN.root_certificate)
    (tmp_path / "key.p8").write_text(encode_private_key(generate_key()))
    settings.APPLE_APP_ID = 1234567890
    settings.APPLE_ISSUER_ID = "issuer-id"
    settings.APPLE_KEY_ID = "key-id"
    settings.APPLE_PRIVATE_KEY_FILE = str(tmp_path / "key.p8")
    settings.APPLE_ROOT_CERTIFICATE_FILES = [str(tmp_path / "root.cer")]
    return mock_store


@pytest.fixture
def play_store(mock_store, settings, tmp_path):
    service_account = {
        "client_email": "receipts@example.org",
        "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
        "token_uri": GOOGLE_OAUTH_URL,
    }
    (tmp_path / "account.json").write_text(json.dumps(service_account))
    settings.GOOGLE_SERVICE_ACCOUNT_FILE = str(tmp_path / "account.json")
    mock_store.set_reply(GOOGLE_OAUTH_URL, {"access_token": "access-token", "expires_in": 3600})
    return mock_store


@pytest.fixture
def notify_user():
    with patch("billing.services.notify_user") as mock:
        yield mock
