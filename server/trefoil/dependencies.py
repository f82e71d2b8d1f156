"""Dependencies that the routes of every package share."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from trefoil.config import Settings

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
