from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, PrimaryKeyConstraint, SmallInteger, Text
from sqlmodel import Field

from trefoil.database import TableModel

# Indexed by status.
COUNT_COLUMN_NAMES = ["healthy", "watch", "treat", "critical"]


class Signal(TableModel, table=True):
    """Kept only to count each id once. It deliberately has no device and no time of arrival."""

    __tablename__ = "signals"

    id: UUID = Field(primary_key=True)
    geohash5: str = Field(sa_type=Text(collation="C"))
    status: int = Field(sa_type=SmallInteger)
    day: date = Field(index=True)


class SignalCount(TableModel, table=True):
    """The signals of one cell on one day, by status. Region queries read only this table."""

    __tablename__ = "signal_counts"
    # A cell's rows are scattered over the table, so the index holds their counts too.
    __table_args__ = (
        PrimaryKeyConstraint(
            "geohash5", "day", postgresql_include=[*COUNT_COLUMN_NAMES, "garden_mask"]
        ),
    )

    # Byte order keeps the cells of a prefix on adjacent pages of the primary key.
    geohash5: str = Field(primary_key=True, sa_type=Text(collation="C"))
    day: date = Field(primary_key=True)
    healthy: int
    watch: int
    treat: int
    critical: int
    # One bit per affected garden, and 0 after a week. An `integer` lacks the 32nd positive bit.
    garden_mask: int = Field(sa_type=BigInteger, sa_column_kwargs={"server_default": "0"})
