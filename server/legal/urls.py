from django.urls import re_path

from legal import views

urlpatterns = [
    re_path(
        r"^legal/(?P<language>en|fr)/(?P<page>privacy|terms|account-deletion)$",
        views.show_legal_page,
        name="legal-page",
    ),
]
