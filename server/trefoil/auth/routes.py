from datetime import datetime, timedelta

from fastapi import APIRouter, status

from trefoil.auth import repository
from trefoil.auth.dependencies import ClientNetwork, CurrentDeviceId
from trefoil.auth.schemas import DeviceCredentials, DeviceSession
from trefoil.auth.tokens import DeviceIdentity, encode_token
from trefoil.config import Settings
from trefoil.database import open_connection, open_transaction
from trefoil.dependencies import AppSettings, CurrentTime, Engine
from trefoil.errors import InvalidTokenError, RateLimitError, UnknownDeviceError, describe_errors
from trefoil.rate_limits import RateLimit

router = APIRouter(tags=["auth"])


def create_session(identity: DeviceIdentity, settings: Settings, now: datetime) -> DeviceSession:
    return DeviceSession(
        access_token=encode_token(identity, settings, now), sync_epoch=identity.sync_epoch
    )


@router.post("/auth/device", responses=describe_errors(RateLimitError))
async def register_device(
    credentials: DeviceCredentials,
    client_network: ClientNetwork,
    settings: AppSettings,
    engine: Engine,
    now: CurrentTime,
) -> DeviceSession:
    """Sign in, creating the device if it is new. Only new devices count toward the rate limit."""
    limit = RateLimit(
        "new_devices", settings.max_new_devices_per_hour, timedelta(hours=1), settings.jwt_secret
    )
    async with open_transaction(engine) as connection:
        identity = await repository.find_device(connection, credentials.device_id)
        if identity is None:
            await limit.count_request(connection, client_network, now)
            identity = await repository.create_device(connection, credentials.device_id)
    return create_session(identity, settings, now)


@router.post("/auth/restore", responses=describe_errors(UnknownDeviceError))
async def restore_device(
    credentials: DeviceCredentials, settings: AppSettings, engine: Engine, now: CurrentTime
) -> DeviceSession:
    """Sign in as an existing device. Nothing is created."""
    async with open_connection(engine) as connection:
        identity = await repository.find_device(connection, credentials.device_id)
    if identity is None:
        raise UnknownDeviceError
    return create_session(identity, settings, now)


@router.delete(
    "/auth/device",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(InvalidTokenError),
)
async def delete_device(device_id: CurrentDeviceId, engine: Engine) -> None:
    """Delete the device with all its plants, checks and care notes."""
    async with open_transaction(engine) as connection:
        await repository.delete_device(connection, device_id)
