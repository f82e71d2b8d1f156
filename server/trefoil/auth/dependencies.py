from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncEngine

from trefoil.auth.repository import get_sync_epoch
from trefoil.auth.tokens import decode_token
from trefoil.config import Settings
from trefoil.database import open_connection
from trefoil.dependencies import AppSettings, Engine
from trefoil.errors import InvalidTokenError

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def authenticate_token(token: str, settings: Settings, engine: AsyncEngine) -> int:
    """Return the token's device id, provided that the device exists with the token's epoch."""
    identity = decode_token(token, settings)
    async with open_connection(engine) as connection:
        sync_epoch = await get_sync_epoch(connection, identity.device_id)
    if sync_epoch != identity.sync_epoch:
        raise InvalidTokenError
    return identity.device_id


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: AppSettings,
    engine: Engine,
) -> int:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_token(credentials.credentials, settings, engine)


async def get_client_network(request: Request) -> str:
    """Return the IPv4 address, or an IPv6 address's /64, which belongs to one subscriber."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        # A Unix socket has no address, and a proxy can forward an opaque identifier.
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address.packed, 64), strict=False))
    return str(address)


CurrentDeviceId = Annotated[int, Depends(authenticate_request)]
ClientNetwork = Annotated[str, Depends(get_client_network)]
