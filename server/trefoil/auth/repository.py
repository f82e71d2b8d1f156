import hashlib
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.auth.models import Device
from trefoil.auth.tokens import DeviceIdentity
from trefoil.errors import InvalidTokenError


def hash_credential(credential: UUID) -> bytes:
    """Hash without a key, so that changing JWT_SECRET does not orphan the journals."""
    return hashlib.sha256(credential.bytes).digest()


async def find_device(session: AsyncSession, credential: UUID) -> Device | None:
    query = select(Device).where(Device.credential_hash == hash_credential(credential))
    return (await session.exec(query)).one_or_none()


async def create_device(session: AsyncSession, credential: UUID) -> Device:
    """Create the device, or return the row that a concurrent request created."""
    result = await session.exec(
        insert(Device)
        .values(credential_hash=hash_credential(credential), sync_epoch=uuid4(), revision=0)
        # DO NOTHING would return no row.
        .on_conflict_do_update(
            index_elements=["credential_hash"], set_={"revision": Device.revision}
        )
        .returning(Device)
    )
    device: Device = result.scalar_one()
    return device


async def get_device(
    session: AsyncSession, identity: DeviceIdentity, *, for_update: bool = False
) -> Device:
    """Return a token's device. Deleting the device or changing its epoch revokes the token."""
    device = await session.get(Device, identity.device_id, with_for_update=for_update)
    if device is None or device.sync_epoch != identity.sync_epoch:
        raise InvalidTokenError
    return device


async def rotate_sync_epochs(session: AsyncSession) -> int:
    """Give every device a new epoch, and return the number of devices."""
    result = await session.exec(update(Device).values(sync_epoch=func.gen_random_uuid()))
    return result.rowcount
