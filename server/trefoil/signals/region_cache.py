"""The regions that a worker has computed, since all sockets of an area fetch the same ones."""

from collections.abc import Sequence
from datetime import date
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.signals.regions import count_signals_by_cell, list_cells, list_region_counts
from trefoil.signals.schemas import RegionCounts

# A region takes about 3 KB.
MAX_CACHED_REGION_COUNT = 5000


def sum_signals(region: RegionCounts) -> int:
    return region.healthy + region.watch + region.treat + region.critical


class RegionCache:
    """During one day a cell only gains signals, so their number is the version of its region.

    Each request reads the versions from PostgreSQL. A notification could instead arrive after the
    fetch of the client that sent the signal through another worker.
    """

    def __init__(self) -> None:
        self.regions_by_cell_and_day: dict[tuple[str, date], RegionCounts] = {}

    async def list_regions(
        self, session: AsyncSession, prefixes: Sequence[str], today: date
    ) -> list[RegionCounts]:
        """Return each cell that starts with one of `prefixes` and has a signal in the window."""
        regions = []
        stale_cells = []
        signal_counts = await count_signals_by_cell(session, list_cells(prefixes), today)
        for cell, signal_count in signal_counts.items():
            region = self.regions_by_cell_and_day.get((cell, today))
            if region is not None and sum_signals(region) == signal_count:
                regions.append(region)
            else:
                stale_cells.append(cell)

        for region in await list_region_counts(session, stale_cells, today):
            self.store_region(region, today)
            regions.append(region)
        return sorted(regions, key=lambda region: region.geohash5)

    def store_region(self, region: RegionCounts, today: date) -> None:
        if len(self.regions_by_cell_and_day) >= MAX_CACHED_REGION_COUNT:
            self.regions_by_cell_and_day.clear()
        self.regions_by_cell_and_day[region.geohash5, today] = region


async def get_region_cache(request: Request) -> RegionCache:
    cache: RegionCache = request.state.region_cache
    return cache


CurrentRegionCache = Annotated[RegionCache, Depends(get_region_cache)]
