from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import WebSocketException, status


class SocketLimit:
    """Counts the open sockets of each device in one worker."""

    def __init__(self, max_socket_count: int) -> None:
        self.max_socket_count = max_socket_count
        self.socket_counts: Counter[int] = Counter()

    @contextmanager
    def count_socket(self, device_key: int) -> Iterator[None]:
        """Count one socket during the block, or close it if the device is at the limit."""
        if self.socket_counts[device_key] >= self.max_socket_count:
            # The app signs in again on 1008, and tells this 1013 from an outage by its reason.
            raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "Too many sockets")
        self.socket_counts[device_key] += 1
        try:
            yield
        finally:
            self.socket_counts[device_key] -= 1
            if self.socket_counts[device_key] == 0:
                del self.socket_counts[device_key]
