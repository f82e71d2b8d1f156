"""Dependencies that the routes of every package share."""

from collections.abc import AsyncIterator
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.config import Settings
from trefoil.database import open_session

# These are coroutines because FastAPI runs a synchronous dependency in a thread.


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.state.engine
    return engine


async def get_current_time() -> datetime:
    return datetime.now(UTC)


AppSettings = Annotated[Settings, Depends(get_settings)]
Engine = Annotated[AsyncEngine, Depends(get_engine)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]


async def get_session(engine: Engine) -> AsyncIterator[AsyncSession]:
    """A route that writes commits the session itself, before it returns."""
    async with open_session(engine) as session:
        yield session


# This scope releases the connection before the response is sent, so a slow client holds none.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def begin_snapshot(session: DatabaseSession) -> None:
    """Make all queries of the request read one snapshot. It must precede the first query."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
