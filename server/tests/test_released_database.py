"""The current code must migrate and read a database that version 1.0.0 wrote."""

import asyncio
from pathlib import Path

import asyncpg
import pytest

from tests.support.databases import create_temporary_database, execute_sql, migrate_database
from tests.support.devices import DeviceClient
from tests.support.factories import LATER, build_care_note, build_check, build_plant

DUMP_PATH = Path(__file__).parent / "dumps" / "1.0.0.sql"
CREDENTIAL = "7b0d1c52-6f0e-4c5a-9d43-2a8e5f1b9c60"
ID_PREFIX = "00000000-0000-4000-8000-00000000000"


async def restore_dump(database_url):
    connection = await asyncpg.connect(database_url)
    await connection.execute(DUMP_PATH.read_text(encoding="utf-8"))
    await connection.close()


@pytest.fixture(scope="module")
def restored_database_url():
    with create_temporary_database() as url:
        asyncio.run(restore_dump(url))
        migrate_database(url)
        yield url


@pytest.fixture
def device(create_client, restored_database_url):
    return DeviceClient(create_client(url=restored_database_url), CREDENTIAL)


def test_journal_is_read_back(device):
    basil = build_plant(id=f"{ID_PREFIX}1", name="Basil 🌿", locationLabel="Kitchen window")
    mint = build_plant(
        id=f"{ID_PREFIX}2", name="Mint", species=None, updatedAt=LATER, deletedAt=LATER
    )
    check = build_check(basil, id=f"{ID_PREFIX}3", lat=57.64911, lon=10.40744, note="Yellow edges")

    assert device.get_changes() == {
        "plants": [basil, mint],
        "checks": [check],
        "careNotes": [build_care_note(basil, id=f"{ID_PREFIX}4")],
        "cursor": 4,
        "hasMore": False,
        "locationGeneration": 0,
    }


def test_stored_records_count_toward_the_record_limit(restored_database_url):
    rows = execute_sql(restored_database_url, "SELECT record_count FROM devices")

    assert rows == [{"record_count": 4}]


def test_signal_counts_are_read_back(device, set_time):
    set_time(device.client, "2126-05-02T08:00:00Z")

    counts = {"healthy": 1, "watch": 0, "treat": 2, "critical": 0}
    weeks = [counts, *[dict.fromkeys(counts, 0)] * 3]

    assert device.get_regions("u4pr").json() == [
        {"geohash5": "u4pru", **counts, "weeks": weeks, "affectedGardenCount": 0}
    ]
