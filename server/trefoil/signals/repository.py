from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, delete, func, or_

from trefoil.schemas import Severity
from trefoil.signals.models import Signal, SignalCount
from trefoil.signals.schemas import RegionCounts, SignalRecord

WINDOW_DAYS = 30

COUNT_COLUMNS = {
    Severity.HEALTHY: col(SignalCount.healthy),
    Severity.WATCH: col(SignalCount.watch),
    Severity.TREAT: col(SignalCount.treat),
    Severity.CRITICAL: col(SignalCount.critical),
}


def get_window_start(today: date) -> date:
    return today - timedelta(days=WINDOW_DAYS - 1)


async def insert_signal(connection: AsyncConnection, signal: SignalRecord) -> bool:
    """Store the signal, and return whether its id is new."""
    result = await connection.execute(
        insert(Signal).values(signal.model_dump()).on_conflict_do_nothing()
    )
    return result.rowcount == 1


async def increment_count(connection: AsyncConnection, signal: SignalRecord) -> None:
    initial_counts = {
        column: int(status == signal.status) for status, column in COUNT_COLUMNS.items()
    }
    column = COUNT_COLUMNS[signal.status]
    await connection.execute(
        insert(SignalCount)
        .values({"geohash5": signal.geohash5, "day": signal.day, **initial_counts})
        .on_conflict_do_update(index_elements=["geohash5", "day"], set_={column: column + 1})
    )


async def count_by_region(
    connection: AsyncConnection, prefixes: Sequence[str], today: date
) -> list[RegionCounts]:
    """Sum the window's daily counts for each cell that starts with one of `prefixes`."""
    geohash5 = col(SignalCount.geohash5)
    # Unlike LIKE, a range can use the index when the prefix is a bound parameter.
    has_prefix = or_(
        *((geohash5 >= prefix) & (geohash5 <= prefix.ljust(5, "z")) for prefix in prefixes)
    )
    totals = [
        func.sum(column).label(status.name.lower()) for status, column in COUNT_COLUMNS.items()
    ]
    result = await connection.execute(
        select(geohash5, *totals)
        .where(has_prefix, col(SignalCount.day).between(get_window_start(today), today))
        .group_by(geohash5)
        .order_by(geohash5)
    )
    return [RegionCounts.model_validate(row) for row in result.mappings().all()]


async def delete_expired_signals(connection: AsyncConnection, now: datetime) -> None:
    window_start = get_window_start(now.date())
    await connection.execute(delete(Signal).where(col(Signal.day) < window_start))
    await connection.execute(delete(SignalCount).where(col(SignalCount.day) < window_start))
