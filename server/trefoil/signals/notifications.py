"""Delivery of region changes to every worker, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Self

import asyncpg
import structlog
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.database import CONNECT_TIMEOUT_SECONDS, QUERY_TIMEOUT_SECONDS

CHANNEL = "region_changes"
PING_INTERVAL_SECONDS = 1
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def publish_region_change(session: AsyncSession, geohash5: str) -> None:
    """Notify the listeners when the transaction of `session` commits."""
    await session.exec(select(func.pg_notify(CHANNEL, geohash5)))


class RegionNotifier:
    """Holds the worker's listening connection, and sets the event of each affected subscriber."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.events_by_prefix: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    async def __aenter__(self) -> Self:
        self.listener_task = asyncio.create_task(self.listen_forever())
        return self

    async def __aexit__(self, *_exc_info: object) -> None:
        self.listener_task.cancel()
        await asyncio.wait([self.listener_task])

    @contextmanager
    def subscribe(self, prefixes: frozenset[str]) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever a cell under one of `prefixes` changes."""
        event = asyncio.Event()
        for prefix in prefixes:
            self.events_by_prefix[prefix].add(event)
        try:
            yield event
        finally:
            for prefix in prefixes:
                self.events_by_prefix[prefix].remove(event)
                if not self.events_by_prefix[prefix]:
                    del self.events_by_prefix[prefix]

    def notify_subscribers(self, prefixes: list[str]) -> None:
        for prefix in prefixes:
            for event in self.events_by_prefix.get(prefix, ()):
                event.set()

    def handle_notification(
        self, _connection: object, _pid: int, _channel: str, geohash5: str
    ) -> None:
        self.notify_subscribers([geohash5[:3], geohash5[:4], geohash5])

    async def listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self.database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=QUERY_TIMEOUT_SECONDS,
        )
        try:
            await connection.add_listener(CHANNEL, self.handle_notification)
            logger.info("listener_connected")
            # PostgreSQL does not replay the notifications sent while nothing was listening.
            self.notify_subscribers(list(self.events_by_prefix))
            while True:
                # Only a query reveals a connection that the network dropped silently.
                await asyncio.sleep(PING_INTERVAL_SECONDS)
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:
                # Whatever the cause, ending this task would end the live updates of the worker.
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
