"""Checks that precede the parsing of a body. FastAPI runs dependencies only after it."""

import json
import re
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response, status
from fastapi.routing import APIRoute
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import ClientDisconnect
from starlette.types import Receive, Scope, Send

from trefoil.auth.dependencies import bearer_scheme, get_identity
from trefoil.auth.write_queue import WriteQueue
from trefoil.dependencies import get_settings

MAX_SIGN_IN_BODY_BYTES = 1024
# The largest valid batch has about 13,000.
MAX_JSON_VALUE_COUNT = 25_000

JSON_STRING = re.compile(r'"(?:[^"\\]++|\\.)*+"?', re.DOTALL)


def has_too_many_values(text: str) -> bool:
    """Count the character that precedes each value: a comma, or its container's opening bracket."""
    # A value and its key are at most two strings, so further ones are above the limit anyway.
    structure = JSON_STRING.sub("", text, count=2 * MAX_JSON_VALUE_COUNT)
    return sum(map(structure.count, ",[{")) > MAX_JSON_VALUE_COUNT


class BoundedJsonRequest(Request):
    """A size limit is not enough: 4 MB of nested arrays take about 200 MB once parsed."""

    async def json(self) -> Any:
        text = (await self.body()).decode()
        if has_too_many_values(text):
            detail = f"The body has more than {MAX_JSON_VALUE_COUNT} JSON values"
            raise HTTPException(status.HTTP_400_BAD_REQUEST, detail)
        return json.loads(text)


class AuthenticatedRoute(APIRoute):
    """Reads the body only if the token is valid, and runs a device's writes one at a time."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def authenticate_and_handle(request: Request) -> Response:
            identity = await get_identity(await bearer_scheme(request), await get_settings(request))
            if request.method == "GET":
                return await handle_request(request)

            # A write joins the queue once its body has arrived, so a slow upload blocks no other.
            request = BoundedJsonRequest(request.scope, request.receive)
            try:
                await request.body()
            except ClientDisconnect:
                raise HTTPException(status.HTTP_400_BAD_REQUEST, "The body is incomplete") from None
            write_queue: WriteQueue = request.state.write_queue
            async with write_queue.hold_lock(identity.device_id):
                return await handle_request(request)

        return authenticate_and_handle


class SignInRoute(APIRoute):
    """Reads a body without a token, and therefore only a small one."""

    async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
        handle_request = RequestBodyLimitMiddleware(super().handle, MAX_SIGN_IN_BODY_BYTES)
        await handle_request(scope, receive, send)
