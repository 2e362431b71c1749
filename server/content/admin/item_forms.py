from copy import copy
from typing import Any

from django import forms
from django.forms.models import construct_instance
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget, UnfoldAdminTextInputWidget

from content.admin.conflicts import ConflictCheckedForm
from content.admin.fields import TEXT_ERROR_MESSAGES
from content.languages import LANGUAGE_NAMES
from content.models import ChoiceItem, Publishable
from content.models.items import OPTION_LETTERS
from content.option_fields import get_option_field, read_option_fields, write_option_fields
from content.publication.item_checks import find_item_problems
from content.services.topics import find_keyword_removal_problems, find_withdrawal_problems


class ItemForm(ConflictCheckedForm):
    """Saves a draft in any state, and a published item only if it passes the checks."""

    def clean_slug(self) -> str:
        # Spreadsheets match references without regard to letter case.
        return str(self.cleaned_data["slug"]).lower()

    def clean(self) -> dict[str, Any]:
        super().clean()
        item: Publishable = construct_instance(self, copy(self.instance))
        problems = find_item_problems(item) if item.published else find_withdrawal_problems(item)
        for problem in [*problems, *find_keyword_removal_problems(item)]:
            if not self.has_error(problem.field):
                self.add_error(problem.field, problem.message)
        return self.cleaned_data


class ChoiceItemForm(ItemForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial = {**self.initial, **read_option_fields(self.instance)}

    def clean_correct_indexes(self) -> list[int]:
        return sorted(set(self.cleaned_data["correct_indexes"]))

    def clean(self) -> dict[str, Any]:
        write_option_fields(self.instance, self.cleaned_data)
        return super().clean()


def build_choice_item_form(model: type[ChoiceItem]) -> type[ChoiceItemForm]:
    """Return a form with a field for each of the model's options in each language."""
    letters = list(enumerate(OPTION_LETTERS[: model.MAX_OPTION_COUNT]))
    fields: dict[str, forms.Field] = {
        get_option_field(index, language): forms.CharField(
            label=f"Option {letter} ({language_name})",
            required=False,
            widget=UnfoldAdminTextInputWidget,
            error_messages=TEXT_ERROR_MESSAGES,
        )
        for index, letter in letters
        for language, language_name in LANGUAGE_NAMES.items()
    }
    fields["correct_indexes"] = forms.TypedMultipleChoiceField(
        label="Correct",
        choices=letters,
        coerce=int,
        required=False,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
    )
    return type(f"{model.__name__}Form", (ChoiceItemForm,), fields)
