"""SQL without querysets, for frequent requests: compiling one costs more than running it."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

from django.db import connection, models
from psycopg.conninfo import make_conninfo

ModelT = TypeVar("ModelT", bound=models.Model)

CONNECT_TIMEOUT_SECONDS = 5


def fetch_rows(query: str, parameters: Sequence[Any] | Mapping[str, Any]) -> list[tuple[Any, ...]]:
    with connection.cursor() as cursor:
        cursor.execute(query, parameters)
        return list(cursor.fetchall())


def find_row(model: type[ModelT], condition: str, parameters: list[Any]) -> ModelT | None:
    """Return the row of `model` that meets the SQL `condition`, in half the time of `raw`."""
    fields = model._meta.concrete_fields
    columns = ", ".join(field.column for field in fields)
    rows = fetch_rows(f"SELECT {columns} FROM {model._meta.db_table} WHERE {condition}", parameters)
    if not rows:
        return None
    values = [
        field.from_db_value(value, None, connection) if hasattr(field, "from_db_value") else value
        for field, value in zip(fields, rows[0], strict=True)
    ]
    return model.from_db(connection.alias, [field.attname for field in fields], values)


def update_row(stored: ModelT, row: ModelT) -> None:
    """Write the fields of `row` that differ from `stored`, which must be at least one.

    Unlike `save`, this sends no signal and ignores `auto_now`. It saves a PUT 10% of CPU time.
    """
    values_by_column = {
        field.column: field.get_db_prep_save(field.value_from_object(row), connection)
        for field in row._meta.concrete_fields
        if field.value_from_object(row) != field.value_from_object(stored)
    }
    assignments = ", ".join(f"{column} = %s" for column in values_by_column)
    with connection.cursor() as cursor:
        cursor.execute(
            f"UPDATE {row._meta.db_table} SET {assignments} WHERE id = %s",
            [*values_by_column.values(), stored.pk],
        )


def get_connection_string() -> str:
    """Return the libpq address of the default database, for a connection outside Django's pool."""
    libpq_parameters = {
        name: value
        for name, value in connection.get_connection_params().items()
        if isinstance(value, (str, int))
    }
    return make_conninfo(f"connect_timeout={CONNECT_TIMEOUT_SECONDS}", **libpq_parameters)
