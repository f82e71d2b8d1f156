"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import hmac
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.database import TableModel
from trefoil.errors import RateLimitError

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class RateLimitCounter(TableModel, table=True):
    __tablename__ = "rate_limit_counters"

    key_hash: bytes = Field(primary_key=True)
    request_count: int
    expires_at: datetime = Field(sa_type=DateTime(timezone=True), index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    secret: SecretStr

    async def count_request(self, session: AsyncSession, subject: str, now: datetime) -> None:
        """Count one request of `subject`, and raise `RateLimitError` above `max_count`."""
        expires_at = now - (now - UNIX_EPOCH) % self.window + self.window
        # The window is part of the key, so that a subject's counters cannot be linked.
        key = f"{self.name} {subject} {expires_at.isoformat()}"
        key_hash = hmac.digest(self.secret.get_secret_value().encode(), key.encode(), "sha256")
        result = await session.exec(
            insert(RateLimitCounter)
            .values(key_hash=key_hash, request_count=1, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=["key_hash"],
                set_={"request_count": RateLimitCounter.request_count + 1},
            )
            .returning(col(RateLimitCounter.request_count))
        )
        if result.scalar_one() > self.max_count:
            raise RateLimitError(math.ceil((expires_at - now).total_seconds()))


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
