from functools import partial
from uuid import uuid4

import pytest
from django.db import IntegrityError

from common.tests.concurrency import run_concurrently
from progress.tests.builders import OTHER_RECORD_ID, RECORD_ID, build_action, build_attempt
from progress.tests.factories import CaseAttemptFactory


def get_statuses(client):
    attempts = client.get("/changes").json()["attempts"]
    return {attempt["id"]: attempt["status"] for attempt in attempts}


def test_later_attempt_on_a_case_abandons_the_earlier(user_client):
    user_client.put(f"/attempts/{RECORD_ID}", build_attempt(minute=1))

    user_client.put(f"/attempts/{OTHER_RECORD_ID}", build_attempt(minute=2))

    assert get_statuses(user_client) == {RECORD_ID: "abandoned", OTHER_RECORD_ID: "in_progress"}


def test_earlier_attempt_that_arrives_last_is_stored_as_abandoned(user_client):
    user_client.put(f"/attempts/{RECORD_ID}", build_attempt(minute=2))

    user_client.put(f"/attempts/{OTHER_RECORD_ID}", build_attempt(minute=1))

    assert get_statuses(user_client) == {RECORD_ID: "in_progress", OTHER_RECORD_ID: "abandoned"}


def test_attempts_on_different_cases_both_stay_in_progress(user_client):
    user_client.put(f"/attempts/{RECORD_ID}", build_attempt())

    user_client.put(f"/attempts/{OTHER_RECORD_ID}", build_attempt(caseId=str(uuid4())))

    assert list(get_statuses(user_client).values()) == ["in_progress"] * 2


def test_concurrent_starts_leave_the_latest_in_progress(transactional_db, user_client):
    record_ids = [str(uuid4()) for _ in range(8)]
    operations = [
        partial(user_client.put, f"/attempts/{record_id}", build_attempt(minute))
        for minute, record_id in enumerate(record_ids)
    ]

    run_concurrently(operations)

    expected = {**dict.fromkeys(record_ids, "abandoned"), record_ids[-1]: "in_progress"}
    assert get_statuses(user_client) == expected


def test_database_refuses_two_attempts_in_progress_on_a_case(db):
    attempt = CaseAttemptFactory()

    with pytest.raises(IntegrityError, match="one_attempt_in_progress_per_case"):
        CaseAttemptFactory(user=attempt.user, case_id=attempt.case_id)


@pytest.mark.parametrize("action_count", [1, 500])
def test_put_query_count_is_constant(user, user_client, django_assert_num_queries, action_count):
    CaseAttemptFactory.create_batch(action_count // 10, user=user)
    user_client.put(f"/attempts/{RECORD_ID}", build_attempt(minute=1))
    attempt = build_attempt(minute=2, actions=[build_action()] * action_count)

    with django_assert_num_queries(7):
        user_client.put(f"/attempts/{RECORD_ID}", attempt)
