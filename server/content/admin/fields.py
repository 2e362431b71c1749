import re
from typing import Any

from django import forms
from django.contrib.postgres.fields import ArrayField
from django.db import models
from unfold.widgets import INPUT_CLASSES, UnfoldAdminTextareaWidget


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
