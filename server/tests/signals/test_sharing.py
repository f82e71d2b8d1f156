from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.databases import count_rows, execute_sql
from tests.support.devices import DeviceClient
from tests.support.factories import build_signal

COUNTED_SIGNAL = build_signal(day="2126-05-30")


def get_treat_count(device):
    return sum(region["treat"] for region in device.get_regions("u4pru").json())


@pytest.fixture
def limited_device(create_client, set_time):
    """A device that has reached its limit of one signal on 2126-05-30, at 23:00 UTC."""
    device = DeviceClient(create_client(max_signals_per_day=1))
    set_time(device.client, "2126-05-30T23:00:00Z")
    device.share_signal(COUNTED_SIGNAL).raise_for_status()
    return device


def test_signal_row_has_the_four_fields_only(device, database_url):
    signal = build_signal()

    device.share_signal(signal | {"lat": 57.6, "lon": 10.4})

    [row] = execute_sql(database_url, "SELECT * FROM signals")
    assert {key: str(value) for key, value in row.items()} == signal | {"status": "2"}


def test_repeated_id_is_counted_once(device):
    signal = build_signal()

    statuses = [device.share_signal(signal).status_code for _ in range(2)]

    assert (statuses, get_treat_count(device)) == ([204, 204], 1)


def test_signals_outlive_their_device(client, device):
    device.share_signal(build_signal())

    device.send("DELETE", "/auth/device")

    assert get_treat_count(DeviceClient(client)) == 1


@pytest.mark.parametrize(
    ("day", "expected_status", "expected_row_count"),
    [
        ("2126-04-30", 204, 0),
        ("2126-05-01", 204, 1),
        ("2126-05-31", 204, 1),
        ("2126-06-01", 422, 0),
    ],
)
def test_day_is_stored_from_the_window_start_until_tomorrow(
    client, device, database_url, set_time, day, expected_status, expected_row_count
):
    set_time(client, "2126-05-30T12:00:00Z")

    assert device.share_signal(build_signal(day=day)).status_code == expected_status
    assert count_rows(database_url, "signals") == expected_row_count


@pytest.mark.parametrize(
    "overrides",
    [
        *({"geohash5": geohash} for geohash in ["u4pr", "u4pruy", "U4PRU", "u4pra", "u4pru\n"]),
        *({"status": status} for status in [4, "2", True]),
        *({"day": day} for day in [0, "2126-05-02T00:00:00Z", "2126-02-30"]),
    ],
    ids=str,
)
def test_invalid_signal_is_rejected(device, overrides):
    assert device.share_signal(build_signal(**overrides)).status_code == 422


def test_signal_above_the_daily_limit_waits_for_midnight_utc(limited_device):
    response = limited_device.share_signal(build_signal(day="2126-05-30"))

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
    assert get_treat_count(limited_device) == 1


def test_refused_signal_is_counted_when_it_is_sent_on_the_next_day(limited_device, set_time):
    signal = build_signal(day="2126-05-30")
    limited_device.share_signal(signal)

    set_time(limited_device.client, "2126-05-31T00:00:00Z")
    limited_device.share_signal(signal)

    assert get_treat_count(limited_device) == 2


def test_repeated_id_is_accepted_above_the_daily_limit(limited_device):
    assert limited_device.share_signal(COUNTED_SIGNAL).status_code == 204


def test_daily_limit_applies_to_each_device(limited_device):
    other_device = DeviceClient(limited_device.client)

    assert other_device.share_signal(build_signal(day="2126-05-30")).status_code == 204


def test_50_concurrent_signals_to_one_cell_count_50(server_device):
    devices = [DeviceClient(server_device.client) for _ in range(10)]

    with ThreadPoolExecutor(50) as pool:
        responses = list(pool.map(lambda device: device.share_signal(build_signal()), devices * 5))

    assert {response.status_code for response in responses} == {204}
    assert get_treat_count(server_device) == 50


def test_concurrent_repeats_of_one_signal_count_1(server_device):
    with ThreadPoolExecutor(16) as pool:
        responses = list(pool.map(server_device.share_signal, [build_signal()] * 16))

    assert {response.status_code for response in responses} == {204}
    assert get_treat_count(server_device) == 1
