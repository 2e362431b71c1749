"""The rules shared by case attempts, flash sessions and quiz attempts."""

from functools import partial

import pytest

from common.tests.concurrency import run_concurrently
from progress.tests.builders import EXERCISE_BUILDERS_BY_PATH, RECORD_ID, build_timestamp

pytestmark = pytest.mark.parametrize(
    ("path", "build_record"), list(EXERCISE_BUILDERS_BY_PATH.items())
)


def add_id(body):
    return {"id": RECORD_ID, **body}


def test_put_returns_the_record_unaltered(user_client, path, build_record):
    assert user_client.put(path, build_record()).json() == add_id(build_record())


def test_later_update_wins(user_client, path, build_record):
    user_client.put(path, build_record(minute=1))

    assert user_client.put(path, build_record(minute=2)).json() == add_id(build_record(minute=2))


def test_update_stores_every_changed_field(user_client, path, build_record):
    finished = build_record(minute=2, is_finished=True, startedAt=build_timestamp(1))
    user_client.put(path, build_record(minute=1))

    user_client.put(path, finished)

    assert [add_id(finished)] in user_client.get("/changes").json().values()


def test_stale_update_gets_the_stored_record(user_client, path, build_record):
    user_client.put(path, build_record(minute=2))

    assert user_client.put(path, build_record(minute=1)).json() == add_id(build_record(minute=2))


def test_tie_keeps_the_stored_record(user_client, path, build_record):
    user_client.put(path, build_record())

    response = user_client.put(path, build_record(startedAt=build_timestamp(1)))

    assert response.json() == add_id(build_record())


def test_retry_after_a_lost_response_changes_nothing(user_client, path, build_record):
    user_client.put(path, build_record())
    expected = user_client.get("/changes").json()

    user_client.put(path, build_record())

    assert user_client.get("/changes").json() == expected


def test_finished_record_replaces_a_later_unfinished_one(user_client, path, build_record):
    finished = build_record(minute=1, is_finished=True)
    user_client.put(path, build_record(minute=9))

    assert user_client.put(path, finished).json() == add_id(finished)


@pytest.mark.parametrize("is_finished", [False, True])
def test_finished_record_is_immutable(user_client, path, build_record, is_finished):
    finished = build_record(minute=1, is_finished=True)
    user_client.put(path, finished)

    response = user_client.put(path, build_record(minute=9, is_finished=is_finished))

    assert response.json() == add_id(finished)


def test_deleted_record_stays_deleted(user_client, path, build_record):
    user_client.put(path, build_record())
    user_client.delete(path)

    response = user_client.put(path, build_record(minute=9, is_finished=True))

    assert (response.status_code, response.json()["code"]) == (410, "record_deleted")


def test_delete_that_overtakes_the_first_put_wins(user_client, path, build_record):
    user_client.delete(path)

    assert user_client.put(path, build_record()).status_code == 410


def test_delete_is_idempotent(user_client, path, build_record):
    user_client.put(path, build_record())

    assert [user_client.delete(path).status_code for _ in range(2)] == [204, 204]


def test_concurrent_puts_keep_the_latest(transactional_db, user_client, path, build_record):
    run_concurrently([partial(user_client.put, path, build_record(minute)) for minute in range(10)])

    assert user_client.put(path, build_record(minute=0)).json()["updatedAt"] == build_timestamp(9)
