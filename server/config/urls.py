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

handler400 = "common.error_views.handle_bad_request"
handler403 = "common.error_views.handle_permission_denied"
handler404 = "common.error_views.handle_not_found"
handler500 = "common.error_views.handle_server_error"
