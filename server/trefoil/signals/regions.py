"""The query behind `/signals/regions`."""

from collections.abc import Iterable, Sequence
from datetime import date
from itertools import groupby, product
from typing import NamedTuple

from sqlalchemy import ARRAY, Integer, Text, any_, literal, type_coerce
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.signals.garden_mask import count_gardens
from trefoil.signals.models import COUNT_COLUMN_NAMES, SignalCount
from trefoil.signals.repository import WEEK_DAYS, get_window_start
from trefoil.signals.schemas import WEEK_COUNT, RegionCounts, StatusCounts

GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
CELL_PRECISION = 5


class WeekSums(NamedTuple):
    """One cell in one week. Index 0 is the newest week, and 4 the window's two oldest days."""

    geohash5: str
    week_index: int
    garden_mask: int = 0
    healthy: int = 0
    watch: int = 0
    treat: int = 0
    critical: int = 0


def list_cells(prefixes: Sequence[str]) -> list[str]:
    return [
        prefix + "".join(suffix)
        for prefix in prefixes
        for suffix in product(GEOHASH_ALPHABET, repeat=CELL_PRECISION - len(prefix))
    ]


async def list_week_sums(
    session: AsyncSession, prefixes: Sequence[str], today: date
) -> list[WeekSums]:
    geohash5, day = col(SignalCount.geohash5), col(SignalCount.day)
    age_in_days = type_coerce(today - day, Integer)
    week_index = (age_in_days // WEEK_DAYS).label("week_index")
    sums = [func.sum(getattr(SignalCount, name)) for name in COUNT_COLUMN_NAMES]
    result = await session.exec(
        select(geohash5, week_index, func.bit_or(SignalCount.garden_mask), *sums)
        .where(
            # A list of cells allows an index-only scan. Prefixes joined by OR read the table too.
            geohash5 == any_(literal(list_cells(prefixes), ARRAY(Text))),
            day.between(get_window_start(today), today),
        )
        .group_by(geohash5, week_index)
        .order_by(geohash5)
    )
    return [WeekSums(*row) for row in result.all()]


def build_region(geohash5: str, cell_sums: Iterable[WeekSums]) -> RegionCounts:
    sums_by_week = {sums.week_index: sums for sums in cell_sums}
    weeks = [sums_by_week.get(index) or WeekSums(geohash5, index) for index in range(WEEK_COUNT)]
    return RegionCounts(
        geohash5=geohash5,
        healthy=sum(sums.healthy for sums in sums_by_week.values()),
        watch=sum(sums.watch for sums in sums_by_week.values()),
        treat=sum(sums.treat for sums in sums_by_week.values()),
        critical=sum(sums.critical for sums in sums_by_week.values()),
        weeks=[StatusCounts.model_validate(week, from_attributes=True) for week in weeks],
        affected_garden_count=count_gardens(weeks[0].garden_mask),
    )


async def list_region_counts(
    session: AsyncSession, prefixes: Sequence[str], today: date
) -> list[RegionCounts]:
    """Return each cell that starts with one of `prefixes` and has a signal in the window."""
    week_sums = await list_week_sums(session, prefixes, today)
    return [
        build_region(geohash5, cell_sums)
        for geohash5, cell_sums in groupby(week_sums, key=lambda sums: sums.geohash5)
    ]
