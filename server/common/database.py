from django.db import connection
from psycopg.conninfo import make_conninfo

CONNECT_TIMEOUT_SECONDS = 5


def get_connection_string() -> str:
    """Return the libpq address of the default database, for a connection outside Django's pool."""
    libpq_parameters = {
        name: value
        for name, value in connection.get_connection_params().items()
        if isinstance(value, (str, int))
    }
    return make_conninfo(f"connect_timeout={CONNECT_TIMEOUT_SECONDS}", **libpq_parameters)
