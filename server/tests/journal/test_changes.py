import asyncio

import pytest

from tests.support.databases import execute_sql
from tests.support.factories import LATER, build_care_note, build_check, build_plant
from trefoil.journal import repository


def test_new_device_has_no_changes(device):
    assert device.get_changes() == {
        "plants": [],
        "checks": [],
        "careNotes": [],
        "cursor": 0,
        "hasMore": False,
        "locationGeneration": 0,
    }


def test_page_without_changes_keeps_the_cursor(device, plant):
    cursor = device.get_changes()["cursor"]

    page = device.get_changes(cursor)

    assert (page["plants"], page["cursor"]) == ([], cursor)


def test_edited_record_appears_after_the_cursor(device, plant):
    cursor = device.get_changes()["cursor"]
    edited_plant = plant | {"name": "Thai basil", "updatedAt": LATER}

    device.put_record("plants", edited_plant)

    assert device.get_changes(cursor)["plants"] == [edited_plant]


def test_repeated_write_is_not_a_change(device, plant):
    cursor = device.get_changes()["cursor"]

    device.put_record("plants", plant)

    assert device.get_changes(cursor)["plants"] == []


def test_cursor_does_not_depend_on_updated_at(device, plant):
    cursor = device.get_changes()["cursor"]
    old_plant = build_plant(updatedAt="1999-01-01T00:00:00.000Z")

    device.put_record("plants", old_plant)

    assert device.get_changes(cursor)["plants"] == [old_plant]


def test_pages_split_one_batch_across_tables(device):
    plant = build_plant()
    checks = [build_check(plant) for _ in range(4)]
    device.push_batch([plant], checks, [build_care_note(plant)])

    pages = list(device.iterate_pages(limit=2))

    assert [page["checks"] for page in pages] == [checks[:1], checks[1:3], checks[3:]]
    assert [len(page["careNotes"]) for page in pages] == [0, 0, 1]


def test_page_carries_the_plant_of_each_child_outside_the_limit(device):
    basil, mint = build_plant(), build_plant(name="Mint")
    device.push_batch([basil, mint], [build_check(basil)], [build_care_note(mint)])
    edited_plants = [basil | {"updatedAt": LATER}, mint | {"updatedAt": LATER}]
    device.push_batch(edited_plants)

    page = device.get_changes(limit=2)

    assert (len(page["checks"]), len(page["careNotes"]), page["plants"]) == (1, 1, edited_plants)


def test_page_is_read_from_one_snapshot(device, plant, database_url, monkeypatch):
    check = device.put_record("checks", build_check(plant)).json()
    list_revisions = repository.list_revisions

    async def edit_then_list(*arguments):
        await asyncio.to_thread(execute_sql, database_url, "UPDATE checks SET note = 'Edited'")
        return await list_revisions(*arguments)

    monkeypatch.setattr(repository, "list_revisions", edit_then_list)

    assert device.get_changes()["checks"] == [check]


def test_page_lists_a_plant_once(device, plant):
    device.push_batch(checks=[build_check(plant), build_check(plant)])

    assert device.get_changes()["plants"] == [plant]


@pytest.mark.parametrize(
    "query", ["limit=0", "limit=501", "cursor=-1", "cursor=x", f"cursor={2**63}"]
)
def test_invalid_query_is_rejected(device, query):
    assert device.send("GET", f"/sync/changes?{query}").status_code == 422
