from functools import cached_property
from typing import Any
from uuid import UUID

from django.contrib import messages
from django.contrib.auth.decorators import permission_required
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.views.decorators.http import require_POST

from content.admin.case_navigation import build_case_context, list_events
from content.admin.links import get_change_url, link_problem
from content.admin.pages import AdminPage
from content.api.views import build_image_response
from content.languages import LANGUAGE_NAMES, LANGUAGES, get_translation
from content.models import Case, CaseImage, Step
from content.publication.case_checks import find_case_problems
from content.publication.case_text import find_missing_case_text
from content.publication.drafts import load_case_draft
from content.publication.problems import PublicationError
from content.publication.snapshots import (
    DEFAULT_OPTION_PREFIX,
    serialize_case_body,
    serialize_case_metadata,
)
from content.services.drafts import duplicate_case
from content.services.items import unpublish_items
from content.services.versions import publish_case


class CasePage(AdminPage):
    permission_required = "content.view_case"
    tab: str

    @cached_property
    def case(self) -> Case:
        return get_object_or_404(Case, pk=self.kwargs["case_id"])

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        return super().get_context_data(
            **build_case_context(self.case, self.tab),
            opts=Case._meta,
            original=self.case,
            **context,
        )


class EventsPage(CasePage):
    template_name = "content/case_events.html"
    title = "Events"
    tab = Step.EVENT

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        return super().get_context_data(part_list=list_events(self.case))


class PreviewPage(CasePage):
    """Shows the JSON that publishing the draft would freeze."""

    template_name = "content/case_preview.html"
    title = "Preview"
    tab = "preview"

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        language = self._choose_language()
        body = serialize_case_body(load_case_draft(self.case.pk), language)
        nodes = {node["id"]: node for node in body["nodes"]}
        options = {option["id"]: option for node in nodes.values() for option in node["options"]}
        for node in nodes.values():
            node["heading"] = node["title"] or Step(node["step"]).label
        for option in options.values():
            option["isDefault"] = option["id"].startswith(DEFAULT_OPTION_PREFIX)
            option["event"] = nodes.get(option["nextNodeId"])
        for diagnosis in body["diagnoses"]:
            for evidence in diagnosis["evidence"]:
                evidence["option"] = options.get(evidence["optionId"])
        return super().get_context_data(
            preview=serialize_case_metadata(self.case, language) | body,
            preview_language=language,
            language_names=LANGUAGE_NAMES,
        )

    def _choose_language(self) -> str:
        if self.request.GET.get("language") in LANGUAGES:
            return self.request.GET["language"]
        return max(
            LANGUAGES, key=lambda language: bool(get_translation(self.case, "title", language))
        )


class PublicationPage(CasePage):
    template_name = "content/case_publication.html"
    title = "Publication"
    tab = "publication"

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        draft = load_case_draft(self.case.pk)
        return super().get_context_data(
            problems=[link_problem(problem) for problem in find_case_problems(draft)],
            missing_text={
                name: [link_problem(problem) for problem in find_missing_case_text(draft, language)]
                for language, name in LANGUAGE_NAMES.items()
            },
            versions=self.case.versions.defer("body").order_by("-number"),
        )


@require_POST
@permission_required("content.change_case", raise_exception=True)
def handle_publish(request: HttpRequest, case_id: UUID) -> HttpResponse:
    try:
        version = publish_case(get_object_or_404(Case, pk=case_id).pk)
    except PublicationError:
        messages.error(request, "The case was not published. Fix the problems below first.")
    else:
        messages.success(request, f"{version} is published.")
    return redirect("editing:case_publication", case_id)


@require_POST
@permission_required("content.change_case", raise_exception=True)
def handle_unpublish(request: HttpRequest, case_id: UUID) -> HttpResponse:
    unpublish_items(Case.objects.filter(pk=case_id))
    messages.success(request, "The case is unpublished. Learners who started it can finish it.")
    return redirect("editing:case_publication", case_id)


@require_POST
@permission_required("content.add_case", raise_exception=True)
def handle_duplicate(request: HttpRequest, case_id: UUID) -> HttpResponse:
    copy = duplicate_case(get_object_or_404(Case, pk=case_id))
    messages.success(request, "You are now editing the copy, which is a draft.")
    return redirect(get_change_url(copy))


@permission_required("content.view_case", raise_exception=True)
def serve_image(request: HttpRequest, image_id: str) -> HttpResponse:
    return build_image_response(get_object_or_404(CaseImage, pk=image_id))
