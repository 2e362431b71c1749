from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from content.admin.base import (
    PROVENANCE_FIELDSET,
    VITAL_SIGN_ROWS,
    PublishableAdmin,
    build_fieldset,
    build_search_fields,
    pair_translations,
)
from content.admin.case_forms import CaseForm
from content.admin.case_navigation import build_case_context
from content.admin.links import get_change_url
from content.models import Case, Step
from content.services.drafts import create_case_steps, save_case
from content.services.versions import publish_cases


@admin.register(Case)
class CaseAdmin(PublishableAdmin):
    form = CaseForm
    change_form_template = "content/case_form.html"
    list_display = (
        "__str__",
        "specialty",
        "difficulty",
        "show_access",
        "updated_at",
        "show_status",
    )
    list_filter = (
        *("published", "has_unpublished_changes", "specialty", "difficulty", "premium"),
        ("reviewed_at", admin.EmptyFieldListFilter),
    )
    search_fields = ("slug", *build_search_fields("title", "summary", "expert_summary"))
    autocomplete_fields = ("related_sheets", "similar_cases")
    fieldsets = (
        build_fieldset(
            "In the library",
            *pair_translations("title", "summary", "patient_summary"),
            ("specialty", "difficulty", "premium"),
            description="Everyone sees this before opening the case. Give the complaint and the"
            " patient (“Woman, 34”), never the diagnosis.",
        ),
        build_fieldset(
            "On arrival",
            *pair_translations("setting"),
            ("age_group", "cost_budget"),
            *VITAL_SIGN_ROWS,
            description="Give all six vital signs, or none.",
        ),
        build_fieldset(
            "In the debrief",
            *pair_translations("expert_summary"),
            ("related_sheets", "similar_cases"),
            description="How an expert would sum up the problem and reason, in a few sentences.",
        ),
        PROVENANCE_FIELDSET,
    )

    def publish_queryset(self, queryset: QuerySet[Case]) -> None:
        publish_cases(queryset)

    def has_delete_permission(self, request: HttpRequest, obj: Case | None = None) -> bool:
        """A case that learners may have started is unpublished instead."""
        has_version = obj is not None and obj.latest_version_id is not None
        return not has_version and super().has_delete_permission(request, obj)

    def get_actions(self, request: HttpRequest) -> dict[str, Any]:
        actions: dict[str, Any] = super().get_actions(request)
        actions.pop("delete_selected", None)
        return actions

    def save_model(self, request: HttpRequest, obj: Case, form: Any, change: bool) -> None:
        save_case(obj, is_edited=form.has_changed())
        if not change:
            create_case_steps(obj)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **options: Any
    ) -> Any:
        if case := options["obj"]:
            context |= build_case_context(case, "overview")
        return super().render_change_form(request, context, **options)

    def response_add(self, request: HttpRequest, obj: Case) -> HttpResponse:
        messages.success(request, "The case is created. Now write its five steps.")
        return redirect(get_change_url(obj.nodes.get(step=Step.HISTORY)))

    def response_change(self, request: HttpRequest, obj: Case) -> HttpResponse:
        messages.success(request, f"“{obj}” is saved.")
        return redirect(get_change_url(obj))
