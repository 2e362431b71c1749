from uuid import uuid4

import pytest
from django.core.management import call_command

from common.tests.concurrency import run_concurrently
from progress.models import ChangeCounter, RecordKind
from progress.tests.builders import (
    RECORD_ID,
    build_attempt,
    build_flash_session,
    build_note,
    build_quiz_attempt,
    put_one_record_of_each_kind,
)


def pull_page(client, cursor=""):
    return client.get("/changes", {"cursor": cursor}).json()


def list_ids(page):
    return [row["id"] for field in [*RecordKind.values, "deletions"] for row in page[field]]


def put_notes(client, count):
    return [client.put(f"/notes/{uuid4()}", build_note()).json()["id"] for _ in range(count)]


def test_first_pull_holds_every_record(user_client):
    put_one_record_of_each_kind(user_client)

    page = user_client.get("/changes").json()

    assert page["attempts"] == [{"id": RECORD_ID, **build_attempt()}]
    assert page["flashSessions"] == [{"id": RECORD_ID, **build_flash_session()}]
    assert page["quizAttempts"] == [{"id": RECORD_ID, **build_quiz_attempt()}]
    assert page["notes"] == [{"id": RECORD_ID, "conflictingNote": None, **build_note()}]


@pytest.mark.parametrize(
    "values",
    [
        {"note": 'Œdème 🫀 "quoted" \\ %s\n\t\x01\u2028'},
        {"updatedAt": "2027-01-09T23:30:00.123999-05:00"},
        {"updatedAt": "0999-01-01T00:00:00Z"},
    ],
)
def test_pulled_record_equals_the_put_response(user_client, values):
    stored_note = user_client.put(f"/notes/{RECORD_ID}", build_note() | values).json()

    page = pull_page(user_client)

    assert page["notes"] == [stored_note]


def test_pull_holds_only_changes_after_the_cursor(user_client):
    put_one_record_of_each_kind(user_client)
    cursor = pull_page(user_client)["cursor"]

    note_ids = put_notes(user_client, 1)

    assert list_ids(pull_page(user_client, cursor)) == note_ids


def test_deleted_record_is_reported_only_as_a_deletion(user_client):
    put_one_record_of_each_kind(user_client)

    user_client.delete(f"/flash-sessions/{RECORD_ID}")

    page = pull_page(user_client)
    assert page["flashSessions"] == []
    assert page["deletions"] == [{"kind": "flashSessions", "id": RECORD_ID}]


def test_pages_hold_each_row_once_despite_sparse_sequence_numbers(user_client):
    note_ids = put_notes(user_client, 60)
    for minute in range(50):
        user_client.put(f"/attempts/{RECORD_ID}", build_attempt(minute))
    note_ids += put_notes(user_client, 60)

    first_page = pull_page(user_client)
    last_page = pull_page(user_client, first_page["cursor"])

    assert (len(list_ids(first_page)), first_page["hasMore"]) == (100, True)
    assert not last_page["hasMore"]
    assert sorted(list_ids(first_page) + list_ids(last_page)) == sorted([RECORD_ID, *note_ids])


def test_pulls_during_concurrent_writes_miss_nothing(transactional_db, user_client):
    pages = [pull_page(user_client)]

    def pull_pages(count=20):
        for _ in range(count):
            pages.append(pull_page(user_client, pages[-1]["cursor"]))

    run_concurrently([pull_pages] + [lambda: put_notes(user_client, 10)] * 4)
    pull_pages(1)

    assert len({record_id for page in pages for record_id in list_ids(page)}) == 40


def test_raised_epoch_expires_the_cursor(user_client):
    cursor = pull_page(user_client)["cursor"]

    call_command("raise_sync_epoch")

    response = user_client.get("/changes", {"cursor": cursor})
    assert (response.status_code, response.json()["code"]) == (409, "cursor_expired")


def test_cursor_ahead_of_a_restored_counter_is_expired(user_client):
    put_notes(user_client, 2)
    cursor = pull_page(user_client)["cursor"]

    ChangeCounter.objects.update(sequence=1)

    assert pull_page(user_client, cursor)["code"] == "cursor_expired"


def test_malformed_cursor_is_refused(user_client):
    assert pull_page(user_client, "yesterday")["fields"] == {"cursor": ["invalid"]}


def test_pull_without_changes_takes_two_queries(user_client, django_assert_num_queries):
    put_one_record_of_each_kind(user_client)
    cursor = pull_page(user_client)["cursor"]

    with django_assert_num_queries(2):
        pull_page(user_client, cursor)


@pytest.mark.parametrize("note_count", [1, 120])
def test_pull_with_changes_takes_three_queries(user_client, django_assert_num_queries, note_count):
    put_one_record_of_each_kind(user_client)
    put_notes(user_client, note_count)

    with django_assert_num_queries(3):
        pull_page(user_client)
