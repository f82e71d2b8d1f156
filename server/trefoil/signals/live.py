"""The WebSocket that tells the app when to fetch its regions again."""

import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from trefoil.auth.models import Device
from trefoil.auth.repository import get_device
from trefoil.auth.tokens import decode_token
from trefoil.config import Settings
from trefoil.database import open_session
from trefoil.dependencies import AppSettings, Engine
from trefoil.errors import DatabaseUnavailableError, InvalidTokenError
from trefoil.signals.notifications import RegionNotifier
from trefoil.signals.pacing import NotificationPacer
from trefoil.signals.schemas import LiveSubscription
from trefoil.signals.socket_limit import SocketLimit

router = APIRouter()


async def receive_message(websocket: WebSocket) -> str | bytes:
    """Return the next text or binary message. Starlette's own methods accept one kind only."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def receive_subscription(
    websocket: WebSocket, settings: Settings, engine: AsyncEngine
) -> tuple[Device, LiveSubscription]:
    """Read and authenticate the first message, or close the socket with the cause."""
    try:
        async with asyncio.timeout(settings.live_auth_timeout_seconds):
            subscription = LiveSubscription.model_validate_json(await receive_message(websocket))
        async with open_session(engine) as session:
            device = await get_device(session, decode_token(subscription.access_token, settings))
    except TimeoutError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Subscription timeout") from None
    except ValidationError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Invalid subscription") from None
    except InvalidTokenError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Invalid token") from None
    except DatabaseUnavailableError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "Database unavailable") from None
    return device, subscription


async def send_changes(websocket: WebSocket, prefixes: frozenset[str], interval: float) -> None:
    """Send at most one change per `interval` seconds. A change meanwhile leaves `changed` set."""
    notifier: RegionNotifier = websocket.state.notifier
    pacer: NotificationPacer = websocket.state.pacer
    with notifier.subscribe(prefixes) as changed:
        # The app also fetches on this message, and after a restart all apps reconnect at once.
        await pacer.acquire_slot(prefixes)
        changed.clear()
        await websocket.send_json({"type": "subscribed"})
        while True:
            await changed.wait()
            await pacer.acquire_slot(prefixes)
            changed.clear()
            await websocket.send_json({"type": "regionsChanged"})
            await asyncio.sleep(interval)


async def send_heartbeats(websocket: WebSocket, interval: float) -> None:
    """The WebSocket API hides ping frames, so a client needs messages to detect a dead socket."""
    while True:
        await asyncio.sleep(interval)
        await websocket.send_json({"type": "heartbeat"})


async def stream_changes(websocket: WebSocket, settings: Settings, engine: AsyncEngine) -> None:
    device, subscription = await receive_subscription(websocket, settings, engine)
    prefixes = frozenset(subscription.prefixes)
    socket_limit: SocketLimit = websocket.state.socket_limit
    with socket_limit.count_socket(device.id):
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(
                send_changes(websocket, prefixes, settings.live_update_interval_seconds)
            )
            if subscription.heartbeat:
                tasks.create_task(send_heartbeats(websocket, settings.live_heartbeat_seconds))
            # Later messages are ignored; reading them is how a disconnect is detected.
            while True:
                await receive_message(websocket)


@router.websocket("/signals/live")
async def watch_regions(websocket: WebSocket, settings: AppSettings, engine: Engine) -> None:
    await websocket.accept()
    try:
        await stream_changes(websocket, settings, engine)
    except* WebSocketDisconnect:
        # The client closing its socket is the normal end of a subscription.
        pass
