"""Periodic deletion of expired rows. Every worker schedules it, and one at a time runs it."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlmodel import func, select

from trefoil.database import create_maintenance_engine, open_transaction
from trefoil.errors import DatabaseUnavailableError
from trefoil.rate_limits import delete_expired_counters
from trefoil.signals.repository import delete_expired_signals

Job = Callable[[AsyncConnection, datetime], Awaitable[None]]

logger = structlog.get_logger()


async def run_job(engine: AsyncEngine, job: Job) -> None:
    """Run `job` in a transaction, unless another worker holds its advisory lock."""
    try:
        async with open_transaction(engine) as connection:
            lock = func.pg_try_advisory_xact_lock(func.hashtext(job.__name__))
            if await connection.scalar(select(lock)):
                await job(connection, datetime.now(UTC))
    except DatabaseUnavailableError:
        logger.warning("job_skipped", job=job.__name__)


def create_scheduler(database_url: str) -> AsyncIOScheduler:
    engine = create_maintenance_engine(database_url)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_job, "cron", minute=5, args=(engine, delete_expired_signals))
    scheduler.add_job(run_job, "cron", minute="*/5", args=(engine, delete_expired_counters))
    return scheduler
