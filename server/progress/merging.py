"""Pure rules that combine a stored record with the copy that a phone sends."""

from progress.models import AttemptStatus, CaseAttempt, PracticeRecord, SheetNote

# Undismissed conflicts accumulate. Beyond ten full notes, the oldest text is dropped.
MAX_CONFLICTING_NOTE_LENGTH = 20_000

# A record that is replaced as a whole until it is finished.
Exercise = CaseAttempt | PracticeRecord


def should_replace(stored: Exercise, incoming: Exercise) -> bool:
    if stored.is_finished:
        return False
    return incoming.is_finished or incoming.updated_at > stored.updated_at


def becomes_in_progress(stored: Exercise | None, incoming: CaseAttempt) -> bool:
    was_in_progress = (
        isinstance(stored, CaseAttempt)
        and stored.status == AttemptStatus.IN_PROGRESS
        and stored.case_id == incoming.case_id
    )
    return incoming.status == AttemptStatus.IN_PROGRESS and not was_in_progress


def append_conflict(conflicting_note: str | None, text: str) -> str:
    if conflicting_note is None or conflicting_note in text:
        return text
    if text in conflicting_note:
        return conflicting_note
    return f"{conflicting_note}\n\n{text}"[-MAX_CONFLICTING_NOTE_LENGTH:]


def merge_note(
    stored: SheetNote, incoming: SheetNote, base_note: str | None, dismissed_note: str | None
) -> dict[str, object]:
    """Return the merged field values.

    `base_note` is the text that the phone last had from the server. Without it, the later
    `updated_at` wins and no conflict is recorded.
    """
    is_incoming_newer = incoming.updated_at > stored.updated_at
    newer, older = (incoming, stored) if is_incoming_newer else (stored, incoming)
    is_dismissed = stored.conflicting_note == dismissed_note
    conflicting_note = None if is_dismissed else stored.conflicting_note

    if incoming.note == base_note:
        note = stored.note
    elif stored.note == base_note:
        note = incoming.note
    else:
        note = newer.note
        if base_note is not None and older.note not in newer.note:
            conflicting_note = append_conflict(conflicting_note, older.note)

    return {
        "bookmarked": newer.bookmarked,
        "note": note,
        "conflicting_note": conflicting_note,
        "updated_at": newer.updated_at,
    }
