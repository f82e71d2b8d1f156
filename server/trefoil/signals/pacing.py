"""Pacing of the messages that make a client fetch its regions."""

import asyncio
from collections.abc import AsyncIterator
from weakref import WeakValueDictionary

from fastapi import Request

# Enough that the worker has work while PostgreSQL answers, and few enough to delay no other route.
MAX_ACTIVE_FETCH_COUNT = 4


class NotificationPacer:
    """Spaces the notifications of one worker, so that the resulting requests leave it capacity.

    `asyncio.Lock` is first in, first out. Only one subscriber per area queues for the worker's
    lock, so areas are served round-robin and a crowded area does not delay the others.
    """

    def __init__(self, notifications_per_second: float) -> None:
        self.interval_seconds = 1 / notifications_per_second
        self.active_fetch_count = 0
        self.has_capacity = asyncio.Event()
        self.has_capacity.set()
        self.worker_lock = asyncio.Lock()
        self.locks_by_area: WeakValueDictionary[frozenset[str], asyncio.Lock] = (
            WeakValueDictionary()
        )

    async def acquire_slot(self, prefixes: frozenset[str]) -> None:
        """Return when a subscriber of `prefixes` may be sent one notification."""
        area_lock = self.locks_by_area.setdefault(prefixes, asyncio.Lock())
        async with area_lock, self.worker_lock:
            await asyncio.sleep(self.interval_seconds)
            # Backpressure: in a dense area, a fetch can take longer than the interval.
            await self.has_capacity.wait()

    def update_fetch_count(self, difference: int) -> None:
        self.active_fetch_count += difference
        if self.active_fetch_count < MAX_ACTIVE_FETCH_COUNT:
            self.has_capacity.set()
        else:
            self.has_capacity.clear()


async def count_active_fetch(request: Request) -> AsyncIterator[None]:
    """The first dependency of the region route, so that waiting for a connection counts too."""
    pacer: NotificationPacer = request.state.pacer
    pacer.update_fetch_count(+1)
    try:
        yield
    finally:
        pacer.update_fetch_count(-1)
