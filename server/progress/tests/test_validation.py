import json

import pytest

from common.serializers import format_timestamp
from content.models import Vignette
from progress.tests.builders import (
    ITEM_ID,
    OTHER_RECORD_ID,
    RECORD_BUILDERS_BY_PATH,
    RECORD_ID,
    build_action,
    build_attempt,
    build_flash_answer,
    build_timestamp,
)

INVALID_FIELDS = [
    ("attempts", {"actions": [build_action()] * 501}, "actions"),
    ("attempts", {"actions": [build_action(freeText="x" * 301)]}, "actions.0.freeText"),
    ("attempts", {"actions": [build_action(freeText="\x00")]}, "actions.0.freeText"),
    ("attempts", {"actions": [build_action(optionIds=["\ud800"])]}, "actions.0.optionIds.0"),
    ("attempts", {"actions": ["history"]}, "actions.0"),
    ("attempts", {"differentials": list("abcdef")}, "differentials"),
    ("attempts", {"scoreByStep": {"exam": 31}}, "scoreByStep.exam"),
    ("attempts", {"totalScore": 101}, "totalScore"),
    ("attempts", {"caseVersion": 2**31}, "caseVersion"),
    ("attempts", {"caseId": "embolism"}, "caseId"),
    ("attempts", {"status": "\ud800"}, "status"),
    ("attempts", {"updatedAt": "0001-01-01T00:00:00+14:00"}, "updatedAt"),
    ("flash-sessions", {"answers": [build_flash_answer(ms=60_001)]}, "answers.0.ms"),
    ("flash-sessions", {"answers": [{"vignetteId": ITEM_ID, "correct": 1, "ms": 1}]}, "answers.0"),
    ("flash-sessions", {"vignetteIds": [ITEM_ID] * 11}, "vignetteIds"),
    ("quiz-attempts", {"answers": [[6]]}, "answers.0.0"),
    ("quiz-attempts", {"answers": [[0], [1]]}, "answers"),
    ("quiz-attempts", {"correctCount": 2}, "correctCount"),
    ("notes", {"note": "x" * 2001}, "note"),
]


@pytest.mark.parametrize(("route", "fields", "expected_field"), INVALID_FIELDS)
def test_refusal_names_the_invalid_field(user_client, route, fields, expected_field):
    path = f"/{route}/{RECORD_ID}"
    body = json.dumps(RECORD_BUILDERS_BY_PATH[path](**fields))

    response = user_client.put(path, body, content_type="application/json")

    assert list(response.json()["fields"]) == [expected_field]


def test_attempt_at_its_limits_is_accepted(user_client):
    attempt = build_attempt(actions=[build_action(freeText="é" * 300)] * 500)

    assert user_client.put(f"/attempts/{RECORD_ID}", attempt).status_code == 200


def test_timestamp_is_normalized_to_utc_milliseconds(user_client):
    attempt = build_attempt(actions=[build_action(at="2027-01-09T12:00:00.123999+02:00")])

    stored = user_client.put(f"/attempts/{RECORD_ID}", attempt).json()

    assert stored["actions"][0]["at"] == "2027-01-09T10:00:00.123Z"


def test_path_id_overrides_the_body_id(user_client):
    response = user_client.put(f"/attempts/{RECORD_ID}", build_attempt(id=OTHER_RECORD_ID))

    assert response.json()["id"] == RECORD_ID


def test_optional_attempt_fields_get_defaults(user_client):
    defaults = {"language": "en", "hypotheses": [], "confidence": None, "scoreByStep": {}}
    attempt = {name: value for name, value in build_attempt().items() if name not in defaults}

    assert defaults.items() <= user_client.put(f"/attempts/{RECORD_ID}", attempt).json().items()


def test_optional_quiz_fields_get_defaults(user_client):
    quiz = {"questionIds": [ITEM_ID], "answers": [[1]], "correctCount": 0}

    stored = user_client.put(f"/quiz-attempts/{RECORD_ID}", quiz).json()

    assert (stored["results"], stored["finishedAt"]) == ([], None)


def test_optional_flash_fields_come_from_the_vignette(user_client):
    vignette = Vignette.objects.create(id=ITEM_ID, specialty="neurology")
    answer = {"vignetteId": ITEM_ID, "correct": False, "ms": 60_000}
    session = {"answers": [answer], "startedAt": build_timestamp(0)}

    stored = user_client.put(f"/flash-sessions/{RECORD_ID}", session).json()

    assert stored["vignetteIds"] == [ITEM_ID]
    assert stored["answers"][0] == {
        **answer,
        "chosenIndex": None,
        "specialty": "neurology",
        "answeredAt": build_timestamp(0),
        "itemUpdatedAt": format_timestamp(vignette.updated_at),
    }
