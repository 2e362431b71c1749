from django.urls import path

from content.api import views

urlpatterns = [
    path("cases", views.CaseListView.as_view()),
    path("cases/<uuid:id>", views.CaseDetailView.as_view()),
    path("cases/<uuid:case_id>/images/<slug:id>", views.CaseImageView.as_view()),
    path("history-topics", views.TopicListView.as_view()),
    path("questions", views.QuestionListView.as_view()),
    path("sheets", views.SheetListView.as_view()),
    path("vignettes", views.VignetteListView.as_view()),
]
