"""Writes to sheets, vignettes, questions and topics. A published one is served as stored."""

from collections.abc import Sequence
from typing import TypeVar

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from content.models import Publishable, Question, Sheet, Vignette
from content.publication.item_checks import find_item_problems
from content.publication.problems import PublicationError
from content.services.topics import find_withdrawal_problems
from realtime.services import notify_all_users

ItemT = TypeVar("ItemT", bound=Publishable)


@transaction.atomic
def save_items(model: type[ItemT], items: Sequence[ItemT]) -> int:
    """Insert or replace `items` and return how many changed. The others keep `updated_at`."""
    fields = [
        field.attname
        for field in model._meta.concrete_fields
        if not field.primary_key and field.name != "updated_at"
    ]
    stored_rows = model._default_manager.filter(pk__in=[item.pk for item in items])
    stored_values = {pk: values for pk, *values in stored_rows.values_list("pk", *fields)}
    changed_items = [
        item
        for item in items
        if stored_values.get(item.pk) != [getattr(item, field) for field in fields]
    ]
    model._default_manager.bulk_create(
        changed_items,
        batch_size=500,
        update_conflicts=True,
        unique_fields=["pk"],
        update_fields=[*fields, "updated_at"],
    )
    if any(item.published for item in changed_items):
        notify_all_users("content")
    return len(changed_items)


@transaction.atomic
def publish_items(items: QuerySet[ItemT]) -> None:
    """Publish all of `items`, or raise `PublicationError` and publish none."""
    drafts = list(items.filter(published=False).select_for_update(of=["self"]))
    if problems := [problem for draft in drafts for problem in find_item_problems(draft)]:
        raise PublicationError(problems)
    _set_published(items.filter(pk__in=[draft.pk for draft in drafts]), published=True)


@transaction.atomic
def unpublish_items(items: QuerySet[ItemT]) -> None:
    """Withdraw `items` of any kind, or raise `PublicationError` for topics that are in use."""
    if problems := [problem for item in items for problem in find_withdrawal_problems(item)]:
        raise PublicationError(problems)
    _set_published(items, published=False)


@transaction.atomic
def save_item(item: Publishable, *, was_published: bool) -> None:
    item.save()
    if item.published or was_published:
        notify_all_users("content")


@transaction.atomic
def delete_items(items: QuerySet[ItemT]) -> None:
    if items.filter(published=True).exists():
        notify_all_users("content")
    if issubclass(items.model, Sheet):
        # `SET_NULL` alone would leave the link in the cached pages of these items.
        for model in (Question, Vignette):
            model.objects.filter(related_sheet__in=items).update(updated_at=timezone.now())
    items.delete()


def _set_published(items: QuerySet[ItemT], *, published: bool) -> None:
    if items.exclude(published=published).update(published=published, updated_at=timezone.now()):
        notify_all_users("content")
