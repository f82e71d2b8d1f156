from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, Select, Text, bindparam, cast, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import class_mapper
from sqlmodel import col, delete, func

from trefoil.signals.models import COUNT_COLUMN_NAMES, Signal, SignalCount
from trefoil.signals.schemas import SignalRecord

WINDOW_DAYS = 30

count_columns = class_mapper(SignalCount).columns


def get_window_start(today: date) -> date:
    return today - timedelta(days=WINDOW_DAYS - 1)


async def insert_signal(connection: AsyncConnection, signal: SignalRecord) -> bool:
    """Store the signal, and return whether its id is new."""
    result = await connection.execute(
        insert(Signal).values(signal.model_dump()).on_conflict_do_nothing()
    )
    return result.rowcount == 1


async def increment_count(connection: AsyncConnection, signal: SignalRecord) -> None:
    name = COUNT_COLUMN_NAMES[signal.status]
    initial_counts = dict.fromkeys(COUNT_COLUMN_NAMES, 0) | {name: 1}
    await connection.execute(
        insert(SignalCount)
        .values(geohash5=signal.geohash5, day=signal.day, **initial_counts)
        .on_conflict_do_update(
            index_elements=["geohash5", "day"], set_={name: count_columns[name] + 1}
        )
    )


def build_region_query() -> Select[tuple[str]]:
    """Scan one index range for each prefix. DISTINCT drops the cells that two prefixes share."""
    geohash5 = count_columns.geohash5
    prefixes = (
        func.unnest(bindparam("prefixes", type_=ARRAY(Text)))
        .table_valued("prefix")
        .render_derived()
    )
    cells = (
        select(
            geohash5, *(func.sum(count_columns[name]).label(name) for name in COUNT_COLUMN_NAMES)
        )
        .where(
            # Unlike LIKE, a range can use the index when the prefix is not a constant.
            geohash5.between(prefixes.c.prefix, func.rpad(prefixes.c.prefix, 5, "z")),
            count_columns.day.between(bindparam("first_day"), bindparam("last_day")),
        )
        .group_by(geohash5)
        .lateral()
    )
    regions = select(cells).join_from(prefixes, cells, true()).distinct().subquery()
    json_array = func.json_agg(aggregate_order_by(regions.table_valued(), regions.c.geohash5))
    return select(func.coalesce(cast(json_array, Text), "[]"))


REGION_QUERY = build_region_query()


async def read_region_counts_json(
    connection: AsyncConnection, prefixes: Sequence[str], today: date
) -> str:
    """Sum the window's daily counts for each cell that starts with one of `prefixes`.

    PostgreSQL writes the JSON array of `RegionCounts`, which saves building a model for each cell.
    """
    result = await connection.execute(
        REGION_QUERY,
        {"prefixes": prefixes, "first_day": get_window_start(today), "last_day": today},
    )
    return result.scalar_one()


async def delete_expired_signals(connection: AsyncConnection, now: datetime) -> None:
    window_start = get_window_start(now.date())
    await connection.execute(delete(Signal).where(col(Signal.day) < window_start))
    await connection.execute(delete(SignalCount).where(col(SignalCount.day) < window_start))
