from django.contrib import admin

from content.admin import case_parts, cases, items, topics

__all__ = ["case_parts", "cases", "items", "topics"]

admin.site.index_template = "content/dashboard.html"
admin.site.index_title = "Dashboard"
