"""Pacing of the messages that make a client fetch its regions."""

import asyncio
from weakref import WeakValueDictionary


class NotificationPacer:
    """Spaces the notifications of one worker, so that the resulting requests leave it capacity.

    `asyncio.Lock` is first in, first out. Only one subscriber per area queues for the worker's
    lock, so areas are served round-robin and a crowded area does not delay the others.
    """

    def __init__(self, notifications_per_second: float) -> None:
        self.interval_seconds = 1 / notifications_per_second
        self.worker_lock = asyncio.Lock()
        self.locks_by_area: WeakValueDictionary[frozenset[str], asyncio.Lock] = (
            WeakValueDictionary()
        )

    async def acquire_slot(self, prefixes: frozenset[str]) -> None:
        """Return when a subscriber of `prefixes` may be sent one notification."""
        area_lock = self.locks_by_area.setdefault(prefixes, asyncio.Lock())
        async with area_lock, self.worker_lock:
            await asyncio.sleep(self.interval_seconds)
