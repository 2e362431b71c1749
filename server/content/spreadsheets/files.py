"""Reads and writes CSV and XLSX files as rows of text."""

import csv
import re
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO, StringIO
from typing import Any
from zipfile import ZipFile, is_zipfile

import charset_normalizer
import openpyxl
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

MAX_FILE_MEGABYTES = 25
MAX_UNCOMPRESSED_MEGABYTES = 100
FORMAT_ADVICE = "Open it in a spreadsheet program and save it as XLSX or as CSV UTF-8."
CSV_DELIMITERS = ",;\t|"
# Excel evaluates a CSV cell that starts with one of these, unless an apostrophe precedes it.
FORMULA_START = r"'*[=+\-@]"


class SpreadsheetError(Exception):
    """The file as a whole cannot be imported. The message is for the editor."""


class QuotationError(SpreadsheetError):
    """Also raised by a valid CSV file that is split by the wrong delimiter."""


@dataclass(frozen=True)
class NumberCell:
    """A cell that the spreadsheet stores as a number. `text` has a decimal point."""

    text: str


@dataclass(frozen=True)
class UnreadableCell:
    """A formula error, or a time into which the spreadsheet converted typed text."""

    text: str


Cell = str | bool | date | NumberCell | UnreadableCell
Rows = Iterator[list[Cell]]


def read_candidate_tables(content: bytes) -> dict[str, Rows]:
    """Return each worksheet of an XLSX file, or a CSV file as split by each delimiter."""
    if is_zipfile(BytesIO(content)):
        return _read_workbook(content)
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", _choose_legacy_encoding(content)], threshold=0.9
    ).best()
    if match is None:
        raise SpreadsheetError(f"The file is not readable. {FORMAT_ADVICE}")
    text = str(match)
    if "\0" in text:
        line_number = len(text[: text.index("\0") + 1].splitlines())
        raise SpreadsheetError(
            f"The file is not readable: line {line_number} has a character that is not text."
            f" {FORMAT_ADVICE}"
        )
    return {delimiter: _read_csv_rows(text, delimiter) for delimiter in CSV_DELIMITERS}


def write_csv(rows: Iterable[list[str]], delimiter: str) -> bytes:
    """Encode `rows` with the byte order mark by which Excel recognises UTF-8."""
    buffer = StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows(
        [f"'{text}" if re.match(FORMULA_START, text) else text for text in row] for row in rows
    )
    return buffer.getvalue().encode("utf-8-sig")


def write_xlsx(header: list[str], rows: Iterable[list[str]]) -> bytes:
    """Write text cells in text columns, so that Excel neither evaluates nor converts any."""
    workbook = openpyxl.Workbook(write_only=True)
    worksheet = workbook.create_sheet("Ausculta")
    worksheet.freeze_panes = "A2"
    for column_number, name in enumerate(header, start=1):
        column = worksheet.column_dimensions[get_column_letter(column_number)]
        column.number_format = FORMAT_TEXT
        column.width = 40 if name.endswith(("_en", "_fr")) else 18

    def build_cell(text: str) -> Any:
        cell = WriteOnlyCell(worksheet, ILLEGAL_CHARACTERS_RE.sub(" ", text))
        cell.data_type = "s"
        cell.number_format = FORMAT_TEXT
        return cell

    header_cells = [build_cell(name) for name in header]
    for cell in header_cells:
        cell.font = Font(bold=True)
    worksheet.append(header_cells)
    for row in rows:
        worksheet.append([build_cell(text) for text in row])
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def _choose_legacy_encoding(content: bytes) -> str:
    """Excel saves a plain CSV file in its platform's code page. Either can decode the other."""

    def count_french_characters(encoding: str) -> int:
        return sum(map(content.count, "àçéèê’".encode(encoding)))

    return max("cp1252", "mac_roman", key=count_french_characters)


def _read_csv_rows(text: str, delimiter: str) -> Rows:
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        for row in reader:
            yield [cell[1:] if re.match(f"'{FORMULA_START}", cell) else cell for cell in row]
    except csv.Error as error:
        message = f"A quotation mark on or before line {reader.line_num} is unclosed or misplaced."
        raise QuotationError(message) from error


def _read_workbook(content: bytes) -> dict[str, Rows]:
    with _translate_workbook_errors():
        members = ZipFile(BytesIO(content)).infolist()
    if sum(member.file_size for member in members) > MAX_UNCOMPRESSED_MEGABYTES * 1024**2:
        raise SpreadsheetError(f"The workbook holds more than {MAX_UNCOMPRESSED_MEGABYTES} MB.")
    with _translate_workbook_errors():
        workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)
    return {
        worksheet.title: _read_worksheet_rows(worksheet)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    }


def _read_worksheet_rows(worksheet: Any) -> Rows:
    # Some programs record a wrong size, which would cut rows and columns off.
    worksheet.reset_dimensions()
    with _translate_workbook_errors():
        for row in worksheet.iter_rows():
            yield [_read_cell(cell) for cell in row]


def _read_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, str | bool | date) and cell.data_type != "e":
        return value
    if isinstance(value, int | float):
        return NumberCell(_format_number(value, cell.number_format))
    return UnreadableCell(str(value))


def _format_number(value: float, number_format: str) -> str:
    """Return `value` with the percent sign and the decimals that the spreadsheet displays."""
    if "%" in number_format:
        return _format_number(value * 100, number_format.replace("%", "")) + "%"
    decimals = re.search(r"\.(0+)", number_format)
    return f"{value:.{len(decimals[1])}f}" if decimals else f"{value:.15g}"


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    # openpyxl has no base exception: a damaged file raises whatever its parsers meet.
    except Exception as error:
        raise SpreadsheetError(
            f"The file is not a readable XLSX workbook. {FORMAT_ADVICE}"
        ) from error
