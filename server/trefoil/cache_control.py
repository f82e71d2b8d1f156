"""Keeps responses out of HTTP caches."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class NoStoreMiddleware:
    """Add `Cache-Control: no-store` to every response.

    The HTTP clients of iOS and Android otherwise write responses to a disk cache, where journal
    pages and their coordinates would outlive the erasure of the journal.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def add_header_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, add_header_and_send)
