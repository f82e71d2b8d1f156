"""The base class and field types that the API's schemas share."""

from datetime import UTC, datetime
from enum import IntEnum
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 12, 31, 23, 59, 59, 999_999, tzinfo=UTC)


class ApiSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class Severity(IntEnum):
    """0 is Healthy, 1 Watch, 2 Treat and 3 Critical."""

    HEALTHY = 0
    WATCH = 1
    TREAT = 2
    CRITICAL = 3


def require_integer(value: object) -> object:
    """Reject `true` and `"1"`, which pydantic would coerce to a member of an `IntEnum`."""
    if isinstance(value, bool) or not isinstance(value, int):
        raise ValueError("value must be an integer")
    return value


def parse_timestamp(value: object) -> datetime:
    """Convert an ISO 8601 string to UTC, truncated to the millisecond."""
    if isinstance(value, datetime):
        return value
    if not isinstance(value, str):
        raise ValueError("timestamp must be an ISO 8601 string")
    timestamp = datetime.fromisoformat(value)
    if timestamp.tzinfo is None:
        raise ValueError("timestamp must have a UTC offset")
    if not MIN_TIMESTAMP <= timestamp <= MAX_TIMESTAMP:
        raise ValueError("timestamp must be in the years 1970 to 9000")
    timestamp = timestamp.astimezone(UTC)
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def format_timestamp(timestamp: datetime) -> str:
    """Format a UTC time as JavaScript's `toISOString` does, so that it round-trips unchanged."""
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


StrictSeverity = Annotated[Severity, BeforeValidator(require_integer)]

Timestamp = Annotated[
    datetime,
    BeforeValidator(parse_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
