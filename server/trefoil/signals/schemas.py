from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from trefoil.schemas import ApiSchema, Severity

MAX_PREFIX_COUNT = 9
WEEK_COUNT = 4
MAX_AFFECTED_GARDEN_COUNT = 3


def parse_day(value: object) -> date:
    """Reject Unix times and datetimes, which pydantic would coerce to a date."""
    if not isinstance(value, str):
        raise ValueError("day must be an ISO 8601 date string")
    return date.fromisoformat(value)


Geohash5 = Annotated[str, Field(pattern=r"^[0-9b-hjkmnp-z]{5}$")]
GeohashPrefix = Annotated[str, Field(pattern=r"^[0-9b-hjkmnp-z]{3,5}$")]


class SignalRecord(ApiSchema):
    id: UUID
    geohash5: Geohash5
    status: Severity
    day: Annotated[date, BeforeValidator(parse_day)] = Field(description="The check's UTC date.")


class StatusCounts(ApiSchema):
    healthy: int
    watch: int
    treat: int
    critical: int


class RegionCounts(StatusCounts):
    """The signals of one cell, from today and the 29 days before it."""

    geohash5: str
    weeks: list[StatusCounts] = Field(
        min_length=WEEK_COUNT,
        max_length=WEEK_COUNT,
        description="UTC days 0 to 6, 7 to 13, 14 to 20 and 21 to 27 before today.",
    )
    affected_garden_count: int = Field(
        ge=0,
        le=MAX_AFFECTED_GARDEN_COUNT,
        description="A lower bound of the devices that sent Treat or Critical in the newest week.",
    )


class LiveSubscription(ApiSchema):
    """The first message on `/signals/live`."""

    access_token: str
    prefixes: list[GeohashPrefix] = Field(min_length=1, max_length=MAX_PREFIX_COUNT)
    heartbeat: bool = False
