import asyncio
from datetime import UTC, datetime, timedelta

from tests.support.databases import count_rows, execute_sql
from tests.support.devices import DeviceClient
from tests.support.factories import build_signal
from trefoil.database import create_maintenance_engine, open_session
from trefoil.jobs import create_scheduler, run_job
from trefoil.rate_limits import delete_expired_counters
from trefoil.signals.repository import delete_expired_signals


async def run_job_at(database_url, job, timestamp):
    async with open_session(create_maintenance_engine(database_url)) as session:
        await job(session, datetime.fromisoformat(timestamp))
        await session.commit()


def test_signals_and_counts_before_the_window_are_deleted(client, device, database_url, set_time):
    set_time(client, "2126-05-02T12:00:00Z")
    for day in ("2126-05-01", "2126-05-02"):
        device.share_signal(build_signal(day=day))

    asyncio.run(run_job_at(database_url, delete_expired_signals, "2126-05-31T00:05:00Z"))

    query = "SELECT day::text FROM signals UNION ALL SELECT day::text FROM signal_counts"
    assert execute_sql(database_url, query) == [{"day": "2126-05-02"}, {"day": "2126-05-02"}]


def test_counters_of_past_windows_are_deleted(client, database_url, set_time):
    for timestamp in ("2126-05-02T08:59:00Z", "2126-05-02T09:00:00Z"):
        set_time(client, timestamp)
        DeviceClient(client)

    asyncio.run(run_job_at(database_url, delete_expired_counters, "2126-05-02T09:00:00Z"))

    [row] = execute_sql(database_url, "SELECT expires_at FROM rate_limit_counters")
    assert row["expires_at"].isoformat() == "2126-05-02T10:00:00+00:00"


def test_scheduled_jobs_delete_both_kinds_of_expired_rows(client, device, database_url, set_time):
    past_time = datetime.now(UTC) - timedelta(days=40)
    set_time(client, past_time.isoformat())
    device.share_signal(build_signal(day=past_time.date().isoformat()))

    for job in create_scheduler(database_url).get_jobs():
        asyncio.run(job.func(*job.args))

    assert count_rows(database_url, "signals") == 0
    assert count_rows(database_url, "rate_limit_counters WHERE expires_at < now()") == 0


def test_job_is_skipped_while_another_worker_runs_it(database_url):
    engine = create_maintenance_engine(database_url)
    run_count = 0

    async def start_same_job(_session, _now):
        nonlocal run_count
        run_count += 1
        if run_count == 1:
            await run_job(engine, start_same_job)

    asyncio.run(run_job(engine, start_same_job))

    assert run_count == 1
