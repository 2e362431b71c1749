from django.contrib import admin
from django.urls import include, path

from common.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("legal.urls")),
    path("", include("progress.urls")),
    path("", include("content.urls")),
    path("admin/", include("content.admin.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
