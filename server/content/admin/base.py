from collections.abc import Callable
from typing import Any

from django.contrib import admin, messages
from django.contrib.admin.utils import model_ngettext
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string
from unfold.admin import ModelAdmin

from content.admin.fields import FORMFIELD_OVERRIDES
from content.admin.links import link_problem
from content.languages import get_translated_names
from content.models import Case, ContentItem, Publishable
from content.publication.problems import PublicationError
from content.services.items import publish_items, unpublish_items

Fieldset = tuple[str | None, dict[str, Any]]

MAX_LISTED_PROBLEM_COUNT = 50
STATUS_TONES = {"Draft": "", "Published": "success", "Edited": "warning", "Withdrawn": "danger"}
VITAL_SIGN_ROWS = (
    ("heart_rate", "systolic_pressure", "diastolic_pressure"),
    ("respiratory_rate", "oxygen_saturation", "temperature"),
)


def build_fieldset(
    name: str | None, *rows: str | tuple[str, ...], description: str = ""
) -> Fieldset:
    return name, {"fields": rows, "description": description}


def pair_translations(*fields: str) -> list[tuple[str, ...]]:
    """Return one form row for each of `fields`, with its languages side by side."""
    return [get_translated_names(field) for field in fields]


def build_search_fields(*fields: str) -> list[str]:
    return [f"{name}__folded" for field in fields for name in get_translated_names(field)]


def get_status(item: Publishable) -> str:
    if isinstance(item, Case) and item.latest_version_id:
        if not item.published:
            return "Withdrawn"
        if item.has_unpublished_changes:
            return "Edited"
    return "Published" if item.published else "Draft"


PROVENANCE_FIELDSET = build_fieldset("Source and review", ("source_citation", "reviewed_at"))


class ContentAdmin(ModelAdmin):
    formfield_overrides = FORMFIELD_OVERRIDES
    compressed_fields = False
    warn_unsaved_form = True
    list_per_page = 50

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **options: Any) -> Any:
        field = super().formfield_for_dbfield(db_field, request, **options)
        # Related content is edited on its own page, never in a pop-up.
        if field and db_field.is_relation:
            field.widget = field.widget.widget
        return field


class PublishableAdmin(ContentAdmin):
    actions: tuple[str, ...] = ("publish_selected", "unpublish_selected")

    @admin.display(description="status", ordering="published")
    def show_status(self, item: Publishable) -> str:
        status = get_status(item)
        badge = {"text": status, "tone": STATUS_TONES[status]}
        return render_to_string("content/parts/badge.html", badge)

    @admin.display(description="access", ordering="premium")
    def show_access(self, item: ContentItem) -> str:
        return "Premium" if item.premium else "Free"

    def publish_queryset(self, queryset: QuerySet[Any]) -> None:
        publish_items(queryset)

    @admin.action(description="Publish", permissions=["change"])
    def publish_selected(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        self._change_publication(request, queryset, self.publish_queryset, "published")

    @admin.action(description="Unpublish", permissions=["change"])
    def unpublish_selected(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        self._change_publication(request, queryset, unpublish_items, "unpublished")

    def _change_publication(
        self,
        request: HttpRequest,
        queryset: QuerySet[Any],
        service: Callable[[QuerySet[Any]], None],
        outcome: str,
    ) -> None:
        item_count = queryset.count()
        try:
            service(queryset)
        except PublicationError as error:
            context = {
                "outcome": outcome,
                "problem_count": len(error.problems),
                "problems": [
                    link_problem(problem, names_case=True)
                    for problem in error.problems[:MAX_LISTED_PROBLEM_COUNT]
                ],
            }
            messages.error(request, render_to_string("content/parts/refusal.html", context))
        else:
            noun = model_ngettext(self.opts, item_count)
            messages.success(request, f"{item_count} {noun} {outcome}.")
