"""Writes to learner records. Each holds the user's row lock, so they commit in sequence order."""

import time
from typing import TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.db.models.functions import Greatest
from rest_framework import status

from accounts.models import User
from accounts.services import lock_user
from common.database import fetch_rows, find_row, update_row
from common.errors import ApiError
from progress.merging import Exercise, becomes_in_progress, merge_note, should_replace
from progress.models import (
    AttemptStatus,
    CaseAttempt,
    ChangeCounter,
    ChangeRow,
    Deletion,
    Record,
    RecordKind,
    SheetNote,
)
from realtime.services import (
    build_notify_arguments,
    build_topic_event,
    get_user_group,
    notify_all_users,
)

RecordT = TypeVar("RecordT", bound=Record)

# The ORM's upsert cannot compute the new row from the stored one. Notifying in the same
# statement saves a round trip.
INCREMENT_COUNTER_SQL = """
    INSERT INTO progress_changecounter AS counter (user_id, epoch, sequence) VALUES (%s, %s, 1)
    ON CONFLICT (user_id) DO UPDATE SET sequence = counter.sequence + 1
    RETURNING sequence, pg_notify(%s, %s)
"""


class RecordDeletedError(ApiError):
    status_code = status.HTTP_410_GONE
    default_code = "record_deleted"
    default_detail = "The record with this id was deleted."


def generate_epoch() -> int:
    """Derive an epoch from the clock, so that restoring one backup twice cannot repeat it."""
    return time.time_ns() // 1_000_000


@transaction.atomic
def create_counter(user: User) -> ChangeCounter:
    lock_user(user.pk)
    return ChangeCounter.objects.get_or_create(user=user, defaults={"epoch": generate_epoch})[0]


def raise_epochs() -> int:
    """Expire every cursor, so that phones resend their records. Return the number of users."""
    user_count = ChangeCounter.objects.update(epoch=Greatest(F("epoch") + 1, generate_epoch()))
    notify_all_users("records")
    return user_count


def find_stored_copy(record: RecordT) -> RecordT | None:
    condition = "user_id = %s AND record_id = %s"
    return find_row(type(record), condition, [record.user_id, record.record_id])


def is_deleted(kind: RecordKind, user_id: UUID, record_id: UUID) -> bool:
    return Deletion.objects.filter(kind=kind, user_id=user_id, record_id=record_id).exists()


def increment_sequence_and_notify(user_id: UUID) -> int:
    """Return the user's next sequence number. On commit, their devices are told to pull."""
    arguments = build_notify_arguments(get_user_group(user_id), build_topic_event("records"))
    [(sequence, _)] = fetch_rows(INCREMENT_COUNTER_SQL, [user_id, generate_epoch(), *arguments])
    return int(sequence)


def save_change(row: ChangeRow, stored: ChangeRow | None = None) -> None:
    """Save `row` under the next sequence number. `stored` is the copy that it replaces."""
    row.sequence = increment_sequence_and_notify(row.user_id)
    if stored is None:
        row.save()
    else:
        update_row(stored, row)


def abandon_older_attempt(incoming: CaseAttempt) -> None:
    """Of `incoming` and another in-progress attempt on its case, abandon the less recent."""
    other_attempt = (
        CaseAttempt.objects.filter(
            user_id=incoming.user_id, case_id=incoming.case_id, status=AttemptStatus.IN_PROGRESS
        )
        .exclude(record_id=incoming.record_id)
        .first()
    )
    if other_attempt is None:
        return
    if incoming.updated_at > other_attempt.updated_at:
        other_attempt.status = AttemptStatus.ABANDONED
        save_change(other_attempt)
    else:
        incoming.status = AttemptStatus.ABANDONED


@transaction.atomic
def save_exercise(incoming: Exercise) -> Exercise:
    """Merge the unsaved `incoming` into its user's records and return the stored record."""
    lock_user(incoming.user_id)
    stored = find_stored_copy(incoming)
    if stored is not None:
        if not should_replace(stored, incoming):
            return stored
        incoming.pk = stored.pk
    elif is_deleted(incoming.kind, incoming.user_id, incoming.record_id):
        raise RecordDeletedError

    if isinstance(incoming, CaseAttempt) and becomes_in_progress(stored, incoming):
        abandon_older_attempt(incoming)
    save_change(incoming, stored)
    return incoming


@transaction.atomic
def delete_exercise(model: type[Exercise], user: User, record_id: UUID) -> None:
    lock_user(user.pk)
    model._default_manager.filter(user=user, record_id=record_id).delete()
    if not is_deleted(model.kind, user.pk, record_id):
        save_change(Deletion(kind=model.kind, user=user, record_id=record_id))


@transaction.atomic
def save_note(incoming: SheetNote, base_note: str | None, dismissed_note: str | None) -> SheetNote:
    """Merge the unsaved `incoming` into its user's notes and return the stored note."""
    lock_user(incoming.user_id)
    stored = find_stored_copy(incoming)
    if stored is None:
        save_change(incoming)
        return incoming

    merged_values = merge_note(stored, incoming, base_note, dismissed_note)
    if any(getattr(stored, name) != value for name, value in merged_values.items()):
        for name, value in merged_values.items():
            setattr(stored, name, value)
        save_change(stored)
    return stored
