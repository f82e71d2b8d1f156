import asyncio

import pytest
from pydantic import SecretStr

from tests.support.databases import execute_sql
from tests.support.devices import DeviceClient
from tests.support.factories import build_signal
from tests.test_jobs import run_job_at
from trefoil.signals.garden_mask import compute_garden_mask, count_gardens
from trefoil.signals.repository import delete_expired_signals

SECRET = SecretStr("first-secret")
DEVICE_KEYS = range(1000)


def list_masks(secret=SECRET, geohash5="u4pru"):
    return [compute_garden_mask(secret, device_key, geohash5) for device_key in DEVICE_KEYS]


def list_stored_bit_counts(database_url):
    rows = execute_sql(database_url, "SELECT garden_mask FROM signal_counts ORDER BY day")
    return [row["garden_mask"].bit_count() for row in rows]


def assign_masks(monkeypatch, masks):
    """Give the next signals these masks, whichever devices send them."""
    remaining_masks = iter(masks)
    monkeypatch.setattr(
        "trefoil.signals.routes.compute_garden_mask", lambda *_arguments: next(remaining_masks)
    )


def get_affected_garden_count(device):
    [region] = device.get_regions("u4pru").json()
    return region["affectedGardenCount"]


def test_devices_are_spread_over_32_single_bits():
    assert set(list_masks()) == {1 << index for index in range(32)}


@pytest.mark.parametrize(
    "overrides", [{"secret": SecretStr("second-secret")}, {"geohash5": "u4prv"}]
)
def test_bit_of_a_device_depends_on_the_secret_and_the_cell(overrides):
    pairs = zip(list_masks(), list_masks(**overrides), strict=True)

    # Independent bits agree for about 31 of 1,000 devices.
    assert sum(first == second for first, second in pairs) < 60


@pytest.mark.parametrize(("mask", "expected_count"), [(0, 0), (0b101, 2), (0b11111, 3)])
def test_garden_count_is_the_number_of_bits_up_to_3(mask, expected_count):
    assert count_gardens(mask) == expected_count


@pytest.mark.parametrize("days", [("2126-05-30", "2126-05-30"), ("2126-05-24", "2126-05-30")])
@pytest.mark.parametrize(("masks", "expected_count"), [([1, 1 << 31], 2), ([1 << 31, 1 << 31], 1)])
def test_masks_of_the_newest_week_are_combined(
    client, device, set_time, monkeypatch, days, masks, expected_count
):
    set_time(client, "2126-05-30T12:00:00Z")
    assign_masks(monkeypatch, masks)

    for day in days:
        device.share_signal(build_signal(day=day)).raise_for_status()

    assert get_affected_garden_count(device) == expected_count


def test_healthy_signal_keeps_the_mask_of_its_row(device):
    device.share_signal(build_signal(status=3))

    DeviceClient(device.client).share_signal(build_signal(status=0))

    assert get_affected_garden_count(device) == 1


def test_garden_leaves_the_count_after_a_week_without_the_job(client, device, set_time):
    set_time(client, "2126-05-23T12:00:00Z")
    device.share_signal(build_signal(day="2126-05-23"))

    set_time(client, "2126-05-30T00:00:00Z")

    assert get_affected_garden_count(device) == 0


def test_signal_before_the_newest_week_stores_no_bit(client, device, database_url, set_time):
    set_time(client, "2126-05-30T12:00:00Z")

    for day in ("2126-05-23", "2126-05-24"):
        device.share_signal(build_signal(day=day))

    assert list_stored_bit_counts(database_url) == [0, 1]


def test_job_clears_the_masks_before_the_newest_week(client, device, database_url, set_time):
    set_time(client, "2126-05-24T12:00:00Z")
    for day in ("2126-05-23", "2126-05-24"):
        device.share_signal(build_signal(day=day))

    asyncio.run(run_job_at(database_url, delete_expired_signals, "2126-05-30T00:05:00Z"))

    assert list_stored_bit_counts(database_url) == [0, 1]
