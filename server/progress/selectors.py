"""Reads for `/changes`, in SQL.

Phones pull after every change, and compiling querysets would double the CPU time of a small pull.
PostgreSQL also writes each row's JSON: through models and serializers, a full page costs the
process five times as much.
"""

from typing import Any, NamedTuple

import orjson
from rest_framework import serializers, status

from accounts.models import User
from common.database import fetch_rows
from common.errors import ApiError
from common.serializers import TimestampField
from progress.cursors import Cursor
from progress.models import (
    CaseAttempt,
    ChangeRow,
    Deletion,
    FlashSession,
    QuizAttempt,
    SheetNote,
)
from progress.serializers import (
    CaseAttemptSerializer,
    DeletionSerializer,
    FlashSessionSerializer,
    QuizAttemptSerializer,
    SheetNoteSerializer,
)
from progress.services import create_counter

CHANGE_PAGE_SIZE = 100

SOURCES_BY_PAGE_FIELD: dict[str, tuple[type[ChangeRow], serializers.Serializer[Any]]] = {
    "attempts": (CaseAttempt, CaseAttemptSerializer()),
    "flashSessions": (FlashSession, FlashSessionSerializer()),
    "quizAttempts": (QuizAttempt, QuizAttemptSerializer()),
    "notes": (SheetNote, SheetNoteSerializer()),
    "deletions": (Deletion, DeletionSerializer()),
}


def build_value_sql(field: serializers.Field[Any, Any, Any, Any]) -> str:
    if isinstance(field, TimestampField):
        return f"""to_char({field.source} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    return str(field.source)


def build_json_sql(serializer: serializers.Serializer[Any]) -> str:
    """Return the SQL for the JSON text of `serializer.to_representation(row)`."""
    arguments = ", ".join(
        f"'{name}', {build_value_sql(field)}"
        for name, field in serializer.fields.items()
        if not field.write_only
    )
    return f"json_build_object({arguments})::text"


COUNTER_SQL = "SELECT epoch, sequence FROM progress_changecounter WHERE user_id = %s"
ORDER_CLAUSES = f"ORDER BY sequence LIMIT {CHANGE_PAGE_SIZE}"
ALL_TABLES_SQL = " UNION ALL ".join(
    f"""(
        SELECT sequence, '{page_field}', {build_json_sql(serializer)} FROM {model._meta.db_table}
        WHERE user_id = %(user_id)s AND sequence > %(start)s AND sequence <= %(end)s {ORDER_CLAUSES}
    )"""
    for page_field, (model, serializer) in SOURCES_BY_PAGE_FIELD.items()
)
CHANGE_LIST_SQL = f"{ALL_TABLES_SQL} {ORDER_CLAUSES}"


class CursorExpiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "cursor_expired"
    default_detail = "The cursor predates a database restore. Resend all records and omit cursor."


class Change(NamedTuple):
    sequence: int
    page_field: str
    json_text: str


def get_latest_cursor(user: User) -> Cursor:
    if rows := fetch_rows(COUNTER_SQL, [user.pk]):
        return Cursor(*rows[0])
    counter = create_counter(user)
    return Cursor(counter.epoch, counter.sequence)


def list_changes(user: User, start: int, end: int) -> list[Change]:
    """Return the first page of the changes with a sequence number after `start`, up to `end`."""
    if start == end:
        return []
    rows = fetch_rows(CHANGE_LIST_SQL, {"user_id": user.pk, "start": start, "end": end})
    return [Change(*row) for row in rows]


def get_change_page(user: User, cursor: Cursor | None) -> dict[str, object]:
    """Return the rows changed after `cursor`, in the representation of `ChangePageSerializer`.

    The counter is read first. A row that changes before the second query gets a higher sequence
    number than the returned cursor, so the next pull reports it.
    """
    latest = get_latest_cursor(user)
    epoch, start = cursor or Cursor(latest.epoch, 0)
    if epoch != latest.epoch or start > latest.sequence:
        raise CursorExpiredError

    changes = list_changes(user, start, latest.sequence)
    end = changes[-1].sequence if len(changes) == CHANGE_PAGE_SIZE else latest.sequence
    rows_by_field: dict[str, list[orjson.Fragment]] = {name: [] for name in SOURCES_BY_PAGE_FIELD}
    for change in changes:
        rows_by_field[change.page_field].append(orjson.Fragment(change.json_text))
    return {**rows_by_field, "cursor": str(Cursor(epoch, end)), "hasMore": end < latest.sequence}
