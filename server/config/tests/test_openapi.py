"""Valid and invalid requests, generated from openapi.yaml, against every operation."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error, response_schema_conformance

from accounts.tokens import issue_token

config = schemathesis.Config.from_dict({"seed": 1, "generation": {"mode": "all"}})
schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml", config=config)
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def keep_connection_open():
    """Keep requests inside the test's transaction, as Django's test client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def request_headers(user):
    # Schemathesis's in-process transport does not decompress responses.
    return {"Authorization": f"Bearer {issue_token(user)}", "Accept-Encoding": "identity"}


@schema.parametrize()
@settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response_and_no_server_error(case, request_headers):
    with transaction.atomic():
        response = case.call(headers=request_headers)
        transaction.set_rollback(True)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
