"""Temporary databases on the server that DATABASE_URL names."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from unittest.mock import patch
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from tests.support.processes import SERVER_DIRECTORY
from trefoil.config import DatabaseSettings
from trefoil.create_database import create_database, execute_on_server, quote_database_name

ALEMBIC_CONFIG = Config(SERVER_DIRECTORY / "alembic.ini")


def generate_database_url() -> str:
    url = make_url(DatabaseSettings().database_url).set(database=f"trefoil_test_{uuid4().hex}")
    return url.render_as_string(hide_password=False)


def drop_database(database_url: str) -> None:
    name = quote_database_name(database_url)
    if "test" not in name:
        raise ValueError(f'refusing to drop {name}: the database name must contain "test"')
    asyncio.run(execute_on_server(database_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def migrate_database(database_url: str) -> None:
    with patch.dict(os.environ, DATABASE_URL=database_url):
        command.upgrade(ALEMBIC_CONFIG, "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    database_url = generate_database_url()
    asyncio.run(create_database(database_url))
    try:
        yield database_url
    finally:
        drop_database(database_url)


def execute_sql(database_url: str, statement: str, *parameters: object) -> list[dict[str, Any]]:
    async def fetch_rows() -> list[dict[str, Any]]:
        connection = await asyncpg.connect(database_url)
        try:
            return [dict(row) for row in await connection.fetch(statement, *parameters)]
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


@contextmanager
def lock_devices(database_url: str) -> Iterator[None]:
    """Hold the row lock of every existing device, as a stuck transaction would."""
    with asyncio.Runner() as runner:
        connection = runner.run(asyncpg.connect(database_url))
        try:
            runner.run(connection.execute("BEGIN; SELECT FROM devices FOR UPDATE"))
            yield
        finally:
            runner.run(connection.close())


def count_lock_waiters(database_url: str) -> int:
    condition = "datname = current_database() AND wait_event_type = 'Lock'"
    return count_rows(database_url, f"pg_stat_activity WHERE {condition}")


def count_rows(database_url: str, table_name: str) -> int:
    [row] = execute_sql(database_url, f"SELECT count(*) FROM {table_name}")
    return int(row["count"])
