from django.contrib import admin
from django.urls import include, path

from accounts.admin import change_own_password
from common.views import HealthView

# Django tries the patterns in order, so the most frequent requests come first.
urlpatterns = [
    path("", include("progress.urls")),
    path("", include("content.urls")),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("legal.urls")),
    path("admin/password_change/", admin.site.admin_view(change_own_password)),
    path("admin/", include("content.admin.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.error_views.handle_bad_request"
handler403 = "common.error_views.handle_permission_denied"
handler404 = "common.error_views.handle_not_found"
handler500 = "common.error_views.handle_server_error"
