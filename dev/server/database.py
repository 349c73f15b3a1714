"""Creates and drops development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///firnline"


def derive_database_url(suffix: str) -> str:
    """Returns the URL of a sibling database on the server at DATABASE_URL."""
    url = make_url(get_database_url())
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    try:
        with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)}: start the server, or set "
            f"DATABASE_URL to a role that may create databases ({str(error).splitlines()[0]})."
        ) from error


def create_database(database_url: str) -> None:
    """Does nothing when the database exists."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
