from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field

from trefoil.database import TableModel


class Device(TableModel, table=True):
    """One journal. Phones that share a recovery code share this row."""

    __tablename__ = "devices"

    id: int = Field(primary_key=True, sa_type=BigInteger)
    # The SHA-256 hash of the secret that the API names `deviceId`. In the server's code that secret
    # is always `credential`, and `device_id` is always this row's `id`.
    credential_hash: bytes = Field(unique=True)
    sync_epoch: UUID
    # The last revision that was allocated to a record of this device.
    revision: int = Field(sa_type=BigInteger)
