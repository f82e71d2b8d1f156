"""Closes the connection of an upload that has stalled. Uvicorn has no timeout for a body."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from trefoil.errors import BodyTimeoutError


def has_body(scope: Scope) -> bool:
    headers = Headers(scope=scope)
    return "Transfer-Encoding" in headers or headers.get("Content-Length", "0") != "0"


@dataclass
class Upload:
    """The two channels of one request that has a body."""

    receive_message: Receive
    send_message: Send
    timeout_seconds: float
    expects_data: bool = True

    async def receive(self) -> Message:
        try:
            async with asyncio.timeout(self.timeout_seconds if self.expects_data else None):
                message = await self.receive_message()
        except TimeoutError:
            self.expects_data = False
            raise BodyTimeoutError from None
        self.expects_data = message.get("more_body", False)
        return message

    async def send(self, message: Message) -> None:
        """A response that precedes the end of the body, such as a 401, closes the connection."""
        if not self.expects_data or message.get("more_body"):
            await self.send_message(message)
        elif message["type"] == "http.response.start":
            MutableHeaders(scope=message)["Connection"] = "close"
            await self.send_message(message)
        else:
            await self.send_message({**message, "more_body": True})
            await self.discard_body()
            await self.send_message({"type": "http.response.body"})

    async def discard_body(self) -> None:
        """Closing a socket with unread data resets it, and the client can lose the response."""
        with suppress(BodyTimeoutError):
            while self.expects_data:
                await self.receive()


class BodyTimeoutMiddleware:
    def __init__(self, app: ASGIApp, timeout_seconds: float) -> None:
        self.app = app
        self.timeout_seconds = timeout_seconds

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and has_body(scope):
            upload = Upload(receive, send, self.timeout_seconds)
            receive, send = upload.receive, upload.send
        await self.app(scope, receive, send)
