import re
from typing import Any

from django import forms
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.http import HttpRequest
from unfold.mixins import BaseModelAdminMixin
from unfold.widgets import INPUT_CLASSES, UnfoldAdminTextareaWidget

TEXT_ERROR_MESSAGES = {
    "max_length": "The text has %(show_value)d characters; the limit is %(limit_value)d.",
    "null_characters_not_allowed": "The text has an unreadable character, shown as �."
    " Type that word again.",
}


class MultilineField(forms.CharField):
    """Stores a line break as one character, where browsers submit two."""

    def to_python(self, value: Any) -> str:
        return "\n".join((super().to_python(value) or "").splitlines())


class TermListField(forms.CharField):
    """A list of terms, typed one a line or with commas between them."""

    def __init__(self, *, base_field: forms.Field, **options: Any) -> None:
        super().__init__(**options)

    def prepare_value(self, value: Any) -> Any:
        return "\n".join(value) if isinstance(value, list) else value

    def clean(self, value: Any) -> list[str]:
        # A comma before a digit is a decimal comma.
        terms = (term.strip() for term in re.split(r"[\n;]|,(?!\d)", super().clean(value)))
        return list(dict.fromkeys(filter(None, terms)))


FORMFIELD_OVERRIDES = {
    models.TextField: {
        "form_class": MultilineField,
        "widget": UnfoldAdminTextareaWidget({"rows": 3}),
    },
    ArrayField: {"form_class": TermListField, "widget": UnfoldAdminTextareaWidget({"rows": 3})},
    # The browser's date input shows the editor's own order of day and month.
    models.DateField: {
        "widget": forms.DateInput({"type": "date", "class": " ".join(INPUT_CLASSES)}, "%Y-%m-%d")
    },
}


class FormfieldMixin(BaseModelAdminMixin):
    """Adjusts the form fields that an admin or an inline builds from its model."""

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **options: Any) -> Any:
        if db_field.choices and not db_field.has_default():
            # Without an empty choice, the browser selects the first one for the editor.
            options["choices"] = db_field.get_choices(blank_choice=[("", "Choose")])
        field = super().formfield_for_dbfield(db_field, request, **options)
        if field is None:
            return None
        if db_field.is_relation:
            # Related content is edited on its own page, never in a pop-up.
            field.widget = field.widget.widget
        # The browser would truncate pasted text silently. The server reports the excess instead.
        field.widget.attrs.pop("maxlength", None)
        field.error_messages |= TEXT_ERROR_MESSAGES
        return field
