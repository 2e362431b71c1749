from typing import Any, TypeVar

from django.db import connection, models
from psycopg.conninfo import make_conninfo

ModelT = TypeVar("ModelT", bound=models.Model)

CONNECT_TIMEOUT_SECONDS = 5


def find_row(model: type[ModelT], query: str, parameters: list[Any]) -> ModelT | None:
    """Return the first row of the SQL `query`.

    Only for authentication and sync, where compiling a queryset costs more than running it.
    """
    return next(iter(model._default_manager.raw(query, parameters)), None)


def get_connection_string() -> str:
    """Return the libpq address of the default database, for a connection outside Django's pool."""
    libpq_parameters = {
        name: value
        for name, value in connection.get_connection_params().items()
        if isinstance(value, (str, int))
    }
    return make_conninfo(f"connect_timeout={CONNECT_TIMEOUT_SECONDS}", **libpq_parameters)
