from django.contrib import admin
from django.urls import path

from content.admin import case_pages, report_pages
from content.admin.spreadsheet_pages import ImportPage
from content.models import Question, Vignette

CASE_PATH = "content/case/<uuid:case_id>"

ROUTES = {
    "case_events": (f"{CASE_PATH}/events/", case_pages.EventsPage.as_view()),
    "case_preview": (f"{CASE_PATH}/preview/", case_pages.PreviewPage.as_view()),
    "case_publication": (f"{CASE_PATH}/publication/", case_pages.PublicationPage.as_view()),
    "case_publish": (f"{CASE_PATH}/publish/", case_pages.handle_publish),
    "case_unpublish": (f"{CASE_PATH}/unpublish/", case_pages.handle_unpublish),
    "case_duplicate": (f"{CASE_PATH}/duplicate/", case_pages.handle_duplicate),
    "case_synonym": (f"{CASE_PATH}/synonym/", report_pages.SynonymPage.as_view()),
    "case_image": ("content/images/<slug:image_id>", case_pages.serve_image),
    "question_import": ("content/question/import/", ImportPage.as_view(model=Question)),
    "vignette_import": ("content/vignette/import/", ImportPage.as_view(model=Vignette)),
    "unmatched_questions": ("reports/unmatched/", report_pages.UnmatchedQuestionsPage.as_view()),
    "question_results": ("reports/results/", report_pages.QuestionResultsPage.as_view()),
}

app_name = "editing"
urlpatterns = [
    path(route, admin.site.admin_view(view), name=name) for name, (route, view) in ROUTES.items()
]
