from typing import NamedTuple

from django.db import connection
from rest_framework import status

from accounts.models import User
from common.database import find_row
from common.errors import ApiError
from progress.models import (
    CaseAttempt,
    ChangeCounter,
    ChangeRow,
    Deletion,
    FlashSession,
    QuizAttempt,
    SheetNote,
)
from progress.services import create_counter

CHANGE_PAGE_SIZE = 100

MODELS_BY_PAGE_FIELD: dict[str, type[ChangeRow]] = {
    "attempts": CaseAttempt,
    "flash_sessions": FlashSession,
    "quiz_attempts": QuizAttempt,
    "notes": SheetNote,
    "deletions": Deletion,
}

# Phones pull after every change. Compiling these as querysets would double a pull's CPU time.
COUNTER_SQL = "SELECT * FROM progress_changecounter WHERE user_id = %s"
ORDER_CLAUSES = f"ORDER BY sequence LIMIT {CHANGE_PAGE_SIZE}"
PAGE_CLAUSES = (
    f"WHERE user_id = %(user_id)s AND sequence > %(start)s AND sequence <= %(end)s {ORDER_CLAUSES}"
)
ALL_TABLES_SQL = " UNION ALL ".join(
    f"(SELECT sequence, '{field}' FROM {model._meta.db_table} {PAGE_CLAUSES})"
    for field, model in MODELS_BY_PAGE_FIELD.items()
)
CHANGE_LIST_SQL = f"{ALL_TABLES_SQL} {ORDER_CLAUSES}"


class CursorExpiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "cursor_expired"
    default_detail = "The cursor predates a database restore. Resend all records and omit cursor."


class Cursor(NamedTuple):
    epoch: int
    sequence: int

    def __str__(self) -> str:
        return f"{self.epoch}.{self.sequence}"


def get_counter(user: User) -> ChangeCounter:
    counter = find_row(ChangeCounter, COUNTER_SQL, [user.pk])
    return counter or create_counter(user)


def list_changes(user: User, start: int, end: int) -> list[tuple[int, str]]:
    """Return the sequence number and page field of each change in the first page of the range."""
    if start == end:
        return []
    with connection.cursor() as cursor:
        cursor.execute(CHANGE_LIST_SQL, {"user_id": user.pk, "start": start, "end": end})
        return list(cursor.fetchall())


def list_rows(model: type[ChangeRow], user: User, start: int, end: int) -> list[ChangeRow]:
    query = f"SELECT * FROM {model._meta.db_table} {PAGE_CLAUSES}"
    return list(model._default_manager.raw(query, {"user_id": user.pk, "start": start, "end": end}))


def get_change_page(user: User, cursor: Cursor | None) -> dict[str, object]:
    """Return the rows changed after `cursor`.

    The counter is read first. A row that changes during the later queries gets a higher sequence
    number than the returned cursor, so the next pull reports it.
    """
    counter = get_counter(user)
    epoch, start = cursor or Cursor(counter.epoch, 0)
    if epoch != counter.epoch or start > counter.sequence:
        raise CursorExpiredError

    changes = list_changes(user, start, counter.sequence)
    end = changes[-1][0] if len(changes) == CHANGE_PAGE_SIZE else counter.sequence
    changed_fields = {field for _sequence, field in changes}
    rows_by_field = {
        field: list_rows(model, user, start, end) if field in changed_fields else []
        for field, model in MODELS_BY_PAGE_FIELD.items()
    }
    return {**rows_by_field, "cursor": Cursor(epoch, end), "has_more": end < counter.sequence}
