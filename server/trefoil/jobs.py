"""Periodic deletion of expired rows. Every worker schedules it, and one at a time runs it."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.database import create_maintenance_engine, open_session
from trefoil.errors import DatabaseUnavailableError
from trefoil.rate_limits import delete_expired_counters
from trefoil.signals.repository import delete_expired_signals

Job = Callable[[AsyncSession, datetime], Awaitable[None]]

logger = structlog.get_logger()


async def run_job(engine: AsyncEngine, job: Job) -> None:
    """Run `job` in a transaction, unless another worker holds its advisory lock."""
    try:
        async with open_session(engine) as session:
            lock = func.pg_try_advisory_xact_lock(func.hashtext(job.__name__))
            if await session.scalar(select(lock)):
                await job(session, datetime.now(UTC))
                await session.commit()
    except DatabaseUnavailableError:
        logger.warning("job_skipped", job=job.__name__)


def create_scheduler(database_url: str) -> AsyncIOScheduler:
    engine = create_maintenance_engine(database_url)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_job, "cron", minute=5, args=(engine, delete_expired_signals))
    scheduler.add_job(run_job, "cron", minute="*/5", args=(engine, delete_expired_counters))
    return scheduler
