import pytest
from django.contrib.auth.models import Group
from django.db import connection
from django.test import Client

from accounts.tests.factories import UserFactory
from content.permissions import EDITORS_GROUP_NAME
from content.tests.factories import create_draft_case


@pytest.fixture
def case(db):
    return create_draft_case()


@pytest.fixture
def editor_client(db):
    editor = UserFactory(is_staff=True)
    editor.groups.add(Group.objects.get(name=EDITORS_GROUP_NAME))
    client = Client()
    client.force_login(editor)
    return client


@pytest.fixture
def content_notifications(db):
    """The payloads of the "content" live updates that the test has published so far."""
    payloads = []

    def record_notification(execute, sql, parameters, *arguments):
        if "pg_notify" in sql and '"content"' in parameters[1]:
            payloads.append(parameters[1])
        return execute(sql, parameters, *arguments)

    with connection.execute_wrapper(record_notification):
        yield payloads
