from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from trefoil.auth import repository
from trefoil.auth.models import Device
from trefoil.auth.tokens import DeviceIdentity, decode_token
from trefoil.dependencies import AppSettings, DatabaseSession
from trefoil.errors import InvalidTokenError

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_identity(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: AppSettings,
) -> DeviceIdentity:
    """Verify the token's signature and expiry, which needs no query."""
    if authorization is None:
        raise InvalidTokenError
    return decode_token(authorization.credentials, settings)


CurrentIdentity = Annotated[DeviceIdentity, Depends(get_identity)]


async def get_current_device(identity: CurrentIdentity, session: DatabaseSession) -> Device:
    return await repository.get_device(session, identity)


async def lock_current_device(identity: CurrentIdentity, session: DatabaseSession) -> Device:
    """The row lock makes a device's writes commit in revision order, so a cursor skips none."""
    return await repository.get_device(session, identity, for_update=True)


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


CurrentDevice = Annotated[Device, Depends(get_current_device)]
LockedDevice = Annotated[Device, Depends(lock_current_device)]
ClientNetwork = Annotated[str, Depends(get_client_network)]
