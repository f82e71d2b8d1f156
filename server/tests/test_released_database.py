"""The current code must migrate and read the database that each released version wrote."""

import asyncio
from pathlib import Path

import asyncpg
import pytest

from tests.support.databases import create_temporary_database, execute_sql, migrate_database
from tests.support.devices import DeviceClient
from tests.support.factories import EARLIER, LATER, build_care_note, build_check, build_plant

DUMP_DIRECTORY = Path(__file__).parent / "dumps"
CREDENTIAL = "7b0d1c52-6f0e-4c5a-9d43-2a8e5f1b9c60"
ID_PREFIX = "00000000-0000-4000-8000-00000000000"


async def restore_dump(database_url, version):
    connection = await asyncpg.connect(database_url)
    await connection.execute((DUMP_DIRECTORY / f"{version}.sql").read_text(encoding="utf-8"))
    await connection.close()


@pytest.fixture(scope="module")
def restored_database_url(version):
    with create_temporary_database() as url:
        asyncio.run(restore_dump(url, version))
        migrate_database(url)
        yield url


@pytest.fixture
def device(create_client, restored_database_url):
    return DeviceClient(create_client(url=restored_database_url), CREDENTIAL)


@pytest.mark.parametrize("version", ["1.0.0"], scope="module")
def test_journal_of_1_0_0_is_read_back(device):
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


@pytest.mark.parametrize("version", ["1.1.0"], scope="module")
def test_journal_of_1_1_0_is_read_back(device):
    basil = build_plant(
        id=f"{ID_PREFIX}1", name="Basil 🌿", archivedAt=LATER, archiveReason="harvested"
    )
    tombstone = build_plant(id=f"{ID_PREFIX}2", name="Deleted", species=None, deletedAt=LATER)
    check = build_check(
        basil, id=f"{ID_PREFIX}3", lat=57.64911, lon=10.40744, symptoms=["spots", "wilting"]
    )
    care_note = build_care_note(basil, id=f"{ID_PREFIX}4", kind="treatment", performedAt=EARLIER)

    assert device.get_changes() == {
        "plants": [basil, tombstone],
        "checks": [check],
        "careNotes": [care_note],
        "cursor": 4,
        "hasMore": False,
        "locationGeneration": 1,
    }


@pytest.mark.parametrize("version", ["1.0.0", "1.1.0"], scope="module")
def test_stored_records_count_toward_the_record_limit(restored_database_url):
    rows = execute_sql(restored_database_url, "SELECT record_count FROM devices")

    assert rows == [{"record_count": 4}]


@pytest.mark.parametrize(("version", "garden_count"), [("1.0.0", 0), ("1.1.0", 1)], scope="module")
def test_signal_counts_are_read_back(device, set_time, garden_count):
    set_time(device.client, "2126-05-02T08:00:00Z")

    counts = {"healthy": 1, "watch": 0, "treat": 2, "critical": 0}
    weeks = [counts, *[dict.fromkeys(counts, 0)] * 3]

    assert device.get_regions("u4pr").json() == [
        {"geohash5": "u4pru", **counts, "weeks": weeks, "affectedGardenCount": garden_count}
    ]
