import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from billing.tests.factories import EntitlementFactory
from common.tests.clients import create_api_client

pytest_plugins = ["accounts.tests.smtp", "common.tests.processes"]


@pytest.fixture(autouse=True)
def temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def user_client(user):
    return create_api_client(user)


@pytest.fixture
def premium_client(db):
    return create_api_client(EntitlementFactory().user)
