"""The journal's tables.

`plant_id` has no foreign key: `JournalWriter` checks it, and a plant row is only ever deleted
with its device. A key would make that deletion search the children once per plant, which is
quadratic whenever stale statistics lead the planner to the wrong index.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Column, DateTime, Index, SmallInteger, Text
from sqlmodel import Field

from trefoil.database import TableModel


class JournalRow(TableModel):
    """The columns of every synced table. The same `id` on two devices is two rows."""

    device_id: int = Field(
        primary_key=True, sa_type=BigInteger, foreign_key="devices.id", ondelete="CASCADE"
    )
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    updated_at: datetime = Field(sa_type=DateTime(timezone=True))
    deleted_at: datetime | None = Field(sa_type=DateTime(timezone=True))


class Plant(JournalRow, table=True):
    __tablename__ = "plants"
    __table_args__ = (Index(None, "device_id", "revision"),)

    name: str = Field(sa_type=Text)
    species: str | None = Field(sa_type=Text)
    location_label: str | None = Field(sa_type=Text)
    created_at: datetime = Field(sa_type=DateTime(timezone=True))
    archived_at: datetime | None = Field(sa_type=DateTime(timezone=True))
    archive_reason: str | None = Field(sa_type=Text)


class Check(JournalRow, table=True):
    __tablename__ = "checks"
    __table_args__ = (Index(None, "device_id", "revision"),)

    plant_id: UUID
    leaf1: int = Field(sa_type=SmallInteger)
    leaf2: int = Field(sa_type=SmallInteger)
    leaf3: int = Field(sa_type=SmallInteger)
    status: int = Field(sa_type=SmallInteger)
    confidence: float
    checked_at: datetime = Field(sa_type=DateTime(timezone=True))
    lat: float | None
    lon: float | None
    note: str | None = Field(sa_type=Text)
    symptoms: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False, server_default="{}"))


class CareNote(JournalRow, table=True):
    __tablename__ = "care_notes"
    __table_args__ = (Index(None, "device_id", "revision"),)

    plant_id: UUID
    text: str = Field(sa_type=Text)
    created_at: datetime = Field(sa_type=DateTime(timezone=True))
    kind: str | None = Field(sa_type=Text)
    performed_at: datetime = Field(sa_type=DateTime(timezone=True))
