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
    # The stored plants, checks and care notes, tombstones included.
    record_count: int = Field(sa_column_kwargs={"server_default": "0"})
    # Incremented whenever the journal's coordinates are deleted.
    location_generation: int = Field(sa_column_kwargs={"server_default": "0"})

    def allocate_revisions(self, count: int) -> range:
        """Reserve the next `count` revisions. The caller must hold this row's lock."""
        first_revision = self.revision + 1
        self.revision += count
        return range(first_revision, first_revision + count)
