from typing import NamedTuple

from django.db.models import Q
from rest_framework import status

from accounts.models import User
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
from progress.services import generate_epoch

CHANGE_PAGE_SIZE = 100

MODELS_BY_PAGE_FIELD: dict[str, type[ChangeRow]] = {
    "attempts": CaseAttempt,
    "flash_sessions": FlashSession,
    "quiz_attempts": QuizAttempt,
    "notes": SheetNote,
    "deletions": Deletion,
}


class CursorExpiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "cursor_expired"
    default_detail = "The cursor predates a database restore. Resend all records and omit cursor."


class Cursor(NamedTuple):
    epoch: int
    sequence: int

    def __str__(self) -> str:
        return f"{self.epoch}.{self.sequence}"


def build_range_filter(user: User, start: int, end: int) -> Q:
    return Q(user_id=user.pk, sequence__range=(start + 1, end))


def find_page_end(user: User, start: int, latest: int) -> int:
    """Return the sequence number that ends the page of changes after `start`."""
    if latest - start <= CHANGE_PAGE_SIZE:
        return latest
    # Sequence numbers are sparse, because a row keeps only that of its last change.
    in_range = build_range_filter(user, start, latest)
    first_query, *other_queries = (
        model._default_manager.filter(in_range)
        .values_list("sequence", flat=True)
        .order_by("sequence")[:CHANGE_PAGE_SIZE]
        for model in MODELS_BY_PAGE_FIELD.values()
    )
    all_sequences = first_query.union(*other_queries, all=True).order_by("sequence")
    sequences: list[int] = list(all_sequences[:CHANGE_PAGE_SIZE])
    return sequences[-1] if len(sequences) == CHANGE_PAGE_SIZE else latest


def get_change_page(user: User, cursor: Cursor | None) -> dict[str, object]:
    """Return the rows changed after `cursor`.

    The counter is read first. A row that changes during the later queries gets a higher sequence
    number than the returned cursor, so the next pull reports it.
    """
    counter, _ = ChangeCounter.objects.get_or_create(
        user_id=user.pk, defaults={"epoch": generate_epoch}
    )
    epoch, start = cursor or Cursor(counter.epoch, 0)
    if epoch != counter.epoch or start > counter.sequence:
        raise CursorExpiredError

    end = find_page_end(user, start, counter.sequence)
    in_page = build_range_filter(user, start, end)
    rows_by_field = {
        name: model._default_manager.filter(in_page).order_by("sequence") if end > start else []
        for name, model in MODELS_BY_PAGE_FIELD.items()
    }
    return {**rows_by_field, "cursor": Cursor(epoch, end), "has_more": end < counter.sequence}
