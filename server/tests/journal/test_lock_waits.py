"""Writes of a device whose row another transaction has locked."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from tests.support.databases import count_lock_waiters, lock_devices
from tests.support.devices import DeviceClient
from tests.support.factories import build_plant
from tests.support.processes import wait_until


def put_plant(device):
    return device.put_record("plants", build_plant())


@contextmanager
def block_writes(device, database_url, write_count):
    """Yield the futures of writes that stay blocked until the block ends."""
    with ThreadPoolExecutor(write_count) as pool, lock_devices(database_url):
        futures = [pool.submit(put_plant, device) for _ in range(write_count)]
        wait_until(lambda: count_lock_waiters(database_url) > 0)
        yield futures


def test_statement_ends_with_its_request(create_client, database_url):
    device = DeviceClient(create_client(statement_timeout_seconds=1))

    with lock_devices(database_url):
        response = put_plant(device)

        assert (response.status_code, count_lock_waiters(database_url)) == (503, 0)


def test_write_gets_429_at_the_queue_timeout(create_client, database_url):
    device = DeviceClient(create_client(write_queue_timeout_seconds=0.05))

    with block_writes(device, database_url, write_count=1):
        response = put_plant(device)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "1")


def test_queued_writes_leave_the_pool_to_other_devices(create_client, database_url):
    client = create_client(database_pool_size=2)

    with block_writes(DeviceClient(client), database_url, write_count=20):
        response = put_plant(DeviceClient(client))

        assert (response.status_code, count_lock_waiters(database_url)) == (200, 1)


def test_queued_writes_succeed_once_the_lock_is_released(device, database_url):
    with block_writes(device, database_url, write_count=20) as futures:
        pass

    assert {future.result().status_code for future in futures} == {200}


def test_blocked_write_does_not_delay_a_pull_of_its_device(device, database_url):
    with block_writes(device, database_url, write_count=1):
        assert device.get_changes()["plants"] == []
