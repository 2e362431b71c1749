"""Finds the header and the data rows of an uploaded file."""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from django.core.files import File
from openpyxl.utils import get_column_letter

from content.spreadsheets.cells import fold_name
from content.spreadsheets.columns import Column
from content.spreadsheets.files import (
    MAX_FILE_MEGABYTES,
    Cell,
    QuotationError,
    SpreadsheetError,
    read_candidate_tables,
)

MAX_ROW_COUNT = 10_000
MAX_HEADER_ROW_NUMBER = 20
MIN_HEADER_COLUMN_COUNT = 2

NumberedRows = Iterator[tuple[int, list[Cell]]]


@dataclass(frozen=True)
class Table:
    """`rows` maps the row number that a spreadsheet shows to the cells under `columns`."""

    columns: list[Column]
    rows: dict[int, list[Cell]]
    ignored_headings: list[str]


def read_table(file: "File[bytes]", known_columns: list[Column]) -> Table:
    if file.size == 0:
        raise SpreadsheetError("The file is empty.")
    if file.size > MAX_FILE_MEGABYTES * 1024**2:
        raise SpreadsheetError(f"The file is larger than {MAX_FILE_MEGABYTES} MB.")
    columns_by_name = {fold_name(column.name): column for column in known_columns}
    headings, numbered_rows = _find_header(file.read(), set(columns_by_name))
    columns = {
        index: columns_by_name[fold_name(heading)]
        for index, heading in headings.items()
        if fold_name(heading) in columns_by_name
    }
    for column in known_columns:
        occurrence_count = list(columns.values()).count(column)
        if occurrence_count > 1:
            raise SpreadsheetError(f"The header has the column “{column.name}” more than once.")
        if column.is_required and occurrence_count == 0:
            raise SpreadsheetError(f"The header has no column “{column.name}”.")

    rows: dict[int, list[Cell]] = {}
    for row_number, row in numbered_rows:
        cells = _get_filled_cells(row)
        if unheaded_indexes := cells.keys() - headings.keys():
            raise SpreadsheetError(
                f"Row {row_number} has a value in column"
                f" {get_column_letter(min(unheaded_indexes) + 1)}, which has no heading."
            )
        if cells.keys() & columns.keys() and cells != headings:
            rows[row_number] = [cells.get(index, "") for index in columns]
        if len(rows) > MAX_ROW_COUNT:
            raise SpreadsheetError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it.")
    if not rows:
        raise SpreadsheetError("The file has no rows under its header.")
    ignored_headings = [heading for index, heading in headings.items() if index not in columns]
    return Table(list(columns.values()), rows, ignored_headings)


def _find_header(content: bytes, column_names: set[str]) -> tuple[dict[int, str], NumberedRows]:
    """Return the headings by column index, and the rows that follow them."""
    matches = {}
    for table_name, rows in read_candidate_tables(content).items():
        numbered_rows = enumerate(rows, start=1)
        with suppress(QuotationError):
            if headings := _read_until_header(numbered_rows, column_names):
                matches[table_name] = (headings, numbered_rows)
    if not matches:
        raise SpreadsheetError(
            f"No header was found in the first {MAX_HEADER_ROW_NUMBER} rows."
            " Use the column names of the template."
        )
    if len(matches) > 1:
        raise SpreadsheetError(
            f"Several worksheets have a header ({', '.join(matches)}). Import one at a time."
        )
    return matches.popitem()[1]


def _read_until_header(rows: NumberedRows, column_names: set[str]) -> dict[int, str]:
    for _, row in islice(rows, MAX_HEADER_ROW_NUMBER):
        headings = {index: str(cell) for index, cell in _get_filled_cells(row).items()}
        if len(column_names & set(map(fold_name, headings.values()))) >= MIN_HEADER_COLUMN_COUNT:
            return headings
    return {}


def _get_filled_cells(row: list[Cell]) -> dict[int, Cell]:
    return {index: cell for index, cell in enumerate(row) if str(cell).strip()}
