from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.databases import execute_sql
from tests.support.factories import generate_id


def register_device(client, credential=None):
    return client.post("/auth/device", json={"deviceId": credential or generate_id()})


@pytest.fixture
def create_limited_client(create_client, set_time):
    def start_client(address="192.0.2.1"):
        client = create_client(address, max_new_devices_per_hour=1)
        set_time(client, "2126-05-02T08:45:00Z")
        return client

    return start_client


def test_new_device_above_the_limit_waits_for_the_next_hour(create_limited_client):
    client = create_limited_client()
    register_device(client)

    response = register_device(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_limit_resets_on_the_hour(create_limited_client, set_time):
    client = create_limited_client()
    register_device(client)

    set_time(client, "2126-05-02T09:00:00Z")

    assert register_device(client).status_code == 200


def test_known_device_signs_in_above_the_limit(create_limited_client):
    client, credential = create_limited_client(), generate_id()
    register_device(client, credential)

    assert register_device(client, credential).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("unknown", "unknown", 429),
    ],
)
def test_workers_share_one_limit_for_each_client_network(
    create_limited_client, first_address, second_address, expected_status
):
    register_device(create_limited_client(first_address))

    assert register_device(create_limited_client(second_address)).status_code == expected_status


def test_concurrent_registrations_stop_at_the_limit(create_limited_client):
    client = create_limited_client()

    with ThreadPoolExecutor(8) as pool:
        statuses = pool.map(lambda _: register_device(client).status_code, range(8))

    assert sorted(statuses) == [200] + [429] * 7


def test_address_is_stored_only_as_a_hash_that_expires_with_the_hour(
    create_limited_client, database_url
):
    register_device(create_limited_client("192.0.2.1"))

    [row] = execute_sql(database_url, "SELECT * FROM rate_limit_counters")

    assert "192.0.2.1" not in str(row)
    assert row["expires_at"].isoformat() == "2126-05-02T09:00:00+00:00"
