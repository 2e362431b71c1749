from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse

from content.admin.base import (
    PROVENANCE_FIELDSET,
    Fieldset,
    PublishableAdmin,
    build_fieldset,
    build_search_fields,
    pair_translations,
)
from content.admin.item_forms import ItemForm, build_choice_item_form
from content.admin.spreadsheet_pages import build_export_response
from content.languages import LANGUAGES
from content.models import ChoiceItem, Publishable, Question, Sheet, Vignette
from content.models.items import MAX_VIGNETTE_LENGTH
from content.option_fields import get_option_field
from content.publication.item_checks import list_item_languages
from content.services.items import delete_items, save_item
from content.spreadsheets.exporting import COMMA_CSV, SEMICOLON_CSV, XLSX

PUBLICATION_FIELDSET = build_fieldset(
    "Publication",
    ("specialty", "slug"),
    ("published", "premium"),
    description="While it is published, each save reaches learners at once.",
)


def build_options_fieldset(model: type[ChoiceItem], description: str) -> Fieldset:
    rows = [
        tuple(get_option_field(index, language) for language in LANGUAGES)
        for index in range(model.MAX_OPTION_COUNT)
    ]
    return build_fieldset("Options", *rows, "correct_indexes", description=description)


class UnversionedAdmin(PublishableAdmin):
    form: type[ItemForm] = ItemForm

    @admin.display(description="complete in")
    def show_languages(self, item: Publishable) -> str:
        return ", ".join(list_item_languages(item)).upper()

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        save_item(obj, was_published=form.initial.get("published", False))

    def delete_model(self, request: HttpRequest, obj: Publishable) -> None:
        delete_items(self.model.objects.filter(pk=obj.pk))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        delete_items(queryset)


class ItemAdmin(UnversionedAdmin):
    list_display = ("__str__", "specialty", "show_access", "show_languages", "show_status")
    list_filter = ("published", "specialty", "premium", ("reviewed_at", admin.EmptyFieldListFilter))

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> tuple[str, ...]:
        # Spreadsheets and library files identify an item by its slug.
        return ("slug",) if obj else ()


@admin.register(Sheet)
class SheetAdmin(ItemAdmin):
    search_fields = ("slug", *build_search_fields("title", *Sheet.SECTION_FIELDS))
    fieldsets = (
        build_fieldset(
            "Text",
            *pair_translations("title", *Sheet.SECTION_FIELDS),
            description="Write for a phone: short paragraphs, lists that start with “-” or “1.”,"
            " and **bold** between double asterisks.",
        ),
        PUBLICATION_FIELDSET,
        PROVENANCE_FIELDSET,
    )


class ChoiceItemAdmin(ItemAdmin):
    actions = (*ItemAdmin.actions, "export_xlsx", "export_comma_csv", "export_semicolon_csv")
    autocomplete_fields = ("related_sheet",)
    change_list_template = "content/choice_item_list.html"

    @admin.action(description="Export as XLSX", permissions=["view"])
    def export_xlsx(self, request: HttpRequest, queryset: QuerySet[Any]) -> HttpResponse:
        return build_export_response(queryset, XLSX)

    @admin.action(description="Export as CSV (commas)", permissions=["view"])
    def export_comma_csv(self, request: HttpRequest, queryset: QuerySet[Any]) -> HttpResponse:
        return build_export_response(queryset, COMMA_CSV)

    @admin.action(description="Export as CSV (semicolons, French Excel)", permissions=["view"])
    def export_semicolon_csv(self, request: HttpRequest, queryset: QuerySet[Any]) -> HttpResponse:
        return build_export_response(queryset, SEMICOLON_CSV)


@admin.register(Vignette)
class VignetteAdmin(ChoiceItemAdmin):
    form = build_choice_item_form(Vignette)
    search_fields = ("slug", *build_search_fields("text", "options", "explanation"))
    fieldsets = (
        build_fieldset(
            "Vignette",
            *pair_translations("text"),
            description=f"At most {MAX_VIGNETTE_LENGTH} characters: the learner has 60 seconds.",
        ),
        build_options_fieldset(Vignette, "Four diagnoses, of which exactly one is correct."),
        build_fieldset(
            "Feedback", *pair_translations("explanation"), ("related_sheet", "must_not_miss")
        ),
        PUBLICATION_FIELDSET,
        PROVENANCE_FIELDSET,
    )


@admin.register(Question)
class QuestionAdmin(ChoiceItemAdmin):
    form = build_choice_item_form(Question)
    search_fields = ("slug", *build_search_fields("stem", "options", "explanation"))
    fieldsets = (
        build_fieldset("Question", *pair_translations("stem")),
        build_options_fieldset(
            Question,
            "Two to six options, of which one or several are correct. The app shuffles them,"
            " so never refer to an option by its letter or position.",
        ),
        build_fieldset("Feedback", *pair_translations("explanation"), "related_sheet"),
        PUBLICATION_FIELDSET,
        PROVENANCE_FIELDSET,
    )
