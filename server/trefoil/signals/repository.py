from datetime import date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.signals.models import COUNT_COLUMN_NAMES, Signal, SignalCount
from trefoil.signals.schemas import SignalRecord

WINDOW_DAYS = 30
WEEK_DAYS = 7
TREAT_STATUS = 2


def get_window_start(today: date) -> date:
    return today - timedelta(days=WINDOW_DAYS - 1)


def get_week_start(today: date) -> date:
    return today - timedelta(days=WEEK_DAYS - 1)


async def insert_signal(session: AsyncSession, signal: SignalRecord) -> bool:
    """Store the signal, and return whether its id is new."""
    result = await session.exec(insert(Signal).values(signal.model_dump()).on_conflict_do_nothing())
    return result.rowcount == 1


async def increment_count(
    session: AsyncSession, signal: SignalRecord, sender_mask: int, today: date
) -> None:
    """Count the signal. Only Treat or Critical in the newest week stores `sender_mask`."""
    is_affected = signal.status >= TREAT_STATUS and signal.day >= get_week_start(today)
    garden_mask = sender_mask if is_affected else 0
    name = COUNT_COLUMN_NAMES[signal.status]
    initial_counts = dict.fromkeys(COUNT_COLUMN_NAMES, 0) | {name: 1}
    await session.exec(
        insert(SignalCount)
        .values(geohash5=signal.geohash5, day=signal.day, garden_mask=garden_mask, **initial_counts)
        .on_conflict_do_update(
            index_elements=["geohash5", "day"],
            set_={
                name: getattr(SignalCount, name) + 1,
                "garden_mask": col(SignalCount.garden_mask).bitwise_or(garden_mask),
            },
        )
    )


async def delete_expired_signals(session: AsyncSession, now: datetime) -> None:
    """Delete the rows before the window, and clear the garden masks before the newest week."""
    window_start = get_window_start(now.date())
    await session.exec(delete(Signal).where(col(Signal.day) < window_start))
    await session.exec(delete(SignalCount).where(col(SignalCount.day) < window_start))
    await session.exec(
        update(SignalCount)
        .where(col(SignalCount.day) < get_week_start(now.date()), col(SignalCount.garden_mask) != 0)
        .values(garden_mask=0)
    )
