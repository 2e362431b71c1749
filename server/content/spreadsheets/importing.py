"""Imports questions or vignettes from a spreadsheet: all rows, or none."""

from collections import Counter
from collections.abc import Iterator
from copy import copy
from dataclasses import dataclass, field
from typing import Any

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import connection, transaction

from content.digests import compute_digest
from content.languages import LANGUAGES, get_translation
from content.models import ChoiceItem
from content.option_fields import read_option_fields, write_option_fields
from content.publication.item_checks import find_item_problems
from content.services.items import save_items
from content.spreadsheets.columns import list_columns, read_values
from content.spreadsheets.files import Cell
from content.spreadsheets.tables import read_table

Wording = tuple[str, ...]


@dataclass(frozen=True)
class CellError:
    row_number: int
    column: str
    message: str


@dataclass(frozen=True)
class CellChange:
    column: str
    stored_text: str
    new_text: str


@dataclass(frozen=True)
class RowChange:
    row_number: int
    item: ChoiceItem
    is_new: bool
    changed_cells: list[CellChange]


@dataclass
class ImportPlan:
    """What importing a file would do. With any error, it does nothing."""

    ignored_headings: list[str]
    errors: list[CellError] = field(default_factory=list)
    changes: list[RowChange] = field(default_factory=list)
    counts: Counter[str] = field(default_factory=Counter)

    @property
    def digest(self) -> str:
        """Differs between two plans of one file if they would replace different values."""
        return compute_digest([(row.row_number, row.changed_cells) for row in self.changes])


class StalePreviewError(Exception):
    """The stored items changed after the preview. `plan` is the current plan."""

    def __init__(self, plan: ImportPlan) -> None:
        super().__init__("previewed_digest does not match the digest of the current plan.")
        self.plan = plan


def plan_import(model: type[ChoiceItem], file: "File[bytes]") -> ImportPlan:
    """Compare `file` with the stored items, or raise `SpreadsheetError`. Writes nothing."""
    planner = ImportPlanner(model, file)
    for row_number, cells in planner.table.rows.items():
        planner.add_row(row_number, cells)
    return planner.plan


@transaction.atomic
def import_spreadsheet(
    model: type[ChoiceItem], file: "File[bytes]", *, previewed_digest: str | None = None
) -> ImportPlan:
    """Apply `file`, or raise `StalePreviewError` if its plan does not have `previewed_digest`."""
    # Holds back other writers. A second submission of the file would also find its rows new, and
    # an edit made while the plan is computed would be overwritten. The ORM has no table lock.
    # A weaker mode would admit `SELECT FOR UPDATE`, and then deadlock with that edit's write.
    with connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {model._meta.db_table} IN EXCLUSIVE MODE")
    plan = plan_import(model, file)
    if plan.errors:
        return plan
    if previewed_digest not in (None, plan.digest):
        raise StalePreviewError(plan)
    save_items(model, [change.item for change in plan.changes])
    return plan


def list_wordings(item: ChoiceItem) -> Iterator[Wording]:
    """Yield the prompt and options in each language: the identity of a row with no reference."""
    for language in LANGUAGES:
        if prompt := get_translation(item, item.PROMPT_FIELD, language):
            texts = (prompt, *sorted(get_translation(item, "options", language), key=str.casefold))
            yield tuple(" ".join(text.casefold().replace("’", "'").split()) for text in texts)


class ImportPlanner:
    def __init__(self, model: type[ChoiceItem], file: "File[bytes]") -> None:
        columns = list_columns(model)
        self.model = model
        self.table = read_table(file, columns)
        self.plan = ImportPlan(self.table.ignored_headings)
        self.column_names = {column.field: column.name for column in columns}
        self.option_fields = read_option_fields(model()).keys()
        stored_items = list(model._default_manager.all())
        self.items_by_slug = {item.slug.lower(): item for item in stored_items}
        self.items_by_wording = {
            wording: item for item in stored_items for wording in list_wordings(item)
        }
        self.row_numbers_by_identity: dict[str | Wording, int] = {}

    def add_row(self, row_number: int, cells: list[Cell]) -> None:
        values, invalid_fields = {}, set()
        for column, cell in zip(self.table.columns, cells, strict=True):
            try:
                values[column.field] = column.parse_cell(cell)
            except ValidationError as error:
                self._add_error(row_number, column.field, error.messages[0])
                invalid_fields.add(column.field)
        slug = values.pop("slug", "").lower()
        item = self._apply_values(self.model(slug=slug) if slug else self.model(), values)
        stored_item = self.items_by_slug.get(slug) if slug else self._find_by_wording(item)
        changed_cells = []
        if stored_item:
            item = self._apply_values(copy(stored_item), values)
            changed_cells = self._list_changed_cells(stored_item, values)
        self._check_repetition(row_number, item, has_reference=bool(slug))
        if stored_item and not changed_cells:
            self.plan.counts["unchanged"] += 1
            return
        for problem in find_item_problems(item):
            if problem.field not in invalid_fields:
                self._add_error(row_number, problem.field, problem.message)
        self.plan.changes.append(RowChange(row_number, item, not stored_item, changed_cells))
        self.plan.counts["updated" if stored_item else "new"] += 1

    def _apply_values(self, item: ChoiceItem, values: dict[str, str]) -> ChoiceItem:
        write_option_fields(item, values)
        for name in values.keys() - self.option_fields:
            setattr(item, name, values[name])
        return item

    def _list_changed_cells(self, item: ChoiceItem, values: dict[str, Any]) -> list[CellChange]:
        stored_values = read_values(item, self.table.columns)
        return [
            CellChange(
                column.name,
                column.format_value(stored_values[column.field]),
                column.format_value(values[column.field]),
            )
            for column in self.table.columns
            if column.field in values and values[column.field] != stored_values[column.field]
        ]

    def _find_by_wording(self, item: ChoiceItem) -> ChoiceItem | None:
        return next(filter(None, map(self.items_by_wording.get, list_wordings(item))), None)

    def _check_repetition(self, row_number: int, item: ChoiceItem, *, has_reference: bool) -> None:
        identities: list[str | Wording] = [item.slug, *list_wordings(item)]
        row_numbers = [
            self.row_numbers_by_identity.setdefault(key, row_number) for key in identities
        ]
        first_row_number = row_numbers[0] if has_reference else min(row_numbers)
        if first_row_number != row_number:
            self._add_error(row_number, "slug", f"Row {first_row_number} holds the same item.")

    def _add_error(self, row_number: int, field_name: str, message: str) -> None:
        self.plan.errors.append(CellError(row_number, self.column_names[field_name], message))
