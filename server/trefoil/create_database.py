"""`python -m trefoil.create_database` creates the database of DATABASE_URL if it is missing."""

import asyncio
import sys

import asyncpg
from sqlalchemy import make_url

from trefoil.config import DatabaseSettings, load_settings
from trefoil.database import CONNECT_TIMEOUT_SECONDS, CONNECTION_ERRORS


def quote_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("the URL has no database name")
    return '"' + name.replace('"', '""') + '"'


async def execute_on_server(database_url: str, statement: str) -> None:
    """Execute `statement` in the `postgres` database of the server at `database_url`."""
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    name = quote_database_name(database_url)
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        # Only template0 can be copied with an encoding other than the cluster's default.
        await execute_on_server(
            database_url, f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        )
    else:
        await connection.close()


if __name__ == "__main__":
    try:
        asyncio.run(create_database(load_settings(DatabaseSettings).database_url))
    except (*CONNECTION_ERRORS, ValueError) as error:
        sys.exit(
            f"Cannot open or create the database at DATABASE_URL ({type(error).__name__}: {error})."
            " Start PostgreSQL, or set DATABASE_URL to postgresql://user:password@host:5432/trefoil"
        )
