from typing import Any

from django.db.models import Count, Q
from django.http import HttpRequest
from django.urls import reverse

from content.admin.base import STATUS_TONES, get_status
from content.admin.case_navigation import PartList, PartRow
from content.admin.links import get_change_url
from content.languages import get_any_translation
from content.models import Case, HistoryTopic, Question, Sheet, Vignette

MAX_LISTED_CASE_COUNT = 10


def add_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    if not request.user.has_perm("content.view_case"):
        return context
    context["kinds"] = [
        {
            "meta": model._meta,
            **model.objects.aggregate(
                published_count=Count("pk", filter=Q(published=True)),
                draft_count=Count("pk", filter=Q(published=False)),
            ),
        }
        for model in (Case, Vignette, Sheet, Question, HistoryTopic)
    ]
    cases = Case.objects.filter(has_unpublished_changes=True).order_by("-updated_at")
    context["part_list"] = PartList(
        "cases",
        "Cases with unpublished work",
        [_describe_case(case) for case in cases[:MAX_LISTED_CASE_COUNT]],
        empty_text="None. Every case is published as it was last edited.",
        add_label="Add case",
        add_url=reverse("admin:content_case_add"),
    )
    return context


def _describe_case(case: Case) -> PartRow:
    status = get_status(case)
    summary = get_any_translation(case, "summary")
    return PartRow(get_change_url(case), str(case), summary, [(status, STATUS_TONES[status])])
