from django.urls import path

from progress import views

urlpatterns = [
    path("attempts/<uuid:id>", views.CaseAttemptView.as_view()),
    path("flash-sessions/<uuid:id>", views.FlashSessionView.as_view()),
    path("quiz-attempts/<uuid:id>", views.QuizAttemptView.as_view()),
    path("notes/<uuid:id>", views.SheetNoteView.as_view()),
    path("changes", views.ChangeListView.as_view()),
]
