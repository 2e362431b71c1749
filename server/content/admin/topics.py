from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from content.admin.base import (
    build_fieldset,
    build_search_fields,
    pair_translations,
    remove_nul_characters,
)
from content.admin.items import UnversionedAdmin
from content.admin.layouts import KEYWORDS_HELP
from content.models import HistoryTopic
from content.services.topics import mark_topic_cases_edited


@admin.register(HistoryTopic)
class HistoryTopicAdmin(UnversionedAdmin):
    list_display = ("__str__", "label_fr", "default_reply_en", "show_status")
    list_filter = ("published", ("default_reply_en", admin.EmptyFieldListFilter))
    search_fields = ("id", *build_search_fields("label", "keywords"))
    fieldsets = (
        build_fieldset("Topic", *pair_translations("label"), ("id", "published")),
        build_fieldset(
            "Keywords",
            *pair_translations("keywords"),
            description=f"{KEYWORDS_HELP} A change applies to every case as soon as you save.",
        ),
        build_fieldset(
            "Default reply",
            *pair_translations("default_reply"),
            description="A plain negative or normal answer, which a case can choose to use."
            " A change reaches learners when that case is published again.",
        ),
    )

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[HistoryTopic], search_term: str
    ) -> tuple[QuerySet[HistoryTopic], bool]:
        """List matching labels first, since a topic's keywords can mention other topics."""
        search_term = remove_nul_characters(search_term)
        topics, may_have_duplicates = super().get_search_results(request, queryset, search_term)
        if search_term:
            is_label_match = Q(label_en__folded__contains=search_term) | Q(
                label_fr__folded__contains=search_term
            )
            topics = topics.alias(is_label_match=is_label_match).order_by(
                "-is_label_match", *topics.query.order_by, "label_en"
            )
        return topics, may_have_duplicates

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> tuple[str, ...]:
        return ("id",) if obj else ()

    def save_model(self, request: HttpRequest, obj: HistoryTopic, form: Any, change: bool) -> None:
        mark_topic_cases_edited([obj])
        super().save_model(request, obj, form, change)
