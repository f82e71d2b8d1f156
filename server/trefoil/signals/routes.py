from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response, status

from trefoil.auth.dependencies import CurrentDeviceId, authenticate_request
from trefoil.database import open_connection, open_transaction
from trefoil.dependencies import AppSettings, CurrentTime, Engine
from trefoil.errors import InvalidFieldError, InvalidTokenError, RateLimitError, describe_errors
from trefoil.rate_limits import RateLimit
from trefoil.signals import repository
from trefoil.signals.notifications import publish_region_change
from trefoil.signals.schemas import MAX_PREFIX_COUNT, GeohashPrefix, RegionCounts, SignalRecord

router = APIRouter(tags=["signals"], responses=describe_errors(InvalidTokenError))


@router.post(
    "/signals", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(RateLimitError)
)
async def share_signal(
    signal: SignalRecord,
    device_id: CurrentDeviceId,
    settings: AppSettings,
    engine: Engine,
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
    async with open_transaction(engine) as connection:
        if await repository.insert_signal(connection, signal):
            await limit.count_request(connection, str(device_id), now)
            await repository.increment_count(connection, signal)
            await publish_region_change(connection, signal.geohash5)


@router.get(
    "/signals/regions",
    response_model=list[RegionCounts],
    dependencies=[Depends(authenticate_request)],
)
async def get_regions(
    prefixes: Annotated[
        list[GeohashPrefix], Query(alias="prefix", min_length=1, max_length=MAX_PREFIX_COUNT)
    ],
    engine: Engine,
    now: CurrentTime,
) -> Response:
    """Return exact counts for today and the 29 days before it, for each cell under a prefix."""
    async with open_connection(engine) as connection:
        content = await repository.read_region_counts_json(connection, prefixes, now.date())
    return Response(content, media_type="application/json")
