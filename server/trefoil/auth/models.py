from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field

from trefoil.database import TableModel


class Device(TableModel, table=True):
    """One journal. Phones that share a recovery code share this row."""

    __tablename__ = "devices"

    id: int = Field(primary_key=True, sa_type=BigInteger)
    # The client's `deviceId` is a credential, so only its SHA-256 hash is stored.
    credential_hash: bytes = Field(unique=True)
    sync_epoch: UUID
    # The last revision that was allocated to a record of this device.
    revision: int = Field(sa_type=BigInteger)
