from datetime import datetime, timedelta

from fastapi import APIRouter, status

from trefoil.auth import repository
from trefoil.auth.dependencies import ClientNetwork, LockedDevice
from trefoil.auth.models import Device
from trefoil.auth.route_classes import AuthenticatedRoute, SignInRoute
from trefoil.auth.schemas import DeviceCredentials, DeviceToken
from trefoil.auth.tokens import DeviceIdentity, encode_token
from trefoil.config import Settings
from trefoil.dependencies import AppSettings, CurrentTime, DatabaseSession
from trefoil.errors import InvalidTokenError, RateLimitError, UnknownDeviceError, describe_errors
from trefoil.rate_limits import RateLimit

sign_in_router = APIRouter(tags=["auth"], route_class=SignInRoute)
router = APIRouter(tags=["auth"], route_class=AuthenticatedRoute)


def issue_token(device: Device, settings: Settings, now: datetime) -> DeviceToken:
    access_token = encode_token(DeviceIdentity(device.id, device.sync_epoch), settings, now)
    return DeviceToken(access_token=access_token, sync_epoch=device.sync_epoch)


@sign_in_router.post("/auth/device", responses=describe_errors(RateLimitError))
async def register_device(
    body: DeviceCredentials,
    client_network: ClientNetwork,
    settings: AppSettings,
    session: DatabaseSession,
    now: CurrentTime,
) -> DeviceToken:
    """Sign in, creating the device if it is new. Only new devices count toward the rate limit."""
    limit = RateLimit(
        "new_devices", settings.max_new_devices_per_hour, timedelta(hours=1), settings.jwt_secret
    )
    device = await repository.find_device(session, body.credential)
    if device is None:
        await limit.count_request(session, client_network, now)
        device = await repository.create_device(session, body.credential)
        await session.commit()
    return issue_token(device, settings, now)


@sign_in_router.post("/auth/restore", responses=describe_errors(UnknownDeviceError))
async def restore_device(
    body: DeviceCredentials, settings: AppSettings, session: DatabaseSession, now: CurrentTime
) -> DeviceToken:
    """Sign in as an existing device. Nothing is created."""
    device = await repository.find_device(session, body.credential)
    if device is None:
        raise UnknownDeviceError
    return issue_token(device, settings, now)


@router.delete(
    "/auth/device",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(InvalidTokenError, RateLimitError),
)
async def delete_device(device: LockedDevice, session: DatabaseSession) -> None:
    """Delete the device with all its plants, checks and care notes."""
    await session.delete(device)
    await session.commit()
