from collections.abc import Callable
from typing import Any

from django.contrib import admin, messages
from django.contrib.admin.utils import model_ngettext, unquote
from django.db import transaction
from django.db.models import QuerySet
from django.forms.utils import pretty_name
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.template.loader import render_to_string
from unfold.admin import ModelAdmin

from content.admin.conflicts import ConflictCheckedForm
from content.admin.fields import FORMFIELD_OVERRIDES, FormfieldMixin
from content.admin.links import link_problem
from content.languages import LANGUAGES, get_translated_names
from content.models import Case, ContentItem, Publishable
from content.publication.problems import PublicationError
from content.services.deletion import find_deletion_problems, list_dependents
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


def remove_nul_characters(search_term: str) -> str:
    """Text copied from a PDF can contain NUL, which PostgreSQL rejects."""
    return search_term.replace("\0", "")


def get_status(item: Publishable) -> str:
    if isinstance(item, Case) and item.latest_version_id:
        if not item.published:
            return "Withdrawn"
        if item.has_unpublished_changes:
            return "Edited"
    return "Published" if item.published else "Draft"


PROVENANCE_FIELDSET = build_fieldset("Source and review", ("source_citation", "reviewed_at"))


class ContentAdmin(FormfieldMixin, ModelAdmin):
    form: type[ConflictCheckedForm] = ConflictCheckedForm
    formfield_overrides = FORMFIELD_OVERRIDES
    change_form_before_template = "content/parts/revision.html"
    delete_confirmation_template = "content/delete_confirmation.html"
    delete_selected_confirmation_template = delete_confirmation_template
    compressed_fields = False
    warn_unsaved_form = True
    list_per_page = 50

    def changeform_view(
        self, request: HttpRequest, object_id: str | None = None, *args: Any, **kwargs: Any
    ) -> Any:
        if request.method != "POST" or object_id is None:
            return super().changeform_view(request, object_id, *args, **kwargs)
        with transaction.atomic():
            if not self._lock_record(request, unquote(object_id)):
                return self._render_submitted_text(request)
            return super().changeform_view(request, object_id, *args, **kwargs)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> Any:
        return super().get_search_results(request, queryset, remove_nul_characters(search_term))

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple[Any, ...]:
        """Describe the deletion in the editor's terms. Django's version lists database rows."""
        outline: list[str | list[str]] = []
        problems = []
        for record in objs:
            outline += [str(record), list_dependents(record)]
            problems += find_deletion_problems(record)
        links = [link_problem(problem, names_case=True) for problem in problems]
        return outline, {}, set(), links

    def _lock_record(self, request: HttpRequest, object_id: str) -> bool:
        """Exclude other saves between the conflict check and the write. False if it is deleted."""
        record = self.get_object(request, object_id)
        rows = self.model.objects.select_for_update(no_key=True)
        return record is not None and rows.filter(pk=record.pk).exists()

    def _render_submitted_text(self, request: HttpRequest) -> HttpResponse:
        text_suffixes = ("source_citation", *(f"_{language}" for language in LANGUAGES))
        labels = {field.name: field.verbose_name for field in self.opts.fields}
        texts = [
            (labels.get(name, pretty_name(name)), text)
            for name, text in request.POST.items()
            if text and name.endswith(text_suffixes) and not name.startswith("initial-")
        ]
        context = {**self.admin_site.each_context(request), "title": "Not saved", "texts": texts}
        return render(request, "content/deleted_record.html", context)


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
