"""Optimistic locking for content forms.

A form carries a digest of each value that was stored when it was opened. Comparing values, and not
a row's timestamp, means that an edit outside the form's fields causes no conflict.
"""

from collections.abc import Iterable
from typing import Any, cast

from django import forms
from django.forms.formsets import DELETION_FIELD_NAME
from django.http import QueryDict

from content.digests import compute_digest

REVISION_FIELD = "revision"
CONFLICT_MESSAGE = (
    "Not saved yet: another editor, or you in another tab, changed this since you opened it."
    " What you typed is still here. Check the fields in red, then save again."
)
MERGED_MESSAGE = "Changed since you opened the page. The field now holds the new value."
CONTESTED_MESSAGE = "Saving again replaces this value, saved since you opened the page:\n{}"
DELETED_MESSAGE = (
    "Not saved yet: this row was deleted since you opened the page. Remove it, or save again to"
    " put it back."
)


class RevisionField(forms.JSONField):
    """Maps field names to digests. A refused form shows the conflicts and gets current digests."""

    widget = forms.HiddenInput

    def bound_data(self, data: Any, initial: Any) -> Any:
        return initial

    def has_changed(self, initial: Any, data: Any) -> bool:
        return False


class ConflictCheckedForm(forms.ModelForm[Any]):
    """Refuses to overwrite a value that was stored after the form was opened."""

    data: QueryDict
    revision = RevisionField(required=False)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # A callable, because subclasses add to `initial` after this constructor.
        self.fields[REVISION_FIELD].initial = self.compute_revision

    def clean(self) -> dict[str, Any]:
        super().clean()
        opened_revision = self.cleaned_data.get(REVISION_FIELD) or {}
        if opened_revision and self.instance._state.adding:
            self.add_error(None, DELETED_MESSAGE)
        for name, stored_digest in self.compute_revision().items():
            if stored_digest != opened_revision.get(name):
                self.check_changed_field(name, stored_digest, opened_revision.get(name))
        return self.cleaned_data

    def check_changed_field(self, name: str, stored_digest: str, opened_digest: str | None) -> None:
        """Report the stored change to `name`, unless the editor submitted the same value."""
        submitted_value = self.cleaned_data.get(name, self[name].data)
        submitted_digest = compute_digest(self._serialize(name, submitted_value))
        if submitted_digest == opened_digest:
            self._show_stored_value(name)
            self.add_conflict(name, MERGED_MESSAGE)
        elif submitted_digest != stored_digest:
            self.add_conflict(name, CONTESTED_MESSAGE.format(self._describe_stored_value(name)))

    def add_conflict(self, name: str, message: str) -> None:
        if CONFLICT_MESSAGE not in self.non_field_errors():
            self.add_error(None, CONFLICT_MESSAGE)
        self.add_error(name, message)
        # A formset ignores the errors of a row that is marked for deletion.
        self.cleaned_data.pop(DELETION_FIELD_NAME, None)

    def compute_revision(self) -> dict[str, str]:
        if self.instance._state.adding:
            return {}
        return {
            name: compute_digest(self._serialize(name, self.initial.get(name)))
            for name, field in self.fields.items()
            if not field.widget.is_hidden
        }

    def _describe_stored_value(self, name: str) -> str:
        field, values = self.fields[name], self._serialize(name, self.initial.get(name))
        if isinstance(field, forms.BooleanField):
            return "on" if self.initial.get(name) else "off"
        if isinstance(field, forms.ChoiceField):
            # A model choice has an `instance`, whose name is shorter than its label can be.
            choices = cast("Iterable[tuple[Any, str]]", field.choices)
            values = [
                str(getattr(value, "instance", label))
                for value, label in choices
                if str(value) in values
            ]
        return ", ".join(f"“{value}”" for value in values) or "empty"

    def _show_stored_value(self, name: str) -> None:
        self.data = self.data.copy()
        self.data.setlist(self.add_prefix(name), self._serialize(name, self.initial.get(name)))

    def _serialize(self, name: str, value: Any) -> list[str]:
        """Return `value` as the strings that a browser submits for the field `name`."""
        prepared = self.fields[name].prepare_value(value)
        values = prepared if isinstance(prepared, list) else [prepared]
        return sorted(str(value).strip() for value in values if value not in (None, ""))
