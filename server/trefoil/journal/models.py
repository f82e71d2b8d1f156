from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    DateTime,
    ForeignKeyConstraint,
    Index,
    SmallInteger,
    Text,
)
from sqlmodel import Field

from trefoil.database import TableModel


class JournalRow(TableModel):
    """The columns of every synced table. The same `id` on two devices is two rows."""

    device_id: int = Field(primary_key=True, sa_type=BigInteger)
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    updated_at: datetime = Field(sa_type=DateTime(timezone=True))
    deleted_at: datetime | None = Field(sa_type=DateTime(timezone=True))


def create_plant_child_constraints() -> tuple[ForeignKeyConstraint | Index, ...]:
    return (
        ForeignKeyConstraint(
            ["device_id", "plant_id"], ["plants.device_id", "plants.id"], ondelete="CASCADE"
        ),
        Index(None, "device_id", "plant_id"),
        Index(None, "device_id", "revision"),
    )


class Plant(JournalRow, table=True):
    __tablename__ = "plants"
    __table_args__ = (
        ForeignKeyConstraint(["device_id"], ["devices.id"], ondelete="CASCADE"),
        Index(None, "device_id", "revision"),
    )

    name: str = Field(sa_type=Text)
    species: str | None = Field(sa_type=Text)
    location_label: str | None = Field(sa_type=Text)
    created_at: datetime = Field(sa_type=DateTime(timezone=True))


class Check(JournalRow, table=True):
    __tablename__ = "checks"
    __table_args__ = create_plant_child_constraints()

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


class CareNote(JournalRow, table=True):
    __tablename__ = "care_notes"
    __table_args__ = create_plant_child_constraints()

    plant_id: UUID
    text: str = Field(sa_type=Text)
    created_at: datetime = Field(sa_type=DateTime(timezone=True))
