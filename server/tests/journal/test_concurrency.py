"""Concurrent requests to uvicorn with two workers."""

import random
from concurrent.futures import ThreadPoolExecutor

from tests.support.factories import build_care_note, build_check, build_plant


def test_concurrent_puts_of_one_id_leave_the_newest(server_device):
    plants = [build_plant() for _ in range(8)]
    versions = [
        plant | {"name": f"Version {index}", "updatedAt": f"2026-05-02T08:00:{index:02}.000Z"}
        for plant in plants
        for index in random.Random(plant["id"]).sample(range(16), 16)
    ]

    with ThreadPoolExecutor(16) as pool:
        responses = list(pool.map(lambda body: server_device.put_record("plants", body), versions))

    assert {response.status_code for response in responses} == {200}
    assert [plant["name"] for plant in server_device.get_changes()["plants"]] == ["Version 15"] * 8


def test_overlapping_batches_in_opposite_orders_do_not_deadlock(server_device):
    plants = [build_plant() for _ in range(100)]

    with ThreadPoolExecutor(8) as pool:
        responses = list(pool.map(server_device.push_batch, [plants, plants[::-1]] * 4))

    assert {response.status_code for response in responses} == {200}


def test_reader_that_pages_during_concurrent_writes_misses_no_record(server_device):
    plant = server_device.put_record("plants", build_plant()).json()
    # Batches of unequal size finish out of order unless the device lock serializes them.
    batches = [
        (
            [build_plant()],
            [build_check(plant) for _ in range(1 if index % 3 else 60)],
            [build_care_note(plant)],
        )
        for index in range(60)
    ]
    cursor, received_ids, is_writing = 0, set(), True

    with ThreadPoolExecutor(8) as pool:
        futures = [pool.submit(server_device.push_batch, *batch) for batch in batches]
        while is_writing:
            is_writing = not all(future.done() for future in futures)
            for page in server_device.iterate_pages(cursor, limit=70):
                records = page["plants"] + page["checks"] + page["careNotes"]
                received_ids.update(record["id"] for record in records)
                cursor = page["cursor"]

    sent_ids = {record["id"] for batch in batches for records in batch for record in records}
    assert received_ids == sent_ids | {plant["id"]}
