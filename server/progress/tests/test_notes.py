import pytest

from progress.tests.builders import RECORD_ID, build_note, build_timestamp


@pytest.fixture
def put_note(user_client):
    def send_request(minute, note, **fields):
        body = build_note(minute, note=note, **fields)
        return user_client.put(f"/notes/{RECORD_ID}", body).json()

    return send_request


def get_texts(note):
    return note["note"], note["conflictingNote"]


def test_note_is_returned_unaltered(put_note):
    assert put_note(1, " <b>Œdème</b>\r\n", bookmarked=True, baseNote="") == {
        "id": RECORD_ID,
        "bookmarked": True,
        "note": " <b>Œdème</b>\r\n",
        "conflictingNote": None,
        "updatedAt": build_timestamp(1),
    }


def test_edit_wins_after_a_fast_clock_is_corrected(put_note):
    put_note(59, "first", baseNote="")

    assert get_texts(put_note(1, "second", baseNote="first")) == ("second", None)


def test_empty_text_deletes_the_note(put_note):
    put_note(1, "first", baseNote="")

    assert get_texts(put_note(2, "", baseNote="first")) == ("", None)


def test_bookmark_change_keeps_another_phones_text(put_note):
    put_note(1, "first", baseNote="")

    note = put_note(2, "", baseNote="", bookmarked=True)

    assert (note["note"], note["bookmarked"]) == ("first", True)


def test_earlier_edit_keeps_a_later_bookmark(put_note):
    put_note(2, "", baseNote="", bookmarked=True)

    note = put_note(1, "first", baseNote="", bookmarked=False)

    assert (note["note"], note["bookmarked"]) == ("first", True)


@pytest.mark.parametrize("edits", [[(1, "older"), (2, "newer")], [(2, "newer"), (1, "older")]])
def test_conflict_keeps_the_older_text_in_either_arrival_order(put_note, edits):
    put_note(*edits[0], baseNote="")

    assert get_texts(put_note(*edits[1], baseNote="")) == ("newer", "older")


def test_newer_text_that_contains_the_older_is_no_conflict(put_note):
    put_note(1, "Wells", baseNote="")

    assert get_texts(put_note(2, "Wells score", baseNote="")) == ("Wells score", None)


def test_second_conflict_keeps_the_undismissed_text(put_note):
    put_note(1, "first", baseNote="")
    put_note(2, "second", baseNote="")

    assert get_texts(put_note(3, "third", baseNote="")) == ("third", "first\n\nsecond")


def test_retry_of_a_conflicting_edit_changes_nothing(put_note, user_client):
    put_note(2, "newer", baseNote="")
    put_note(1, "older", baseNote="")
    expected = user_client.get("/changes").json()

    put_note(1, "older", baseNote="")

    assert user_client.get("/changes").json() == expected


@pytest.mark.parametrize(("dismissed_note", "expected"), [("older", None), ("other", "older")])
def test_dismissal_clears_only_the_text_that_was_shown(put_note, dismissed_note, expected):
    put_note(1, "older", baseNote="")
    put_note(2, "newer", baseNote="")

    note = put_note(3, "newer", baseNote="newer", dismissedNote=dismissed_note)

    assert note["conflictingNote"] == expected


@pytest.mark.parametrize(("minute", "expected"), [(1, "stored"), (2, "stored"), (3, "incoming")])
def test_later_update_wins_without_a_base_note(put_note, minute, expected):
    put_note(2, "stored")

    assert get_texts(put_note(minute, "incoming")) == (expected, None)
