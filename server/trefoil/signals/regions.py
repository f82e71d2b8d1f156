"""The queries behind `/signals/regions`."""

from collections.abc import Sequence
from datetime import date
from itertools import product
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Date, Integer, Text, any_, bindparam, type_coerce
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.signals.garden_mask import count_gardens
from trefoil.signals.models import COUNT_COLUMN_NAMES, SignalCount
from trefoil.signals.repository import WEEK_DAYS, get_window_start
from trefoil.signals.schemas import WEEK_COUNT, RegionCounts

GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
CELL_PRECISION = 5

TODAY = bindparam("today", type_=Date)
ROW_TOTAL = col(SignalCount.healthy) + SignalCount.watch + SignalCount.treat + SignalCount.critical


def is_in_week(week_index: int) -> ColumnElement[bool]:
    age_in_days = type_coerce(TODAY - col(SignalCount.day), Integer)
    return age_in_days // WEEK_DAYS == week_index


def sum_by_status(*conditions: ColumnElement[bool]) -> ColumnElement[Any]:
    """Sum each count column over the rows of a group that meet `conditions`."""
    sums = [func.sum(getattr(SignalCount, name)).filter(*conditions) for name in COUNT_COLUMN_NAMES]
    return array([func.coalesce(total, 0) for total in sums])


def sum_by_week() -> ColumnElement[Any]:
    return array([sum_by_status(is_in_week(index)) for index in range(WEEK_COUNT)])


REQUESTED_ROWS = (
    # A list of cells allows an index-only scan. Prefixes joined by OR read the table too.
    col(SignalCount.geohash5) == any_(bindparam("cells", type_=ARRAY(Text))),
    col(SignalCount.day).between(bindparam("window_start"), TODAY),
)

SIGNAL_COUNT_QUERY = (
    select(col(SignalCount.geohash5), func.sum(ROW_TOTAL))
    .where(*REQUESTED_ROWS)
    .group_by(col(SignalCount.geohash5))
)

# One row per cell: its geohash, totals, weeks and the garden mask of the newest week.
REGION_QUERY = (
    select(
        col(SignalCount.geohash5),
        sum_by_status(),
        sum_by_week(),
        func.coalesce(func.bit_or(SignalCount.garden_mask).filter(is_in_week(0)), 0),
    )
    .where(*REQUESTED_ROWS)
    .group_by(col(SignalCount.geohash5))
)


def list_cells(prefixes: Sequence[str]) -> list[str]:
    return [
        prefix + "".join(suffix)
        for prefix in prefixes
        for suffix in product(GEOHASH_ALPHABET, repeat=CELL_PRECISION - len(prefix))
    ]


def name_counts(counts: Sequence[int]) -> dict[str, int]:
    healthy, watch, treat, critical = counts
    return {"healthy": healthy, "watch": watch, "treat": treat, "critical": critical}


def build_parameters(cells: Sequence[str], today: date) -> dict[str, object]:
    return {"cells": cells, "window_start": get_window_start(today), "today": today}


async def count_signals_by_cell(
    session: AsyncSession, cells: Sequence[str], today: date
) -> dict[str, int]:
    """Omit each of `cells` that has no signal in the window."""
    rows = await session.exec(SIGNAL_COUNT_QUERY, params=build_parameters(cells, today))
    return dict(rows.all())


async def list_region_counts(
    session: AsyncSession, cells: Sequence[str], today: date
) -> list[RegionCounts]:
    """Omit each of `cells` that has no signal in the window."""
    if not cells:
        return []
    rows = await session.exec(REGION_QUERY, params=build_parameters(cells, today))
    return [
        RegionCounts(
            geohash5=geohash5,
            **name_counts(totals),
            weeks=[name_counts(week) for week in weeks],
            affected_garden_count=count_gardens(garden_mask),
        )
        for geohash5, totals, weeks, garden_mask in rows.all()
    ]
