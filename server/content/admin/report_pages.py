from datetime import timedelta
from typing import Any

from django import forms
from django.contrib import messages
from django.core.paginator import Paginator
from django.db.models import Q
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextInputWidget

from common.choices import Specialty
from content.admin.case_forms import limit_choices
from content.admin.case_pages import CasePage
from content.admin.pages import AdminPage
from content.languages import LANGUAGE_NAMES
from content.models import Case, HistoryTopic, Step
from content.reports import count_unmatched_questions, list_question_results
from content.services.topics import add_topic_keyword

ROWS_PER_PAGE = 50


class UnmatchedFilterForm(forms.Form):
    case = forms.ModelChoiceField(
        Case.objects.all(), required=False, empty_label="All cases", widget=UnfoldAdminSelectWidget
    )
    period = forms.TypedChoiceField(
        choices=[("", "All time"), (7, "Last 7 days"), (30, "Last 30 days")],
        coerce=lambda day_count: timezone.now() - timedelta(days=int(day_count)),
        required=False,
        widget=UnfoldAdminSelectWidget,
    )


class SpecialtyFilterForm(forms.Form):
    specialty = forms.ChoiceField(
        choices=[("", "All specialties"), *Specialty.choices],
        required=False,
        widget=UnfoldAdminSelectWidget,
    )


class SynonymForm(forms.Form):
    keyword = forms.CharField(
        max_length=300,
        help_text="Keep only the words that name the topic.",
        widget=UnfoldAdminTextInputWidget,
    )
    language = forms.ChoiceField(choices=LANGUAGE_NAMES.items(), widget=UnfoldAdminSelectWidget)
    topic = forms.ModelChoiceField(
        HistoryTopic.objects.none(),
        empty_label="Choose a topic",
        help_text="The topics to which this case has a reply. If none fits, add a history item"
        " or a default reply to the case instead.",
        widget=UnfoldAdminSelectWidget,
    )


def read_filters(form: forms.Form) -> dict[str, Any]:
    """Return the valid filters. The form shows an error beside each other one."""
    form.full_clean()
    return form.cleaned_data


class UnmatchedQuestionsPage(AdminPage):
    template_name = "content/unmatched_questions.html"
    title = "Unmatched history questions"
    permission_required = "content.view_case"

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        form = UnmatchedFilterForm(self.request.GET)
        filters = read_filters(form)
        rows = count_unmatched_questions(case=filters.get("case"), since=filters.get("period"))
        page = Paginator(rows, ROWS_PER_PAGE).get_page(self.request.GET.get("page"))
        cases = Case.objects.in_bulk({row["case_id"] for row in page})
        for row in page:
            row["case"] = cases[row["case_id"]]
        return super().get_context_data(form=form, page=page)


class SynonymPage(CasePage):
    template_name = "content/add_synonym.html"
    title = "Add a synonym"
    permission_required = "content.change_historytopic"
    tab = Step.HISTORY

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        form = self._build_form(initial=request.GET.dict())
        return self.render_to_response(self.get_context_data(form=form))

    def post(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        form = self._build_form(data=request.POST)
        if not form.is_valid():
            return self.render_to_response(self.get_context_data(form=form))
        topic, keyword = form.cleaned_data["topic"], form.cleaned_data["keyword"]
        add_topic_keyword(topic.pk, form.cleaned_data["language"], keyword)
        messages.success(request, f"“{keyword}” is now a keyword of “{topic}”, in every case.")
        return redirect("editing:unmatched_questions")

    def _build_form(self, **options: Any) -> SynonymForm:
        form = SynonymForm(**options)
        is_answered = Q(pk__in=self.case.default_topics.all()) | Q(
            pk__in=self.case.nodes.values("options__topic")
        )
        limit_choices(form, "topic", HistoryTopic.objects.filter(is_answered))
        return form


class QuestionResultsPage(AdminPage):
    template_name = "content/question_results.html"
    title = "Question results"
    permission_required = "content.view_question"

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        form = SpecialtyFilterForm(self.request.GET)
        results = list_question_results(**read_filters(form))
        page = Paginator(results, ROWS_PER_PAGE).get_page(self.request.GET.get("page"))
        return super().get_context_data(form=form, page=page)
