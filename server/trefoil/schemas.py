"""The base class and field types that the API's schemas share."""

from datetime import UTC, datetime, timedelta
from typing import Annotated

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from typing_extensions import TypeAliasType

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 12, 31, 23, 59, 59, 999_999, tzinfo=UTC)


class ApiSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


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
    return timestamp - timestamp.microsecond % 1000 * timedelta.resolution


def format_timestamp(timestamp: datetime) -> str:
    """Format a UTC time as JavaScript's `toISOString` does, so that it round-trips unchanged."""
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


# An `IntEnum` would also accept `true` and `"1"`. The alias names the schema in OpenAPI.
Severity = TypeAliasType(
    "Severity",
    Annotated[
        int,
        Field(strict=True, ge=0, le=3),
        WithJsonSchema(
            {
                "type": "integer",
                "enum": [0, 1, 2, 3],
                "title": "Severity",
                "description": "0 is Healthy, 1 Watch, 2 Treat and 3 Critical.",
            }
        ),
    ],
)

Timestamp = Annotated[
    datetime,
    BeforeValidator(parse_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
