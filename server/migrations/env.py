"""Runs Alembic's commands against DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from trefoil.config import DatabaseSettings, load_settings
from trefoil.database import create_maintenance_engine
from trefoil.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_maintenance_engine(load_settings(DatabaseSettings).database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
