import psycopg
from django.core.management.base import CommandError
from django.db import connection
from psycopg import sql

from common.database import get_connection_string


def describe_address() -> str:
    """Return the database's address without its credentials."""
    host, port, name = (connection.settings_dict[key] for key in ("HOST", "PORT", "NAME"))
    return f"postgresql://{host}:{port}/{name}" if port else f"postgresql://{host}/{name}"


def create_database(*, drop_existing: bool) -> None:
    """Create the database that DATABASE_URL names, unless it exists."""
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    try:
        with psycopg.connect(get_connection_string(), dbname="postgres", autocommit=True) as server:
            if drop_existing:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
                server.execute(statement.format(identifier))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"Cannot use PostgreSQL at {describe_address()} (set by DATABASE_URL): {reason}"
        ) from None
