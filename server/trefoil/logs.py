"""JSON logs without tokens, device ids, client addresses, locations or user text."""

import logging
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo

logger = structlog.get_logger()


def format_exception(exc_info: ExcInfo) -> str:
    """Keep the type and the stack. The message is omitted because it can quote a row."""
    error_type, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), error_type.__qualname__])


def is_free_of_client_address(record: logging.LogRecord) -> bool:
    """Uvicorn reports each WebSocket handshake, with its address, outside the access log."""
    return '"WebSocket ' not in str(record.msg)


def configure_logging() -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.addFilter(is_free_of_client_address)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.add_log_level,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.processors.ExceptionRenderer(format_exception),
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    # Below INFO, uvicorn logs WebSocket frames, which contain tokens.
    handler.setLevel(logging.INFO)
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)

    logging.getLogger("apscheduler").setLevel(logging.WARNING)
    logging.getLogger("uvicorn.access").disabled = True
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True


class RequestLogMiddleware:
    """Log each request by its route template, since paths and queries hold ids and geohashes."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500

        async def record_status_and_send(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status_and_send)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
