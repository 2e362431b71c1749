from django.urls import path, re_path

from accounts import views
from accounts.models import CodePurpose

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/magic-link", views.CodeRequestView.as_view(purpose=CodePurpose.VERIFY)),
    path("auth/verify", views.VerifyView.as_view()),
    path("auth/reset", views.CodeRequestView.as_view(purpose=CodePurpose.RESET)),
    path("auth/reset/confirm", views.ResetConfirmView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    re_path(
        r"^link/(?P<language>en|fr)/(?P<purpose>verify|reset)$",
        views.show_code_link,
        name="code-link",
    ),
]
