"""Cursor pages of published content.

Each request reads only the ids and change times of its page. They are the key under which each
process caches the encoded page, so the cache needs no invalidation.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property, lru_cache
from typing import Any

from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast

from content.api import representations
from content.api.responses import EncodedJson, encode_json
from content.models import Case, HistoryTopic, Question, Sheet, Vignette
from content.publication.snapshots import JsonObject

PAGE_SIZE = 100
CACHED_PAGE_COUNT = 256

# An item's id and change time, as text: parsing them would cost more than the query.
Revision = tuple[str, str]


@dataclass(frozen=True, eq=False)
class Collection:
    items: QuerySet[Any]
    serialize_item: Callable[[Any, str, bool], JsonObject]

    @cached_property
    def revisions(self) -> QuerySet[Any, Revision]:
        published_items = self.items.filter(published=True).order_by("pk")
        return published_items.values_list(Cast("pk", TextField()), Cast("updated_at", TextField()))


def _serialize_case(case: Case, language: str, has_premium: bool) -> JsonObject:
    assert case.latest_version, "Guaranteed by the constraint published_case_has_version."
    return representations.serialize_case_summary(case.latest_version, language, has_premium)


CASES = Collection(
    Case.objects.select_related("latest_version").defer("latest_version__body"), _serialize_case
)
TOPICS = Collection(HistoryTopic.objects.all(), representations.serialize_topic)
SHEETS = Collection(Sheet.objects.all(), representations.serialize_sheet)
VIGNETTES = Collection(Vignette.objects.all(), representations.serialize_vignette)
QUESTIONS = Collection(Question.objects.all(), representations.serialize_question)


def get_page(
    collection: Collection, *, language: str, has_premium: bool, cursor: object = None
) -> EncodedJson:
    """Return the page that starts at the id `cursor`. Items are in the order of their ids."""
    revisions = collection.revisions.filter(pk__gte=cursor) if cursor else collection.revisions
    return _encode_page(collection, tuple(revisions[: PAGE_SIZE + 1]), language, has_premium)


@lru_cache(maxsize=CACHED_PAGE_COUNT)
def _encode_page(
    collection: Collection, revisions: tuple[Revision, ...], language: str, has_premium: bool
) -> EncodedJson:
    ids = [item_id for item_id, _ in revisions]
    items = collection.items.filter(published=True, pk__in=ids[:PAGE_SIZE]).order_by("pk")
    return encode_json(
        {
            "results": [collection.serialize_item(item, language, has_premium) for item in items],
            "next": ids[PAGE_SIZE] if len(ids) > PAGE_SIZE else None,
        }
    )
