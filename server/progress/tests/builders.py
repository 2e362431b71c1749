"""Request bodies for the record routes."""

RECORD_ID = "00000000-0000-4000-8000-000000000001"
OTHER_RECORD_ID = "00000000-0000-4000-8000-000000000002"
ITEM_ID = "00000000-0000-4000-8000-0000000000aa"


def build_timestamp(minute):
    return f"2027-01-09T10:{minute:02}:00.000Z"


VERDICT = {
    "correct": True,
    "specialty": "cardiology",
    "answeredAt": build_timestamp(1),
    "itemUpdatedAt": build_timestamp(0),
}


def build_action(**fields):
    defaults = {"nodeId": "history", "optionIds": ["onset"], "freeText": " Depuis quand ? 🫀 "}
    return {"at": build_timestamp(1), **defaults, **fields}


def build_attempt(minute=1, is_finished=False, **fields):
    return {
        "caseId": ITEM_ID,
        "caseVersion": 1,
        "language": "fr",
        "status": "completed" if is_finished else "in_progress",
        "currentNodeId": "history",
        "actions": [build_action()],
        "differentials": ["embolism"],
        "finalDiagnosisId": None,
        "hypotheses": [{"step": "history", "diagnosisId": "embolism"}],
        "confidence": "unsure",
        "scoreByStep": {"history": 20, "event": -5},
        "totalScore": 15 if is_finished else None,
        "startedAt": build_timestamp(0),
        "completedAt": build_timestamp(minute) if is_finished else None,
        "updatedAt": build_timestamp(minute),
        **fields,
    }


def build_practice_timestamps(minute, is_finished):
    return {
        "startedAt": build_timestamp(0),
        "finishedAt": build_timestamp(minute) if is_finished else None,
        "updatedAt": build_timestamp(minute),
    }


def build_flash_answer(**fields):
    return {"vignetteId": ITEM_ID, "chosenIndex": 2, "ms": 4200, **VERDICT, **fields}


def build_flash_session(minute=1, is_finished=False, **fields):
    return {
        "vignetteIds": [ITEM_ID],
        "answers": [build_flash_answer()],
        **build_practice_timestamps(minute, is_finished),
        **fields,
    }


def build_quiz_attempt(minute=1, is_finished=False, **fields):
    return {
        "questionIds": [ITEM_ID],
        "answers": [[0, 2]],
        "results": [{"questionId": ITEM_ID, **VERDICT}],
        "correctCount": 1,
        **build_practice_timestamps(minute, is_finished),
        **fields,
    }


def build_note(minute=1, **fields):
    return {"bookmarked": False, "note": "Wells", "updatedAt": build_timestamp(minute), **fields}


EXERCISE_BUILDERS_BY_PATH = {
    f"/attempts/{RECORD_ID}": build_attempt,
    f"/flash-sessions/{RECORD_ID}": build_flash_session,
    f"/quiz-attempts/{RECORD_ID}": build_quiz_attempt,
}
RECORD_BUILDERS_BY_PATH = {**EXERCISE_BUILDERS_BY_PATH, f"/notes/{RECORD_ID}": build_note}


def put_one_record_of_each_kind(client):
    for path, build_record in RECORD_BUILDERS_BY_PATH.items():
        assert client.put(path, build_record()).status_code == 200
