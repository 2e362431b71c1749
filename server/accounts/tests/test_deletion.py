from uuid import uuid4

from django.db import connection

from accounts.tests.api import request_magic_link, verify_code
from billing.tests.factories import EntitlementFactory
from common.tests.clients import create_api_client, create_token_client
from common.tests.concurrency import run_concurrently
from progress.tests.builders import build_attempt, put_one_record_of_each_kind


def find_tables_naming(user):
    def contains_user(table):
        with connection.cursor() as cursor:
            cursor.execute(
                f'SELECT FROM "{table}" AS entry WHERE entry::text ILIKE ANY(%s)',
                [[f"%{user.pk}%", f"%{user.email}%"]],
            )
            return cursor.rowcount > 0

    return list(filter(contains_user, connection.introspection.table_names()))


def test_no_row_names_the_user_after_deletion(smtp_inbox, user, user_client):
    put_one_record_of_each_kind(user_client)
    user_client.delete(f"/attempts/{uuid4()}")
    EntitlementFactory(user=user)
    request_magic_link(user.email)
    assert len(find_tables_naming(user)) == 10

    user_client.delete("/me")

    assert find_tables_naming(user) == []


def test_no_row_names_the_user_after_deletion_in_the_admin(user, user_client, admin_client):
    put_one_record_of_each_kind(user_client)
    request_magic_link(user.email)

    admin_client.post(f"/admin/accounts/user/{user.pk}/delete/", {"post": "yes"})

    assert find_tables_naming(user) == []


def test_deletion_signs_out_the_other_device(user, user_client):
    other_device = create_api_client(user)

    user_client.delete("/me")

    assert other_device.get("/changes").status_code == 401


def test_same_address_gets_an_empty_account_after_deletion(smtp_inbox, user, user_client):
    put_one_record_of_each_kind(user_client)
    user_client.delete("/me")

    request_magic_link(user.email)
    token = verify_code(smtp_inbox.receive_mail().code, user.email).json()["token"]

    page = create_token_client(token).get("/changes").json()
    assert page["attempts"] + page["flashSessions"] + page["quizAttempts"] + page["notes"] == []


def test_writes_during_deletion_leave_no_row(transactional_db, user, user_client):
    def put_attempt():
        return user_client.put(f"/attempts/{uuid4()}", build_attempt())

    responses = run_concurrently([put_attempt] * 6 + [lambda: user_client.delete("/me")])

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert find_tables_naming(user) == []
