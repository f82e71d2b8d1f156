import hashlib
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, delete, func, select, update

from trefoil.auth.models import Device
from trefoil.auth.tokens import DeviceIdentity
from trefoil.errors import InvalidTokenError


def hash_credential(credential: UUID) -> bytes:
    """Hash without a key, so that changing JWT_SECRET does not orphan the journals."""
    return hashlib.sha256(credential.bytes).digest()


async def find_device(connection: AsyncConnection, credential: UUID) -> DeviceIdentity | None:
    result = await connection.execute(
        select(Device.id, Device.sync_epoch).where(
            Device.credential_hash == hash_credential(credential)
        )
    )
    row = result.one_or_none()
    return DeviceIdentity(*row) if row else None


async def create_device(connection: AsyncConnection, credential: UUID) -> DeviceIdentity:
    """Create the device, or return the row that a concurrent request created."""
    result = await connection.execute(
        insert(Device)
        .values(credential_hash=hash_credential(credential), sync_epoch=uuid4(), revision=0)
        # DO NOTHING would return no row.
        .on_conflict_do_update(
            index_elements=["credential_hash"], set_={"revision": Device.revision}
        )
        .returning(col(Device.id), col(Device.sync_epoch))
    )
    return DeviceIdentity(*result.one())


# Every request runs this query, and building it takes as long as running it.
SYNC_EPOCH_QUERY = select(Device.sync_epoch).where(Device.id == bindparam("device_id"))


async def get_sync_epoch(connection: AsyncConnection, device_id: int) -> UUID | None:
    result = await connection.execute(SYNC_EPOCH_QUERY, {"device_id": device_id})
    return result.scalar_one_or_none()


async def allocate_revisions(connection: AsyncConnection, device_id: int, count: int) -> range:
    """Reserve the next `count` revisions, and lock the device row until the transaction ends.

    The lock makes a device's writes commit in revision order, so a cursor never skips one.
    """
    last_revision = await connection.scalar(
        update(Device)
        .where(col(Device.id) == device_id)
        .values(revision=Device.revision + count)
        .returning(col(Device.revision))
    )
    if last_revision is None:
        # The device was deleted after its token was verified.
        raise InvalidTokenError
    return range(last_revision - count + 1, last_revision + 1)


async def delete_device(connection: AsyncConnection, device_id: int) -> None:
    """Delete the device. Foreign keys cascade to its plants, checks and care notes."""
    await connection.execute(delete(Device).where(col(Device.id) == device_id))


async def rotate_sync_epochs(connection: AsyncConnection) -> int:
    """Give every device a new epoch, and return the number of devices."""
    result = await connection.execute(update(Device).values(sync_epoch=func.gen_random_uuid()))
    return result.rowcount
