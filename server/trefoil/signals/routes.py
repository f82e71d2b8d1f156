from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, status

from trefoil.auth.dependencies import CurrentDevice, get_current_device
from trefoil.auth.route_classes import AuthenticatedRoute
from trefoil.dependencies import AppSettings, CurrentTime, DatabaseSession
from trefoil.errors import InvalidFieldError, InvalidTokenError, RateLimitError, describe_errors
from trefoil.rate_limits import RateLimit
from trefoil.signals import repository
from trefoil.signals.garden_mask import compute_garden_mask
from trefoil.signals.notifications import publish_region_change
from trefoil.signals.pacing import count_active_fetch
from trefoil.signals.region_cache import CurrentRegionCache
from trefoil.signals.schemas import MAX_PREFIX_COUNT, GeohashPrefix, RegionCounts, SignalRecord

router = APIRouter(
    tags=["signals"], route_class=AuthenticatedRoute, responses=describe_errors(InvalidTokenError)
)


@router.post(
    "/signals",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(RateLimitError),
)
async def share_signal(
    signal: SignalRecord,
    device: CurrentDevice,
    settings: AppSettings,
    session: DatabaseSession,
    now: CurrentTime,
) -> None:
    """Count the signal. A repeated id or a day before the 30-day window is accepted and ignored."""
    today = now.date()
    if signal.day > today + timedelta(days=1):
        raise InvalidFieldError("day", "day must not be later than tomorrow in UTC")
    if signal.day < repository.get_window_start(today):
        return

    limit = RateLimit(
        "signals", settings.max_signals_per_day, timedelta(days=1), settings.jwt_secret
    )
    if await repository.insert_signal(session, signal):
        await limit.count_request(session, str(device.id), now)
        sender_mask = compute_garden_mask(settings.jwt_secret, device.id, signal.geohash5)
        await repository.increment_count(session, signal, sender_mask, today)
        await publish_region_change(session, signal.geohash5)
        await session.commit()


@router.get(
    "/signals/regions",
    dependencies=[Depends(count_active_fetch, scope="function"), Depends(get_current_device)],
)
async def get_regions(
    prefixes: Annotated[
        list[GeohashPrefix], Query(alias="prefix", min_length=1, max_length=MAX_PREFIX_COUNT)
    ],
    cache: CurrentRegionCache,
    session: DatabaseSession,
    now: CurrentTime,
) -> list[RegionCounts]:
    """Return exact counts for today and the 29 days before it, for each cell under a prefix."""
    return await cache.list_regions(session, prefixes, now.date())
