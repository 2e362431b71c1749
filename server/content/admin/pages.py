from typing import Any

from django.contrib import admin
from django.contrib.auth.mixins import PermissionRequiredMixin
from django.views.generic import TemplateView


class AdminPage(PermissionRequiredMixin, TemplateView):
    """A page in the admin's frame that is not a model's list or form."""

    title: str

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        return {**admin.site.each_context(self.request), "title": self.title, **context}
