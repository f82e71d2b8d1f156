"""Connections to PostgreSQL, and the classification of its outages."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
import structlog
from sqlalchemy import AdaptedConnection, NullPool, event, exc
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.config import Settings
from trefoil.errors import DatabaseUnavailableError

# asyncpg receives DATABASE_URL as its `dsn`, because SQLAlchemy's URL parser would turn libpq
# options such as `sslmode` into keyword arguments that asyncpg rejects.
DIALECT_URL = "postgresql+asyncpg://"
CONNECT_TIMEOUT_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 10

# Connection exception, insufficient resources, operator intervention, read-only standby.
OUTAGE_SQLSTATE_PREFIXES = ("08", "53", "57", "25006")

# SQLAlchemy does not wrap the driver's errors while it connects.
CONNECTION_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)

logger = structlog.get_logger()


class TableModel(SQLModel):
    """The base class of every table."""


TableModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
}


def abort_connection(connection: AdaptedConnection, *_event_arguments: object) -> None:
    """After a timeout, a graceful close would wait for the unresponsive server without limit."""
    connection.driver_connection.terminate()


def create_request_engine(settings: Settings) -> AsyncEngine:
    """Create a pooled engine that limits the waits for a connection and for each statement."""
    engine = create_async_engine(
        DIALECT_URL,
        connect_args={
            "dsn": settings.database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            # PostgreSQL must cancel a statement itself, since one that waits for a lock does not
            # notice a closed connection. The driver's later timeout is for an unresponsive server.
            "server_settings": {"statement_timeout": f"{settings.statement_timeout_seconds}s"},
            "command_timeout": settings.statement_timeout_seconds + 2,
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=QUERY_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "invalidate", abort_connection)
    return engine


def create_maintenance_engine(database_url: str) -> AsyncEngine:
    """Create an engine without a pool or a query timeout, for migrations, jobs and commands."""
    return create_async_engine(
        DIALECT_URL,
        connect_args={"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
        poolclass=NullPool,
        hide_parameters=True,
    )


def get_sqlstate(error: Exception) -> str:
    driver_error = error.orig if isinstance(error, exc.DBAPIError) else error
    return getattr(driver_error, "sqlstate", None) or ""


def is_outage(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated or get_sqlstate(error).startswith(
            OUTAGE_SQLSTATE_PREFIXES
        )
    return isinstance(error, (*CONNECTION_ERRORS, exc.TimeoutError))


@asynccontextmanager
async def open_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Roll back what was not committed, and raise `DatabaseUnavailableError` in an outage."""
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session:
            yield session
    except Exception as error:
        if not is_outage(error):
            raise
        logger.warning(
            "database_unavailable", error_type=type(error).__name__, sqlstate=get_sqlstate(error)
        )
        raise DatabaseUnavailableError from error
