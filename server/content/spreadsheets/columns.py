from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from content.languages import get_translated_names
from content.models import ChoiceItem, Sheet, Vignette
from content.models.items import OPTION_LETTERS
from content.option_fields import read_option_fields
from content.spreadsheets import cells
from content.spreadsheets.files import Cell


@dataclass(frozen=True)
class Column:
    """A spreadsheet column. `field` is a model attribute or an option field."""

    name: str
    field: str
    parse_cell: Callable[[Cell], Any]
    format_value: Callable[[Any], str] = lambda value: str(value or "")
    is_required: bool = False


def list_columns(model: type[ChoiceItem]) -> list[Column]:
    prompt_fields = get_translated_names(model.PROMPT_FIELD)
    return [
        _build_validated_column("reference", model._meta.get_field("slug")),
        Column("specialty", "specialty", cells.parse_specialty, is_required=True),
        _build_boolean_column("premium"),
        *map(_build_text_column, (*prompt_fields, *read_option_fields(model()))),
        Column(
            "correct",
            "correct_indexes",
            cells.parse_correct_indexes,
            _format_letters,
            is_required=True,
        ),
        *([_build_boolean_column("must_not_miss")] if model is Vignette else []),
        *map(_build_text_column, get_translated_names("explanation")),
        _build_sheet_column(),
        _build_validated_column("source", model._meta.get_field("source_citation")),
        Column("review_date", "reviewed_at", cells.parse_date),
    ]


def read_values(item: ChoiceItem, columns: list[Column]) -> dict[str, Any]:
    """Return the item's value for the field of each column."""
    values = vars(item) | read_option_fields(item)
    return {column.field: values[column.field] for column in columns}


def _format_letters(indexes: list[int]) -> str:
    return ",".join(OPTION_LETTERS[index] for index in indexes)


def _build_text_column(field: str) -> Column:
    return Column(field, field, partial(cells.parse_text, language=field.rpartition("_")[2]))


def _build_boolean_column(field: str) -> Column:
    return Column(field, field, cells.parse_boolean, lambda value: "yes" if value else "no")


def _build_validated_column(name: str, model_field: Any) -> Column:
    def parse_cell(cell: Cell) -> str:
        text = cells.parse_text(cell)
        model_field.run_validators(text)
        return text

    return Column(name, model_field.name, parse_cell)


def _build_sheet_column() -> Column:
    slugs_by_id = dict(Sheet.objects.values_list("pk", "slug"))
    ids_by_slug = {slug.lower(): sheet_id for sheet_id, slug in slugs_by_id.items()}

    def parse_cell(cell: Cell) -> UUID | None:
        slug = cells.parse_text(cell)
        if slug and slug.lower() not in ids_by_slug:
            raise ValidationError(f"No sheet has the reference “{slug}”.")
        return ids_by_slug.get(slug.lower())

    return Column(
        "related_sheet", "related_sheet_id", parse_cell, lambda value: slugs_by_id.get(value, "")
    )
