from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.signals.models import COUNT_COLUMN_NAMES, Signal, SignalCount
from trefoil.signals.schemas import RegionCounts, SignalRecord

WINDOW_DAYS = 30


def get_window_start(today: date) -> date:
    return today - timedelta(days=WINDOW_DAYS - 1)


async def insert_signal(session: AsyncSession, signal: SignalRecord) -> bool:
    """Store the signal, and return whether its id is new."""
    result = await session.exec(insert(Signal).values(signal.model_dump()).on_conflict_do_nothing())
    return result.rowcount == 1


async def increment_count(session: AsyncSession, signal: SignalRecord) -> None:
    name = COUNT_COLUMN_NAMES[signal.status]
    initial_counts = dict.fromkeys(COUNT_COLUMN_NAMES, 0) | {name: 1}
    await session.exec(
        insert(SignalCount)
        .values(geohash5=signal.geohash5, day=signal.day, **initial_counts)
        .on_conflict_do_update(
            index_elements=["geohash5", "day"], set_={name: getattr(SignalCount, name) + 1}
        )
    )


async def list_region_counts(
    session: AsyncSession, prefixes: Sequence[str], today: date
) -> list[RegionCounts]:
    """Sum the window's daily counts for each cell that starts with one of `prefixes`."""
    geohash5 = col(SignalCount.geohash5)
    sums = [func.sum(getattr(SignalCount, name)).label(name) for name in COUNT_COLUMN_NAMES]
    result = await session.exec(
        select(geohash5, *sums)
        .where(
            # Unlike LIKE, a range can use the index when the prefix is a bound parameter.
            or_(
                *((geohash5 >= prefix) & (geohash5 <= prefix.ljust(5, "z")) for prefix in prefixes)
            ),
            col(SignalCount.day).between(get_window_start(today), today),
        )
        .group_by(geohash5)
        .order_by(geohash5)
    )
    return [RegionCounts.model_validate(row, from_attributes=True) for row in result]


async def delete_expired_signals(session: AsyncSession, now: datetime) -> None:
    window_start = get_window_start(now.date())
    await session.exec(delete(Signal).where(col(Signal.day) < window_start))
    await session.exec(delete(SignalCount).where(col(SignalCount.day) < window_start))
