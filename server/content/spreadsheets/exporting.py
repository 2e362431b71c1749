from collections.abc import Iterable
from dataclasses import dataclass

from content.models import ChoiceItem
from content.spreadsheets.columns import list_columns, read_values
from content.spreadsheets.files import write_csv, write_xlsx


@dataclass(frozen=True)
class FileFormat:
    extension: str
    content_type: str
    delimiter: str | None = None


XLSX = FileFormat("xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")
COMMA_CSV = FileFormat("csv", "text/csv; charset=utf-8", ",")
SEMICOLON_CSV = FileFormat("csv", "text/csv; charset=utf-8", ";")


def export_items(
    model: type[ChoiceItem], items: Iterable[ChoiceItem], file_format: FileFormat
) -> bytes:
    columns = list_columns(model)
    header = [column.name for column in columns]
    rows = [
        [column.format_value(values[column.field]) for column in columns]
        for values in (read_values(item, columns) for item in items)
    ]
    if file_format.delimiter:
        return write_csv([header, *rows], file_format.delimiter)
    return write_xlsx(header, rows)
