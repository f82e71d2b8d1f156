"""Serializes each device's writes inside the worker."""

import asyncio
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from weakref import WeakValueDictionary

from trefoil.errors import RateLimitError


class WriteQueue:
    """A write that waited for the row lock instead would hold one of the pool's connections."""

    def __init__(self, timeout_seconds: float) -> None:
        self.timeout_seconds = timeout_seconds
        # An entry disappears with the last request that holds or awaits its lock.
        self.locks_by_device_id = WeakValueDictionary[int, asyncio.Lock]()

    @asynccontextmanager
    async def hold_lock(self, device_id: int) -> AsyncIterator[None]:
        """Wait for the device's earlier writes, or raise `RateLimitError` at the timeout."""
        lock = self.locks_by_device_id.setdefault(device_id, asyncio.Lock())
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await lock.acquire()
        except TimeoutError:
            raise RateLimitError(math.ceil(self.timeout_seconds)) from None
        try:
            yield
        finally:
            lock.release()
